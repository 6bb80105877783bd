import { sql } from 'kysely';
import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { anyOf } from '../db/any-of';
import type { Engine } from '../db/engine';
import type { Db } from '../db/tables';
import { OwnerDeleted } from '../errors';
import { watchForDeaths } from './deaths';
import { definedJobs, type Job, type JobHandler } from './definition';

const WAKE_CHANNEL = 'job_sent';
/** Only retries and delayed jobs wait for a poll: a new job wakes the workers. */
const POLL_SECONDS = 3;
const STOP_GRACE_MS = 5000;

/** Enough retries to outlast a store or a disk that is away for a month. */
const QUEUE_DEFAULTS = {
  retryLimit: 50_000,
  retentionSeconds: 365 * 24 * 3600,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 60,
  expireInSeconds: 6 * 3600,
  deleteAfterSeconds: 60,
};
/** A worker that has been silent this long is taken for dead, and its job runs elsewhere. */
const HEARTBEAT_SECONDS = 20;
const STRANDED_SECONDS = 10;

export interface SendOptions {
  /** Higher runs first. */
  priority?: number;
  delaySeconds?: number;
  key?: string;
}

export interface JobQueue {
  /** Pass the transaction that made the job necessary: both then commit, or neither. */
  send<Payload extends object>(db: Db, job: Job<Payload>, payload: Payload, options?: SendOptions): Promise<void>;
  /** Jobs that are due, running or about to be retried, by name. */
  backlog(): Promise<Record<string, number>>;
  work(handlers: JobHandler[], threads: number): Promise<void>;
  stop(): Promise<void>;
}

export async function openJobQueue(db: Db, engine: Engine, log: Logger): Promise<JobQueue> {
  const superviseSeconds = engine.exclusive ? 60 : 5;
  const boss = new PgBoss({
    ...engine.bossOptions,
    superviseIntervalSeconds: superviseSeconds,
    monitorIntervalSeconds: superviseSeconds,
    maintenanceIntervalSeconds: 60,
  });
  const onError = (err: unknown): void => log.warn({ err }, 'job queue error');
  boss.on('error', onError);
  await boss.start();
  for (const { name, coalesce } of definedJobs()) {
    const heartbeat = engine.exclusive ? {} : { heartbeatSeconds: HEARTBEAT_SECONDS };
    await boss.createQueue(name, { ...QUEUE_DEFAULTS, ...heartbeat, policy: coalesce ? 'short' : 'standard' });
  }

  const workerIds = new Map<string, string[]>();
  /** The job that each busy worker has. */
  const busy = new Map<string, string>();
  const stopping = new AbortController();
  let sweeping: NodeJS.Timeout | undefined;

  /**
   * With no other process, a job that is marked as running and is not running here was cut off by a crash, or ended
   * while a full disk kept that from being recorded.
   */
  async function retryStranded(): Promise<void> {
    const isOld = sql`started_on < now() - make_interval(secs => ${STRANDED_SECONDS})`;
    await sql`update pgboss.job set state = 'retry'
      where state = 'active' and not id = ${anyOf([...busy.values()])} and (${!sweeping} or ${isOld})`.execute(db);
  }

  /** One idle worker, each in its turn: every worker that is woken costs a query. Busy ones look when they finish. */
  function wake(name: string): void {
    const ids = workerIds.get(name) ?? [];
    const idle = ids.findIndex((id) => !busy.has(id));
    if (idle < 0) return;
    boss.notifyWorker(ids[idle]!);
    ids.push(...ids.splice(idle, 1));
  }

  async function startWorker(job: Job<object>, run: ReturnType<typeof watchForDeaths>): Promise<string> {
    const workerId: string = await boss.work<object>(
      job.name,
      { pollingIntervalSeconds: POLL_SECONDS },
      async ([fetched]) => {
        // pg-boss would sleep out its polling interval before it took the next job.
        boss.notifyWorker(workerId);
        busy.set(workerId, fetched!.id);
        const signal = AbortSignal.any([fetched!.signal, stopping.signal]);
        try {
          await run(fetched!.id, fetched!.data, { attempt: fetched!.retryCount + 1, signal });
        } catch (err) {
          if (err instanceof OwnerDeleted) return;
          if (!signal.aborted) log.warn({ err, job: job.name }, 'job failed and will be retried');
          throw err;
        } finally {
          busy.delete(workerId);
        }
      },
    );
    return workerId;
  }

  return {
    async send(tx, job, payload, { priority = 0, delaySeconds, key } = {}) {
      const timing = delaySeconds ? { startAfter: delaySeconds } : {};
      await boss.send(job.name, payload, {
        priority,
        singletonKey: key,
        ...timing,
        db: fromKysely(tx.withoutPlugins()),
      });
      if (!delaySeconds) await sql`select pg_notify(${WAKE_CHANNEL}, ${job.name})`.execute(tx);
    },

    async backlog() {
      const { rows } = await sql<{ name: string; count: number }>`
        select name, count(*) from pgboss.job
        where (state in ('retry', 'active') or (state = 'created' and start_after <= now())) and name !~ '^__pgboss'
        group by name`.execute(db);
      return Object.fromEntries(rows.map(({ name, count }) => [name, count]));
    },

    async work(handlers, threads) {
      const unhandled = definedJobs().find((job) => !handlers.some((handler) => handler.job === job));
      if (unhandled) throw new Error(`The job ${unhandled.name} has no handler.`);
      if (engine.exclusive) {
        await retryStranded();
        sweeping = setInterval(() => retryStranded().catch(onError), STRANDED_SECONDS * 1000);
      }

      await engine.listen(WAKE_CHANNEL, wake, () => [...workerIds.keys()].forEach(wake));
      for (const handler of handlers) {
        const { name, concurrency = 1, schedule } = handler.job;
        // One more than the threads, so that a thread never idles while a result is being stored.
        const length = concurrency === 'threads' ? threads + 1 : concurrency;
        const run = watchForDeaths(db, handler);
        workerIds.set(name, await Promise.all(Array.from({ length }, () => startWorker(handler.job, run))));
        if (schedule) await boss.schedule(name, schedule, {}, { missed: 'once' });
      }
    },

    async stop() {
      clearInterval(sweeping);
      stopping.abort();
      await boss.stop({ timeout: STOP_GRACE_MS });
    },
  };
}
