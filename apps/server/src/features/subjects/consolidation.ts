import {
  countFaces,
  isGoodFace,
  type Look,
  POOR_FACE_JOINS,
  SAME_PERSON,
  sameness,
  samePeople,
  strangersAmong,
  withLooks,
} from '@gallery/vision';
import { type Draft, embedded, relearnSubject, saveLooks, startSubject } from './draft';
import { showLookAlikes } from './hiding';
import { placePhoto } from './placement';
import { awaitsModel, findFaces, idsOf, listFaces, moveAllFaces, releaseFaces, updateFaces } from './repository/faces';
import {
  endAccess,
  findSubject,
  moveMarks,
  pairsNotKeptApart,
  type SubjectPair,
  updateSubject,
} from './repository/subjects';
import type { SubjectRow } from './tables';

/** A young subject changes with every face. After that it is looked over only each time that it doubles. */
const YOUNG_FACES = 16;
const REGROUPED_FACES = { min: 3, max: 64 };
/** One later face cannot have drawn its own person's selfie to the subject, so its leaving ends no link. */
const FOUNDING_FACES = 3;

const isDueForReview = (faceCount: number): boolean =>
  faceCount <= YOUNG_FACES || Number.isInteger(Math.log2(faceCount));

/** The first keeps its id and number. Whatever the photographer said about either holds for both. */
export async function mergeSubjects(draft: Draft, into: SubjectRow, from: SubjectRow): Promise<void> {
  const { tx, subjects, revision, calibration } = draft;
  await moveAllFaces(tx, from.id, into.id, revision);
  const accessEpoch = into.accessEpoch + 1;
  // The server's guess that one of them is a hidden person does not hide somebody who was visible.
  const isHidden = (one: SubjectRow, other: SubjectRow): boolean => one.hidden && (!one.hiddenWith || other.hidden);
  const hidden = isHidden(into, from) || isHidden(from, into);
  await updateSubject(tx, from.id, { mergedInto: into.id, mergedAtEpoch: accessEpoch, name: null, beforeMerge: null });
  await updateSubject(tx, into.id, {
    accessEpoch,
    earlierEpochs: [...into.earlierEpochs, into.accessEpoch],
    beforeRemoval: null,
    name: into.name ?? from.name,
    coverPhotoId: into.coverPhotoId ?? from.coverPhotoId,
    hidden,
    hiddenWith: from.hiddenWith && into.hiddenWith,
    takenFrom: from.takenFrom && into.takenFrom,
    curated: into.curated || from.curated,
  });
  await moveMarks(tx, draft.eventId, from.id, into.id);
  await saveLooks(draft, into.id, withLooks(subjects.get(into.id) ?? [], subjects.get(from.id) ?? [], calibration));
  await saveLooks(draft, from.id, []);
}

/** A named subject outlasts a nameless one, then one that the photographer has put together, then the older. */
const bySeniority = (a: SubjectRow, b: SubjectRow): number =>
  Number(!a.name) - Number(!b.name) || Number(!a.curated) - Number(!b.curated) || a.number - b.number;

/** Merges the first of these pairs that nothing speaks against, and returns the subject that it has become. */
export async function joinSubjects(
  draft: Draft,
  pairs: SubjectPair[],
  { inferred = false } = {},
): Promise<string | null> {
  const { tx, eventId } = draft;
  for (const [a, b] of await pairsNotKeptApart(tx, pairs)) {
    // Halfway through a re-index, one chance likeness would merge two whole galleries.
    if (await awaitsModel(tx, [a, b], draft.model)) continue;
    const both = [(await findSubject(tx, eventId, a))!, (await findSubject(tx, eventId, b))!];
    const [into, from] = both.sort(bySeniority) as [SubjectRow, SubjectRow];
    if (from.name && from.name !== into.name) continue;
    if (inferred) {
      const [ofA, ofB] = [await listFaces(tx, 'subjectId', [a]), await listFaces(tx, 'subjectId', [b])];
      await updateFaces(tx, idsOf(ofA.length < ofB.length ? ofA : ofB), { inferred });
    }
    await mergeSubjects(draft, into, from);
    return into.id;
  }
  return null;
}

/** One odd face that a gallery has taken in must not bring another whole gallery after it. */
function restsOnOddFace({ calibration }: Draft, a: readonly Look[], b: readonly Look[]): boolean {
  const usual = (looks: readonly Look[]): readonly Look[] =>
    countFaces(looks) > looks.length ? looks.filter(({ count }) => count > 1) : looks;
  return Math.min(countFaces(a), countFaces(b)) > 1 && sameness(usual(a), usual(b), calibration) < SAME_PERSON;
}

/** Joins the subject with the likest other that is the same person. */
function healSplit(draft: Draft, subjectId: string, looks: readonly Look[]): Promise<string | null> {
  const others = samePeople(draft, looks)
    .map((other) => other.subjectId)
    .filter((id) => id !== subjectId && !restsOnOddFace(draft, looks, draft.subjects.get(id)!));
  return joinSubjects(
    draft,
    others.map((id) => [subjectId, id]),
  );
}

/** Takes apart strangers who were joined on their first photos, unless the photographer has vouched for the subject. */
async function undoWrongJoin(draft: Draft, subjectId: string): Promise<boolean> {
  const { tx, eventId, revision, calibration } = draft;
  const faces = embedded(draft, await findFaces(tx, 'subjectId', [subjectId]));
  const good = faces.filter(isGoodFace);
  const strangers = strangersAmong(good, calibration);
  if (strangers.length === 0) return false;
  const { name, curated, hidden, hiddenWith } = (await findSubject(tx, eventId, subjectId))!;
  if (name || curated || (await awaitsModel(tx, [subjectId], draft.model))) return false;

  for (const group of strangers) {
    const newId = await startSubject(draft, { hidden, hiddenWith });
    await updateFaces(tx, idsOf(group), { subjectId: newId, inferred: false, revision });
    await relearnSubject(draft, newId);
  }
  await relearnSubject(draft, subjectId);
  if (strangers.every(([face, ...more]) => more.length === 0 && good.indexOf(face!) >= FOUNDING_FACES)) return true;

  // Nobody knows which of the two a link was given to, or which of them a poor or inferred face shows.
  await endAccess(tx, 'id', subjectId);
  const parted = strangers.flat();
  const doubtful = faces.filter((face) => !parted.includes(face) && (face.inferred || !isGoodFace(face)));
  await releaseFaces(tx, idsOf(doubtful), revision);
  await relearnSubject(draft, subjectId);
  for (const { photoId } of doubtful) await placePhoto(draft, photoId);
  return true;
}

/** Poor faces that came before their subject existed, or before it was known well enough. */
async function adoptLooseFaces(draft: Draft, looks: readonly Look[]): Promise<void> {
  const likely: string[] = [];
  for (const [faceId, face] of draft.loose) {
    if (sameness([face], looks, draft.calibration) >= POOR_FACE_JOINS) likely.push(faceId);
  }
  if (likely.length === 0) return;
  const faces = await listFaces(draft.tx, 'id', likely);
  for (const { photoId, subjectId } of faces) if (!subjectId) await placePhoto(draft, photoId);
}

/**
 * Runs in the transaction that changed the subjects, so they are already consolidated when a photo counts as analysed.
 * Only a touched subject can have come nearer to another, so this equals a pass over the whole event.
 */
export async function consolidate(draft: Draft): Promise<void> {
  const { touched, subjects } = draft;
  const changedIds = new Set(touched);
  const regrouped = new Set<string>();
  const merged = new Set<string | null>();
  // A set's iterator also visits what is added meanwhile.
  for (const subjectId of touched) {
    touched.delete(subjectId);
    const looks = subjects.get(subjectId);
    if (!looks) continue;

    const survivor = await healSplit(draft, subjectId, looks);
    merged.add(survivor);
    const faceCount = countFaces(looks);
    if (survivor || !(merged.has(subjectId) || isDueForReview(faceCount))) continue;

    // Once each, and never straight after a merge, so that the two steps cannot undo each other for ever.
    const isRegrouped = faceCount >= REGROUPED_FACES.min && faceCount <= REGROUPED_FACES.max;
    if (isRegrouped && !regrouped.has(subjectId) && !merged.has(subjectId)) {
      regrouped.add(subjectId);
      if (await undoWrongJoin(draft, subjectId)) continue;
    }
    await adoptLooseFaces(draft, looks);
  }
  if (changedIds.size > 0) await showLookAlikes(draft, changedIds);
}
