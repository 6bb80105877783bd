import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runAdmin } from '../admin/run-admin';
import type { Config } from '../config';
import { SetupError } from '../errors';
import { createFileStore } from '../store/file-store';
import { openStore } from '../store/open-store';
import { openScratch } from '../store/scratch';
import { copyFiles, reportDamage } from './copy-files';
import { dumpTask } from './dump-database';
import { databaseDump, manifestPath, mediaPath, type Manifest, type OnProgress } from './format';

/** A file is stored before its row, so copying the files second finds every one that the snapshot names. */
export async function backUp(config: Config, dir: string, onProgress: OnProgress): Promise<Manifest> {
  if (!config.DATABASE_URL && !existsSync(join(config.DATA_DIR, 'database'))) {
    throw new SetupError(`There is no data in ${config.DATA_DIR}. Set DATA_DIR to the server's data folder.`);
  }
  await mkdir(dir, { recursive: true, mode: 0o700 });
  if ((await readdir(dir)).length > 0) throw new SetupError(`${dir} is not empty. Back up into a new folder.`);

  const dump = databaseDump.parse(JSON.parse(await runAdmin(config, { name: dumpTask.name, args: [dir] })));
  const scratch = await openScratch(dir);
  const copy = createFileStore(mediaPath(dir), scratch);
  const copied = await copyFiles(await openStore(config, scratch), copy, scratch, onProgress).finally(scratch.close);
  await rm(join(dir, 'scratch'), { recursive: true });

  const written: Manifest = { format: 1, ...dump, files: copied.files, bytes: copied.bytes };
  await writeFile(manifestPath(dir), JSON.stringify(written), { flush: true });
  reportDamage(copied);
  return written;
}
