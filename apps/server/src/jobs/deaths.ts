import { VisionError } from '@gallery/vision';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Db } from '../db/tables';
import type { JobHandler, JobRun } from './definition';

/** High, because an operator's restarts also cut jobs off. */
const MAX_DEATHS = 8;
/** The embedded database may lose a job's claim in a crash, so after a start a retry can look like a first attempt. */
const WATCHED_AFTER_START = 8;

/**
 * A job that kills the process cannot report it. So a run that may be a retry is marked before it runs, and unmarked if it merely
 * throws. A job with marks runs alone, which clears its neighbours. With too many, its vision tasks fail as crashed
 * without starting, and the handler records that as it would any crash.
 */
export function watchForDeaths(db: Db, { job, run }: JobHandler) {
  const alone = pLimit(1);
  let runs = 0;

  async function mark(id: string, deaths: number): Promise<void> {
    await sql`update pgboss.job set data = data || jsonb_build_object('deaths', ${deaths}::int)
      where name = ${job.name} and id = ${id}`.execute(db);
  }

  return async (id: string, payload: { deaths?: number }, { attempt, signal }: JobRun): Promise<void> => {
    const isWatched = ++runs <= WATCHED_AFTER_START || attempt > 1 || job.maxDeaths !== undefined;
    if (!isWatched) return run(payload, { attempt, signal });
    const { deaths = 0 } = payload;
    const isHopeless = deaths >= (job.maxDeaths ?? MAX_DEATHS);
    async function watched(): Promise<void> {
      await mark(id, deaths + 1);
      try {
        await run(payload, { attempt, signal: isHopeless ? AbortSignal.abort(new VisionError('crashed')) : signal });
      } catch (error) {
        await mark(id, isHopeless ? deaths : 0);
        throw error;
      }
    }
    return deaths > 0 ? alone(watched) : watched();
  };
}
