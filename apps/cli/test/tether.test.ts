import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { BRANDS } from '@gallery/contract';
import { startSimulator } from '@gallery/tether/node';
import { contentOf } from '@gallery/tether/simulator';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  type Account,
  sha256,
  spawnCli,
  startTestServer,
  type TestServer,
  tinyJpeg,
  until,
} from '../../server/test/support';

const DELETE_OBJECT = 0x100b;
const BUSY = 0x2019;

let server: TestServer;
let account: Account;
let scratch: string;

beforeAll(async () => {
  server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
  account = await server.signUp();
  scratch = await mkdtemp(join(tmpdir(), 'tether-cli-'));
});

afterAll(async () => {
  await server.close();
  await rm(scratch, { recursive: true, force: true });
});

function cli(args: string[], env: Record<string, string> = {}) {
  const process = spawnCli(args, { GALLERY_EMAIL: account.email, GALLERY_PASSWORD: account.password, ...env });
  onTestFinished(async () => void (await process.stop('SIGKILL')));
  return process;
}

function tether(brand: string, port: number | string, eventId: string, env = {}, url = server.url) {
  const camera = ['--brand', brand, '--host', '127.0.0.1', '--port', String(port)];
  return cli(['tether', ...camera, '--server', url, '--event', eventId], {
    DATA_DIR: join(scratch, eventId),
    ...env,
  });
}

async function uploadedHashes(eventId: string, count: number) {
  const photos = await until(async () => {
    const all = (await account.photos(eventId)).filter((photo) => photo.uploadState === 'uploaded');
    return all.length >= count && all;
  });
  const originals = (photos as any[]).map(({ id }) => account.api('GET /photos/:id/original', { params: { id } }));
  const files = await Promise.all(originals.map(async (reply) => new Uint8Array(await (await reply).arrayBuffer())));
  return files.map(sha256).sort();
}

async function simulator(options: Parameters<typeof startSimulator>[0]) {
  const camera = await startSimulator(options);
  onTestFinished(() => camera.close());
  return camera;
}

/** A way to the server that the test can cut. */
async function switchableLine() {
  const sockets: Socket[] = [];
  const relay = createServer((socket) => {
    sockets.push(socket);
    if (!line.isUp) return socket.once('data', () => socket.destroy());
    pipeline(socket, connect(Number(new URL(server.url).port), '127.0.0.1'), socket, () => {});
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  function cut() {
    line.isUp = false;
    for (const socket of sockets) socket.destroy();
  }
  const line = { isUp: true, cut, url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}` };
  return line;
}

const sessions = async (id: string) => (await account.api('GET /events/:id/tether', { params: { id } })).sessions;

describe('the camera and tether commands', () => {
  it.each(BRANDS)('bring a folder from a %s into an event', async (brand) => {
    const folder = await mkdtemp(join(scratch, 'photos '));
    const files = [await tinyJpeg(), await tinyJpeg(), await tinyJpeg()];
    await Promise.all(files.map((bytes, index) => writeFile(join(folder, `IMG_${index}.JPG`), bytes)));
    await writeFile(join(folder, 'notes.txt'), 'not a photo');
    const event = await account.createEvent();

    const camera = cli([
      'camera',
      '--brand',
      brand.toUpperCase(),
      '--photos',
      folder,
      '--port',
      '0',
      '--interval',
      '10',
    ]);
    const client = tether(brand, (await camera.printed(/127\.0\.0\.1:(\d+)/))[1]!, event.id);
    expect(await uploadedHashes(event.id, 3)).toEqual(files.map(sha256).sort());
    expect(await sessions(event.id)).toMatchObject([{ brand, link: 'wifi', state: 'connected' }]);

    const { code, output } = await client.stop();
    expect(output).toMatch(/Connected to .*battery \d+%[^]*Received IMG_0\.JPG[^]*3 done[^]*Shots received: 3/);
    expect(code).toBe(0);
    expect(await sessions(event.id)).toMatchObject([{ state: 'closed', shotsReceived: 3 }]);
    expect((await camera.stop()).code).toBe(0);
  });

  it('keeps its queue, baseline and pairing over a kill, and tethers while the server is away', async () => {
    const event = await account.createEvent();
    const camera = await simulator({ brand: 'canon' });
    const [old, online, offline, whileDead] = await Promise.all([1, 2, 3, 4].map(() => tinyJpeg()));
    camera.body.preload({ name: 'IMG_0001.JPG', ...contentOf(old!) }, Date.now());
    const line = await switchableLine();
    const start = () => tether('canon', camera.port, event.id, {}, line.url);
    const first = start();
    await camera.connected();
    await camera.shoot({ name: 'IMG_0002.JPG', bytes: online! });
    await first.printed(/Uploaded IMG_0002/);
    await first.stop('SIGKILL');

    line.isUp = false;
    await camera.shoot({ name: 'IMG_0003.JPG', bytes: whileDead! });
    const second = start();
    await second.printed(/Received IMG_0003/);
    await camera.shoot({ name: 'IMG_0004.JPG', bytes: offline! });
    await second.printed(/cannot be reached[^]*Received IMG_0004/);
    await second.stop('SIGKILL');

    line.isUp = true;
    await start().printed(/left from an earlier run[^]*Connected/);
    expect(await uploadedHashes(event.id, 3)).toEqual([online!, offline!, whileDead!].map(sha256).sort());
    expect(camera.guids.size).toBe(1);
  });

  it('leaves out what was shot for another event, and a deleted event’s queue, unless a flag asks', async () => {
    const [wedding, party] = [await account.createEvent(), await account.createEvent()];
    const camera = await simulator({ brand: 'nikon' });
    const [atParty, afterwards] = [await tinyJpeg(), await tinyJpeg()];
    const line = await switchableLine();
    const from = ['--brand', 'nikon', '--host', camera.address, '--state-dir', join(scratch, wedding.id)];
    const start = (...args: string[]) => cli(['tether', ...from, '--server', line.url, '--event', ...args]);
    async function run(until: RegExp, ...args: string[]) {
      const client = start(...args);
      await client.printed(until);
      await client.stop();
    }
    await run(/Connected to/, wedding.id);

    const second = start(party.id);
    await second.printed(/Connected to/);
    line.cut();
    await camera.shoot({ name: 'DSC_0001.JPG', bytes: atParty });
    await second.printed(/Received DSC_0001/);
    await second.stop('SIGKILL');
    await camera.shoot({ name: 'DSC_0002.JPG', bytes: afterwards });
    await account.api('DELETE /events/:id', { params: { id: party.id } });
    line.isUp = true;

    await run(/^(?=[^]*holds 2 files .*--include-older)(?=[^]*--include-stranded)/, wedding.id);
    expect(await account.photos(wedding.id)).toEqual([]);
    await run(/Uploaded DSC_0001/, wedding.id, '--include-stranded');
    expect(await uploadedHashes(wedding.id, 1)).toEqual([sha256(atParty)]);
    await run(/Uploaded DSC_0002/, wedding.id, '--include-older');
    expect(await uploadedHashes(wedding.id, 2)).toEqual([atParty, afterwards].map(sha256).sort());
  });

  it('makes one photo of a Fujifilm file that a drop had it fetch twice', async () => {
    const event = await account.createEvent();
    const camera = await simulator({ brand: 'fujifilm' });
    camera.body.faults.refuse = ({ code }) => {
      if (code !== DELETE_OBJECT) return undefined;
      camera.body.faults.refuse = undefined;
      camera.drop();
      return BUSY;
    };
    const client = tether('fujifilm', camera.port, event.id);
    await camera.connected();
    await camera.shoot({ name: 'DSCF0001.JPG', bytes: await tinyJpeg() });
    await client.printed(/Received DSCF0001[^]*dropped[^]*Received DSCF0001[^]*2 done/);
    expect((await client.stop()).output).toContain('Shots received: 1.');
    expect(await account.photos(event.id)).toMatchObject([{ uploadState: 'uploaded', files: [{ kind: 'jpeg' }] }]);
  });

  it('names the cause when it cannot start', async () => {
    const event = await account.createEvent();
    const { port } = await simulator({ brand: 'sony', faults: { wrongMode: true } });
    const cases = [
      [tether('sony', port, event.id), /Wrong camera mode.*PC Remote/],
      [tether('sony', port, event.id, { GALLERY_PASSWORD: 'not the password' }), /Cannot sign in/],
      [tether('sony', port, randomUUID()), /has no event/],
      [cli(['camera', '--brand', 'sony', '--photos', join(scratch, 'missing')]), /Cannot read the folder/],
    ] as const;
    for (const [{ exited }, message] of cases) {
      expect(await exited).toEqual({ code: 1, output: expect.stringMatching(message) });
    }
  });
});

describe('tether sessions on the server', () => {
  const body = { id: randomUUID(), brand: 'nikon', link: 'usb', state: 'connected', shotsReceived: 4 } as const;

  it('counts a silent session as closed, and keeps only the latest', async () => {
    const { id } = await account.createEvent();
    await account.api('PUT /events/:id/tether', { params: { id }, body });
    const updatedAt = new Date(Date.now() - 100_000);
    await server.context.db.updateTable('tetherSessions').set({ updatedAt }).where('eventId', '=', id).execute();
    expect(await sessions(id)).toMatchObject([{ ...body, eventId: id, state: 'closed' }]);

    for (let count = 0; count < 20; count++) {
      await account.api('PUT /events/:id/tether', { params: { id }, body: { ...body, id: randomUUID() } });
    }
    expect((await sessions(id)).map(({ state }) => state)).toEqual(Array(20).fill('connected'));
  });

  it('lets no other account read or overwrite a session', async () => {
    const { id } = await account.createEvent();
    await account.api('PUT /events/:id/tether', { params: { id }, body });
    const stranger = await server.signUp();
    await expect(stranger.api('GET /events/:id/tether', { params: { id } })).rejects.toMatchObject({ status: 404 });
    const params = { id: (await stranger.createEvent()).id };
    await stranger.api('PUT /events/:id/tether', { params, body: { ...body, state: 'lost' } });
    expect(await sessions(id)).toMatchObject([body]);
  });
});
