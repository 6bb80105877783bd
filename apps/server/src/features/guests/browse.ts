import {
  brandingInForce,
  DEFAULT_BOOK_TEXT,
  MAX_GUEST_PAGE_SIZE,
  removalTag,
  standardBannerText,
  type GuestGallery,
  type GuestPage,
  type GuestUpdates,
} from '@gallery/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { digest } from '../branding/mark';
import type { StoredPicture } from '../branding/tables';
import type { Gallery } from './gallery';
import { fileLink, linksEdition, toGuestPhotos } from './links';
import { changedSince, countVisible, findVisible, latestVersion, listNewest } from './visible-photos';

// Counting is the one step that grows with the gallery, and every guest asks every few seconds.
const counts = new LRUCache<string, number>({ max: 1000 });

async function countAt({ db }: Context, gallery: Gallery, version: number): Promise<number> {
  // A subject's photos can change while the event's counter stands still.
  if (gallery.subjectId) return countVisible(db, gallery);
  const key = `${gallery.event.id} ${version}`;
  const count = counts.get(key) ?? (await countVisible(db, gallery));
  counts.set(key, count);
  return count;
}

export function requireWholeGallery(gallery: Gallery): void {
  if (gallery.subjectId) throw new HttpError(403, 'personal_link', "This link shows one person's photos only.");
}

export function bannerPicture({ owner, branding }: Gallery): StoredPicture | null {
  return brandingInForce(owner, 'customBanner') ? branding.banner : null;
}

export function describeGallery(context: Context, gallery: Gallery): GuestGallery {
  const { event, owner, branding, subjectId } = gallery;
  const picture = bannerPicture(gallery);
  return {
    name: event.name,
    date: event.date,
    personal: subjectId !== null,
    findMe: subjectId === null && event.faceMatching,
    banner: {
      text: branding.bannerText || standardBannerText(owner.displayName),
      link: branding.bannerLink || null,
      image: picture && {
        url: fileLink(context, gallery, 'banner', { v: digest(picture.key) }),
        width: picture.width,
        height: picture.height,
      },
    },
    book: branding.bookCtaUrl ? { text: branding.bookCtaText || DEFAULT_BOOK_TEXT, url: branding.bookCtaUrl } : null,
  };
}

export async function listPage(context: Context, gallery: Gallery, limit: number, cursor?: string): Promise<GuestPage> {
  // Read first: what changes during the listing is then reported again, never missed.
  const version = await latestVersion(context.db, gallery.event.id);
  const [time, id] = cursor?.split('_') ?? [];
  const before = id ? { capturedAt: new Date(Number(time)), id } : undefined;
  const rows = await listNewest(context.db, gallery, limit + 1, before);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    since: `${version}.${linksEdition(gallery)}`,
    photos: toGuestPhotos(context, gallery, rows.slice(0, limit)),
    next: last ? `${last.capturedAt.getTime()}_${last.id}` : null,
    count: await countAt(context, gallery, version),
  };
}

export async function listUpdates(context: Context, gallery: Gallery, since: string): Promise<GuestUpdates> {
  requireWholeGallery(gallery);
  const { db } = context;
  const [seen, seenEdition] = since.split('.');
  const edition = linksEdition(gallery);
  const version = await latestVersion(db, gallery.event.id);
  const standing = { since: `${version}.${edition}`, count: await countAt(context, gallery, version) };
  const changed =
    version > Number(seen) ? await changedSince(db, gallery.event.id, Number(seen), MAX_GUEST_PAGE_SIZE) : [];
  // A counter that has gone back means a restored backup.
  const reset = edition !== seenEdition || version < Number(seen) || changed.length === MAX_GUEST_PAGE_SIZE;
  if (reset || changed.length === 0) return { ...standing, photos: [], removed: [], reset };

  const photos = await findVisible(db, gallery, changed);
  const shown = new Set(photos.map((photo) => photo.id));
  const removed = changed.filter((id) => !shown.has(id)).map(removalTag);
  return { ...standing, photos: toGuestPhotos(context, gallery, photos), removed, reset };
}
