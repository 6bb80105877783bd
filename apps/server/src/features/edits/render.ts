import { isCleanupRefusal, NEUTRAL_EDIT, sameEdit, type EditParams, type IdleStep } from '@gallery/contract';
import { VisionError, type Lane } from '@gallery/vision';
import type { Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { OwnerDeleted } from '../../errors';
import { MissingFileError } from '../../store/media-store';
import { inEvent } from '../events/repository';
import { findPhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { advanceProgress } from '../progress/repository';
import { editKeys } from './keys';
import { queueRemake } from './queueing';
import { editsOfJob, findEdit, outrankEdits, showEditError, showEdits, skipEdit, updateEdit } from './repository';
import type { EditRow, EditsTable } from './tables';

export type RenderParts = Pick<Context, 'db' | 'jobs' | 'store' | 'vision' | 'log'>;
type Outcome = Updateable<EditsTable>;

function changesNothing(params: EditParams, idle: IdleStep[]): boolean {
  const undone = idle.map((step) => (isCleanupRefusal(step) ? 'bgClean' : step));
  return sameEdit({ ...params, ...Object.fromEntries(undone.map((step) => [step, NEUTRAL_EDIT[step]])) }, NEUTRAL_EDIT);
}

/** Null when a preset can do nothing to the photo: an unedited copy must not take the place of what it shows. */
export async function renderFiles(
  { store, vision }: RenderParts,
  edit: EditRow,
  sourceKey: string,
  lane: Lane,
  signal: AbortSignal,
): Promise<Outcome | null> {
  const { full, preview, thumb, idle } = await store.withLocalFile(sourceKey, (source) =>
    vision.run('renderEdit', { source, params: edit.params }, lane, signal),
  );
  if (edit.origin !== 'hand' && edit.state === 'pending' && changesNothing(edit.params, idle)) return null;
  const { editOutputKey, editPreviewKey, editThumbKey } = editKeys(edit);
  await Promise.all([
    store.put(editOutputKey, full),
    store.put(editPreviewKey, preview),
    store.put(editThumbKey, thumb),
  ]);
  return { state: 'done', sourceKey, idle: JSON.stringify(idle), byteSize: full.length };
}

/** The edit, the photo's look and the job's counts change together. */
async function record(tx: Tx, edit: EditRow, photo: PhotoRow, outcome: Outcome | null): Promise<void> {
  const isDone = outcome?.state === 'done';
  if (outcome) await updateEdit(tx, edit.id, { ...outcome, replacedEditId: photo.currentEditId });
  else await skipEdit(tx, edit);
  if (isDone && edit.becomesCurrent) {
    await outrankEdits(tx, photo.id, edit.position);
    await showEdits(tx, [{ photoId: photo.id, edit: { ...edit, sourceKey: outcome.sourceKey ?? null } }]);
  }
  // A batch lists its own failures.
  if (outcome && edit.becomesCurrent && (isDone || edit.origin !== 'batch')) {
    await showEditError(tx, photo.id, outcome.error ?? null);
  }
  const [waiting] = await editsOfJob(tx, edit.jobId, 'pending', 1);
  await advanceProgress(tx, edit.jobId, Number(isDone), waiting ? 'running' : 'done');
}

/** A failure is recorded for the photographer to retry. Only a shutdown or a deleted event throws. */
export async function renderEdit(parts: RenderParts, editId: string, lane: Lane, signal: AbortSignal): Promise<void> {
  const { db, jobs, store, log } = parts;
  const edit = await findEdit(db, editId);
  const source = edit?.state === 'pending' && (await findPhoto(db, edit.photoId));
  if (!source) return;
  const outcome = await renderFiles(parts, edit, source.storageKey, lane, signal).catch((err: unknown): Outcome => {
    // The queue gives up on a job that keeps killing the process by aborting it with the reason.
    if (signal.reason instanceof VisionError) return { state: 'failed', error: signal.reason.message };
    if (signal.aborted || err instanceof OwnerDeleted || (err instanceof VisionError && err.code === 'closed'))
      throw err;
    if (err instanceof VisionError || err instanceof MissingFileError) return { state: 'failed', error: err.message };
    log.error({ err, editId }, 'an edit failed');
    return { state: 'failed', error: 'The server could not make or store this version.' };
  });

  const wasStopped = await inEvent(db, edit.eventId, async (tx) => {
    const current = await findEdit(tx, editId);
    if (current?.state !== 'pending') return !current;
    const photo = (await findPhoto(tx, edit.photoId))!;
    await record(tx, current, photo, outcome && { ...outcome, finishedSha256: source.finishedSha256 });
    if (photo.storageKey !== source.storageKey) await queueRemake(jobs, tx, photo.id);
    return false;
  });
  if (wasStopped) await Promise.all(Object.values(editKeys(edit)).map((key: string) => store.remove(key)));
}
