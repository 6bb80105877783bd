import { sql, type Insertable } from 'kysely';
import type { Db, Tables } from '../../db/tables';

export async function listCopy(db: Db, copy: Insertable<Tables['guestCopies']>): Promise<void> {
  await db
    .insertInto('guestCopies')
    .values(copy)
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ madeAt: sql`now()` }))
    .execute();
}

/** All but the newest that fit in `maxBytes`, and whole folders. */
export async function copiesPast(db: Db, maxBytes: number): Promise<string[]> {
  const { rows } = await sql<{ key: string }>`
    select key from (select key, sum(bytes) over (order by made_at desc, key) as total from guest_copies) copies
    where total > ${maxBytes} or key like '%/'`.execute(db);
  return rows.map(({ key }) => key);
}

export async function forgetCopy(db: Db, key: string): Promise<void> {
  await db.deleteFrom('guestCopies').where('key', '=', key).execute();
}
