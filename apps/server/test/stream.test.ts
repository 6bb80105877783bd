import { once } from 'node:events';
import type { Photo } from '@gallery/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { startTestServer, tinyJpeg, until, type Account, type TestServer } from './support';

let server: TestServer;
let owner: Account;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterAll(() => server.close());

async function listen(eventId: string, query: string, headers = {}) {
  const socket = new WebSocket(`${server.url}/events/${eventId}/stream?${query}`, { headers });
  const messages: any[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  await once(socket, 'open');
  return { socket, messages };
}

const versions = (photos: Iterable<Photo>) => Object.fromEntries([...photos].map(({ id, version }) => [id, version]));

test('a socket and a poller both end with every change, under concurrent writers', async () => {
  const { id } = await owner.createEvent();
  const { socket, messages } = await listen(id, '', { authorization: `Bearer ${owner.token}` });
  const polled = new Map<string, Photo>();
  let since = '';
  async function poll() {
    const page = await owner.api('GET /events/:id/photos', { params: { id }, query: { since, limit: 3 } });
    for (const photo of page.photos) polled.set(photo.id, photo);
    since = page.cursor;
    return !page.hasMore;
  }

  let writing = true;
  const polling = until(async () => (await poll()) && !writing, 100_000, 1);
  await Promise.all(
    Array.from({ length: 15 }, async (_, n) => {
      const photoId = await owner.upload(id, await tinyJpeg());
      await owner.api('PATCH /photos/:id', {
        params: { id: photoId },
        body: n % 2 ? { deleted: true } : { hidden: true },
      });
    }),
  );
  await server.idle();
  writing = false;
  await polling;
  await until(poll);

  const truth = versions(await owner.photos(id));
  expect(Object.keys(truth)).toHaveLength(15);
  expect(versions(polled.values())).toEqual(truth);
  const heard = () => messages.filter((message) => message.photo);
  await expect.poll(() => versions(heard().map(({ photo }) => photo))).toEqual(truth);
  expect(heard().filter(({ type }) => type === 'photo.added')).toHaveLength(15);
  const cursors = heard().map(({ cursor }) => Number(cursor));
  expect(cursors).toEqual(cursors.toSorted((a, b) => a - b));
  socket.close();
});

test('a socket that reconnects with its cursor gets what it missed', async () => {
  const { id } = await owner.createEvent();
  const first = await owner.upload(id, await tinyJpeg());
  await server.idle();
  const { cursor } = await owner.api('GET /events/:id/photos/newest', { params: { id } });
  await owner.api('PATCH /photos/:id', { params: { id: first }, body: { deleted: true } });

  const { socket, messages } = await listen(id, `since=${cursor}&token=${owner.token}`);
  await until(() => messages.length > 0);
  expect(messages[0]).toMatchObject({ type: 'photo.updated', photo: { id: first, deleted: true } });
  socket.close();
});

test('only the owner may listen, and not past the end of the event or the size limit', async () => {
  const { id } = await owner.createEvent();
  await expect(listen(id, '')).rejects.toThrow(/401/);
  await expect(listen(id, `token=${(await server.signUp()).token}`)).rejects.toThrow(/404/);

  const talker = await listen(id, `token=${owner.token}`);
  talker.socket.send('x'.repeat(2000));
  expect((await once(talker.socket, 'close'))[0]).toBe(1009);

  const closed = once((await listen(id, `token=${owner.token}`)).socket, 'close');
  await owner.api('DELETE /events/:id', { params: { id } });
  expect((await closed)[0]).toBe(1008);
});

test("an account's open streams are limited, and a closed one makes room", async () => {
  const account = await server.signUp();
  const { id } = await account.createEvent();
  const open = () => listen(id, `token=${account.token}`);
  const streams = [];
  for (let n = 0; n < 100; n++) streams.push(await open());
  await expect(open()).rejects.toThrow(/429/);
  streams.pop()!.socket.close();
  streams.push(await until(() => open().catch(() => null)));
  for (const { socket } of streams) socket.close();
});
