import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FAULTS, MB, World } from './world';

const step = fc.oneof(
  { weight: 5, arbitrary: fc.record({ shoot: fc.nat(11), raw: fc.boolean() }) },
  { weight: 3, arbitrary: fc.record({ wait: fc.nat(40) }) },
  { weight: 3, arbitrary: fc.record({ wait: fc.nat(1500) }) },
  { weight: 2, arbitrary: fc.record({ wait: fc.nat(70_000) }) },
  { weight: 2, arbitrary: fc.constant({ kill: true }) },
  fc.record({ online: fc.boolean() }),
  fc.record({ paused: fc.boolean() }),
  fc.record({ suspendable: fc.boolean() }),
  fc.constant({ retryAll: true }),
);
const schedule = fc.record({
  steps: fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }),
  faults: fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }), { maxLength: 80, size: 'max' }),
  lingerMs: fc.constantFrom(0, 10_000),
});

test('no shot is lost or doubled in 1,000 schedules of drops, stalls, 5xx, 401 and kills', async () => {
  const seen = { saved: 0, killedWhileUploading: 0, resumed: 0, killedWhileSaving: 0 };

  const property = fc.asyncProperty(schedule, async ({ steps, faults, lingerMs }) => {
    const world = new World();
    world.faults = [...faults];
    world.boot({ lingerMs });
    const saved = new Set<number>();
    const unacknowledged = new Set<string>();

    for (const [index, action] of steps.entries()) {
      const { queue } = world;
      if ('shoot' in action) {
        const name = `IMG_${index}.${action.raw ? 'CR3' : 'JPG'}`;
        unacknowledged.add(name);
        void world.shoot(name, action.shoot, (1 + action.shoot * 3) * MB).then(() => {
          saved.add(action.shoot);
          unacknowledged.delete(name);
        });
      }
      if ('online' in action) world.online = action.online;
      if ('paused' in action) queue.hold('paused', action.paused);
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
      }
    }

    // The weather clears, and the photographer presses Retry once.
    Object.assign(world, { faults: [], online: true });
    world.queue.hold('paused', false);
    await world.clock.advance(120_000);
    world.queue.retryAll();
    await world.clock.advance(120_000);

    expect(world.violations).toEqual([]);
    for (const content of saved) expect(world.server.get(String(content))?.uploaded).toBe(true);
    const photos = [...world.server.values()];
    expect(photos.every((photo) => photo.uploaded)).toBe(true);
    expect(new Set(photos.map((photo) => photo.id)).size).toBe(photos.length);
    expect(world.disk.size).toBe(0);
    // All that may remain is the named failure of a shot that was killed before it had been saved.
    for (const item of world.queue.items()) {
      expect(unacknowledged).toContain(item.name);
      expect(item).toMatchObject({ state: 'failed', error: expect.stringContaining(item.name) });
    }
    expect([...world.records.keys()].sort()).toEqual(
      world.queue
        .items()
        .map((item) => item.id)
        .sort(),
    );

    seen.saved += saved.size;
    seen.resumed += world.sends.filter((send) => send.start > 0).length;
    seen.killedWhileSaving += world.queue.items().length;
  });
  await fc.assert(property, { numRuns: 1000, seed: 20_270_106 });

  // The schedules must really reach the hard cases.
  expect(seen.saved).toBeGreaterThan(3000);
  expect(seen.killedWhileUploading).toBeGreaterThan(200);
  expect(seen.resumed).toBeGreaterThan(1000);
  expect(seen.killedWhileSaving).toBeGreaterThan(0);
});
