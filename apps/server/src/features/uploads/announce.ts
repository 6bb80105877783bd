import { randomUUID } from 'node:crypto';
import { kindOfName, MAX_FILE_BYTES, splitFileName, type NewPhoto } from '@gallery/contract';
import type { Db, Tx } from '../../db/tables';
import { Refusal } from '../../errors';
import { inEvent } from '../events/repository';
import { insertPhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { originalKey } from './keys';
import { findPartner } from './pairing';
import { summariseFiles } from './photo-summary';
import { findFileByHash, insertFile, updateFile } from './repository';
import type { FileRow } from './tables';

type NewFile = Pick<FileRow, 'eventId' | 'name' | 'sha256' | 'reportedAt'>;

const EARLIEST = Date.UTC(1826, 0);
const LATEST = Date.UTC(3000, 0);

/** A camera with a dead clock must not stop its shot from uploading. */
export function plausibleTime(ms: number | null): Date | null {
  return ms !== null && ms > EARLIEST && ms < LATEST ? new Date(ms) : null;
}

/** The client's id is used when it is free, so that the client's tile keeps its identity. */
export async function startPhoto(tx: Tx, file: NewFile, id: string = randomUUID()): Promise<string> {
  const inserted = await insertPhoto(tx, {
    id,
    eventId: file.eventId,
    cameraFileName: file.name,
    cameraTime: file.reportedAt,
    capturedAt: file.reportedAt,
    storageKey: originalKey(file.eventId, file.sha256),
  });
  return inserted ? id : startPhoto(tx, file);
}

async function addFile(
  tx: Tx,
  { id, eventId, cameraFileName, byteSize, sha256, capturedAt }: NewPhoto,
): Promise<FileRow> {
  const name = cameraFileName.split(/[\\/]/).at(-1) || 'photo';
  const file = {
    eventId,
    name,
    byteSize,
    sha256,
    stem: splitFileName(name).stem.trim().toLowerCase(),
    kind: kindOfName(name) ?? 'jpeg',
    reportedAt: plausibleTime(Date.parse(capturedAt ?? '')) ?? new Date(),
    exifTime: null,
    cameraId: null,
  };
  const partner = await findPartner(tx, file);
  return insertFile(tx, { ...file, photoId: partner?.photoId ?? (await startPhoto(tx, file, id)) });
}

/** Within an event, bytes are a file's identity: announcing them again changes nothing, even for a deleted photo. */
export function announceFile(db: Db, announced: NewPhoto): Promise<{ photo: PhotoRow; file: FileRow }> {
  if (announced.byteSize > MAX_FILE_BYTES) {
    throw new Refusal('too-large', 'too_large', `This file is larger than ${MAX_FILE_BYTES / 2 ** 20} MB.`);
  }
  return inEvent(db, announced.eventId, async (tx) => {
    let file = (await findFileByHash(tx, announced.eventId, announced.sha256)) ?? (await addFile(tx, announced));
    if (file.uploadState !== 'uploaded' && file.byteSize !== announced.byteSize) {
      file = await updateFile(tx, file.id, { byteSize: announced.byteSize, pieces: '[]' });
    }
    return { file, photo: await summariseFiles(tx, file.photoId) };
  });
}
