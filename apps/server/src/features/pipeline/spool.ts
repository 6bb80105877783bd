import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '../../errors';

const WRITE_BUFFER_BYTES = 1024 * 1024;

export type Bytes = AsyncIterable<Buffer>;

export interface Spooled {
  size: number;
  sha256: string;
}

export function tooManyBytes(): Refusal {
  return new Refusal('too-large', 'too_large', 'More bytes were sent than were announced.');
}

/** Streams to a file in flat memory, hashing on the way. */
export async function spool(source: Bytes, path: string, maxBytes: number, refusal = tooManyBytes): Promise<Spooled> {
  const hash = createHash('sha256');
  let size = 0;
  async function* measured(): AsyncGenerator<Buffer, void> {
    for await (const chunk of source) {
      size += chunk.length;
      if (size > maxBytes) throw refusal();
      hash.update(chunk);
      yield chunk;
    }
  }
  const chunks = measured();
  // After a failed write the source must have been let go, or the rest of a request could not be discarded.
  await pipeline(chunks, createWriteStream(path, { highWaterMark: WRITE_BUFFER_BYTES })).finally(() => chunks.return());
  return { size, sha256: hash.digest('hex') };
}
