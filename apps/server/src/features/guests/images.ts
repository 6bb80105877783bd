import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { GuestImageSize } from '@gallery/contract';
import type { Lane } from '@gallery/vision';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { MissingFileError } from '../../store/media-store';
import { digest, guestCopiesFolder, markOf, type Mark } from '../branding/mark';
import { currentLook } from '../photos/look';
import type { Gallery } from './gallery';
import type { VisiblePhoto } from './visible-photos';

/** Full-size work stays out of the lanes that selfies and new uploads wait in. */
const LANES: Record<GuestImageSize, Lane> = { thumb: 'thumbnail', preview: 'interactive', download: 'bulk' };

export interface GuestImage {
  /** Where the finished file is, or will be. It names the source and the mark, so it also serves as a version. */
  key: string;
  /** Absent when a stored rendition can be sent as it is. */
  recipe?: { sourceKey: string; size: GuestImageSize; mark: Mark | null };
}

export function planImage({ event, branding }: Gallery, photo: VisiblePhoto, size: GuestImageSize): GuestImage {
  const look = currentLook(photo);
  const rendition = { thumb: look.thumbKey, preview: look.previewKey, download: photo.editOutputKey }[size];
  const mark = markOf(branding);
  if (rendition && !mark) return { key: rendition };
  // The original holds GPS and serial numbers: it is only ever a source.
  const sourceKey = rendition ?? look.fullKey;
  const key = `${guestCopiesFolder(event.id, mark)}${photo.id}-${digest(sourceKey)}-${size}.jpg`;
  return { key, recipe: { sourceKey, size, mark } };
}

// A new photo reaches every open page within seconds, and is rendered once for them all.
const rendering = new Map<string, Promise<Uint8Array>>();

async function render({ store, vision, log }: Context, { key, recipe }: Required<GuestImage>): Promise<Uint8Array> {
  const { sourceKey, size } = recipe;
  const mark = recipe.mark && { ...recipe.mark, bytes: await store.read(recipe.mark.key) };
  const bytes = await store.withLocalFile(sourceKey, (source) =>
    vision.run('renderForGuests', { source, size, mark }, LANES[size]),
  );
  await store.put(key, bytes).catch((error: unknown) => log.warn({ err: error }, 'a guest image was not cached'));
  return bytes;
}

export async function openImage(
  context: Context,
  { key, recipe }: GuestImage,
): Promise<{ content: Readable | Uint8Array; size: number }> {
  try {
    const { stream, size } = await context.store.open(key);
    return { content: stream, size };
  } catch (error) {
    if (!recipe || !(error instanceof MissingFileError)) throw error;
  }
  const work = rendering.get(key) ?? render(context, { key, recipe }).finally(() => rendering.delete(key));
  rendering.set(key, work);
  const content = await work;
  return { content, size: content.length };
}

const THUMBNAIL_CACHE_BYTES = 16 * 1024 * 1024;

// Every guest starts with the same newest photos. A key's bytes never change, and the caller has checked the right to them.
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
