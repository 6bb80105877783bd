import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createApi } from '@gallery/contract';
import { jwtVerify } from 'jose';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readConfig } from '../src/config';
import { appleSecret } from '../src/features/accounts/providers';
import { PASSWORD, startTestServer, type TestServer } from './support';
import { startMailServer } from './support/mail';
import { startProvider } from './support/provider';

let server: TestServer;
let provider: Awaited<ReturnType<typeof startProvider>>;
let mail: Awaited<ReturnType<typeof startMailServer>>;

beforeAll(async () => {
  [provider, mail] = await Promise.all([startProvider(), startMailServer()]);
  server = await startTestServer({ ...provider.settings, SMTP_URL: mail.url });
});
afterAll(() => Promise.all([server.close(), provider.close(), mail.close()]));

const someone = (more: object = {}) => ({
  sub: randomUUID(),
  email: `${randomUUID()}@example.com`,
  email_verified: true,
  ...more,
});
const redirectOf = async (url: string, init?: RequestInit) =>
  (await fetch(url, { redirect: 'manual', ...init })).headers.get('location')!;

/** What the app does, up to the code. */
async function getCode(person: Record<string, unknown>) {
  provider.person = person;
  const { authorizationEndpoint, clientId, redirectUri, scopes } = (await server.api('GET /auth/options'))
    .providers[0]!;
  const codeVerifier = randomPKCECodeVerifier();
  const challenge = await calculatePKCECodeChallenge(codeVerifier);
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: redirectUri,
    scope: scopes.join(' '),
    response_type: 'code',
    state: 'tetheredgallery.1',
    nonce: challenge,
    code_challenge: challenge,
    code_challenge_method: 'S256',
  });
  const back = await redirectOf(await redirectOf(`${authorizationEndpoint}?${query}`));
  expect(back).toMatch(/^tetheredgallery:\/\/sign-in\?/);
  return { provider: 'oidc', code: new URL(back).searchParams.get('code')!, codeVerifier };
}

const exchange = (body: Awaited<ReturnType<typeof getCode>>) => server.api('POST /auth/social', { body });
const signInAs = async (person: Record<string, unknown>) => exchange(await getCode(person));

test('only the configured provider shows, without its secret', async () => {
  const options = await server.api('GET /auth/options');
  expect(options.providers.map(({ name }) => name)).toEqual(['Studio ID']);
  expect(JSON.stringify(options)).not.toContain('secret');
  await expect(exchange({ ...(await getCode(someone())), provider: 'google' })).rejects.toMatchObject({ status: 400 });
});

test('the first sign-in makes an account, which follows the person through a change of address', async () => {
  const person = someone({ name: 'Ana Lens' });
  const { user, token } = await signInAs(person);
  expect(user).toMatchObject({ email: person.email, displayName: 'Ana Lens', hasPassword: false });
  expect((await signInAs({ ...person, email: 'moved@example.com' })).user.id).toBe(user.id);

  await createApi({ baseUrl: () => server.url, token: () => token })('POST /me/password', {
    body: { password: PASSWORD },
  });
  expect((await server.api('POST /auth/email', { body: { email: person.email, password: PASSWORD } })).user.id).toBe(
    user.id,
  );
});

test('accounts are joined only when both sides have verified the address', async () => {
  const { email, user } = await server.signUp();
  await expect(signInAs(someone({ email }))).rejects.toMatchObject({ code: 'email_taken' });

  await server.api('POST /auth/forgot', { body: { email } });
  await server.api('POST /auth/reset', {
    body: { token: new URL(await mail.linkFor(email)).hash.slice(1), password: PASSWORD },
  });
  for (const email_verified of [false, 'false', undefined]) {
    await expect(signInAs(someone({ email, email_verified }))).rejects.toMatchObject({ code: 'email_unverified' });
  }
  expect((await signInAs(someone({ email: email.toUpperCase(), email_verified: 'true' }))).user.id).toBe(user.id);
});

test('an address that the token leaves out is asked for', async () => {
  const { sub, ...rest } = someone();
  provider.service.once('beforeUserinfo', (reply) => (reply.body = { sub, ...rest }));
  expect((await signInAs({ sub })).user.email).toBe(rest.email);
});

test.each([
  ['another verifier', {}, { codeVerifier: randomPKCECodeVerifier() }],
  ["another request's nonce", { nonce: 'other' }, {}],
  ['a token for another client', { aud: 'other' }, {}],
  ['an answer from another issuer', {}, { iss: 'https://other.example.com' }],
])('a code is refused with %s', async (_, claims, change) => {
  await expect(exchange({ ...(await getCode(someone(claims))), ...change })).rejects.toMatchObject({
    code: 'social_refused',
  });
});

test("the callback takes Apple's posted form, and leads only to our own apps", async () => {
  const body = new URLSearchParams({ state: 'https://other.example.com', code: 'a&b', user: '{}' });
  expect(await redirectOf(`${server.url}/auth/callback`, { method: 'POST', body })).toBe(
    '/app/sign-in?state=https%3A%2F%2Fother.example.com&code=a%26b',
  );
});

test("Apple's secret is signed with the operator's key, given on one line", async () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const APPLE_PRIVATE_KEY = String(privateKey.export({ type: 'pkcs8', format: 'pem' })).replaceAll('\n', '\\n');
  const config = readConfig({
    APPLE_CLIENT_ID: 'app.web',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY,
  });
  const expected = { issuer: 'TEAM', subject: 'app.web', audience: 'https://appleid.apple.com' };
  expect((await jwtVerify(await appleSecret(config), publicKey, expected)).protectedHeader).toEqual({
    alg: 'ES256',
    kid: 'KEY',
  });
});

test('a provider that is half set up, or on plain HTTP, stops the start', () => {
  expect(() => readConfig({ GOOGLE_CLIENT_ID: 'id' })).toThrow('GOOGLE_CLIENT_SECRET');
  expect(() => readConfig({ OIDC_CLIENT_ID: 'id', OIDC_ISSUER: 'http://id.example.com' })).toThrow('https');
});
