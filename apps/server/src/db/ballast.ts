import fs from 'node:fs';
import { join } from 'node:path';

/** Two segments of the database's log, and room for its tables to grow while things are deleted. */
const BALLAST_BYTES = 48 * 1024 * 1024;

export function freeBytes(dir: string): number {
  const { bavail, bsize } = fs.statfsSync(dir);
  return bavail * bsize;
}

/**
 * Another program can fill the disk past our reserve. This file holds room that is given up then, so that the server
 * still starts and the owner can delete something. It comes back once there is plenty.
 */
export function trimBallast(dataDir: string): void {
  const path = join(dataDir, 'ballast');
  const free = freeBytes(dataDir);
  if (free < BALLAST_BYTES / 2) fs.rmSync(path, { force: true });
  else if (free > 3 * BALLAST_BYTES && !fs.existsSync(path)) fs.writeFileSync(path, Buffer.alloc(BALLAST_BYTES, 1));
}
