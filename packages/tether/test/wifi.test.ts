import { systemClock } from '@gallery/contract/clock';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { BRANDS } from '@gallery/contract/rules';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { describeProblem, discoverCameras, webSocketNetwork } from '../src';
import { nodeNetwork, startSimulator } from '../src/node';
import { onWifi, photo, until } from './support';

const networks = { TCP: nodeNetwork, WebSocket: webSocketNetwork(WebSocket as any) };

describe.each(BRANDS)('%s over Wi-Fi', (brand) => {
  it.each(['TCP', 'WebSocket'] as const)('delivers shots in pieces over %s, with model and battery', async (name) => {
    const { camera, connect } = await onWifi(brand);
    const tether = connect({ network: networks[name] });
    await camera.connected();
    const files = [photo('A_0001.JPG'), photo('A_0002.JPG', 5_000_001), photo('A_0003.JPG', 1024 * 1024)];
    for (const file of files) await camera.shoot(file);

    await until(() => tether.session.snapshot.shotsReceived === 3);
    expect(tether.saved).toMatchObject(files.map(({ name, hash }) => ({ name, hash })));
    expect(tether.disk.largestPiece).toBeLessThan(4 * 1024 * 1024);
    expect(tether.session.snapshot).toMatchObject({ model: camera.body.identity.model, notices: [] });
    expect(tether.session.snapshot.battery).toBeGreaterThan(50);
    expect(tether.states()).toEqual(['connecting', 'connected']);
  });

  it('tells an unpaired device what to do on the camera', async () => {
    const { session } = (await onWifi(brand, { unpaired: true })).connect();
    await until(() => session.snapshot.state === 'idle');
    expect(describeProblem(session.snapshot.problem!)).toMatch(/^Camera not paired.*add a new device or start Pairing/);
  });
});

const LOOPBACK = '127.0.0.1';

async function freePort() {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

async function announcedFujifilm() {
  const callback = await freePort();
  const camera = await startSimulator({ brand: 'fujifilm', fujifilmPorts: { announce: 0, callback } });
  onTestFinished(() => camera.close());
  return { camera, fujifilmPorts: { announce: camera.announcePort!, callback } };
}

it('learns a Fujifilm’s port from its call-back, again after a drop', async () => {
  const { camera, fujifilmPorts } = await announcedFujifilm();
  const tether = (await onWifi('fujifilm')).connect({ address: { host: LOOPBACK }, fujifilmPorts }, systemClock);
  await camera.connected();
  camera.drop();
  await camera.connected();
  await camera.shoot(photo('DSCF0001.JPG'));
  await until(() => camera.body.queue.size === 0);
  expect(tether.names()).toEqual(['DSCF0001.JPG']);
});

it('pairs with a newer Nikon once, and keeps its identity', async () => {
  const { camera, connect } = await onWifi('nikon');
  camera.body.pairing = 'waiting';
  for (let visit = 0; visit < 2; visit++) {
    const { session, states } = connect();
    await camera.connected();
    await session.disconnect();
    expect(states()).toEqual(['connecting', 'connected', 'closed']);
  }
  const { requestCounts } = camera.body;
  expect([requestCounts.get(0x935a), requestCounts.get(0x1002), camera.guids.size]).toEqual([1, 3, 1]);
});

it.each([
  ['http://192.168.1.20:4780', 'open'],
  ['http://venue.test', 'open'],
  ['https://example.com', 'refused'],
  ['http://192.168.1.20.example.com', 'refused'],
  ['null', 'refused'],
])('answers a page from %s with a WebSocket that is %s', async (origin, expected) => {
  const { camera } = await onWifi('canon');
  const opening = once(new WebSocket(`ws://${camera.address}`, { origin }), 'open');
  expect(await opening.then(() => 'open').catch(() => 'refused')).toBe(expected);
});

describe('searching', () => {
  const common = { network: nodeNetwork, clock: systemClock, browse: async () => [] };

  it('lists a Canon that answers SSDP once, after what Bonjour found', async () => {
    const responder = createSocket('udp4', (search, { port }) => {
      const service = /^ST: (.*WFTEOS.*)\r$/m.exec(String(search))?.[1] ?? 'upnp:rootdevice';
      responder.send(`HTTP/1.1 200 OK\r\nst: ${service}\r\n\r\n`, port, LOOPBACK);
    });
    await once(responder.bind(0, LOOPBACK), 'listening');
    onTestFinished(() => void responder.close());
    const { fujifilmPorts } = await announcedFujifilm();
    const targets = { ssdp: { host: LOOPBACK, port: responder.address().port }, broadcast: LOOPBACK, fujifilmPorts };
    const browsed = { name: 'EOS R3', address: { host: '127.0.0.2', port: 15740 } };

    const [canon, sony, fujifilm] = await Promise.all([
      discoverCameras({ ...common, brand: 'canon', targets, browse: async () => [browsed] }),
      discoverCameras({ ...common, brand: 'sony', targets }),
      discoverCameras({ ...common, brand: 'fujifilm', targets }),
    ]);
    expect(canon).toEqual([browsed, { name: 'Canon camera', address: { host: LOOPBACK } }]);
    expect(sony).toEqual([]);
    expect(fujifilm).toEqual([{ name: 'X-T4', address: { host: LOOPBACK } }]);
  });
});
