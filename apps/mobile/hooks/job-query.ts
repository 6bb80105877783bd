import { ApiError, type JobProgress } from '@gallery/contract';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { api } from '@/services/api';

const POLL_MS = 600;

export const jobKey = (jobId: string | null | undefined): unknown[] => ['job', jobId];

/** A job is deleted with its event. */
const isGone = (error: Error | null): boolean => error instanceof ApiError && error.status === 404;

/** Follows a job for as long as it runs, also while the app is out of sight. */
export function jobQuery(jobId: string | null | undefined): UseQueryOptions<JobProgress> {
  return {
    queryKey: jobKey(jobId),
    queryFn: jobId ? () => api('GET /jobs/:id', { params: { id: jobId } }) : skipToken,
    refetchInterval: ({ state }) => (state.data?.state === 'running' && !isGone(state.error) ? POLL_MS : false),
    refetchIntervalInBackground: true,
  };
}
