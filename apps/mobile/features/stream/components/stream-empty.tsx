import { router } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button, EmptyState, ErrorState, LoadingState, OfflineState } from '@/components/ui';
import { CAN_DROP_FILES } from '@/features/uploads/services/pickers';
import { useOnline } from '@/services/connectivity';
import { FILTERS } from '../filters';
import type { StreamFilter } from '../hooks/use-stream-filter';
import type { StreamTiles } from '../hooks/use-stream-tiles';

interface StreamEmptyProps {
  eventId: string;
  view: StreamFilter;
  stream: StreamTiles;
  onImport: () => void;
}

export function StreamEmpty({ eventId, view, stream, onImport }: StreamEmptyProps): ReactElement {
  const online = useOnline();
  const { status, error, retry } = stream.feed;
  const { filter, reason } = view;
  if (status !== 'ready' || (stream.isPartial && stream.counts[filter] !== 0)) {
    if (!online) return <OfflineState message="New shots are saved on this device, and upload when you are back." />;
    return status === 'error' ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
  }
  if (view.isNarrowed) {
    const title = filter === 'all' ? 'No photo matches' : `Nothing under ${FILTERS[filter].label} matches`;
    const action = { label: 'Clear the search', variant: 'secondary', onPress: view.widen } as const;
    return <EmptyState icon={SearchX} title={title} action={action} />;
  }
  if (filter !== 'all') {
    const [title, message] = FILTERS[filter].nothing;
    const action = { label: 'Show all', variant: 'secondary', onPress: () => view.show('all') } as const;
    return (
      <EmptyState icon={Images} title={reason ? `${title} for ${reason}` : title} message={message} action={action} />
    );
  }
  const [title, message] = FILTERS.all.nothing;
  return (
    <EmptyState
      icon={Camera}
      title={title}
      message={CAN_DROP_FILES ? `${message} You can also drop files or a folder here.` : message}
      action={{ label: 'Tether a camera', icon: Cable, onPress: () => router.push(`/event/${eventId}/tether`) }}
    >
      <Button variant="ghost" label="Import photos" icon={ImagePlus} onPress={onImport} />
    </EmptyState>
  );
}
