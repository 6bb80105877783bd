// The one visibility rule. Every photo that a guest or a client can list, count, open, download, pick or be matched to
// is read here.
import { sql, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db, Tables } from '../../db/tables';
import { captureOrder } from '../photos/order';
import type { PhotoRow } from '../photos/tables';
import type { Gallery } from './gallery';

/** Only a published event or a client's link yields a `Gallery`. */
export type Scope = Pick<Gallery, 'event' | 'subjectIds' | 'finishedOnly'> & {
  /** Narrows it further, to the photos that this person is in. */
  person?: string;
};

const COLUMNS = [
  'id',
  'capturedAt',
  'width',
  'height',
  'cameraFileName',
  'storageKey',
  'thumbKey',
  'previewKey',
  'editThumbKey',
  'editPreviewKey',
  'editOutputKey',
  'editSourceKey',
  'shown',
] as const;
export type VisiblePhoto = Pick<PhotoRow, (typeof COLUMNS)[number]>;
type Photos<Row = object> = SelectQueryBuilder<Tables, 'photos', Row>;

/** As an array, so that the planner looks each one up and does not read the whole event. */
function showing(photos: Photos, subjectIds: string[]): Photos {
  return photos.where(
    sql<boolean>`id = any(array(select photo_id from faces where subject_id = ${anyOf(subjectIds)}))`,
  );
}

export function visible(db: Db, { event, subjectIds, finishedOnly, person }: Scope): Photos {
  let photos: Photos = db
    .selectFrom('photos')
    .where('eventId', '=', event.id)
    .where('cullState', '=', 'kept')
    .where('deleted', '=', false)
    .where('hidden', '=', false)
    .where('stage', '=', 'released')
    // A durable preview is enough, so not `uploadState`.
    .where('thumbKey', 'is not', null);
  if (finishedOnly) photos = photos.where('shown', '=', 'finished');
  if (subjectIds) photos = showing(photos, subjectIds);
  return person ? showing(photos, [person]) : photos;
}

export const isWholeEvent = ({ subjectIds, person }: Scope): boolean => subjectIds === null && !person;

function inOrder(photos: Photos, direction: 'asc' | 'desc'): Photos<VisiblePhoto> {
  return photos.select(COLUMNS).orderBy(captureOrder(direction));
}

/** In time order. */
export function findVisible(db: Db, scope: Scope, ids: string[]): Promise<VisiblePhoto[]> {
  return inOrder(visible(db, scope).where('id', '=', anyOf(ids)), 'asc').execute();
}

export function listInTimeOrder(db: Db, scope: Scope): Promise<VisiblePhoto[]> {
  return inOrder(visible(db, scope), 'asc').execute();
}

type Named = [id: string, fileName: string, capturedAt: string];

/** All that a ZIP needs before it starts. As one row, since thousands of rows would delay its first photo. */
export async function listNames(db: Db, scope: Scope): Promise<Named[]> {
  const all = sql<
    Named[] | null
  >`json_agg(json_build_array(id, camera_file_name, captured_at) order by ${captureOrder()})`;
  return (await visible(db, scope).select(all.as('names')).executeTakeFirstOrThrow()).names ?? [];
}

export function listVisible(
  db: Db,
  scope: Scope & Pick<Gallery, 'oldestFirst'>,
  limit: number,
  after?: Pick<VisiblePhoto, 'capturedAt' | 'id'>,
): Promise<VisiblePhoto[]> {
  const photos = inOrder(visible(db, scope), scope.oldestFirst ? 'asc' : 'desc').limit(limit);
  if (!after) return photos.execute();
  const beyond = sql.raw(scope.oldestFirst ? '>' : '<');
  const name = sql`(select camera_file_name from photos where id = ${after.id} and event_id = ${scope.event.id})`;
  return photos
    .where(
      sql<boolean>`(captured_at, camera_file_name collate "C", id) ${beyond} (${after.capturedAt}, ${name}, ${after.id})`,
    )
    .execute();
}

export interface Tally {
  count: number;
  /** Changes when a photo comes, goes or changes, since no two changes in an event share a version. */
  fingerprint: string;
}

export function tallyVisible(db: Db, scope: Scope): Promise<Tally> {
  return visible(db, scope)
    .select(sql<number>`count(*)::int`.as('count'))
    .select(sql<string>`coalesce(sum(hashint4(version)), 0)::text`.as('fingerprint'))
    .executeTakeFirstOrThrow();
}

/** Ids only, visible or not. */
export async function changedSince(db: Db, eventId: string, version: number, limit: number): Promise<string[]> {
  const changed = db.selectFrom('photos').select('id').where('eventId', '=', eventId).where('version', '>', version);
  return (await changed.limit(limit).execute()).map(({ id }) => id);
}
