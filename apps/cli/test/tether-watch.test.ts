import { mkdir, mkdtemp, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  type Account,
  sample,
  sha256,
  spawnCli,
  startTestServer,
  type TestServer,
  tinyJpeg,
} from '../../server/test/support';

let server: TestServer;
let account: Account;
let scratch: string;

beforeAll(async () => {
  server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
  account = await server.signUp();
  scratch = await mkdtemp(join(tmpdir(), 'watch-cli-'));
});

afterAll(async () => {
  await server.close();
  await rm(scratch, { recursive: true, force: true });
});

function watch(folder: string, env: Record<string, string>, ...args: string[]) {
  const process = spawnCli(['watch', folder, '--server', server.url, ...args], { DATA_DIR: scratch, ...env });
  onTestFinished(async () => void (await process.stop('SIGKILL')));
  return process;
}

const hashesIn = async (eventId: string) =>
  (await account.photos(eventId)).flatMap((photo) => photo.files.map((file) => file.sha256)).sort();

test('watch sends each photo once it is whole, carries on after a kill, and changes nothing', async () => {
  const { id } = await account.createEvent();
  const folder = await mkdtemp(join(scratch, 'session '));
  const [there, renamed, whileDead, slow] = [await tinyJpeg(), await tinyJpeg(), await tinyJpeg(), sample(1)];
  await mkdir(join(folder, 'Capture/CaptureOne'), { recursive: true });
  await writeFile(join(folder, 'Capture/CaptureOne/thumbnail.jpg'), await tinyJpeg());
  await writeFile(join(folder, 'Capture/THERE.JPG'), there);
  await writeFile(join(folder, 'fake.jpg'), 'Shot list');
  await writeFile(join(folder, 'RENAMED.JPG.tmp'), renamed);
  const writer = await open(join(folder, 'SLOW.JPG'), 'w');
  await writer.write(slow.subarray(0, slow.length >> 1));

  const start = () =>
    watch(folder, { GALLERY_EMAIL: account.email, GALLERY_PASSWORD: account.password }, '--event', id);
  const first = start();
  await first.printed(/Uploaded THERE\.JPG/);
  // By now the half-written JPEG has been still for longer than any other kind of file needs.
  await first.printed(/Skipped fake\.jpg\. Not a JPEG/);
  expect(await hashesIn(id)).toEqual([sha256(there)]);

  await writer.write(slow.subarray(slow.length >> 1));
  await writer.close();
  await first.printed(/Uploaded SLOW\.JPG/);
  await rename(join(folder, 'RENAMED.JPG.tmp'), join(folder, 'RENAMED.JPG'));
  await first.printed(/Uploaded RENAMED\.JPG/);
  await first.stop('SIGKILL');

  await writeFile(join(folder, 'WHILE-DEAD.JPG'), whileDead);
  const second = start();
  await second.printed(/Uploaded WHILE-DEAD\.JPG/);
  const { code, output } = await second.stop();
  expect([code, /Found .*(THERE|SLOW)/.test(output)]).toEqual([0, false]);
  expect(await hashesIn(id)).toEqual([there, renamed, whileDead, slow].map(sha256).sort());
  expect(await readdir(folder)).toEqual(['Capture', 'RENAMED.JPG', 'SLOW.JPG', 'WHILE-DEAD.JPG', 'fake.jpg']);
  expect(await readFile(join(folder, 'SLOW.JPG'))).toEqual(slow);
});

test("a shooter's key names its own event, and a new key sends what a revoked one left", async () => {
  const params = { id: (await account.createEvent()).id };
  const newKey = () => account.api('POST /events/:id/keys', { params, body: { name: 'Second' } });
  const folder = await mkdtemp(join(scratch, 'card '));
  const [before, after] = [await tinyJpeg(), await tinyJpeg()];
  await writeFile(join(folder, 'A.JPG'), before);
  const key = await newKey();
  const first = watch(folder, { GALLERY_KEY: key.url });
  await first.printed(/Uploaded A\.JPG/);

  await account.api('DELETE /events/:id/keys/:keyId', { params: { ...params, keyId: key.id } });
  await writeFile(join(folder, 'B.JPG'), after);
  expect(await first.exited).toEqual({
    code: 1,
    output: expect.stringMatching(/not yet uploaded: 1[^]*key has ended/),
  });

  await rm(join(folder, 'B.JPG'));
  await watch(folder, { GALLERY_KEY: (await newKey()).key }).printed(/Uploaded B\.JPG/);
  expect(await hashesIn(params.id)).toEqual([before, after].map(sha256).sort());
});
