// The photographer's word on whether subjects are one person.
import { Refusal } from '../../errors';
import { mergeSubjects } from './consolidation';
import { subjectIn } from './corrections';
import { type Draft, relearnSubject } from './draft';
import { placePhoto } from './placement';
import { idsOf, listFaces, rejectFaces, releaseFaces, updateFaces } from './repository/faces';
import { endAccess, findMergedParts, findSharedPhotoName, findSubject, updateSubject } from './repository/subjects';
import type { MergedPart, SubjectRow } from './tables';

/** So many merges into one subject can be undone, the latest first. */
const UNDO_DEPTH = 5;

const trimmed = (parts: MergedPart[] | null | undefined, depth: number): MergedPart[] | null =>
  parts && depth > 0 ? parts.map((part) => ({ ...part, beforeMerge: trimmed(part.beforeMerge, depth - 1) })) : null;

export async function mergeInto(draft: Draft, subject: SubjectRow, otherIds: string[]): Promise<void> {
  const { tx } = draft;
  const others = new Map<string, SubjectRow>();
  for (const otherId of otherIds) {
    const other = await subjectIn(draft, otherId);
    if (other.id !== subject.id) others.set(other.id, other);
  }
  if (others.size === 0) return;
  const ids = [subject.id, ...others.keys()];
  const shared = await findSharedPhotoName(tx, ids);
  if (shared) {
    const message = `They are both in ${shared}, so they are different people. If that is wrong, take that photo out of one of them with "Not this person".`;
    throw new Refusal('conflict', 'seen_together', message);
  }

  const faces = await listFaces(tx, 'subjectId', ids);
  const parts: MergedPart[] = [];
  for (const { id, name, hidden, curated, coverPhotoId } of [subject, ...others.values()]) {
    const faceIds = idsOf(faces.filter(({ subjectId }) => subjectId === id));
    parts.push({ id, name, hidden, curated, coverPhotoId, faceIds, beforeMerge: await findMergedParts(tx, id) });
  }
  for (const other of others.values()) {
    await mergeSubjects(draft, await subjectIn(draft, subject.id), { ...other, curated: true });
  }
  await updateSubject(tx, subject.id, { beforeMerge: JSON.stringify(trimmed(parts, UNDO_DEPTH)) });
}

/** Each part gets back its id, its faces and its earlier links. A link or match made meanwhile may be anyone's, and ends. */
export async function undoMerge(draft: Draft, subject: SubjectRow, otherIds: string[]): Promise<void> {
  const { tx, eventId, revision } = draft;
  const parts = await findMergedParts(tx, subject.id);
  if (!parts || !parts.slice(1).every(({ id }) => otherIds.includes(id))) {
    const message = 'This subject has changed since that merge. Select one person’s photos and split them off.';
    throw new Refusal('conflict', 'changed_since_merge', message);
  }

  const mergedAt = (await findSubject(tx, eventId, parts[1]!.id))!.mergedAtEpoch!;
  const haveLinksEnded = ![subject.accessEpoch, ...subject.earlierEpochs].includes(mergedAt);
  // Hiding that came after the merge may have been asked for by any of them.
  const isHiddenSince = subject.hidden && (haveLinksEnded || !parts.some(({ hidden }) => hidden));
  const faces = await listFaces(tx, 'subjectId', [subject.id]);
  const earlier = new Set(parts.flatMap(({ faceIds }) => faceIds));
  const later = faces.filter(({ id }) => !earlier.has(id));
  await releaseFaces(tx, idsOf(later), revision);
  const present = new Set(idsOf(faces));
  const restored = parts.map((part) => ({ ...part, faceIds: part.faceIds.filter((id) => present.has(id)) }));
  for (const { id, faceIds, beforeMerge, hidden, ...traits } of restored) {
    await updateSubject(tx, id, {
      ...traits,
      hidden: hidden || isHiddenSince,
      mergedInto: null,
      mergedAtEpoch: null,
      beforeMerge: beforeMerge ? JSON.stringify(beforeMerge) : null,
      beforeRemoval: null,
    });
    if (haveLinksEnded) await endAccess(tx, 'id', id);
    if (id !== subject.id) await updateFaces(tx, faceIds, { subjectId: id, revision });
    const othersFaces = restored.flatMap((other) => (other.id === id ? [] : other.faceIds));
    await rejectFaces(tx, othersFaces, id);
  }
  for (const { id } of parts) await relearnSubject(draft, id);
  await updateSubject(tx, subject.id, {
    accessEpoch: subject.accessEpoch + 1,
    earlierEpochs: subject.earlierEpochs.filter((epoch) => epoch < mergedAt),
  });
  for (const { photoId } of later) await placePhoto(draft, photoId);
}

export async function tellApart({ tx }: Draft, a: SubjectRow, b: SubjectRow): Promise<void> {
  if (a.id === b.id)
    throw new Refusal('conflict', 'same_subject', 'These two have already been merged. Split them instead.');
  await rejectFaces(tx, idsOf(await listFaces(tx, 'subjectId', [a.id])), b.id);
  await rejectFaces(tx, idsOf(await listFaces(tx, 'subjectId', [b.id])), a.id);
  for (const [one, other] of [
    [a, b],
    [b, a],
  ] as const) {
    if (one.takenFrom === other.id) await updateSubject(tx, one.id, { takenFrom: null });
    if (one.hiddenWith === other.id) await updateSubject(tx, one.id, { hidden: false, hiddenWith: null });
  }
}
