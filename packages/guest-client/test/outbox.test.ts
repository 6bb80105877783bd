import { ApiError } from '@gallery/contract/client';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { createMemory } from '../src/memory';
import { createOutbox } from '../src/outbox';

function newStorage() {
  const items = new Map<string, string>();
  const storage = { getItem: (key) => items.get(key) ?? null, setItem: (key, value) => void items.set(key, value) };
  return () => storage;
}

it("keeps one tab's match when another tab saves its pass", async () => {
  const storage = newStorage();
  const [first, second] = [createMemory(storage, 'g'), createMemory(storage, 'g')];
  await first.remember({ pass: 'old' });
  await second.remember({ matchId: 'match' });
  await first.remember({ pass: 'new' });
  expect(await second.recall()).toMatchObject({ pass: 'new', matchId: 'match' });
});

it('remembers for as long as the page where storage is blocked', async () => {
  const memory = createMemory(() => {
    throw new Error('blocked');
  }, 'g');
  await memory.remember({ matchId: 'match' });
  await memory.remember({ pass: 'pass' });
  expect(await memory.recall()).toMatchObject({ pass: 'pass', matchId: 'match' });
});

const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ photoId: fc.constantFrom('a', 'b', 'c'), picked: fc.boolean() }) },
  { weight: 1, arbitrary: fc.constant('reload') },
);
const fate = fc.constantFrom('arrives', 'request lost', 'reply lost', 'server error');

it('loses no heart to dropped requests, dropped replies or a reload', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step), fc.array(fate), async (steps: any[], fates) => {
      const storage = newStorage();
      const [wanted, saved] = [new Set<string>(), new Set<string>()];

      function openPage() {
        let isOpen = true;
        const memory = createMemory(storage, 'g');
        async function api(name: string, { params }) {
          if (!isOpen) return new Promise(() => {});
          const fate = fates.shift() ?? 'arrives';
          if (fate === 'arrives' || fate === 'reply lost')
            saved[name.startsWith('PUT') ? 'add' : 'delete'](params.photoId);
          if (fate !== 'arrives') throw new ApiError(fate === 'server error' ? 500 : 0, 'failed', fate);
        }
        const session: any = { ...memory, api, params: {} };
        const outbox = createOutbox(session, { onSaved() {}, onRefused: (error) => expect.fail(error.message) }, 0);
        return { outbox, close: () => ((isOpen = false), new Promise((resolve) => setImmediate(resolve))), memory };
      }

      let page = openPage();
      for (const each of steps) {
        if (each === 'reload') page = await page.close().then(openPage);
        else {
          page.outbox.add(each.photoId, { picked: each.picked });
          wanted[each.picked ? 'add' : 'delete'](each.photoId);
          await page.memory.recall();
        }
      }
      await vi.waitFor(async () => expect((await page.memory.recall()).unsent ?? []).toEqual([]), {
        interval: 2,
        timeout: 20_000,
      });
      expect(saved).toEqual(wanted);
    }),
    { seed: 3, numRuns: 100 },
  );
});
