import { afterAll, beforeAll, expect, test } from 'vitest';
import { readConfig } from '../src/config';
import { SetupError } from '../src/errors';
import { startTestServer, type Account, type TestServer } from './support';

let server: TestServer;
let owner: Account;

// At this scale one address may guess wrong once, and an account may make five events.
beforeAll(async () => {
  server = await startTestServer({ DATABASE_URL: '', RUN_JOBS: 'false', RATE_LIMIT_SCALE: '0.01' });
  owner = await server.signUp();
});
afterAll(() => server.close());

test('an account cannot make events without end', async () => {
  for (let n = 0; n < 5; n++) await owner.createEvent();
  await expect(owner.createEvent()).rejects.toMatchObject({ status: 429 });
});

test('JSON that is not declared as JSON is refused with the remedy', async () => {
  const reply = await fetch(`${server.url}/auth/email`, { method: 'POST', body: '{}' });
  expect(await reply.json()).toMatchObject({ message: expect.stringContaining('application/json') });
});

test("an owner's records are not for caches", async () => {
  const reply = await fetch(`${server.url}/events`, { headers: { authorization: `Bearer ${owner.token}` } });
  expect([reply.status, reply.headers.get('cache-control')]).toEqual([200, 'no-store']);
});

test('a forwarded address counts only when it comes from a proxy in TRUST_PROXY', async () => {
  let guesses = 0;
  async function guessAs(forwardedFor: string) {
    const reply = await fetch(`${server.url}/auth/email`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor, connection: 'close' },
      body: JSON.stringify({ email: `${guesses++}@example.com`, password: 'a wrong password' }),
    });
    return reply.status;
  }
  expect([await guessAs('192.0.2.1'), await guessAs('192.0.2.2')]).toEqual([401, 429]);

  await server.restart({ TRUST_PROXY: '10.0.0.0/8' });
  expect(await guessAs('192.0.2.3')).toBe(429);

  await server.restart({ TRUST_PROXY: '10.0.0.0/8, fd00::/8 Loopback' });
  expect([await guessAs('192.0.2.4'), await guessAs('192.0.2.5')]).toEqual([401, 401]);
  // The proxy appends the true address to whatever its client sent.
  expect(await guessAs('192.0.2.6, 192.0.2.5')).toBe(429);
});

test.each(['true', '1', '*', ',', 'caddy', '10.0.0.0/33', '0.0.0.0/0'])(
  'TRUST_PROXY=%s gets one plain line',
  (value) => {
    const read = () => readConfig({ TRUST_PROXY: value });
    expect(read).toThrow(SetupError);
    expect(read).toThrow(/^Bad setting TRUST_PROXY: expected .* 10\.0\.0\.0\/8\.$/);
  },
);
