import { randomUUID } from 'node:crypto';
import { createApi } from '@gallery/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type Account, startTestServer, type TestServer, tinyJpeg } from './support';

let server: TestServer;
let owner: Account;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterAll(() => server.close());

const session = { id: randomUUID(), brand: 'sony', link: 'wifi', state: 'connected', shotsReceived: 2 } as const;
const tethers = (id: string) => owner.api('GET /events/:id/tether', { params: { id } });

test('shots that a drop left on the card count until they are imported from that camera, or dismissed', async () => {
  const { id } = await owner.createEvent();
  async function send(name: string, model: string) {
    const bytes = await tinyJpeg({ IFD0: { Make: 'SONY', Model: model } });
    await owner.upload(id, bytes, { name });
    await owner.analysed(id);
    return { name, byteSize: bytes.length };
  }
  const body = { ...session, gaps: [{ count: 3, next: await send('DSC00012.JPG', 'ILCE-7M4') }] };
  const report = () => owner.api('PUT /events/:id/tether', { params: { id }, body });
  await report();
  await report();
  expect((await tethers(id)).onCard).toEqual({ count: 3, names: ['DSC00009', 'DSC00010', 'DSC00011'] });

  await send('dsc00009.jpg', 'ILCE-7M4');
  await send('DSC00010.JPG', 'ILCE-1');
  expect((await tethers(id)).onCard).toEqual({ count: 2, names: ['DSC00010', 'DSC00011'] });

  await owner.api('DELETE /events/:id/tether/missed', { params: { id } });
  await report();
  expect((await tethers(id)).onCard.count).toBe(0);
});

test("a second shooter's session carries their name, cannot change the owner's, and ends with the key", async () => {
  const { id } = await owner.createEvent();
  const { key, id: keyId } = await owner.api('POST /events/:id/keys', { params: { id }, body: { name: 'Second' } });
  const api = createApi({ baseUrl: () => server.url, token: () => key });
  await owner.api('PUT /events/:id/tether', { params: { id }, body: session });
  await api('PUT /events/:id/tether', { params: { id }, body: { ...session, state: 'closed' } });
  await api('PUT /events/:id/tether', { params: { id }, body: { ...session, id: randomUUID() } });
  const listed = async () => (await tethers(id)).sessions.map(({ shooter, state }) => `${shooter} ${state}`);
  expect(await listed()).toEqual(['Second connected', 'null connected']);

  await owner.api('DELETE /events/:id/keys/:keyId', { params: { id, keyId } });
  expect(await listed()).toEqual(['null connected']);
});
