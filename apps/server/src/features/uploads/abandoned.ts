import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { defineJob } from '../../jobs/definition';
import type { JobQueue } from '../../jobs/queue';
import { purgeFolderJob } from '../../store/purge';
import { inEvent } from '../events/repository';
import { piecesFolder } from './keys';
import { summariseFiles } from './photo-summary';
import { findFile, idleUploads, updateFile } from './repository';
import type { FileRow } from './tables';

const ABANDONED_AFTER_MS = 7 * 24 * 3600 * 1000;

export const abandonedUploadsJob = defineJob('forget-abandoned-uploads', { schedule: '17 * * * *' });

export function purgePieces(jobs: JobQueue, tx: Tx, { eventId, id }: FileRow): Promise<void> {
  return jobs.send(tx, purgeFolderJob, { folder: piecesFolder(eventId, id) });
}

/** The file stays announced, and a device that still has it starts again from its first byte. */
export async function forgetAbandonedUploads({ db, jobs }: Pick<Context, 'db' | 'jobs'>): Promise<void> {
  const since = new Date(Date.now() - ABANDONED_AFTER_MS);
  for (const { id, eventId } of await idleUploads(db, since)) {
    await inEvent(db, eventId, async (tx) => {
      const file = await findFile(tx, id);
      if (!file || file.updatedAt > since) return;
      await updateFile(tx, id, { uploadState: 'queued', pieces: '[]' });
      await summariseFiles(tx, file.photoId);
      await purgePieces(jobs, tx, file);
    });
  }
}
