import type { JobProgress } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { notFound } from '../../errors';
import { findOwnedEvent } from '../events/repository';
import { failedEdits, findProgress } from './repository';
import type { ProgressRow } from './tables';

export async function ownedJob(db: Db, userId: string, jobId: string): Promise<ProgressRow> {
  const job = await findProgress(db, jobId);
  if (!job || !(await findOwnedEvent(db, userId, job.eventId))) throw notFound('The job');
  return job;
}

export async function progressOf(db: Db, job: ProgressRow): Promise<JobProgress> {
  return job.kind === 'cull' ? job : { ...job, failures: await failedEdits(db, job.id) };
}
