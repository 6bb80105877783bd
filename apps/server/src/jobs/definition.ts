export interface JobOptions {
  /** How many run at once in one process; `threads` is one for each vision thread. Default 1. */
  concurrency?: number | 'threads';
  /** Of waiting jobs with the same `key`, only one is kept. */
  coalesce?: boolean;
  /** How often the process may die under it before it is told to give up. Default 8. */
  maxDeaths?: number;
  /** A cron expression, in UTC, for a job that sends itself. */
  schedule?: string;
}

export interface Job<Payload extends object> extends JobOptions {
  name: string;
  /** Carries the type only. */
  payload?: Payload;
}

export interface JobRun {
  /** Counts from 1. */
  attempt: number;
  /** Aborted when the process stops, and the job runs again later; or from the start, with a crash as its reason. */
  signal: AbortSignal;
}

export interface JobHandler {
  job: Job<object>;
  run(payload: object, run: JobRun): Promise<void>;
}

const defined = new Map<string, Job<object>>();

/** A job runs at least once, and again with back-off whenever it throws: handlers must be safe to repeat. */
export function defineJob<Payload extends object = object>(name: string, options: JobOptions = {}): Job<Payload> {
  const job = { name, ...options };
  defined.set(name, job);
  return job;
}

export function definedJobs(): Job<object>[] {
  return [...defined.values()];
}

export function handle<Payload extends object>(
  job: Job<Payload>,
  run: (payload: Payload, run: JobRun) => Promise<void>,
): JobHandler {
  return { job, run };
}
