import fs from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import fc from 'fast-check';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../src/config';
import { openDatabase } from '../src/db/database';
import { engineOn } from '../src/db/embedded-engine';
import { migrate } from '../src/db/migrate';
import { openPgliteBackend } from '../src/db/pglite-backend';
import { tidy } from '../src/db/upkeep';
import { createLogger } from '../src/log';
import { newDataFolder } from './support/data-folder';

const log = createLogger('silent');

async function newFolder() {
  const dataDir = await newDataFolder();
  onTestFinished(() => fs.rmSync(dataDir, { recursive: true }));
  return dataDir;
}

const open = async (DATA_DIR?: string) => openDatabase(readConfig({ DATA_DIR: DATA_DIR ?? (await newFolder()) }), log);

/** The same engine without its thread, where a spy can see what it does. */
async function openHere() {
  const dir = join(await newFolder(), 'database');
  const engine = await engineOn(() => openPgliteBackend(dir));
  return { engine, db: new Kysely<any>({ dialect: new PostgresDialect({ pool: engine.pool }) }) };
}

afterEach(() => void vi.restoreAllMocks());

test('a commit reaches the disk before it returns', async () => {
  const { db, engine } = await openHere();
  await sql`create table notes (text text)`.execute(db);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await sql`insert into notes values ('a')`.execute(db);
  expect(fsync).toHaveBeenCalled();
  await engine.close();
});

test('the folder admits one process, and a long statement leaves the calling thread free', async () => {
  const folder = await newFolder();
  const { db, engine } = await open(folder);
  await expect(open(folder)).rejects.toThrow(/in use by another/);
  let turns = 0;
  const timer = setInterval(() => turns++, 1);
  await sql`select count(*) from generate_series(1, 3000000)`.execute(db);
  clearInterval(timer);
  expect(turns).toBeGreaterThan(5);
  await engine.close();
});

test("the job queue's own statements skip the disk, and change nothing for the next caller, even when they fail", async () => {
  const { db, engine } = await openHere();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  const boss = engine.bossOptions.db!;
  await sql`create table books as select 0 as n`.execute(db);
  for (const statement of ['update books set n = n + 1', 'begin; update books set n = 100; select 1 / 0; commit']) {
    fsync.mockClear();
    await boss.executeSql(statement).catch(() => {});
    expect(fsync).not.toHaveBeenCalled();
    await sql`update books set n = n + 1`.execute(db);
    expect(fsync).toHaveBeenCalled();
  }
  expect((await sql`select n from books`.execute(db)).rows).toEqual([{ n: 3 }]);
  await engine.close();
});

test('every caller gets its own answer among failing statements and transactions', async () => {
  const { db, guestDb, engine } = await open();
  const statements = [
    (n: number) => sql`select ${n}::int as n`,
    (n: number) => sql`select ${n}::int / 0 as n`,
    (n: number) => sql`selec ${n}`,
    (n: number) => sql`select ${`${n}x`}::int as n`,
  ];
  const call = fc.record({ kind: fc.nat(3), asGuest: fc.boolean(), inTransaction: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(call, { maxLength: 20 }), async (calls) => {
      const answers = calls.map(({ kind, asGuest, inTransaction }, n) => {
        const [on, run] = [asGuest ? guestDb : db, (tx: any) => statements[kind]!(n).execute(tx)];
        return (inTransaction ? on.transaction().execute(run) : run(on)).then(
          ({ rows }) => rows[0],
          ({ code }) => code,
        );
      });
      expect(await Promise.all(answers)).toEqual(calls.map(({ kind }, n) => [{ n }, '22012', '42601', '22P02'][kind]));
    }),
    { seed: 11, numRuns: 50 },
  );
  await engine.close();
});

test('an engine that throws fails one query and not the process, and a closed one stays closed', async () => {
  const { db, engine } = await openHere();
  await sql`create table secrets as select 'a' as name`.execute(db);
  const secrets = () => db.selectFrom('secrets').select('name').execute();
  vi.spyOn(PGlite.prototype, 'execProtocolRawStream').mockRejectedValueOnce(new Error('out of bounds'));
  await expect(secrets()).rejects.toThrow('out of bounds');
  expect(await secrets()).toEqual([{ name: 'a' }]);
  await engine.close();
  await expect(secrets()).rejects.toThrow('The database is closed.');
});

test('an upload does not wait behind a crowd of guests, nor a guest behind an import', async () => {
  const { db, guestDb, engine } = await open();
  for (const [crowd, alone] of [
    [guestDb, db],
    [db, guestDb],
  ]) {
    let served = 0;
    const all = Array.from({ length: 200 }, () => sql`select 1`.execute(crowd).then(() => served++));
    await sql`select 1`.execute(alone);
    expect(served).toBeLessThan(4);
    await Promise.all(all);
  }
  await engine.close();
});

test('every foreign key has an index, so that deleting an event takes time in step with its size', async () => {
  const { db, engine } = await open();
  await migrate(db);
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
  await migrate(db);
  await db.insertInto('secrets').values({ name: 'a', value: 'b' }).execute();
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
