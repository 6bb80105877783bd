import { type FaceRecord, isGoodFace, lookOf, SAME_PERSON, sameFaceOverlap, sameness } from '@gallery/vision';
import type { Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import type { EventRow } from '../events/tables';
import { encodeVector } from './codec';
import { consolidate } from './consolidation';
import { type Draft, embedded, type EmbeddedFace, learnFaces, openDraft, relearnSubject } from './draft';
import type { FaceContext } from './face-index';
import { placePhoto } from './placement';
import { queueReindex } from './queueing';
import { deleteFaces, findFaces, insertFaces, updateFaces } from './repository/faces';
import { recordScan } from './repository/scans';
import type { FaceRow, FacesTable } from './tables';

/** One face of more than this many hardly moves their centre. */
const SETTLED_FACES = 64;

function columnsOf({ box, quality, appeal, embedding, model }: FaceRecord): Updateable<FacesTable> {
  return { box: JSON.stringify(box), quality, appeal, embedding: embedding && encodeVector(embedding), model };
}

/** Takes out of `records` the one that shows the same face as the row. */
function takeRecordFor({ box }: FaceRow, records: FaceRecord[]): FaceRecord | undefined {
  const overlaps = records.map((record) => (box ? sameFaceOverlap(box, record.box) : 0));
  const best = Math.max(0, ...overlaps);
  return best > 0 ? records.splice(overlaps.indexOf(best), 1)[0] : undefined;
}

/** Learning a subject afresh reads all of its faces, so each repeated photo of a bride would cost more than the last. */
function swaysSubject({ subjects, calibration }: Draft, subjectId: string, face: EmbeddedFace): boolean {
  const settled = subjects.get(subjectId)?.filter(({ count }) => count > SETTLED_FACES) ?? [];
  return sameness([lookOf(face.embedding)], settled, calibration) < SAME_PERSON;
}

/** A face that is found again keeps its id, its subject and its corrections. An erased one stays erased. */
async function refreshFace(draft: Draft, face: FaceRow, record: FaceRecord | undefined): Promise<void> {
  const { tx, revision } = draft;
  if (face.erased) return;
  if (!record && !face.confirmed) await deleteFaces(tx, [face.id]);
  const changes = record ? columnsOf(record) : { box: null, embedding: null, model: null };
  await updateFaces(tx, [face.id], { ...changes, revision });
  if (!face.subjectId) return;
  const [learnt] = embedded(draft, [face]).filter(isGoodFace);
  if (!learnt) await learnFaces(draft, face.subjectId, embedded(draft, await findFaces(tx, 'id', [face.id])));
  else if (swaysSubject(draft, face.subjectId, learnt)) await relearnSubject(draft, face.subjectId);
}

/**
 * Stores a photo's faces and gives them their subjects. It is safe to repeat, and needs the event's lock. `records` is
 * null when the photo was analysed without an embedder.
 */
export async function indexPhoto(
  context: FaceContext & Pick<Context, 'jobs'>,
  tx: Tx,
  event: EventRow,
  photoId: string,
  records: FaceRecord[] | null,
): Promise<void> {
  // The switch may have been turned either way while the photo was being analysed.
  if (!event.faceMatching) return;
  if (!records) return queueReindex(context.jobs, tx, event.id);

  await recordScan(tx, event.id, photoId, context.embedder.version);
  const known = await findFaces(tx, 'photoId', [photoId]);
  if (known.length === 0 && records.length === 0) return;

  const draft = await openDraft(context, tx, event.id);
  const unmatched = [...records];
  for (const face of known) await refreshFace(draft, face, takeRecordFor(face, unmatched));
  await insertFaces(
    tx,
    unmatched.map((record) => ({ ...columnsOf(record), eventId: event.id, photoId, revision: draft.revision })),
  );
  await placePhoto(draft, photoId);
  await consolidate(draft);
}
