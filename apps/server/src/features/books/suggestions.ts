import { setImmediate } from 'node:timers/promises';
import { isNearIdentical } from '@gallery/vision';
import type { Db } from '../../db/tables';
import { meritOf, pickBest, type Candidate } from './best';
import type { Suggest } from './picks';
import { facesByPhoto, findBookPhotos, findSignature, type BookFace, type BookPhoto } from './repository';

function candidateOf(photo: BookPhoto, faces: BookFace[], subjectIds: string[]): Candidate {
  const { id, capturedAt, scores, width, height, currentEditId, userOverride } = photo;
  const theirs = faces.filter((face) => face.width !== null && subjectIds.includes(face.subjectId ?? ''));
  // A portrait of a couple is only as good as the worse of the two faces.
  const appeal = theirs.length > 0 ? Math.min(...theirs.map((face) => face.appeal)) : null;
  return {
    id,
    time: capturedAt.getTime(),
    merit: meritOf({ scores, appeal, width, height, favoured: currentEditId !== null || userOverride }),
    subjectIds:
      subjectIds.length > 0 ? [] : faces.flatMap(({ subjectId, isHidden }) => (isHidden ? [] : (subjectId ?? []))),
  };
}

/** Culling compares frames within one burst; a book must not repeat a pose that was held for longer either. */
function duplicateTest(db: Db, photos: BookPhoto[]): (a: string, b: string) => Promise<boolean> {
  const bursts = new Map(photos.map(({ id, burstId }) => [id, burstId ?? id]));
  // Only the few photos that come close to being picked have their signature read.
  const signatures = new Map<string, Uint8Array | undefined>();
  async function signatureOf(id: string): Promise<Uint8Array | undefined> {
    if (!signatures.has(id)) {
      signatures.set(id, await findSignature(db, id));
      // The embedded database answers without returning to the event loop, where uploads are waiting.
      await setImmediate();
    }
    return signatures.get(id);
  }
  return async (a, b) => {
    if (bursts.get(a) === bursts.get(b)) return true;
    const [first, second] = [await signatureOf(a), await signatureOf(b)];
    return first !== undefined && second !== undefined && isNearIdentical(first, second);
  };
}

export function suggestFrom(db: Db, photoIds: string[], subjectIds: string[]): Suggest {
  return async ({ picked, dropped }, count) => {
    const photos = await findBookPhotos(db, photoIds);
    const faces = await facesByPhoto(db, photoIds);
    // What guests may not see goes into a book only by hand.
    const hidden = photos.filter((photo) => photo.hidden).map(({ id }) => id);
    return pickBest({
      candidates: photos.map((photo) => candidateOf(photo, faces.get(photo.id)!, subjectIds)),
      areNearDuplicates: duplicateTest(db, photos),
      excluded: new Set([...dropped, ...hidden]),
      picked,
      count,
    });
  };
}
