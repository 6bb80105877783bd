import type { EventCamera } from '@gallery/contract';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { eventKeys } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

const camerasKey = (eventId: string): string[] => [...eventKeys.root(eventId), 'cameras'];

export function useCameras(id: string): UseQueryResult<EventCamera[]> {
  return useQuery({
    queryKey: camerasKey(id),
    queryFn: async () => (await api('GET /events/:id/cameras', { params: { id } })).cameras,
  });
}

export function useSetClockOffset(
  id: string,
): UseMutationResult<unknown, Error, { cameraId: string; offsetMs: number }> {
  return useMutation({
    mutationFn: (body) => api('PUT /events/:id/clock-offset', { params: { id }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: camerasKey(id) }),
  });
}
