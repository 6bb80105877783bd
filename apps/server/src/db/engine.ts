import type { PostgresPool } from 'kysely';
import type { ConstructorOptions } from 'pg-boss';

/** What differs between the embedded database and a PostgreSQL server. */
export interface Engine {
  pool: PostgresPool;
  /** A crowd waits here, and not in front of an upload. */
  guestPool: PostgresPool;
  bossOptions: ConstructorOptions;
  /** No other process can be using this database. */
  exclusive: boolean;
  /** `onGap` is called when notifications may have been missed. */
  listen(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
  close(): Promise<void>;
}
