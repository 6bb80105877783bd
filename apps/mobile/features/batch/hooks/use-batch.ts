import type { NewBatch, Reply } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { eventKeys } from '@/features/events/hooks/use-events';
import { jobKey } from '@/hooks/job-query';
import { api } from '@/services/api';
import { notifier } from '@/services/notifier';
import { queryClient } from '@/services/query-client';
import { forgetBatch, watchBatch } from '../stores/started-batches';

const batchKey = (eventId: string): unknown[] => [...eventKeys.root(eventId), 'batch'];

export function useLatestBatch(eventId: string): UseQueryResult<Reply<'GET /events/:id/batch'>> {
  return useQuery({
    queryKey: batchKey(eventId),
    queryFn: () => api('GET /events/:id/batch', { params: { id: eventId } }),
  });
}

function useBatchRun<Input>(
  eventId: string,
  send: (input: Input) => Promise<{ jobId: string }>,
): UseMutationResult<{ jobId: string }, Error, Input> {
  return useMutation({
    mutationFn: (input) => {
      void notifier.register();
      return send(input);
    },
    onSuccess: async ({ jobId }) => {
      // A retried job must be seen running again before it is watched, or its old end would be announced.
      await queryClient.invalidateQueries({ queryKey: jobKey(jobId), refetchType: 'all' });
      watchBatch({ eventId, jobId });
      await queryClient.invalidateQueries({ queryKey: batchKey(eventId) });
    },
  });
}

export function useStartBatch(eventId: string): UseMutationResult<{ jobId: string }, Error, NewBatch> {
  return useBatchRun(eventId, (body) => api('POST /events/:id/batch', { params: { id: eventId }, body }));
}

export function useRetryBatch(eventId: string): UseMutationResult<{ jobId: string }, Error, string> {
  return useBatchRun(eventId, (id) => api('POST /jobs/:id/retry', { params: { id } }));
}

export function useEndBatch(eventId: string, how: 'stop' | 'undo'): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: async (id) => {
      await api(`POST /jobs/:id/${how}`, { params: { id } });
      // Whoever ends a batch needs no notification of it.
      forgetBatch(id);
    },
    onSettled: (_reply, _error, id) =>
      Promise.all([jobKey(id), batchKey(eventId)].map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}
