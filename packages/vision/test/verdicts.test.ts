import { CULL_THRESHOLDS, SENSITIVITIES, type Sensitivity } from '@gallery/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decideBurst, groupBursts, judgeScores, scoresInBurst, type Contender } from '../src';
import { badness } from '../src/culling/scale';
import { sceneSignature } from './support/scenes';

const SEEDED = { seed: 4, numRuns: 500 };
const score = fc.integer({ min: 0, max: 20 }).map((step) => step / 20);
const burst = fc
  .array(
    fc.record({
      scores: fc.record({ blink: score, blur: score, exposure: score }),
      override: fc.constantFrom(null, null, null, 'kept' as const, 'rejected' as const),
      picked: fc.boolean(),
      softness: fc.constantFrom(null, 1.8, 2, 3.5, 7),
    }),
    { maxLength: 8 },
  )
  .map((frames) => frames.map((frame, at) => ({ ...frame, id: `${at}` })));

const keptAt = (frames: Omit<Contender, 'sensitivity'>[], sensitivity: Sensitivity) =>
  [...decideBurst(frames.map((frame) => ({ ...frame, sensitivity })))]
    .filter(([, { cullState }]) => cullState === 'kept')
    .map(([id]) => id);

test('only a score strictly over the threshold rejects, and the worst gives the reason', () => {
  expect(judgeScores({ blink: 0.6, blur: 0.2, exposure: 0 }, 'medium')).toEqual({
    cullState: 'kept',
    cullReason: null,
    cullScore: 0.6,
  });
  expect(judgeScores({ blink: 0.61, blur: 0.2, exposure: 0.7 }, 'medium')).toEqual({
    cullState: 'rejected',
    cullReason: 'exposure',
    cullScore: 0.7,
  });
});

test('High rejects all that Medium does, and Medium all that Low does', () => {
  fc.assert(
    fc.property(burst, (frames) => {
      expect(keptAt(frames, 'low')).toEqual(expect.arrayContaining(keptAt(frames, 'medium')));
      expect(keptAt(frames, 'medium')).toEqual(expect.arrayContaining(keptAt(frames, 'high')));
    }),
    SEEDED,
  );
});

test('a burst keeps one frame of its own accord, and is never left with none while one passes', () => {
  fc.assert(
    fc.property(burst, fc.constantFrom(...SENSITIVITIES), (frames, level) => {
      const kept = keptAt(frames, level);
      const free = frames.filter(({ override }) => !override);
      expect(kept.length).toBeLessThanOrEqual(1);
      expect(free.map(({ id }) => id)).toEqual(expect.arrayContaining(kept));
      const mustKeep = free.some((frame) => keptAt([frame], level).length > 0);
      expect(kept.length > 0 || frames.some(({ override }) => override === 'kept') || !mustKeep).toBe(true);
    }),
    SEEDED,
  );
});

test('open eyes win over a slightly sharper frame', () => {
  const frames = [
    { blink: 0.35, blur: 0.05, exposure: 0.1 },
    { blink: 0.02, blur: 0.1, exposure: 0.1 },
  ].map((scores, at) => ({ id: `${at}`, scores, override: null, picked: false }));
  expect(keptAt(frames, 'medium')).toEqual(['1']);
});

test('focus at 100% chooses among equals, and rejects on High alone', () => {
  const frame = (id: string, blur: number, softness: number) => ({
    id,
    scores: { blink: 0, blur, exposure: 0 },
    softness,
    override: null,
    picked: false,
  });
  expect(keptAt([frame('soft', 0.1, 2.4), frame('crisp', 0.12, 1.9)], 'medium')).toEqual(['crisp']);
  expect(keptAt([frame('best', 0.1, 1.92), frame('as crisp', 0.12, 1.9)], 'medium')).toEqual(['best']);
  expect(SENSITIVITIES.map((level) => keptAt([frame('missed', 0.1, 20)], level).length)).toEqual([1, 1, 0]);
});

test('a blink lasts one frame: eyes that stay closed are a pose, and a glance between open eyes is a blink', () => {
  const [open, shut] = [0.1, 0.9].map((closure) => ({ closure, blink: closure, allowance: null }));
  const glance = { closure: 0.9, blink: 0.48, allowance: 'glance' };
  const blinksIn = (gapMs: number, ...frames: any[][]) =>
    scoresInBurst(
      frames.map((lids, at) => ({
        time: at * gapMs,
        lids,
        scores: { blink: Math.max(...lids.map(({ blink }) => blink)), blur: 0, exposure: 0 },
      })),
    ).map(({ blink }) => blink > CULL_THRESHOLDS.medium);
  expect(blinksIn(500, [shut])).toEqual([true]);
  expect(blinksIn(500, [shut], [shut])).toEqual([false, false]);
  expect(blinksIn(50, [shut], [shut])).toEqual([true, true]);
  expect(blinksIn(500, [shut], [open], [shut])).toEqual([true, false, true]);
  expect(blinksIn(500, [shut, open], [open, shut])).toEqual([true, true]);
  expect(blinksIn(500, [glance])).toEqual([false]);
  expect(blinksIn(500, [open], [glance], [open])).toEqual([false, true, false]);
});

test('a burst ends 3 s after its first frame, and another scene in between does not break it', async () => {
  const [a, b] = await Promise.all([1, 2].map(sceneSignature));
  const shots = [[0, a], [1000, b], [3000, a], [3001, a], [3500, b]] as const; // prettier-ignore
  const frames = shots.map(([time, signature], at) => ({ id: `${at}`, leadId: '', time, signature }));
  expect(groupBursts(frames).map(({ leadId }) => leadId)).toEqual(['0', '1', '0', '3', '1']);
});

test("badness meets each threshold at its scale's value, and rises from 0 to 1", () => {
  const scale = { high: 30, medium: 20, low: 5 };
  for (const level of SENSITIVITIES) expect(badness(scale[level], scale)).toBeCloseTo(CULL_THRESHOLDS[level]);
  const scores = Array.from({ length: 200 }, (_, step) => badness(150 - step, scale));
  expect(scores.every((value, at) => value > (scores[at - 1] ?? 0) && value < 1)).toBe(true);
});
