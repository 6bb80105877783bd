import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import manifest from '../../package.json' with { type: 'json' };

const CACHE = fileURLToPath(new URL('../../../../node_modules/.cache/', import.meta.url));
const EMPTY_DATABASE = join(CACHE, `empty-pglite-${manifest.dependencies['@electric-sql/pglite']}`);

/** A data folder with an empty database in it. Copying one is five times quicker than creating one. */
export async function newDataFolder() {
  if (!existsSync(EMPTY_DATABASE)) {
    await mkdir(CACHE, { recursive: true });
    const draft = await mkdtemp(`${EMPTY_DATABASE}-`);
    await (await PGlite.create(draft)).close();
    // Another test file may have got there first.
    await rename(draft, EMPTY_DATABASE).catch(() => rm(draft, { recursive: true }));
  }
  const dataDir = await mkdtemp(join(tmpdir(), 'gallery-test-'));
  await cp(EMPTY_DATABASE, join(dataDir, 'database'), { recursive: true });
  return dataDir;
}
