import { largestEmbeddedJpeg, MIN_EMBEDDED_EDGE } from '@gallery/contract/jpeg';
import { MAX_PIXELS, type FileKind } from '@gallery/contract/rules';
import sharp, { type Metadata } from 'sharp';
import { VisionError } from '../errors';
import { adobeRgbProfile } from './colour-profiles';
import { avifToJpeg, heifToJpeg } from './heif';
import { isLargePicture } from './inspect';
import { lacksEndMarker, withEndMarker, withOrientation, withProfile } from './jpeg-segments';
import type { PhotoMetadata } from './metadata';
import { isPlainSrgb } from './plain-srgb';
import { readScreenCopy } from './tags';

/** Cameras round a copy's sides to whole blocks, which changes its shape by up to this share. */
const SAME_SHAPE = 0.015;
const MAX_COPY_EDGE = 4096;

/** A file from which sharp alone gets the right orientation and colour. */
export interface Readable {
  bytes: Buffer;
  /** Null when the pixels are sRGB as they stand. */
  profile: Buffer | null;
}

export interface Normalised extends Readable {
  header: Metadata;
}

async function readHeader(bytes: Buffer): Promise<Metadata> {
  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' }).metadata();
  if (header.width * header.height > MAX_PIXELS) throw new VisionError('too-many-pixels');
  return header;
}

function rawPreview(raw: Buffer, orientation: number): Buffer {
  const preview = largestEmbeddedJpeg(raw);
  if (!preview || Math.max(preview.width, preview.height) < MIN_EMBEDDED_EDGE) throw new VisionError('no-preview');
  return withOrientation(preview.bytes, orientation);
}

/** Given an end marker, the decoder only warns of missing rows, so this decode takes a warning for damage. */
async function completed(jpeg: Buffer): Promise<Buffer> {
  const whole = withEndMarker(jpeg);
  await sharp(whole, { failOn: 'warning', limitInputPixels: MAX_PIXELS })
    .resize(8, 8, { fit: 'fill' })
    .raw()
    .toBuffer();
  return whole;
}

export async function normalise(file: Buffer, kind: FileKind, metadata: PhotoMetadata): Promise<Normalised> {
  let bytes = file;
  if (kind === 'raw') bytes = rawPreview(file, metadata.orientation);
  if (kind === 'heif') bytes = await heifToJpeg(file, metadata);
  if (kind === 'avif') bytes = await avifToJpeg(file, metadata);
  const header = await readHeader(bytes);
  // A RAW's own header does not show this cost, so no memory was set aside for it.
  if (kind === 'raw' && isLargePicture(header)) throw new VisionError('no-preview');
  if (kind === 'jpeg' && lacksEndMarker(file)) bytes = await completed(file);
  if (header.icc) {
    const isPlain = header.space === 'srgb' && (await isPlainSrgb(header.icc));
    return { bytes, header, profile: isPlain ? null : header.icc };
  }
  const needsProfile = metadata.isAdobeRgb && (kind === 'jpeg' || kind === 'raw') && header.channels === 3;
  const profile = needsProfile ? adobeRgbProfile() : null;
  return { bytes: profile ? withProfile(bytes, profile) : bytes, header, profile };
}

/** The copy states no orientation or profile of its own. One of another shape is letterboxed, or out of date. */
export async function screenCopyOf(jpeg: Buffer, { header, profile }: Normalised): Promise<Readable | null> {
  const bytes = await readScreenCopy(jpeg);
  const copy = bytes && largestEmbeddedJpeg(bytes);
  const edge = copy ? Math.max(copy.width, copy.height) : 0;
  if (!copy || edge < MIN_EMBEDDED_EDGE || edge > MAX_COPY_EDGE) return null;
  if (Math.abs((copy.width * header.height) / (copy.height * header.width) - 1) > SAME_SHAPE) return null;
  const upright = withOrientation(copy.bytes, header.orientation ?? 1);
  return { bytes: profile ? withProfile(upright, profile) : upright, profile };
}
