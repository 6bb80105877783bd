import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { largestEmbeddedJpeg } from '@gallery/contract/jpeg';
import { kindOfFile, kindOfName, MAX_FILE_BYTES } from '@gallery/contract/rules';
import { FileEnds } from '@gallery/server/file-ends';

const LOOK_EVERY_MS = 150;
/** Files that were taken already are looked at less often, for an editor's next export under the same name. */
const LOOK_AGAIN_MS = 3000;
/** How long a file must have stayed the same, by what its bytes say. One that is `cut` is never taken. */
const STILL_MS = { endedJpeg: 150, whole: 3000, cut: 3000, unclear: 60_000 };
/** More than any camera pads a file with. */
const UNWRITTEN = Buffer.alloc(256 * 1024);
/** Hidden files, and the thumbnails and rejects that editors and file servers keep beside the photos. */
const IGNORED = /^[.~$@]|^(CaptureOne|Trash)$|\.lrdata$/i;

export interface Listed {
  /** Within the folder. */
  path: string;
  /** Changes whenever the file does. */
  mark: string;
  byteSize: number;
  modifiedAt: number;
}

export interface Arrival extends Listed {
  /** Empty for a file that is too large to take. */
  bytes: Buffer;
  /** Its writer has stopped short of the end, for now or for good. */
  isCut: boolean;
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

async function look(root: string, path: string): Promise<Listed | null> {
  const found = await stat(join(root, path)).catch(() => null);
  if (!found?.isFile() || found.size === 0) return null;
  const modifiedAt = Math.round(found.mtimeMs);
  return { path, mark: JSON.stringify([join(root, path), found.size, modifiedAt]), byteSize: found.size, modifiedAt };
}

export async function listPhotos(root: string): Promise<Listed[]> {
  const files = await Promise.all((await photosUnder(root)).map((path) => look(root, path)));
  return files.filter((file) => file !== null);
}

function stateOf(path: string, bytes: Buffer): keyof typeof STILL_MS {
  const kind = kindOfFile(path, bytes);
  if (!kind) return 'whole';
  if (!kindOfFile('', bytes)) return 'cut';
  const ends = new FileEnds();
  ends.add(bytes);
  if (kind === 'jpeg') {
    if (!ends.isCut) return 'endedJpeg';
    // Anything may follow a whole picture, such as a phone's video clip.
    return largestEmbeddedJpeg(bytes)?.bytes.byteOffset === bytes.byteOffset ? 'unclear' : 'cut';
  }
  // A copy over the network gives a file its full size first, and fills it afterwards.
  return ends.isCut ? 'cut' : bytes.subarray(-UNWRITTEN.length).equals(UNWRITTEN) ? 'unclear' : 'whole';
}

/** Yields each photo once it has stopped changing, unless its mark is in `settled`. It only ever reads. */
export async function* arrivals(
  root: string,
  settled: ReadonlySet<string>,
  stop: AbortSignal,
): AsyncGenerator<Arrival> {
  const watched = new Map<string, { mark: string; since: number; dueAt: number }>();
  while (!stop.aborted) {
    const began = Date.now();
    const paths = (await photosUnder(root)).sort();
    const listingMs = Date.now() - began;
    for (const path of paths) {
      const known = watched.get(path);
      if (stop.aborted || (known && settled.has(known.mark) && Date.now() < known.dueAt)) continue;
      const file = await look(root, path);
      if (!file) continue;
      const now = Date.now();
      const state =
        known?.mark === file.mark ? known : { mark: file.mark, since: now, dueAt: now + STILL_MS.endedJpeg };
      watched.set(path, state);
      if (settled.has(file.mark)) state.dueAt = now + LOOK_AGAIN_MS;
      if (now < state.dueAt) continue;

      // Windows refuses to read a file that is still being written.
      const bytes =
        file.byteSize > MAX_FILE_BYTES ? Buffer.alloc(0) : await readFile(join(root, path)).catch(() => null);
      if (!bytes || (await look(root, path))?.mark !== file.mark) continue;
      const found = stateOf(path, bytes);
      state.dueAt = state.since + STILL_MS[found];
      if (now >= state.dueAt) yield { ...file, bytes, isCut: found === 'cut' };
    }
    await sleep(Math.max(LOOK_EVERY_MS, 5 * listingMs), null, { signal: stop }).catch(() => {});
  }
}
