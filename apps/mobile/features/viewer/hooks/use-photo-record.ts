import type { Photo, Reply } from '@gallery/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { eventKeys } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

/** Shorter than the life of its download links. */
const KEEP_MS = 60_000;

type PhotoRecord = Reply<'GET /photos/:id'>;

function recordQuery({ id, eventId, storageKey, shown, currentEditId, width }: Photo): UseQueryOptions<PhotoRecord> {
  return {
    queryKey: [...eventKeys.root(eventId), 'photo', id, { storageKey, shown, currentEditId, width }],
    queryFn: ({ signal }) => api('GET /photos/:id', { params: { id }, signal }),
    staleTime: KEEP_MS,
    gcTime: KEEP_MS,
  };
}

/** A photo's capture details and links to its files. */
export function usePhotoRecord(photo: Photo): UseQueryResult<PhotoRecord> {
  return useQuery(recordQuery(photo));
}

export function prefetchRecord(photo: Photo): void {
  void queryClient.prefetchQuery(recordQuery(photo));
}
