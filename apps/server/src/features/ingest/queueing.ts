import type { Tx } from '../../db/tables';
import { defineJob } from '../../jobs/definition';
import type { JobQueue } from '../../jobs/queue';
import { countPendingAnalysis } from '../photos/repository';
import type { FileRow } from '../uploads/tables';

export const describeJob = defineJob<{ fileId: string }>('describe-file', { concurrency: 'threads' });
export const analyseJob = defineJob<{ photoId: string; uploadedAt?: number }>('analyse-photo', {
  concurrency: 'threads',
});

const LOWEST_PRIORITY_BACKLOG = 200;

/** The longer an event's own backlog, the later its next photo: a large import cannot starve a live event. */
async function fairPriority(tx: Tx, eventId: string): Promise<number> {
  return -(await countPendingAnalysis(tx, eventId, LOWEST_PRIORITY_BACKLOG));
}

export async function queueDescribe(jobs: JobQueue, tx: Tx, file: FileRow): Promise<void> {
  await jobs.send(tx, describeJob, { fileId: file.id }, { priority: await fairPriority(tx, file.eventId) });
}

export async function queueAnalysis(jobs: JobQueue, tx: Tx, file: FileRow): Promise<void> {
  const payload = { photoId: file.photoId, uploadedAt: file.updatedAt.getTime() };
  await jobs.send(tx, analyseJob, payload, { priority: await fairPriority(tx, file.eventId) });
}
