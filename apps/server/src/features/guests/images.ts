import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { ORIGINAL_PENDING, type GuestImageSize } from '@gallery/contract';
import type { Lane } from '@gallery/vision';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { MissingFileError } from '../../store/media-store';
import { digest, guestCopiesFolder, type Mark } from '../branding/mark';
import { currentLook, isFullSize } from '../photos/look';
import { keepCopy } from './copies';
import type { Gallery } from './gallery';
import type { VisiblePhoto } from './visible-photos';

/** `web` is a download at the preview's size. */
type Size = GuestImageSize | 'web';

/** Work on a full-size file stays out of the lanes that selfies and new uploads wait in. */
const LANES: Record<Size, Lane> = { thumb: 'thumbnail', preview: 'interactive', web: 'bulk', download: 'bulk' };

export interface GuestImage {
  /** Where the finished file is, or will be. It names the source and the mark, so it also serves as a version. */
  key: string;
  /** Absent when a stored rendition can be sent as it is. */
  recipe?: { eventId: string; sourceKey: string; size: Size; mark: Mark | null };
}

export function requireDownloads({ downloads }: Gallery): void {
  if (downloads === 'off') throw new Refusal('forbidden', 'downloads_off', 'Downloads are off for this gallery.');
}

/** The gallery promises full size, and only a preview of this photo has arrived. */
export function lacksOriginal({ downloads }: Gallery, photo: VisiblePhoto): boolean {
  return downloads === 'full' && !isFullSize(photo);
}

export function planImage(gallery: Gallery, photo: VisiblePhoto, asked: GuestImageSize): GuestImage {
  const { event, mark, downloads } = gallery;
  if (asked === 'download') {
    requireDownloads(gallery);
    if (lacksOriginal(gallery, photo)) throw new Refusal('conflict', 'original_pending', ORIGINAL_PENDING);
  }
  const size = asked === 'download' && downloads === 'web' ? 'web' : asked;
  const look = currentLook(photo);
  const rendition = { thumb: look.thumbKey, preview: look.previewKey, web: null, download: null }[size];
  if (rendition && !mark) return { key: rendition };
  // An original holds GPS and serial numbers, and an edit the photographer's stars and labels: both are only sources.
  const sourceKey = rendition ?? look.fullKey;
  const key = `${guestCopiesFolder(event.id, mark)}${photo.id}-${digest(sourceKey)}-${size}.jpg`;
  return { key, recipe: { eventId: event.id, sourceKey, size, mark } };
}

// A new photo reaches every open page within seconds, and is rendered once for them all.
const rendering = new Map<string, Promise<Uint8Array>>();

async function render(context: Context, { key, recipe }: Required<GuestImage>, keep: boolean): Promise<Uint8Array> {
  const { store, vision } = context;
  const { eventId, sourceKey, size } = recipe;
  const mark = recipe.mark && { ...recipe.mark, bytes: await store.read(recipe.mark.key) };
  const bytes = await store.withLocalFile(sourceKey, (source) =>
    vision.run('renderForGuests', { source, size, mark }, LANES[size]),
  );
  if (keep) await keepCopy(context, eventId, key, bytes);
  return bytes;
}

export async function openImage(
  context: Context,
  { key, recipe }: GuestImage,
  { keep } = { keep: true },
): Promise<{ content: Readable | Uint8Array; size: number }> {
  try {
    const { stream, size } = await context.store.open(key);
    return { content: stream, size };
  } catch (error) {
    if (!recipe || !(error instanceof MissingFileError)) throw error;
  }
  const work = rendering.get(key) ?? render(context, { key, recipe }, keep).finally(() => rendering.delete(key));
  rendering.set(key, work);
  const content = await work;
  return { content, size: content.length };
}

const THUMBNAIL_CACHE_BYTES = 16 * 1024 * 1024;

// Every guest starts with the same photos, and reading one from a bucket takes four times the CPU of serving it. A key's
// bytes never change, and the caller has checked the right to them.
const thumbnails = new LRUCache<string, Uint8Array>({
  maxSize: THUMBNAIL_CACHE_BYTES,
  sizeCalculation: (bytes) => bytes.length,
});

export async function readThumbnail(context: Context, image: GuestImage): ReturnType<typeof openImage> {
  let bytes = thumbnails.get(image.key);
  if (!bytes) {
    const { content } = await openImage(context, image);
    bytes = content instanceof Readable ? await buffer(content) : content;
    thumbnails.set(image.key, bytes);
  }
  return { content: bytes, size: bytes.length };
}
