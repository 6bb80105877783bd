import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import { inEvent } from '../events/repository';
import { findPhoto } from '../photos/repository';
import { renderFiles, type RenderParts } from './render';
import { editsOfPhoto, showEdits, updateEdit } from './repository';

/** Versions that were made from a RAW's small preview are made again, as the same versions, once its JPEG is there. */
export async function remakeEdits(parts: RenderParts, photoId: string, { signal, attempt }: JobRun): Promise<void> {
  const { db, log } = parts;
  const remadeFrom = (await findPhoto(db, photoId))?.storageKey;
  if (!remadeFrom) return;
  for (const old of (await editsOfPhoto(db, photoId)).rows) {
    if (old.state !== 'done' || old.remadeFrom === remadeFrom) continue;
    const edit = { ...old, remadeFrom };
    const outcome = await renderFiles(parts, edit, remadeFrom, 'bulk', signal).catch((error: unknown) =>
      log.warn({ editId: edit.id, reason: finalReason(error, attempt) }, 'an edit keeps its earlier rendering'),
    );
    if (!outcome) continue;
    await inEvent(db, edit.eventId, async (tx) => {
      await updateEdit(tx, edit.id, { ...outcome, remadeFrom });
      if ((await findPhoto(tx, photoId))?.currentEditId === edit.id) await showEdits(tx, [{ photoId, edit }]);
    });
  }
}
