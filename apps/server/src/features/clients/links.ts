// The photographer's side of a client link.
import type { ClientLink, NewClientLink, SentPicks } from '@gallery/contract';
import type { Updateable } from 'kysely';
import { publish } from '../../bus';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { notFound, Refusal } from '../../errors';
import { inEvent } from '../events/repository';
import { newSlug } from '../events/slug';
import { clientsGallery } from '../guests/gallery';
import type { ClientLinkRow, ClientLinksTable } from '../guests/tables';
import { grantFor, resolveAccess, type SubjectGrant } from '../subjects/access';
import { findCurrentSubject } from '../subjects/repository/subjects';
import { deleteLink, insertLink, listLinks, listPicks, listUnseen, updateLink } from './repository';

const MAX_LINKS = 200;

export function announce(db: Db, eventId: string): Promise<void> {
  return publish(db, eventId, { type: 'changed', topic: 'clients' });
}

async function linkView({ db, site }: Context, link: ClientLinkRow): Promise<ClientLink> {
  const gallery = await clientsGallery(db, link);
  if (!gallery) throw notFound('The event');
  const picks = await listPicks(db, gallery, link.id);
  const reached = await Promise.all((link.grants ?? []).map((grant) => resolveAccess(db, link.eventId, grant)));
  return {
    ...link,
    // Never on a custom domain, which serves only the gallery's own link.
    url: `${site.url}/g/${link.slug}`,
    clusterIds: gallery.subjectIds,
    endedSubjects: reached.filter((id) => id === null).length,
    pickCount: picks.filter(({ picked }) => picked).length,
    notes: picks.filter(({ note }) => note),
    sentAt: link.sentAt?.toISOString() ?? null,
  };
}

export async function describeLinks(context: Context, eventId: string): Promise<ClientLink[]> {
  const views: ClientLink[] = [];
  for (const link of await listLinks(context.db, eventId)) views.push(await linkView(context, link));
  return views;
}

async function grantOf(db: Db, eventId: string, subjectId: string): Promise<SubjectGrant> {
  const subject = await findCurrentSubject(db, eventId, subjectId);
  if (!subject) throw notFound('The subject');
  const grant = grantFor(subject);
  if (!grant) throw new Refusal('conflict', 'no_link', 'A subject who is hidden or erased cannot have a link.');
  return grant;
}

async function grantsOf(db: Db, eventId: string, ids: NewClientLink['clusterIds']): Promise<string | null | undefined> {
  return ids && JSON.stringify(await Promise.all(ids.map((id) => grantOf(db, eventId, id))));
}

export async function createLink(
  context: Context,
  eventId: string,
  { clusterIds, ...settings }: NewClientLink,
): Promise<ClientLink> {
  const link = await inEvent(context.db, eventId, async (tx) => {
    if ((await listLinks(tx, eventId)).length >= MAX_LINKS) {
      throw new Refusal('conflict', 'too_many', `An event can have ${MAX_LINKS} client links. Revoke one first.`);
    }
    await announce(tx, eventId);
    return insertLink(tx, { ...settings, eventId, slug: newSlug(), grants: await grantsOf(tx, eventId, clusterIds) });
  });
  return linkView(context, link);
}

export async function changeLink(
  context: Context,
  eventId: string,
  id: string,
  { clusterIds, ...change }: Updateable<ClientLinksTable> & Partial<NewClientLink>,
): Promise<ClientLink> {
  const link = await inEvent(context.db, eventId, async (tx) => {
    await announce(tx, eventId);
    return updateLink(tx, { id, eventId }, { ...change, grants: await grantsOf(tx, eventId, clusterIds) });
  });
  if (!link) throw notFound('The link');
  return linkView(context, link);
}

export async function revokeLink({ db }: Context, eventId: string, id: string): Promise<void> {
  await deleteLink(db, eventId, id);
  await announce(db, eventId);
}

export async function describeUnseen({ db }: Context, ownerId: string): Promise<SentPicks[]> {
  return (await listUnseen(db, ownerId)).map((link) => ({ ...link, sentAt: link.sentAt!.toISOString() }));
}
