import type { Photo, PhotoVerdict } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { toast } from '@/components/ui';
import { eventKeys } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';
import { haptics } from '@/services/haptics';
import { queryClient } from '@/services/query-client';

const verdictsKey = (eventId: string) => [...eventKeys.root(eventId), 'verdict'] as const;

/** A re-run or a change to another frame of the burst can alter the answer and leave this photo as it was. */
const FRESH_MS = 5000;

const verdictQuery = ({ id, eventId, version }: Pick<Photo, 'id' | 'eventId' | 'version'>) => ({
  queryKey: [...verdictsKey(eventId), id, version],
  queryFn: () => api('GET /photos/:id/verdict', { params: { id } }),
  staleTime: FRESH_MS,
});

/** Fetched again whenever the photo changes, with its last answer shown meanwhile. */
export function useVerdict(photo: Photo): UseQueryResult<PhotoVerdict> {
  return useQuery({
    ...verdictQuery(photo),
    placeholderData: (previous, query) => (query?.queryKey.includes(photo.id) ? previous : undefined),
    enabled: photo.scores !== null,
  });
}

export function prefetchVerdict(photo: Photo): void {
  if (photo.scores) void queryClient.prefetchQuery(verdictQuery(photo));
}

/** From 0 to 1 across the photo; its middle where there is no face. */
export function useMainFaceCentre(eventId: string, id: string): { x: number; y: number } {
  const box = useQuery(verdictQuery({ id, eventId, version: 0 })).data?.evidence?.faces[0]?.box;
  return box ? { x: box.x + box.width / 2, y: box.y + box.height / 2 } : { x: 0.5, y: 0.5 };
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
