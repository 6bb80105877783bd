import type { Context } from '../../context';
import { userFolder } from '../../store/media-store';
import { purgeFolder } from '../../store/purge';
import { deleteEvent } from '../events/deletion';
import { deleteUserRows, lockUser, ownedEventIds } from './repository';

/**
 * Every row goes in one transaction, which ends all sessions and guest links and frees the address. The same
 * transaction queues the jobs that remove the files.
 */
export function deleteAccount(deps: Pick<Context, 'db' | 'jobs'>, userId: string): Promise<void> {
  return deps.db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    for (const eventId of await ownedEventIds(tx, userId)) await deleteEvent(deps, tx, eventId);
    await deleteUserRows(tx, userId);
    await purgeFolder(deps.jobs, tx, userFolder(userId));
  });
}
