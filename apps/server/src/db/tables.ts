import type { ColumnType, Kysely, Transaction } from 'kysely';

/** Each feature adds its own tables to this interface, in its `tables.ts`. */
export interface Tables {
  secrets: { name: string; value: string };
  rateLimits: { key: string; hits: number; resetsAt: Date };
}

/** Written as a JSON string, because the driver would send an array as a PostgreSQL array. */
export type Json<T> = ColumnType<T, string, string>;
export type OptionalJson<T> = ColumnType<T, string | null | undefined, string | null>;

export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;
