import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FAULTS, MB, World } from './world';

const step = fc.oneof(
  { weight: 5, arbitrary: fc.record({ shoot: fc.nat(11) }) },
  { weight: 3, arbitrary: fc.record({ wait: fc.nat(40) }) },
  { weight: 3, arbitrary: fc.record({ wait: fc.nat(1500) }) },
  { weight: 2, arbitrary: fc.record({ wait: fc.nat(70_000) }) },
  { weight: 2, arbitrary: fc.constant({ kill: true }) },
  fc.record({ online: fc.boolean() }),
  fc.record({ paused: fc.boolean() }),
  fc.record({ suspendable: fc.boolean() }),
  fc.record({ previewsOnly: fc.boolean() }),
  fc.record({ bytesPerMs: fc.constantFrom(600, 2500, 30_000) }),
  fc.constant({ retryAll: true }),
);
const schedule = fc.record({
  steps: fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }),
  faults: fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }), { maxLength: 80, size: 'max' }),
  bytesPerMs: fc.constantFrom(600, 2500, 30_000),
  makingMs: fc.constantFrom(50, 300, 3000, null),
  lingerMs: fc.constantFrom(0, 10_000),
});

test('no shot is lost or doubled in 1,000 schedules of drops, stalls, 5xx, 401 and kills', async () => {
  const seen = {
    saved: 0,
    killedWhileUploading: 0,
    resumed: 0,
    killedWhileSaving: 0,
    previewFirst: 0,
    originalFirst: 0,
  };

  const property = fc.asyncProperty(schedule, async ({ steps, faults, lingerMs, ...device }) => {
    const world = new World();
    Object.assign(world, device, { faults: [...faults] });
    world.boot({ lingerMs });
    const saved = new Set<number>();

    for (const action of steps) {
      const { queue } = world;
      if ('shoot' in action) {
        // Each two neighbours are the JPEG and the RAW of one shot, and come in either order.
        const name = `IMG_${action.shoot >> 1}.${action.shoot % 2 ? 'CR3' : 'JPG'}`;
        void world.shoot(name, action.shoot, ((1 + action.shoot) * MB) / 2).then(() => saved.add(action.shoot));
      }
      if ('online' in action) world.online = action.online;
      if ('paused' in action) queue.hold('paused', action.paused);
      if ('previewsOnly' in action) queue.hold('previews-only', action.previewsOnly);
      if ('bytesPerMs' in action) world.bytesPerMs = action.bytesPerMs;
      if ('suspendable' in action) queue.setSuspendable(action.suspendable);
      if ('retryAll' in action) queue.retryAll();
      if ('kill' in action) {
        if (queue.items().some((item) => item.state === 'uploading')) seen.killedWhileUploading++;
        world.boot({ lingerMs });
      }
      await world.clock.advance('wait' in action ? action.wait : 0);

      const recorded = [...world.records.keys()].map((id) => world.disk.get(id)?.content);
      for (const content of saved) {
        expect(world.server.get(String(content))?.uploaded || recorded.includes(content)).toBe(true);
      }
      for (const item of world.queue.items()) {
        if (item.state === 'uploaded') expect(world.server.get(item.sha256!)?.uploaded).toBe(true);
        if (item.live) expect(world.liveAt.has(item.photoId!)).toBe(true);
      }
    }

    // The weather clears, and the photographer presses Retry once.
    Object.assign(world, { faults: [], online: true, bytesPerMs: 30_000 });
    world.queue.hold('previews-only', false);
    world.queue.hold('paused', false);
    await world.clock.advance(120_000);
    world.queue.retryAll();
    await world.clock.advance(120_000);

    expect(world.violations).toEqual([]);
    for (const content of saved) expect(world.server.get(String(content))?.uploaded).toBe(true);
    const photos = [...world.server.values()];
    expect(photos.every((photo) => photo.uploaded)).toBe(true);
    expect(new Set(photos.map((photo) => photo.id)).size).toBe(
      new Set(photos.map(({ name }) => parseInt(name.slice(4)))).size,
    );
    expect(world.disk.size).toBe(0);
    // A shot that was killed before it had been saved leaves at most a record that nobody is shown.
    expect(world.queue.items()).toEqual([]);
    expect([...world.records.values()].filter((record) => !record.isDraft)).toEqual([]);

    seen.saved += saved.size;
    seen.resumed += world.sends.filter((send) => send.start > 0).length;
    seen.killedWhileSaving += world.records.size;
    seen.previewFirst += new Set(world.previews).size;
    seen.originalFirst += world.liveAt.size - new Set(world.previews).size;
  });
  await fc.assert(property, { numRuns: 1000, seed: 20_270_106 });

  // The schedules must really reach the hard cases.
  expect(seen.saved).toBeGreaterThan(3000);
  expect(seen.killedWhileUploading).toBeGreaterThan(200);
  expect(seen.resumed).toBeGreaterThan(1000);
  expect(seen.previewFirst).toBeGreaterThan(500);
  expect(seen.originalFirst).toBeGreaterThan(500);
  expect(seen.killedWhileSaving).toBeGreaterThan(0);
});
