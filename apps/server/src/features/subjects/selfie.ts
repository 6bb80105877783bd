import { bestForSelfie, isFileFault, mayBeStrayOf } from '@gallery/vision';
import type { Context } from '../../context';
import { findEvent } from '../events/repository';
import { grantAccess, type SubjectGrant } from './access';
import { type FaceContext, readIndex } from './face-index';
import { pairsNotKeptApart, type SubjectPair } from './repository/subjects';

export type SelfieResult =
  | { outcome: 'match'; grant: SubjectGrant }
  | { outcome: 'no-match' | 'no-face' | 'several-faces' | 'unreadable' | 'matching-off' };

/** A hidden subject still competes, so that their selfie finds nobody, and not the next likest person. */
export async function matchEmbedding(
  context: FaceContext,
  eventId: string,
  embedding: Float32Array,
): Promise<SubjectGrant | null> {
  const index = await readIndex(context, eventId);
  const best = bestForSelfie(index, embedding);
  if (!best || !best.rivals.every((rival) => mayBeStrayOf(index, best.subjectId, rival))) return null;
  const ties = best.rivals.map((rival): SubjectPair => [best.subjectId, rival]);
  if ((await pairsNotKeptApart(context.db, ties)).length < ties.length) return null;

  const grant = await grantAccess(context.db, eventId, best.subjectId);
  // Had the subject been split since the index was read, this grant would outlive the split.
  const isUnchanged =
    (await readIndex(context, eventId)).subjects.get(best.subjectId) === index.subjects.get(best.subjectId);
  return isUnchanged ? grant : matchEmbedding(context, eventId, embedding);
}

/** The selfie and its embedding live only in this call: they reach no file, job, query or log. */
export async function matchSelfie(
  context: FaceContext & Pick<Context, 'vision'>,
  eventId: string,
  bytes: Uint8Array,
): Promise<SelfieResult> {
  const { db, vision, embedder } = context;
  if (!(await findEvent(db, eventId))?.faceMatching) return { outcome: 'matching-off' };
  const reading = await vision.run('readSelfie', { bytes, embedder }, 'interactive').catch((error: unknown) => {
    if (isFileFault(error)) return { outcome: 'unreadable' } as const;
    throw error;
  });
  if (reading.outcome !== 'face') return { outcome: reading.outcome };
  const grant = await matchEmbedding(context, eventId, reading.embedding);
  return grant ? { outcome: 'match', grant } : { outcome: 'no-match' };
}
