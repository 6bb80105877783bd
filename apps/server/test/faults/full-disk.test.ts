import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../src/config';
import { openDatabase } from '../../src/db/database';
import { createLogger } from '../../src/log';
import { purgeFolderJob } from '../../src/store/purge';
import { openScratch } from '../../src/store/scratch';
import { newDataFolder, sample, sha256, signUp, spawnServer, startTestServer, unique, until } from '../support';

/** A real, small file system. Mounting it needs root, on Linux. */
async function smallDisk() {
  const [mount, seed] = [mkdtempSync(join(tmpdir(), 'gallery-disk-')), await newDataFolder()];
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=300m', 'tmpfs', mount]);
  onTestFinished(() => {
    execFileSync('umount', ['-l', mount]);
    for (const dir of [mount, seed]) rmSync(dir, { recursive: true });
  });
  cpSync(seed, mount, { recursive: true });
  const filler = join(mount, 'filler');
  return {
    mount,
    fill(leaveBytes: number) {
      const { bavail, bsize } = statfsSync(mount);
      try {
        writeFileSync(filler, Buffer.alloc(Math.max(0, bavail * bsize - leaveBytes)), { flag: 'a' });
      } catch (error) {
        // A running server took the last bytes itself.
        expect({ leaveBytes, error }).toMatchObject({ leaveBytes: 0, error: { code: 'ENOSPC' } });
      }
    },
    free: () => rmSync(filler),
  };
}

test(
  'a full disk refuses uploads clearly, loses nothing, and all goes on once there is room',
  { timeout: 400_000 },
  async () => {
    const disk = await smallDisk();
    const env = { DATA_DIR: disk.mount, VISION_THREADS: '1' };
    const server = await spawnServer(env);
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    const owner = await signUp(server.url);
    const { id } = await owner.createEvent();
    const files = [1, 2, 3].map((n) => unique(sample(n)));
    const ids = [await owner.upload(id, files[0])];

    // On so small a disk the ballast is larger than the reserve, and would make room for uploads.
    disk.fill(60e6);
    rmSync(join(disk.mount, 'ballast'));

    // Nearly full: uploads stop early, which leaves the database room to serve guests and to delete things.
    disk.fill(28e6);
    await expect(owner.upload(id, files[1])).rejects.toMatchObject({ status: 507, code: 'disk_full' });
    expect((await owner.analysed(id)).map(({ uploadState }) => uploadState).sort()).toEqual(['queued', 'uploaded']);

    // Nor can a batch use that room up.
    disk.fill(10e6);
    const body = { params: { exposure: 0.5 }, scope: 'all' } as const;
    const { jobId } = await owner.api('POST /events/:id/batch', { params: { id }, body });
    const batch = () => owner.api('GET /jobs/:id', { params: { id: jobId } });
    await until(async () => (await batch()).state === 'done');
    expect(await batch()).toMatchObject({ done: 0, failures: [{ photoId: ids[0] }] });
    await owner.api('PATCH /photos/:id', { params: { id: ids[0] }, body: { hidden: true } });

    // Filled to the last byte by another program: the database itself now fails to grow.
    disk.fill(0);
    const created: string[] = [];
    await expect(async () => {
      for (let n = 0; n < 2000; n++) created.push((await owner.createEvent()).id);
    }).rejects.toMatchObject({ status: 507 });

    disk.free();
    for (const bytes of files.slice(1)) ids.push(await owner.upload(id, bytes));
    expect((await owner.analysed(id)).map(({ analysis }) => analysis)).toEqual(['done', 'done', 'done']);
    for (const [n, photoId] of ids.entries()) {
      const reply = await owner.api('GET /photos/:id/original', { params: { id: photoId } });
      expect(sha256(Buffer.from(await reply.arrayBuffer()))).toBe(sha256(files[n]));
    }
    const { events } = await owner.api('GET /events');
    expect(events.map((event) => event.id)).toEqual(expect.arrayContaining([id, ...created]));
  },
);

test('a job whose end could not be recorded runs again without a restart', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { db, jobs, store } = server.context;
  const folder = `events/${(await (await server.signUp()).createEvent()).id}/`;
  await store.put(`${folder}file`, new Uint8Array(1));
  await db.transaction().execute(async (tx) => {
    await jobs.send(tx, purgeFolderJob, { folder });
    await sql`update pgboss.job set state = 'active', started_on = now() where name = ${purgeFolderJob.name}`.execute(
      tx,
    );
  });
  await server.idle();
  expect(await server.storedKeys(folder)).toEqual([]);
});

test('a database that could not write its log recovers in place once there is room', async () => {
  const disk = await smallDisk();
  const { db, engine } = await openDatabase(readConfig({ DATA_DIR: disk.mount }), createLogger('silent'));
  onTestFinished(() => engine.close());
  const heard: string[] = [];
  await engine.listen(
    'test',
    (payload) => heard.push(payload),
    () => heard.push('gap'),
  );
  await sql`create table kept as select 1 as n`.execute(db);

  rmSync(join(disk.mount, 'ballast'));
  disk.fill(0);
  await expect(sql`select pg_logical_emit_message(true, 'x', repeat('x', 40000000))`.execute(db)).rejects.toMatchObject(
    { severity: 'PANIC' },
  );
  await expect(sql`select 1`.execute(db)).rejects.toMatchObject({ code: 'disk_full' });

  disk.free();
  expect((await sql`select n, pg_notify('test', 'back') from kept`.execute(db)).rows).toMatchObject([{ n: 1 }]);
  await expect.poll(() => heard).toEqual(['gap', 'back']);
});

test(
  'a server on a disk with no byte left starts, and its owner can hide and delete',
  { timeout: 400_000 },
  async () => {
    const disk = await smallDisk();
    const env = { DATA_DIR: disk.mount, VISION_THREADS: '1' };
    let server = await spawnServer(env);
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    const owner = await signUp(server.url);
    const { id } = await owner.createEvent();
    const photoId = await owner.upload(id, sample(1));
    await owner.analysed(id);
    await server.stop('SIGKILL');

    disk.fill(0);
    server = await spawnServer({ ...env, PORT: new URL(server.url).port });
    expect(await owner.api('PATCH /photos/:id', { params: { id: photoId }, body: { hidden: true } })).toMatchObject({
      hidden: true,
    });
    await owner.api('DELETE /events/:id', { params: { id } });
    await expect.poll(() => readdirSync(join(disk.mount, 'media/events'))).toEqual([]);
  },
);

test('writers at work together are not promised the same room', async () => {
  const disk = await smallDisk();
  const scratch = await openScratch(disk.mount);
  onTestFinished(() => scratch.close());
  // A tenth of this disk is its reserve, which leaves 25 MB.
  disk.fill(0.1 * 300 * 2 ** 20 + 25e6);
  const write = () => scratch.withRoom(10e6, () => setImmediate());
  const outcomes = await Promise.allSettled([write(), write(), write()]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
  await write();
});
