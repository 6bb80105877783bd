import type { Photo } from '@gallery/contract';
import { useMemo } from 'react';
import { useEventPhotos } from '@/features/photos';
import type { EditedPhoto } from './use-edits';

/** In the order of shooting. Rejected photos are passed over. */
export function useNeighbours({ eventId, photoId }: EditedPhoto): { previous?: Photo; next?: Photo } {
  const { photos } = useEventPhotos(eventId);
  return useMemo(() => {
    const newestFirst = photos.filter(
      ({ id, deleted, cullState, thumbUrl }) => id === photoId || (!deleted && cullState !== 'rejected' && thumbUrl),
    );
    const at = newestFirst.findIndex(({ id }) => id === photoId);
    return at < 0 ? {} : { previous: newestFirst[at + 1], next: newestFirst[at - 1] };
  }, [photos, photoId]);
}
