// The repository's Caddyfile under the real Caddy, with certificates from Caddy's own local authority.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { firstAccountLink } from '../../src';
import { PASSWORD, sample, sha256, startTestServer, until, watch } from '../support';
import { freePorts } from '../support/network';

const DOMAIN = 'photos.example.test';

test('behind Caddy, sign-up, uploads, the stream and verified domains work over TLS', async () => {
  const server = await startTestServer({ PUBLIC_URL: `https://${DOMAIN}`, TRUST_PROXY: 'loopback' });
  onTestFinished(() => server.close());
  const home = mkdtempSync(join(tmpdir(), 'gallery-caddy-'));
  const [port, plainPort] = await freePorts(2);
  const local = [
    'local_certs',
    'skip_install_trust',
    'admin off',
    'default_bind 127.0.0.1',
    `https_port ${port}`,
    `http_port ${plainPort}`,
  ];
  const caddyfile = readFileSync(new URL('../../../../Caddyfile', import.meta.url), 'utf8');
  writeFileSync(join(home, 'Caddyfile'), caddyfile.replace(/^\{\n/, `{\n${local.join('\n')}\n`));
  const env = { PATH: process.env.PATH, HOME: home, GALLERY_DOMAIN: DOMAIN, GALLERY_SERVER: new URL(server.url).host };
  const caddy = watch(spawn('caddy', ['run'], { cwd: home, env }));
  onTestFinished(async () => void (await caddy.stop('SIGKILL'), rmSync(home, { recursive: true })));
  await caddy.printed(/certificate obtained successfully/);
  const root = join(home, '.local/share/caddy/pki/authorities/local/root.crt');
  await until(() => existsSync(root));

  let token = '';
  const via = (host: string) => ({ host: '127.0.0.1', port, servername: host, ca: readFileSync(root) });
  async function call(method: string, path: string, body?: object, host = DOMAIN) {
    const isBytes = body instanceof Uint8Array;
    const type = body && { 'content-type': isBytes ? 'application/octet-stream' : 'application/json' };
    const sent = request({ ...via(host), method, path, headers: { host, authorization: `Bearer ${token}`, ...type } });
    const [reply] = await once(sent.end(isBytes ? body : JSON.stringify(body)), 'response');
    const answer = await text(reply);
    return { status: reply.statusCode, headers: reply.headers, json: () => JSON.parse(answer) };
  }
  // Caddy loads the certificate a moment after it says that it has one.
  await until(() => call('GET', '/health').catch(() => null));

  const account = { email: 'ana@example.com', password: PASSWORD, create: true };
  expect((await call('POST', '/auth/email', account)).status).toBe(403);
  const invitation = (await firstAccountLink(server.context))!.split('#')[1];
  const session = await call('POST', '/auth/email', { ...account, invitation });
  expect(session.headers['set-cookie'][0]).toMatch(/; Secure/);
  expect(session.headers['strict-transport-security']).toMatch(/max-age/);
  token = session.json().token;

  const event = (await call('POST', '/events', { name: 'Wedding', date: '2027-06-19' })).json();
  expect(event.shareUrl).toBe(`https://${DOMAIN}/g/${event.shareSlug}`);
  const socket = new WebSocket(`wss://127.0.0.1:${port}/events/${event.id}/stream?token=${token}`, {
    ...via(DOMAIN),
    headers: { host: DOMAIN },
  });
  onTestFinished(() => socket.terminate());
  const heard: string[] = [];
  await once(
    socket.on('message', (message) => heard.push(JSON.parse(String(message)).type)),
    'open',
  );
  const bytes = sample(1);
  const shot = {
    id: crypto.randomUUID(),
    eventId: event.id,
    cameraFileName: 'IMG_1.JPG',
    byteSize: bytes.length,
    sha256: sha256(bytes),
  };
  expect((await call('PUT', (await call('POST', '/photos', shot)).json().uploadUrl, bytes)).status).toBe(200);
  await expect.poll(() => heard).toContain('photo.added');

  const own = 'gallery.studio.example';
  await expect(call('GET', '/health', undefined, own)).rejects.toMatchObject({ code: 'EPROTO' });
  await server.admin('plan', account.email, 'premium');
  await call('PATCH', `/events/${event.id}`, { galleryState: 'published' });
  expect((await call('PUT', `/events/${event.id}/domain`, { hostname: own })).status).toBe(200);
  await server.idle();
  await server.context.db.updateTable('domains').set({ state: 'verified' }).execute();
  expect((await call('GET', `/g/${event.shareSlug}/entry`, undefined, own)).status).toBe(200);
});
