import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from './db/tables';
import { Refusal } from './errors';

export interface RateRule {
  name: string;
  max: number;
  windowSeconds: number;
  message: string;
}

/** Counted in the database, so that a limit holds across processes. */
export interface RateLimits {
  /** Counts one use, and throws a 429 past the limit. */
  take(rule: RateRule, key: string): Promise<void>;
  /** To limit failures only: take before the attempt, so that parallel guesses count, and give back on success. */
  giveBack(rule: RateRule, key: string): Promise<void>;
  forgetExpired(): Promise<void>;
}

/** Hashed, because keys hold addresses. */
const rowKey = (rule: RateRule, key: string): string =>
  createHash('sha256').update(`${rule.name}:${key}`).digest('hex');

export function createRateLimits(db: Db, scale: number): RateLimits {
  return {
    async take(rule, key) {
      const lapsed = sql`rate_limits.resets_at <= now()`;
      const { hits, resetsAt } = await db
        .insertInto('rateLimits')
        .values({
          key: rowKey(rule, key),
          hits: 1,
          resetsAt: sql`now() + make_interval(secs => ${rule.windowSeconds})`,
        })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            hits: sql`case when ${lapsed} then 1 else rate_limits.hits + 1 end`,
            resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
          }),
        )
        .returning(['hits', 'resetsAt'])
        .executeTakeFirstOrThrow();
      if (hits <= Math.ceil(rule.max * scale)) return;
      const seconds = Math.max(1, Math.ceil((resetsAt.getTime() - Date.now()) / 1000));
      throw new Refusal('too-often', 'rate_limited', rule.message, seconds);
    },
    async giveBack(rule, key) {
      await db
        .updateTable('rateLimits')
        .set({ hits: sql`greatest(hits - 1, 0)` })
        .where('key', '=', rowKey(rule, key))
        .execute();
    },
    async forgetExpired() {
      await db.deleteFrom('rateLimits').where('resetsAt', '<', new Date()).execute();
    },
  };
}
