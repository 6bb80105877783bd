import { MAX_PIXELS, type FileKind } from '@gallery/contract/rules';
import sharp, { type Sharp } from 'sharp';
import { VisionError } from '../errors';
import { readMetadata, type PhotoMetadata } from './metadata';
import { recogniseFile } from './inspect';
import { normalise, screenCopyOf, type Normalised, type Readable } from './normalise';
import type { RgbImage } from './rgb-image';
import { readSource, type ImageSource } from './source';

const OUT_OF_MEMORY = /insufficient memory|out of memory|allocation failed/i;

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
  /** The same picture from the screen-sized copy that cameras put in a JPEG, which decodes several times as fast. */
  screenCopy(): Sharp | null;
}

/** Damage past the header shows only when the pixels are read; this gives such a failure its typed error. */
export async function decoding<T>(work: Promise<T>): Promise<T> {
  try {
    return await work;
  } catch (cause) {
    if (cause instanceof VisionError) throw cause;
    throw new VisionError(OUT_OF_MEMORY.test(String(cause)) ? 'crashed' : 'undecodable', { cause });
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

function pipelineOf({ bytes, profile }: Readable, { maxEdge }: DecodeOptions = {}): Sharp {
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

/** Opens any supported photo, recognised by its bytes. Throws a `VisionError`. */
export async function openImage(source: ImageSource): Promise<OpenedImage> {
  const file = await readSource(source);
  const { kind } = await decoding(recogniseFile(file));
  if (kind === null) throw new VisionError('not-a-photo');
  const metadata = await readMetadata(file);
  const normalised = await decoding(normalise(file, kind, metadata));
  const copy = kind === 'jpeg' ? await screenCopyOf(file, normalised) : null;
  return {
    kind,
    ...normalised.header.autoOrient,
    metadata,
    pipeline: (options) => pipelineOf(normalised, options),
    decode: (options) => decoding(decodeNormalised(normalised, options)),
    screenCopy: () => copy && pipelineOf(copy),
  };
}

export async function decodeImage(source: ImageSource, options?: DecodeOptions): Promise<RgbImage> {
  return (await openImage(source)).decode(options);
}
