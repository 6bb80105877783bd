import { sql, type Insertable, type Updateable } from 'kysely';
import type { Db, Tx } from '../../db/tables';
import type { FileRow, PhotoFilesTable } from './tables';

export function findFile(db: Db, id: string): Promise<FileRow | undefined> {
  return db.selectFrom('photoFiles').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findFileByHash(db: Db, eventId: string, sha256: string): Promise<FileRow | undefined> {
  const query = db.selectFrom('photoFiles').selectAll().where('eventId', '=', eventId);
  return query.where('sha256', '=', sha256).executeTakeFirst();
}

export function filesOfPhoto(db: Db, photoId: string): Promise<FileRow[]> {
  return db.selectFrom('photoFiles').selectAll().where('photoId', '=', photoId).execute();
}

/** For a RAW, the event's other pictures with its name stem, and the reverse, where they are not yet in a pair. */
export function possiblePartners(db: Db, file: Pick<FileRow, 'eventId' | 'stem' | 'kind'>): Promise<FileRow[]> {
  return db
    .selectFrom('photoFiles as half')
    .selectAll()
    .where('eventId', '=', file.eventId)
    .where('stem', '=', file.stem)
    .where(sql`(kind = 'raw')`, '=', file.kind !== 'raw')
    .where(sql<boolean>`not exists (select from photo_files where photo_id = half.photo_id and id <> half.id)`)
    .execute();
}

/** Uploads that were begun, and that nobody has touched since. */
export function idleUploads(db: Db, since: Date): Promise<FileRow[]> {
  return db
    .selectFrom('photoFiles')
    .selectAll()
    .where(sql<boolean>`upload_state <> 'uploaded' and (upload_state = 'uploading' or pieces <> '[]')`)
    .where('updatedAt', '<', since)
    .execute();
}

export function insertFile(tx: Tx, file: Insertable<PhotoFilesTable>): Promise<FileRow> {
  return tx.insertInto('photoFiles').values(file).returningAll().executeTakeFirstOrThrow();
}

export async function deleteFile(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('photoFiles').where('id', '=', id).execute();
}

export function updateFile(tx: Tx, id: string, changes: Updateable<PhotoFilesTable>): Promise<FileRow> {
  return tx
    .updateTable('photoFiles')
    .set({ ...changes, updatedAt: new Date() })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
