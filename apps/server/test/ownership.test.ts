// Built from the route table, so that a new route is tested without being listed here.
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { pathOf, routes, type Route } from '@gallery/contract';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { findEvent, findOwnedEvent } from '../src/features/events/repository';
import { startTestServer, type TestServer } from './support';
import { allRows, furnish, type Furnished } from './support/furnish';
import { OWNERS_ACCESS, requestsFor, type Call } from './support/requests';

vi.mock('../src/features/events/repository', { spy: true });

const SECRET = 'victim';
const table = Object.entries(routes) as [string, Route][];
const withAccess = (...kinds: string[]) =>
  table.filter(([, { access }]) => kinds.includes(access)).map(([name]) => name);
const ownerRoutes = withAccess(...OWNERS_ACCESS);

let server: TestServer;
let victim: Furnished;
let intruder: Furnished;
const dns = createSocket('udp4');

beforeAll(async () => {
  await once(dns.bind(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    BILLING: 'local',
    RATE_LIMIT_SCALE: '100',
    DNS_SERVERS: `127.0.0.1:${dns.address().port}`,
  });
  victim = await furnish(server, SECRET);
  intruder = await furnish(server, 'intruder');
});
afterAll(async () => {
  dns.close();
  await server.close();
});

async function send(name: string, { params, query, body }: Call, token?: string) {
  const reply = await fetch(server.url + pathOf(name, { params, query }), {
    method: name.split(' ')[0],
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  return { status: reply.status, text: await reply.text() };
}

function secrets() {
  // A tether session's id is the client's own choice, and any event may hold one of the same name.
  const ids = Object.values(victim.ids).filter((id) => id !== victim.ids.tetherId);
  return [SECRET, victim.slug, victim.account.user.id, ...ids];
}

/** The victim's words and ids in a reply, other than the ids that the request itself named. */
const leaks = (text: string, call: Call) =>
  secrets().filter((secret) => text.includes(secret) && !JSON.stringify(call).includes(secret));

/** The victim's rows, and anyone's that point at them. */
const victimRows = async () =>
  (await allRows(server)).filter((row) => secrets().some((secret) => row.includes(secret)));

/** What came of naming the victim's records in each place of a route, one at a time. */
async function breaches(name: string, token: string) {
  const found: string[] = [];
  const before = await victimRows();
  for (const { call, place } of requestsFor(name, intruder, victim).mixed) {
    const { status, text } = await send(name, call, token);
    const after = await victimRows();
    const changed = [...after.filter((row) => !before.includes(row)), ...before.filter((row) => !after.includes(row))];
    found.push(
      ...changed.map((row) => `${place} wrote ${row}`),
      ...leaks(text, call).map((secret) => `${place} told ${secret}`),
    );
    const isRefused = status === 404 || (token === intruder.shooterKey && status === 401);
    if (status >= 500 || (place === 'params.id' && !isRefused)) found.push(`${place} answered ${status} ${text}`);
  }
  return found;
}

test('only these routes are open to everybody', () => {
  expect(
    withAccess('public')
      .filter((name) => !name.includes(' /auth/'))
      .sort(),
  ).toEqual(['GET /domains/ask', 'GET /g/:slug', 'GET /g/:slug/entry', 'GET /health', 'POST /g/:slug/unlock']);
});

test.each(ownerRoutes)('%s refuses whoever is not signed in', async (name) => {
  const { own } = requestsFor(name, victim, intruder);
  for (const token of [undefined, 'not-a-token', victim.guestToken, victim.account.refreshToken]) {
    expect((await send(name, own, token)).status).toBe(401);
  }
});

test.each(withAccess('signed', 'guest', 'key'))("%s refuses a caller without the link's own proof", async (name) => {
  const { own } = requestsFor(name, victim, intruder);
  for (const token of [undefined, intruder.account.token, intruder.guestToken]) {
    expect([401, 403]).toContain((await send(name, own, token)).status);
  }
});

test.each(ownerRoutes)("%s neither tells nor changes anything for another account's id, in any place", async (name) => {
  const { own, mixed } = requestsFor(name, intruder, victim);
  const { query, body } = routes[name as keyof typeof routes] as Route;
  const schemas = [query, body].filter((schema) => schema instanceof z.ZodType);
  const described = JSON.stringify(
    schemas.map((schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })),
  );
  const inPath = name.split('/:').filter((part) => /^\w*id\b/i.test(part));
  expect(mixed.length).toBeGreaterThanOrEqual(inPath.length + described.split('"format":"uuid"').length - 1);

  expect(await breaches(name, intruder.account.token)).toEqual([]);
  if (name.startsWith('GET')) expect(leaks((await send(name, own, intruder.account.token)).text, own)).toEqual([]);
});

test.each(withAccess('shooter', 'event-shooter'))("%s does the same for another event's key", async (name) => {
  expect(await breaches(name, intruder.shooterKey)).toEqual([]);
});

test("these tests see a write through a body's id when the owner's check is taken out", async () => {
  vi.mocked(findOwnedEvent).mockImplementation((db, _ownerId, id) => findEvent(db, id));
  onTestFinished(() => void vi.mocked(findOwnedEvent).mockReset());
  expect(await breaches('POST /photos', intruder.account.token)).toContainEqual(
    expect.stringMatching(/^body.eventId wrote photos/),
  );
});

test("the stream's socket refuses another account and nobody", async () => {
  const { WebSocket } = await import('ws');
  const statusFor = async (token: string) => {
    const socket = new WebSocket(
      `${server.url.replace('http', 'ws')}/events/${victim.ids.eventId}/stream?token=${token}`,
    );
    const [, reply] = await once(socket, 'unexpected-response');
    return reply.resume().statusCode;
  };
  expect([await statusFor(''), await statusFor(intruder.account.token)]).toEqual([401, 404]);
});
