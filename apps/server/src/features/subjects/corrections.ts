import type { LinkChoice, SubjectPatch } from '@gallery/contract';
import { likeness, MAYBE_SAME_PERSON } from '@gallery/vision';
import { Refusal, notFound } from '../../errors';
import { inEvent } from '../events/repository';
import { findPhoto } from '../photos/repository';
import { consolidate } from './consolidation';
import { type Draft, embedded, learnFaces, openDraft, relearnSubject, startSubject } from './draft';
import { rememberErased } from './erased';
import type { FaceContext } from './face-index';
import { hiddenWith, hideStrays } from './hiding';
import { subjectLabel } from './label';
import { placePhoto } from './placement';
import { afterLosingFaces, afterRegainingPhotos } from './removals';
import {
  deleteFaces,
  ERASED,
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
import { recordErasure } from './repository/index-state';
import { deleteSubject, endAccess, findCurrentSubject, updateSubject } from './repository/subjects';
import type { FaceRow, SubjectRow } from './tables';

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

/** For a change that was meant for one person, and must not reach another whom they have since been merged with. */
export async function unmergedSubjectIn(draft: Draft, subjectId: string): Promise<SubjectRow> {
  const subject = await subjectIn(draft, subjectId);
  if (subject.id !== subjectId && (subject.name || subject.curated)) {
    const message = `This subject has since been merged into ${subjectLabel(subject)}. Nothing was changed.`;
    throw new Refusal('conflict', 'merged_since', message);
  }
  return subject;
}

export async function faceIn({ tx, eventId }: Draft, faceId: string): Promise<FaceRow> {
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
  const { label, ifLabel, hidden = subject.hidden, coverPhotoId } = patch;
  if (ifLabel !== undefined && subject.name !== null && ifLabel !== subject.name) {
    throw new Refusal('conflict', 'renamed_since', `This subject is now called ${subject.name}. Nothing was changed.`);
  }
  if (coverPhotoId && (await divideFaces(draft, subject, [coverPhotoId]))[0].length === 0) {
    throw new Refusal('invalid', 'not_in_subject', 'The cover must be one of the photos of this person.');
  }
  // A form that sends "Subject 3" back unchanged has not named anybody.
  const isNameless = label === '' || label === subjectLabel({ ...subject, name: null });
  await updateSubject(draft.tx, subject.id, { name: isNameless ? null : label, hidden, coverPhotoId });
  if (patch.hidden !== undefined) await updateSubject(draft.tx, subject.id, { hiddenWith: null });
  if (hidden === subject.hidden) return;
  await endAccess(draft.tx, 'id', subject.id);
  if (hidden) return hideStrays(draft, subject.id);
  for (const id of await hiddenWith(draft, subject.id)) await updateSubject(draft.tx, id, { hidden, hiddenWith: null });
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
  await updateSubject(tx, subject.id, { beforeMerge: null });
  for (const id of [subject.id, newId]) await relearnSubject(draft, id);
  return newId;
}

/** A good face goes on to another subject or starts its own, which then draws that person's later photos. */
export async function removePhotos(
  draft: Draft,
  subject: SubjectRow,
  photoIds: string[],
  links?: LinkChoice,
): Promise<void> {
  const [leaving] = await divideFaces(draft, subject, photoIds);
  await rejectFaces(draft.tx, idsOf(leaving), subject.id);
  await releaseFaces(draft.tx, idsOf(leaving), draft.revision);
  await afterLosingFaces(draft, subject.id, leaving, links);
  for (const { photoId } of leaving) await placePhoto(draft, photoId, subject.id);
}

async function giveFace(draft: Draft, subjectId: string, face: FaceRow, links?: LinkChoice): Promise<void> {
  const { tx, revision } = draft;
  await updateFaces(tx, [face.id], { subjectId, confirmed: true, revision });
  if (face.subjectId === subjectId) return;
  await forgetOwnRejections(tx, subjectId);
  await learnFaces(draft, subjectId, embedded(draft, [face]));
  if (!face.subjectId) return;
  await rejectFaces(tx, [face.id], face.subjectId);
  await afterLosingFaces(draft, face.subjectId, [face], links);
}

export async function addToSubject(
  draft: Draft,
  subject: SubjectRow,
  { photoId, faceId, links }: { photoId: string; faceId?: string; links?: LinkChoice },
): Promise<void> {
  const { tx, eventId, revision } = draft;
  const face = faceId ? await faceIn(draft, faceId) : undefined;
  if ((await findPhoto(tx, photoId))?.eventId !== eventId) throw notFound('The photo');
  if (face && face.photoId !== photoId) throw notFound('The face');
  await updateSubject(tx, subject.id, { curated: true });

  const present = (await listFaces(tx, 'photoId', [photoId])).find(({ subjectId }) => subjectId === subject.id);
  if (!face) {
    if (!present) await insertFaces(tx, [{ eventId, photoId, subjectId: subject.id, confirmed: true, revision }]);
    return afterRegainingPhotos(draft, subject.id);
  }
  if (present && present.id !== face.id) {
    const message = `Another face in this photo is already ${subjectLabel(subject)}. Mark it "Not this person" first.`;
    if (present.box) throw new Refusal('conflict', 'already_in_photo', message);
    await deleteFaces(tx, [present.id]);
  }
  await giveFace(draft, subject.id, face, links);
  await afterRegainingPhotos(draft, subject.id);
}

/** Returns the new subject's id. */
export async function startFromFace(draft: Draft, faceId: string, links?: LinkChoice): Promise<string> {
  const face = await faceIn(draft, faceId);
  const subjectId = await startSubject(draft, { curated: true });
  await giveFace(draft, subjectId, face, links);
  return subjectId;
}

/** Also erases what is probably this person: faces without a subject, and the subjects that were hidden with them. */
export async function eraseSubject(context: FaceContext, draft: Draft, subject: SubjectRow): Promise<void> {
  const { tx, eventId, revision, subjects, loose, calibration } = draft;
  await hideStrays(draft, subject.id);
  const subjectIds = [subject.id, ...(await hiddenWith(draft, subject.id))];
  const looks = subjectIds.flatMap((id) => subjects.get(id) ?? []);
  const probable = [...loose].filter(([, face]) => likeness([face], looks, calibration) >= MAYBE_SAME_PERSON);
  const faces = await listFaces(tx, 'subjectId', subjectIds);
  await deleteFaces(tx, idsOf(faces.filter(({ box }) => !box)));
  await updateFaces(tx, idsOf(faces), { ...ERASED, erasure: revision, revision });
  await updateFaces(
    tx,
    probable.map(([id]) => id),
    { ...ERASED, revision },
  );
  for (const id of subjectIds) await deleteSubject(tx, id);
  await recordErasure(tx, eventId, revision);
  rememberErased(context, eventId, revision, looks);
}
