import { create } from 'zustand';

export interface StartedBatch {
  eventId: string;
  jobId: string;
}

/** The batches that this device started and has not yet seen finish. */
export const useStartedBatches = create<StartedBatch[]>(() => []);

export function forgetBatch(jobId: string): void {
  useStartedBatches.setState((batches) => batches.filter((batch) => batch.jobId !== jobId), true);
}

export function watchBatch(batch: StartedBatch): void {
  forgetBatch(batch.jobId);
  useStartedBatches.setState((batches) => [...batches, batch], true);
}
