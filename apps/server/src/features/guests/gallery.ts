import type { PlanHolder } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { notFound } from '../../errors';
import { DEFAULT_BRANDING } from '../branding/repository';
import type { BrandSettings } from '../branding/tables';
import type { EventRow } from '../events/tables';
import { resolveAccess } from '../subjects/access';

/** What a slug opens: a published event, or one subject's part of it. Never cached, so every change holds at once. */
export interface Gallery {
  slug: string;
  event: Pick<EventRow, 'id' | 'name' | 'date' | 'faceMatching' | 'passwordHash' | 'guestEpoch'>;
  owner: PlanHolder & { displayName: string };
  branding: BrandSettings;
  /** When set, only this subject's photos are in reach. */
  subjectId: string | null;
}

const SLUG = /^[\w-]{1,100}$/;

async function findPublished(
  db: Db,
  column: 'events.shareSlug' | 'events.id',
  value: string,
): Promise<Omit<Gallery, 'slug' | 'subjectId'> | null> {
  const row = await db
    .selectFrom('events')
    .innerJoin('users', 'users.id', 'events.ownerId')
    .leftJoin('brandings', 'brandings.eventId', 'events.id')
    .select(['events.id', 'events.name', 'events.date', 'events.faceMatching', 'events.passwordHash'])
    .select(['events.guestEpoch', 'users.plan', 'users.premiumUntil', 'users.displayName', 'brandings.settings'])
    .where(column, '=', value)
    .where('events.galleryState', '=', 'published')
    .executeTakeFirst();
  if (!row) return null;
  const { plan, premiumUntil, displayName, settings, ...event } = row;
  return { event, owner: { plan, premiumUntil, displayName }, branding: settings ?? DEFAULT_BRANDING };
}

export async function findGallery(db: Db, typed: string): Promise<Gallery | null> {
  // A link copied from a sentence keeps its full stop, and one typed from a card may be in capitals.
  const slug = typed.toLowerCase().replace(/\.$/, '');
  if (!SLUG.test(slug)) return null;
  const whole = await findPublished(db, 'events.shareSlug', slug);
  if (whole) return { ...whole, slug, subjectId: null };

  const link = await db.selectFrom('subjectLinks').selectAll().where('slug', '=', slug).executeTakeFirst();
  if (!link) return null;
  const subjectId = await resolveAccess(db, link.eventId, link);
  const part = subjectId && (await findPublished(db, 'events.id', link.eventId));
  return part ? { ...part, slug, subjectId } : null;
}

/** A draft, an ended link and a wrong one all look the same. */
export async function openGallery(db: Db, slug: string): Promise<Gallery> {
  const gallery = await findGallery(db, slug);
  if (!gallery) throw notFound('The gallery');
  return gallery;
}
