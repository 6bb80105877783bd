import { VisionError, type Lane } from '@gallery/vision';
import type { Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { HttpError } from '../../errors';
import { MissingFileError } from '../../store/media-store';
import { inEvent } from '../events/repository';
import { findPhoto, updatePhoto } from '../photos/repository';
import { findProgress, updateProgress } from '../progress/repository';
import { editKeys } from './keys';
import { outrankEdits, settleEdit } from './repository';
import type { EditRow, EditsTable } from './tables';

export type RenderParts = Pick<Context, 'db' | 'store' | 'vision' | 'log'>;
type Outcome = Updateable<EditsTable>;

async function renderFiles(
  { db, store, vision }: RenderParts,
  edit: EditRow,
  lane: Lane,
  signal: AbortSignal,
): Promise<Outcome> {
  const photo = await findPhoto(db, edit.photoId);
  if (!photo) throw new MissingFileError();
  const { full, preview, thumb, idle } = await store.withLocalFile(photo.storageKey, (source) =>
    vision.run('renderEdit', { source, params: edit.params }, lane, signal),
  );
  const { editOutputKey, editPreviewKey, editThumbKey } = editKeys(edit);
  await Promise.all([
    store.put(editOutputKey, full),
    store.put(editPreviewKey, preview),
    store.put(editThumbKey, thumb),
  ]);
  return { state: 'done', idle: JSON.stringify(idle), byteSize: full.length };
}

/** The edit, the photo's look and the job's counts change together, and only once for each edit. */
function record(db: Db, { id, eventId }: EditRow, outcome: Outcome): Promise<void> {
  return inEvent(db, eventId, async (tx) => {
    const edit = await settleEdit(tx, id, outcome);
    if (!edit) return;
    if (edit.state === 'done' && edit.becomesCurrent) {
      await outrankEdits(tx, edit.photoId, edit.position);
      await updatePhoto(tx, edit.photoId, { currentEditId: edit.id, ...editKeys(edit) });
    }
    const job = (await findProgress(tx, edit.jobId))!;
    const done = job.done + Number(edit.state === 'done');
    const failures = edit.error ? [...job.failures, { photoId: edit.photoId, message: edit.error }] : job.failures;
    const state = done + failures.length >= job.total ? 'done' : 'running';
    await updateProgress(tx, job.id, { done, state, failures: JSON.stringify(failures) });
  });
}

/** A failure is recorded for the photographer to retry. Only a shutdown or a deleted event throws. */
export async function renderEdit(parts: RenderParts, edit: EditRow, lane: Lane, signal: AbortSignal): Promise<void> {
  const outcome = await renderFiles(parts, edit, lane, signal).catch((err: unknown): Outcome => {
    if (signal.aborted || err instanceof HttpError || (err instanceof VisionError && err.code === 'closed')) throw err;
    if (err instanceof VisionError || err instanceof MissingFileError) return { state: 'failed', error: err.message };
    parts.log.error({ err, editId: edit.id }, 'an edit failed');
    return { state: 'failed', error: 'The server could not make or store this version.' };
  });
  await record(parts.db, edit, outcome);
}
