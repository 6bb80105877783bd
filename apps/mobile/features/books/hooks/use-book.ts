import type { BookChange, BookDetails, ChangedBook } from '@gallery/contract';
import { useMutation, useMutationState, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { toast } from '@/components/ui';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { bookKey, booksKey } from './use-books';

export interface BookEditor {
  /** In the book's order, with changes that are still on their way to the server. */
  pickIds: string[];
  isSuggesting: boolean;
  /** Null when it failed; the user has then been told why. */
  change(change: BookChange): Promise<ChangedBook | null>;
}

export function useBook(id: string, bookId: string): UseQueryResult<BookDetails> {
  return useQuery({
    queryKey: bookKey(id, bookId),
    queryFn: () => api('GET /events/:id/books/:bookId', { params: { id, bookId } }),
  });
}

export function useBookEditor(id: string, { id: bookId, photoIds }: BookDetails): BookEditor {
  const key = bookKey(id, bookId);
  const { mutateAsync } = useMutation<ChangedBook, Error, BookChange>({
    mutationKey: key,
    // Quick taps reach the server one at a time, in order.
    scope: { id: bookId },
    mutationFn: (body) => api('PATCH /events/:id/books/:bookId', { params: { id, bookId }, body }),
    onError: (error) => toast.error(error),
    async onSuccess(book) {
      // A refresh that began earlier would bring the old picks back.
      await queryClient.cancelQueries({ queryKey: key });
      queryClient.setQueryData<BookDetails>(key, book);
      void queryClient.invalidateQueries({ queryKey: booksKey(id) });
    },
  });

  const pending = useMutationState({
    filters: { mutationKey: key, status: 'pending' },
    select: ({ state }) => state.variables as BookChange,
  });
  const pickIds = useMemo(() => {
    let ids = photoIds;
    for (const { add = [], remove = [], order } of pending) {
      ids = [...new Set([...(order ?? ids), ...add])].filter((photoId) => !remove.includes(photoId));
    }
    return ids;
  }, [photoIds, pending]);

  return {
    pickIds,
    isSuggesting: pending.some(({ count }) => count !== undefined),
    change: (change) => mutateAsync(change).catch(() => null),
  };
}
