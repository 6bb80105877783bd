import type { Choice, ClientLink } from '@gallery/contract';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db, Tables } from '../../db/tables';
import type { ClientLinkRow, ClientLinksTable } from '../guests/tables';
import { visible, type Scope } from '../guests/visible-photos';
import { captureOrder } from '../photos/order';

export function listLinks(db: Db, eventId: string): Promise<ClientLinkRow[]> {
  return db.selectFrom('clientLinks').selectAll().where('eventId', '=', eventId).orderBy('createdAt').execute();
}

export function insertLink(db: Db, link: Insertable<ClientLinksTable>): Promise<ClientLinkRow> {
  return db.insertInto('clientLinks').values(link).returningAll().executeTakeFirstOrThrow();
}

/** Raises the link's version, and holds its row until the transaction ends. */
export function updateLink(
  db: Db,
  link: Pick<ClientLinkRow, 'id' | 'eventId'>,
  change: Updateable<ClientLinksTable> = {},
): Promise<ClientLinkRow | undefined> {
  return db
    .updateTable('clientLinks')
    .set({ ...change, version: sql`version + 1` })
    .where((eb) => eb.and({ id: link.id, eventId: link.eventId }))
    .returningAll()
    .executeTakeFirst();
}

export async function deleteLink(db: Db, eventId: string, id: string): Promise<void> {
  await db
    .deleteFrom('clientLinks')
    .where((eb) => eb.and({ id, eventId }))
    .execute();
}

export function listUnseen(db: Db, ownerId: string): Promise<(ClientLinkRow & { eventName: string })[]> {
  return db
    .selectFrom('clientLinks')
    .innerJoin('events', 'events.id', 'clientLinks.eventId')
    .selectAll('clientLinks')
    .select('events.name as eventName')
    .where((eb) => eb.and({ ownerId, unseen: true }))
    .orderBy('sentAt', 'desc')
    .execute();
}

/** A pick whose photo is out of sight does not count, and returns with it. */
export function listPicks(db: Db, scope: Scope, linkId: string): Promise<ClientLink['notes']> {
  return visible(db, scope)
    .innerJoin('clientPicks', 'clientPicks.photoId', 'photos.id')
    .select(['photoId', 'cameraFileName as fileName', 'picked', 'note'])
    .where('linkId', '=', linkId)
    .orderBy(captureOrder('asc'))
    .execute();
}

/** Also those whose photos are out of sight. */
export function listAllPicks(db: Db, linkId: string): Promise<Selectable<Tables['clientPicks']>[]> {
  return db.selectFrom('clientPicks').selectAll().where('linkId', '=', linkId).execute();
}

export async function savePick(
  db: Db,
  linkId: string,
  photoId: string,
  change: { picked: boolean } | { note: string },
): Promise<void> {
  await db
    .insertInto('clientPicks')
    .values({ linkId, photoId, ...change })
    .onConflict((conflict) => conflict.columns(['linkId', 'photoId']).doUpdateSet(change))
    .execute();
}

/** Those who are in a photo that the client can see. A link for chosen subjects names nobody who stands beside them. */
export async function listNamedPeople(db: Db, scope: Scope, linkId: string): Promise<Choice['people']> {
  const photos = visible(db, scope).select('id');
  const { rows } = await sql<Choice['people'][number]>`
    select s.id, s.name, (
      select count(distinct f.photo_id)::int from client_picks c join faces f on f.photo_id = c.photo_id
      where c.link_id = ${linkId} and c.picked and f.subject_id = s.id and c.photo_id in ${photos}) as pick_count
    from subjects s
    where s.event_id = ${scope.event.id} and s.name is not null and not s.hidden
      and ${scope.subjectIds ? sql`s.id = ${anyOf(scope.subjectIds)}` : sql`true`}
      and exists (select from faces f where f.subject_id = s.id and f.photo_id in ${photos})
    order by lower(s.name), s.id`.execute(db);
  return rows;
}
