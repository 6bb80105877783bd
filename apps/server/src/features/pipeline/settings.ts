import type { EventPatch } from '@gallery/contract';
import { DateTime } from 'luxon';
import type { Tx } from '../../db/tables';
import type { EventRow } from '../events/tables';
import { moveStage, storeTimes, zonedTimes } from './repository';

/** What a change to an event's settings means for the photos that it has. Needs the event's lock. */
export async function onEventChanged(tx: Tx, before: EventRow, { holdForReview, timeZone }: EventPatch): Promise<void> {
  if (before.holdForReview && holdForReview === false) await moveStage(tx, before.id, 'edited', 'released');
  if (!timeZone || timeZone === before.timeZone) return;
  const reread = (time: Date): Date =>
    DateTime.fromJSDate(time, { zone: before.timeZone }).setZone(timeZone, { keepLocalTime: true }).toJSDate();
  const times = await zonedTimes(tx, before.id);
  await storeTimes(
    tx,
    times.map(({ id, exifTime }) => ({ id, was: exifTime, now: reread(exifTime) })),
  );
}
