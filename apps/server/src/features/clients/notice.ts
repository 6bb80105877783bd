import { plural } from '@gallery/contract/plural';
import type { Context } from '../../context';
import { defineJob } from '../../jobs/definition';
import { sendMail } from '../../mail';
import { findUser } from '../accounts/repository';
import { findEvent } from '../events/repository';

interface PicksSent {
  eventId: string;
  name: string;
  count: number;
}

export const picksSentJob = defineJob<PicksSent>('picks-sent');

/** A client may send days later, when the app is closed. */
export async function mailPhotographer(context: Context, { eventId, name, count }: PicksSent): Promise<void> {
  const { db, site } = context;
  const event = await findEvent(db, eventId);
  const owner = event && (await findUser(db, event.ownerId));
  if (!event || !owner) return;
  const subject = `${name} sent ${plural(count, 'pick')} for ${event.name}`;
  const text = `${subject}. They are ready as a book:\n\n${site.url}/app/event/${eventId}/share\n`;
  await sendMail(context, { to: owner.email, subject, text });
}
