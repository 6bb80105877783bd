import { isNearIdentical } from '@gallery/vision';
import type { Db } from '../../db/tables';
import { readInSteps } from '../photos/steps';
import { meritOf, pickBest, type Candidate } from './best';
import type { Suggest } from './picks';
import {
  facesByPhoto,
  findBookPhotos,
  findSignature,
  peopleByPhoto,
  type BookFace,
  type BookPhoto,
} from './repository';

/** A portrait of a couple is only as good as the worse of the two faces. */
function appealOf(faces: BookFace[], subjectIds: string[]): number | null {
  const theirs = faces.filter((face) => face.width !== null && subjectIds.includes(face.subjectId ?? ''));
  return theirs.length > 0 ? Math.min(...theirs.map((face) => face.appeal)) : null;
}

function candidateOf(photo: BookPhoto, appeal: number | null, subjectIds: string[]): Candidate {
  const { id, capturedAt, scores, width, height, currentEditId, userOverride } = photo;
  const favoured = currentEditId !== null || userOverride;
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

/** `photoIds` are in time order. */
export function suggestFrom(db: Db, eventId: string, photoIds: string[], subjectIds: string[]): Suggest {
  return async ({ picked, dropped }, count) => {
    const photos = await readInSteps(photoIds, (some) => findBookPhotos(db, some));
    // A book of chosen people should show them well, and the whole event's should show everyone.
    const faces = subjectIds.length > 0 ? await facesByPhoto(db, photoIds) : null;
    const people = faces ? null : await peopleByPhoto(db, eventId);
    // What guests may not see goes into a book only by hand.
    const hidden = photos.filter((photo) => photo.hidden).map(({ id }) => id);
    return pickBest({
      candidates: photos.map((photo) =>
        candidateOf(photo, faces && appealOf(faces.get(photo.id)!, subjectIds), people?.get(photo.id) ?? []),
      ),
      areNearDuplicates: duplicateTest(db, photos),
      excluded: new Set([...dropped, ...hidden]),
      picked,
      count,
    });
  };
}
