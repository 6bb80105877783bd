import { isPair } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { decideAgain } from '../culling/service';
import { findPhoto, updatePhoto } from '../photos/repository';
import { filesOfPhoto, possiblePartners, updateFile } from './repository';
import { retire, settle, startPhoto, type Decided, type Locked } from './settle';
import type { FileRow } from './tables';

type Half = Pick<FileRow, 'eventId' | 'name' | 'stem' | 'kind' | 'keyId' | 'reportedAt' | 'exifTime' | 'cameraId'>;

/** The files' own metadata decides once both have been read. Until then the clients' times must do. */
function areHalves(a: Half, b: Half): boolean {
  const timesOf = ({ exifTime, reportedAt }: Half): Date[] =>
    a.exifTime && b.exifTime ? [exifTime!] : [exifTime ?? reportedAt, reportedAt];
  return timesOf(a).some((one) => timesOf(b).some((other) => isPair({ ...a, at: +one }, { ...b, at: +other })));
}

/** The other half of the shot, if it is still a photo of its own. A key's file joins only what that key sent. */
export async function findPartner(db: Db, file: Half): Promise<FileRow | undefined> {
  const gap = ({ exifTime, reportedAt }: Half): number =>
    Math.abs(+(exifTime ?? reportedAt) - +(file.exifTime ?? file.reportedAt));
  return (await possiblePartners(db, file))
    .filter((other) => (!file.keyId || file.keyId === other.keyId) && areHalves(file, other))
    .sort((a, b) => gap(a) - gap(b))[0];
}

/** Gives a file a photo of its own. The caller settles the new one. */
async function moveOut(locked: Locked, file: FileRow, left?: Decided): Promise<FileRow> {
  const { id: photoId } = await startPhoto(locked.tx, file);
  const moved = await updateFile(locked.tx, file.id, { photoId });
  await settle(locked, file.photoId, left);
  return moved;
}

/** The same, and what the photographer was keeping from guests stays hidden. */
export async function setApart(locked: Locked, file: FileRow, left?: Decided): Promise<FileRow> {
  const { hidden, deleted, userOverride, cullState } = (await findPhoto(locked.tx, file.photoId))!;
  const moved = await moveOut(locked, file, left);
  const isWithheld = hidden || deleted || (userOverride && cullState === 'rejected');
  await updatePhoto(locked.tx, moved.photoId, { hidden: isWithheld });
  return moved;
}

/** What the photographer decided about either photo holds for the whole. The caller settles it. */
export async function absorb(locked: Locked, fromId: string, intoId: string): Promise<void> {
  const { tx, event } = locked;
  const [from, into] = [(await findPhoto(tx, fromId))!, (await findPhoto(tx, intoId))!];
  for (const { id } of await filesOfPhoto(tx, from.id)) await updateFile(tx, id, { photoId: into.id });
  await retire(locked, from.id, into.id);
  await updatePhoto(tx, into.id, {
    deleted: from.deleted || into.deleted,
    hidden: from.hidden || into.hidden,
    ...(from.userOverride && !into.userOverride && { userOverride: true, cullState: from.cullState, cullReason: null }),
  });
  await decideAgain(tx, event, [into.id]);
}

async function otherHalf({ tx }: Locked, { id, photoId }: FileRow): Promise<FileRow | undefined> {
  return (await filesOfPhoto(tx, photoId)).find((other) => other.id !== id && other.role !== 'finished');
}

/**
 * Announcing pairs files by the times that clients report, which a copied folder loses. Once a file's own metadata is
 * known, this undoes a wrong pairing and makes a missed one. Returns the file as it then stands, and its other half.
 */
export async function pairAgain(locked: Locked, read: FileRow): Promise<[FileRow, FileRow?]> {
  let file = read;
  const sibling = await otherHalf(locked, file);
  if (sibling && areHalves(file, sibling)) return [file, sibling];
  // Verdict, faces and edits belong to the picture that has been shown, so that file keeps the photo.
  if (sibling?.thumbKey) file = await moveOut(locked, file);
  else if (sibling) await settle(locked, (await moveOut(locked, sibling)).photoId);

  const partner = await findPartner(locked.tx, file);
  if (!partner || (partner.uploadState !== 'uploaded' && !partner.thumbKey)) return [file];
  const { currentEditId, files } = (await findPhoto(locked.tx, file.photoId))!;
  if (currentEditId || files.length > 1) return [file];
  await absorb(locked, file.photoId, partner.photoId);
  return [{ ...file, photoId: partner.photoId }, partner];
}
