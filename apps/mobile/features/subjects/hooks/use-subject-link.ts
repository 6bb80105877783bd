import type { SubjectLink } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { eventKeys } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

const linkKey = (eventId: string, clusterId: string): string[] => [...eventKeys.root(eventId), 'link', clusterId];

export function useSubjectLink(id: string, clusterId: string): UseQueryResult<SubjectLink> {
  return useQuery({
    queryKey: linkKey(id, clusterId),
    queryFn: () => api('GET /events/:id/clusters/:clusterId/link', { params: { id, clusterId } }),
    // A split or hiding ends a link, and an ended one must not be handed out from the cache.
    gcTime: 0,
  });
}

export function useChangeSubjectLink(
  id: string,
  clusterId: string,
): UseMutationResult<SubjectLink, Error, 'PUT' | 'DELETE'> {
  return useMutation({
    mutationFn: (method) => api(`${method} /events/:id/clusters/:clusterId/link`, { params: { id, clusterId } }),
    onSuccess: (link) => queryClient.setQueryData(linkKey(id, clusterId), link),
  });
}
