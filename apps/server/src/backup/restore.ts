import { readFile } from 'node:fs/promises';
import type { Config } from '../config';
import { openDatabase } from '../db/database';
import { appliedMigrations, migrate, refuseNewerData } from '../db/migrate';
import type { Db } from '../db/tables';
import { SetupError } from '../errors';
import { openJobQueue } from '../jobs/queue';
import { createLogger } from '../log';
import { createFileStore } from '../store/file-store';
import { openStore } from '../store/open-store';
import { openScratch } from '../store/scratch';
import { copyFiles, reportDamage } from './copy-files';
import { manifest, manifestPath, mediaPath, type Manifest, type OnProgress } from './format';
import { loadDatabase } from './load-database';

async function readManifest(dir: string): Promise<Manifest> {
  const json: unknown = await readFile(manifestPath(dir), 'utf8')
    .then(JSON.parse)
    .catch(() => {
      throw new SetupError(`${dir} is not a finished backup: it has no readable manifest.json.`);
    });
  const { data } = manifest.safeParse(json);
  if (!data) throw new SetupError('This backup is damaged, or was written by a newer release.');
  refuseNewerData(data.migrations);
  return data;
}

async function requireEmpty(db: Db, backup: Manifest): Promise<void> {
  const applied = await appliedMigrations(db);
  if (applied.length === 0) return;
  if (applied.length > backup.migrations.length || (await db.selectFrom('users').select('id').executeTakeFirst())) {
    throw new SetupError('The database is already in use. Restore into a new DATA_DIR or an empty database.');
  }
}

/** Rows commit last and together, so a restore that fails can simply be run again. */
export async function restore(config: Config, dir: string, onProgress: OnProgress): Promise<Manifest> {
  const backup = await readManifest(dir);
  const log = createLogger(config.LOG_LEVEL);
  const { db, engine } = await openDatabase(config, log);
  const scratch = await openScratch(config.DATA_DIR);
  try {
    await requireEmpty(db, backup);
    await migrate(db, backup.migrations.at(-1));

    const source = createFileStore(mediaPath(dir), scratch);
    const copied = await copyFiles(source, await openStore(config, scratch), scratch, onProgress);
    if (copied.files < backup.files || copied.bytes < backup.bytes) {
      throw new SetupError(
        `The backup is incomplete: it has ${copied.files} of its ${backup.files} files, or one is cut short.`,
      );
    }

    const jobs = await openJobQueue(db, engine, log);
    await db
      .transaction()
      .execute(async (tx) => {
        await loadDatabase(tx, dir, backup);
        for (const { name, data, priority, key, startAfter } of backup.jobs) {
          const delaySeconds = Math.max(0, Math.ceil((startAfter.getTime() - Date.now()) / 1000));
          await jobs.send(tx, { name }, data ?? {}, { priority, key: key ?? undefined, delaySeconds });
        }
      })
      .finally(jobs.stop);
    await migrate(db);
    await db.updateTable('events').set({ restoredAt: new Date() }).execute();
    reportDamage(copied);
    return backup;
  } finally {
    await scratch.close();
    await engine.close();
  }
}
