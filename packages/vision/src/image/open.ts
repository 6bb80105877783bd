import { MAX_PIXELS, type FileKind } from '@gallery/contract/rules';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { VisionError } from '../errors';
import { adobeRgbProfile } from './colour-profiles';
import { readMetadata, type PhotoMetadata } from './exif';
import { heifToJpeg } from './heif';
import { recogniseFile } from './inspect';
import { largestEmbeddedJpeg, withOrientation, withProfile } from './jpeg-segments';
import type { RgbImage } from './rgb-image';
import { readSource, type ImageSource } from './source';

/** Anything smaller is a camera's index thumbnail, or one tile of the sensor data. */
const MIN_RAW_PREVIEW_EDGE = 600;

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
  /** A fresh pipeline that yields upright 8-bit sRGB without alpha. Finish it inside `decoding`. */
  pipeline(options?: DecodeOptions): Sharp;
  decode(options?: DecodeOptions): Promise<RgbImage>;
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
  if (!preview || Math.max(preview.width, preview.height) < MIN_RAW_PREVIEW_EDGE) throw new VisionError('no-preview');
  return withOrientation(preview.bytes, orientation);
}

/** Bytes from which sharp alone gets the right orientation and colour. */
async function normalise(file: Buffer, kind: FileKind, metadata: PhotoMetadata): Promise<[Buffer, Metadata]> {
  let bytes = file;
  if (kind === 'raw') bytes = rawPreview(file, metadata.orientation);
  if (kind === 'heif') bytes = await heifToJpeg(file, (await readHeader(file)).icc);
  const header = await readHeader(bytes);
  const needsProfile = metadata.isAdobeRgb && (kind === 'jpeg' || kind === 'raw') && !header.icc;
  return [needsProfile && header.channels === 3 ? withProfile(bytes, adobeRgbProfile()) : bytes, header];
}

/** Opens any supported photo, recognised by its bytes. Throws a `VisionError`. */
export async function openImage(source: ImageSource): Promise<OpenedImage> {
  const file = await readSource(source);
  const { kind } = await decoding(recogniseFile(file));
  if (kind === null) throw new VisionError('not-a-photo');
  const metadata = readMetadata(file);
  const [bytes, header] = await decoding(normalise(file, kind, metadata));

  const pipeline = ({ maxEdge }: DecodeOptions = {}): Sharp =>
    // Cameras write JPEGs with harmless warnings, which sharp refuses by default.
    fitWithin(sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS }), maxEdge)
      .flatten({ background: 'white' })
      .toColourspace('srgb');

  return {
    kind,
    ...header.autoOrient,
    metadata,
    pipeline,
    decode: (options) => decoding(toRgbImage(pipeline(options))),
  };
}

export async function decodeImage(source: ImageSource, options?: DecodeOptions): Promise<RgbImage> {
  return (await openImage(source)).decode(options);
}
