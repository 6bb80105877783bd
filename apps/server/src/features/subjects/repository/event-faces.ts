import type { EventFace } from '@gallery/vision';
import { sql } from 'kysely';
import { anyOf } from '../../../db/any-of';
import type { Db } from '../../../db/tables';

export type PlacedFace = Pick<EventFace, 'id' | 'photoId' | 'subjectId' | 'confirmed' | 'time'> & {
  revision: number;
  excluded: string[] | null;
};

export interface FaceReading {
  id: string;
  revision: number;
  quality: number;
  embedding: Uint8Array;
  appearance: Uint8Array | null;
}

/** As one value, which the driver reads many times faster than a row for each face. */
export async function findPlacedFaces(db: Db, eventId: string, model: string): Promise<PlacedFace[]> {
  const { rows } = await sql<{ faces: string | null }>`
    select json_agg(face)::text as faces from (
      select f.id, photo_id as "photoId", subject_id as "subjectId", confirmed, revision,
        extract(epoch from captured_at) * 1000 as time,
        (select json_agg(subject_id) from face_rejections where face_id = f.id) as excluded
      from faces f join photos on photos.id = photo_id
      where f.event_id = ${eventId} and model = ${model} and embedding is not null and not deleted
      order by captured_at, camera_file_name, box -> 'x') face`.execute(db);
  return JSON.parse(rows[0]!.faces ?? '[]');
}

export function findFaceReadings(db: Db, ids: string[], model: string): Promise<FaceReading[]> {
  return db
    .selectFrom('faces')
    .select(['id', 'revision', 'quality', 'embedding', 'appearance'])
    .where('id', '=', anyOf(ids))
    .where('model', '=', model)
    .where('embedding', 'is not', null)
    .where('box', 'is not', null)
    .$castTo<FaceReading>()
    .execute();
}
