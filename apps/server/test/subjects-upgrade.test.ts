import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { readConfig } from '../src/config';
import { openDatabase } from '../src/db/database';
import { migrate } from '../src/db/migrate';
import { resolveAccess } from '../src/features/subjects/access';
import { createLogger } from '../src/log';

it('neither ends nor revives the links of subjects that were merged before merges could be undone', async () => {
  const { db, engine } = await openDatabase(readConfig({ DATABASE_URL: 'memory:' }), createLogger('silent'));
  await migrate(db, '013-books');
  const [ownerId, eventId, into, from] = Array.from({ length: 4 }, () => randomUUID());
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
    ])
    .execute();

  await migrate(db);
  const shown = (subjectId: string, accessEpoch: number) => resolveAccess(db, eventId, { subjectId, accessEpoch });
  expect([await shown(into, 1), await shown(from, 0), await shown(into, 0)]).toEqual([into, into, null]);
  await engine.close();
});
