import type { EditParams } from '@gallery/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { Refusal, notFound } from '../../errors';
import type { RateRule } from '../../rate-limits';
import type { UserRow } from '../accounts/tables';
import { gateEdit, type AllowedEdit } from '../billing/gate';
import { inEvent } from '../events/repository';
import { findPhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { startProgress } from '../progress/repository';
import { queueRenders } from './queueing';
import { findEdit, insertEdit, outrankEdits, showEdits } from './repository';
import type { EditRow } from './tables';

type Parts = Pick<Context, 'db' | 'jobs' | 'limits'>;

const SAVES: RateRule = { name: 'edits', max: 2000, windowSeconds: 3600, message: 'Too many edits. Try again later.' };

export function settingColumns({ params, skipped }: AllowedEdit): { params: string; skipped: string } {
  return { params: JSON.stringify(params), skipped: JSON.stringify(skipped) };
}

/** A pair is edited from its JPEG, which is listed first. */
export function requireSource(photo: PhotoRow): void {
  if (photo.files[0]?.uploadState === 'uploaded') return;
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
    return insertEdit(tx, { eventId, photoId, jobId: job.id, ...settingColumns(allowed) });
  });
}

/** Renders nothing, so a version made under Premium can be shown again after a lapse. */
export function revert(db: Db, photo: PhotoRow, editId: string | null): Promise<PhotoRow> {
  return inEvent(db, photo.eventId, async (tx) => {
    const edit = editId === null ? null : await findEdit(tx, editId);
    if (edit !== null && (edit?.photoId !== photo.id || edit.state !== 'done')) throw notFound('The version');
    await outrankEdits(tx, photo.id);
    await showEdits(tx, [{ photoId: photo.id, edit }]);
    return (await findPhoto(tx, photo.id))!;
  });
}
