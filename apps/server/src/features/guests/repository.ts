import type { Db, Tables } from '../../db/tables';
import type { SubjectGrant } from '../subjects/access';

export type SubjectLinkRow = Tables['subjectLinks'];

export async function insertMatch(db: Db, eventId: string, grant: SubjectGrant | null): Promise<string> {
  const row = { eventId, clusterId: grant?.subjectId ?? null, accessEpoch: grant?.accessEpoch };
  return (await db.insertInto('guestMatches').values(row).returning('id').executeTakeFirstOrThrow()).id;
}

export async function findMatch(db: Db, eventId: string, id: string): Promise<SubjectGrant | null> {
  const match = await db
    .selectFrom('guestMatches')
    .select(['clusterId', 'accessEpoch'])
    .where((eb) => eb.and({ id, eventId }))
    .executeTakeFirst();
  return match?.clusterId ? { subjectId: match.clusterId, accessEpoch: match.accessEpoch } : null;
}

export async function deleteMatch(db: Db, eventId: string, id: string): Promise<void> {
  await db
    .deleteFrom('guestMatches')
    .where((eb) => eb.and({ id, eventId }))
    .execute();
}

/** The links of a subject and of all that were merged into it, ended ones included. The subject's own come first. */
export function findSubjectLinks(db: Db, eventId: string, subjectId: string): Promise<SubjectLinkRow[]> {
  return db
    .withRecursive('family', (start) =>
      start
        .selectFrom('subjects')
        .select('id')
        .where((eb) => eb.and({ id: subjectId, eventId }))
        .union(
          start.selectFrom('subjects').innerJoin('family', 'family.id', 'subjects.mergedInto').select('subjects.id'),
        ),
    )
    .selectFrom('subjectLinks')
    .innerJoin('family', 'family.id', 'subjectLinks.subjectId')
    .selectAll('subjectLinks')
    .orderBy((eb) => eb('subjectId', '!=', subjectId))
    .orderBy('slug')
    .execute();
}

export async function insertSubjectLink(db: Db, link: SubjectLinkRow): Promise<void> {
  await db
    .insertInto('subjectLinks')
    .values(link)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteSubjectLinks(db: Db, slugs: string[]): Promise<void> {
  if (slugs.length > 0) await db.deleteFrom('subjectLinks').where('slug', 'in', slugs).execute();
}
