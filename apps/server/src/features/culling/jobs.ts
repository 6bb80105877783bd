import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { CullRequest } from '@gallery/contract';
import { publish } from '../../bus';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { defineJob, handle, type JobHandler } from '../../jobs/definition';
import { inEvent, updateEvent } from '../events/repository';
import { inSteps } from '../photos/steps';
import { startProgress, updateProgress } from '../progress/repository';
import { focusHandler, queueFocus } from './focus';
import { leadsOf, shelvedReadings } from './frames';
import { analysedInRun, enrolInRun, unfinishedInRun } from './repository';
import { decideBursts, storeAssessment } from './service';

type Deps = Pick<Context, 'db' | 'jobs'>;

interface Run {
  jobId: string;
  eventId: string;
  total: number;
}

const decideJob = defineJob<Run>('cull');
/** Apart from `cull`, so that waiting for one event's import holds up no other run. */
const awaitJob = defineJob<Run>('cull-await-analysis', { concurrency: 2 });

const AWAIT_MS = 1000;

export function startRun({ db, jobs }: Deps, eventId: string, request: CullRequest): Promise<string> {
  return inEvent(db, eventId, async (tx) => {
    const jobId = randomUUID();
    await updateEvent(tx, eventId, { sensitivity: request.sensitivity });
    const total = await enrolInRun(tx, eventId, jobId, request);
    await startProgress(tx, { id: jobId, eventId, kind: 'cull', total });
    await jobs.send(tx, decideJob, { jobId, eventId, total });
    await publish(tx, eventId, { type: 'changed', topic: 'event' });
    return jobId;
  });
}

async function reportProgress(tx: Tx, { jobId, eventId, total }: Run, done: number): Promise<void> {
  await updateProgress(tx, jobId, { done });
  await publish(tx, eventId, { type: 'cull.progress', jobId, done, total });
}

/** Photos that were still being analysed get their verdicts as they finish. The run lasts until they have. */
function finishOrWait({ db, jobs }: Deps, run: Run): Promise<void> {
  return inEvent(db, run.eventId, async (tx) => {
    const { waiting, failures } = await unfinishedInRun(tx, run.eventId, run.jobId);
    await reportProgress(tx, run, Math.max(run.total - waiting, 0));
    if (waiting > 0) await jobs.send(tx, awaitJob, run);
    else await updateProgress(tx, run.jobId, { state: 'done', failures: JSON.stringify(failures) });
  });
}

async function decideAll(deps: Deps, run: Run, signal: AbortSignal): Promise<void> {
  const photoIds = await analysedInRun(deps.db, run.eventId, run.jobId);
  let done = 0;
  await inSteps(deps.db, run.eventId, photoIds, async (tx, some, event) => {
    signal.throwIfAborted();
    for (const [photoId, reading] of await shelvedReadings(tx, some)) {
      await storeAssessment(tx, event, photoId, reading);
      await queueFocus(deps.jobs, tx, photoId);
    }
    await decideBursts(tx, await leadsOf(tx, some));
    done += some.length;
    if (done < photoIds.length) await reportProgress(tx, run, Math.min(done, run.total));
  });
  await finishOrWait(deps, run);
}

export function cullingJobs(deps: Context): JobHandler[] {
  return [
    focusHandler(deps),
    handle(decideJob, (run, { signal }) => decideAll(deps, run, signal)),
    handle(awaitJob, async (run, { signal }) => {
      await setTimeout(AWAIT_MS, undefined, { signal });
      await finishOrWait(deps, run);
    }),
  ];
}
