import { isNearIdentical } from '@gallery/vision';
import type { Db } from '../../db/tables';
import { notFound } from '../../errors';
import { readInSteps } from '../photos/steps';
import { meritOf, pickBest, type Candidate } from './best';
import { findPeople } from './book-repository';
import { openShelf, type Shelf } from './open-book';
import type { Suggest } from './picks';
import {
  facesByPhoto,
  findBookPhotos,
  findSignature,
  peopleByPhoto,
  withheldPhotoIds,
  type BookFace,
  type BookPhoto,
} from './repository';

/** A portrait of a couple is only as good as the worse of the two faces. */
function appealOf(faces: BookFace[], subjectIds: string[]): number | null {
  const theirs = faces.filter((face) => face.width !== null && subjectIds.includes(face.subjectId ?? ''));
  return theirs.length > 0 ? Math.min(...theirs.map((face) => face.appeal)) : null;
}

function candidateOf(photo: BookPhoto, appeal: number | null, subjectIds: string[]): Candidate {
  const { id, capturedAt, scores, width, height, currentEditId, userOverride, shown } = photo;
  const favoured = currentEditId !== null || userOverride || shown === 'finished';
  return { id, time: capturedAt.getTime(), merit: meritOf({ scores, appeal, width, height, favoured }), subjectIds };
}

/** Culling compares frames within one burst; a book must not repeat a pose that was held for longer either. */
function duplicateTest(db: Db, photos: BookPhoto[]): (a: string, b: string) => Promise<boolean> {
  const bursts = new Map(photos.map(({ id, burstId }) => [id, burstId ?? id]));
  // Only the few photos that come close to being picked have their signature read.
  const signatures = new Map<string, Uint8Array | undefined>();
  async function signatureOf(id: string): Promise<Uint8Array | undefined> {
    if (!signatures.has(id)) signatures.set(id, await findSignature(db, id));
    return signatures.get(id);
  }
  return async (a, b) => {
    if (bursts.get(a) === bursts.get(b)) return true;
    const [first, second] = [await signatureOf(a), await signatureOf(b)];
    return first !== undefined && second !== undefined && isNearIdentical(first, second);
  };
}

export function suggestFrom(db: Db, shelf: Shelf, { includeHidden }: { includeHidden: boolean }): Suggest {
  const { eventId, subjectIds, keptIds } = shelf;
  return async ({ picked, dropped }, count) => {
    const photos = await readInSteps(keptIds, (some) => findBookPhotos(db, some));
    // A book of chosen people should show them well, and the whole event's should show everyone.
    const faces = subjectIds.length > 0 ? await facesByPhoto(db, keptIds) : null;
    const people = faces ? null : await peopleByPhoto(db, eventId);
    const withheld = includeHidden ? [] : await withheldPhotoIds(db, eventId, subjectIds);
    const others = shelf.photos.filter(({ isChoice }) => !isChoice).map(({ id }) => id);
    return pickBest({
      candidates: photos.map((photo) =>
        candidateOf(photo, faces && appealOf(faces.get(photo.id)!, subjectIds), people?.get(photo.id) ?? []),
      ),
      areNearDuplicates: duplicateTest(db, photos),
      excluded: new Set([...dropped, ...withheld, ...others]),
      picked,
      count,
    });
  };
}

/** A person's kept photos, the best of them first. */
export async function rankPhotos(db: Db, eventId: string, subjectId: string): Promise<string[]> {
  const people = await findPeople(db, eventId);
  if (!people.has(subjectId)) throw notFound('The subject');
  const { subjectIds, keptIds } = await openShelf(db, eventId, people, [subjectId], []);
  const faces = await facesByPhoto(db, keptIds);
  const photos = await readInSteps(keptIds, (some) => findBookPhotos(db, some));
  return photos
    .map((photo) => candidateOf(photo, appealOf(faces.get(photo.id)!, subjectIds), []))
    .sort((a, b) => b.merit - a.merit)
    .map(({ id }) => id);
}
