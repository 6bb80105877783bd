import { MAX_PIXELS, type FileKind } from '@gallery/contract/rules';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { VisionError } from '../errors';
import { adobeRgbProfile } from './colour-profiles';
import { readMetadata, readScreenCopy, type PhotoMetadata } from './exif';
import { heifToJpeg } from './heif';
import { recogniseFile } from './inspect';
import { largestEmbeddedJpeg, withOrientation, withProfile } from './jpeg-segments';
import { isPlainSrgb } from './plain-srgb';
import type { RgbImage } from './rgb-image';
import { readSource, type ImageSource } from './source';

/** Anything smaller is a camera's index thumbnail, or one tile of the sensor data. */
const MIN_PREVIEW_EDGE = 600;
/** Cameras round a copy's sides to whole blocks, which changes its shape by up to this share. */
const SAME_SHAPE = 0.015;

export interface DecodeOptions {
  /** The longer side is reduced to this, while decoding where the format allows. Never enlarges. */
  maxEdge?: number;
}

export interface OpenedImage {
  kind: FileKind;
  /** Upright and at full size. For a RAW, those of its preview. */
  width: number;
  height: number;
  metadata: PhotoMetadata;
  /** For a HEIF, a JPEG that gives the very same pixels in a fraction of the time. */
  converted: Uint8Array | null;
  /** A fresh pipeline that yields upright 8-bit sRGB without alpha. Finish it inside `decoding`. */
  pipeline(options?: DecodeOptions): Sharp;
  decode(options?: DecodeOptions): Promise<RgbImage>;
  /** The same picture from the screen-sized copy that cameras put in a JPEG, which decodes several times as fast. */
  screenCopy(): Sharp | null;
}

/** Damage past the header shows only when the pixels are read; this gives such a failure its typed error. */
export async function decoding<T>(work: Promise<T>): Promise<T> {
  try {
    return await work;
  } catch (cause) {
    throw cause instanceof VisionError ? cause : new VisionError('undecodable', { cause });
  }
}

export function fitWithin(pipeline: Sharp, maxEdge: number | undefined): Sharp {
  if (maxEdge === undefined) return pipeline;
  return pipeline.resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true });
}

export function toSharp({ data, width, height }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** The pipeline must yield three channels. */
export async function toRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

async function readHeader(bytes: Buffer): Promise<Metadata> {
  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' }).metadata();
  if (header.width * header.height > MAX_PIXELS) throw new VisionError('too-many-pixels');
  return header;
}

function rawPreview(raw: Buffer, orientation: number): Buffer {
  const preview = largestEmbeddedJpeg(raw);
  if (!preview || Math.max(preview.width, preview.height) < MIN_PREVIEW_EDGE) throw new VisionError('no-preview');
  return withOrientation(preview.bytes, orientation);
}

interface Normalised {
  /** From these, sharp alone gets the right orientation and colour. */
  bytes: Buffer;
  header: Metadata;
  /** Null when the pixels are sRGB as they stand. */
  profile: Buffer | null;
}

async function normalise(file: Buffer, kind: FileKind, metadata: PhotoMetadata): Promise<Normalised> {
  let bytes = file;
  if (kind === 'raw') bytes = rawPreview(file, metadata.orientation);
  if (kind === 'heif') bytes = await heifToJpeg(file);
  const header = await readHeader(bytes);
  if (header.icc) {
    const isPlain = header.space === 'srgb' && (await isPlainSrgb(header.icc));
    return { bytes, header, profile: isPlain ? null : header.icc };
  }
  const needsProfile = metadata.isAdobeRgb && (kind === 'jpeg' || kind === 'raw') && header.channels === 3;
  const profile = needsProfile ? adobeRgbProfile() : null;
  return { bytes: profile ? withProfile(bytes, profile) : bytes, header, profile };
}

function pipelineOf({ bytes, profile }: Omit<Normalised, 'header'>, { maxEdge }: DecodeOptions = {}): Sharp {
  // Cameras write JPEGs with harmless warnings, which sharp refuses by default.
  const input = sharp(bytes, { autoOrient: true, failOn: 'error', ignoreIcc: !profile, limitInputPixels: MAX_PIXELS });
  return fitWithin(input, maxEdge).flatten({ background: 'white' }).toColourspace('srgb');
}

/** Converts colours last, on the fewer pixels. A pipeline that others may draw on cannot. */
function decodeNormalised(normalised: Normalised, options?: DecodeOptions): Promise<RgbImage> {
  if (!normalised.profile || normalised.header.space !== 'srgb') return toRgbImage(pipelineOf(normalised, options));
  const unconverted = pipelineOf({ ...normalised, profile: null }, options);
  return toRgbImage(unconverted.withIccProfile('srgb', { attach: false }));
}

/** The copy states no orientation or profile of its own. One of another shape is letterboxed, or out of date. */
function screenCopyOf(jpeg: Buffer, { header, profile }: Normalised): Sharp | null {
  const bytes = readScreenCopy(jpeg);
  const copy = bytes && largestEmbeddedJpeg(bytes);
  if (!copy || Math.max(copy.width, copy.height) < MIN_PREVIEW_EDGE) return null;
  if (Math.abs((copy.width * header.height) / (copy.height * header.width) - 1) > SAME_SHAPE) return null;
  const upright = withOrientation(copy.bytes, header.orientation ?? 1);
  return pipelineOf({ bytes: profile ? withProfile(upright, profile) : upright, profile });
}

/** Opens any supported photo, recognised by its bytes. Throws a `VisionError`. */
export async function openImage(source: ImageSource): Promise<OpenedImage> {
  const file = await readSource(source);
  const { kind } = await decoding(recogniseFile(file));
  if (kind === null) throw new VisionError('not-a-photo');
  const metadata = readMetadata(file);
  const normalised = await decoding(normalise(file, kind, metadata));
  return {
    kind,
    ...normalised.header.autoOrient,
    metadata,
    converted: kind === 'heif' ? normalised.bytes : null,
    pipeline: (options) => pipelineOf(normalised, options),
    decode: (options) => decoding(decodeNormalised(normalised, options)),
    screenCopy: () => (kind === 'jpeg' ? screenCopyOf(file, normalised) : null),
  };
}

export async function decodeImage(source: ImageSource, options?: DecodeOptions): Promise<RgbImage> {
  return (await openImage(source)).decode(options);
}
