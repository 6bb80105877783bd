import { largestEmbeddedJpeg, MIN_EMBEDDED_EDGE } from '@gallery/contract/jpeg';
import { kindOfFile } from '@gallery/contract/rules';
import type { FileStore, UploadItem } from '../types';
import { captureSegments } from './metadata';

/**
 * Gives an upright JPEG that `fitPreview` and `encodeWithinBudget` have sized, off the interface's thread. The source
 * is a stored file's id, or a JPEG. Rejects what the platform cannot decode.
 */
export type Shrink = (source: string | Uint8Array) => Promise<Uint8Array>;

const METADATA_BYTES = 512 * 1024;
/** Cameras put their pictures ahead of the sensor's data. */
const RAW_HEAD_BYTES = 12 * 1024 ** 2;

function withSegments(jpeg: Uint8Array, segments: Uint8Array[]): Uint8Array {
  const parts = [jpeg.subarray(0, 2), ...segments, ...withoutExif(jpeg)];
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((at, part) => (joined.set(part, at), at + part.length), 0);
  return joined;
}

/** All after the start marker. Apple's encoder writes an EXIF block of its own, which would compete with ours. */
function withoutExif(jpeg: Uint8Array): Uint8Array[] {
  const parts: Uint8Array[] = [];
  let at = 2;
  while (jpeg[at] === 0xff && (jpeg[at + 1]! & 0xf0) === 0xe0) {
    const end = at + 2 + jpeg[at + 2]! * 256 + jpeg[at + 3]!;
    if (jpeg[at + 1] !== 0xe1) parts.push(jpeg.subarray(at, end));
    at = end;
  }
  return [...parts, jpeg.subarray(at)];
}

/** A small picture that the server reads as it would the file itself. Null if the file gives none. */
export async function makePreview(
  { id, name }: Pick<UploadItem, 'id' | 'name'>,
  files: Pick<FileStore, 'readStart'>,
  shrink: Shrink,
): Promise<Uint8Array | null> {
  const head = await files.readStart(id, METADATA_BYTES);
  const kind = kindOfFile(name, head);
  if (!kind) return null;
  const { asShot, upright } = captureSegments(head, kind);
  if (kind !== 'raw') return withSegments(await shrink(id), upright);

  const embedded = largestEmbeddedJpeg(await files.readStart(id, RAW_HEAD_BYTES));
  if (!embedded || Math.max(embedded.width, embedded.height) < MIN_EMBEDDED_EDGE) return null;
  // Only the RAW's own tags say which way is up.
  return withSegments(await shrink(withSegments(embedded.bytes, asShot)), upright);
}
