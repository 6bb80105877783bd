import type { Tx } from '../../db/tables';
import type { JobQueue } from '../../jobs/queue';
import { decideAgain } from '../culling/service';
import type { EventRow } from '../events/tables';
import { findPhoto, updatePhoto } from '../photos/repository';
import { startPhoto } from '../uploads/announce';
import { findPartner, isPair } from '../uploads/pairing';
import { summariseFiles } from '../uploads/photo-summary';
import { filesOfPhoto, filesWithStem, findFile, updateFile } from '../uploads/repository';
import type { FileRow } from '../uploads/tables';
import { queueDescribe } from './queueing';

const rawFirst = (a: FileRow, b: FileRow): [FileRow, FileRow] => (a.kind === 'raw' ? [a, b] : [b, a]);

async function split(jobs: JobQueue, tx: Tx, [leaving, staying]: [FileRow, FileRow]): Promise<void> {
  const { deleted, hidden } = (await findPhoto(tx, staying.photoId))!;
  const photoId = await startPhoto(tx, leaving);
  await updatePhoto(tx, photoId, { deleted, hidden });
  await updateFile(tx, leaving.id, { photoId });
  for (const id of [photoId, staying.photoId]) await summariseFiles(tx, id);
  for (const file of [leaving, staying]) if (file.uploadState === 'uploaded') await queueDescribe(jobs, tx, file);
}

/** What the photographer decided about either half holds for the whole. */
async function merge(tx: Tx, event: EventRow, [raw, image]: [FileRow, FileRow]): Promise<void> {
  const [from, into] = [(await findPhoto(tx, raw.photoId))!, (await findPhoto(tx, image.photoId))!];
  if (from.currentEditId) return;
  await updateFile(tx, raw.id, { photoId: into.id });
  await updatePhoto(tx, from.id, { mergedInto: into.id, deleted: true, files: '[]', analysis: 'done' });
  await updatePhoto(tx, into.id, {
    deleted: from.deleted || into.deleted,
    hidden: from.hidden || into.hidden,
    ...(from.userOverride && !into.userOverride && { userOverride: true, cullState: from.cullState, cullReason: null }),
  });
  await summariseFiles(tx, into.id);
  await decideAgain(tx, event, [from.id, into.id]);
}

/**
 * Announcing pairs files by the times that clients report, which a copied folder loses. Once a file's own metadata is
 * known, this undoes a wrong pairing and makes a missed one. Returns the file as it then stands.
 */
export async function regroup(jobs: JobQueue, tx: Tx, event: EventRow, file: FileRow): Promise<FileRow> {
  const sibling = (await filesOfPhoto(tx, file.photoId)).find(({ id }) => id !== file.id);
  if (sibling && isPair(file, sibling)) return file;
  if (sibling) await split(jobs, tx, rawFirst(file, sibling));

  const alone = (await findFile(tx, file.id))!;
  const partner = findPartner(alone, await filesWithStem(tx, file.eventId, file.stem));
  if (partner?.uploadState !== 'uploaded') return alone;
  await merge(tx, event, rawFirst(alone, partner));
  return (await findFile(tx, file.id))!;
}
