import type { PlanHolder } from '@gallery/contract';
import type { Db, Tables } from '../../db/tables';
import { withDefaults } from '../branding/repository';
import type { BrandSettings } from '../branding/tables';
import type { EventRow } from '../events/tables';
import type { SubjectGrant } from '../subjects/access';
import type { ClientLinkRow } from './tables';

export type SubjectLinkRow = Tables['subjectLinks'];

const EVENT_COLUMNS = [
  'events.id',
  'events.name',
  'events.date',
  'events.galleryState',
  'events.faceMatching',
  'events.guestsSee',
  'events.downloads',
  'events.finishedOnly',
  'events.passwordHash',
  'events.guestEpoch',
] as const;
type Column<Name> = Name extends `events.${infer Bare}` ? Bare : never;

export interface BrandedEvent {
  event: Pick<EventRow, Column<(typeof EVENT_COLUMNS)[number]>>;
  owner: PlanHolder & { displayName: string };
  branding: BrandSettings;
}

export async function findBrandedEvent(
  db: Db,
  column: 'events.shareSlug' | 'events.id',
  value: string,
): Promise<BrandedEvent | null> {
  const row = await db
    .selectFrom('events')
    .innerJoin('users', 'users.id', 'events.ownerId')
    .leftJoin('brandings', 'brandings.eventId', 'events.id')
    .select([...EVENT_COLUMNS, 'users.plan', 'users.premiumUntil', 'users.displayName', 'brandings.settings'])
    .where(column, '=', value)
    .executeTakeFirst();
  if (!row) return null;
  const { plan, premiumUntil, displayName, settings, ...event } = row;
  return { event, owner: { plan, premiumUntil, displayName }, branding: withDefaults(settings) };
}

export function findClientLink(db: Db, slug: string): Promise<ClientLinkRow | undefined> {
  return db.selectFrom('clientLinks').selectAll().where('slug', '=', slug).executeTakeFirst();
}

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

export function findSubjectLink(db: Db, slug: string): Promise<SubjectLinkRow | undefined> {
  return db.selectFrom('subjectLinks').selectAll().where('slug', '=', slug).executeTakeFirst();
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

/** A grant has one link. Returns its slug, which is the given one only if it had none. */
export async function keepSubjectLink(db: Db, link: SubjectLinkRow): Promise<string> {
  const { slug } = await db
    .insertInto('subjectLinks')
    .values(link)
    .onConflict((conflict) => conflict.columns(['subjectId', 'accessEpoch']).doUpdateSet({ eventId: link.eventId }))
    .returning('slug')
    .executeTakeFirstOrThrow();
  return slug;
}

export async function deleteSubjectLinks(db: Db, slugs: string[]): Promise<void> {
  if (slugs.length > 0) await db.deleteFrom('subjectLinks').where('slug', 'in', slugs).execute();
}
