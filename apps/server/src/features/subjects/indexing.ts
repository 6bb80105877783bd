import { type FaceRecord, isGoodFace, lookOf, SAME_PERSON, sameness } from '@gallery/vision';
import type { Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import type { EventRow } from '../events/tables';
import { encodeVector } from './codec';
import { consolidate } from './consolidation';
import { type Draft, embedded, type EmbeddedFace, learnFaces, openDraft, relearnSubject } from './draft';
import { asErased, type ErasedPeople, erasedPeople } from './erased';
import type { FaceContext } from './face-index';
import { isCutOff, pairUp } from './pairing';
import { placePhoto } from './placement';
import { queueRefinement, queueReindex } from './queueing';
import { deleteFaces, ERASED, findFaces, insertFaces, leaveFraming, updateFaces } from './repository/faces';
import { awaitsAnalysis, isScanned, recordScan } from './repository/scans';
import { findSubject } from './repository/subjects';
import type { FaceRow, FacesTable } from './tables';

/** One face of more than this many hardly moves their centre. */
const SETTLED_FACES = 64;
const FACELESS = { box: null, embedding: null, appearance: null, model: null };

export interface IndexOptions {
  /** The photo now shows another cut of the picture, so a known face is no longer where it was. */
  reframed?: boolean;
}

/** What has become of a known face's place in the picture. */
type Framing = 'same' | 'moved' | 'cut-off';

function columnsOf({ box, quality, appeal, embedding, appearance, model }: FaceRecord): Updateable<FacesTable> {
  const vectors = {
    embedding: embedding && encodeVector(embedding),
    appearance: appearance ? encodeVector(appearance) : null,
  };
  return { box: JSON.stringify(box), quality, appeal, ...vectors, model };
}

/** Decided before anything is written, so that an erased person's embedding never reaches the database or its log. */
function columnsOfUnplaced(draft: Draft, erased: ErasedPeople, record: FaceRecord): Updateable<FacesTable> {
  const match = record.embedding && asErased(draft, erased, lookOf(record.embedding));
  return match ? { ...ERASED, ...match, box: JSON.stringify(record.box) } : columnsOf(record);
}

/** Learning a subject afresh reads all of its faces, so each repeated photo of a bride would cost more than the last. */
function swaysSubject({ subjects, calibration }: Draft, subjectId: string, face: EmbeddedFace): boolean {
  const settled = subjects.get(subjectId)?.filter(({ count }) => count > SETTLED_FACES) ?? [];
  return sameness([lookOf(face.embedding)], settled, calibration) < SAME_PERSON;
}

/** A face that is not found again takes its photo from the subject, unless it cannot be known to be gone. */
async function outlastsItsFace(draft: Draft, face: FaceRow, framing: Framing): Promise<boolean> {
  if (!face.subjectId || face.confirmed || !face.box) return face.subjectId !== null;
  if (framing !== 'same') return framing === 'moved';
  const { name, curated, hidden } = (await findSubject(draft.tx, draft.eventId, face.subjectId))!;
  return name !== null || curated || hidden;
}

/** A face that is found again keeps its id, its subject and its corrections. */
async function refreshFace(
  draft: Draft,
  face: FaceRow,
  changes: Updateable<FacesTable> | undefined,
  framing: Framing,
): Promise<void> {
  const { tx, revision } = draft;
  if (changes) await updateFaces(tx, [face.id], { ...changes, revision });
  else if (!(await outlastsItsFace(draft, face, framing))) await deleteFaces(tx, [face.id]);
  else if (framing !== 'same' || face.model !== draft.model)
    await updateFaces(tx, [face.id], { ...FACELESS, revision });
  if (!face.subjectId) return;
  const [learnt] = embedded(draft, [face]).filter(isGoodFace);
  if (!learnt) await learnFaces(draft, face.subjectId, embedded(draft, await findFaces(tx, 'id', [face.id])));
  else if (swaysSubject(draft, face.subjectId, learnt)) await relearnSubject(draft, face.subjectId);
}

/** Stores a photo's faces and gives them their subjects. It is safe to repeat, and needs the event's lock. */
export async function storeFaces(
  context: FaceContext,
  tx: Tx,
  event: EventRow,
  photoId: string,
  records: FaceRecord[],
  { reframed = false }: IndexOptions = {},
): Promise<void> {
  if (!event.faceMatching) return;
  await recordScan(tx, event.id, photoId, context.embedder.version);
  const known = (await findFaces(tx, 'photoId', [photoId])).filter(({ erasedFrom }) => !erasedFrom);
  if (known.length === 0 && records.length === 0) return;

  const draft = await openDraft(context, tx, event.id);
  const erased = await erasedPeople(context, tx, event.id, draft.erasures);
  const pairs = pairUp(draft, known, records, reframed);
  for (const face of known.filter((each) => !each.erased)) {
    const record = pairs.get(face);
    const changes = record && (face.subjectId ? columnsOf(record) : columnsOfUnplaced(draft, erased, record));
    await refreshFace(draft, face, changes, !reframed ? 'same' : isCutOff(face, pairs) ? 'cut-off' : 'moved');
  }
  const paired = new Set(pairs.values());
  const place = { eventId: event.id, photoId, revision: draft.revision };
  await insertFaces(
    tx,
    records
      .filter((each) => !paired.has(each))
      .map((each) => ({ ...columnsOfUnplaced(draft, erased, each), ...place })),
  );
  await placePhoto(draft, photoId);
  await consolidate(draft);
}

/** The photo path's step. `records` is null when the photo was analysed without an embedder. */
export async function indexPhoto(
  context: FaceContext & Pick<Context, 'jobs'>,
  tx: Tx,
  event: EventRow,
  photoId: string,
  records: FaceRecord[] | null,
  { reframed = false }: IndexOptions = {},
): Promise<void> {
  // The switch may have been turned either way while the photo was being analysed.
  if (reframed) await leaveFraming(tx, photoId, { keepBoxes: event.faceMatching && records !== null });
  if (!event.faceMatching) return;
  if (!records) return queueReindex(context.jobs, tx, event.id);

  // A quick reading must not replace a careful one of the same file.
  if (reframed || !(await isScanned(tx, photoId, context.embedder.version))) {
    await storeFaces(context, tx, event, photoId, records, { reframed });
  }
  if (!(await awaitsAnalysis(tx, event.id, photoId))) await queueRefinement(context.jobs, tx, event.id);
}
