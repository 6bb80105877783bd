import { setImmediate } from 'node:timers/promises';
import type { MergeSuggestion } from '@gallery/contract';
import {
  LIKELY_SAME_PERSON,
  likeness,
  type Look,
  MAYBE_SAME_PERSON,
  type Ranked,
  similarSubjects,
} from '@gallery/vision';
import { type FaceContext, type FaceIndex, readIndex } from './face-index';
import { findRejections, type ShownFace, showFaces } from './repository/faces';
import { pairsNotKeptApart, subjectsWithPhotos } from './repository/subjects';

const MAX_SUGGESTIONS = 50;
/** More are checked than shown, since some turn out to be ruled out. */
const MAX_CHECKED = 1000;
/** Comparing every pair of a large event takes a while, so other requests get a turn this often. */
const SUBJECTS_PER_TURN = 25;

/**
 * A subject's looks are the same object until they change, so each is compared once. A pair is then found from the side
 * that changed last, and `other` shows whether an entry is out of date.
 */
const neighbours = new WeakMap<readonly Look[], (Ranked & { other: WeakRef<readonly Look[]> })[]>();

async function likelyPairs(index: FaceIndex, onlyWith: string | undefined): Promise<MergeSuggestion[]> {
  const pairs = new Map<string, MergeSuggestion>();
  let compared = 0;
  for (const [subjectId, looks] of index.subjects) {
    if (!neighbours.has(looks)) {
      const near = similarSubjects(index, looks, MAYBE_SAME_PERSON).filter((other) => other.subjectId !== subjectId);
      neighbours.set(
        looks,
        near.map((ranked) => ({ ...ranked, other: new WeakRef(index.subjects.get(ranked.subjectId)!) })),
      );
      if (++compared % SUBJECTS_PER_TURN === 0) await setImmediate();
    }
    for (const { subjectId: otherId, similarity, other } of neighbours.get(looks)!) {
      const current = index.subjects.get(otherId);
      if (!current || current !== other.deref()) continue;
      const clusterIds: [string, string] = otherId === onlyWith ? [otherId, subjectId] : [subjectId, otherId];
      const key = clusterIds.toSorted().join();
      const isWanted = onlyWith ? clusterIds[0] === onlyWith : similarity >= LIKELY_SAME_PERSON;
      if (isWanted && !pairs.has(key)) pairs.set(key, { clusterIds, similarity });
    }
  }
  return [...pairs.values()].sort((a, b) => b.similarity - a.similarity);
}

export async function suggestMerges(
  context: FaceContext,
  eventId: string,
  onlyWith?: string,
): Promise<MergeSuggestion[]> {
  const likely = (await likelyPairs(await readIndex(context, eventId), onlyWith)).slice(0, MAX_CHECKED);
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
  const alreadyIn = new Set((await showFaces(db, 'subjectId', [subjectId])).map(({ photoId }) => photoId));
  return (await showFaces(db, 'id', faceIds))
    .filter((face) => !face.deleted && !rejected.has(face.id) && !alreadyIn.has(face.photoId))
    .sort((a, b) => faceIds.indexOf(a.id) - faceIds.indexOf(b.id))
    .slice(0, MAX_SUGGESTIONS);
}
