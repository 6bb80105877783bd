import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import { inEvent } from '../events/repository';
import { findPhoto } from '../photos/repository';
import { renderFiles, type RenderParts } from './render';
import { editsOfPhoto, showEdits, updateEdit } from './repository';

/** Versions that were made from a small preview are made again, as the same versions, once the camera's file is there. */
export async function remakeEdits(parts: RenderParts, photoId: string, { signal, attempt }: JobRun): Promise<void> {
  const { db, log } = parts;
  const photo = await findPhoto(db, photoId);
  if (!photo) return;
  const { storageKey: sourceKey, finishedSha256 } = photo;
  for (const old of (await editsOfPhoto(db, photoId)).rows) {
    if (old.state !== 'done' || old.finishedSha256 !== finishedSha256) continue;
    if ((old.sourceKey ?? old.remadeFrom) === sourceKey) continue;
    const edit = { ...old, sourceKey, remadeFrom: sourceKey };
    const outcome = await renderFiles(parts, edit, sourceKey, 'bulk', signal).catch((error: unknown) =>
      log.warn({ editId: edit.id, reason: finalReason(error, attempt) }, 'an edit keeps its earlier rendering'),
    );
    if (!outcome) continue;
    await inEvent(db, edit.eventId, async (tx) => {
      await updateEdit(tx, edit.id, { ...outcome, remadeFrom: sourceKey });
      if ((await findPhoto(tx, photoId))?.currentEditId === edit.id) await showEdits(tx, [{ photoId, edit }]);
    });
  }
}
