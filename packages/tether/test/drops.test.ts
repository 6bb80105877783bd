import { setTimeout as sleep } from 'node:timers/promises';
import { type Brand, BRANDS, splitFileName } from '@gallery/contract/rules';
import { describe, expect, it } from 'vitest';
import type { Faults, Simulator } from '../src/simulator';
import { cabled, onWifi, photo, seeded, type startSession, until } from './support';

const SHOTS = 200;
const BUSY = 0x2019;

interface Rig {
  camera: Simulator;
  tether: ReturnType<typeof startSession>;
  pause(ms: number): Promise<unknown>;
  settle(check: () => unknown): Promise<unknown>;
}

const links: Record<string, (brand: Brand, faults: Faults) => Promise<Rig>> = {
  async USB(brand, faults) {
    return onCable(cabled(brand, faults));
  },
  async 'USB through iOS'(brand, faults) {
    return onCable(cabled(brand, faults, { cataloguePercent: () => 100 }));
  },
  async 'Wi-Fi'(brand, faults) {
    const { camera, connect } = await onWifi(brand, faults);
    return { camera, tether: connect(), pause: (ms) => sleep(ms / 100), settle: until };
  },
};

async function onCable({ clock, camera, connect }: ReturnType<typeof cabled<any>>): Promise<Rig> {
  async function settle(check: () => unknown) {
    for (let seconds = 0; !check(); seconds++) {
      expect(seconds).toBeLessThan(600);
      await clock.advance(1000);
    }
  }
  return { camera, tether: await connect(), pause: (ms) => clock.advance(ms), settle };
}

describe.each(BRANDS)('%s', (brand) => {
  it.each(Object.keys(links))(
    `delivers ${SHOTS} shots once each over %s, through drops and busy replies`,
    async (link) => {
      const [random, wire] = [seeded(1), seeded(2)];
      const faults: Faults = { pieceLength: () => 1 + Math.floor(wire() ** 3 * 30_000) };
      const { camera, tether, pause, settle } = await links[link]!(brand, faults);
      const { session, saved, disk } = tether;
      const files: ReturnType<typeof photo>[] = [];
      const hasArrived = ({ hash }: { hash: string }) => saved.some((file) => file.hash === hash);
      async function connected() {
        let isWatching = false;
        void camera.body.connected().then(() => (isWatching = true));
        await settle(() => isWatching);
      }
      function shoot(number: number) {
        const kinds = random() < 0.3 ? ['DNG', 'JPG'] : ['JPG'];
        const shot = kinds.map((kind) => photo(`DSC${10000 + number}.${kind}`, 1 + Math.floor(random() * 60_000)));
        files.push(...shot);
        camera.body.shoot(shot);
      }

      await connected();
      shoot(1);
      await settle(() => files.every(hasArrived));
      faults.refuse = () => (wire() < 0.03 ? BUSY : undefined);
      // Mostly in the middle of a file, and now and then in any packet.
      faults.drop = (length) => wire() < (length > 2000 ? 0.015 : 0.0002);
      for (let number = 2; number < SHOTS; number++) {
        // However slow the machine, most shots are taken while connected.
        if (number % 4 === 0) await connected();
        if (random() < 0.06) camera.drop();
        shoot(number);
        // The rest are bursts.
        if (random() < 0.6) await pause(random() * 4000);
      }
      faults.refuse = faults.drop = undefined;
      await connected();
      shoot(SHOTS);

      const stemOf = ({ name }: { name: string }) => splitFileName(name).stem;
      await settle(() => files.every((file) => hasArrived(file) || session.missed.includes(stemOf(file))));
      await settle(() => session.snapshot.shotsReceived + session.missed.length === SHOTS && disk.open === 0);
      const sent = new Map(files.map(({ name, hash }) => [name, hash]));
      expect(saved.filter(({ name, hash }) => sent.get(name) !== hash)).toEqual([]);
      const drops = tether.states().filter((state) => state === 'lost').length;
      expect(drops).toBeGreaterThan(5);
      // A Fujifilm offers a file again if the link drops between saving it and freeing its slot. Only its hash can
      // prove it the same, so the upload merges the two: the command's tests show that it stays one photo.
      const repeats = saved.length - new Set(saved.map(({ hash }) => hash)).size;
      expect(repeats).toBeLessThanOrEqual(brand === 'fujifilm' ? drops : 0);

      const onCard = new Set([...camera.body.card.values()].map(({ name }) => name));
      expect(files.filter(({ name }) => !onCard.has(name))).toEqual([]);
      expect(files.filter((file) => hasArrived(file) && session.missed.includes(stemOf(file)))).toEqual([]);
      if (brand === 'canon' || brand === 'nikon') expect([saved.length, session.missed]).toEqual([files.length, []]);
      else expect([tether.notices(), session.missed.length < SHOTS / 2]).toEqual([['gap'], true]);
    },
  );
});
