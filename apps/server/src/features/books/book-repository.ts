import type { Insertable, Updateable } from 'kysely';
import { publish } from '../../bus';
import type { Db, Tx } from '../../db/tables';
import type { SubjectRow } from '../subjects/tables';
import type { BookRow, BooksTable } from './tables';

export type Person = Pick<SubjectRow, 'id' | 'name' | 'number' | 'mergedInto'>;

/** Oldest first. */
export function findBooks(db: Db, eventId: string): Promise<BookRow[]> {
  return db.selectFrom('books').selectAll().where('eventId', '=', eventId).orderBy('createdAt').orderBy('id').execute();
}

export function findBook(db: Db, eventId: string, id: string): Promise<BookRow | undefined> {
  return db
    .selectFrom('books')
    .selectAll()
    .where((eb) => eb.and({ id, eventId }))
    .executeTakeFirst();
}

export function insertBook(tx: Tx, book: Insertable<BooksTable>): Promise<BookRow> {
  return tx.insertInto('books').values(book).returningAll().executeTakeFirstOrThrow();
}

export async function updateBook(tx: Tx, { id, eventId }: BookRow, changes: Updateable<BooksTable>): Promise<void> {
  await tx.updateTable('books').set(changes).where('id', '=', id).execute();
  await publish(tx, eventId, { type: 'changed', topic: 'subjects' });
}

export async function deleteBook(db: Db, { id, eventId }: BookRow): Promise<void> {
  await db.deleteFrom('books').where('id', '=', id).execute();
  await publish(db, eventId, { type: 'changed', topic: 'subjects' });
}

/** Those that were merged into others too. */
export async function findPeople(db: Db, eventId: string): Promise<Map<string, Person>> {
  const people = db.selectFrom('subjects').select(['id', 'name', 'number', 'mergedInto']);
  return new Map((await people.where('eventId', '=', eventId).execute()).map((person) => [person.id, person]));
}
