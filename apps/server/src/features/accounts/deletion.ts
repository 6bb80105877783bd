import type { Context } from '../../context';
import { defineJob } from '../../jobs/definition';
import { userFolder } from '../../store/media-store';
import { purgeFolder } from '../../store/purge';
import { dropEvent, FINISH_DELETION_SECONDS, finishDeleting } from '../events/deletion';
import { deleteUserRows, lockUser, ownedEventIds } from './repository';

type Deps = Pick<Context, 'db' | 'jobs'>;

export const deleteAccountJob = defineJob<{ userId: string }>('delete-account');

/** An event at a time. The last transaction takes any that was made meanwhile, and frees the address. */
export async function finishDeletingAccount(deps: Deps, userId: string): Promise<void> {
  for (const eventId of await ownedEventIds(deps.db, userId)) await finishDeleting(deps, eventId);
  await deps.db.transaction().execute(async (tx) => {
    if (!(await lockUser(tx, userId))) return;
    for (const eventId of await ownedEventIds(tx, userId)) await dropEvent(deps, tx, eventId);
    await deleteUserRows(tx, userId);
    await purgeFolder(deps.jobs, tx, userFolder(userId));
  });
}

export async function deleteAccount(deps: Deps, userId: string): Promise<void> {
  await deps.jobs.send(deps.db, deleteAccountJob, { userId }, { delaySeconds: FINISH_DELETION_SECONDS });
  await finishDeletingAccount(deps, userId);
}
