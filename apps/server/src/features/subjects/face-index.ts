import { calibrationAmong, type Look, lookOf, type Roster } from '@gallery/vision';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { decodeLooks, decodeVector } from './codec';
import {
  findIndexState,
  idsWithFaceData,
  looseFacesChangedSince,
  subjectsChangedSince,
} from './repository/index-state';
import type { IndexState } from './tables';

export type FaceContext = Pick<Context, 'db' | 'embedder' | 'store' | 'vision'>;
type Version = Pick<IndexState, 'revision' | 'generation'>;

/** One event's face data under the current model, as committed. A copy is never changed, only replaced. */
export interface FaceIndex extends Roster, Version {
  /** Faces that have no subject, by id. */
  loose: ReadonlyMap<string, Look>;
}

/** Copies leave memory soon after their last use, so that erased data does not linger in an idle process. */
export const KEPT = { max: 32, ttl: 10 * 60_000, ttlAutopurge: true, updateAgeOnGet: true };
const copiesByDatabase = new WeakMap<Db, LRUCache<string, FaceIndex>>();

function patched<T>(map: ReadonlyMap<string, T> | undefined, changes: [string, T | null][]): ReadonlyMap<string, T> {
  if (map && changes.every(([id, value]) => !value && !map.has(id))) return map;
  const next = new Map(map);
  for (const [id, value] of changes) {
    if (value) next.set(id, value);
    else next.delete(id);
  }
  return next;
}

/** Erasing leaves no changed row to read, and asking what is left costs far less than reading it all again. */
async function withoutErased(reader: Db, eventId: string, held: FaceIndex): Promise<FaceIndex> {
  const left = await idsWithFaceData(reader, eventId);
  const kept = <T>(map: ReadonlyMap<string, T>): Map<string, T> => new Map([...map].filter(([id]) => left.has(id)));
  return { ...held, subjects: kept(held.subjects), loose: kept(held.loose) };
}

/** Brings this process's copy up to that version, reading through `reader` only what has changed since. */
export async function indexAt(
  { db, embedder }: FaceContext,
  reader: Db,
  eventId: string,
  { revision, generation }: Version,
): Promise<FaceIndex> {
  const copies = copiesByDatabase.get(db) ?? new LRUCache<string, FaceIndex>(KEPT);
  copiesByDatabase.set(db, copies);
  const key = `${eventId} ${embedder.version}`;
  const held = copies.get(key);
  if (held?.generation === generation && held.revision >= revision) return held;

  const base = held && (held.generation === generation ? held : await withoutErased(reader, eventId, held));
  const changed = await subjectsChangedSince(reader, eventId, base?.revision ?? 0);
  const faces = await looseFacesChangedSince(reader, eventId, base?.revision ?? 0);
  const subjects = patched(
    base?.subjects,
    changed.map(({ id, looks, model }) => [id, looks && model === embedder.version ? decodeLooks(looks) : null]),
  );
  const index: FaceIndex = {
    revision,
    generation,
    calibration: calibrationAmong(subjects.values(), embedder.calibration),
    subjects,
    loose: patched(
      base?.loose,
      faces.map(({ id, embedding, model }) => [
        id,
        embedding && model === embedder.version ? lookOf(decodeVector(embedding)) : null,
      ]),
    ),
  };
  copies.set(key, index);
  return index;
}

/** For reading, outside a transaction. */
export async function readIndex(context: FaceContext, eventId: string): Promise<FaceIndex> {
  const state = await findIndexState(context.db, eventId);
  return indexAt(context, context.db, eventId, state ?? { revision: 0, generation: 0 });
}
