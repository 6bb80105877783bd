import { expect, it } from 'vitest';
import {
  bestForSelfie,
  type EventFace,
  lookOf,
  packAppearance,
  samePeople,
  settleEvent,
  suggestFor,
  suggestPairs,
} from '../src/clustering';
import { added, normalised } from '../src/clustering/vectors';
import { BUNDLED_EMBEDDER } from '../src/models/manifest';

const { calibration } = BUNDLED_EMBEDDER;
const PEOPLE = 60;
const axis = (index: number) => Float32Array.from({ length: 128 }, (_, at) => Number(at === index));
let spare = 0;

/** At that cosine to each of these people, and otherwise like nobody. */
function like(cosine: number, ...people: number[]) {
  const rest = Math.sqrt(1 - people.length * cosine ** 2);
  const own = axis(PEOPLE + (spare++ % PEOPLE)).map((value) => value * rest);
  return people.map((person) => axis(person).map((value) => value * cosine)).reduce(added, own);
}

function face(id: string, embedding: Float32Array, clothes: number, more: Partial<EventFace> = {}, legibility = 1) {
  const appearance = packAppearance({ legibility, hair: new Float32Array(4), clothes: axis(clothes) });
  const place = { id, photoId: id, subjectId: null, time: 0 };
  return { ...place, confirmed: false, quality: 0.2, embedding, appearance, excluded: new Set<string>(), ...more };
}

/** Everybody has a subject of one clear face. */
function event(clothesOf = (person: number) => person) {
  const faces: EventFace[] = Array.from({ length: PEOPLE }, (_, person) =>
    face(`face ${person}`, axis(person), clothesOf(person), { subjectId: `${person}`, quality: 1 }),
  );
  const roster = { subjects: new Map(faces.map((each) => [each.subjectId!, [lookOf(each.embedding)]])), calibration };
  return { roster, faces, settle: (...more: EventFace[]) => settleEvent(roster, [...faces, ...more]) };
}

const UNCHANGED = { joins: [], merges: [], starts: [] };
const OTHER_CLOTHES = 100;
const DAY_MS = 86_400_000;

it('lets the same clothes settle a doubtful face, on the same day only', () => {
  const { settle } = event();
  expect(settle(face('a', like(0.47, 0), 0)).joins).toEqual([{ faceId: 'a', subjectId: '0' }]);
  expect(settle(face('a', like(0.47, 0), OTHER_CLOTHES)).joins).toEqual([]);
  expect(settle(face('a', like(0.47, 0), 0, { time: DAY_MS })).joins).toEqual([]);
});

it('never joins on clothes alone, nor between two people who are dressed alike', () => {
  for (const cosine of [0.18, 0.41]) expect(event().settle(face('a', like(cosine, 0), 0)).joins).toEqual([]);
  const bridesmaids = event((person) => (person < 2 ? 0 : person));
  expect(bridesmaids.settle(face('a', like(0.5, 0, 1), 0)).joins).toEqual([]);
});

it('asks more of a face that is hard to read', () => {
  const { settle } = event();
  const joins = (legibility: number) => settle(face('a', like(0.56, 0), OTHER_CLOTHES, {}, legibility)).joins.length;
  expect([joins(1), joins(0.2)]).toEqual([1, 0]);
});

it('keeps to what the photographer has said, and puts nobody in a photo twice', () => {
  const { settle } = event();
  expect(settle(face('a', like(0.6, 0), 0, { excluded: new Set(['0']) })).joins).toEqual([]);
  expect(settle(face('a', like(0.6, 0), 0, { photoId: 'face 0' })).joins).toEqual([]);
  const [a, b] = ['a', 'b'].map((id) => face(id, like(0.6, 0), 0, { photoId: 'both' }));
  expect(settle(a, b).joins).toHaveLength(1);
});

it('starts a subject from a clear profile, and none from false faces, however alike', () => {
  const { settle } = event();
  const stranger = like(0);
  expect(settle(face('a', stranger, OTHER_CLOTHES)).starts).toEqual([['a']]);
  expect(settle(...['a', 'b'].map((id) => face(id, stranger, OTHER_CLOTHES, {}, 0)))).toEqual(UNCHANGED);
});

it('merges a person who was split in two, and only asks when in doubt', () => {
  const { roster, faces, settle } = event();
  const stray = (cosine: number) => face('a', like(cosine, 0), OTHER_CLOTHES, { subjectId: 'stray', quality: 1 });
  expect(settle(stray(0.7)).merges.map((pair) => pair.sort())).toEqual([['0', 'stray']]);
  expect(settle(stray(0.5))).toEqual(UNCHANGED);
  expect(suggestPairs(roster, [...faces, stray(0.5)], 9).map(({ subjectIds }) => subjectIds)).toEqual([['0', 'stray']]);
});

it('still asks about a split person in a very large event', () => {
  const { roster, faces } = event();
  for (let more = 0; more < 1000; more++) roster.subjects.set(`guest ${more}`, []);
  const stray = face('a', like(0.55, 0), OTHER_CLOTHES, { subjectId: 'stray', quality: 1 });
  expect(suggestPairs(roster, [...faces, stray], 9)).toMatchObject([{ subjectIds: ['0', 'stray'] }]);
});

it('merges on the same clothes only where a face is hard to read', () => {
  const { settle } = event();
  const stray = (quality: number) => face('a', like(0.52, 0), 0, { subjectId: 'stray', quality });
  expect([settle(stray(0.6)).merges.length, settle(stray(1)).merges.length]).toEqual([1, 0]);
});

it('places a readable face, though an unreadable one resembles it more', () => {
  const turned = like(0.6, 0);
  const { joins } = event().settle(face('a', turned, 0), face('b', turned, 0, {}, 0));
  expect(joins).toContainEqual({ faceId: 'a', subjectId: '0' });
});

it('suggests the faces that resemble one that the photographer has confirmed', () => {
  const { roster, faces } = event();
  const profile = like(0.1, 0);
  const suggested = (more: Partial<EventFace>) =>
    suggestFor(roster, [...faces, face('a', profile, 101, more), face('b', profile, 102)], '0', 9).map(
      ({ faceId }) => faceId,
    );
  expect(suggested({ subjectId: '0', confirmed: true })[0]).toBe('b');
  expect(suggested({ excluded: new Set(['0']) })).not.toContain('a');
});

it('asks more of a face that resembles many people', () => {
  const { roster } = event();
  const looks = [lookOf(like(0.62, 0))];
  expect(samePeople(roster, looks).map(({ subjectId }) => subjectId)).toEqual(['0']);
  for (let person = 1; person < 10; person++) {
    const alike = added(
      axis(person),
      looks[0].sum.map((value) => value * 0.55),
    );
    roster.subjects.set(`${person}`, [lookOf(normalised(alike))]);
  }
  expect(samePeople(roster, looks)).toEqual([]);
});

it('asks more of a selfie that keeps looking', () => {
  const { roster } = event();
  const selfie = like(0.62, 0);
  expect([bestForSelfie(roster, selfie)?.subjectId, bestForSelfie(roster, selfie, { repeated: true })]).toEqual([
    '0',
    null,
  ]);
});
