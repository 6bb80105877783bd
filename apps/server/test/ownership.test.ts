// Built from the route table, so that a new route is tested without being listed here.
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { pathOf, routes, type Route } from '@gallery/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from './support';
import { allRows, furnish, type Furnished } from './support/furnish';
import { requestsFor, type Call } from './support/requests';

const SECRET = 'victim';
const table = Object.entries(routes) as [string, Route][];
const withAccess = (...kinds: string[]) =>
  table.filter(([, { access }]) => kinds.includes(access)).map(([name]) => name);
const ownerRoutes = withAccess('user', 'event', 'photo');

let server: TestServer;
let victim: Furnished;
let intruder: Furnished;
let victimRows: string[];
const dns = createSocket('udp4');

beforeAll(async () => {
  await once(dns.bind(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    BILLING: 'local',
    RATE_LIMIT_SCALE: '100',
    DNS_SERVERS: `127.0.0.1:${dns.address().port}`,
  });
  victim = await furnish(server, SECRET);
  victimRows = await allRows(server);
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

/** The victim's words and ids in a reply, other than the ids that the request itself named. */
function leaks(text: string, call: Call) {
  // A tether session's id is the client's own choice, and any event may hold one of the same name.
  const ids = Object.values(victim.ids).filter((id) => id !== victim.ids.tetherId);
  const known = [SECRET, victim.slug, victim.account.user.id, ...ids];
  return known.filter((secret) => text.includes(secret) && !JSON.stringify(call).includes(secret));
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

test.each(withAccess('signed', 'guest'))("%s refuses a caller without the link's own proof", async (name) => {
  const { own } = requestsFor(name, victim, intruder);
  for (const token of [undefined, intruder.account.token, intruder.guestToken]) {
    expect([401, 403]).toContain((await send(name, own, token)).status);
  }
});

test.each(ownerRoutes)("%s gives nothing for another account's id, in any one place", async (name) => {
  const { own, mixed } = requestsFor(name, intruder, victim);
  expect(mixed.length).toBeGreaterThanOrEqual(name.split('/:').filter((part) => /^\w*id\b/i.test(part)).length);

  for (const { call, place } of mixed) {
    const { status, text } = await send(name, call, intruder.account.token);
    expect(leaks(text, call), place).toEqual([]);
    expect(status, `${place}: ${text}`).toBeLessThan(500);
    if (place === 'params.id') expect(status, text).toBe(404);
  }
  if (name.startsWith('GET')) expect(leaks((await send(name, own, intruder.account.token)).text, own)).toEqual([]);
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

test("after all of that, the victim's rows are unchanged and the intruder's lists hold nothing of theirs", async () => {
  await server.idle();
  expect(await allRows(server)).toEqual(expect.arrayContaining(victimRows));
  for (const name of ownerRoutes.filter((route) => route.startsWith('GET'))) {
    const { own } = requestsFor(name, intruder, victim);
    expect(leaks((await send(name, own, intruder.account.token)).text, own), name).toEqual([]);
  }
});
