import type { Tx } from '../../db/tables';
import { defineJob, type JobOptions } from '../../jobs/definition';
import type { JobQueue } from '../../jobs/queue';
import { countPendingAnalysis } from '../photos/repository';
import type { FileRow } from './tables';

export interface AnalysisOrder {
  photoId: string;
  uploadedAt?: number;
  /** The picture before it was cropped differently. */
  reframed?: boolean;
}

const LIVE: JobOptions = { concurrency: 'threads' };
/** Large files have queues of their own, so that they never hold the workers that live shots need. */
const LARGE: JobOptions = { maxDeaths: 3 };

export const describeJob = defineJob<{ fileId: string }>('describe-file', LIVE);
export const describeLargeJob = defineJob<{ fileId: string }>('describe-large-file', LARGE);
/** Nobody is waiting for an original whose preview is live, so these go one at a time. */
export const describeLateJob = defineJob<{ fileId: string }>('describe-after-preview');
export const analyseJob = defineJob<AnalysisOrder>('analyse-photo', LIVE);
export const analyseLargeJob = defineJob<AnalysisOrder>('analyse-large-photo', LARGE);
export const arrivalEditJob = defineJob<{ photoId: string }>('edit-on-arrival', LIVE);
export const redoJob = defineJob('redo-stages', { coalesce: true, maxDeaths: 3 });
export const discardJob = defineJob<{ eventId: string; sha256: string; keys: string[] }>('discard-file');
export const abandonedUploadsJob = defineJob('forget-abandoned-uploads', { schedule: '17 * * * *' });

const LOWEST_PRIORITY_BACKLOG = 200;

/** The longer an event's own backlog, the later its next photo: a large import cannot starve a live event. */
async function fairPriority(tx: Tx, eventId: string): Promise<number> {
  return -(await countPendingAnalysis(tx, eventId, LOWEST_PRIORITY_BACKLOG));
}

export async function queueDescribe(jobs: JobQueue, tx: Tx, file: FileRow): Promise<void> {
  const job = file.isLarge ? describeLargeJob : file.thumbKey ? describeLateJob : describeJob;
  await jobs.send(tx, job, { fileId: file.id }, { priority: await fairPriority(tx, file.eventId) });
}

export async function queueAnalysis(jobs: JobQueue, tx: Tx, file: FileRow, reframed: boolean): Promise<void> {
  const job = file.isLarge && file.readable && !file.reading?.isConverted ? analyseLargeJob : analyseJob;
  const order = { photoId: file.photoId, uploadedAt: file.updatedAt.getTime(), reframed };
  await jobs.send(tx, job, order, { priority: await fairPriority(tx, file.eventId) });
}

export async function queueArrivalEdit(jobs: JobQueue, tx: Tx, eventId: string, photoId: string): Promise<void> {
  await jobs.send(tx, arrivalEditJob, { photoId }, { priority: await fairPriority(tx, eventId) });
}
