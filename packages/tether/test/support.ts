import { createHash, randomUUID } from 'node:crypto';
import { setImmediate as tick } from 'node:timers/promises';
import { type Clock, systemClock } from '@gallery/contract/clock';
import type { Brand } from '@gallery/contract/rules';
import { onTestFinished, vi } from 'vitest';
import { type CameraLink, type Journal, TetherSession, type TetherSnapshot, usbLink, wifiLink } from '../src';
import { nodeNetwork, startSimulator } from '../src/node';
import { contentOf, type Faults, simulatedUsb, type SimulatedUsbOptions, Simulator } from '../src/simulator';

export const EVENT_ID = 'event-1';
/** Time moves only when the test says so. */
export class TestClock implements Clock {
  private time = Date.UTC(2027, 5, 19, 12);
  private readonly timers = new Set<{ at: number; callback: () => void }>();
  now = () => this.time;

  after(ms: number, callback: () => void) {
    const timer = { at: this.time + ms, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  get pending() {
    return this.timers.size;
  }

  async advance(ms: number) {
    const end = this.time + ms;
    for (;;) {
      await tick();
      const [next] = [...this.timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
      if (!next) break;
      this.timers.delete(next);
      this.time = Math.max(this.time, next.at);
      next.callback();
    }
    this.time = end;
  }
}

/** For real sockets: pauses of up to 5 s pass a hundred times faster, while the long time-outs keep their length. */
const hurriedClock: Clock = {
  now: Date.now,
  after: (ms, callback) => systemClock.after(ms <= 5000 ? ms / 100 : ms, callback),
};

export { seeded } from './seeded';

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

let made = 0;
/** Bytes that no other file has. */
export function photo(name: string, size = 3000) {
  const bytes = createHash('shake256', { outputLength: size }).update(`${name}:${made++}`).digest();
  return { name, bytes, hash: sha256(bytes), ...contentOf(bytes) };
}

function memoryJournal(): Journal {
  const files = new Map<string, string>();
  return {
    read: async (name) => files.get(name) ?? '',
    append: async (name, text) => void files.set(name, (files.get(name) ?? '') + text),
  };
}

export function startSession(link: CameraLink, clock: Clock) {
  const saved: { name: string; hash: string; capturedAt?: number }[] = [];
  const history: TetherSnapshot[] = [];
  const disk = { open: 0, largestPiece: 0, full: false, beforeCommit: async () => {} };
  const session = new TetherSession({
    link,
    clock,
    onChange: (snapshot) => history.push(snapshot),
    async beginShot(shot) {
      const hash = createHash('sha256');
      disk.open++;
      return {
        async write(bytes) {
          if (disk.full) throw new Error('ENOSPC');
          disk.largestPiece = Math.max(disk.largestPiece, bytes.length);
          hash.update(bytes);
        },
        async commit() {
          await disk.beforeCommit();
          disk.open--;
          saved.push({ ...shot, hash: hash.digest('hex') });
        },
        abort: async () => void disk.open--,
      };
    },
  });
  session.connect();
  return {
    session,
    saved,
    history,
    disk,
    names: () => saved.map(({ name }) => name),
    states: () => history.map(({ state }) => state).filter((state, at, all) => state !== all[at - 1]),
    notices: () => session.snapshot.notices.map(({ kind }) => kind),
  };
}

/** A camera on the in-process cable, on a clock that the test moves. */
export function cabled<B extends Brand>(brand: B, faults: Faults = {}, usb: SimulatedUsbOptions = {}) {
  const clock = new TestClock();
  const camera = new Simulator({ brand, faults, now: clock.now });
  const journal = memoryJournal();
  async function connect(eventId = EVENT_ID) {
    const tether = startSession(usbLink({ brand, eventId, usb: simulatedUsb(camera, usb), journal }), clock);
    await clock.advance(1000);
    return tether;
  }
  async function shoot(...names: string[]) {
    const files = names.map((name) => photo(name));
    camera.body.shoot(files);
    await clock.advance(1000);
    return files;
  }
  return { clock, camera, body: camera.body, journal, connect, shoot };
}

/** A camera on a real loopback socket. */
export async function onWifi<B extends Brand>(brand: B, faults: Faults = {}) {
  const camera = await startSimulator({ brand, faults });
  const journal = memoryJournal();
  onTestFinished(() => camera.close());
  function connect(options: Partial<Parameters<typeof wifiLink>[0]> = {}, clock = hurriedClock) {
    const address = { host: '127.0.0.1', port: camera.port };
    const defaults = { brand, eventId: EVENT_ID, address, network: nodeNetwork, journal, randomUuid: randomUUID };
    const tether = startSession(wifiLink({ ...defaults, ...options }), clock);
    onTestFinished(() => tether.session.disconnect());
    return tether;
  }
  return { camera, journal, connect };
}

export const until = (check: () => unknown) => vi.waitUntil(check, { timeout: 60_000, interval: 2 });

/** Gives these pieces and then ends. What is written to it is kept. */
export function streamOf(pieces: Uint8Array[]) {
  const left = [...pieces];
  const written: Uint8Array[] = [];
  return {
    written,
    read: async () => left.shift() ?? null,
    write: async (bytes: Uint8Array) => void written.push(bytes),
    close() {},
  };
}
