import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createVisionPool, VisionError, type VisionPoolOptions } from '../src';

function open(options: Partial<VisionPoolOptions> = {}) {
  const pool = createVisionPool({ threads: 1, ...options });
  onTestFinished(() => pool.close());
  return pool;
}

const workerUrl = new URL('fixtures/unruly-worker.mjs', import.meta.url).href;
const input = (path: string, gate?: Int32Array) => ({ path, timeZone: 'UTC', gate });

function closedGate() {
  const gate = new Int32Array(new SharedArrayBuffer(4));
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
  const backlog = (['analysis', 'analysis', 'bulk', 'bulk'] as const).map((lane) =>
    pool.run('describe', input('slow', gate), lane),
  );
  expect(await pool.run('describe', input('thumb'), 'thumbnail')).toBe('thumb');
  expect(await pool.run('describe', input('selfie'), 'interactive')).toBe('selfie');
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
  await new Promise(setImmediate);
  const closing = pool.close();
  release();
  await closing;
  expect(await results).toMatchObject([{ value: 'done' }, { reason: { code: 'closed' } }]);
});

test('importing the package does not load onnxruntime', async () => {
  const script = `await import(${JSON.stringify(new URL('../src/index.ts', import.meta.url))});
    const loaded = Object.keys((await import('node:module')).createRequire(import.meta.url).cache);
    console.log(['sharp', 'onnxruntime'].filter((name) => loaded.some((path) => path.includes(name))).join());`;
  const { stdout } = await promisify(execFile)(process.execPath, ['--import=tsx', '--input-type=module', '-e', script]);
  expect(stdout.trim()).toBe('sharp');
});
