import { randomUUID } from 'node:crypto';
import { createApi, findKey, pathOf, routes, type Route } from '@gallery/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from './support';
import { allRows } from './support/furnish';

let server: TestServer;
let owner: Awaited<ReturnType<TestServer['signUp']>>;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterAll(() => server.close());

const withKey = (key: string) => createApi({ baseUrl: () => server.url, token: () => key });
const report = () => ({ id: randomUUID(), brand: 'sony', link: 'wifi', state: 'connected', shotsReceived: 0 }) as const;

async function newKey() {
  const { id } = await owner.api('POST /events', { body: { name: 'Wedding', date: '2027-06-19' } });
  const issued = await owner.api('POST /events/:id/keys', { params: { id }, body: { name: ' Second ' } });
  return { id, issued, api: withKey(issued.key) };
}

test('a key names its event, and its secrets are neither stored nor shown again', async () => {
  const { id, issued, api } = await newKey();
  expect(await api('GET /key')).toMatchObject({ id: issued.id, name: 'Second', event: { id, name: 'Wedding' } });
  expect(findKey(issued.url)).toBe(issued.key);
  expect(`${issued.ftp.user} ${issued.ftp.password}`).toMatch(/^[a-z]{5} [a-z]{10}$/);

  const kept = JSON.stringify([await allRows(server), await owner.api('GET /events/:id/keys', { params: { id } })]);
  expect(kept).toContain(issued.id);
  expect(kept).not.toContain(issued.key);
  expect(kept).not.toContain(issued.ftp.password);
});

test("a key opens none of the owner's routes, and no other event", async () => {
  const { id, issued, api } = await newKey();
  for (const [name, { access }] of Object.entries<Route>(routes)) {
    if (!['user', 'event', 'photo'].includes(access)) continue;
    const params = new Proxy({}, { get: () => id });
    const headers = { authorization: `Bearer ${issued.key}` };
    const reply = await fetch(server.url + pathOf(name, { params }), { method: name.split(' ')[0], headers });
    expect(reply.status, name).toBe(401);
  }
  const other = await newKey();
  await api('PUT /events/:id/tether', { params: { id }, body: report() });
  await expect(api('PUT /events/:id/tether', { params: { id: other.id }, body: report() })).rejects.toMatchObject({
    status: 404,
  });
});

test('a key ends when it is revoked, and with its event', async () => {
  const [revoked, deleted] = [await newKey(), await newKey()];
  await owner.api('DELETE /events/:id/keys/:keyId', { params: { id: revoked.id, keyId: revoked.issued.id } });
  await owner.api('DELETE /events/:id', { params: { id: deleted.id } });
  for (const { api } of [revoked, deleted])
    await expect(api('GET /key')).rejects.toMatchObject({ status: 401, code: 'key_ended' });
  const { keys } = await owner.api('GET /events/:id/keys', { params: { id: revoked.id } });
  expect(keys).toMatchObject([{ name: 'Second', revokedAt: expect.any(String) }]);
});

test('guessing is slowed, and does not lock a true key out', async () => {
  const { api } = await newKey();
  const statuses = [];
  for (let guess = 0; guess < 25; guess++) {
    statuses.push(await withKey(`shoot_${guess}`)('GET /key').catch(({ status }) => status));
  }
  expect(statuses.at(-1)).toBe(429);
  expect((await api('GET /key')).name).toBe('Second');
});
