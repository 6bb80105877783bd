import { Migrator, sql, type Migration } from 'kysely';
import { SetupError } from '../errors';
import { migrations } from './migrations';
import type { Db } from './tables';

export async function appliedMigrations(db: Db): Promise<string[]> {
  const table = await sql<{ found: boolean }>`select to_regclass('kysely_migration') is not null as found`.execute(db);
  if (!table.rows[0]?.found) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  return rows.map(({ name }) => name);
}

export function refuseNewerData(applied: string[]): void {
  if (applied.some((name) => !(name in migrations))) {
    throw new SetupError('This data was written by a newer release and has been left untouched. Upgrade to open it.');
  }
}

/** Brings the schema up to date, or up to the migration named. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  refuseNewerData(await appliedMigrations(db));
  const steps = Object.entries(migrations).map(([name, statements]): [string, Migration] => [
    name,
    {
      async up(tx) {
        for (const statement of statements) await sql.raw(statement).execute(tx);
      },
    },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const migrator = new Migrator({ db: db.withoutPlugins(), provider });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
