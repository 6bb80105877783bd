import { placeFaces } from '@gallery/vision';
import { type Draft, embedded, learnFaces, startSubject } from './draft';
import { assignFaces, deleteFaces, findFaces, findRejections, idsOf, updateFaces } from './repository/faces';

/** Gives a subject to those faces of a photo that have none and have earned one. */
export async function placePhoto(draft: Draft, photoId: string): Promise<void> {
  const { tx, revision } = draft;
  const all = await findFaces(tx, 'photoId', [photoId]);
  const faces = embedded(draft, all).filter(({ subjectId }) => !subjectId);
  if (faces.length === 0) return;

  const rejections = await findRejections(tx, idsOf(faces));
  const placements = placeFaces(
    draft,
    faces.map((face) => ({
      ...face,
      excluded: new Set(rejections.filter(({ faceId }) => faceId === face.id).map(({ subjectId }) => subjectId)),
    })),
    all.flatMap(({ subjectId, box }) => (subjectId && box ? [subjectId] : [])),
  );

  const subjectOfFace = new Map<string, string>();
  for (const [index, placement] of placements.entries()) {
    if (placement.kind === 'wait') continue;
    const face = faces[index]!;
    const subjectId = placement.kind === 'join' ? placement.subjectId : await startSubject(draft);
    subjectOfFace.set(face.id, subjectId);
    await learnFaces(draft, subjectId, [face]);

    const addedByHand = all.find((other) => other.subjectId === subjectId);
    if (!addedByHand) continue;
    await deleteFaces(tx, [addedByHand.id]);
    await updateFaces(tx, [face.id], { confirmed: true });
  }
  await assignFaces(tx, subjectOfFace, revision);
}
