import type { Photo, PhotoVerdict } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { toast } from '@/components/ui';
import { eventKeys } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';
import { haptics } from '@/services/haptics';
import { queryClient } from '@/services/query-client';

const verdictsKey = (eventId: string) => [...eventKeys.root(eventId), 'verdict'] as const;

/** Fetched again whenever the photo changes, with its last answer shown meanwhile. */
export function useVerdict({ id, eventId, version, scores }: Photo): UseQueryResult<PhotoVerdict> {
  return useQuery({
    queryKey: [...verdictsKey(eventId), id, version],
    queryFn: () => api('GET /photos/:id/verdict', { params: { id } }),
    placeholderData: (previous, query) => (query?.queryKey.includes(id) ? previous : undefined),
    enabled: scores !== null,
    // A re-run or a change to another frame of the burst can alter the answer and leave this photo as it was.
    staleTime: 0,
  });
}

export function usePickFrame(eventId: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => api('POST /photos/:id/pick', { params: { id } }),
    onSuccess: () => {
      haptics.tap();
      return queryClient.invalidateQueries({ queryKey: verdictsKey(eventId) });
    },
    onError: (error) => toast.error(error),
  });
}
