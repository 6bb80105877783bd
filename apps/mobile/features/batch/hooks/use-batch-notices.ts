import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { jobQuery } from '@/hooks/job-query';
import { notifier } from '@/services/notifier';
import { forgetBatch, useStartedBatches } from '../stores/started-batches';

/** Raises the "batch finished" notification, whichever screen is open by then. */
export function useBatchNotices(): void {
  const batches = useStartedBatches();
  const jobs = useQueries({ queries: batches.map(({ jobId }) => jobQuery(jobId)) });

  useEffect(() => {
    batches.forEach(({ eventId, jobId }, index) => {
      const job = jobs[index]?.data;
      if (job?.state !== 'done') return;
      forgetBatch(jobId);
      void notifier.notify('batch-finished', { eventId, done: job.done, failed: job.failures.length });
    });
  }, [batches, jobs]);

  // They belong to the account that is signing out.
  useEffect(() => () => useStartedBatches.setState([], true), []);
}
