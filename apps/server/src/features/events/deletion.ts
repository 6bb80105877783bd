import { publish } from '../../bus';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { eventFolder } from '../../store/media-store';
import { purgeFolder } from '../../store/purge';
import { deleteEventRows } from './repository';

/** The rows go at once, which ends every link. A job that survives restarts removes the files. */
export async function deleteEvent({ jobs }: Pick<Context, 'jobs'>, tx: Tx, eventId: string): Promise<void> {
  await deleteEventRows(tx, eventId);
  await purgeFolder(jobs, tx, eventFolder(eventId));
  await publish(tx, eventId, { type: 'changed', topic: 'event' });
}
