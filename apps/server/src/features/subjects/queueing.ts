import type { Db } from '../../db/tables';
import { defineJob } from '../../jobs/definition';
import type { JobQueue, SendOptions } from '../../jobs/queue';

export const reindexJob = defineJob<{ eventId: string }>('reindex-faces', { coalesce: true });
export const refinementJob = defineJob<{ eventId: string }>('refine-faces', { coalesce: true });
export const catchUpJob = defineJob('catch-up-faces', { coalesce: true, schedule: '47 * * * *' });
export const expiryJob = defineJob('expire-faces', { schedule: '17 * * * *' });

export function queueReindex(jobs: JobQueue, db: Db, eventId: string): Promise<void> {
  return jobs.send(db, reindexJob, { eventId }, { key: eventId });
}

export function queueRefinement(jobs: JobQueue, db: Db, eventId: string, options?: SendOptions): Promise<void> {
  return jobs.send(db, refinementJob, { eventId }, { ...options, key: eventId });
}
