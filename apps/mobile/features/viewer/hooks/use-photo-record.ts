import type { Photo, Reply } from '@gallery/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { eventKeys } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';

/** Shorter than the life of its download links. */
const KEEP_MS = 60_000;

/** A photo's capture details and links to its files. */
export function usePhotoRecord(photo: Photo): UseQueryResult<Reply<'GET /photos/:id'>> {
  return useQuery({
    queryKey: [...eventKeys.root(photo.eventId), 'photo', photo.id, photo.width, photo.files.length],
    queryFn: ({ signal }) => api('GET /photos/:id', { params: { id: photo.id }, signal }),
    staleTime: KEEP_MS,
    gcTime: KEEP_MS,
  });
}
