import type { FtpServer, IssuedKey, Reply, ShooterKey } from '@gallery/contract';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { toast } from '@/components/ui';
import { eventKeys } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

const keysKey = (eventId: string): string[] => [...eventKeys.root(eventId), 'keys'];
const refresh = (eventId: string): Promise<void> => queryClient.invalidateQueries({ queryKey: keysKey(eventId) });

function useKeysReply<T>(id: string, select: (reply: Reply<'GET /events/:id/keys'>) => T): UseQueryResult<T> {
  return useQuery({
    queryKey: keysKey(id),
    queryFn: ({ signal }) => api('GET /events/:id/keys', { params: { id }, signal }),
    select,
  });
}

/** Revoked ones too. */
export function useShooterKeys(eventId: string): UseQueryResult<ShooterKey[]> {
  return useKeysReply(eventId, ({ keys }) => keys);
}

export function useFtpServer(eventId: string): UseQueryResult<FtpServer | null> {
  return useKeysReply(eventId, ({ ftpServer }) => ftpServer);
}

export function useIssueKey(id: string): UseMutationResult<IssuedKey, Error, { name: string }> {
  return useMutation({
    mutationFn: (body) => api('POST /events/:id/keys', { params: { id }, body }),
    onSuccess: () => void refresh(id),
    gcTime: 0,
  });
}

export function useRevokeKey(id: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (keyId) => api('DELETE /events/:id/keys/:keyId', { params: { id, keyId } }),
    onSuccess: () => refresh(id),
    onError: (error) => toast.error(error),
  });
}
