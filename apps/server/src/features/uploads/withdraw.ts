import type { Context } from '../../context';
import { purgeFolder } from '../../store/purge';
import { inEvent } from '../events/repository';
import { findPhoto, updatePhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { piecesFolder } from './keys';
import { summariseFiles } from './photo-summary';
import { deleteFile, filesOfPhoto } from './repository';

/** Takes back an announcement, so that these bytes are new to the event again. A stored file is never removed. */
export function withdrawFile(
  { db, jobs }: Pick<Context, 'db' | 'jobs'>,
  { id, eventId }: PhotoRow,
  sha256: string,
): Promise<PhotoRow> {
  return inEvent(db, eventId, async (tx) => {
    const files = await filesOfPhoto(tx, id);
    const file = files.find((each) => each.sha256 === sha256 && each.uploadState !== 'uploaded');
    if (!file) return (await findPhoto(tx, id))!;
    await deleteFile(tx, file.id);
    if (file.attempts > 0) await purgeFolder(jobs, tx, piecesFolder(eventId, file.id));
    if (files.length > 1) return summariseFiles(tx, id);
    // The row stays, so that other devices hear of it.
    return updatePhoto(tx, id, { mergedInto: id, deleted: true, files: '[]', analysis: 'done' });
  });
}
