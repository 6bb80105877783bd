import type { GalleryEvent } from '@gallery/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { storeEvent } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';

export function useNewLink(id: string): UseMutationResult<GalleryEvent, Error, void> {
  return useMutation({ mutationFn: () => api('POST /events/:id/new-link', { params: { id } }), onSuccess: storeEvent });
}
