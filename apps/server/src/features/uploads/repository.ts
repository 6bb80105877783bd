import type { Insertable, Updateable } from 'kysely';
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

export function filesWithStem(db: Db, eventId: string, stem: string): Promise<FileRow[]> {
  return db.selectFrom('photoFiles').selectAll().where('eventId', '=', eventId).where('stem', '=', stem).execute();
}

export function insertFile(tx: Tx, file: Insertable<PhotoFilesTable>): Promise<FileRow> {
  return tx.insertInto('photoFiles').values(file).returningAll().executeTakeFirstOrThrow();
}

export function updateFile(tx: Tx, id: string, changes: Updateable<PhotoFilesTable>): Promise<FileRow> {
  return tx
    .updateTable('photoFiles')
    .set({ ...changes, updatedAt: new Date() })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
