import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import { captureOrder } from '../photos/order';
import { visible, type Scope } from './visible-photos';

/** Only the earliest photos are weighed, so the cover soon stays put, and a large event costs no more. */
const CANDIDATES = 100;

export interface Suggested {
  id: string;
  /** The centre of its faces, if it has any. */
  x: number | null;
  y: number | null;
}

/**
 * A wide photo in which the event's main people show well. A cover also travels in link previews, so it never shows
 * somebody who is hidden or erased.
 */
export async function suggestCover(db: Db, scope: Scope): Promise<Suggested | undefined> {
  const early = visible(db, scope).select(['id', 'width', 'height', 'capturedAt']).orderBy(captureOrder());
  const { rows } = await sql<Suggested>`
    select id,
      avg((box ->> 'x')::float + (box ->> 'width')::float / 2) as x,
      avg((box ->> 'y')::float + (box ->> 'height')::float / 2) as y
    from (
      select early.*, f.box, f.appeal, f.erased or s.hidden as left_out,
        count(f.subject_id) over (partition by f.subject_id) as appearances
      from ${early.limit(CANDIDATES)} early
      left join faces f on f.photo_id = early.id
      left join subjects s on s.id = f.subject_id) seen
    group by id, width, height, captured_at
    having bool_or(left_out) is not true
    order by width > height desc, coalesce(sum(appearances * appeal), 0) / sqrt(count(*)) desc, captured_at, id
    limit 1`.execute(db);
  return rows[0];
}
