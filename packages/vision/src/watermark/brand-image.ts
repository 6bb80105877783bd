import type { BrandImage } from '@gallery/contract';
import { MAX_PIXELS } from '@gallery/contract/rules';
import sharp, { type Sharp } from 'sharp';
import { decoding, fitWithin, openImage } from '../image';

/** A centred mark on a 24 MP photo is enlarged by less than half. */
const MARK_EDGE = 2000;
const BANNER = { width: 1600, height: 600 };
/** Of 255. Anything fainter does not show on a photo. */
const FAINTEST_ALPHA = 8;
const BANNER_QUALITY = 80;

export interface PreparedBrandImage {
  /** PNG for a watermark, WebP for a banner. Neither has metadata. */
  bytes: Uint8Array;
  width: number;
  height: number;
  isBlank: boolean;
}

/** Turns an uploaded logo or banner into the one upright sRGB file that is kept. Nothing is cropped. */
export async function prepareBrandImage(input: { kind: BrandImage; bytes: Uint8Array }): Promise<PreparedBrandImage> {
  const opened = await openImage(input.bytes);
  // A photo's pipeline flattens on white, and a logo must stay transparent.
  const pipeline: Sharp =
    opened.kind === 'png' || opened.kind === 'webp'
      ? sharp(input.bytes, { autoOrient: true, limitInputPixels: MAX_PIXELS }).toColourspace('srgb')
      : opened.pipeline();
  const encoded =
    input.kind === 'watermark'
      ? fitWithin(pipeline, MARK_EDGE).png()
      : pipeline.resize({ ...BANNER, fit: 'inside', withoutEnlargement: true }).webp({ quality: BANNER_QUALITY });
  const { data, info } = await decoding(encoded.toBuffer({ resolveWithObject: true }));
  const alpha = (await sharp(data).stats()).channels[3];
  return {
    bytes: data,
    width: info.width,
    height: info.height,
    isBlank: alpha !== undefined && alpha.max < FAINTEST_ALPHA,
  };
}
