import type { EventFace, Roster } from '@gallery/vision';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/tables';
import { readInSteps } from '../photos/steps';
import { decodeVector } from './codec';
import { type FaceContext, KEPT, readIndex } from './face-index';
import { findFaceReadings, findPlacedFaces } from './repository/event-faces';

type Readings = Map<string, Pick<EventFace, 'quality' | 'embedding' | 'appearance'> & { revision: number }>;

const readingsByDatabase = new WeakMap<Db, LRUCache<string, Promise<Readings>>>();

/** Only the vectors that have changed are read again. An earlier read that is still under way is waited for. */
async function refreshed(
  { db, embedder }: FaceContext,
  faces: { id: string; revision: number }[],
  earlier?: Promise<Readings>,
): Promise<Readings> {
  const held = await earlier?.catch(() => undefined);
  const readings: Readings = new Map();
  for (const { id, revision } of faces) if (held?.get(id)?.revision === revision) readings.set(id, held.get(id)!);
  const unread = faces.map(({ id }) => id).filter((id) => !readings.has(id));
  const rows = await readInSteps(unread, (some) => findFaceReadings(db, some, embedder.version));
  for (const { id, embedding, appearance, ...rest } of rows) {
    readings.set(id, {
      ...rest,
      embedding: decodeVector(embedding),
      appearance: appearance && decodeVector(appearance),
    });
  }
  return readings;
}

/** Every face of the event that the current model can compare. */
async function readEventFaces(context: FaceContext, eventId: string): Promise<EventFace[]> {
  const { db, embedder } = context;
  const copies = readingsByDatabase.get(db) ?? new LRUCache<string, Promise<Readings>>({ ...KEPT, max: 4 });
  readingsByDatabase.set(db, copies);
  const key = `${eventId} ${embedder.version}`;
  const faces = await findPlacedFaces(db, eventId, embedder.version);
  const reading = refreshed(context, faces, copies.get(key));
  copies.set(key, reading);
  const readings = await reading;
  return faces.flatMap((face) =>
    readings.has(face.id) ? { ...face, ...readings.get(face.id)!, excluded: new Set(face.excluded) } : [],
  );
}

/** What a vision thread needs to weigh the whole event, which takes too long for the request thread. */
export async function readEvidence(
  context: FaceContext,
  eventId: string,
): Promise<{ roster: Roster; faces: EventFace[] }> {
  const { subjects, calibration } = await readIndex(context, eventId);
  return { roster: { subjects, calibration }, faces: await readEventFaces(context, eventId) };
}
