import { setImmediate } from 'node:timers/promises';
import { type MergeSuggestion, SUGGESTION_SIMILARITY } from '@gallery/contract';
import { likeness, type Look, MAYBE_SAME_PERSON, similarSubjects } from '@gallery/vision';
import { type FaceContext, type FaceIndex, readIndex } from './face-index';
import { findRejections, listFaces, type ShownFace, showFaces } from './repository/faces';
import { pairsNotKeptApart, subjectsWithPhotos } from './repository/subjects';

const MAX_SUGGESTIONS = 50;
/** More are checked than shown, since some turn out to be ruled out. */
const MAX_CHECKED = 1000;
/** Comparing every pair of a large event takes a while, so other requests get a turn this often. */
const TURN_MS = 4;

function pairsWith(index: FaceIndex, subjectId: string): MergeSuggestion[] {
  return similarSubjects(index, index.subjects.get(subjectId) ?? [], likeness, MAYBE_SAME_PERSON)
    .filter((other) => other.subjectId !== subjectId)
    .map((other) => ({ clusterIds: [subjectId, other.subjectId], similarity: other.similarity }));
}

/**
 * A subject's looks are the same object until they change, so each is compared with all others once, and a pair is found
 * from the side that changed last. Only who is near is kept: their looks and the event's scale may both move on.
 */
const neighbours = new WeakMap<readonly Look[], string[]>();

async function likelyPairs(index: FaceIndex): Promise<MergeSuggestion[]> {
  const pairs = new Map<string, MergeSuggestion>();
  let turnBegan = performance.now();
  for (const [subjectId, looks] of index.subjects) {
    const near = neighbours.get(looks) ?? pairsWith(index, subjectId).map(({ clusterIds }) => clusterIds[1]);
    neighbours.set(looks, near);
    for (const otherId of near) {
      const similarity = likeness(looks, index.subjects.get(otherId) ?? [], index.calibration);
      if (similarity < SUGGESTION_SIMILARITY || pairs.has(`${otherId} ${subjectId}`)) continue;
      pairs.set(`${subjectId} ${otherId}`, { clusterIds: [subjectId, otherId], similarity });
    }
    if (performance.now() - turnBegan < TURN_MS) continue;
    await setImmediate();
    turnBegan = performance.now();
  }
  return [...pairs.values()].sort((a, b) => b.similarity - a.similarity);
}

export async function suggestMerges(
  context: FaceContext,
  eventId: string,
  onlyWith?: string,
): Promise<MergeSuggestion[]> {
  const index = await readIndex(context, eventId);
  const likely = (onlyWith ? pairsWith(index, onlyWith) : await likelyPairs(index)).slice(0, MAX_CHECKED);
  const pairs = likely.map(({ clusterIds }) => clusterIds);
  const possible = new Set(await pairsNotKeptApart(context.db, pairs));
  const listed = await subjectsWithPhotos(context.db, pairs.flat());
  return likely
    .filter(({ clusterIds }) => possible.has(clusterIds) && clusterIds.every((id) => listed.has(id)))
    .slice(0, MAX_SUGGESTIONS);
}

/** Faces without a subject that may be this person, likeliest first. */
export async function suggestFaces(context: FaceContext, eventId: string, subjectId: string): Promise<ShownFace[]> {
  const { db } = context;
  const { subjects, loose, calibration } = await readIndex(context, eventId);
  const faceIds = [...loose]
    .map(([id, face]) => ({ id, similarity: likeness([face], subjects.get(subjectId) ?? [], calibration) }))
    .filter(({ similarity }) => similarity >= MAYBE_SAME_PERSON)
    .sort((a, b) => b.similarity - a.similarity)
    .slice(0, MAX_CHECKED)
    .map(({ id }) => id);

  const rejections = (await findRejections(db, faceIds)).filter((rejection) => rejection.subjectId === subjectId);
  const rejected = new Set(rejections.map(({ faceId }) => faceId));
  const alreadyIn = new Set((await listFaces(db, 'subjectId', [subjectId])).map(({ photoId }) => photoId));
  return (await showFaces(db, 'id', faceIds))
    .filter((face) => !face.deleted && !rejected.has(face.id) && !alreadyIn.has(face.photoId))
    .sort((a, b) => faceIds.indexOf(a.id) - faceIds.indexOf(b.id))
    .slice(0, MAX_SUGGESTIONS);
}
