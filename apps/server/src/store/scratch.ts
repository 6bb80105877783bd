import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { FolderLockedError, lockFolder } from '../db/folder-lock';
import { diskFull } from '../errors';

/** Kept free, so that the database can still serve guests and delete things when uploads have filled the disk. */
const RESERVE_BYTES = 512 * 1024 * 1024;
const RESERVE_SHARE = 0.1;

export interface Scratch {
  /** Lends a path for a temporary file, and removes whatever is there afterwards. */
  withPath<T>(use: (path: string) => Promise<T>): Promise<T>;
  /** Throws a 507 when a file of this size would eat into the disk's reserve. */
  requireRoom(bytes: number): Promise<void>;
  close(): Promise<void>;
}

/** Each process locks the first free slot, so it can clear what a crashed one left without harming a live one. */
export async function openScratch(dataDir: string): Promise<Scratch> {
  const root = join(dataDir, 'scratch');
  for (let slot = 0; ; slot++) {
    let unlock: () => void;
    try {
      unlock = lockFolder(join(root, String(slot)));
    } catch (error) {
      if (error instanceof FolderLockedError) continue;
      throw error;
    }
    const dir = join(root, String(slot), 'files');
    await mkdir(dir, { recursive: true });
    for (const name of await readdir(dir)) await rm(join(dir, name), { recursive: true, force: true });
    return {
      async withPath(use) {
        const path = join(dir, randomUUID());
        try {
          return await use(path);
        } finally {
          await rm(path, { recursive: true, force: true });
        }
      },
      async requireRoom(bytes) {
        const { bavail, blocks, bsize } = await statfs(dir);
        if (bavail * bsize - bytes < Math.min(RESERVE_BYTES, blocks * bsize * RESERVE_SHARE)) throw diskFull();
      },
      close: async () => unlock(),
    };
  }
}
