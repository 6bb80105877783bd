import type { EventPatch, NewEvent } from '@gallery/contract';
import { publish } from '../../bus';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { hashPassword } from '../../passwords';
import { onEventChanged } from '../pipeline/settings';
import { switchFaceMatching } from '../subjects/retention';
import { inEvent, insertEvent, updateEvent } from '../events/repository';
import { newSlug } from '../events/slug';
import type { EventRow } from '../events/tables';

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
    await onEventChanged(tx, before, patch);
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
