import { randomBytes } from 'node:crypto';
import type { EventPatch, NewEvent } from '@gallery/contract';
import { publish } from '../../bus';
import type { Context } from '../../context';
import type { Db, Tx } from '../../db/tables';
import { hashPassword } from '../../passwords';
import { eventFolder } from '../../store/media-store';
import { purgeFolder } from '../../store/purge';
import { switchFaceMatching } from '../subjects/retention';
import { deleteEventRows, inEvent, insertEvent, updateEvent } from './repository';
import type { EventRow } from './tables';

/** 96 random bits: the slug is all that guards a gallery without a password. */
export const newSlug = (): string => randomBytes(12).toString('hex');

export function createEvent(db: Db, ownerId: string, event: NewEvent): Promise<EventRow> {
  return insertEvent(db, { ...event, ownerId, shareSlug: newSlug() });
}

export async function changeEvent(
  context: Context,
  eventId: string,
  { password, ...patch }: EventPatch,
): Promise<void> {
  const passwordHash = password && (await hashPassword(password));
  await inEvent(context.db, eventId, async (tx, before) => {
    const endsGuests = Boolean(password) || (before.galleryState === 'published' && patch.galleryState === 'draft');
    await updateEvent(tx, eventId, { ...patch, passwordHash, guestEpoch: before.guestEpoch + Number(endsGuests) });
    const { faceMatching = before.faceMatching } = patch;
    if (faceMatching !== before.faceMatching) await switchFaceMatching(context, tx, eventId, faceMatching);
    await publish(tx, eventId, { type: 'changed', topic: 'event' });
  });
}

export function replaceLink(db: Db, eventId: string): Promise<void> {
  return inEvent(db, eventId, async (tx, { guestEpoch }) => {
    await updateEvent(tx, eventId, { shareSlug: newSlug(), guestEpoch: guestEpoch + 1 });
    await publish(tx, eventId, { type: 'changed', topic: 'event' });
  });
}

/** The rows go at once, which ends every link. A job that survives restarts removes the files. */
export async function deleteEvent({ jobs }: Pick<Context, 'jobs'>, tx: Tx, eventId: string): Promise<void> {
  await deleteEventRows(tx, eventId);
  await purgeFolder(jobs, tx, eventFolder(eventId));
  await publish(tx, eventId, { type: 'changed', topic: 'event' });
}
