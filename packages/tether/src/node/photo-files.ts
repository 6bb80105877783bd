import { open, readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { kindOfName, splitFileName } from '@gallery/contract/rules';
import { contentOf, type SimulatedFile } from '../simulator';

/** A path, or a file made in memory. */
export type PhotoSource = string | { name: string; bytes: Uint8Array };

export async function loadPhoto(source: PhotoSource): Promise<SimulatedFile> {
  if (typeof source !== 'string') return { name: source.name, ...contentOf(source.bytes) };
  return {
    name: basename(source),
    size: (await stat(source)).size,
    async read(offset, length) {
      const file = await open(source);
      try {
        const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },
  };
}

/** The folder's photos in name order. */
export async function listPhotos(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true });
  const photos = entries.filter(
    (entry) => !entry.isDirectory() && !entry.name.startsWith('.') && kindOfName(entry.name),
  );
  return photos.map(({ name }) => join(folder, name)).sort();
}

/** A RAW next to a JPEG of the same name is one press of the shutter. */
export function groupShots(paths: readonly string[]): string[][] {
  const stemOf = (path: string): string => splitFileName(basename(path)).stem;
  const isRaw = (path: string): boolean => kindOfName(path) === 'raw';
  const shots: string[][] = [];
  for (const path of paths) {
    const last = shots.at(-1);
    if (last?.length === 1 && stemOf(last[0]!) === stemOf(path) && isRaw(last[0]!) !== isRaw(path)) last.push(path);
    else shots.push([path]);
  }
  return shots;
}
