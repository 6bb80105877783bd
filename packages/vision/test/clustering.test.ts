import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  calibrate,
  countFaces,
  isGoodFace,
  likeness,
  lookOf,
  placeFaces,
  regroup,
  sameness,
  withLooks,
} from '../src/clustering';
import { normalised } from '../src/clustering/vectors';
import { BUNDLED_EMBEDDER } from '../src/models/manifest';

const { calibration } = BUNDLED_EMBEDDER;
const SEEDED = { seed: 11, numRuns: 200 };

/** In few dimensions, so that likenesses and ties are common. */
const embedding = fc
  .array(fc.integer({ min: -100, max: 100 }), { minLength: 5, maxLength: 5 })
  .map((values) => normalised(Float32Array.from([...values, 30])));
const face = fc.record({ embedding, quality: fc.constantFrom(0.1, 0.9) });

it('maps cosines upwards, with the operating point at 0.75', () => {
  expect([calibration.unrelated, calibration.match, 1].map((cosine) => calibrate(cosine, calibration))).toEqual([
    0, 0.75, 1,
  ]);
  const property = fc.property(fc.integer({ min: -1000, max: 999 }), (step) => {
    expect(calibrate((step + 1) / 1000, calibration)).toBeGreaterThan(calibrate(step / 1000, calibration));
  });
  fc.assert(property, SEEDED);
});

it('gives no subject two faces of a photo, nor one that it was refused, and starts none from a poor face', () => {
  const property = fc.property(fc.array(embedding, { minLength: 3 }), fc.array(face), (people, faces) => {
    const subjects = new Map(people.map((centre, index) => [String(index), [lookOf(centre)]]));
    const refusing = faces.map((each) => ({ ...each, excluded: new Set(['1']) }));
    const placements = placeFaces({ subjects, calibration }, refusing, ['0']);
    const used = [
      '0',
      '1',
      ...placements.flatMap((placement) => (placement.kind === 'join' ? placement.subjectId : [])),
    ];
    expect(new Set(used).size).toBe(used.length);
    placements.forEach(({ kind }, index) => expect(kind).not.toBe(isGoodFace(faces[index]) ? 'wait' : 'start'));
  });
  fc.assert(property, SEEDED);
});

it('asks more to join two groups than to add a face to one', () => {
  const group = (cosine: number, count: number) =>
    lookOf(Float32Array.of(count * cosine, count * Math.sqrt(1 - cosine ** 2)), count);
  const looksAfter = (cosine: number, count: number) =>
    withLooks([group(1, 4)], [group(cosine, count)], calibration).length;
  expect([looksAfter(0.62, 1), looksAfter(0.62, 4), looksAfter(0.65, 4)]).toEqual([1, 2, 1]);
});

it('asks more of a face the fewer views there are of a person, and takes a burst for one view', () => {
  const stranger = [lookOf(Float32Array.of(0.6, 0.8))];
  function caution(count: number, meanLength: number) {
    const person = [lookOf(Float32Array.of(count * meanLength, 0), count)];
    return likeness(stranger, person, calibration) - sameness(stranger, person, calibration);
  }
  expect(caution(1, 1)).toBeGreaterThan(caution(2, 0.9));
  expect(caution(2, 0.9)).toBeGreaterThan(caution(8, 0.9));
  expect(caution(8, 0.99)).toBeCloseTo(caution(1, 1), 5);
});

it('loses no face in grouping, and regroups alike in either order', () => {
  const property = fc.property(fc.array(face, { minLength: 1 }), (faces) => {
    const looks = faces.map((each) => lookOf(each.embedding));
    expect(countFaces(withLooks([], looks, calibration))).toBe(faces.length);
    const groupsOf = (order: typeof faces) =>
      regroup(order, calibration)
        .map((group) => String(group.map((each) => faces.indexOf(each)).sort()))
        .sort();
    expect(groupsOf(faces.toReversed())).toEqual(groupsOf(faces));
  });
  fc.assert(property, SEEDED);
});
