import type { BrandImage } from '@gallery/contract';
import { MAX_PIXELS } from '@gallery/contract/rules';
import sharp, { type Sharp } from 'sharp';
import { decoding, fitWithin, openImage } from '../image';

/** A centred mark on a 24 MP photo is enlarged by less than half. */
const MARK_EDGE = 2000;
const BANNER = { width: 1600, height: 400 };
const BANNER_QUALITY = 80;

export interface PreparedBrandImage {
  /** PNG for a watermark, WebP for a banner. Neither has metadata. */
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** Turns an uploaded logo or banner into the one upright sRGB file that is kept. */
export async function prepareBrandImage(input: { kind: BrandImage; bytes: Uint8Array }): Promise<PreparedBrandImage> {
  const opened = await openImage(input.bytes);
  // A photo's pipeline flattens on white, and a logo must stay transparent.
  const pipeline: Sharp =
    opened.kind === 'png' || opened.kind === 'webp'
      ? sharp(input.bytes, { autoOrient: true, limitInputPixels: MAX_PIXELS }).toColourspace('srgb')
      : opened.pipeline();
  const width = Math.min(BANNER.width, opened.width);
  const encoded =
    input.kind === 'watermark'
      ? fitWithin(pipeline, MARK_EDGE).png()
      : pipeline.resize(width, Math.ceil((width * BANNER.height) / BANNER.width)).webp({ quality: BANNER_QUALITY });
  const { data, info } = await decoding(encoded.toBuffer({ resolveWithObject: true }));
  return { bytes: data, width: info.width, height: info.height };
}
