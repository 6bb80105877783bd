import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { largestEmbeddedJpeg } from '@gallery/contract/jpeg';
import { kindOfFile, kindOfName, MAX_FILE_BYTES } from '@gallery/contract/rules';

const LOOK_EVERY_MS = 150;
/** Files that were taken already are looked at less often, for an editor's next export under the same name. */
const LOOK_AGAIN_MS = 3000;
/** How long a file must have stayed the same. Only a JPEG shows where it ends, and one that does not is waited for. */
const STILL_MS = { endedJpeg: 150, other: 3000, unendedJpeg: 60_000 };
/** Hidden files, and the thumbnails and rejects that editors and file servers keep beside the photos. */
const IGNORED = /^[.~$@]|^(CaptureOne|Trash)$|\.lrdata$/i;

export interface Arrival {
  /** Within the folder. */
  path: string;
  /** Changes whenever the file does. */
  mark: string;
  byteSize: number;
  modifiedAt: number;
  /** Empty for a file that is too large to take. */
  bytes: Buffer;
}

/** By listing, because change events do not come from network drives and from some card readers. */
async function photosUnder(root: string, folder = ''): Promise<string[]> {
  const entries = await readdir(join(root, folder), { withFileTypes: true }).catch(() => []);
  const found: string[][] = [];
  for (const entry of entries.filter(({ name }) => !IGNORED.test(name))) {
    const path = join(folder, entry.name);
    if (entry.isDirectory()) found.push(await photosUnder(root, path));
    else if (kindOfName(entry.name)) found.push([path]);
  }
  return found.flat();
}

async function look(root: string, path: string): Promise<Omit<Arrival, 'bytes'> | null> {
  const found = await stat(join(root, path)).catch(() => null);
  if (!found?.isFile() || found.size === 0) return null;
  const modifiedAt = Math.round(found.mtimeMs);
  return { path, mark: JSON.stringify([path, found.size, modifiedAt]), byteSize: found.size, modifiedAt };
}

function stillnessNeeded(path: string, bytes: Buffer): number {
  if (kindOfFile(path, bytes) !== 'jpeg') return STILL_MS.other;
  return largestEmbeddedJpeg(bytes)?.bytes.byteOffset === bytes.byteOffset ? STILL_MS.endedJpeg : STILL_MS.unendedJpeg;
}

/** Yields each photo once it is whole, unless its mark is in `taken`. It only ever reads. */
export async function* arrivals(root: string, taken: ReadonlySet<string>, stop: AbortSignal): AsyncGenerator<Arrival> {
  const watched = new Map<string, { mark: string; since: number; dueAt: number }>();
  while (!stop.aborted) {
    const began = Date.now();
    const paths = (await photosUnder(root)).sort();
    const listingMs = Date.now() - began;
    for (const path of paths) {
      const known = watched.get(path);
      if (stop.aborted || (known && taken.has(known.mark) && Date.now() < known.dueAt)) continue;
      const file = await look(root, path);
      if (!file) continue;
      const now = Date.now();
      const state =
        known?.mark === file.mark ? known : { mark: file.mark, since: now, dueAt: now + STILL_MS.endedJpeg };
      watched.set(path, state);
      if (taken.has(file.mark)) state.dueAt = now + LOOK_AGAIN_MS;
      if (now < state.dueAt) continue;

      // Windows refuses to read a file that is still being written.
      const bytes =
        file.byteSize > MAX_FILE_BYTES ? Buffer.alloc(0) : await readFile(join(root, path)).catch(() => null);
      if (!bytes || (await look(root, path))?.mark !== file.mark) continue;
      state.dueAt = state.since + stillnessNeeded(path, bytes);
      if (now >= state.dueAt) yield { ...file, bytes };
    }
    await sleep(Math.max(LOOK_EVERY_MS, 5 * listingMs), null, { signal: stop }).catch(() => {});
  }
}
