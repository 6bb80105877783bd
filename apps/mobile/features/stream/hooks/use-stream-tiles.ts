import type { CullReason } from '@gallery/contract/rules';
import { useMemo } from 'react';
import { useUploads } from '@/features/uploads/stores/upload-store';
import {
  buildTiles,
  type Filter,
  matchesFilter,
  reasonOf,
  type Tally,
  tallyShots,
  type Tile,
} from '@/features/photos/feed/tiles';
import { type EventPhotos, useEventPhotos } from '@/features/photos/hooks/use-event-photos';

interface StreamTiles {
  feed: EventPhotos;
  tiles: readonly Tile[];
  tally: Tally;
}

/** The server's photos and this device's files as one list. */
export function useStreamTiles(eventId: string, filter: Filter, reason: CullReason | undefined): StreamTiles {
  const feed = useEventPhotos(eventId);
  const items = useUploads((state) => state.items);
  const all = useMemo(
    () =>
      buildTiles(
        feed,
        items.filter((item) => item.eventId === eventId),
      ),
    [feed, items, eventId],
  );
  const tally = useMemo(() => tallyShots(all, feed), [all, feed]);
  const tiles = useMemo(() => {
    const hasReason = ({ photo }: Tile): boolean => !reason || reasonOf(photo) === reason;
    return all.filter((tile) => matchesFilter(tile, filter) && hasReason(tile));
  }, [all, filter, reason]);
  return { feed, tiles, tally };
}
