import type { EditParams } from '@gallery/contract';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { Refusal, notFound } from '../../errors';
import type { RateRule } from '../../rate-limits';
import type { UserRow } from '../accounts/tables';
import { gateEdit, type AllowedEdit } from '../billing/gate';
import { inEvent } from '../events/repository';
import { findPhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { startProgress } from '../progress/repository';
import { queueRemake, queueRenders } from './queueing';
import { editsOfPhoto, insertEdit, outrankEdits, showEditError, showEdits } from './repository';
import type { EditRow } from './tables';

type Parts = Pick<Context, 'db' | 'jobs' | 'limits'>;

const SAVES: RateRule = { name: 'edits', max: 2000, windowSeconds: 3600, message: 'Too many edits. Try again later.' };

export function settingColumns({ params, skipped }: AllowedEdit): { params: string; skipped: string } {
  return { params: JSON.stringify(params), skipped: JSON.stringify(skipped) };
}

export function requireSource(photo: PhotoRow): void {
  if (photo.thumbKey || photo.uploadState === 'uploaded') return;
  throw new Refusal('conflict', 'not_uploaded', 'This photo has not finished uploading.');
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
    return insertEdit(tx, { eventId, photoId, jobId: job.id, origin: 'hand', ...settingColumns(allowed) });
  });
}

/** Whatever was still being rendered, or had failed, gives way to this choice. */
export async function chooseVersion(tx: Tx, photoId: string, edit: EditRow | null): Promise<void> {
  await outrankEdits(tx, photoId);
  await showEdits(tx, [{ photoId, edit }]);
  await showEditError(tx, photoId, null);
}

/** No plan is checked, so a version made under Premium can be shown again after a lapse. */
export function revert({ db, jobs }: Parts, photo: PhotoRow, editId: string | null): Promise<PhotoRow> {
  return inEvent(db, photo.eventId, async (tx) => {
    const { rows } = await editsOfPhoto(tx, photo.id);
    const edit = editId === null ? null : rows.find(({ id, state }) => id === editId && state === 'done');
    if (edit === undefined) throw notFound('The version');
    await chooseVersion(tx, photo.id, edit);
    const shown = (await findPhoto(tx, photo.id))!;
    // The camera's file may have come while a finished picture was shown.
    if (edit?.sourceKey && edit.sourceKey !== shown.storageKey) await queueRemake(jobs, tx, photo.id);
    return shown;
  });
}
