import type { ExportProgress } from '@gallery/contract';
import { sql, type Insertable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db, Tables } from '../../db/tables';
import { captureOrder } from '../photos/order';
import { EXPORTED_COLUMNS, type ExportedPhoto } from './export-plan';
import type { ExportRow } from './tables';

export function photosToExport(db: Db, eventId: string, ids: string[]): Promise<ExportedPhoto[]> {
  return db
    .selectFrom('photos')
    .select(EXPORTED_COLUMNS)
    .where('eventId', '=', eventId)
    .where('id', '=', anyOf(ids))
    .where('mergedInto', 'is', null)
    .execute();
}

export interface SubjectFolder {
  name: string | null;
  number: number;
  photoIds: string[];
}

/** Those with a kept photo, each with its kept photos in time order. Without `ids`, all that are not hidden. */
export function subjectFolders(db: Db, eventId: string, ids: string[] | undefined): Promise<SubjectFolder[]> {
  return db
    .selectFrom('subjects')
    .innerJoin('faces', 'faces.subjectId', 'subjects.id')
    .innerJoin('photos', 'photos.id', 'faces.photoId')
    .select([
      'subjects.name',
      'subjects.number',
      sql<string[]>`json_agg(photos.id order by ${captureOrder()})`.as('photoIds'),
    ])
    .where('subjects.eventId', '=', eventId)
    .where((is) => (ids ? is('subjects.id', '=', anyOf(ids)) : is('subjects.hidden', '=', false)))
    .where('photos.cullState', '=', 'kept')
    .where('photos.deleted', '=', false)
    .groupBy('subjects.id')
    .orderBy('subjects.number')
    .execute();
}

export function insertExport(db: Db, row: Insertable<Tables['exports']>): Promise<{ id: string }> {
  return db.insertInto('exports').values(row).returning('id').executeTakeFirstOrThrow();
}

export function findExport(db: Db, id: string): Promise<ExportRow | undefined> {
  return db.selectFrom('exports').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function storeProgress(db: Db, id: string, progress: ExportProgress): Promise<void> {
  await db
    .updateTable('exports')
    .set({ progress: JSON.stringify(progress), updatedAt: new Date() })
    .where('id', '=', id)
    .execute();
}

export async function forgetExportsBefore(db: Db, time: Date): Promise<void> {
  await db.deleteFrom('exports').where('updatedAt', '<', time).execute();
}
