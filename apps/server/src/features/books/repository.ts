import { addTo } from '@gallery/contract/lists';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db } from '../../db/tables';
import { captureOrder } from '../photos/order';
import type { PhotoRow } from '../photos/tables';
import type { NamedPhoto } from './names';

/** A face narrower than this share of another in its photo is someone in the background. */
export const PROMINENT_SHARE = 0.5;

const BOOK_COLUMNS = [
  'id',
  'capturedAt',
  'scores',
  'width',
  'height',
  'burstId',
  'currentEditId',
  'userOverride',
  'shown',
] as const;

export type BookPhoto = Pick<PhotoRow, (typeof BOOK_COLUMNS)[number]>;
export type ListedPhoto = Pick<PhotoRow, 'id' | 'cullState' | 'deleted' | 'cameraFileName'> & {
  /** It shows the book's people. */
  isChoice: boolean;
};

export interface BookFace {
  photoId: string;
  subjectId: string | null;
  /** As a share of the photo's width. Null for a person who was added without a face. */
  width: number | null;
  appeal: number;
}

/** The photos that show every one of these subjects (none, for null), and those of `alsoIds`. In time order. */
export function listPhotos(
  db: Db,
  eventId: string,
  subjectIds: string[] | null,
  alsoIds: string[],
): Promise<ListedPhoto[]> {
  const showingAll = sql<boolean>`id in (
    select photo_id from faces where subject_id = ${anyOf(subjectIds ?? [])}
    group by photo_id having count(*) = ${subjectIds?.length ?? 0})`;
  const isChoice = sql<boolean>`(not deleted and ${subjectIds?.length ? showingAll : sql.lit(subjectIds !== null)})`;
  return db
    .selectFrom('photos')
    .select(['id', 'cullState', 'deleted', 'cameraFileName', isChoice.as('isChoice')])
    .where('eventId', '=', eventId)
    .where((is) => is.or([isChoice, is('id', '=', anyOf(alsoIds))]))
    .orderBy(captureOrder())
    .execute();
}

/** In time order. */
export function findBookPhotos(db: Db, ids: string[]): Promise<BookPhoto[]> {
  return db.selectFrom('photos').select(BOOK_COLUMNS).where('id', '=', anyOf(ids)).orderBy(captureOrder()).execute();
}

export async function facesByPhoto(db: Db, photoIds: string[]): Promise<Map<string, BookFace[]>> {
  const faces = await db
    .selectFrom('faces')
    .select(['photoId', 'subjectId', 'appeal', sql<number | null>`(box->>'width')::float`.as('width')])
    .where('photoId', '=', anyOf(photoIds))
    .where('erasedFrom', 'is', null)
    .execute();
  const byPhoto = new Map(photoIds.map((id): [string, BookFace[]] => [id, []]));
  for (const face of faces) byPhoto.get(face.photoId)!.push(face);
  return byPhoto;
}

/** For each photo, its subjects that are not hidden. Read as a row for each person, which is far fewer than for each face. */
export async function peopleByPhoto(db: Db, eventId: string): Promise<Map<string, string[]>> {
  const people = await db
    .selectFrom('subjects')
    .select([
      'id',
      sql<string[] | null>`(select json_agg(photo_id) from faces where subject_id = subjects.id)`.as('photoIds'),
    ])
    .where('eventId', '=', eventId)
    .where('hidden', '=', false)
    .execute();
  const byPhoto = new Map<string, string[]>();
  for (const { id, photoIds } of people) {
    for (const photoId of photoIds ?? []) addTo(byPhoto, photoId, id);
  }
  return byPhoto;
}

export async function findSignature(db: Db, photoId: string): Promise<Uint8Array | undefined> {
  return (await db.selectFrom('cullFrames').select('signature').where('photoId', '=', photoId).executeTakeFirst())
    ?.signature;
}

/**
 * What a book takes only when asked: photos hidden from guests, and those in which a hidden or erased person is prominent,
 * unless the book is that person's own.
 */
export async function withheldPhotoIds(db: Db, eventId: string, ownSubjectIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from photos where event_id = ${eventId} and hidden and not deleted
    union
    select photo_id from faces f
    where event_id = ${eventId} and erased_from is null
      and (erased or subject_id in (
        select id from subjects where event_id = ${eventId} and hidden and not id = ${anyOf(ownSubjectIds)}))
      and coalesce((box ->> 'width')::float >= ${PROMINENT_SHARE}::float * (
        select max((box ->> 'width')::float) from faces where photo_id = f.photo_id), true)`.execute(db);
  return rows.map(({ id }) => id);
}

export async function findNamedPhotos(db: Db, eventId: string): Promise<NamedPhoto[]> {
  const { rows } = await sql<NamedPhoto>`
    select id, cull_state = 'kept' as is_kept, jsonb_path_query_array(files, '$[*].name') || to_jsonb(camera_file_name) as names
    from photos where event_id = ${eventId} and not deleted`.execute(db);
  return rows;
}
