import type { EditParams, NewBatch } from '@gallery/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { HttpError, notFound } from '../../errors';
import type { RateRule } from '../../rate-limits';
import type { UserRow } from '../accounts/tables';
import { gateEdit, type AllowedEdit } from '../billing/gate';
import { findOwnedEvent, inEvent } from '../events/repository';
import { updatePhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { usablePreset } from '../presets/service';
import { findProgress, startProgress, updateProgress } from '../progress/repository';
import { queueRenders } from './jobs';
import { editKeys } from './keys';
import {
  editsOfJob,
  findEdit,
  insertBatch,
  insertBatchEdits,
  insertEdit,
  outrankEdits,
  reopenFailedEdits,
  updateBatch,
} from './repository';
import type { EditRow } from './tables';

type Parts = Pick<Context, 'db' | 'jobs' | 'limits'>;

const HOUR = 3600;
const SAVES: RateRule = { name: 'edits', max: 2000, windowSeconds: HOUR, message: 'Too many edits. Try again later.' };
const BATCHES: RateRule = {
  name: 'batches',
  max: 60,
  windowSeconds: HOUR,
  message: 'Too many batches. Try again later.',
};
const NO_EDIT = { currentEditId: null, editOutputKey: null, editPreviewKey: null, editThumbKey: null };

function settingColumns({ params, skipped }: AllowedEdit): { params: string; skipped: string } {
  return { params: JSON.stringify(params), skipped: JSON.stringify(skipped) };
}

/** A pair is edited from its JPEG, which is listed first. */
export function requireSource(photo: PhotoRow): void {
  if (photo.files[0]?.uploadState === 'uploaded') return;
  throw new HttpError(409, 'not_uploaded', 'This photo has not finished uploading.');
}

export async function saveEdit(
  { db, jobs, limits }: Parts,
  user: UserRow,
  photo: PhotoRow,
  params: EditParams,
): Promise<EditRow> {
  const allowed = gateEdit(user, params);
  requireSource(photo);
  await limits.take(SAVES, user.id);
  const { eventId, id: photoId } = photo;
  return inEvent(db, eventId, async (tx) => {
    const job = await startProgress(tx, { eventId, kind: 'edit', total: 1 });
    await queueRenders(jobs, tx, job);
    return insertEdit(tx, { eventId, photoId, jobId: job.id, ...settingColumns(allowed) });
  });
}

export async function startBatch(
  { db, jobs, limits }: Parts,
  user: UserRow,
  eventId: string,
  { params, presetId, scope }: NewBatch,
): Promise<{ jobId: string; skipped: AllowedEdit['skipped'] }> {
  const preset = presetId ? await usablePreset(db, user.id, presetId) : null;
  const allowed = gateEdit(user, preset?.params ?? params!);
  const settings = settingColumns(allowed);
  await limits.take(BATCHES, user.id);
  return inEvent(db, eventId, async (tx) => {
    const job = await startProgress(tx, { eventId, kind: 'batch', total: 0 });
    const total = await insertBatchEdits(tx, { eventId, jobId: job.id, ...settings }, scope);
    await updateProgress(tx, job.id, { total, state: total > 0 ? 'running' : 'done' });
    await insertBatch(tx, { jobId: job.id, eventId, presetName: preset?.name, scope, skipped: settings.skipped });
    await queueRenders(jobs, tx, job);
    return { jobId: job.id, skipped: allowed.skipped };
  });
}

/** Only failed edits are reopened, so asking twice repeats nothing. The plan is checked again. */
export async function retryFailures({ db, jobs }: Parts, user: UserRow, jobId: string): Promise<void> {
  const job = await findProgress(db, jobId);
  if (!job || !(await findOwnedEvent(db, user.id, job.eventId))) throw notFound('The job');
  await inEvent(db, job.eventId, async (tx) => {
    const [failed] = await editsOfJob(tx, jobId, 'failed', 1);
    if (!failed) return;
    const allowed = gateEdit(user, failed.params);
    const lapsed = allowed.skipped.length > 0 ? settingColumns(allowed) : null;
    if (lapsed) await updateBatch(tx, jobId, { skipped: lapsed.skipped });
    await reopenFailedEdits(tx, jobId, lapsed ?? {});
    await updateProgress(tx, jobId, { state: 'running', failures: '[]' });
    await queueRenders(jobs, tx, job);
  });
}

/** Renders nothing, so a version made under Premium can be shown again after a lapse. */
export function revert(db: Db, photo: PhotoRow, editId: string | null): Promise<PhotoRow> {
  return inEvent(db, photo.eventId, async (tx) => {
    const edit = editId === null ? null : await findEdit(tx, editId);
    if (edit !== null && (edit?.photoId !== photo.id || edit.state !== 'done')) throw notFound('The version');
    await outrankEdits(tx, photo.id);
    return updatePhoto(tx, photo.id, edit ? { currentEditId: edit.id, ...editKeys(edit) } : NO_EDIT);
  });
}
