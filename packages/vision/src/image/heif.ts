import sharp from 'sharp';
import { codedProfile } from './colour-profiles';
import { withProfile } from './jpeg-segments';

const COLOUR_CODES_BOX = 'colrnclx';
const HEAD_BYTES = 64 * 1024;

function profileFromCodes(heif: Buffer): Buffer | null {
  const box = heif.subarray(0, HEAD_BYTES).indexOf(COLOUR_CODES_BOX);
  if (box < 0) return null;
  const codes = box + COLOUR_CODES_BOX.length;
  return codedProfile(heif.readUInt16BE(codes), heif.readUInt16BE(codes + 2));
}

/**
 * sharp's build has no HEVC decoder, and the WebAssembly one returns bare upright pixels. A JPEG of top quality
 * carries them, with their profile, into the pipeline that every other photo takes.
 */
export async function heifToJpeg(heif: Buffer, embeddedProfile: Buffer | undefined): Promise<Buffer> {
  const { default: decodeHeif } = await import('heic-decode');
  const { data, width, height } = await decodeHeif({ buffer: heif });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  const profile = embeddedProfile ?? profileFromCodes(heif);
  return profile ? withProfile(jpeg, profile) : jpeg;
}
