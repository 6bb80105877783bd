import { readFile } from 'node:fs/promises';
import { VisionError } from '../errors';

/** A file's path, or its bytes. Bytes are never written to disk. */
export type ImageSource = string | Uint8Array;

export function asBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export async function readSource(source: ImageSource): Promise<Buffer> {
  if (typeof source !== 'string') return asBuffer(source);
  try {
    return await readFile(source);
  } catch (cause) {
    throw new VisionError('unreadable', { cause });
  }
}
