import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useEvent } from '@/features/events/hooks/use-events';
import { useIsWide } from '@/hooks/use-is-wide';
import type { StreamFilter } from '../hooks/use-stream-filter';
import type { StreamTiles } from '../hooks/use-stream-tiles';
import { FilterChips, ReasonChips } from './filter-chips';
import { FindTools } from './find-tools';

interface StreamControlsProps {
  eventId: string;
  view: StreamFilter;
  stream: StreamTiles;
  /** The camera and the uploads, where the title's row has no room for them. */
  status: ReactNode;
}

/** The rows beneath the title. On a phone the tools for finding stay behind one button until they are in use. */
export function StreamControls({ eventId, view, stream, status }: StreamControlsProps): ReactElement {
  const isWide = useIsWide();
  const isHolding = Boolean(useEvent(eventId).data?.holdForReview);
  const [isOpen, setOpen] = useState(false);
  const hasTiles = stream.all.length > 0;
  const isFinding = isOpen || view.isNarrowed || view.oldestFirst;

  function toggleFinding(): void {
    setOpen(!isFinding);
    if (!isFinding) return;
    view.widen();
    view.set({ order: undefined });
  }

  const find = !isWide && (
    <IconButton
      label={isFinding ? 'Stop finding' : 'Find'}
      icon={isFinding ? X : Search}
      className="-ml-2.5 -mr-1.5"
      onPress={toggleFinding}
    />
  );
  return (
    <View className="-mb-2 gap-1">
      {status}
      {hasTiles && <FilterChips view={view} stream={stream} isHolding={isHolding} leading={find} />}
      {view.filter === 'rejected' && stream.byFilter.rejected.length > 0 && <ReasonChips view={view} stream={stream} />}
      {hasTiles && (isWide || isFinding) && (
        <View className={isWide ? 'pb-1' : undefined}>
          <FindTools eventId={eventId} view={view} all={stream.all} />
        </View>
      )}
    </View>
  );
}
