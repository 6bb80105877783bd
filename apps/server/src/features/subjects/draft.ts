import { isGoodFace, type Look, lookOf, type Roster, withLooks } from '@gallery/vision';
import { publish } from '../../bus';
import type { Tx } from '../../db/tables';
import { decodeVector, encodeLooks } from './codec';
import { type FaceContext, type FaceIndex, indexAt } from './face-index';
import { findFaces } from './repository/faces';
import { nextRevision, nextSubjectNumber } from './repository/index-state';
import { insertSubject, updateSubject } from './repository/subjects';
import type { FaceRow, SubjectRow } from './tables';

/** One transaction's change to an event's subjects. It works on its own copy, so a rollback leaves nothing behind. */
export interface Draft extends Roster {
  tx: Tx;
  eventId: string;
  revision: number;
  model: string;
  erasures: number[];
  subjects: Map<string, readonly Look[]>;
  /** As they were when the draft was opened. */
  loose: FaceIndex['loose'];
  /** Subjects whose looks have changed, and that consolidation has yet to look at. */
  touched: Set<string>;
}

export type EmbeddedFace = Omit<FaceRow, 'embedding'> & { embedding: Float32Array };

/** Call it once in a transaction that holds the event's lock, before anything is written to subjects or faces. */
export async function openDraft(context: FaceContext, tx: Tx, eventId: string): Promise<Draft> {
  const { revision, generation, erasures } = await nextRevision(tx, eventId, context.embedder);
  const { subjects, loose, calibration } = await indexAt(context, tx, eventId, { revision: revision - 1, generation });
  await publish(tx, eventId, { type: 'changed', topic: 'subjects' });
  const model = context.embedder.version;
  return {
    tx,
    eventId,
    revision,
    model,
    erasures,
    calibration,
    loose,
    subjects: new Map(subjects),
    touched: new Set(),
  };
}

/** Those that the current model can compare. */
export function embedded({ model }: Draft, faces: FaceRow[]): EmbeddedFace[] {
  return faces.flatMap((face) =>
    face.embedding && face.model === model ? [{ ...face, embedding: decodeVector(face.embedding) }] : [],
  );
}

export async function startSubject(
  { tx, eventId, revision }: Draft,
  traits: Partial<Pick<SubjectRow, 'hidden' | 'curated' | 'hiddenWith' | 'takenFrom'>> = {},
): Promise<string> {
  return insertSubject(tx, { ...traits, eventId, revision, number: await nextSubjectNumber(tx, eventId) });
}

export async function saveLooks(draft: Draft, subjectId: string, looks: readonly Look[]): Promise<void> {
  const { tx, revision, subjects, touched } = draft;
  const model = looks.length > 0 ? draft.model : null;
  if (model) subjects.set(subjectId, looks);
  else subjects.delete(subjectId);
  touched.add(subjectId);
  await updateSubject(tx, subjectId, { looks: encodeLooks(looks), model, revision });
}

const looksOfGoodFaces = (faces: EmbeddedFace[]): Look[] =>
  faces.filter(isGoodFace).map(({ embedding }) => lookOf(embedding));

/** After the subject has gained these faces. */
export async function learnFaces(draft: Draft, subjectId: string, faces: EmbeddedFace[]): Promise<void> {
  const added = looksOfGoodFaces(faces);
  if (added.length === 0) return;
  await saveLooks(draft, subjectId, withLooks(draft.subjects.get(subjectId) ?? [], added, draft.calibration));
}

/** After the subject has lost a face. */
export async function relearnSubject(draft: Draft, subjectId: string): Promise<void> {
  const faces = embedded(draft, await findFaces(draft.tx, 'subjectId', [subjectId]));
  await saveLooks(draft, subjectId, withLooks([], looksOfGoodFaces(faces), draft.calibration));
}
