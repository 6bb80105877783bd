import fc from 'fast-check';
import { expect, test } from 'vitest';
import { meritOf, pickBest, type Candidate } from '../src/features/books/best';
import { adjustPicks, NO_PICKS, type Suggest } from '../src/features/books/picks';

const MINUTE = 60_000;
/** Ids are `scene/frame`, and the frames of a scene are near-duplicates. */
const sceneOf = (id: string) => id.split('/')[0];
const areNearDuplicates = async (a: string, b: string) => sceneOf(a) === sceneOf(b);
const photo = (id: string, time: number, merit: number, subjectIds: string[] = []) => ({ id, time, merit, subjectIds });
const best = (candidates: Candidate[], count: number) =>
  pickBest({ candidates, count, picked: [], excluded: new Set(), areNearDuplicates });

test('picks cover the whole day, though most photos and all the best ones are from ten minutes of it', async () => {
  const day = Array.from({ length: 48 }, (_, index) => photo(`day${index}`, index * 10 * MINUTE, 0.5));
  const portraits = Array.from({ length: 300 }, (_, index) => photo(`pose${index}`, 241 * MINUTE + index * 1500, 0.9));
  const all = [...day, ...portraits].sort((a, b) => a.time - b.time);
  const picks = await best(all, 20);
  const hours = all.filter(({ id }) => picks.includes(id)).map(({ time }) => Math.floor(time / (60 * MINUTE)));
  expect(new Set(hours).size).toBe(8);
  expect(picks.filter((id) => id.startsWith('pose')).length).toBeGreaterThanOrEqual(3);
});

test('one photo with a wrong clock does not bunch the rest', async () => {
  const day = Array.from({ length: 100 }, (_, index) => photo(`${index}`, 1e12 + index * MINUTE, 0.9 - index / 1000));
  const picks = await best([photo('stray', 0, 0.1), ...day], 5);
  expect(Math.max(...picks.map(Number))).toBeGreaterThan(55);
});

test('each scene gives its best frame, and a person not yet shown wins a close call', async () => {
  const frames = [photo('a/1', 0, 0.5), photo('a/2', 1, 0.9), photo('b/1', MINUTE, 0.7), photo('b/2', MINUTE, 0.4)];
  expect(await best(frames, 4)).toEqual(['a/2', 'b/1']);
  const people = [
    photo('a', 0, 0.9, ['bride']),
    photo('b', 20 * MINUTE, 0.8, ['bride']),
    photo('c', 20 * MINUTE, 0.7, ['aunt']),
  ];
  expect(await best(people, 2)).toEqual(['a', 'c']);
});

test('flaws, a poor face and a small file lower merit, and retouching raises it', () => {
  const base = {
    scores: { blink: 0.1, blur: 0.1, exposure: 0.1 },
    appeal: 0.8,
    favoured: false,
    width: 6000,
    height: 4000,
  };
  for (const worse of [{ scores: { ...base.scores, blur: 0.5 } }, { appeal: 0.2 }, { width: 1616, height: 1080 }]) {
    expect(meritOf({ ...base, ...worse })).toBeLessThan(meritOf(base));
  }
  expect(meritOf({ ...base, favoured: true })).toBeGreaterThan(meritOf(base));
});

test('under any adjustments, choices made by hand hold and suggestions repeat nothing', async () => {
  const candidates = Array.from({ length: 40 }, (_, index) =>
    photo(`${index >> 1}/${index % 2}`, index * MINUTE, 0.3 + ((index * 7) % 10) / 20),
  );
  const usable = new Set(candidates.map(({ id }) => id));
  const suggest: Suggest = ({ picked, dropped }, count) =>
    pickBest({ candidates, areNearDuplicates, picked, count, excluded: new Set(dropped) });
  const anyId = fc.constantFrom(...candidates.map(({ id }) => id));
  const change = fc.oneof(
    fc.record({ add: fc.tuple(anyId) }),
    fc.record({ remove: fc.tuple(anyId) }),
    fc.record({ count: fc.nat(25) }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 20 }), async (changes: any[]) => {
      const byHand = new Map<string, boolean>();
      let picks = NO_PICKS;
      for (const change of changes) {
        const before = picks.picked;
        picks = await adjustPicks(picks, change, usable, suggest);
        if (change.count === undefined) byHand.set((change.add ?? change.remove)[0], Boolean(change.add));
        for (const [id, wanted] of byHand) expect(picks.picked.includes(id)).toBe(wanted);

        const added = picks.picked.filter((id) => !before.includes(id));
        const removed = before.filter((id) => !picks.picked.includes(id));
        expect(Math.min(added.length, removed.length)).toBe(0);
        if (change.count === undefined) continue;
        for (const id of added) expect(picks.picked.filter((other) => sceneOf(other) === sceneOf(id))).toEqual([id]);
        const hasChoiceLeft = change.count + picks.dropped.length < 19;
        if (hasChoiceLeft) expect(picks.picked).toHaveLength(Math.max(change.count, picks.pinned.length));
      }
    }),
    { seed: 3 },
  );
});
