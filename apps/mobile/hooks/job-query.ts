import { ApiError, type JobProgress } from '@gallery/contract';
import { QueryObserver, skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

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

/** For work that outlasts its screen. Rejects when the server refuses to tell. */
export function jobEnd(jobId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const stop = new QueryObserver(queryClient, jobQuery(jobId)).subscribe(({ data, error }) => {
      if (error) reject(error);
      else if (data && data.state !== 'running') resolve();
      else return;
      stop();
    });
  });
}
