import type { GuestImageSize, WatermarkPosition } from '@gallery/contract';
import { watermarkBox } from '@gallery/contract/branding-rules';
import { PREVIEW_EDGE } from '@gallery/contract/rules';
import sharp, { type OverlayOptions } from 'sharp';
import {
  encodeDelivery,
  encodePreview,
  encodeThumbnail,
  openImage,
  THUMB_EDGE,
  toSharp,
  type ImageSource,
  type RgbImage,
} from '../image';

export interface Watermark {
  /** Names these bytes, for the cache. */
  key: string;
  bytes: Uint8Array;
  width: number;
  height: number;
  position: WatermarkPosition;
  /** From 0 to 100. */
  opacity: number;
}

export interface GuestRender {
  source: ImageSource;
  /** `web` is a download at the preview's size. */
  size: GuestImageSize | 'web';
  mark: Watermark | null;
}

const CHANNELS = 4;
const KEPT_OVERLAYS = 8;
// An event's photos come in a few sizes, and scaling a large logo costs more than marking a thumbnail.
const overlays = new Map<string, OverlayOptions>();

async function overlayFor(photo: RgbImage, mark: Watermark): Promise<OverlayOptions> {
  const name = [mark.key, mark.position, mark.opacity, photo.width, photo.height].join();
  const known = overlays.get(name);
  if (known) return known;
  const { width, height, left, top } = watermarkBox(photo, mark, mark.position);
  const pixels = await sharp(mark.bytes)
    .resize(width, height, { fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  for (let alpha = CHANNELS - 1; alpha < pixels.length; alpha += CHANNELS) {
    pixels[alpha] = Math.round((pixels[alpha]! * mark.opacity) / 100);
  }
  const overlay: OverlayOptions = { input: pixels, raw: { width, height, channels: CHANNELS }, left, top };
  if (overlays.size >= KEPT_OVERLAYS) overlays.delete(overlays.keys().next().value!);
  overlays.set(name, overlay);
  return overlay;
}

const MAX_EDGES = { thumb: THUMB_EDGE, preview: PREVIEW_EDGE, web: PREVIEW_EDGE, download: undefined };

/** Always encoded anew, so that nothing of the source's metadata is left but its credits. */
export async function renderForGuests({ source, size, mark }: GuestRender): Promise<Uint8Array> {
  const opened = await openImage(source);
  const photo = await opened.decode({ maxEdge: MAX_EDGES[size] });
  const picture = mark ? toSharp(photo).composite([await overlayFor(photo, mark)]) : photo;
  if (size === 'download' || size === 'web') return encodeDelivery(picture, { credits: opened.metadata.credits });
  return size === 'thumb' ? encodeThumbnail(picture) : encodePreview(picture);
}
