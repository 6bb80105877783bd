import { appendFile, mkdir, mkdtemp, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { folderJournal } from '@gallery/tether/node';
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
import { rawAround } from '../../server/test/support/raw-files';
import { History } from '../src/tether/watch/history';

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

const signIn = () => ({ GALLERY_EMAIL: account.email, GALLERY_PASSWORD: account.password });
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

  const start = () => watch(folder, signIn(), '--event', id);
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

test('a RAW is not sent while its writer pauses, however long', async () => {
  const { id } = await account.createEvent();
  const folder = await mkdtemp(join(scratch, 'slow '));
  const raws = ['A.CR3', 'B.NEF', 'C.RAF'].map((name) => [join(folder, name), rawAround(sample(1), name)] as const);
  for (const [path, bytes] of raws) await writeFile(path, bytes.subarray(0, -1000));
  const running = watch(folder, signIn(), '--event', id);
  await running.printed(/(Waiting for the rest of [^]*){3}/);
  expect(await hashesIn(id)).toEqual([]);

  for (const [path, bytes] of raws.slice(0, 2)) await appendFile(path, bytes.subarray(-1000));
  await running.printed(/2 done/);
  expect((await running.stop()).output).toContain('Cut short, and not sent: C.RAF');
  expect(await hashesIn(id)).toEqual(
    raws
      .slice(0, 2)
      .map(([, bytes]) => sha256(bytes))
      .sort(),
  );
});

test("the last job's files in the same folder stay out of the next event, unless they are asked for", async () => {
  const [wedding, party] = [await account.createEvent(), await account.createEvent()];
  const folder = await mkdtemp(join(scratch, 'capture '));
  const [first, second] = [await tinyJpeg(), await tinyJpeg()];
  await mkdir(join(folder, 'Saturday'));
  await writeFile(join(folder, 'Saturday/A.JPG'), first);
  async function run(path: string, ...args: string[]) {
    const running = watch(path, signIn(), '--event', ...args);
    await running.printed(/1 done/);
    return (await running.stop()).output;
  }
  await run(join(folder, 'Saturday'), wedding.id);

  await writeFile(join(folder, 'Z.JPG'), second);
  expect(await run(folder, party.id)).toMatch(/Left out Saturday.A\.JPG \(\d+ \w+.*--include-older/);
  expect(await hashesIn(party.id)).toEqual([sha256(second)]);
  await run(folder, party.id, '--include-older');
  expect(await hashesIn(party.id)).toEqual([first, second].map(sha256).sort());
});

test('files from long after the last watch stay in doubt, and those of an ordinary restart do not', async () => {
  const journal = folderJournal(join(scratch, 'history'));
  const minutes = (count: number) => Date.UTC(2027, 5, 19, 0, count);
  const files = [10, 35, 5000].map((minute) => ({ mark: `at ${minute}`, modifiedAt: minutes(minute) }));
  async function doubtedAt(minute: number) {
    const present = files.filter(({ modifiedAt }) => modifiedAt <= minutes(minute));
    return [...(await History.open(journal, { name: 'folder', eventId: 'event' }, present, minutes(minute))).doubted];
  }
  expect([await doubtedAt(0), await doubtedAt(20)]).toEqual([[], []]);
  expect([await doubtedAt(9000), await doubtedAt(9001)]).toEqual([['at 5000'], ['at 5000']]);
});
