import { publish } from '../../bus';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { OwnerDeleted } from '../../errors';
import { defineJob } from '../../jobs/definition';
import { eventFolder } from '../../store/media-store';
import { purgeFolder } from '../../store/purge';
import { deleteEventRows, deleteSomePhotos, inEvent } from './repository';

type Deps = Pick<Context, 'db' | 'jobs'>;

/** Few enough that a live shot elsewhere does not wait for the embedded database's one connection. */
const PHOTOS_A_STEP = 250;
/** When a job takes over from a request that a crash cut off. */
export const FINISH_DELETION_SECONDS = 120;

export const deleteEventJob = defineJob<{ eventId: string }>('delete-event');

/** Removes most of an event's rows, a step at a time. */
async function emptyEvent({ db }: Deps, eventId: string): Promise<void> {
  try {
    while (await inEvent(db, eventId, (tx) => deleteSomePhotos(tx, eventId, PHOTOS_A_STEP)));
  } catch (error) {
    if (!(error instanceof OwnerDeleted)) throw error;
  }
}

/** The rows go at once, which ends every link. A job that survives restarts removes the files. */
export async function dropEvent({ jobs }: Deps, tx: Tx, eventId: string): Promise<void> {
  await deleteEventRows(tx, eventId);
  await purgeFolder(jobs, tx, eventFolder(eventId));
  await publish(tx, eventId, { type: 'changed', topic: 'event' });
}

export async function finishDeleting(deps: Deps, eventId: string): Promise<void> {
  await emptyEvent(deps, eventId);
  await deps.db.transaction().execute((tx) => dropEvent(deps, tx, eventId));
}

export async function deleteEvent(deps: Deps, eventId: string): Promise<void> {
  await deps.jobs.send(deps.db, deleteEventJob, { eventId }, { delaySeconds: FINISH_DELETION_SECONDS });
  await finishDeleting(deps, eventId);
}
