import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db } from '../../db/tables';
import type { PhotoRow } from '../photos/tables';
import type { Picks } from './picks';

const BOOK_COLUMNS = [
  'id',
  'capturedAt',
  'scores',
  'width',
  'height',
  'burstId',
  'currentEditId',
  'userOverride',
  'hidden',
] as const;

export type BookPhoto = Pick<PhotoRow, (typeof BOOK_COLUMNS)[number]>;
export type ListedPhoto = Pick<PhotoRow, 'id' | 'cullState'>;

export interface BookFace {
  photoId: string;
  subjectId: string | null;
  /** As a share of the photo's width. Null for a person who was added without a face. */
  width: number | null;
  appeal: number;
}

/** The photos that show every one of these subjects, in time order. */
export function photosShowing(db: Db, eventId: string, subjectIds: string[]): Promise<ListedPhoto[]> {
  const showingAll = db
    .selectFrom('faces')
    .select('photoId')
    .where('subjectId', '=', anyOf(subjectIds))
    .groupBy('photoId')
    .having(sql`count(*)`, '=', subjectIds.length);
  return db
    .selectFrom('photos')
    .select(['id', 'cullState'])
    .where('eventId', '=', eventId)
    .where('deleted', '=', false)
    .$if(subjectIds.length > 0, (query) => query.where('id', 'in', showingAll))
    .orderBy('capturedAt')
    .orderBy('id')
    .execute();
}

/** In time order. */
export function findBookPhotos(db: Db, ids: string[]): Promise<BookPhoto[]> {
  return db
    .selectFrom('photos')
    .select(BOOK_COLUMNS)
    .where('id', '=', anyOf(ids))
    .orderBy('capturedAt')
    .orderBy('id')
    .execute();
}

export async function facesByPhoto(db: Db, photoIds: string[]): Promise<Map<string, BookFace[]>> {
  const faces = await db
    .selectFrom('faces')
    .select(['photoId', 'subjectId', 'appeal', sql<number | null>`(box->>'width')::float`.as('width')])
    .where('photoId', '=', anyOf(photoIds))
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
    for (const photoId of photoIds ?? []) if (!byPhoto.get(photoId)?.push(id)) byPhoto.set(photoId, [id]);
  }
  return byPhoto;
}

export async function findSignature(db: Db, photoId: string): Promise<Uint8Array | undefined> {
  return (await db.selectFrom('cullFrames').select('signature').where('photoId', '=', photoId).executeTakeFirst())
    ?.signature;
}

/** The subjects of each book that has picks. */
export async function bookKeys(db: Db, eventId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('bookPicks')
    .select('subjects')
    .where('eventId', '=', eventId)
    .orderBy('subjects')
    .execute();
  return rows.map(({ subjects }) => subjects);
}

/** For each subject of the event, the one that it was merged into, or null. */
export async function subjectMerges(db: Db, eventId: string): Promise<Map<string, string | null>> {
  const rows = await db.selectFrom('subjects').select(['id', 'mergedInto']).where('eventId', '=', eventId).execute();
  return new Map(rows.map(({ id, mergedInto }) => [id, mergedInto]));
}

export async function findPicks(db: Db, eventId: string, subjects: string): Promise<Picks | undefined> {
  const query = db.selectFrom('bookPicks').select('picks').where('eventId', '=', eventId);
  return (await query.where('subjects', '=', subjects).executeTakeFirst())?.picks;
}

/** False when another device has changed them since `before` was read. */
export async function replacePicks(
  db: Db,
  eventId: string,
  subjects: string,
  before: Picks,
  after: Picks,
): Promise<boolean> {
  const picks = JSON.stringify(after);
  const stored = await db
    .insertInto('bookPicks')
    .values({ eventId, subjects, picks })
    .onConflict((conflict) =>
      conflict
        .columns(['eventId', 'subjects'])
        .doUpdateSet({ picks })
        .where(sql<boolean>`book_picks.picks = ${JSON.stringify(before)}::jsonb`),
    )
    .returning('subjects')
    .executeTakeFirst();
  return stored !== undefined;
}
