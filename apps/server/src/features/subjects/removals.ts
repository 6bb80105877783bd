// Taking photos out of a subject, and what that means for the links and matches that lead to it.
import type { LinkChoice } from '@gallery/contract';
import { likeness, SAME_PERSON } from '@gallery/vision';
import { Refusal } from '../../errors';
import { isAnyHeld, resolveAccess } from './access';
import { type Draft, relearnSubject } from './draft';
import { subjectLabel } from './label';
import { findGrants, findPartsWithoutFaces, findRemoval } from './repository/access';
import { type ListedFace, listFaces } from './repository/faces';
import { endAccess, findSubject, updateSubject } from './repository/subjects';
import type { EarlierAccess } from './tables';

/**
 * The subjects whose links may have been meant for the person who left. A link is the named person's, so the subject's own
 * is in doubt only when half of it goes at once, or when a face that guests may have matched is gone from it.
 */
async function inDoubt(draft: Draft, subjectId: string, leftCount: number, lostALook: boolean): Promise<string[]> {
  const { tx, eventId } = draft;
  if (leftCount >= (await listFaces(tx, 'subjectId', [subjectId])).length) return [subjectId];
  if (!lostALook) return [];
  for (const grant of await findGrants(tx, eventId, [subjectId])) {
    if (grant.isMatch && (await resolveAccess(tx, eventId, grant))) return [subjectId];
  }
  return findPartsWithoutFaces(tx, subjectId);
}

/** Refuses, and so undoes the whole correction, when a link that is in doubt was handed out and nobody has been asked. */
export async function afterLosingFaces(
  draft: Draft,
  subjectId: string,
  left: ListedFace[],
  links: LinkChoice | undefined,
): Promise<void> {
  const { tx, eventId, subjects, calibration } = draft;
  const before = subjects.get(subjectId) ?? [];
  await relearnSubject(draft, subjectId);
  if (links === 'keep' || left.length === 0) return;
  const lostALook = before.some((look) => likeness([look], subjects.get(subjectId) ?? [], calibration) < SAME_PERSON);
  const doubtful = await inDoubt(draft, subjectId, left.length, lostALook);
  if (doubtful.length === 0) return;
  if (!links && (await isAnyHeld(tx, eventId, doubtful))) {
    const label = subjectLabel((await findSubject(tx, eventId, subjectId))!);
    const message = `A private link or a Find Me match to ${label} may belong to the person you are taking out, who would then see only someone else’s photos.`;
    throw new Refusal('conflict', 'link_in_doubt', message);
  }

  const access: EarlierAccess[] = [];
  for (const id of doubtful) {
    const { accessEpoch, earlierEpochs } = (await findSubject(tx, eventId, id))!;
    access.push({ id, epochs: [...earlierEpochs, accessEpoch] });
    await endAccess(tx, 'id', id);
  }
  const photoIds = left.map(({ photoId }) => photoId);
  await updateSubject(tx, subjectId, { beforeRemoval: JSON.stringify({ photoIds, access }) });
}

/** Once every photo of a removal is back, so are the links that it ended. */
export async function afterRegainingPhotos({ tx, eventId }: Draft, subjectId: string): Promise<void> {
  const removal = await findRemoval(tx, subjectId);
  if (!removal) return;
  const present = new Set((await listFaces(tx, 'subjectId', [subjectId])).map(({ photoId }) => photoId));
  if (!removal.photoIds.every((id) => present.has(id))) return;
  for (const { id, epochs } of removal.access) {
    const subject = await findSubject(tx, eventId, id);
    if (subject) await updateSubject(tx, id, { earlierEpochs: [...epochs, ...subject.earlierEpochs] });
  }
  await updateSubject(tx, subjectId, { beforeRemoval: null });
}
