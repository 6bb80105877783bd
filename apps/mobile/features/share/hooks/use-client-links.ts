import type { ClientLink, NewClientLink } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { eventKeys } from '@/features/events/hooks/use-events';
import { useEventStream } from '@/features/photos/hooks/use-event-photos';
import { api } from '@/services/api';
import { notifier } from '@/services/notifier';
import { queryClient } from '@/services/query-client';
import { refreshSentPicks } from './use-sent-picks';

const linksKey = (id: string): string[] => [...eventKeys.root(id), 'clients'];

async function refresh(id: string): Promise<void> {
  await Promise.all([queryClient.invalidateQueries({ queryKey: linksKey(id) }), refreshSentPicks()]);
}

/** Follows the clients' hearts as they come. */
export function useClientLinks(id: string): UseQueryResult<ClientLink[]> {
  useEventStream(id, (notice) => void (notice.type === 'changed' && notice.topic === 'clients' && refresh(id)));
  return useQuery({
    queryKey: linksKey(id),
    queryFn: async () => (await api('GET /events/:id/client-links', { params: { id } })).links,
    staleTime: 0,
  });
}

export function useCreateClientLink(id: string): UseMutationResult<ClientLink, Error, NewClientLink> {
  return useMutation({
    mutationFn(body) {
      void notifier.register();
      return api('POST /events/:id/client-links', { params: { id }, body });
    },
    onSuccess: () => refresh(id),
  });
}

export function useChangeClientLink({
  eventId: id,
  id: linkId,
}: ClientLink): UseMutationResult<unknown, Error, NewClientLink | 'reopen' | 'revoke'> {
  const params = { id, linkId };
  return useMutation({
    mutationFn(change): Promise<unknown> {
      if (change === 'reopen') return api('POST /events/:id/client-links/:linkId/reopen', { params });
      if (change === 'revoke') return api('DELETE /events/:id/client-links/:linkId', { params });
      return api('PATCH /events/:id/client-links/:linkId', { params, body: change });
    },
    onSuccess: () => refresh(id),
  });
}
