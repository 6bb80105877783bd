import sharp from 'sharp';
import { VisionError } from '../errors';
import { codedProfile } from './colour-profiles';
import { withProfile } from './jpeg-segments';

const COLOUR_CODES_BOX = 'colrnclx';
const HEAD_BYTES = 64 * 1024;

const BOX_HEADER_BYTES = 16;
const LONG_SIZE = 1;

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
  if (isCutOff(heif)) throw new VisionError('undecodable');
  const { default: decodeHeif } = await import('heic-decode');
  const { data, width, height } = await decodeHeif({ buffer: heif });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  const profile = embeddedProfile ?? profileFromCodes(heif);
  return profile ? withProfile(jpeg, profile) : jpeg;
}
