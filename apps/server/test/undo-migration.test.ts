import { PGlite } from '@electric-sql/pglite';
import { expect, test } from 'vitest';
import { migrations } from '../src/db/migrations';

test('an edit from an earlier release is taken to have replaced the finished version before it', async () => {
  const db = await PGlite.create();
  const apply = async (names: string[]) => db.exec(names.flatMap((name) => migrations[name]!).join(';'));
  await apply(
    Object.keys(migrations)
      .filter((name) => name < '014')
      .sort(),
  );
  const uuid = (n: number) => `00000000-0000-0000-0000-00000000000${n}`;
  // The photos and their event play no part.
  await db.exec('set session_replication_role = replica');
  for (const [n, [photo, state]] of (
    [
      [1, 'done'],
      [2, 'done'],
      [1, 'failed'],
      [1, 'done'],
    ] as const
  ).entries()) {
    await db.query(
      `insert into edits (id, photo_id, state, event_id, job_id, params, skipped) values ($1, $2, $3, $2, $2, '{}', '[]')`,
      [uuid(n), uuid(photo), state],
    );
  }
  await apply(['016-undo']);
  const { rows } = await db.query<any>('select replaced_edit_id as id from edits order by position');
  expect(rows.map(({ id }) => id)).toEqual([null, null, null, uuid(0)]);
  await db.close();
});
