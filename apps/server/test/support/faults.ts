import { setTimeout } from 'node:timers/promises';
import { ApiError } from '@gallery/contract';
import { sql } from 'kysely';
import type { Context } from '../../src';
import { editKeys } from '../../src/features/edits/keys';

/** What a client does about a server that is down or in trouble. Any refusal is a failure of the test. */
export async function persist<T>(call: () => Promise<T>, timeoutMs = 240_000): Promise<T> {
  for (const deadline = Date.now() + timeoutMs; ; await setTimeout(100)) {
    try {
      return await call();
    } catch (error) {
      const isRefusal = error instanceof ApiError && error.status > 0 && error.status < 500;
      if (isRefusal || Date.now() > deadline) throw error;
    }
  }
}

/** Stored files that no row accounts for, and rows whose files are gone. */
export async function auditFiles({ db, store }: Context) {
  const { rows } = await sql<{ key: string }>`
    select unnest(array[thumb_key, preview_key]) as key from photos
    union select unnest(array[thumb_key, preview_key]) from photo_files
    union select 'events/' || event_id || '/converted/' || sha256 from photo_files where reading @> '{"isConverted": true}'
    union select 'events/' || event_id || '/originals/' || sha256 from photo_files where upload_state = 'uploaded'`.execute(
    db,
  );
  const edits = await db.selectFrom('edits').selectAll().where('state', '=', 'done').execute();
  const expected = new Set([...rows.map(({ key }) => key), ...edits.flatMap((edit) => Object.values(editKeys(edit)))]);
  const stray: string[] = [];
  for await (const { key } of store.list('')) if (!expected.delete(key)) stray.push(key);
  return { stray, missing: [...expected].filter(Boolean) };
}
