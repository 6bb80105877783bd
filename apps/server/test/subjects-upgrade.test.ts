import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { readConfig } from '../src/config';
import { openDatabase } from '../src/db/database';
import { migrate } from '../src/db/migrate';
import { listBooks } from '../src/features/books/open-book';
import { resolveAccess } from '../src/features/subjects/access';
import { findIndexState } from '../src/features/subjects/repository/index-state';
import { findMarkedSubjects } from '../src/features/subjects/repository/subjects';
import { createLogger } from '../src/log';
import { keptPhoto } from './derived-faces';

it('keeps the links, books, erasures and corrections of an earlier release', async () => {
  const { db, engine } = await openDatabase(readConfig({ DATABASE_URL: 'memory:' }), createLogger('silent'));
  await migrate(db, '013-books');
  const [ownerId, eventId, into, from, stray, erased, faceId] = Array.from({ length: 7 }, () => randomUUID());
  const event = { name: 'Party', date: '2027-06-19', timeZone: 'UTC', sensitivity: 'medium', shareSlug: 'a' } as const;
  await db.insertInto('users').values({ id: ownerId, email: 'a@example.com', displayName: 'A' }).execute();
  await db
    .insertInto('events')
    .values({ ...event, id: eventId, ownerId })
    .execute();
  await db
    .insertInto('subjects')
    .values([
      { id: into, eventId, number: 1, revision: 1, accessEpoch: 1 },
      { id: from, eventId, number: 2, revision: 1, mergedInto: into, mergedAtEpoch: 1 },
      { id: stray, eventId, number: 3, revision: 1 },
    ])
    .execute();
  const photo = keptPhoto(eventId);
  const place = { eventId, photoId: photo.id, box: '{"x": 0, "y": 0, "width": 0.2, "height": 0.2}' };
  await db.insertInto('photos').values(photo).execute();
  await db.insertInto('faceIndexes').values({ eventId }).execute();
  await db
    .insertInto('faces')
    .values([
      { ...place, id: faceId, subjectId: stray, revision: 2 },
      { ...place, erased: true, revision: 5 },
    ])
    .execute();
  await db.insertInto('faceRejections').values({ faceId, subjectId: into }).execute();
  const picks = JSON.stringify({ picked: [photo.id], pinned: [], dropped: [] });
  for (const subjects of ['', from, `${into},${erased}`])
    await sql`insert into book_picks values (${eventId}, ${subjects}, ${picks})`.execute(db);

  await migrate(db);
  const shown = (subjectId: string, accessEpoch: number) => resolveAccess(db, eventId, { subjectId, accessEpoch });
  expect([await shown(into, 1), await shown(from, 0), await shown(into, 0)]).toEqual([into, into, null]);
  const books = (await listBooks(db, eventId)).map(({ name, subjectIds, photoIds }) => [name, subjectIds, photoIds]);
  expect(books.sort()).toEqual([
    ['Subject 1', [into], [photo.id]],
    ['Subject 2', [into], [photo.id]],
    ['Whole event', [], [photo.id]],
  ]);
  expect((await findIndexState(db, eventId))!.erasures).toEqual([5]);
  expect(await findMarkedSubjects(db, eventId)).toMatchObject([{ id: stray, takenFrom: into }]);
  await engine.close();
});
