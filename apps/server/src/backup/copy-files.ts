import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { eachAtOnce } from '../each-at-once';
import { SetupError } from '../errors';
import { hashInKey } from '../features/photos/keys';
import { MissingFileError, type MediaStore } from '../store/media-store';
import type { Scratch } from '../store/scratch';
import type { OnProgress } from './format';

/** Each file waits for the disk twice, or for a round trip to the bucket. */
const FILES_AT_ONCE = 8;

export interface Copied {
  files: number;
  bytes: number;
  /** Originals whose bytes no longer have their hash. They are copied all the same. */
  damaged: string[];
}

/** `scratch` must be on the same disk as a store of files that is copied to. */
export async function copyFiles(
  from: MediaStore,
  to: MediaStore,
  scratch: Scratch,
  onProgress: OnProgress,
): Promise<Copied> {
  const copied: Copied = { files: 0, bytes: 0, damaged: [] };
  await eachAtOnce(from.list(''), FILES_AT_ONCE, async ({ key, size }) => {
    try {
      await scratch.withPath(async (path) => {
        const hash = createHash('sha256');
        const { stream } = await from.open(key);
        await pipeline(
          stream.on('data', (chunk: Buffer) => hash.update(chunk)),
          createWriteStream(path),
        );
        await to.putFile(key, path);
        if (![null, hash.digest('hex')].includes(hashInKey(key))) copied.damaged.push(key);
      });
    } catch (error) {
      // A running server deleted it after it was listed.
      if (error instanceof MissingFileError) return;
      throw error;
    }
    copied.bytes += size;
    onProgress(++copied.files);
  });
  return copied;
}

export function reportDamage({ damaged }: Copied): void {
  if (damaged.length === 0) return;
  throw new SetupError(
    `Everything was copied, but these originals no longer match their hashes: ${damaged.join(', ')}`,
  );
}
