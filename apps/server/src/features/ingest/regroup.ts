import type { Tx } from '../../db/tables';
import type { JobQueue } from '../../jobs/queue';
import { decideAgain } from '../culling/service';
import type { EventRow } from '../events/tables';
import { findPhoto, updatePhoto } from '../photos/repository';
import { startPhoto } from '../uploads/announce';
import { findPartner, isPair } from '../uploads/pairing';
import { summariseFiles } from '../uploads/photo-summary';
import { filesOfPhoto, findFile, updateFile } from '../uploads/repository';
import type { FileRow } from '../uploads/tables';
import { queueDescribe } from './queueing';

/** Verdict, faces and edits belong to the picture that has been shown, so that file keeps the photo. */
async function split(jobs: JobQueue, tx: Tx, justRead: FileRow, sibling: FileRow): Promise<void> {
  const [leaving, staying] = sibling.readable === null ? [sibling, justRead] : [justRead, sibling];
  const photoId = await startPhoto(tx, leaving);
  await updateFile(tx, leaving.id, { photoId });
  for (const id of [photoId, staying.photoId]) await summariseFiles(tx, id);
  for (const file of [leaving, staying]) if (file.uploadState === 'uploaded') await queueDescribe(jobs, tx, file);
}

/** The photo that was there first lives on. What the photographer decided about either half holds for the whole. */
async function merge(tx: Tx, event: EventRow, joining: FileRow, partner: FileRow): Promise<void> {
  const [from, into] = [(await findPhoto(tx, joining.photoId))!, (await findPhoto(tx, partner.photoId))!];
  if (from.currentEditId) return;
  await updateFile(tx, joining.id, { photoId: into.id });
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
  if (sibling) await split(jobs, tx, file, sibling);

  const alone = sibling ? (await findFile(tx, file.id))! : file;
  const partner = await findPartner(tx, alone);
  if (partner?.uploadState !== 'uploaded') return alone;
  await merge(tx, event, alone, partner);
  return (await findFile(tx, file.id))!;
}
