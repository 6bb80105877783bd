import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useEvent } from '@/features/events/hooks/use-events';
import { buildTiles, type Tile } from '@/features/photos/feed/tiles';
import { type EventPhotos, useEventPhotos } from '@/features/photos/hooks/use-event-photos';
import { subjectsKey } from '@/features/subjects/hooks/use-subjects';
import { useUploads } from '@/features/uploads/stores/upload-store';
import { api } from '@/services/api';
import { type Filter, FILTER_NAMES, filterTiles, narrowTiles, reasonOf } from '../filters';
import { type Tally, tallyShots } from '../safety';
import type { StreamFilter } from './use-stream-filter';

export interface StreamTiles {
  feed: EventPhotos;
  /** Of the whole event. */
  all: readonly Tile[];
  /** Each filter's share of those that the name, camera, shooter and person leave. */
  byFilter: Record<Filter, readonly Tile[]>;
  /** What the grid lists. */
  tiles: readonly Tile[];
  /** Those that cannot be known yet are absent. */
  counts: Partial<Record<Filter, number>>;
  /** More may belong to the list. */
  isPartial: boolean;
  tally: Tally;
}

function usePhotosOfPerson(id: string, clusterId?: string): { photoIds?: ReadonlySet<string>; isLoading: boolean } {
  const { data, isPending } = useQuery({
    queryKey: subjectsKey(id, 'one', clusterId ?? ''),
    queryFn: clusterId ? () => api('GET /events/:id/clusters/:clusterId', { params: { id, clusterId } }) : skipToken,
  });
  const photoIds = useMemo(() => (clusterId ? new Set(data?.photoIds) : undefined), [clusterId, data]);
  return { photoIds, isLoading: Boolean(clusterId) && isPending };
}

/** The server's photos and this device's files as one list. */
export function useStreamTiles(eventId: string, view: StreamFilter): StreamTiles {
  const { filter, reason, name, camera, shooter, person, oldestFirst, isNarrowed } = view;
  const feed = useEventPhotos(eventId);
  const sensitivity = useEvent(eventId).data?.sensitivity ?? 'medium';
  const items = useUploads((state) => state.items);
  const { photoIds, isLoading } = usePhotosOfPerson(eventId, person);

  const all = useMemo(
    () =>
      buildTiles(
        feed,
        items.filter((item) => item.eventId === eventId),
      ),
    [feed, items, eventId],
  );
  const tally = useMemo(() => tallyShots(all, feed.counts), [all, feed]);
  const byFilter = useMemo(() => {
    const left = narrowTiles(all, { name, camera, shooter, photoIds });
    const lists = FILTER_NAMES.map((each) => [each, filterTiles(left, each, sensitivity)]);
    return Object.fromEntries(lists) as Record<Filter, Tile[]>;
  }, [all, name, camera, shooter, photoIds, sensitivity]);

  const isPartial = !feed.complete || isLoading;
  const tiles = useMemo(() => {
    const listed = reason ? byFilter[filter].filter((tile) => reasonOf(tile) === reason) : byFilter[filter];
    // The oldest are the last to load.
    return !oldestFirst ? listed : isPartial ? [] : [...listed].reverse();
  }, [byFilter, filter, reason, oldestFirst, isPartial]);

  const counts = !isPartial
    ? Object.fromEntries(FILTER_NAMES.map((each) => [each, byFilter[each].length]))
    : feed.status === 'ready' && !isNarrowed
      ? { ...feed.counts, all: tally.received }
      : {};
  return { feed, all, byFilter, tiles, counts, isPartial, tally };
}
