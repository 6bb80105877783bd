import type { GuestPage } from '@gallery/contract';
import type { Context } from '../../context';
import { notFound } from '../../errors';
import { digest } from '../branding/mark';
import { latestVersion } from '../photos/repository';
import { findCurrentSubject } from '../subjects/repository/subjects';
import type { Gallery } from './gallery';
import { linksEdition, toGuestPhotos } from './links';
import { createTogether } from './together';
import { isWholeEvent, listVisible, tallyVisible, type Scope } from './visible-photos';

export type Listing = Gallery & Scope;

/** Only a client may narrow a list to a person, and only to one of their link's whom the photographer has named. */
export async function narrowTo({ db }: Context, gallery: Gallery, person: string | undefined): Promise<Listing> {
  if (!person) return gallery;
  const subject = gallery.client && (await findCurrentSubject(db, gallery.event.id, person));
  if (!subject?.name || subject.hidden || gallery.subjectIds?.includes(subject.id) === false) {
    throw notFound('That person');
  }
  return { ...gallery, person: subject.id };
}

/** How far a page has got. Read it before the photos: what changes meanwhile is then reported again, never missed. */
export interface Position {
  version: number;
  count: number;
  edition: string;
  since: string;
}

export async function readPosition({ db }: Context, listing: Listing): Promise<Position> {
  // People's photos change while the event's counter stands still, and that counter would tell of everyone else's.
  // So a part of the event has no updates: any change gives it a new edition.
  const isWhole = isWholeEvent(listing);
  const version = isWhole ? await latestVersion(db, listing.event.id) : 0;
  const { count, fingerprint } = await tallyVisible(db, listing);
  const edition = digest(linksEdition(listing), isWhole || fingerprint);
  return { version, count, edition, since: [version, count, edition].join('.') };
}

async function readPage(context: Context, listing: Listing, limit: number, cursor?: string): Promise<GuestPage> {
  const { count, since } = await readPosition(context, listing);
  const [time, id] = cursor?.split('_') ?? [];
  const after = id ? { capturedAt: new Date(Number(time)), id } : undefined;
  const rows = await listVisible(context.db, listing, limit + 1, after);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    since,
    photos: toGuestPhotos(context, listing, rows.slice(0, limit)),
    next: last ? `${last.capturedAt.getTime()}_${last.id}` : null,
    count,
    oldestFirst: listing.oldestFirst,
  };
}

const together = createTogether<GuestPage>();

export function listPage(context: Context, listing: Listing, limit: number, cursor?: string): Promise<GuestPage> {
  // The key holds all that the page depends on, so that nobody is answered from another's gallery.
  const key = [listing.slug, listing.person, linksEdition(listing), limit, cursor].join(' ');
  return together(key, null, () => readPage(context, listing, limit, cursor));
}
