import { open } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Tx } from '../db/tables';
import { SetupError } from '../errors';
import { tablePath, type Manifest } from './format';

const ROWS_AT_ONCE = 500;

async function loadTable(tx: Tx, table: string, dir: string): Promise<number> {
  const name = sql.id(table);
  let count = 0;
  const lines: string[] = [];
  async function flush(): Promise<void> {
    count += lines.length;
    const json = `[${lines.splice(0).join(',')}]`;
    await sql`insert into ${name} overriding system value
      select * from json_populate_recordset(null::${name}, ${json}::text::json)`.execute(tx);
  }
  await sql`delete from ${name}`.execute(tx);
  for await (const line of (await open(tablePath(dir, table))).readLines()) {
    if (lines.push(line) === ROWS_AT_ONCE) await flush();
  }
  await flush();
  return count;
}

/** Tables refer to each other in circles, so their foreign keys are checked once, at the end. */
export async function loadDatabase(tx: Tx, dir: string, { rows }: Manifest): Promise<void> {
  const keys = await sql<{ alter: string }>`
    select format('alter table %s alter constraint %I', conrelid::regclass, conname) as alter from pg_constraint
    where contype = 'f' and not condeferrable and connamespace = current_schema()::regnamespace`.execute(tx);
  for (const { alter } of keys.rows) await sql.raw(`${alter} deferrable initially deferred`).execute(tx);

  for (const [table, expected] of Object.entries(rows)) {
    if ((await loadTable(tx, table, dir)) !== expected) throw new SetupError(`The backup of ${table} is incomplete.`);
  }

  await sql`set constraints all immediate`.execute(tx);
  for (const { alter } of keys.rows) await sql.raw(`${alter} not deferrable`).execute(tx);

  const counters = await sql<{ reset: string }>`
    select format('select setval(%L, max(%I)) from %I', pg_get_serial_sequence(table_name, column_name), column_name, table_name) as reset
    from information_schema.columns
    where table_schema = current_schema() and (is_identity = 'YES' or column_default like 'nextval%')`.execute(tx);
  for (const { reset } of counters.rows) await sql.raw(reset).execute(tx);
}
