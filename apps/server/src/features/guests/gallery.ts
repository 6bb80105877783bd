import type { GalleryEvent } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { notFound } from '../../errors';
import { markOf, type Mark } from '../branding/mark';
import { resolveAccess } from '../subjects/access';
import { findBrandedEvent, findClientLink, findSubjectLink, type BrandedEvent } from './repository';
import type { ClientLinkRow } from './tables';

/** What a slug opens, and on which terms. Never cached, so every change holds at once. */
export interface Gallery extends BrandedEvent {
  slug: string;
  kind: 'shared' | 'subject' | 'client';
  /** Only these people's photos are in reach, which may be nobody's. Null for the whole event. */
  subjectIds: string[] | null;
  finishedOnly: boolean;
  oldestFirst: boolean;
  downloads: GalleryEvent['downloads'];
  mark: Mark | null;
  passwordHash: string | null;
  /** Tokens and image links carry it, and end when it changes. */
  epoch: number;
  client: ClientLinkRow | null;
}

const SLUG = /^[\w-]{1,100}$/;

function guestsGallery(
  found: BrandedEvent | null,
  link: Pick<Gallery, 'slug' | 'kind' | 'subjectIds'>,
): Gallery | null {
  if (found?.event.galleryState !== 'published') return null;
  const { finishedOnly, downloads, passwordHash, guestEpoch: epoch } = found.event;
  const look = { oldestFirst: found.branding.photoOrder === 'oldest', mark: markOf(found.branding) };
  return { ...found, ...link, ...look, finishedOnly, downloads, passwordHash, epoch, client: null };
}

/** A client's link is its own secret: publishing, the password and what guests may see do not touch it. */
export async function clientsGallery(db: Db, client: ClientLinkRow): Promise<Gallery | null> {
  const { slug, eventId, grants, fullSize } = client;
  const found = await findBrandedEvent(db, 'events.id', eventId);
  if (!found) return null;
  const subjects = grants && (await Promise.all(grants.map((grant) => resolveAccess(db, eventId, grant))));
  return {
    ...found,
    slug,
    kind: 'client',
    subjectIds: subjects && [...new Set(subjects)].filter((id) => id !== null),
    finishedOnly: false,
    oldestFirst: true,
    downloads: fullSize ? 'full' : found.event.downloads === 'off' ? 'off' : 'web',
    mark: fullSize ? null : markOf(found.branding),
    passwordHash: null,
    epoch: 0,
    client,
  };
}

export async function findGallery(db: Db, typed: string): Promise<Gallery | null> {
  // A link copied from a sentence keeps its full stop, and one typed from a card may be in capitals.
  const slug = typed.toLowerCase().replace(/\.$/, '');
  if (!SLUG.test(slug)) return null;
  const shared = await findBrandedEvent(db, 'events.shareSlug', slug);
  if (shared)
    return guestsGallery(shared, { slug, kind: 'shared', subjectIds: shared.event.guestsSee === 'all' ? null : [] });

  const client = await findClientLink(db, slug);
  if (client) return clientsGallery(db, client);

  const link = await findSubjectLink(db, slug);
  const subjectId = link && (await resolveAccess(db, link.eventId, link));
  if (!subjectId) return null;
  const part = await findBrandedEvent(db, 'events.id', link.eventId);
  return guestsGallery(part, { slug, kind: 'subject', subjectIds: [subjectId] });
}

/** A draft, an ended link and a wrong one all look the same. */
export async function openGallery(db: Db, slug: string): Promise<Gallery> {
  const gallery = await findGallery(db, slug);
  if (!gallery) throw notFound('The gallery');
  return gallery;
}
