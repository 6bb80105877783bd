import {
  brandingInForce,
  DEFAULT_BOOK_TEXT,
  standardBannerText,
  type GuestGallery,
  type GuestPage,
} from '@gallery/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { digest } from '../branding/mark';
import type { StoredPicture } from '../branding/tables';
import { latestVersion } from '../photos/repository';
import type { Gallery } from './gallery';
import { fileLink, linksEdition, toGuestPhotos } from './links';
import { createTogether } from './together';
import { countVisible, listNewest } from './visible-photos';

// Counting is the one step that grows with the gallery, and every guest asks after each new photo.
const counts = new LRUCache<string, number>({ max: 1000 });

export async function countAt({ db }: Context, gallery: Gallery, version: number): Promise<number> {
  // A subject's photos can change while the event's counter stands still.
  if (gallery.subjectId) return countVisible(db, gallery);
  const key = `${gallery.event.id} ${version}`;
  const count = counts.get(key) ?? (await countVisible(db, gallery));
  counts.set(key, count);
  return count;
}

/** What a page has seen of the gallery. */
export function sinceMark(gallery: Gallery, version: number, count: number): string {
  return [version, count, linksEdition(gallery)].join('.');
}

export function requireWholeGallery(gallery: Gallery): void {
  if (gallery.subjectId) throw new Refusal('forbidden', 'personal_link', "This link shows one person's photos only.");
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

async function readPage(context: Context, gallery: Gallery, limit: number, cursor?: string): Promise<GuestPage> {
  // Read first: what changes during the listing is then reported again, never missed.
  const version = await latestVersion(context.db, gallery.event.id);
  const [time, id] = cursor?.split('_') ?? [];
  const before = id ? { capturedAt: new Date(Number(time)), id } : undefined;
  const rows = await listNewest(context.db, gallery, limit + 1, before);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const count = await countAt(context, gallery, version);
  return {
    since: sinceMark(gallery, version, count),
    photos: toGuestPhotos(context, gallery, rows.slice(0, limit)),
    next: last ? `${last.capturedAt.getTime()}_${last.id}` : null,
    count,
  };
}

const together = createTogether<GuestPage>();

export function listPage(context: Context, gallery: Gallery, limit: number, cursor?: string): Promise<GuestPage> {
  // The key holds all that the page depends on, so that nobody is answered from another's gallery.
  const key = [gallery.slug, gallery.subjectId, linksEdition(gallery), limit, cursor].join(' ');
  return together(key, null, () => readPage(context, gallery, limit, cursor));
}
