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

/** The camera's picture, and those that were finished in another program. */
export function useFileVersions(photo: EditedPhoto): UseQueryResult<Reply<'GET /photos/:id/files'>> {
  return useQuery({
    queryKey: [...versionsKey(photo), 'files'],
    queryFn: () => api('GET /photos/:id/files', { params: { id: photo.photoId } }),
    gcTime: 0,
  });
}

/** An edit of the picture that is shown, that picture without one, or another of the photo's files. */
export type VersionChoice = { editId: string | null } | { sha256: string };

export function useRevert(photo: EditedPhoto): UseMutationResult<Photo, Error, VersionChoice> {
  const params = { id: photo.photoId };
  return useMutation({
    mutationFn: (body) =>
      'sha256' in body
        ? api('PUT /photos/:id/shown', { params, body })
        : api('POST /photos/:id/revert', { params, body }),
    async onSuccess(_, choice) {
      await queryClient.invalidateQueries({ queryKey: versionsKey(photo) });
      if ('sha256' in choice) await queryClient.invalidateQueries({ queryKey: ['edit-preview', photo.photoId] });
    },
  });
}
