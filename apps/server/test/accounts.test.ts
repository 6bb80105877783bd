import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { hash } from '@node-rs/argon2';
import { createApi } from '@gallery/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { firstAccountLink, readConfig } from '../src';
import {
  newDataFolder,
  PASSWORD,
  spawnCli,
  spawnServer,
  startTestServer,
  tinyJpeg,
  until,
  type TestServer,
} from './support';
import { startMailServer } from './support/mail';

let server: TestServer;
let mail: Awaited<ReturnType<typeof startMailServer>>;

beforeAll(async () => {
  mail = await startMailServer();
  server = await startTestServer({ SMTP_URL: mail.url });
});
afterAll(() => Promise.all([server.close(), mail.close()]));

const as = (token: string) => createApi({ baseUrl: () => server.url, token: () => token });
const signIn = (email: string, password = PASSWORD) => server.api('POST /auth/email', { body: { email, password } });
const refresh = (refreshToken: string) => server.api('POST /auth/refresh', { body: { refreshToken } });
const refused = (call: Promise<unknown>, status: number) => expect(call).rejects.toMatchObject({ status });
const anHourPasses = () =>
  server.context.db
    .updateTable('sessions')
    .set({ renewedAt: new Date(Date.now() - 3600_000) })
    .execute();

describe('email sign-in', () => {
  test('ignores letter case and outer spaces in the address', async () => {
    const { user } = await server.signUp('Ana.Lens@Example.com');
    expect((await signIn('  ANA.lens@example.COM ')).user).toEqual({ ...user, email: 'ana.lens@example.com' });
  });

  test.each([
    ['info@müller-foto.example', 'INFO@xn--mller-foto-9db.example'],
    ["o'neil&co+wedding@example.com", "O'Neil&Co+wedding@example.com"],
    ['zoë@example.com', 'zoe\u0308@example.com'],
    ['写真@例え.jp', '写真@xn--r8jz45g.jp'],
  ])('takes %s, also spelt %s', async (address, spelling) => {
    const { user } = await server.signUp(spelling);
    expect(user.email).toBe(address);
    expect((await signIn(address)).user.id).toBe(user.id);
  });

  test("a password works with a stray space and with a phone's punctuation, and so does one stored as typed", async () => {
    const email = `${randomUUID()}@example.com`;
    const [plain, curled] = [`it's "ours"--mine...`, 'it’s “ours”—mine… '];
    const { user } = await server.api('POST /auth/email', { body: { email, password: curled, create: true } });
    for (const typed of [plain, ` ${plain} `, curled]) expect((await signIn(email, typed)).user.id).toBe(user.id);

    const passwordHash = await hash(curled.normalize('NFKC'));
    await server.context.db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    expect((await signIn(email, curled)).user.id).toBe(user.id);
    await refused(signIn(email, 'its ours mine'), 401);
  });

  test('answers alike for a wrong password and an unknown address', async () => {
    const { email } = await server.signUp();
    const answers = await Promise.all(
      [signIn(email, 'short'), signIn('nobody@example.com')].map((call) => call.catch((e) => e)),
    );
    expect(answers.map(({ status, message }) => [status, message])).toEqual(
      Array(2).fill([401, 'The address or the password is wrong.']),
    );
  });

  test('a repeated sign-up signs in with the right password, and is refused with another', async () => {
    const { email, user } = await server.signUp();
    const again = (password: string) => server.api('POST /auth/email', { body: { email, password, create: true } });
    expect((await again(PASSWORD)).user.id).toBe(user.id);
    await refused(again('another password'), 409);
    await refused(again('short'), 400);
  });

  test('stops after ten wrong passwords, also sent at once, and counts no right one', async () => {
    const [{ email }, other] = [await server.signUp(), await server.signUp()];
    for (let n = 0; n < 12; n++) await signIn(email);
    const statuses = await Promise.all(
      Array.from({ length: 14 }, () => signIn(email, 'a wrong guess').catch((e) => e.status)),
    );
    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
    await refused(signIn(email), 429);
    expect((await signIn(other.email)).user.id).toBe(other.user.id);
  });

  test("takes no form, which another site could post in a visitor's browser", async () => {
    const { email } = await server.signUp();
    const reply = await fetch(`${server.url}/auth/email`, {
      method: 'POST',
      body: new URLSearchParams({ email, password: PASSWORD }),
    });
    expect(reply.status).toBe(415);
  });
});

describe('refresh tokens', () => {
  test('a reply that is lost, even twice and for long, signs nobody out', async () => {
    const { refreshToken, user } = await server.signUp();
    await refresh(refreshToken);
    await anHourPasses();
    await refresh(refreshToken);
    const arrived = await refresh(refreshToken);
    expect((await as((await refresh(arrived.refreshToken)).token)('GET /me')).id).toBe(user.id);
  });

  test('two tabs may renew at once', async () => {
    const { refreshToken } = await server.signUp();
    const [first, second] = await Promise.all([refresh(refreshToken), refresh(refreshToken)]);
    await as(first.token)('GET /me');
    await refresh(refreshToken);
    await expect(refresh(second.refreshToken)).resolves.toHaveProperty('token');
  });

  test.each([
    ['was renewed in its turn', async (next: any) => refresh(next.refreshToken)],
    [
      'was put to use',
      async (next: any) =>
        as(next.token)('GET /me')
          .then(anHourPasses)
          .then(() => next),
    ],
  ])('reuse ends the family and no other, once its successor %s', async (_, use) => {
    const { refreshToken, email } = await server.signUp();
    const otherDevice = await signIn(email);
    const latest = await use(await refresh(refreshToken));

    await refused(refresh(refreshToken), 401);
    await refused(refresh(latest.refreshToken), 401);
    await refused(as(latest.token)('GET /me'), 401);
    await expect(refresh(otherDevice.refreshToken)).resolves.toHaveProperty('token');
  });

  test('neither kind of token passes for the other, and signing out ends both', async () => {
    const { token, refreshToken } = await server.signUp();
    await refused(as(refreshToken)('GET /me'), 401);
    await refused(refresh(token), 401);
    await as(token)('GET /me');
    await server.api('POST /auth/sign-out', { body: { refreshToken } });
    await refused(as(token)('GET /me'), 401);
    await refused(refresh(refreshToken), 401);
  });
});

describe('passwords', () => {
  test('changing one needs the old one, and signs out only the other devices', async () => {
    const { token, email } = await server.signUp();
    const otherDevice = await signIn(email);
    const change = (currentPassword?: string) =>
      as(token)('POST /me/password', { body: { currentPassword, password: 'a new password' } });
    await refused(change('not the password'), 403);
    await refused(change(), 403);
    await change(PASSWORD);

    await as(token)('GET /me');
    await refused(as(otherDevice.token)('GET /me'), 401);
    await refused(signIn(email), 401);
    await expect(signIn(email, 'a new password')).resolves.toHaveProperty('token');
  });

  test('an emailed link sets one, once, and signs out every device', async () => {
    const { token, email, user } = await server.signUp();
    await server.api('POST /auth/forgot', { body: { email: 'nobody@example.com' } });
    await server.api('POST /auth/forgot', { body: { email } });
    const link = new URL(await mail.linkFor(email));
    expect(link.origin + link.pathname).toBe(`${server.url}/app/reset-password`);
    expect(mail.messages.map(({ to }) => to)).not.toContain('nobody@example.com');

    const reset = (password: string) =>
      server.api('POST /auth/reset', { body: { token: link.hash.slice(1), password } });
    const check = () => server.api('POST /auth/reset/check', { body: { token: link.hash.slice(1) } });
    await check();
    expect((await reset('chosen by link')).user.id).toBe(user.id);
    await refused(check(), 403);
    await refused(reset('chosen again'), 403);
    await refused(as(token)('GET /me'), 401);
    await expect(signIn(email, 'chosen by link')).resolves.toHaveProperty('token');
  });

  test('a mail server that refuses or hangs delays the link and nothing else', async () => {
    const { email } = await server.signUp();
    mail.troubles.push('refuse', 'hang');
    server.context.config.SMTP_URL = `${mail.url}?socketTimeout=2000`;
    onTestFinished(() => void (server.context.config.SMTP_URL = mail.url));
    await server.api('POST /auth/forgot', { body: { email } });
    expect(await mail.linkFor(email)).toContain('/app/reset-password#');
    expect(mail.troubles).toEqual([]);
  });

  test('admin password prints one that works', async () => {
    const { token, email } = await server.signUp();
    const password = (await server.admin('password', email.toUpperCase())).split(' ').at(-1)!;
    await refused(as(token)('GET /me'), 401);
    await expect(signIn(email, password)).resolves.toHaveProperty('token');
    await expect(server.admin('password', 'nobody@example.com')).rejects.toThrow('No account');
  });
});

describe('sign-up', () => {
  test.each([
    ['a proxy', { 'x-forwarded-for': '127.0.0.1' }],
    ['a plain tunnel', { host: 'tunnel.example.com:8080' }],
  ])('a request that came through %s needs an invitation', async (_, headers) => {
    const asking = request(`${server.url}/auth/email`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
    }).end(JSON.stringify({ email: `${randomUUID()}@example.com`, password: PASSWORD, create: true }));
    const [reply] = await once(asking, 'response');
    expect(await json(reply)).toMatchObject({ code: 'invitation_needed' });
  });

  test('on a server that others reach, the first account and each invitation need their own one-time link', async () => {
    const reachable = await startTestServer({ PUBLIC_URL: 'https://photos.example.com' });
    onTestFinished(() => reachable.close());
    const join = (email: string, link?: string | null) =>
      reachable.api('POST /auth/email', {
        body: { email, password: PASSWORD, create: true, invitation: link?.split('#').at(-1) },
      });

    await refused(join('visitor@example.com'), 403);
    await refused(join('visitor@example.com', 'a guess'), 403);
    const [first, printedAgain] = [
      await firstAccountLink(reachable.context),
      await firstAccountLink(reachable.context),
    ];
    const race = await Promise.allSettled(
      [first, first, printedAgain].map((link, n) => join(`owner${n}@example.com`, link)),
    );
    const winners = race.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
    expect(winners).toHaveLength(1);
    expect(await firstAccountLink(reachable.context)).toBeNull();

    const invited = await reachable.admin('invite', ' Second@Example.com');
    await refused(join('second@example.com'), 403);
    await refused(join('third@example.com', invited), 403);
    const second = await join('second@example.com', invited);

    const { invitation } = await createApi({ baseUrl: () => reachable.url, token: () => second.token })('DELETE /me');
    await expect(
      reachable.api('POST /auth/refresh', { body: { refreshToken: second.refreshToken } }),
    ).rejects.toMatchObject({ code: 'account_deleted' });
    for (const link of [undefined, invited, first, printedAgain]) await refused(join('second@example.com', link), 403);
    await join('second@example.com', invitation);

    const late = await reachable.admin('invite', 'late@example.com');
    await reachable.context.db.updateTable('invitations').set({ expiresAt: new Date() }).execute();
    await refused(join('late@example.com', late), 403);

    reachable.context.config.SIGNUP = readConfig({ SIGNUP: 'Open' }).SIGNUP;
    await reachable.signUp();
    await refused(reachable.api('POST /auth/forgot', { body: { email: 'second@example.com' } }), 409);
  });

  test('serve and admin invite print their links, with a QR code', async () => {
    const env = { DATA_DIR: await newDataFolder(), PUBLIC_URL: 'https://photos.example.com', RUN_JOBS: 'false' };
    const serving = await spawnServer(env);
    onTestFinished(async () => void (await serving.stop(), await rm(env.DATA_DIR, { recursive: true })));
    const linkAndCode = /https:\/\/photos\.example\.com\/app\/sign-in#[\w-]{22}\n.*▄▄▄/;
    await serving.printed(linkAndCode);
    expect((await spawnCli(['admin', 'invite', 'ana@example.com'], env).exited).output).toMatch(linkAndCode);
  });
});

test('an account stops at its storage limit, and goes on once it has deleted something', async () => {
  const account = await server.signUp();
  const [full, next] = [await account.createEvent(), await account.createEvent()];
  const [first, second] = [await tinyJpeg(), await tinyJpeg()];
  server.context.config.STORAGE_LIMIT_GB = (1.5 * first.length) / 1e9;
  onTestFinished(() => void delete server.context.config.STORAGE_LIMIT_GB);
  await account.upload(full.id, first);
  await expect(account.upload(next.id, second)).rejects.toMatchObject({ status: 507, code: 'storage_limit' });
  expect((await account.api('GET /me')).storageLimitBytes).toBe(Math.round(1.5 * first.length));
  await account.api('DELETE /events/:id', { params: { id: full.id } });
  await account.upload(next.id, second);
});

test('the profile takes a new name, and storage counts what is stored and no more', async () => {
  const account = await server.signUp();
  expect((await account.api('PATCH /me', { body: { displayName: ' Ana ' } })).displayName).toBe('Ana');

  const event = await account.createEvent();
  const [stored, announced] = [await tinyJpeg(), await tinyJpeg()];
  const photoId = await account.upload(event.id, stored);
  await account.upload(event.id, stored);
  await account.announce(event.id, announced, { name: 'IMG_0002.JPG' });
  expect((await account.api('GET /me')).storageBytes).toBe(stored.length);

  await account.analysed(event.id);
  const { edit } = await account.api('POST /edits', { body: { photoId, params: { exposure: 1 } } });
  await server.idle();
  const edited = await server.context.store.read(edit.outputKey);
  expect((await account.api('GET /me')).storageBytes).toBe(stored.length + edited.length);

  await account.api('DELETE /events/:id', { params: { id: event.id } });
  await until(async () => (await server.storedKeys(`events/${event.id}/`)).length === 0);
  expect((await account.api('GET /me')).storageBytes).toBe(0);
});

describe('feedback', () => {
  function form(text: string, screenshot?: Uint8Array) {
    const body = new FormData();
    body.append('text', text);
    if (screenshot) body.append('screenshot', new Blob([screenshot as BlobPart]), 'screen.png');
    return { body };
  }

  test('reaches the operator as plain text, with its screenshot', async () => {
    const { api, email } = await server.signUp();
    const screenshot = await tinyJpeg();
    await api('POST /feedback', form('The grid \u001b[2Jstutters\nwhen I scroll', screenshot));
    const report = await server.admin('feedback');
    expect(report).toContain(`${email}\n  The grid  [2Jstutters\n  when I scroll\n`);
    const picture = await fetch(/Screenshot: (\S+)/.exec(report)![1]!);
    expect(picture.headers.get('content-type')).toBe('image/jpeg');
    expect(Buffer.from(await picture.arrayBuffer())).toEqual(screenshot);
  });

  test('takes 10 to 2000 characters, and only a picture beside them', async () => {
    const { api } = await server.signUp();
    await api('POST /feedback', form('x'.repeat(10)));
    await api('POST /feedback', form(`${'語\n'.repeat(999)}語語`));
    await refused(api('POST /feedback', form(' 123456789 ')), 400);
    await refused(api('POST /feedback', form('x'.repeat(2001))), 400);
    await refused(api('POST /feedback', form('With a page attached', Buffer.from('<html></html>'))), 415);
  });
});
