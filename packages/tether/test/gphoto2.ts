import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Brand } from '@gallery/contract/rules';

export const hasGphoto2: boolean = spawnSync('gphoto2', ['--version']).status === 0;

const portOf = (server: Server) => (server.address() as AddressInfo).port;

/** For a Fujifilm, gphoto2 opens an event port and the live-view port after it, and needs nothing from either. */
async function silentPorts(tries = 20): Promise<Server[]> {
  const silent = () => createServer((socket) => socket.on('error', () => {}).resume());
  const servers = [silent(), silent()] as const;
  try {
    await once(servers[0].listen(0, '127.0.0.1'), 'listening');
    await once(servers[1].listen(portOf(servers[0]) + 1, '127.0.0.1'), 'listening');
    return [...servers];
  } catch (error) {
    servers[0].close();
    if (tries === 0) throw error;
    return silentPorts(tries - 1);
  }
}

export interface Gphoto2 {
  /** Where it saves shots, numbered from 1. */
  folder: string;
  /** Rejects with its output if it stops by itself. */
  failed: Promise<never>;
  stop(): Promise<void>;
}

/** Debian's gphoto2, an independent client, tethered to a simulator on loopback. */
export async function startGphoto2(brand: Brand, port: number): Promise<Gphoto2> {
  const home = await mkdtemp(join(tmpdir(), 'gphoto2-'));
  const folder = join(home, 'shots');
  await Promise.all([mkdir(folder), mkdir(join(home, '.gphoto'))]);
  await writeFile(join(home, '.gphoto', 'settings'), 'ptp2=capturetarget=card\n');

  const extras = brand === 'fujifilm' ? await silentPorts() : [];
  const camera = brand === 'fujifilm' ? 'Fuji X (WLAN)' : 'PTP/IP Camera';
  const link = ['--camera', camera, '--port', `ptpip:127.0.0.1:${port}:${extras[0] ? portOf(extras[0]) : port}`];
  const child = spawn('gphoto2', [...link, '--wait-event-and-download=120s', '--keep', '--filename', '%03n.jpg'], {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: home, TMPDIR: home },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close');
  const failed = exited.then(() => Promise.reject(new Error(`gphoto2 stopped:\n${output}`)));
  failed.catch(() => {});

  return {
    folder,
    failed,
    async stop() {
      child.kill('SIGKILL');
      await exited;
      for (const server of extras) server.close();
      await rm(home, { recursive: true, force: true });
    },
  };
}
