// The photographer's answers to "Is this Ana?".
import type { FaceAnswers } from '@gallery/contract';
import { mergeSubjects } from './consolidation';
import { addToSubject, faceIn, subjectIn } from './corrections';
import type { Draft } from './draft';
import { listFaces, rejectFaces } from './repository/faces';
import { updateSubject } from './repository/subjects';
import type { FaceRow, SubjectRow } from './tables';

async function confirmFace(draft: Draft, subjectId: string, face: FaceRow): Promise<void> {
  const { tx } = draft;
  const others = await listFaces(tx, 'photoId', [face.photoId]);
  // Another answer has placed the person elsewhere in this photo.
  if (others.some((other) => other.id !== face.id && other.subjectId === subjectId && other.box)) return;
  const isLastOfStray =
    face.subjectId && face.subjectId !== subjectId && (await listFaces(tx, 'subjectId', [face.subjectId])).length === 1;
  // As a merge, so that a link to the stray leads on to the rest of that person's photos.
  if (isLastOfStray)
    await mergeSubjects(draft, await subjectIn(draft, subjectId), await subjectIn(draft, face.subjectId!));
  await addToSubject(draft, await subjectIn(draft, subjectId), {
    photoId: face.photoId,
    faceId: face.id,
    links: 'keep',
  });
}

export async function answerFaces(draft: Draft, subject: SubjectRow, { yes, no }: FaceAnswers): Promise<void> {
  for (const faceId of no) {
    const face = await faceIn(draft, faceId);
    if (face.subjectId !== subject.id) await rejectFaces(draft.tx, [face.id], subject.id);
  }
  if (yes.length > 0) await updateSubject(draft.tx, subject.id, { curated: true });
  for (const faceId of yes) await confirmFace(draft, subject.id, await faceIn(draft, faceId));
}
