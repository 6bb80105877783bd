import type { Book, BookDetails } from '@gallery/contract';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { subjectsKey } from '@/features/subjects/hooks/use-subjects';
import { api } from '@/services/api';
import { PERSISTED, queryClient } from '@/services/query-client';

export const booksKey = (eventId: string): string[] => subjectsKey(eventId, 'books');
export const bookKey = (eventId: string, bookId: string): string[] => subjectsKey(eventId, 'book', bookId);

export function useBooks(id: string): UseQueryResult<Book[]> {
  return useQuery({
    queryKey: booksKey(id),
    queryFn: async () => (await api('GET /events/:id/books', { params: { id } })).books,
    meta: PERSISTED,
  });
}

/** Renames the book given, or else starts one. */
export function useNameBook(id: string, bookId?: string): UseMutationResult<BookDetails, Error, { name: string }> {
  return useMutation({
    mutationFn: (body) =>
      bookId
        ? api('PATCH /events/:id/books/:bookId', { params: { id, bookId }, body })
        : api('POST /events/:id/books', { params: { id }, body }),
    onSuccess(book) {
      queryClient.setQueryData<BookDetails>(bookKey(id, book.id), book);
      void queryClient.invalidateQueries({ queryKey: booksKey(id) });
    },
  });
}

export function useDeleteBook(id: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (bookId) => api('DELETE /events/:id/books/:bookId', { params: { id, bookId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: booksKey(id) }),
  });
}

/** A person's kept photos, the best of them first. */
export function useBestPhotos(id: string, clusterId: string | undefined): UseQueryResult<string[]> {
  return useQuery({
    queryKey: subjectsKey(id, 'best', clusterId ?? ''),
    queryFn: async () =>
      (await api('GET /events/:id/clusters/:clusterId/best-photos', { params: { id, clusterId: clusterId! } }))
        .photoIds,
    enabled: clusterId !== undefined,
  });
}
