import type { Photo } from '@gallery/contract';
import { useMemo } from 'react';
import { useEventPhotos } from '@/features/photos/hooks/use-event-photos';

/** The live records of these photos, in the order given. A large event's arrive page by page. */
export function usePhotosOf(
  eventId: string,
  ids: readonly string[] | undefined,
): { photos: Photo[]; isLoading: boolean } {
  const { byId, photos: all, complete, status } = useEventPhotos(eventId);
  const photos = useMemo(
    () => (all.length > 0 && ids ? ids.flatMap((id) => byId.get(id) ?? []).filter(({ deleted }) => !deleted) : []),
    [all, byId, ids],
  );
  return { photos, isLoading: !complete && status !== 'error' };
}
