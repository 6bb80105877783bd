// The one visibility rule. Every photo that a guest can list, count, open, download or be matched to is read here.
import { sql, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db, Tables } from '../../db/tables';
import type { PhotoRow } from '../photos/tables';
import type { Gallery } from './gallery';

/** Only a published event yields a `Gallery`. */
export type Scope = Pick<Gallery, 'event' | 'subjectId'>;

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
] as const;
export type VisiblePhoto = Pick<PhotoRow, (typeof COLUMNS)[number]>;

function visible(db: Db, { event, subjectId }: Scope): SelectQueryBuilder<Tables, 'photos', object> {
  const photos = db
    .selectFrom('photos')
    .where('eventId', '=', event.id)
    .where('cullState', '=', 'kept')
    .where('deleted', '=', false)
    .where('hidden', '=', false)
    // Uploaded and readable. Not `uploadState`, or a photo would vanish while its RAW follows it.
    .where('thumbKey', 'is not', null);
  if (subjectId === null) return photos;
  // As an array, so that the planner looks each one up and does not read the whole event.
  return photos.where(sql<boolean>`id = any(array(select photo_id from faces where subject_id = ${subjectId}))`);
}

export function findVisible(db: Db, scope: Scope, ids: string[]): Promise<VisiblePhoto[]> {
  return visible(db, scope).select(COLUMNS).where('id', '=', anyOf(ids)).execute();
}

export async function countVisible(db: Db, scope: Scope): Promise<number> {
  const { count } = await visible(db, scope)
    .select(sql<number>`count(*)::int`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export function listNewest(
  db: Db,
  scope: Scope,
  limit: number,
  before?: Pick<VisiblePhoto, 'capturedAt' | 'id'>,
): Promise<VisiblePhoto[]> {
  const newest = visible(db, scope).select(COLUMNS).orderBy('capturedAt', 'desc').orderBy('id', 'desc').limit(limit);
  if (!before) return newest.execute();
  return newest.where(sql<boolean>`(captured_at, id) < (${before.capturedAt}, ${before.id})`).execute();
}

export function listInTimeOrder(db: Db, scope: Scope & { subjectId: string }): Promise<VisiblePhoto[]> {
  return visible(db, scope).select(COLUMNS).orderBy('capturedAt').orderBy('id').execute();
}

/** Ids only, visible or not. */
export async function changedSince(db: Db, eventId: string, version: number, limit: number): Promise<string[]> {
  const changed = db.selectFrom('photos').select('id').where('eventId', '=', eventId).where('version', '>', version);
  return (await changed.limit(limit).execute()).map(({ id }) => id);
}
