import { lookOf, placeFaces, samePeople } from '@gallery/vision';
import { type Draft, embedded, learnFaces, startSubject } from './draft';
import { hiddenLikeness } from './hiding';
import { assignFaces, deleteFaces, findFaces, findRejections, idsOf, updateFaces } from './repository/faces';
import { findMarkedSubjects } from './repository/subjects';
import { yieldingStrays } from './strays';

/**
 * Gives a subject to those faces of a photo that have none and have earned one. `takenFrom` is the subject that the
 * photographer has just taken the photo out of.
 */
export async function placePhoto(draft: Draft, photoId: string, takenFrom: string | null = null): Promise<void> {
  const { tx, eventId, revision } = draft;
  const all = await findFaces(tx, 'photoId', [photoId]);
  const faces = embedded(draft, all).filter(({ subjectId }) => !subjectId);
  if (faces.length === 0) return;

  const rejections = await findRejections(tx, idsOf(faces));
  const marked = await findMarkedSubjects(tx, eventId);
  const hasStrays = marked.some((subject) => subject.takenFrom);
  const toPlace = faces.map((face) => {
    const rejected = rejections.filter(({ faceId }) => faceId === face.id).map(({ subjectId }) => subjectId);
    const joinable = hasStrays ? samePeople(draft, [lookOf(face.embedding)]) : [];
    const open = joinable.filter(({ subjectId }) => !rejected.includes(subjectId));
    return { ...face, excluded: new Set([...rejected, ...yieldingStrays(draft, marked, open)]) };
  });
  const present = all.flatMap(({ subjectId, box }) => (subjectId && box ? [subjectId] : []));
  const placements = placeFaces(draft, toPlace, present);
  present.push(...placements.flatMap((placement) => (placement.kind === 'join' ? [placement.subjectId] : [])));

  const subjectOfFace = new Map<string, string>();
  for (const [index, placement] of placements.entries()) {
    if (placement.kind === 'wait') continue;
    const face = toPlace[index]!;
    const start = (): Promise<string> => {
      const hiddenWith = hiddenLikeness(draft, marked, lookOf(face.embedding), new Set([...face.excluded, ...present]));
      const isStray = takenFrom !== null && face.excluded.has(takenFrom);
      return startSubject(draft, { hidden: hiddenWith !== null, hiddenWith, takenFrom: isStray ? takenFrom : null });
    };
    const subjectId = placement.kind === 'join' ? placement.subjectId : await start();
    subjectOfFace.set(face.id, subjectId);
    await learnFaces(draft, subjectId, [face]);

    const faceless = all.find((other) => other.subjectId === subjectId);
    if (!faceless) continue;
    await deleteFaces(tx, [faceless.id]);
    await updateFaces(tx, [face.id], { confirmed: faceless.confirmed });
  }
  await assignFaces(tx, subjectOfFace, revision);
}
