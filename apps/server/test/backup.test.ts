import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readConfig, restore } from '../src';
import { sample, sha256, spawnCli, startTestServer, type Account, type TestServer } from './support';
import { scaleBackends } from './support/backends';

const root = mkdtempSync(join(tmpdir(), 'gallery-backup-'));
const folder = join(root, 'backup');
const EMBEDDED = { DATABASE_URL: '', S3_BUCKET: '', S3_ENDPOINT: '', S3_ACCESS_KEY_ID: '' };
let source: TestServer;
let owner: Account;
let eventId: string;
let waitingId: string;

async function rowsOf({ context: { db } }: TestServer) {
  const tables = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public' and tablename !~ 'rate_limits|kysely'`.execute(
    db,
  );
  const all: Record<string, string[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await sql`select * from ${sql.id(name)}`.execute(db);
    const plain = (key: string, value: any) =>
      key === 'restoredAt' ? undefined : value?.type === 'Buffer' ? { ...value.data } : value;
    all[name] = rows.map((row) => JSON.stringify(row, plain)).sort();
  }
  return all;
}

beforeAll(async () => {
  source = await startTestServer(EMBEDDED);
  owner = await source.signUp();
  eventId = (await owner.createEvent({ name: 'Zoë\'s "day" \\ 🎉' })).id;
  for (const n of [1, 2]) await owner.upload(eventId, sample(n));
  await source.idle();
  await source.restart({ RUN_JOBS: 'false' });
  waitingId = await owner.upload(eventId, sample(3));
  expect(await spawnCli(['backup', folder], source.env).exited).toMatchObject({
    code: 0,
    output: expect.stringMatching(/3 photos/),
  });
});
afterAll(async () => {
  await source.close();
  rmSync(root, { recursive: true });
});

test('a backup of a running server restores every row, file, session and unfinished job', async () => {
  const target = { ...EMBEDDED, DATA_DIR: join(root, 'restored'), ...(await scaleBackends()) };
  await restore(readConfig(target), folder, () => {});
  await expect(restore(readConfig(target), folder, () => {})).rejects.toThrow(/already in use/);

  const copy = await startTestServer({ ...target, RUN_JOBS: 'false' });
  try {
    expect(await rowsOf(copy)).toEqual(await rowsOf(source));
    expect(await copy.storedKeys()).toEqual(await source.storedKeys());
    await copy.restart({ RUN_JOBS: 'true' });
    await copy.idle();
    const get = (path: string) => fetch(copy.url + path, { headers: { authorization: `Bearer ${owner.token}` } });
    expect(await (await get(`/photos/${waitingId}`)).json()).toMatchObject({ analysis: 'done' });
    const ahead = await (await get(`/events/${eventId}/photos?since=9999`)).json();
    const newest = await (await get(`/events/${eventId}/photos/newest`)).json();
    expect(ahead).toMatchObject({ cursor: newest.cursor, restoredAt: newest.restoredAt });
    expect(newest.restoredAt).toEqual(expect.any(String));
    expect(sha256(await (await get(`/photos/${waitingId}/original`)).bytes())).toBe(sha256(sample(3)));
  } finally {
    await copy.close();
  }
});

test('a backup that lacks a file, or comes from a newer release, is refused', async () => {
  const config = readConfig({ DATA_DIR: join(root, 'refused'), DATABASE_URL: 'memory:' });
  const damaged = join(root, 'damaged');
  cpSync(folder, damaged, { recursive: true });
  rmSync(join(damaged, 'media/events', eventId, 'originals', sha256(sample(1))));
  await expect(restore(config, damaged, () => {})).rejects.toThrow(/incomplete/);

  const manifest = JSON.parse(readFileSync(join(folder, 'manifest.json'), 'utf8'));
  writeFileSync(join(damaged, 'manifest.json'), JSON.stringify({ ...manifest, migrations: ['999-future'] }));
  await expect(restore(config, damaged, () => {})).rejects.toThrow(/newer release/);
});

test('a second server is told in one line that the folder or the port is taken', async () => {
  const [locked, taken] = await Promise.all([
    spawnCli(['serve'], { ...source.env, PORT: '0' }).exited,
    spawnCli(['serve'], { ...source.env, DATABASE_URL: 'memory:' }).exited,
  ]);
  expect(locked).toEqual({
    code: 1,
    output: `The data folder ${source.dataDir} is in use by another running server.\n`,
  });
  expect(taken).toEqual({ code: 1, output: `Port ${source.env.PORT} is in use. Set PORT to another.\n` });
});
