import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { newDataFolder, sample, sha256, signUp, spawnServer, unique } from '../support';
import { freePorts } from '../support/network';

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
      writeFileSync(filler, Buffer.alloc(bavail * bsize - leaveBytes), { flag: 'a' });
    },
    free: () => rmSync(filler),
  };
}

test('a full disk refuses uploads clearly, loses nothing, and all goes on once there is room', { timeout: 400_000 }, async () => {
  const disk = await smallDisk();
  const env = { DATA_DIR: disk.mount, PORT: String((await freePorts(1))[0]), VISION_THREADS: '1' };
  let server = await spawnServer(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const owner = await signUp(server.url);
  const { id } = await owner.createEvent();
  const files = [1, 2, 3].map((n) => unique(sample(n)));
  const ids = [await owner.upload(id, files[0])];

  // Nearly full: uploads stop early, which leaves the database room to serve guests and to delete things.
  disk.fill(10e6);
  await expect(owner.upload(id, files[1])).rejects.toMatchObject({ status: 507, code: 'disk_full' });
  expect((await owner.analysed(id)).map(({ uploadState }) => uploadState).sort()).toEqual(['queued', 'uploaded']);

  // Filled to the last byte by another program: the database itself now fails to grow.
  disk.fill(0);
  const created: string[] = [];
  await expect(async () => {
    for (let n = 0; n < 2000; n++) created.push((await owner.createEvent()).id);
  }).rejects.toMatchObject({ status: 507 });
  await server.stop('SIGKILL');

  disk.free();
  server = await spawnServer(env);
  for (const bytes of files.slice(1)) ids.push(await owner.upload(id, bytes));
  expect((await owner.analysed(id)).map(({ analysis }) => analysis)).toEqual(['done', 'done', 'done']);
  for (const [n, photoId] of ids.entries()) {
    const reply = await owner.api('GET /photos/:id/original', { params: { id: photoId } });
    expect(sha256(Buffer.from(await reply.arrayBuffer()))).toBe(sha256(files[n]));
  }
  expect((await owner.api('GET /events')).events.map((event) => event.id).sort()).toEqual([id, ...created].sort());
});
