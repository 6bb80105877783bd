import type { CullReason } from '@gallery/contract';
import { router } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Button, EmptyState, ErrorState, LoadingState, OfflineState } from '@/components/ui';
import { CAN_DROP_FILES } from '@/features/uploads/services/pickers';
import { useOnline } from '@/services/connectivity';
import type { Filter } from '@/features/photos/feed/tiles';
import type { EventPhotos } from '@/features/photos/hooks/use-event-photos';

const NOTHING: Record<Exclude<Filter, 'all'>, [title: string, message: string]> = {
  kept: ['Nothing kept yet', 'Photos that pass culling show here, and guests see these.'],
  rejected: ['Nothing rejected', 'Blinks, blur, bad exposure and duplicates show here. They are never deleted.'],
  edited: ['Nothing edited yet', 'Open a photo and choose Edit, or retouch them all at once.'],
  deleted: ['Nothing deleted', 'Deleted photos wait here, and can be restored.'],
};

interface StreamEmptyProps {
  eventId: string;
  feed: EventPhotos;
  filter: Filter;
  reason: CullReason | undefined;
  onImport: () => void;
  onShowAll: () => void;
}

export function StreamEmpty({ eventId, feed, filter, reason, onImport, onShowAll }: StreamEmptyProps): ReactElement {
  const online = useOnline();
  const { status, complete, counts, error, retry } = feed;
  if (status === 'gone') {
    const action = { label: 'Back to events', onPress: () => router.dismissTo('/') };
    return <EmptyState icon={CalendarX} title="This event no longer exists" action={action} />;
  }
  if (status !== 'ready' || (!complete && counts[filter] > 0)) {
    if (!online) return <OfflineState message="New shots are saved on this device, and upload when you are back." />;
    return status === 'error' ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
  }
  if (filter !== 'all') {
    const [title, message] = NOTHING[filter];
    const action = { label: 'Show all', variant: 'secondary', onPress: onShowAll } as const;
    return (
      <EmptyState icon={Images} title={reason ? `${title} for ${reason}` : title} message={message} action={action} />
    );
  }
  return (
    <EmptyState
      icon={Camera}
      title="Ready for the first shot"
      message={`Each photo shows here as you take it.${CAN_DROP_FILES ? ' You can also drop files or a folder here.' : ''}`}
      action={{ label: 'Tether a camera', icon: Cable, onPress: () => router.push(`/event/${eventId}/tether`) }}
    >
      <Button variant="ghost" label="Import photos" icon={ImagePlus} onPress={onImport} />
    </EmptyState>
  );
}
