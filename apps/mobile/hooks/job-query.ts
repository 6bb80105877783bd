import type { JobProgress } from '@gallery/contract';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { api } from '@/services/api';

const POLL_MS = 600;

export const jobKey = (jobId: string | null | undefined): unknown[] => ['job', jobId];

/** Follows a job for as long as it runs, also while the app is out of sight. */
export function jobQuery(jobId: string | null | undefined): UseQueryOptions<JobProgress> {
  return {
    queryKey: jobKey(jobId),
    queryFn: jobId ? () => api('GET /jobs/:id', { params: { id: jobId } }) : skipToken,
    refetchInterval: ({ state }) => (state.data?.state === 'running' ? POLL_MS : false),
    refetchIntervalInBackground: true,
  };
}
