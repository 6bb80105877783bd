import { randomUUID } from 'node:crypto';
import { kindOfName, MAX_FILE_BYTES, stemOf, type FileKind, type NewPhoto } from '@gallery/contract';
import type { Context } from '../../context';
import { notFound, Refusal } from '../../errors';
import { photoFolder } from '../../store/media-store';
import { purgeFolder } from '../../store/purge';
import { inEvent } from '../events/repository';
import { originalKey } from '../photos/keys';
import { findPhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { piecesFolder, standInFolder } from './keys';
import { findPartner, pairAgain } from './pairing';
import { discardJob } from './queueing';
import { deleteFile, findFileByHash, insertFile, updateFile } from './repository';
import { settle, startPhoto, type Locked } from './settle';
import type { FileRow } from './tables';

type Deps = Pick<Context, 'db' | 'jobs'>;

/** A shooter's key, or null for the event's owner. */
export type Sender = { id: string; name: string } | null;

interface Announced {
  photo: PhotoRow;
  file: FileRow;
}

const EARLIEST = Date.UTC(1826, 0);
const LATEST = Date.UTC(3000, 0);

/** A camera with a dead clock must not stop its shot from uploading. */
export function plausibleTime(ms: number | null): Date | null {
  return ms !== null && ms > EARLIEST && ms < LATEST ? new Date(ms) : null;
}

export const tooLarge = (): Refusal =>
  new Refusal('too-large', 'too_large', `This file is larger than ${MAX_FILE_BYTES / 2 ** 20} MB.`);

export const roleOf = (kind: FileKind): FileRow['role'] => (kind === 'raw' ? 'raw' : 'camera');

function namesOf({ cameraFileName }: NewPhoto): Pick<FileRow, 'name' | 'stem'> {
  const name = cameraFileName.split(/[\\/]/).at(-1) || 'photo';
  return { name, stem: stemOf(name) };
}

async function addFile(locked: Locked, announced: NewPhoto, sender: Sender): Promise<Announced> {
  const { eventId, byteSize, sha256, capturedAt } = announced;
  const kind = kindOfName(announced.cameraFileName) ?? 'jpeg';
  const known = {
    id: randomUUID(),
    eventId,
    byteSize,
    sha256,
    kind,
    role: roleOf(kind),
    ...namesOf(announced),
    keyId: sender?.id ?? null,
    shooter: sender?.name ?? null,
    uploadState: 'queued' as const,
    exifTime: null,
    cameraId: null,
    error: null,
    previewKey: null,
    thumbKey: null,
    reportedAt: plausibleTime(Date.parse(capturedAt ?? '')) ?? new Date(),
  };
  const partner = await findPartner(locked.tx, known);
  const started = partner ? null : await startPhoto(locked.tx, known, announced.id);
  const file = await insertFile(locked.tx, { ...known, photoId: partner?.photoId ?? started!.id });
  return { file, photo: started ?? (await settle(locked, file.photoId)) };
}

/** File managers add a word or a number, in the user's language. */
const isCopyOf = (copy: string, stem: string): boolean =>
  copy.endsWith(` ${stem}`) || (copy.startsWith(stem) && /^[-_ (]/.test(copy.slice(stem.length)));

/** Of `IMG_1.JPG` and an identical `IMG_1 copy.JPG`, the camera's name is kept, whichever came first. */
async function announceAgain(locked: Locked, known: FileRow, announced: NewPhoto): Promise<Announced> {
  let file = known;
  if (file.uploadState !== 'uploaded' && file.byteSize !== announced.byteSize) {
    file = await updateFile(locked.tx, file.id, { byteSize: announced.byteSize, pieces: '[]' });
  }
  const names = namesOf(announced);
  if (isCopyOf(file.stem, names.stem)) {
    file = await updateFile(locked.tx, file.id, names);
    if (file.reading && file.role !== 'finished') [file] = await pairAgain(locked, file);
  }
  return { file, photo: await settle(locked, file.photoId) };
}

/** Within an event, bytes are a file's identity: announcing them again adds nothing, even for a deleted photo. */
export function announceFile({ db, jobs }: Deps, announced: NewPhoto, sender: Sender): Promise<Announced> {
  if (announced.byteSize > MAX_FILE_BYTES) throw tooLarge();
  return inEvent(db, announced.eventId, async (tx, event) => {
    const file = await findFileByHash(tx, event.id, announced.sha256);
    if (!file) return addFile({ jobs, tx, event }, announced, sender);
    if (!sender || sender.id === file.keyId) return announceAgain({ jobs, tx, event }, file, announced);
    return { file, photo: (await findPhoto(tx, file.photoId))! };
  });
}

/** Takes back an announcement, so that these bytes are new to the event again. A stored file is never removed. */
export function withdrawFile(
  { db, jobs }: Deps,
  { id, eventId }: PhotoRow,
  sha256: string,
  sender: Sender,
): Promise<PhotoRow> {
  return inEvent(db, eventId, async (tx, event) => {
    const before = (await findPhoto(tx, id))!;
    const file = await findFileByHash(tx, eventId, sha256);
    if (sender && (file?.keyId !== sender.id || file.photoId !== id)) throw notFound('The photo');
    if (file?.photoId !== id || file.uploadState === 'uploaded') return before;
    await deleteFile(tx, file.id);
    const photo = await settle({ jobs, tx, event }, id);
    if (file.attempts > 0) await purgeFolder(jobs, tx, piecesFolder(file));
    if (file.previewKey) await purgeFolder(jobs, tx, standInFolder(file));
    if (photo.mergedInto && before.shown) await purgeFolder(jobs, tx, photoFolder(eventId, id));
    const keys = photo.mergedInto ? [before.thumbKey, before.previewKey].filter((key) => key !== null) : [];
    await jobs.send(tx, discardJob, { eventId, sha256, keys });
    return photo;
  });
}

/** A withdrawn file's bytes may have reached the store. Holding the lock keeps them from being announced again meanwhile. */
export async function discardFile(
  { db, store }: Pick<Context, 'db' | 'store'>,
  { eventId, sha256, keys }: NonNullable<typeof discardJob.payload>,
): Promise<void> {
  for (const key of keys) await store.remove(key);
  await inEvent(db, eventId, async (tx) => {
    if (!(await findFileByHash(tx, eventId, sha256))) await store.remove(originalKey(eventId, sha256));
  });
}
