import { afterAll, beforeAll, expect, test } from 'vitest';
import { sceneSignature } from '../../../packages/vision/test/support/scenes';
import { readZip } from './read-zip';
import { startTestServer, type TestServer } from './support';
import { storeShots } from './support/culling';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('kept names and sidecars follow the verdicts, and a shared name never rates the wrong photo', async () => {
  const account = await server.signUp();
  const { id } = await account.createEvent({ name: 'Ana & "Bo"' });
  const signature = await sceneSignature(1);
  const blurs = {
    'IMG_1.CR3': 0,
    'IMG_2.CR3': 0.9,
    'IMG_3.CR3': 0.9,
    'DSC_4.NEF': 0,
    'dsc_4.nef': 0.9,
    '../up.JPG': 0,
    'gone.JPG': 0,
  };
  const ids = await storeShots(
    server.context.db,
    id,
    Object.entries(blurs).map(([name, blur], at) => ({
      name,
      time: at * 10_000,
      signature,
      scores: { blink: 0, blur, exposure: 0 },
    })),
  );
  await account.api('PATCH /photos/:id', { params: { id: ids[2] }, body: { cullState: 'kept' } });
  await account.api('PATCH /photos/:id', { params: { id: ids[6] }, body: { deleted: true } });

  const { names, repeated, sidecarsUrl } = await account.api('GET /events/:id/culling/export', { params: { id } });
  expect(names).toEqual(['IMG_1.CR3', 'IMG_3.CR3', 'DSC_4.NEF', '../up.JPG']);
  expect(repeated).toEqual(['DSC_4']);

  const files = await readZip(await (await fetch(server.url + sidecarsUrl)).arrayBuffer());
  const ratings = [...files].map(([name, xmp]) => [name, /xmp:Rating="(\d)"/.exec(xmp.toString())![1]]);
  expect(Object.fromEntries(ratings)).toEqual({
    'IMG_1.xmp': '3',
    'IMG_2.xmp': '1',
    'IMG_3.xmp': '4',
    'Shared names/1970-01-01T00-00-30.000Z/DSC_4.xmp': '3',
    'Shared names/1970-01-01T00-00-40.000Z/dsc_4.xmp': '1',
    '.._up.xmp': '3',
  });
  expect((await fetch(`${server.url}/sidecars/${id}`)).ok).toBe(false);
});
