import type { BookDetails, Photo } from '@gallery/contract';
import { useMemo } from 'react';
import { useEventPhotos } from '@/features/photos/hooks/use-event-photos';
import { usePhotosOf } from '@/features/subjects/hooks/use-photos-of';

export interface Shelves {
  picks: Photo[];
  /** What the book can be picked from, in time order. */
  kept: Photo[];
  alone: Photo[];
  /** Photos of the book's people, whatever their verdict. */
  total: number;
  isLoading: boolean;
}

export function useShelves(eventId: string, { choiceIds, aloneIds }: BookDetails, pickIds: string[]): Shelves {
  const { photos: newestFirst } = useEventPhotos(eventId);
  const { photos: theirs, isLoading } = usePhotosOf(eventId, choiceIds ?? undefined);
  const { photos: picks } = usePhotosOf(eventId, pickIds);
  const rest = useMemo(() => {
    const all = choiceIds ? theirs : newestFirst.filter(({ deleted }) => !deleted).reverse();
    const kept = all.filter(({ cullState }) => cullState === 'kept');
    const alone = new Set(aloneIds);
    return { kept, alone: kept.filter(({ id }) => alone.has(id)), total: all.length };
  }, [choiceIds, aloneIds, theirs, newestFirst]);
  return { ...rest, picks, isLoading };
}
