import type { Db } from '../../db/tables';
import { notFound } from '../../errors';
import { resolveAccess } from '../subjects/access';
import { findPublished, findSubjectLink, type PublishedEvent } from './repository';

/** What a slug opens: a published event, or one subject's part of it. Never cached, so every change holds at once. */
export interface Gallery extends PublishedEvent {
  slug: string;
  /** When set, only this subject's photos are in reach. */
  subjectId: string | null;
}

const SLUG = /^[\w-]{1,100}$/;

export async function findGallery(db: Db, typed: string): Promise<Gallery | null> {
  // A link copied from a sentence keeps its full stop, and one typed from a card may be in capitals.
  const slug = typed.toLowerCase().replace(/\.$/, '');
  if (!SLUG.test(slug)) return null;
  const whole = await findPublished(db, 'events.shareSlug', slug);
  if (whole) return { ...whole, slug, subjectId: null };

  const link = await findSubjectLink(db, slug);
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
