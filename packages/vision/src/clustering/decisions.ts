import { MATCH_SIMILARITY } from '@gallery/contract/rules';
import type { Calibration } from '../models/manifest';
import { countFaces, likeness, type Look, lookOf, type Measure, sameness, selfieSimilarity } from './looks';
import { CLEAR_LEAD, GOOD_QUALITY, MAYBE_SAME_PERSON, POOR_FACE_JOINS, SAME_PERSON } from './similarity';

/** What is known of one event's people, under one model. */
export interface Roster {
  subjects: ReadonlyMap<string, readonly Look[]>;
  calibration: Calibration;
}

export interface Ranked {
  subjectId: string;
  similarity: number;
}

export interface FaceToPlace {
  embedding: Float32Array;
  quality: number;
  /** Subjects that the photographer has said this face is not. */
  excluded?: ReadonlySet<string>;
}

export type Placement = { kind: 'join'; subjectId: string } | { kind: 'start' } | { kind: 'wait' };

export const isGoodFace = ({ quality }: { quality: number }): boolean => quality >= GOOD_QUALITY;

function rank({ subjects }: Roster, floor: number, score: (looks: readonly Look[]) => number): Ranked[] {
  const ranked: Ranked[] = [];
  for (const [subjectId, looks] of subjects) {
    const similarity = score(looks);
    if (similarity >= floor) ranked.push({ subjectId, similarity });
  }
  return ranked.sort((a, b) => b.similarity - a.similarity);
}

/** The subjects that measure at least `floor` against these looks, likest first. */
export function similarSubjects(roster: Roster, looks: readonly Look[], measure: Measure, floor: number): Ranked[] {
  return rank(roster, floor, (other) => measure(looks, other, roster.calibration));
}

/**
 * The model tells some kinds of face apart less well than others, and a face of such a kind resembles many subjects.
 * Its likeness then loses `weight` of the amount by which the mean of the next `count` exceeds `usual`.
 */
const RUNNERS_UP = {
  selfie: { count: 10, usual: 0.41, weight: 0.4 },
  photo: { count: 5, usual: 0.3, weight: 0.6 },
};

/** In a large event anybody resembles a handful, so a share of its subjects is taken. */
const RUNNERS_UP_SHARE = 0.1;
const OWN_SUBJECTS = 2;

function commonness(others: Ranked[], { count, usual, weight }: (typeof RUNNERS_UP)['photo']): number {
  const total = others.slice(0, count).reduce((sum, { similarity }) => sum + similarity, 0);
  return weight * Math.max(total / count - usual, 0);
}

/** The other subjects that these looks may join unasked, likest first. */
export function samePeople(roster: Roster, looks: readonly Look[], floor = SAME_PERSON): Ranked[] {
  const ranked = rank(roster, 0, (other) => (other === looks ? -1 : sameness(looks, other, roster.calibration)));
  // The first few may all be this person, and say nothing of how common their kind of face is.
  const count = Math.max(RUNNERS_UP.photo.count, Math.round(RUNNERS_UP_SHARE * roster.subjects.size));
  const doubt = commonness(ranked.slice(OWN_SUBJECTS), { ...RUNNERS_UP.photo, count });
  return ranked
    .filter(({ similarity }) => similarity - doubt >= floor)
    .map(({ subjectId, similarity }) => ({ subjectId, similarity: similarity - doubt }));
}

function optionsFor(roster: Roster, face: FaceToPlace): Ranked[] {
  const isGood = isGoodFace(face);
  const floor = isGood ? SAME_PERSON : POOR_FACE_JOINS - CLEAR_LEAD;
  const ranked = samePeople(roster, [lookOf(face.embedding)], floor);
  const options = ranked.filter(({ subjectId }) => !face.excluded?.has(subjectId));
  if (isGood) return options;
  const [best, second] = options;
  const isClear =
    best && best.similarity >= POOR_FACE_JOINS && best.similarity - (second?.similarity ?? 0) >= CLEAR_LEAD;
  return isClear ? [best] : [];
}

/**
 * Places the faces of one photo. The surest pairing is settled first, and no subject is used twice, since nobody is in a
 * photo twice. `present` are the subjects that other faces of the photo already have.
 */
export function placeFaces(roster: Roster, faces: FaceToPlace[], present: Iterable<string> = []): Placement[] {
  const placements = faces.map((face): Placement => ({ kind: isGoodFace(face) ? 'start' : 'wait' }));
  const taken = new Set(present);
  const pairings = faces.flatMap((face, index) => optionsFor(roster, face).map((option) => ({ ...option, index })));
  for (const { subjectId, index } of pairings.sort((a, b) => b.similarity - a.similarity)) {
    if (taken.has(subjectId) || placements[index]!.kind === 'join') continue;
    placements[index] = { kind: 'join', subjectId };
    taken.add(subjectId);
  }
  return placements;
}

export interface SelfieMatch extends Ranked {
  /** Subjects nearly as likely. The match stands only if each of them is a stray of the same person. */
  rivals: string[];
}

/** A selfie that is tried all evening meets every subject at every stage of its growth, so it needs this much more. */
const REPEATED_CAUTION = 0.02;

/** The likeliest subject, if it reaches `MATCH_SIMILARITY` and stands out from the rest. */
export function bestForSelfie(roster: Roster, embedding: Float32Array, { repeated = false } = {}): SelfieMatch | null {
  const [best, ...others] = rank(roster, 0, (looks) => selfieSimilarity(embedding, looks, roster.calibration));
  if (
    !best ||
    best.similarity - commonness(others, RUNNERS_UP.selfie) < MATCH_SIMILARITY + (repeated ? REPEATED_CAUTION : 0)
  )
    return null;
  const rivals = others.filter(({ similarity }) => best.similarity - similarity < CLEAR_LEAD);
  return { ...best, rivals: rivals.map(({ subjectId }) => subjectId) };
}

/** One of the two is a single face that resembles the other: more likely an odd photo of that person than a look-alike. */
export function mayBeStrayOf({ subjects, calibration }: Roster, aId: string, bId: string): boolean {
  const [a, b] = [subjects.get(aId) ?? [], subjects.get(bId) ?? []];
  return Math.min(countFaces(a), countFaces(b)) === 1 && likeness(a, b, calibration) >= MAYBE_SAME_PERSON;
}
