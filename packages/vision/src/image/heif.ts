import { MAX_PIXELS } from '@gallery/contract/rules';
import sharp, { type Sharp } from 'sharp';
import { VisionError } from '../errors';
import { codedProfile } from './colour-profiles';
import { withTags } from './delivery-tags';
import { withProfile } from './jpeg-segments';
import type { PhotoMetadata } from './metadata';

const PROFILE_BOXES = ['colrprof', 'colrrICC'];
const COLOUR_CODES_BOX = 'colrnclx';
const HEAD_BYTES = 64 * 1024;

const BOX_HEADER_BYTES = 16;
const LONG_SIZE = 1;
const SIZE_BYTES = 4;

/** What `heic-decode` lists, of which its published types name only a part. */
type HeifImages = { width: number; height: number; decode(): Promise<{ data: Uint8ClampedArray }> }[] & {
  dispose(): void;
};

/** The decoder would leave a cut-off file's missing tiles blank, and report nothing. */
function isCutOff(heif: Buffer): boolean {
  for (let at = 0; at + BOX_HEADER_BYTES <= heif.length;) {
    const short = heif.readUInt32BE(at);
    const size = short === LONG_SIZE ? Number(heif.readBigUInt64BE(at + 8)) : short;
    if (heif.toString('latin1', at + 4, at + 8) === 'mdat' && at + size > heif.length) return true;
    if (size < BOX_HEADER_BYTES / 2) break;
    at += size;
  }
  return false;
}

/** Tools that strip a photo's metadata leave the box behind, empty. */
function embeddedProfile(heif: Buffer): Buffer | null {
  for (const name of PROFILE_BOXES) {
    const at = heif.subarray(0, HEAD_BYTES).indexOf(name, SIZE_BYTES);
    if (at < 0) continue;
    const profile = heif.subarray(at + name.length, at - SIZE_BYTES + heif.readUInt32BE(at - SIZE_BYTES));
    if (profile.length > 0) return profile;
  }
  return null;
}

function profileFromCodes(heif: Buffer): Buffer | null {
  const box = heif.subarray(0, HEAD_BYTES).indexOf(COLOUR_CODES_BOX);
  if (box < 0) return null;
  const codes = box + COLOUR_CODES_BOX.length;
  return codedProfile(heif.readUInt16BE(codes), heif.readUInt16BE(codes + 2));
}

async function decodeHeif(heif: Buffer): Promise<{ data: Uint8ClampedArray; width: number; height: number }> {
  const { default: decoder } = await import('heic-decode');
  const images = (await decoder.all({ buffer: heif })) as unknown as HeifImages;
  try {
    const { width, height, decode } = images[0]!;
    if (width * height > MAX_PIXELS) throw new VisionError('too-many-pixels');
    return { data: (await decode()).data, width, height };
  } finally {
    images.dispose();
  }
}

/** A JPEG of top quality carries bare upright pixels, with their profile and credits, into the pipeline that every photo takes. */
async function carried(pixels: Sharp, heif: Buffer, { credits, marks }: PhotoMetadata): Promise<Buffer> {
  const jpeg = await withTags(pixels, credits, marks)
    .flatten({ background: 'white' })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  const profile = embeddedProfile(heif) ?? profileFromCodes(heif);
  return profile ? withProfile(jpeg, profile) : jpeg;
}

/** sharp's build has no HEVC decoder, so a WebAssembly one does it. */
export async function heifToJpeg(heif: Buffer, metadata: PhotoMetadata): Promise<Buffer> {
  if (isCutOff(heif)) throw new VisionError('undecodable');
  const { data, width, height } = await decodeHeif(heif);
  return carried(sharp(data, { raw: { width, height, channels: 4 } }), heif, metadata);
}

/** sharp decodes it, but takes no notice of a colour space that is named by code, as HDR and most wide gamuts are. */
export function avifToJpeg(avif: Buffer, metadata: PhotoMetadata): Promise<Buffer> {
  return carried(sharp(avif, { ignoreIcc: true, limitInputPixels: MAX_PIXELS }).toColourspace('srgb'), avif, metadata);
}
