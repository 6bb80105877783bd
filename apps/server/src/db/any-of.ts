import { sql, type RawBuilder } from 'kysely';

/** For `where('id', '=', anyOf(ids))`. One parameter carries the list, however long or empty it is. */
export function anyOf(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`any(${ids}::uuid[])`;
}
