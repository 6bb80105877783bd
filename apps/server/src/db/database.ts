import { CamelCasePlugin, Kysely, PostgresDialect, sql, type PostgresPool } from 'kysely';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { openEmbeddedEngine, openMemoryEngine } from './embedded-engine';
import type { Engine } from './engine';
import { openPostgresEngine } from './postgres-engine';
import type { Db, Tables } from './tables';

function openEngine({ DATABASE_URL, DATA_DIR }: Config, log: Logger): Promise<Engine> {
  if (!DATABASE_URL) return openEmbeddedEngine(DATA_DIR);
  return DATABASE_URL === 'memory:' ? openMemoryEngine() : openPostgresEngine(DATABASE_URL, log);
}

function queryBuilderOn(pool: PostgresPool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export async function openDatabase(config: Config, log: Logger): Promise<{ db: Db; guestDb: Db; engine: Engine }> {
  const engine = await openEngine(config, log);
  return { db: queryBuilderOn(engine.pool), guestDb: queryBuilderOn(engine.guestPool), engine };
}

export async function pingDatabase(db: Db): Promise<void> {
  await sql`select 1`.execute(db);
}
