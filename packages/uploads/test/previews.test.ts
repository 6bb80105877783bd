// On the virtual clock, so these times are the scheduler's own and the same on every machine.
import { expect, test } from 'vitest';
import { summarise } from '../src';
import { MB, World } from './world';

const TWO_MBIT = 250;

function started(device: Partial<World> = {}) {
  const world = Object.assign(new World(), { bytesPerMs: TWO_MBIT }, device);
  const queue = world.boot({ lingerMs: 3_600_000 });
  const shutters = new Map<string, number>();
  let files = 0;

  function shoot(name: string, size = 9 * MB) {
    shutters.set(name, world.clock.now());
    void world.shoot(name, ++files, size);
  }
  async function run(count: number, everyMs: number, prefix = 'IMG') {
    for (let n = 0; n < count; n++) {
      shoot(`${prefix}_${n}.JPG`);
      await world.clock.advance(everyMs);
    }
  }
  const delayOf = (name: string) => {
    const photoId = [...world.server.values()].find((file) => file.name === name)!.id;
    return world.liveAt.get(photoId)! - shutters.get(name)!;
  };
  const delays = () => [...shutters.keys()].map(delayOf);
  return { world, queue, clock: world.clock, shoot, run, delayOf, delays };
}

test.each([20, 100])(
  'with a round trip of %i ms, a backlog delays no shot and the link is kept busy',
  async (roundTripMs) => {
    const { world, queue, clock, run, delays } = started({ roundTripMs });
    const began = clock.now();
    await run(70, 10_000);
    expect(summarise(queue.items()).bytesLeft / TWO_MBIT).toBeGreaterThan(30 * 60_000);
    expect(Math.max(...delays())).toBeLessThan(2800);

    await clock.advance(began + (1.1 * 70 * 9 * MB) / TWO_MBIT - clock.now());
    expect(summarise(queue.items()).waiting).toBe(0);
    expect(world.violations).toEqual([]);
  },
);

test.each([
  [20, 1.08],
  [120, 1.12],
  [300, 1.25],
  [600, 1.25],
])(
  'with a round trip of %i ms, five shots are safe within %f times what the link needs',
  async (roundTripMs, times) => {
    const { queue, clock, run } = started({ roundTripMs });
    const began = clock.now();
    let safeAt = Infinity;
    await run(5, 10_000);
    void queue.settled().then(() => (safeAt = clock.now()));
    await clock.advance(600_000);
    expect((safeAt - began) / ((5 * 9 * MB) / TWO_MBIT)).toBeLessThan(times);
  },
);

test('originals make way while a shot arrives, and go on if the camera takes long', async () => {
  const { world, queue, clock, run } = started();
  await run(2, 5000);
  const before = world.sends.length;
  void queue.begin({ eventId: 'event', name: 'SLOW.JPG' });
  await clock.advance(950);
  expect(world.sends).toHaveLength(before);
  await clock.advance(300);
  expect(world.sends.length).toBeGreaterThan(before);
});

test('a burst goes live one shot after another, before any original is safe', async () => {
  const { world, clock, run, delays } = started();
  await run(10, 100);
  await clock.advance(16_000);
  expect(world.previews).toEqual(Array.from({ length: 10 }, (_, n) => `IMG_${n}.JPG`));
  expect(delays()[0]).toBeLessThan(3000);
});

test('a fast link gets no previews, until it slows down', async () => {
  const { world, run, delayOf, clock, shoot } = started({ bytesPerMs: 30_000 });
  await run(5, 2000);
  expect(world.previews).toEqual([]);

  world.bytesPerMs = TWO_MBIT;
  shoot('SLOW.JPG');
  await clock.advance(60_000);
  shoot('NEXT.JPG');
  await clock.advance(10_000);
  expect(world.previews).toEqual(['SLOW.JPG', 'NEXT.JPG']);
  expect(delayOf('NEXT.JPG')).toBeLessThan(3000);
});

test.each([
  ['JPG', 'CR3'],
  ['CR3', 'JPG'],
])('a %s and then its %s share one preview, and the JPEG is safe first', async (first, second) => {
  const { world, queue, clock, shoot } = started();
  const safe: string[] = [];
  queue.subscribe((event) => event.type === 'uploaded' && safe.push(event.item.name));
  shoot(`A.${first}`, (first === 'CR3' ? 25 : 9) * MB);
  await clock.advance(500);
  shoot(`A.${second}`, (second === 'CR3' ? 25 : 9) * MB);
  await clock.advance(5000);
  expect(summarise(queue.items())).toMatchObject({ waiting: 2, live: 2 });
  await clock.advance(200_000);
  expect(world.previews).toHaveLength(1);
  expect(safe).toEqual(['A.JPG', 'A.CR3']);
});

test('a small file needs no preview, and overtakes the backlog', async () => {
  const { world, clock, run, shoot, delayOf } = started();
  await run(5, 3000);
  shoot('SMALL.JPG', 500_000);
  await clock.advance(10_000);
  expect(world.previews).not.toContain('SMALL.JPG');
  expect(delayOf('SMALL.JPG')).toBeLessThan(3500);
});

test('where no preview can be made, the original goes by itself', async () => {
  const { queue, clock, shoot } = started({ makingMs: null });
  shoot('A.JPG');
  await clock.advance(45_000);
  expect(queue.items()).toMatchObject([{ state: 'uploaded', attempts: 0 }]);
});

test('while originals wait for Wi-Fi, previews go even on a fast link, and once only over a restart', async () => {
  const { world, queue, clock, run } = started({ bytesPerMs: 30_000 });
  queue.hold('previews-only', true);
  await run(3, 2000);
  world.boot().hold('previews-only', true);
  await clock.advance(60_000);
  expect(world.previews).toHaveLength(3);
  expect(world.sends).toEqual([]);
  expect(summarise(world.queue.items())).toMatchObject({ waiting: 3, live: 3 });

  world.queue.hold('previews-only', false);
  await clock.advance(5000);
  expect(world.queue.items()).toEqual([]);
});

test("a preview that fails is tried again, and uses none of its original's attempts", async () => {
  const { world, queue, clock, shoot } = started();
  queue.hold('previews-only', true);
  world.faults = [null, '500', 'portal', 'drop'];
  shoot('A.JPG');
  await clock.advance(14_000);
  expect(queue.items()).toMatchObject([{ live: false }]);
  await clock.advance(10_000);
  expect(queue.items()).toMatchObject([{ live: true, state: 'queued', attempts: 0 }]);
});
