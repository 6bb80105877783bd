import type { EditParams } from '@gallery/contract';
import { LRUCache } from 'lru-cache';
import { encodeDelivery, encodePreview, encodeThumbnail, PREVIEW_EDGE } from '../image/encode';
import { decodeImage, openImage } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import type { ImageSource } from '../image/source';
import { reduceImage } from './crop';
import { retouch, type PortraitStep, type Study } from './retouch';

const EDITOR_EDGE = 1440;
const OPEN_PHOTOS = 3;
const OPEN_FOR_MS = 10 * 60_000;

export interface RenderedEdit {
  full: Uint8Array;
  preview: Uint8Array;
  thumb: Uint8Array;
  /** The steps that found no face to work on. */
  idle: PortraitStep[];
}

export async function renderEdit({
  source,
  params,
}: {
  source: ImageSource;
  params: EditParams;
}): Promise<RenderedEdit> {
  const original = await openImage(source);
  const image = await original.decode();
  const idle = await retouch(image, params);
  const reducing = reduceImage(image, PREVIEW_EDGE);
  const [full, preview, thumb] = await Promise.all([
    encodeDelivery(image, { credits: original.metadata.details }),
    reducing.then(encodePreview),
    reducing.then(encodeThumbnail),
  ]);
  return { full, preview, thumb, idle };
}

/** The photos that this thread has open in somebody's editor. */
const openPhotos = new LRUCache<string, { image: RgbImage; study: Study }>({
  max: OPEN_PHOTOS,
  ttl: OPEN_FOR_MS,
  ttlAutopurge: true,
  updateAgeOnGet: true,
});

export interface PreviewRequest {
  /** Names the original's bytes. */
  key: string;
  params: EditParams;
  source?: ImageSource;
}

/** Null when the photo is not open in this thread and no `source` was given: ask again with one. */
export async function previewEdit({
  key,
  params,
  source,
}: PreviewRequest): Promise<Pick<RenderedEdit, 'preview' | 'idle'> | null> {
  let open = openPhotos.get(key);
  if (!open) {
    if (source === undefined) return null;
    open = { image: await decodeImage(source, { maxEdge: EDITOR_EDGE }), study: {} };
    openPhotos.set(key, open);
  }
  const copy = { ...open.image, data: new Uint8Array(open.image.data) };
  const idle = await retouch(copy, params, open.study);
  return { preview: await encodePreview(copy), idle };
}
