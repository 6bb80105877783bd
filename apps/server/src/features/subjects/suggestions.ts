import type { MergeSuggestion } from '@gallery/contract';
import { likeness, MAYBE_SAME_PERSON, similarSubjects, suggestFor, suggestPairs } from '@gallery/vision';
import { LRUCache } from 'lru-cache';
import { readEventFaces } from './event-faces';
import { type FaceContext, type FaceIndex, KEPT, readIndex } from './face-index';
import { listFaces, type ShownFace, showFaces } from './repository/faces';
import { findMarkedSubjects, pairsNotKeptApart, type SubjectPair, subjectsWithPhotos } from './repository/subjects';

const MAX_SUGGESTIONS = 50;
/** More are checked than shown, since some turn out to be ruled out. */
const MAX_CHECKED = 1000;
/** Comparing every pair of a large event is slow, so its answer stands for this many times as long as it took. */
const REST_PER_WORK = 20;
const SLOW_MS = 100;

const heldPairs = new LRUCache<string, { revision: number; until: number; pairs: SubjectPair[] }>(KEPT);

async function likelyPairs(context: FaceContext, eventId: string, index: FaceIndex): Promise<SubjectPair[]> {
  const held = heldPairs.get(eventId);
  if (held && (held.revision === index.revision || Date.now() < held.until)) return held.pairs;
  const faces = await readEventFaces(context, eventId);
  const start = Date.now();
  const pairs = suggestPairs(index, faces, MAX_CHECKED).map(({ subjectIds }) => subjectIds);
  const took = Date.now() - start;
  const until = took > SLOW_MS ? Date.now() + REST_PER_WORK * took : 0;
  heldPairs.set(eventId, { revision: index.revision, until, pairs });
  return pairs;
}

/** The likely pairs, and after them the fainter likenesses of the one subject asked about. */
function pairsWith(index: FaceIndex, subjectId: string, likely: SubjectPair[]): [SubjectPair, boolean][] {
  const likelyIds = likely.filter((pair) => pair.includes(subjectId)).map(([a, b]) => (a === subjectId ? b : a));
  const faint = similarSubjects(index, index.subjects.get(subjectId) ?? [], likeness, MAYBE_SAME_PERSON);
  return [...new Set([...likelyIds, ...faint.map((other) => other.subjectId)])]
    .filter((id) => id !== subjectId)
    .map((id) => [[subjectId, id], likelyIds.includes(id)]);
}

export async function suggestMerges(
  context: FaceContext,
  eventId: string,
  onlyWith?: string,
): Promise<MergeSuggestion[]> {
  const index = await readIndex(context, eventId);
  const likely = await likelyPairs(context, eventId, index);
  const isLikely = new Map(onlyWith ? pairsWith(index, onlyWith, likely) : likely.map((pair) => [pair, true]));
  const pairs = await pairsNotKeptApart(context.db, [...isLikely.keys()].slice(0, MAX_CHECKED));
  const listed = await subjectsWithPhotos(context.db, pairs.flat());
  return pairs
    .filter((pair) => pair.every((id) => listed.has(id)))
    .slice(0, MAX_SUGGESTIONS)
    .map((pair) => {
      const [a = [], b = []] = pair.map((id) => index.subjects.get(id));
      return { clusterIds: pair, similarity: likeness(a, b, index.calibration), likely: isLikely.get(pair)! };
    });
}

/** Faces that may be this person, likeliest first: those without a subject, and those of nameless strays. */
export async function suggestFaces(context: FaceContext, eventId: string, subjectId: string): Promise<ShownFace[]> {
  const { db } = context;
  const [index, faces] = [await readIndex(context, eventId), await readEventFaces(context, eventId)];
  const ranks = new Map(suggestFor(index, faces, subjectId, 4 * MAX_SUGGESTIONS).map(({ faceId }, at) => [faceId, at]));
  const shown = await showFaces(db, 'id', [...ranks.keys()]);

  const strayIds = new Set(shown.flatMap((face) => (face.name ? [] : (face.subjectId ?? []))));
  for (const { id, hidden, hiddenWith } of await findMarkedSubjects(db, eventId)) {
    if (hidden && hiddenWith !== subjectId) strayIds.delete(id);
  }
  const alreadyIn = new Set((await listFaces(db, 'subjectId', [subjectId])).map(({ photoId }) => photoId));
  return shown
    .filter((face) => (!face.subjectId || strayIds.has(face.subjectId)) && !alreadyIn.has(face.photoId))
    .sort((a, b) => ranks.get(a.id)! - ranks.get(b.id)!)
    .slice(0, MAX_SUGGESTIONS);
}
