import type { Tx } from '../../db/tables';
import { defineJob } from '../../jobs/definition';
import type { JobQueue } from '../../jobs/queue';
import type { ProgressRow } from '../progress/tables';
import { editsOfPhoto } from './repository';

export const saveJob = defineJob<{ jobId: string }>('render-edit');
export const chunkJob = defineJob<{ jobId: string }>('render-batch-chunk', { coalesce: true });
export const remakeJob = defineJob<{ photoId: string }>('remake-edits', { coalesce: true });

export function queueRenders(jobs: JobQueue, tx: Tx, { id, kind }: ProgressRow): Promise<void> {
  return jobs.send(tx, kind === 'batch' ? chunkJob : saveJob, { jobId: id }, { key: id });
}

/** Call when the original that a photo is shown from has changed. */
export async function queueRemake(jobs: JobQueue, tx: Tx, photoId: string): Promise<void> {
  if ((await editsOfPhoto(tx, photoId)).rows.length > 0) await jobs.send(tx, remakeJob, { photoId }, { key: photoId });
}
