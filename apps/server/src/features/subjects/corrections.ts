import type { SubjectPatch } from '@gallery/contract';
import { countFaces, likeness, MAYBE_SAME_PERSON, SAME_PERSON } from '@gallery/vision';
import { Refusal, notFound } from '../../errors';
import { inEvent } from '../events/repository';
import { findPhoto } from '../photos/repository';
import { consolidate } from './consolidation';
import { type Draft, embedded, learnFaces, openDraft, relearnSubject, startSubject } from './draft';
import type { FaceContext } from './face-index';
import { subjectLabel } from './label';
import { placePhoto } from './placement';
import {
  deleteFaces,
  findFaces,
  forgetOwnRejections,
  idsOf,
  insertFaces,
  type ListedFace,
  listFaces,
  rejectFaces,
  releaseFaces,
  updateFaces,
} from './repository/faces';
import { nextGeneration } from './repository/index-state';
import { deleteSubject, endAccess, findCurrentSubject, updateSubject } from './repository/subjects';
import type { FaceRow, SubjectRow } from './tables';

/** Several faces that were this much of a subject may have drawn their own person's selfie to it. */
const PARTING_SHARE = 0.25;

/** Runs one of the photographer's corrections under the event's lock. */
export function correct<T>(context: FaceContext, eventId: string, work: (draft: Draft) => Promise<T>): Promise<T> {
  return inEvent(context.db, eventId, async (tx) => {
    const draft = await openDraft(context, tx, eventId);
    const result = await work(draft);
    await consolidate(draft);
    return result;
  });
}

export async function subjectIn({ tx, eventId }: Draft, subjectId: string): Promise<SubjectRow> {
  const subject = await findCurrentSubject(tx, eventId, subjectId);
  if (!subject) throw notFound('The subject');
  return subject;
}

async function faceIn({ tx, eventId }: Draft, faceId: string): Promise<FaceRow> {
  const [face] = await findFaces(tx, 'id', [faceId]);
  if (face?.eventId !== eventId || face.erased) throw notFound('The face');
  return face;
}

/** The subject's faces in those photos, and its others. */
async function divideFaces(
  { tx }: Draft,
  subject: SubjectRow,
  photoIds: string[],
): Promise<[ListedFace[], ListedFace[]]> {
  const chosen = new Set(photoIds);
  const faces = await listFaces(tx, 'subjectId', [subject.id]);
  return [faces.filter(({ photoId }) => chosen.has(photoId)), faces.filter(({ photoId }) => !chosen.has(photoId))];
}

export async function changeSubject(draft: Draft, subject: SubjectRow, patch: SubjectPatch): Promise<void> {
  const { label, hidden = subject.hidden, coverPhotoId } = patch;
  if (coverPhotoId && (await divideFaces(draft, subject, [coverPhotoId]))[0].length === 0) {
    throw new Refusal('invalid', 'not_in_subject', 'The cover must be one of the photos of this person.');
  }
  // A form that sends "Subject 3" back unchanged has not named anybody.
  const isNameless = label === '' || label === subjectLabel({ ...subject, name: null });
  await updateSubject(draft.tx, subject.id, { name: isNameless ? null : label, hidden, coverPhotoId });
  if (hidden !== subject.hidden) await endAccess(draft.tx, 'id', subject.id);
}

/** Returns the new subject's id. */
export async function splitOff(draft: Draft, subject: SubjectRow, photoIds: string[]): Promise<string> {
  const { tx, revision } = draft;
  const [leaving, staying] = await divideFaces(draft, subject, photoIds);
  if (leaving.length === 0 || staying.length === 0) {
    throw new Refusal('invalid', 'nothing_to_split', 'Choose some of the photos of this person, but not all of them.');
  }
  const newId = await startSubject(draft, { hidden: subject.hidden, curated: true });
  await updateFaces(tx, idsOf(leaving), { subjectId: newId, confirmed: true, revision });
  await rejectFaces(tx, idsOf(leaving), subject.id);
  await rejectFaces(tx, idsOf(staying), newId);
  await endAccess(tx, 'id', subject.id);
  for (const id of [subject.id, newId]) await relearnSubject(draft, id);
  return newId;
}

/** When a person leaves, and not just stray photos, a link may be theirs and would show them only someone else. */
async function afterLosingFaces(draft: Draft, subjectId: string): Promise<void> {
  const before = draft.subjects.get(subjectId) ?? [];
  await relearnSubject(draft, subjectId);
  const after = draft.subjects.get(subjectId) ?? [];
  const lost = countFaces(before) - countFaces(after);
  const lostALook = before.some((look) => likeness([look], after, draft.calibration) < SAME_PERSON);
  if (lostALook || (lost > 1 && lost >= PARTING_SHARE * countFaces(before))) await endAccess(draft.tx, 'id', subjectId);
}

/** A good face goes on to another subject or starts its own, which then draws that person's later photos. */
export async function removePhotos(draft: Draft, subject: SubjectRow, photoIds: string[]): Promise<void> {
  const [leaving] = await divideFaces(draft, subject, photoIds);
  await rejectFaces(draft.tx, idsOf(leaving), subject.id);
  await releaseFaces(draft.tx, idsOf(leaving), draft.revision);
  await afterLosingFaces(draft, subject.id);
  for (const { photoId } of leaving) await placePhoto(draft, photoId);
}

async function giveFace(draft: Draft, subjectId: string, face: FaceRow): Promise<void> {
  const { tx, revision } = draft;
  await updateFaces(tx, [face.id], { subjectId, confirmed: true, revision });
  if (face.subjectId === subjectId) return;
  await forgetOwnRejections(tx, subjectId);
  await learnFaces(draft, subjectId, embedded(draft, [face]));
  if (!face.subjectId) return;
  await rejectFaces(tx, [face.id], face.subjectId);
  await afterLosingFaces(draft, face.subjectId);
}

export async function addToSubject(
  draft: Draft,
  subject: SubjectRow,
  { photoId, faceId }: { photoId: string; faceId?: string },
): Promise<void> {
  const { tx, eventId, revision } = draft;
  const face = faceId ? await faceIn(draft, faceId) : undefined;
  if ((await findPhoto(tx, photoId))?.eventId !== eventId) throw notFound('The photo');
  if (face && face.photoId !== photoId) throw notFound('The face');
  await updateSubject(tx, subject.id, { curated: true });

  const present = (await listFaces(tx, 'photoId', [photoId])).find(({ subjectId }) => subjectId === subject.id);
  if (!face) {
    if (!present) await insertFaces(tx, [{ eventId, photoId, subjectId: subject.id, confirmed: true, revision }]);
    return;
  }
  if (present && present.id !== face.id) {
    const message = `Another face in this photo is already ${subjectLabel(subject)}. Mark it "Not this person" first.`;
    if (present.box) throw new Refusal('conflict', 'already_in_photo', message);
    await deleteFaces(tx, [present.id]);
  }
  await giveFace(draft, subject.id, face);
}

/** Returns the new subject's id. */
export async function startFromFace(draft: Draft, faceId: string): Promise<string> {
  const face = await faceIn(draft, faceId);
  const subjectId = await startSubject(draft, { curated: true });
  await giveFace(draft, subjectId, face);
  return subjectId;
}

/** Also erases the faces without a subject that may be this person's. */
export async function eraseSubject(draft: Draft, subject: SubjectRow): Promise<void> {
  const { tx, eventId, revision, subjects, loose, calibration } = draft;
  const looks = subjects.get(subject.id) ?? [];
  const probable = [...loose].filter(([, face]) => likeness([face], looks, calibration) >= MAYBE_SAME_PERSON);
  const faces = await listFaces(tx, 'subjectId', [subject.id]);
  await deleteFaces(tx, idsOf(faces.filter(({ box }) => !box)));
  const blank = { subjectId: null, embedding: null, model: null, quality: 0, appeal: 0, confirmed: false };
  await updateFaces(tx, [...idsOf(faces), ...probable.map(([id]) => id)], { ...blank, erased: true, revision });
  await deleteSubject(tx, subject.id);
  await nextGeneration(tx, eventId);
}
