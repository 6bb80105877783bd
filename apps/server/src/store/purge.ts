import type { Db } from '../db/tables';
import { OwnerDeleted } from '../errors';
import { defineJob } from '../jobs/definition';
import type { JobQueue } from '../jobs/queue';
import type { MediaStore } from './media-store';

export const purgeFolderJob = defineJob<{ folder: string }>('purge-folder');

/** Catches a file whose writer crashed before it could notice the deletion. */
const SECOND_PURGE_SECONDS = 3600;

/** Call in the transaction that deletes what the folder belongs to. */
export async function purgeFolder(jobs: JobQueue, tx: Db, folder: string): Promise<void> {
  await jobs.send(tx, purgeFolderJob, { folder });
  await jobs.send(tx, purgeFolderJob, { folder }, { delaySeconds: SECOND_PURGE_SECONDS });
}

/**
 * Work under way can write a file after its event was purged. Checking after each write closes that race: the write
 * either came before the deletion, and the purge finds it, or it sees the deletion here.
 */
export function withoutOrphans(store: MediaStore, db: Db): MediaStore {
  async function checkOwner(key: string): Promise<void> {
    const [table, id] = key.split('/') as ['events' | 'users', string];
    if (await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst()) return;
    await store.removeFolder(`${table}/${id}/`);
    throw new OwnerDeleted(table === 'events' ? 'The event' : 'The account');
  }
  return {
    ...store,
    put: (key, bytes) => store.put(key, bytes).finally(() => checkOwner(key)),
    putFile: (key, path) => store.putFile(key, path).finally(() => checkOwner(key)),
  };
}
