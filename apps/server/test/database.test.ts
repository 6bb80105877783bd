import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { readConfig } from '../src/config';
import { openDatabase } from '../src/db/database';
import { migrate } from '../src/db/migrate';
import { tidy } from '../src/db/upkeep';
import { createLogger } from '../src/log';

const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'gallery-db-'));
const open = () => openDatabase(readConfig({ DATA_DIR }), createLogger('silent'));
afterAll(() => fs.rmSync(DATA_DIR, { recursive: true }));

test('a commit reaches the disk before it returns, and the folder admits one process', async () => {
  const { db, engine } = await open();
  await migrate(db);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await db.insertInto('secrets').values({ name: 'a', value: 'b' }).execute();
  expect(fsync).toHaveBeenCalled();
  await expect(open()).rejects.toThrow(/in use by another/);
  await engine.close();
});

test('every foreign key has an index, so that deleting an event takes time in step with its size', async () => {
  const { db, engine } = await open();
  const { rows } = await sql`
    select conrelid::regclass::text as "table", conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = any(conkey))`.execute(db);
  await engine.close();
  expect(rows).toEqual([]);
});

test('upkeep reuses the space of dead rows, gathers statistics and bounds the log', async () => {
  const { db, engine } = await open();
  await sql`create schema pgboss`.execute(db);
  await sql`create table churn as select n, repeat('x', 900) as text from generate_series(1, 4000) n`.execute(db);
  for (let round = 0; round < 20; round++) {
    await sql`update churn set n = n + 1`.execute(db);
    await tidy(db);
  }
  const { rows } = await sql<any>`
    select reltuples, pg_relation_size(oid) as bytes, (pg_current_wal_lsn() - redo_lsn)::bigint as log
    from pg_class, pg_control_checkpoint() where relname = 'churn'`.execute(db);
  await engine.close();
  expect(rows[0].reltuples).toBeCloseTo(4000, -3);
  expect(rows[0].bytes).toBeLessThan(35e6);
  expect(rows[0].log).toBeLessThan(51e6);
});

test('data from a newer release is refused untouched', async () => {
  const { db, engine } = await open();
  await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(db);
  await expect(migrate(db)).rejects.toThrow(/newer release/);
  expect(await db.selectFrom('secrets').selectAll().execute()).toEqual([{ name: 'a', value: 'b' }]);
  await engine.close();
});

test.each([
  [{ PORT: 'eighty' }, /^Bad setting PORT: expected a whole number/],
  [{ PUBLIC_URL: 'photos.example.com' }, /^Bad setting PUBLIC_URL/],
  [{ DATABASE_URL: 'mysql://user:hunter2@db' }, /^Bad setting DATABASE_URL: (?!.*hunter2)/],
  [{ S3_ENDPOINT: 'http://127.0.0.1:9' }, /^Bad setting S3_BUCKET/],
])('the setting %j is refused in one line', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});

test('settings are read as people type them', () => {
  const config = readConfig({ BILLING: ' Local ', PORT: '', PUBLIC_URL: 'https://Photos.Example.com/' });
  expect(config).toMatchObject({ BILLING: 'local', PORT: 4780, PUBLIC_URL: 'https://photos.example.com' });
});
