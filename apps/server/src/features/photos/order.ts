import { sql, type RawBuilder } from 'kysely';

/** For `orderBy`. Shots of the same instant go by file name. */
export function captureOrder(direction: 'asc' | 'desc' = 'asc'): RawBuilder<unknown> {
  const way = sql.raw(direction);
  return sql`photos.captured_at ${way}, photos.camera_file_name collate "C" ${way}, photos.id ${way}`;
}
