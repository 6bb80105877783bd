import type { Db } from '../../db/tables';
import { defineJob } from '../../jobs/definition';
import type { JobQueue } from '../../jobs/queue';

export const reindexJob = defineJob<{ eventId: string }>('reindex-faces', { coalesce: true });
export const expiryJob = defineJob('expire-faces', { schedule: '17 * * * *' });

export function queueReindex(jobs: JobQueue, db: Db, eventId: string): Promise<void> {
  return jobs.send(db, reindexJob, { eventId }, { key: eventId });
}
