import type { BookPhotos, BookPicks, PicksChange } from '@gallery/contract';
import { useMutation, useMutationState, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { toast } from '@/components/ui';
import { subjectsKey } from '@/features/subjects/hooks/use-subjects';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

export interface Book {
  query: UseQueryResult<BookPhotos>;
  /** With changes that are still on their way to the server. */
  pickedIds: ReadonlySet<string>;
  isSuggesting: boolean;
  adjust(change: PicksChange): void;
  swap(photoId: string): void;
}

export function useBook(id: string, subjectIds: string[]): Book {
  const subjects = [...subjectIds].sort().join(',');
  const key = subjectsKey(id, 'book', subjects);
  const query = useQuery({
    queryKey: key,
    queryFn: () => api('GET /events/:id/book', { params: { id }, query: { subjects } }),
  });

  const { mutate } = useMutation<BookPicks, Error, PicksChange>({
    mutationKey: key,
    // Quick taps reach the server one at a time, in order.
    scope: { id: key.join() },
    mutationFn: (change) => api('PATCH /events/:id/book/picks', { params: { id }, body: { ...change, subjectIds } }),
    onError: (error) => toast.error(error),
    async onSuccess(picks, { count = 0 }) {
      // A refresh that began earlier would bring the old picks back.
      await queryClient.cancelQueries({ queryKey: key });
      queryClient.setQueryData<BookPhotos>(key, (book) => book && { ...book, picks });
      if (picks.photoIds.length < count) toast.info('No more to suggest: the rest repeat a pick or were taken out.');
    },
  });

  const pending = useMutationState({
    filters: { mutationKey: key, status: 'pending' },
    select: ({ state }) => state.variables as PicksChange,
  });
  const saved = query.data?.picks.photoIds;
  const pickedIds = useMemo(() => {
    const ids = new Set(saved);
    for (const { add = [], remove = [] } of pending) {
      for (const photoId of remove) ids.delete(photoId);
      for (const photoId of add) ids.add(photoId);
    }
    return ids;
  }, [saved, pending]);

  // Until an earlier swap is answered, the book is one photo short of its size.
  const askedCount = pending
    .map(({ count }) => count)
    .filter((count) => count !== undefined)
    .at(-1);
  return {
    query,
    pickedIds,
    isSuggesting: askedCount !== undefined,
    adjust: mutate,
    swap: (photoId) => mutate({ remove: [photoId], count: askedCount ?? pickedIds.size }),
  };
}
