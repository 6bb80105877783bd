import {
  NEUTRAL_EDIT,
  PREMIUM_REQUIRED,
  premiumRequiredMessage,
  sameEdit,
  type EditParams,
  type NewBatch,
  type OwnWork,
} from '@gallery/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { notFound, Refusal } from '../../errors';
import type { RateRule } from '../../rate-limits';
import type { UserRow } from '../accounts/tables';
import { gateEdit, type AllowedEdit } from '../billing/gate';
import { inEvent } from '../events/repository';
import { inSteps } from '../photos/steps';
import { usablePreset } from '../presets/service';
import { extendProgress, startProgress, updateProgress } from '../progress/repository';
import type { ProgressRow } from '../progress/tables';
import {
  bypassBatch,
  countOwnWork,
  dropEdits,
  insertBatch,
  insertBatchEdits,
  photosOfJob,
  photosToCover,
  replacedBy,
  updateBatch,
} from './batch-repository';
import { queueRenders } from './queueing';
import { editsOfJob, reopenFailedEdits, showEdits } from './repository';
import { settingColumns } from './service';
import type { EditRow } from './tables';

type Parts = Pick<Context, 'db' | 'jobs' | 'limits'>;

const BATCHES: RateRule = {
  name: 'batches',
  max: 60,
  windowSeconds: 3600,
  message: 'Too many batches. Try again later.',
};

function usableSettings(user: UserRow, params: EditParams): AllowedEdit {
  const allowed = gateEdit(user, params);
  if (!sameEdit(allowed.params, NEUTRAL_EDIT)) return allowed;
  if (allowed.skipped.length > 0)
    throw new Refusal('needs-plan', PREMIUM_REQUIRED, premiumRequiredMessage(allowed.skipped));
  throw new Refusal('invalid', 'no_settings', 'These settings would change nothing.');
}

export async function startBatch(
  { db, jobs, limits }: Parts,
  user: UserRow,
  eventId: string,
  asked: NewBatch,
): Promise<{ jobId: string; skipped: AllowedEdit['skipped']; leftAlone: OwnWork }> {
  const { params, presetId, scope } = asked;
  const preset = presetId ? await usablePreset(db, user.id, presetId) : null;
  const allowed = usableSettings(user, preset?.params ?? params!);
  const settings = settingColumns(allowed);
  await limits.take(BATCHES, user.id);
  const { handEdited, finished } = await countOwnWork(db, eventId, scope);
  const leftAlone = {
    handEdited: asked.includeHandEdited ? 0 : handEdited,
    finished: asked.includeFinished ? 0 : finished,
  };
  const photoIds = await photosToCover(db, eventId, asked);
  // It grows a step at a time, so one that is cut off is a whole batch of fewer photos.
  const job = await inEvent(db, eventId, async (tx) => {
    const empty = await startProgress(tx, { eventId, kind: 'batch', total: 0, state: 'done' });
    await insertBatch(tx, {
      jobId: empty.id,
      eventId,
      presetName: preset?.name,
      scope,
      skipped: settings.skipped,
      leftAlone: JSON.stringify(leftAlone),
    });
    return empty;
  });
  await inSteps(db, eventId, photoIds, async (tx, some) => {
    const added = await insertBatchEdits(tx, { eventId, jobId: job.id, ...settings }, asked, some);
    if (added === 0) return;
    await extendProgress(tx, job.id, added);
    await queueRenders(jobs, tx, job);
  });
  return { jobId: job.id, skipped: allowed.skipped, leftAlone };
}

/** Only failed edits are reopened, so asking twice repeats nothing. The plan is checked again. */
export function retryFailures({ db, jobs }: Parts, user: UserRow, job: ProgressRow): Promise<void> {
  return inEvent(db, job.eventId, async (tx) => {
    const [failed] = await editsOfJob(tx, job.id, 'failed', 1);
    if (!failed) return;
    const allowed = usableSettings(user, failed.params);
    const lapsed = allowed.skipped.length > 0 ? settingColumns(allowed) : null;
    if (lapsed) await updateBatch(tx, job.id, { skipped: lapsed.skipped });
    await reopenFailedEdits(tx, job.id, lapsed ?? {});
    await updateProgress(tx, job.id, { state: 'running' });
    await queueRenders(jobs, tx, job);
  });
}

/** A photo that is being rendered at this moment finds its edit gone, and stays as it was. */
export function stopBatch(db: Db, job: ProgressRow, dropped: EditRow['state'][] = ['pending']): Promise<void> {
  if (job.kind !== 'batch') throw notFound('The batch');
  return inEvent(db, job.eventId, async (tx) => {
    if ((await dropEdits(tx, job.id, dropped)) > 0) await updateBatch(tx, job.id, { ending: 'stopped' });
    await updateProgress(tx, job.id, { state: 'done' });
  });
}

/** Safe to repeat, and marked as undone last, so one that was cut off can be asked for again. */
export async function undoBatch(db: Db, job: ProgressRow): Promise<void> {
  // The failed ones go too, or a retry would apply the batch to them after all.
  await stopBatch(db, job, ['pending', 'failed']);
  await inSteps(db, job.eventId, await photosOfJob(db, job.id), async (tx, photoIds) =>
    showEdits(tx, await replacedBy(tx, job.id, photoIds)),
  );
  await inEvent(db, job.eventId, async (tx) => {
    await bypassBatch(tx, job.id);
    await updateBatch(tx, job.id, { ending: 'undone' });
  });
}
