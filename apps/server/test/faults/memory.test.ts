import { execFileSync, spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { newDataFolder, sample, sha256, signUp, spawnServer, until, type Account } from '../support';
import { family, procFile } from '../support/memory';
import { freePorts } from '../support/network';

const SLOW = { timeout: 400_000 };

/** A megabyte that takes 1.2 GB to decode. */
let giant: Buffer;
let env: Record<string, string>;
let server: Awaited<ReturnType<typeof spawnServer>>;
let owner: Account;

beforeAll(async () => {
  const create = { width: 17_280, height: 11_520, channels: 3, background: 'teal' } as const;
  giant = await sharp({ create }).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
  env = { DATA_DIR: await newDataFolder(), PORT: String((await freePorts(1))[0]), VISION_THREADS: '1' };
  server = await spawnServer(env);
  owner = await signUp(server.url);
}, SLOW.timeout);

afterAll(async () => {
  await server.stop('SIGKILL');
  rmSync(env.DATA_DIR, { recursive: true });
});

const decoders = () => family(server.child.pid!).filter((pid) => procFile(pid, 'cmdline').includes('--vision-process'));

async function uploadGiant() {
  const { id } = await owner.createEvent();
  await owner.upload(id, giant, { name: 'giant.jpg' });
  return id;
}

async function expectKeptAndMarked(eventId: string) {
  const [photo] = await owner.analysed(eventId, SLOW.timeout);
  expect(photo).toMatchObject({
    uploadState: 'uploaded',
    analysis: 'failed',
    analysisError: expect.stringContaining('memory'),
  });
  const original = await owner.api('GET /photos/:id/original', { params: { id: photo.id } });
  expect(sha256(Buffer.from(await original.arrayBuffer()))).toBe(sha256(giant));
  const next = await owner.upload(eventId, sample(2));
  expect((await owner.analysed(eventId)).find(({ id }) => id === next)).toMatchObject({ analysis: 'done' });
}

test('a file for which the kernel refuses memory is kept and marked, and the server stays up', SLOW, async () => {
  execFileSync('prlimit', ['--version']);
  const capped = new Set<number>();
  const capping = setInterval(() => {
    for (const pid of decoders().filter((each) => !capped.has(each))) {
      capped.add(pid);
      spawnSync('prlimit', [`--pid=${pid}`, '--data=1000000000']);
    }
  }, 50);
  onTestFinished(() => clearInterval(capping));
  await expectKeptAndMarked(await uploadGiant());
});

test('a file that takes the whole server down each time is marked, and the server then stays up', SLOW, async () => {
  const eventId = await uploadGiant();
  // As the kernel does in a container whose processes all end together.
  for (let death = 0; death < 3; death++) {
    const decoder = (await until(() => decoders()[0]))!;
    await expect.poll(() => procFile(decoder, 'oom_score_adj')).toBe('1000\n');
    server.child.kill('SIGKILL');
    process.kill(decoder, 'SIGKILL');
    await server.exited;
    server = await spawnServer(env);
  }
  await expectKeptAndMarked(eventId);
});
