import { createVisionPool } from '@gallery/vision';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, tinyJpeg, type TestServer } from './support';
import { auditFiles } from './support/faults';

const workerUrl = new URL('../../../packages/vision/test/fixtures/unruly-worker.mjs', import.meta.url).href;
const unruly = createVisionPool({ workerUrl, threads: 1, taskTimeoutMs: 1500 });
let server: TestServer;

beforeAll(async () => void (server = await startTestServer({ LOG_LEVEL: 'silent' })));
afterAll(() => Promise.all([server.close(), unruly.close()]));

test('a photo outlasts a crashed and a hung worker, and one that always crashes is marked and blocks nothing', async () => {
  const owner = await server.signUp();
  const { id } = await owner.createEvent();
  const { vision } = server.context;
  const run = vision.run;
  let faults = ['exit', 'hang'];
  vi.spyOn(vision, 'run').mockImplementation((task: any, ...rest: [any, any]) => {
    const path = task === 'analyse' && faults.shift();
    return path ? unruly.run('describe', { path, timeZone: 'UTC' }, 'analysis') : run(task, ...rest);
  });

  await owner.upload(id, await tinyJpeg());
  expect(await owner.analysed(id)).toMatchObject([{ analysis: 'done' }]);
  expect(faults).toEqual([]);

  faults = Array(10).fill('exit');
  const poison = await owner.upload(id, await tinyJpeg());
  expect((await owner.analysed(id)).find((photo) => photo.id === poison)).toMatchObject({
    uploadState: 'uploaded',
    analysis: 'failed',
    analysisError: 'The image worker stopped unexpectedly, perhaps for lack of memory.',
  });
  await server.idle();
  expect(await auditFiles(server.context)).toEqual({ stray: [], missing: [] });
});
