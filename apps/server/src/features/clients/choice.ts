// The client's side: one list of picks and notes for every device that holds the link.
import type { Choice, GuestPhoto } from '@gallery/contract';
import { plural } from '@gallery/contract/plural';
import type { Context } from '../../context';
import type { Db, Tx } from '../../db/tables';
import { notFound, Refusal } from '../../errors';
import { saveClientPicks } from '../books/client-book';
import { digest } from '../branding/mark';
import { inEvent } from '../events/repository';
import type { Gallery } from '../guests/gallery';
import { toGuestPhotos } from '../guests/links';
import type { ClientLinkRow } from '../guests/tables';
import { findVisible } from '../guests/visible-photos';
import { announce } from './links';
import { picksSentJob } from './notice';
import { listAllPicks, listNamedPeople, listPicks, savePick, updateLink } from './repository';

function linkOf({ client }: Gallery): ClientLinkRow {
  if (!client) throw new Refusal('forbidden', 'not_a_client', "Photos can be picked only on a client's link.");
  return client;
}

export async function readChoice(db: Db, gallery: Gallery, link = linkOf(gallery)): Promise<Choice> {
  const picks = await listPicks(db, gallery, link.id);
  const choice = {
    version: link.version,
    pickLimit: link.pickLimit,
    sent: link.sentAt !== null,
    photoIds: picks.filter(({ picked }) => picked).map(({ photoId }) => photoId),
    notes: Object.fromEntries(picks.filter(({ note }) => note).map(({ photoId, note }) => [photoId, note])),
    people: await listNamedPeople(db, gallery, link.id),
  };
  return { ...choice, revision: digest(choice) };
}

async function pickedIds(db: Db, gallery: Gallery): Promise<string[]> {
  const picks = await listPicks(db, gallery, linkOf(gallery).id);
  return picks.filter(({ picked }) => picked).map(({ photoId }) => photoId);
}

export async function listPickedPhotos(context: Context, gallery: Gallery): Promise<GuestPhoto[]> {
  return toGuestPhotos(context, gallery, await findVisible(context.db, gallery, await pickedIds(context.db, gallery)));
}

/** The link's devices take turns from here to the commit, so two of them cannot both take the last place. */
async function lockLink(tx: Tx, gallery: Gallery): Promise<ClientLinkRow> {
  const link = await updateLink(tx, linkOf(gallery));
  if (!link) throw notFound('The gallery');
  await announce(tx, link.eventId);
  return link;
}

export function changePick(
  { db }: Context,
  gallery: Gallery,
  photoId: string,
  change: { picked: boolean } | { note: string },
): Promise<Choice> {
  return db.transaction().execute(async (tx) => {
    const link = await lockLink(tx, gallery);
    if (link.sentAt) {
      throw new Refusal('conflict', 'picks_sent', 'Your picks have been sent. Ask the photographer to reopen them.');
    }
    if ((await findVisible(tx, gallery, [photoId])).length === 0) {
      // A heart that was taken off offline must not come back with its photo.
      const isTakenBack = 'picked' in change && !change.picked;
      const isKnown = isTakenBack && (await listAllPicks(tx, link.id)).some((pick) => pick.photoId === photoId);
      if (!isKnown) throw new Refusal('missing', 'not_found', 'That photo is no longer in the gallery.');
    }
    if ('picked' in change && change.picked && link.pickLimit !== null) {
      const picked = await pickedIds(tx, gallery);
      if (picked.length >= link.pickLimit && !picked.includes(photoId)) {
        throw new Refusal('conflict', 'pick_limit', `You can pick ${link.pickLimit}. Take a heart off another first.`);
      }
    }
    await savePick(tx, link.id, photoId, change);
    return readChoice(tx, gallery, link);
  });
}

export function sendChoice({ db, jobs }: Context, gallery: Gallery): Promise<Choice> {
  const { eventId } = linkOf(gallery);
  return inEvent(db, eventId, async (tx) => {
    const link = await lockLink(tx, gallery);
    if (link.sentAt) return readChoice(tx, gallery, link);
    const count = (await pickedIds(tx, gallery)).length;
    if (count === 0) throw new Refusal('conflict', 'no_picks', 'Heart at least one photo first.');
    // The limit may have been lowered, or a hearted photo may have come back into sight.
    if (link.pickLimit !== null && count > link.pickLimit) {
      const extra = plural(count - link.pickLimit, 'heart');
      throw new Refusal('conflict', 'pick_limit', `You can pick ${link.pickLimit}. Take ${extra} off first.`);
    }
    // A pick that is rejected or hidden just now goes along: the book sets it aside or marks it.
    const picks = await listAllPicks(tx, link.id);
    const bookId = await saveClientPicks(tx, eventId, { clientLinkId: link.id, name: link.name, picks });
    await jobs.send(tx, picksSentJob, { eventId, name: link.name, count });
    return readChoice(tx, gallery, await updateLink(tx, link, { sentAt: new Date(), unseen: true, bookId }));
  });
}
