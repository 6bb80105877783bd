import type { Stage } from '@gallery/contract';
import { MAX_ZONE_SHIFT_MS, ZONE_STEP_MS } from '@gallery/vision';
import { sql, type Insertable, type Updateable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db, Tx } from '../../db/tables';
import { captureOrder } from '../photos/order';
import type { PhotoRow } from '../photos/tables';
import type { FileRow, PhotoFilesTable, Piece } from './tables';

export type FileChanges = Updateable<PhotoFilesTable>;

const files = (db: Db) => db.selectFrom('photoFiles').selectAll();

export function findFile(db: Db, id: string): Promise<FileRow | undefined> {
  return files(db).where('id', '=', id).executeTakeFirst();
}

export function findFileByHash(db: Db, eventId: string, sha256: string): Promise<FileRow | undefined> {
  return files(db).where('eventId', '=', eventId).where('sha256', '=', sha256).executeTakeFirst();
}

const IN_ORDER = sql`role = 'finished', role, created_at, id`;

/** The camera's picture, its RAW, and then finished versions, oldest first. */
export function filesOfPhoto(db: Db, photoId: string): Promise<FileRow[]> {
  return files(db).where('photoId', '=', photoId).orderBy(IN_ORDER).execute();
}

/** All the files of this file's photo. */
export function filesBeside(db: Db, id: string): Promise<FileRow[]> {
  const photoId = db.selectFrom('photoFiles').select('photoId').where('id', '=', id);
  return files(db).where('photoId', '=', photoId).orderBy(IN_ORDER).execute();
}

/** For a RAW, the event's other pictures with its name stem, and the reverse, where they are not yet in a pair. */
export function possiblePartners(db: Db, file: Pick<FileRow, 'eventId' | 'stem' | 'kind'>): Promise<FileRow[]> {
  return files(db)
    .where('eventId', '=', file.eventId)
    .where('stem', '=', file.stem)
    .where('role', '=', file.kind === 'raw' ? 'camera' : 'raw')
    .where(
      sql<boolean>`not exists (select from photo_files other
        where other.photo_id = photo_files.photo_id and other.id <> photo_files.id and other.role <> 'finished')`,
    )
    .execute();
}

/** Other photos' pictures with one of these stems or of this second, in any time zone if `anyZone`. */
export function possibleSources(db: Db, file: FileRow, stems: string[], anyZone: boolean): Promise<FileRow[]> {
  const second = Math.floor((file.exifTime?.getTime() ?? 0) / 1000) * 1000;
  const reach = anyZone ? MAX_ZONE_SHIFT_MS : 0;
  const atThatTime = sql<boolean>`(exif_time >= ${new Date(second - reach)} and exif_time < ${new Date(second + reach + 1000)}
    and (floor(extract(epoch from exif_time))::bigint * 1000 - ${second}::bigint) % ${sql.lit(ZONE_STEP_MS)} = 0)`;
  return files(db)
    .where('eventId', '=', file.eventId)
    .where((eb) => eb.or([eb('stem', 'in', stems), atThatTime]))
    .where('photoId', '<>', file.photoId)
    .where('thumbKey', 'is not', null)
    .$if(file.keyId !== null, (query) => query.where('keyId', '=', file.keyId))
    .execute();
}

/** Uploads that were begun, and that nobody has touched since. */
export function idleUploads(db: Db, since: Date): Promise<FileRow[]> {
  const isBegun = sql<boolean>`upload_state <> 'uploaded' and (upload_state = 'uploading' or pieces <> '[]')`;
  return files(db).where(isBegun).where('updatedAt', '<', since).execute();
}

export async function insertFile(tx: Tx, file: Insertable<PhotoFilesTable>): Promise<FileRow> {
  return tx.insertInto('photoFiles').values(file).returningAll().executeTakeFirstOrThrow();
}

export async function deleteFile(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('photoFiles').where('id', '=', id).execute();
}

export function updateFile(tx: Tx, id: string, changes: FileChanges): Promise<FileRow> {
  return tx.updateTable('photoFiles').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

/** Undefined when the upload has moved on since `file` was read. It takes no lock, as the photo does not change. */
export function appendPiece(db: Db, { id, pieces }: FileRow, piece: Piece): Promise<FileRow | undefined> {
  return db
    .updateTable('photoFiles')
    .set({ pieces: sql`pieces || ${JSON.stringify([piece])}::text::jsonb`, updatedAt: new Date() })
    .where('id', '=', id)
    .where('uploadState', '<>', 'uploaded')
    .where(sql`coalesce(pieces -> -1 ->> 'key', '')`, '=', pieces.at(-1)?.key ?? '')
    .returningAll()
    .executeTakeFirst();
}

export function photosSentWith(db: Db, eventId: string, keyId: string | null, limit: number): Promise<PhotoRow[]> {
  const sent = db.selectFrom('photoFiles').select('photoId').where('eventId', '=', eventId);
  const query = db.selectFrom('photos').selectAll();
  const theirs = query.where('id', 'in', sent.where('keyId', 'is not distinct from', keyId));
  return theirs.orderBy(captureOrder('desc')).limit(limit).execute();
}

export async function hashesSentWith(db: Db, keyId: string, photoIds: string[]): Promise<Set<string>> {
  const query = db.selectFrom('photoFiles').select('sha256').where('photoId', '=', anyOf(photoIds));
  return new Set((await query.where('keyId', '=', keyId).execute()).map(({ sha256 }) => sha256));
}

/** Moves those that are at `from`: the photos named, or all of the event's. */
export async function moveStage(tx: Tx, eventId: string, from: Stage, to: Stage, photoIds?: string[]): Promise<void> {
  const query = tx.updateTable('photos').set({ stage: to }).where('eventId', '=', eventId).where('stage', '=', from);
  await (photoIds ? query.where('id', '=', anyOf(photoIds)) : query).execute();
}

/** The files whose capture times were read in the event's zone. */
export function zonedTimes(tx: Tx, eventId: string): Promise<{ id: string; exifTime: Date }[]> {
  const query = tx.selectFrom('photoFiles').select(['id', 'exifTime']).where('eventId', '=', eventId);
  const zoned = query.where('exifTime', 'is not', null).where(sql<boolean>`reading @> '{"hasOffset": false}'`);
  return zoned.$narrowType<{ exifTime: Date }>().execute();
}

/** A photo whose time came from one of these files moves with it, and keeps its clock's correction. */
export async function storeTimes(tx: Tx, times: { id: string; was: Date; now: Date }[]): Promise<void> {
  await sql`
    with moved as (
      update photo_files set exif_time = times.now
      from json_to_recordset(${JSON.stringify(times)}::text::json) as times(id uuid, was timestamptz, now timestamptz)
      where photo_files.id = times.id returning photo_id, times.was, times.now
    )
    update photos set camera_time = moved.now,
      captured_at = moved.now + make_interval(secs => extract(epoch from captured_at - camera_time))
    from moved where photos.id = photo_id and camera_time = moved.was`.execute(tx);
}

export interface Versions {
  described: number;
  analysed: number;
}

const staleFiles = (db: Db, { described }: Versions) =>
  db.selectFrom('photoFiles').where('describedVersion', '<', described);
const stalePhotos = (db: Db, { analysed }: Versions) => db.selectFrom('photos').where('analysedVersion', '<', analysed);

export async function findStale(
  db: Db,
  versions: Versions,
  limit: number,
): Promise<{ files: FileRow[]; photos: PhotoRow[] }> {
  return {
    files: await staleFiles(db, versions).selectAll().limit(limit).execute(),
    photos: await stalePhotos(db, versions).selectAll().limit(limit).execute(),
  };
}

export function countStale(db: Db, versions: Versions, eventId: string): Promise<{ total: number; left: number }> {
  const described = staleFiles(db, versions).select('photoId').where('eventId', '=', eventId);
  const isStale = sql`analysed_version < ${versions.analysed} or id in ${described}`;
  return db
    .selectFrom('photos')
    .select([sql<number>`count(*)`.as('total'), sql<number>`count(*) filter (where ${isStale})`.as('left')])
    .where('eventId', '=', eventId)
    .where('shown', 'is not', null)
    .executeTakeFirstOrThrow();
}
