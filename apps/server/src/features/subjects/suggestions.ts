import type { MergeSuggestion } from '@gallery/contract';
import { likeness, MAYBE_SAME_PERSON, similarSubjects } from '@gallery/vision';
import { LRUCache } from 'lru-cache';
import { readEvidence } from './event-faces';
import { type FaceContext, type FaceIndex, KEPT, readIndex } from './face-index';
import { listFaces, type ShownFace, showFaces } from './repository/faces';
import { findMarkedSubjects, pairsNotKeptApart, type SubjectPair, subjectsWithPhotos } from './repository/subjects';

const MAX_SUGGESTIONS = 50;
/** More are checked than shown, since some turn out to be ruled out. */
const MAX_CHECKED = 1000;
/** Comparing every pair of a large event is slow, so its answer stands for this many times as long as it took. */
const REST_PER_WORK = 10;
const SLOW_MS = 1000;

const heldPairs = new LRUCache<string, { revision: number; until: number; pairs: Promise<SubjectPair[]> }>(KEPT);

function likelyPairs(context: FaceContext, eventId: string, { revision, subjects }: FaceIndex): Promise<SubjectPair[]> {
  if (subjects.size < 2) return Promise.resolve([]);
  const held = heldPairs.get(eventId);
  if (held && (held.revision === revision || Date.now() < held.until)) return held.pairs;
  async function rank(): Promise<SubjectPair[]> {
    const start = Date.now();
    const input = { ...(await readEvidence(context, eventId)), limit: MAX_CHECKED };
    // Not beside the selfies, whose senders are waiting.
    const ranked = await context.vision.run('rankPairs', input, 'bulk');
    const took = Date.now() - start;
    if (took > SLOW_MS && input.faces.length > MAX_CHECKED) entry.until = Date.now() + REST_PER_WORK * took;
    return ranked.map(({ subjectIds }) => subjectIds);
  }
  const entry = { revision, until: 0, pairs: rank() };
  heldPairs.set(eventId, entry);
  entry.pairs.catch(() => heldPairs.delete(eventId));
  return entry.pairs;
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
  const input = { ...(await readEvidence(context, eventId)), subjectId, limit: 4 * MAX_SUGGESTIONS };
  const ranked = await context.vision.run('rankFaces', input, 'interactive');
  const ranks = new Map(ranked.map(({ faceId }, at) => [faceId, at]));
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
