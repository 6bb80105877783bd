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

function optionsFor(roster: Roster, face: FaceToPlace): Ranked[] {
  const isGood = isGoodFace(face);
  const floor = isGood ? SAME_PERSON : POOR_FACE_JOINS - CLEAR_LEAD;
  const ranked = similarSubjects(roster, [lookOf(face.embedding)], sameness, floor);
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

/**
 * The model tells some kinds of face apart less well than others, and a selfie of such a kind resembles many subjects.
 * Its best likeness then loses `weight` of the amount by which the next ones' mean exceeds `usual`.
 */
const RUNNERS_UP = { count: 10, usual: 0.41, weight: 0.4 };

function commonness(others: Ranked[]): number {
  const total = others.slice(0, RUNNERS_UP.count).reduce((sum, { similarity }) => sum + similarity, 0);
  return RUNNERS_UP.weight * Math.max(total / RUNNERS_UP.count - RUNNERS_UP.usual, 0);
}

/** A selfie that is tried all evening meets every subject at every stage of its growth, so it needs this much more. */
const REPEATED_CAUTION = 0.03;

/** The likeliest subject, if it reaches `MATCH_SIMILARITY` and stands out from the rest. */
export function bestForSelfie(roster: Roster, embedding: Float32Array, { repeated = false } = {}): SelfieMatch | null {
  const [best, ...others] = rank(roster, 0, (looks) => selfieSimilarity(embedding, looks, roster.calibration));
  if (!best || best.similarity - commonness(others) < MATCH_SIMILARITY + (repeated ? REPEATED_CAUTION : 0)) return null;
  const rivals = others.filter(({ similarity }) => best.similarity - similarity < CLEAR_LEAD);
  return { ...best, rivals: rivals.map(({ subjectId }) => subjectId) };
}

/** One of the two is a single face that resembles the other: more likely an odd photo of that person than a look-alike. */
export function mayBeStrayOf({ subjects, calibration }: Roster, aId: string, bId: string): boolean {
  const [a, b] = [subjects.get(aId) ?? [], subjects.get(bId) ?? []];
  return Math.min(countFaces(a), countFaces(b)) === 1 && likeness(a, b, calibration) >= MAYBE_SAME_PERSON;
}
