import { randomUUID } from 'node:crypto';
import { statfsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { FolderLockedError, lockFolder } from '../db/folder-lock';
import { diskFull } from '../errors';

/** Kept free, so that the database can still serve guests and delete things when uploads have filled the disk. */
const RESERVE_BYTES = 512 * 1024 * 1024;
const RESERVE_SHARE = 0.1;

export interface Scratch {
  /** Lends a path for a temporary file, and removes whatever is there afterwards. */
  withPath<T>(use: (path: string) => Promise<T>): Promise<T>;
  /** Refuses when a file of this size would eat into the disk's reserve. */
  requireRoom(bytes: number): Promise<void>;
  /** The same, and nobody else is promised that room until `use` has ended. */
  withRoom<T>(bytes: number, use: () => Promise<T>): Promise<T>;
  /** For what a shot that was already accepted needs, such as its thumbnail: this may use half of the reserve. */
  withSpareRoom<T>(bytes: number, use: () => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

type Room = Pick<Scratch, 'requireRoom' | 'withRoom' | 'withSpareRoom'>;

function roomIn(dir: string): Room {
  let promised = 0;
  // Synchronous, so that no two writers are promised the same room.
  function check(bytes: number, keptShare: number): void {
    const { bavail, blocks, bsize } = statfsSync(dir);
    if (bavail * bsize - bytes < keptShare * Math.min(RESERVE_BYTES, blocks * bsize * RESERVE_SHARE)) throw diskFull();
  }
  const holding =
    (keptShare: number): Room['withRoom'] =>
    async (bytes, use) => {
      check(promised + bytes, keptShare);
      promised += bytes;
      try {
        return await use();
      } finally {
        promised -= bytes;
      }
    };
  return {
    requireRoom: async (bytes) => check(promised + bytes, 1),
    withRoom: holding(1),
    withSpareRoom: holding(0.5),
  };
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
      ...roomIn(dir),
      close: async () => unlock(),
    };
  }
}
