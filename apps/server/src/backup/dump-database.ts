import { open } from 'node:fs/promises';
import { sql } from 'kysely';
import { appliedMigrations } from '../db/migrate';
import type { Db, Tx } from '../db/tables';
import type { AdminTask } from '../feature';
import { tablePath, type DatabaseDump } from './format';

async function dumpTable(tx: Tx, table: string, dir: string): Promise<number> {
  const file = await open(tablePath(dir, table), 'wx', 0o600);
  let count = 0;
  try {
    await sql`declare dump cursor for select row_to_json(t)::text as line from ${sql.id(table)} t`.execute(tx);
    for (;;) {
      const { rows } = await sql<{ line: string }>`fetch 500 from dump`.execute(tx);
      if (rows.length === 0) break;
      await file.appendFile(rows.map(({ line }) => `${line}\n`).join(''));
      count += rows.length;
    }
    await sql`close dump`.execute(tx);
    await file.sync();
    return count;
  } finally {
    await file.close();
  }
}

/** One snapshot, with its unfinished jobs. It finds the tables itself, so a new one cannot be forgotten. */
function dumpDatabase(db: Db, dir: string): Promise<DatabaseDump> {
  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async (tx) => {
    const tables = await sql<{ name: string }>`
      select relname as name from pg_class
      where relnamespace = current_schema()::regnamespace and relkind = 'r' and relpersistence = 'p'
        and relname !~ '^kysely_'`.execute(tx);
    const rows: DatabaseDump['rows'] = {};
    for (const { name } of tables.rows) rows[name] = await dumpTable(tx, name, dir);
    const jobs = await sql<DatabaseDump['jobs'][number]>`
      select name, data, priority, singleton_key as key, start_after from pgboss.job
      where state in ('created', 'retry', 'active') and name !~ '^__pgboss' order by created_on`.execute(tx);
    return { migrations: await appliedMigrations(tx), rows, jobs: jobs.rows };
  });
}

/** A task, so that a running server can do this part for the `backup` command. */
export const dumpTask: Pick<AdminTask, 'name' | 'run'> = {
  name: 'dump-database',
  run: async ({ db }, [dir]) => JSON.stringify(await dumpDatabase(db, dir!)),
};
