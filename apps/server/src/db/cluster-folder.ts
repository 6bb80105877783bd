import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { diskFull, SetupError } from '../errors';
import { freeBytes, trimBallast } from './ballast';

const POSTGRES_MAJOR = '19';
/** Recovery may have to start a new log segment. */
const ROOM_TO_OPEN_BYTES = 20 * 1024 * 1024;

/** Throws what the operator should hear before the database is opened. */
export function checkClusterFolder(dir: string): void {
  trimBallast(dirname(dir));
  if (freeBytes(dirname(dir)) < ROOM_TO_OPEN_BYTES) throw diskFull();
  if (!fs.existsSync(dir)) return;
  const major = fs.readFileSync(join(dir, 'PG_VERSION'), 'utf8').trim();
  if (major !== POSTGRES_MAJOR) {
    throw new SetupError(
      `The data folder holds PostgreSQL ${major} data and this release reads ${POSTGRES_MAJOR}: ` +
        'run `backup` with the release that wrote it, then `restore` with this one.',
    );
  }
}
