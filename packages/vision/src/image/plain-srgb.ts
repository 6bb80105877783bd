import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { withProfile } from './jpeg-segments';

/** The test chart has this many levels of each of red, green and blue. */
const LEVELS = 16;
/** Profiles round their curves differently. */
const SAME_LEVEL = 1;

const tried = new LRUCache<string, boolean>({ max: 32 });

function chart(): Promise<Buffer> {
  const levelOf = (colour: number, channel: number): number => Math.floor(colour / LEVELS ** channel) % LEVELS;
  const data = new Uint8Array(3 * LEVELS ** 3).map(
    (_, at) => (255 * levelOf(Math.floor(at / 3), at % 3)) / (LEVELS - 1),
  );
  return sharp(data, { raw: { width: LEVELS ** 2, height: LEVELS, channels: 3 } })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/**
 * Whether converting from this profile to sRGB changes nothing. Editors attach such a profile to every export, and the
 * conversion doubles the time of a decode. They go by many names, so it is tried on a chart.
 */
export async function isPlainSrgb(profile: Buffer): Promise<boolean> {
  const key = createHash('sha256').update(profile).digest('hex');
  const known = tried.get(key);
  if (known !== undefined) return known;
  const tagged = withProfile(await chart(), profile);
  const read = (ignoreIcc: boolean): Promise<Buffer> => sharp(tagged, { ignoreIcc, failOn: 'error' }).raw().toBuffer();
  const [converted, untouched] = [await read(false), await read(true)];
  const isPlain = converted.every((level, at) => Math.abs(level - untouched[at]!) <= SAME_LEVEL);
  tried.set(key, isPlain);
  return isPlain;
}
