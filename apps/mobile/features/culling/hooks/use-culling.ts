import type { CullRequest, CullSummary } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { toast } from '@/components/ui';
import { eventKeys } from '@/features/events/hooks/use-events';
import { useEventStream } from '@/features/photos/hooks/use-event-photos';
import { jobEnd } from '@/hooks/job-query';
import { useRefetchOnReturn } from '@/hooks/use-refetch-on-return';
import { api } from '@/services/api';
import { notifier } from '@/services/notifier';
import { PERSISTED, queryClient } from '@/services/query-client';

/** Shots keep arriving while the screen is open. */
const SUMMARY_REFRESH_MS = 4000;

const summaryQuery = (id: string) => ({
  queryKey: [...eventKeys.root(id), 'culling'],
  queryFn: () => api('GET /events/:id/culling', { params: { id } }),
  meta: PERSISTED,
  staleTime: 0,
});

export function useCullSummary(eventId: string): UseQueryResult<CullSummary> {
  const options = summaryQuery(eventId);
  const query = useQuery({ ...options, refetchInterval: SUMMARY_REFRESH_MS });
  useRefetchOnReturn(query.refetch);
  useEventStream(eventId, (notice) => {
    if (notice.type !== 'cull.progress') return;
    const { jobId, done, total } = notice;
    queryClient.setQueryData<CullSummary>(options.queryKey, (old) => old && { ...old, run: { jobId, done, total } });
    if (done === total) void query.refetch();
  });
  return query;
}

/** Goes on after the screen has closed, and waits out any time offline. */
async function announceWhenFinished(eventId: string, id: string): Promise<void> {
  await jobEnd(id);
  await queryClient.cancelQueries(summaryQuery(eventId));
  const { kept, rejected } = await queryClient.fetchQuery(summaryQuery(eventId));
  toast.success(`Culling finished: ${kept} kept, ${rejected} rejected`);
  await notifier.notify('culling-finished', { eventId, kept, rejected });
}

export function useRunCulling(eventId: string): UseMutationResult<unknown, Error, CullRequest> {
  return useMutation({
    mutationFn: async (body) => {
      void notifier.register();
      const { jobId } = await api('POST /events/:id/cull', { params: { id: eventId }, body });
      // The run belongs to the server: losing sight of it costs only the announcement.
      announceWhenFinished(eventId, jobId).catch(() => undefined);
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: eventKeys.one(eventId) }),
        queryClient.invalidateQueries(summaryQuery(eventId)),
      ]);
    },
    onError: (error) => toast.error(error),
  });
}
