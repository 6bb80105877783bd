import type { Edit, EditParams, Photo, Reply } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { eventKeys } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

const RENDER_POLL_MS = 400;

export interface EditedPhoto {
  eventId: string;
  photoId: string;
}

export type Versions = Reply<'GET /photos/:id/edits'>;

const versionsKey = ({ eventId, photoId }: EditedPhoto): unknown[] => [...eventKeys.root(eventId), 'edits', photoId];

export function useVersions(photo: EditedPhoto): UseQueryResult<Versions> {
  return useQuery({
    queryKey: versionsKey(photo),
    queryFn: () => api('GET /photos/:id/edits', { params: { id: photo.photoId } }),
    refetchInterval: ({ state }) => state.data?.edits.some((edit) => edit.state === 'pending') && RENDER_POLL_MS,
    // A batch may have changed the photo since, and the sliders start from what is loaded.
    gcTime: 0,
  });
}

/** Resolves once the new version is listed. It is then still being rendered. */
export function useSaveEdit(photo: EditedPhoto): UseMutationResult<Edit, Error, EditParams> {
  return useMutation({
    mutationFn: async (params) => (await api('POST /edits', { body: { photoId: photo.photoId, params } })).edit,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: versionsKey(photo) }),
  });
}

export function useRevert(photo: EditedPhoto): UseMutationResult<Photo, Error, string | null> {
  return useMutation({
    mutationFn: (editId) => api('POST /photos/:id/revert', { params: { id: photo.photoId }, body: { editId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: versionsKey(photo) }),
  });
}
