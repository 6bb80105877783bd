import { closeSync, mkdirSync, openSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { errorCode, SetupError } from '../errors';

// Pinned: later releases crash Node 20.
const { tryLock } = createRequire(import.meta.url)('fs-native-extensions') as { tryLock(fd: number): boolean };

export class FolderLockedError extends SetupError {}

/** An operating-system lock, so a crash releases it. Returns the function that unlocks. */
export function lockFolder(dir: string): () => void {
  let fd: number;
  try {
    mkdirSync(dir, { recursive: true, mode: 0o700 });
    fd = openSync(join(dir, 'lock'), 'a');
  } catch (error) {
    throw new SetupError(`The data folder ${dir} cannot be written (${errorCode(error)}).`);
  }
  if (!tryLock(fd)) {
    closeSync(fd);
    throw new FolderLockedError(`The data folder ${dir} is in use by another running server.`);
  }
  return () => closeSync(fd);
}
