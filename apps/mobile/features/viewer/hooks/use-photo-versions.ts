import type { Photo, PhotoVersion } from '@gallery/contract';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { eventKeys } from '@/features/events/hooks/use-events';
import { feedOf } from '@/features/photos/services/feeds';
import { api } from '@/services/api';

export function usePhotoVersions({ id, eventId, version }: Photo): UseQueryResult<PhotoVersion[]> {
  return useQuery({
    queryKey: [...eventKeys.root(eventId), 'versions', id, version],
    queryFn: async () => (await api('GET /photos/:id/files', { params: { id } })).versions,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useShowVersion({ id, eventId }: Photo): UseMutationResult<Photo, Error, string> {
  return useMutation({
    mutationFn: (sha256) => api('PUT /photos/:id/shown', { params: { id }, body: { sha256 } }),
    onSuccess: (photo) => feedOf(eventId).merge([photo]),
  });
}

/** Makes it a version of a shot, or with null a photo of its own; with `sha256`, only that one of its versions. */
export function usePlacePhoto({
  id,
  eventId,
}: Photo): UseMutationResult<Photo, Error, { shotId: string | null; sha256?: string }> {
  return useMutation({
    mutationFn: (body) => api('POST /photos/:id/place', { params: { id }, body }),
    // Two photos have changed, and the reply holds one.
    onSuccess: () => feedOf(eventId).refresh(),
  });
}
