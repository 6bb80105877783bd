import { MATCH_SIMILARITY } from '@gallery/contract';
import {
  bestForSelfie,
  BUNDLED_EMBEDDER,
  CLEAR_LEAD,
  countFaces,
  type Embedder,
  isFileFault,
  likeness,
  type Look,
  MAYBE_SAME_PERSON,
  mayBeStrayOf,
  type Ranked,
  type Roster,
  selfieSimilarity,
} from '@gallery/vision';
import type { Db } from '../../db/tables';
import { findEvent } from '../events/repository';
import { grantAccess, type SubjectGrant } from './access';
import { recallErased } from './erased';
import { type FaceContext, readIndex } from './face-index';
import { findIndexState, modelsInUse } from './repository/index-state';
import {
  findMarkedSubjects,
  type MarkedSubject,
  pairsNotKeptApart,
  type SubjectPair,
  subjectsWithPhotos,
} from './repository/subjects';
import { STRAY_LEAD, yieldingStrays } from './strays';

interface ModelReading {
  embedder: Embedder;
  embedding: Float32Array;
}

export type SelfieReading =
  | { outcome: 'face'; embedding: Float32Array; model: string; earlier: ModelReading[] }
  | { outcome: 'no-face' | 'several-faces' | 'unreadable' | 'matching-off' };

export interface MatchOptions {
  /** The same selfie is tried again and again, and so has more chances of a wrong match. */
  standing?: boolean;
  /** During a change of model, the subjects that the new one has yet to reach are found with their old one. */
  earlier?: ModelReading[];
}

/** A subject this small may be a few odd photos of somebody who is known better. */
const FEW_FACES = 2;

/** Without the subjects that must not spoil a match: a slip's stray, and one whose photos have all been deleted. */
async function contenders(db: Db, index: Roster, marked: MarkedSubject[], embedding: Float32Array): Promise<Roster> {
  const ranked = [...index.subjects]
    .map(([subjectId, looks]): Ranked => ({
      subjectId,
      similarity: selfieSimilarity(embedding, looks, index.calibration),
    }))
    .filter(({ similarity }) => similarity >= MATCH_SIMILARITY - CLEAR_LEAD);
  if (ranked.length < 2) return index;
  const ids = ranked.map(({ subjectId }) => subjectId);
  const listed = await subjectsWithPhotos(db, ids);
  const bestListed = Math.max(
    ...ranked.filter(({ subjectId }) => listed.has(subjectId)).map((each) => each.similarity),
  );
  const emptied = ranked
    .filter(({ subjectId, similarity }) => !listed.has(subjectId) && similarity - bestListed < STRAY_LEAD)
    .map(({ subjectId }) => subjectId);
  const aside = new Set([...emptied, ...yieldingStrays(index, marked, ranked)]);
  return { ...index, subjects: new Map([...index.subjects].filter(([id]) => !aside.has(id))) };
}

/** `barred` is a hidden or erased person, whom no other model may find either. */
async function identify(
  context: FaceContext,
  eventId: string,
  embedding: Float32Array,
  options: MatchOptions,
): Promise<SubjectGrant | 'barred' | null> {
  const { db } = context;
  const index = await readIndex(context, eventId);
  const { subjects, calibration } = index;
  const marked = await findMarkedSubjects(db, eventId);
  const best = bestForSelfie(await contenders(db, index, marked, embedding), embedding, { repeated: options.standing });
  const bestLooks = (best && subjects.get(best.subjectId)) ?? [];

  function mayBe(looks: readonly Look[] = []): boolean {
    const similarity = selfieSimilarity(embedding, looks, calibration);
    if (similarity >= MATCH_SIMILARITY) return true;
    const isStray = countFaces(bestLooks) <= FEW_FACES && likeness(bestLooks, looks, calibration) >= MAYBE_SAME_PERSON;
    return isStray && similarity >= MAYBE_SAME_PERSON;
  }
  if ([...(await recallErased(context, eventId)).values()].some((looks) => mayBe(looks))) return 'barred';
  const hiddenIds = marked.filter(({ id, hidden }) => hidden && mayBe(subjects.get(id))).map(({ id }) => id);
  if (!best) return hiddenIds.length > 0 ? 'barred' : null;

  // A sister who stands beside the hidden person in a photo is somebody else, however alike they are.
  const withBest = (ids: string[]): SubjectPair[] => ids.map((id) => [best.subjectId, id]);
  const isTied = hiddenIds.some((id) => id === best.subjectId || best.rivals.includes(id));
  if (isTied || (await pairsNotKeptApart(db, withBest(hiddenIds))).length > 0) return 'barred';

  if (!best.rivals.every((rival) => mayBeStrayOf(index, best.subjectId, rival))) return null;
  if ((await pairsNotKeptApart(db, withBest(best.rivals))).length < best.rivals.length) return null;

  const grant = await grantAccess(db, eventId, best.subjectId);
  // Had the subject been split since the index was read, this grant would outlive the split.
  const isUnchanged = (await readIndex(context, eventId)).subjects.get(best.subjectId) === bestLooks;
  return isUnchanged ? grant : identify(context, eventId, embedding, options);
}

/** The selfie of somebody who is hidden or erased finds nobody: neither a stray photo of theirs nor the next likest. */
export async function matchEmbedding(
  context: FaceContext,
  eventId: string,
  embedding: Float32Array,
  options: MatchOptions = {},
): Promise<SubjectGrant | null> {
  const found: (SubjectGrant | 'barred' | null)[] = [];
  // The current model comes last, so that a subject who moves on to it meanwhile is not missed by both.
  for (const reading of [...(options.earlier ?? []), { embedder: context.embedder, embedding }]) {
    found.push(await identify({ ...context, embedder: reading.embedder }, eventId, reading.embedding, options));
  }
  const grants = found.filter((each) => each !== null && each !== 'barred');
  // Two models that name two people leave it in doubt.
  const isClear = !found.includes('barred') && new Set(grants.map(({ subjectId }) => subjectId)).size === 1;
  return isClear ? grants[0]! : null;
}

/** While it stays the same, so does the subject that an embedding matches. */
export async function faceRevision(db: Db, eventId: string): Promise<string> {
  const state = await findIndexState(db, eventId);
  return `${state?.generation ?? 0}.${state?.revision ?? 0}`;
}

async function earlierEmbedders({ db, embedder }: FaceContext, eventId: string): Promise<Embedder[]> {
  const models = await modelsInUse(db, eventId, embedder.version);
  if (models.length === 0) return [];
  const known = { ...(await findIndexState(db, eventId))?.embedders, [BUNDLED_EMBEDDER.version]: BUNDLED_EMBEDDER };
  return models.flatMap((model) => known[model] ?? []);
}

/** The selfie and its embedding reach no file, job, query or log. */
export async function readSelfie(
  context: FaceContext,
  eventId: string,
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<SelfieReading> {
  const { db, vision } = context;
  if (!(await findEvent(db, eventId))?.faceMatching) return { outcome: 'matching-off' };
  const read = (embedder: Embedder) => vision.run('readSelfie', { bytes, embedder }, 'selfie', signal);
  const reading = await read(context.embedder).catch((error: unknown) => {
    if (isFileFault(error)) return { outcome: 'unreadable' } as const;
    throw error;
  });
  if (reading.outcome !== 'face') return { outcome: reading.outcome };

  const earlier: ModelReading[] = [];
  for (const embedder of await earlierEmbedders(context, eventId)) {
    // The operator may have removed the old model's file.
    const again = await read(embedder).catch(() => signal?.throwIfAborted());
    if (again?.outcome === 'face') earlier.push({ embedder, embedding: again.embedding });
  }
  return { outcome: 'face', embedding: reading.embedding, model: context.embedder.version, earlier };
}
