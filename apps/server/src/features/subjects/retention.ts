import { publish } from '../../bus';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { inEvent } from '../events/repository';
import { queueReindex } from './queueing';
import { eraseEmbeddings, findExpiredEvents, forgetScans, markScansExpired } from './repository/scans';
import { endAccess } from './repository/subjects';

/** Needs the event's lock. Names and corrections stay, and apply again when the photos have been indexed again. */
export async function switchFaceMatching(
  { jobs }: Pick<Context, 'jobs'>,
  tx: Tx,
  eventId: string,
  isOn: boolean,
): Promise<void> {
  await publish(tx, eventId, { type: 'changed', topic: 'subjects' });
  if (isOn) return queueReindex(jobs, tx, eventId);
  await eraseEmbeddings(tx, eventId);
  await forgetScans(tx, eventId);
  await endAccess(tx, 'eventId', eventId);
}

/** Subjects keep their photo lists and their links, which need no face data. */
export async function expireFaceData({ db, config }: Pick<Context, 'db' | 'config'>): Promise<void> {
  for (const eventId of await findExpiredEvents(db, config.FACE_RETENTION_DAYS)) {
    await inEvent(db, eventId, async (tx) => {
      const isStillExpired = (await findExpiredEvents(tx, config.FACE_RETENTION_DAYS, eventId)).length > 0;
      if (!isStillExpired) return;
      await eraseEmbeddings(tx, eventId);
      await markScansExpired(tx, eventId);
      await publish(tx, eventId, { type: 'changed', topic: 'subjects' });
    });
  }
}
