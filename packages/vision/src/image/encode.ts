import { PREVIEW_EDGE } from '@gallery/contract/rules';
import sharp, { type Sharp } from 'sharp';
import { withTags } from './delivery-tags';
import { withProfile } from './jpeg-segments';
import type { Credits, Marks } from './metadata';
import { decoding, fitWithin, toRgbImage, toSharp, type DecodeOptions } from './open';
import type { RgbImage } from './rgb-image';

export const THUMB_EDGE = 480;

const THUMB_QUALITY = 76;
const PREVIEW_QUALITY = 84;
const DELIVERY_QUALITY = 92;

/** Decoded pixels, or a pipeline that yields upright sRGB. */
export type Picture = RgbImage | Sharp;

export interface DeliveryOptions extends DecodeOptions {
  credits: Credits;
  /** For the photographer's own exports, and never for guests. */
  marks?: Marks;
  quality?: number;
  /** The pipeline reads a JPEG of our own making, which holds no camera's thumbnail. */
  isOwn?: boolean;
}

function sized(picture: Picture, maxEdge: number | undefined): Sharp {
  return fitWithin('data' in picture ? toSharp(picture) : picture, maxEdge);
}

/** No metadata. */
export function encodeThumbnail(picture: Picture): Promise<Buffer> {
  return decoding(sized(picture, THUMB_EDGE).jpeg({ quality: THUMB_QUALITY }).toBuffer());
}

/** No metadata. Optimised coding would triple the time, to save a few percent. */
export function encodePreview(picture: Picture): Promise<Buffer> {
  return decoding(sized(picture, PREVIEW_EDGE).jpeg({ quality: PREVIEW_QUALITY, optimiseCoding: false }).toBuffer());
}

let srgbProfile: Promise<Buffer | undefined> | undefined;

/** Asking sharp to attach its profile to each photo would also convert every pixel from sRGB to sRGB. */
function loadSrgbProfile(): Promise<Buffer | undefined> {
  srgbProfile ??= sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } })
    .withIccProfile('srgb')
    .jpeg()
    .toBuffer()
    .then(async (jpeg) => (await sharp(jpeg).metadata()).icc);
  return srgbProfile;
}

/** The JPEG that guests and books receive: tagged sRGB, with no metadata but what is passed in. */
export async function encodeDelivery(picture: Picture, options: DeliveryOptions): Promise<Buffer> {
  const { credits, marks, maxEdge, quality = DELIVERY_QUALITY } = options;
  let pipeline = sized(picture, maxEdge);
  if (Object.values(credits).flat().some(Boolean) || marks?.rating || marks?.label || marks?.rejected) {
    // Writing EXIF from a file's pipeline would bring back the camera's unedited thumbnail; bare pixels have none.
    if (!('data' in picture || options.isOwn)) pipeline = toSharp(await decoding(toRgbImage(pipeline.removeAlpha())));
    pipeline = withTags(pipeline, credits, marks);
  }
  // Optimised coding holds the whole image's coefficients in memory, to save a few percent.
  const jpeg = await decoding(pipeline.jpeg({ quality, optimiseCoding: false }).toBuffer());
  const profile = await loadSrgbProfile();
  return profile ? withProfile(jpeg, profile) : jpeg;
}
