// People who were erased. Nothing of their faces is stored, so their looks are worked out again from the photos, in memory.
import {
  type FaceRecord,
  likeness,
  type Look,
  lookOf,
  MAYBE_SAME_PERSON,
  type Roster,
  SAME_PERSON,
  sameFaceOverlap,
  sameness,
  similarSubjects,
  isFileFault,
  withLooks,
} from '@gallery/vision';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/tables';
import { MissingFileError } from '../../store/media-store';
import type { FaceContext } from './face-index';
import { type ErasedFace, findErasedFaces } from './repository/faces';
import { findIndexState } from './repository/index-state';

/** Looks by erasure, which is the revision at which one person was erased. */
export type ErasedPeople = ReadonlyMap<number, readonly Look[]>;

/** So many of a person's largest faces are read again. */
const FACES_RECALLED = 8;
const KEPT = { max: 2000, ttl: 60 * 60_000, ttlAutopurge: true, updateAgeOnGet: true };
const recalledByDatabase = new WeakMap<Db, LRUCache<string, Promise<readonly Look[]>>>();

function recalled({ db }: FaceContext): LRUCache<string, Promise<readonly Look[]>> {
  if (!recalledByDatabase.has(db)) recalledByDatabase.set(db, new LRUCache(KEPT));
  return recalledByDatabase.get(db)!;
}

const keyOf = ({ embedder }: FaceContext, eventId: string, erasure: number): string =>
  `${eventId} ${erasure} ${embedder.version}`;

async function readAgain({ store, vision, embedder }: FaceContext, { sourceKey, box }: ErasedFace): Promise<Look[]> {
  const records = await store
    .withLocalFile(sourceKey, (source) => vision.run('readFaces', { source, embedder }, 'interactive'))
    .catch((error: unknown) => {
      if (error instanceof MissingFileError || isFileFault(error)) return [];
      throw error;
    });
  const overlap = (record: FaceRecord): number => sameFaceOverlap(box, record.box);
  const [found] = records.filter((record) => overlap(record) > 0).sort((a, b) => overlap(b) - overlap(a));
  return found?.embedding ? [lookOf(found.embedding)] : [];
}

/** Spares this process the reading, since it has the looks at hand. */
export function rememberErased(context: FaceContext, eventId: string, erasure: number, looks: readonly Look[]): void {
  if (looks.length > 0) recalled(context).set(keyOf(context, eventId, erasure), Promise.resolve(looks));
}

export async function erasedPeople(
  context: FaceContext,
  reader: Db,
  eventId: string,
  erasures: number[],
): Promise<ErasedPeople> {
  const held = recalled(context);
  const people = new Map<number, readonly Look[]>();
  for (const erasure of erasures) {
    const key = keyOf(context, eventId, erasure);
    if (!held.has(key)) {
      // Only the reading of pictures is shared: a transaction must never wait for another caller's query.
      const faces = await findErasedFaces(reader, eventId, erasure, FACES_RECALLED);
      const read = async (): Promise<Look[]> => {
        const looks = await Promise.all(faces.map((face) => readAgain(context, face)));
        return withLooks([], looks.flat(), context.embedder.calibration);
      };
      if (!held.has(key)) held.set(key, read());
    }
    const looks = await held.get(key)!.catch((error: unknown) => {
      held.delete(key);
      throw error;
    });
    people.set(erasure, looks);
  }
  return people;
}

/** Call it before a transaction that indexes faces, which would otherwise hold the event's lock through the reading. */
export async function recallErased(context: FaceContext, eventId: string): Promise<ErasedPeople> {
  const state = await findIndexState(context.db, eventId);
  return erasedPeople(context, context.db, eventId, state?.erasures ?? []);
}

/**
 * Whether a face is likelier an erased person's than anybody else's. `erasure` is given only when that is sure, so that
 * a doubtful face never shapes how the person is recalled.
 */
export function asErased(roster: Roster, people: ErasedPeople, look: Look): { erasure: number | null } | null {
  const face = [look];
  const [best] = [...people]
    .map(([erasure, looks]) => ({ erasure, looks, similarity: likeness(face, looks, roster.calibration) }))
    .sort((a, b) => b.similarity - a.similarity);
  if (!best || best.similarity < MAYBE_SAME_PERSON) return null;
  if (similarSubjects(roster, face, likeness, Math.max(best.similarity, SAME_PERSON)).length > 0) return null;
  return { erasure: sameness(face, best.looks, roster.calibration) >= SAME_PERSON ? best.erasure : null };
}
