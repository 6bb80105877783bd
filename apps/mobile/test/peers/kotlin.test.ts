// Compiles the Kotlin that needs nothing of Android's, and tethers the simulator through it and the phone's adapters.
import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { BRANDS } from '@gallery/contract/rules';
import { startSimulator } from '@gallery/tether/node';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { onWifi, photo, until } from '../../../../packages/tether/test/support';
import { freePorts } from '../../../server/test/support/network';
import { adapt } from '../../modules/camera-link/src/adapters';

const SOURCES = join(__dirname, '../../modules/camera-link/android/src/main/java/app/tetheredgallery/cameralink/jvm');
const folder = mkdtempSync(join(tmpdir(), 'gallery-kotlin-'));
const waiting = new Map<string, (answer: any) => void>();
let bridge: ChildProcess;

function call(name: string, ...args: unknown[]): Promise<any> {
  const id = randomUUID();
  const words = args.map((arg) => (arg instanceof Uint8Array ? Buffer.from(arg).toString('base64') : arg));
  bridge.stdin!.write(`${[id, name, ...words].join('\t')}\n`);
  return new Promise((resolve, reject) =>
    waiting.set(id, ({ error, bytes, value }) =>
      error ? reject(new Error(error)) : resolve(bytes === undefined ? value : Buffer.from(bytes, 'base64')),
    ),
  );
}

function phone(renamed: Record<string, string> = {}) {
  return adapt(new Proxy({} as any, { get: (_, name: string) => call.bind(null, renamed[name] ?? name) }), 'android');
}

beforeAll(() => {
  const kotlinc = process.env.KOTLINC ?? execFileSync('which', ['kotlinc'], { encoding: 'utf8' }).trim();
  const home = join(dirname(kotlinc), '..');
  // conda-forge's launcher expects its environment to be active.
  const env = { ...process.env, CONDA_PREFIX: home, PATH: dirname(kotlinc) + delimiter + process.env.PATH };
  // The compiler comes with the coroutines library, which the app gets from Expo.
  const coroutines = ['lib', 'libexec/kotlin/lib']
    .map((lib) => join(home, lib, 'kotlinx-coroutines-core-jvm.jar'))
    .find(existsSync)!;
  const sources = [...readdirSync(SOURCES).map((name) => join(SOURCES, name)), join(__dirname, 'Bridge.kt')];
  const jar = join(folder, 'bridge.jar');
  execFileSync(kotlinc, [...sources, '-Werror', '-cp', coroutines, '-include-runtime', '-d', jar], {
    env,
    stdio: 'inherit',
  });
  bridge = spawn('java', ['-cp', [jar, coroutines].join(delimiter), 'BridgeKt'], {
    env,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  createInterface({ input: bridge.stdout! }).on('line', (line) => {
    const [id, answer] = line.split(' ');
    waiting.get(id!)!(JSON.parse(answer!));
    waiting.delete(id!);
  });
}, 400_000);
afterAll(async () => {
  bridge.stdin!.on('error', () => {}).end();
  await once(bridge, 'exit');
  rmSync(folder, { recursive: true });
});

it.each(BRANDS)('tethers a %s through its sockets and timers', async (brand) => {
  const { network, clock } = phone();
  const { camera, connect } = await onWifi(brand);
  const { saved } = connect({ network }, clock);
  await camera.connected();
  const files = [photo('IMG_0001.JPG', 3_000_000), photo('IMG_0002.JPG')];
  for (const file of files) await camera.shoot(file);
  await until(() => saved.length === files.length);
  expect(saved.map(({ hash }) => hash)).toEqual(files.map(({ hash }) => hash));
});

it('takes a Fujifilm’s call-back, and again after a drop', async () => {
  const { network, clock } = phone();
  const callback = (await freePorts(1))[0]!;
  const camera = await startSimulator({ brand: 'fujifilm', fujifilmPorts: { announce: 0, callback } });
  onTestFinished(() => camera.close());
  const fujifilmPorts = { announce: camera.announcePort!, callback };
  const { names } = (await onWifi('fujifilm')).connect(
    { address: { host: '127.0.0.1' }, fujifilmPorts, network },
    clock,
  );
  await camera.connected();
  camera.drop();
  await camera.connected();
  await camera.shoot(photo('DSCF0001.JPG'));
  await until(() => names().length > 0);
  expect(names()).toEqual(['DSCF0001.JPG']);
});

it('polls with small USB reads, and rides out failed ones without a drop', async () => {
  const { network, clock } = phone({ connect: 'connectBulk' });
  const { camera, connect } = await onWifi('fujifilm');
  const { saved, states } = connect({ network }, clock);
  const sizes = async () => new Set((await call('bulkReads')).split(',').map(Number));
  await camera.connected();
  expect(await sizes()).toEqual(new Set([16_384]));
  const file = photo('DSCF0001.JPG', 3_000_000);
  await camera.shoot(file);
  await until(() => saved.length > 0);
  expect([saved[0]!.hash, states(), await sizes()]).toEqual([
    file.hash,
    ['connecting', 'connected'],
    new Set([16_384, 262_144]),
  ]);
});

it('wakes a sleeper early', async () => {
  const sleeping = call('sleep', -1, 3_600_000);
  await call('wake', -1);
  await expect(sleeping).resolves.toBeNull();
});

it('copies, hashes and reads the start of a file', async () => {
  const { bytes, hash } = photo('A.JPG', 1_000_003);
  const [from, to] = [join(folder, 'from'), join(folder, 'to')];
  writeFileSync(from, bytes);
  await call('copyFile', from, to);
  expect([readFileSync(to).equals(bytes), await call('sha256File', to)]).toEqual([true, hash]);
  expect([await call('readStart', to, 32), (await call('readStart', to, 2_000_000)).length]).toEqual([
    bytes.subarray(0, 32),
    bytes.length,
  ]);
  await expect(call('copyFile', from, join(folder, 'no/such'))).rejects.toThrow('FileNotFound');
});

it('tells a subnet from its neighbour, and our server from a sign-in page', async () => {
  expect([
    await call('shareSubnet', '127.0.1.2', 24, '127.0.1.9'),
    await call('shareSubnet', '127.0.1.2', 24, '127.0.2.9'),
  ]).toEqual([true, false]);
  const server = createServer(({ url }, reply) =>
    reply.setHeader('content-type', url === '/health' ? 'application/json' : 'text/html').end('{}'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  expect([await call('serverAnswers', `${origin}/health`), await call('serverAnswers', `${origin}/portal`)]).toEqual([
    true,
    false,
  ]);
  server.close().closeAllConnections();
  expect(await call('serverAnswers', `${origin}/health`)).toBe(false);
});
