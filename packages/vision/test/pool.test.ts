import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { createVisionPool, VisionError, type VisionPoolOptions } from '../src';
import { createBudget } from '../src/pool/budget';

function open(options: Partial<VisionPoolOptions> = {}) {
  const pool = createVisionPool({ threads: 1, ...options });
  onTestFinished(() => pool.close());
  return pool;
}

const workerUrl = new URL('fixtures/unruly-worker.mjs', import.meta.url).href;
const input = (path: string, gate?: Int32Array) => ({ path, timeZone: 'UTC', gate });

function closedGate() {
  const gate = new Int32Array(new SharedArrayBuffer(8));
  const release = () => {
    Atomics.store(gate, 0, 1);
    Atomics.notify(gate, 0);
  };
  return { gate, release };
}

test('runs a real task, and a typed error keeps its class and hides the path', async () => {
  const pool = open();
  const path = fileURLToPath(new URL('fixtures/patches-p3-rotated.heic', import.meta.url));
  expect(await pool.run('describe', input(path), 'thumbnail')).toMatchObject({ width: 128, height: 64, error: null });

  const error = await pool.run('describe', input(`${path}.missing`), 'thumbnail').catch((thrown) => thrown);
  expect(error).toBeInstanceOf(VisionError);
  expect(error).toMatchObject({ code: 'unreadable', message: 'The stored file could not be read.' });
});

test('no lane waits behind the backlog of another', async () => {
  const pool = open({ workerUrl });
  const { gate, release } = closedGate();
  const backlog = (['analysis', 'analysis', 'selfie', 'bulk'] as const).map((lane) =>
    pool.run('describe', input('slow', gate), lane),
  );
  expect(await pool.run('describe', input('thumb'), 'thumbnail')).toBe('thumb');
  expect(await pool.run('describe', input('preview'), 'interactive')).toBe('preview');
  release();
  expect(await Promise.all(backlog)).toEqual(Array(4).fill('slow'));
});

test.each([
  ['exit', 'crashed'],
  ['hang', 'timeout'],
])('a worker that does %s fails its own task only', async (fault, code) => {
  const pool = open({ workerUrl, taskTimeoutMs: 4000 });
  const [bad, next] = await Promise.allSettled(
    [fault, 'next'].map((path) => pool.run('describe', input(path), 'analysis')),
  );
  expect(bad).toMatchObject({ reason: { code } });
  expect(next).toMatchObject({ value: 'next' });
});

test('closing finishes the running task and refuses queued ones; an aborted one never starts', async () => {
  const pool = open({ workerUrl });
  await expect(pool.run('describe', input('exit'), 'bulk', AbortSignal.abort())).rejects.toThrow(/aborted/);

  const { gate, release } = closedGate();
  const results = Promise.allSettled([1, 2].map(() => pool.run('describe', input('done', gate), 'bulk')));
  await expect.poll(() => Atomics.load(gate, 1)).toBe(1);
  const closing = pool.close();
  release();
  await closing;
  expect(await results).toMatchObject([{ value: 'done' }, { reason: { code: 'closed' } }]);
});

test('a large picture is worked on in a process of its own, and holds no thread of its lane', async () => {
  const pool = open();
  const plain = (width: number) => sharp({ create: { width, height: width, channels: 3, background: 'grey' } });
  const large = await plain(7500).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
  const thumb = (source: Buffer) => pool.run('renderForGuests', { source, size: 'thumb', mark: null }, 'analysis');
  const small = await plain(64).jpeg().toBuffer();
  await thumb(small);

  const ended: string[] = [];
  const [made] = await Promise.all([
    thumb(large).finally(() => ended.push('large')),
    thumb(small).finally(() => ended.push('small')),
  ]);
  expect(ended).toEqual(['small', 'large']);
  expect((await sharp(made).metadata()).width).toBe(480);
  await expect(thumb(large.subarray(0, 3000))).rejects.toMatchObject({ code: 'undecodable' });
});

test('the budget is exceeded only by work that runs alone, and all work ends', async () => {
  const claim = fc.record({ bytes: fc.integer({ min: 1, max: 150 }), priority: fc.nat(2), fails: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.array(claim, { maxLength: 12 }), async (scheduler, claims) => {
      const inBudget = createBudget(100);
      const running = new Set<{ bytes: number }>();
      let isOver = false;
      const all = claims.map(({ bytes, priority, fails }) =>
        inBudget(bytes, priority, async () => {
          const own = { bytes };
          running.add(own);
          isOver ||= running.size > 1 && [...running].reduce((sum, each) => sum + each.bytes, 0) > 100;
          await scheduler.schedule(Promise.resolve());
          running.delete(own);
          if (fails) throw new Error('failed');
        }),
      );
      await scheduler.waitFor(Promise.allSettled(all));
      return !isOver;
    }),
    { seed: 23, numRuns: 200 },
  );
});

test('importing the package does not load onnxruntime', async () => {
  const script = `await import(${JSON.stringify(new URL('../src/index.ts', import.meta.url))});
    const loaded = Object.keys((await import('node:module')).createRequire(import.meta.url).cache);
    console.log(['sharp', 'onnxruntime'].filter((name) => loaded.some((path) => path.includes(name))).join());`;
  const { stdout } = await promisify(execFile)(process.execPath, ['--import=tsx', '--input-type=module', '-e', script]);
  expect(stdout.trim()).toBe('sharp');
});
