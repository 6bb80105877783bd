// Where bytes enter an event, by whatever route. Nothing here knows HTTP.
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import {
  kindOfFile,
  MAX_FILE_BYTES,
  MAX_PIXELS,
  MAX_PREVIEW_BYTES,
  PHOTO_FORMATS,
  PHOTO_HEAD_BYTES,
  PREVIEW_EDGE,
} from '@gallery/contract';
import { inspectFile } from '@gallery/vision';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { notFound, OwnerDeleted, Refusal } from '../../errors';
import { purgeFolderJob } from '../../store/purge';
import { requireStorage, withStorage } from '../accounts/storage';
import { findEvent, inEvent } from '../events/repository';
import { originalKey } from '../photos/keys';
import { findPhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { announceFile, roleOf, tooLarge, type Sender } from './announce';
import { piecesFolder, standInFolder } from './keys';
import { discardJob, queueDescribe } from './queueing';
import { findFile, updateFile, type FileChanges } from './repository';
import { settle } from './settle';
import { spool, type Bytes, type Spooled } from './spool';
import type { FileRow } from './tables';

export type IntakeDeps = Pick<Context, 'config' | 'db' | 'jobs' | 'store' | 'scratch'>;
type Examined = Pick<FileRow, 'kind' | 'isLarge'>;

/** Room is held for this much while a file of unknown size arrives. */
const USUAL_FILE_BYTES = 64 * 2 ** 20;
const MAX_PREVIEW_PIXELS = (2 * PREVIEW_EDGE) ** 2;

export async function examine(path: string, name: string): Promise<Examined> {
  const { kind, otherType, pixels, isLarge } = await inspectFile(path);
  if (pixels && pixels > MAX_PIXELS) {
    throw new Refusal('too-large', 'too_many_pixels', `This photo has more than ${MAX_PIXELS / 1e6} megapixels.`);
  }
  const accepted = kindOfFile(name, await buffer(createReadStream(path, { end: PHOTO_HEAD_BYTES })));
  // A RAW with another extension shows only in its tags.
  if (accepted) return { kind: kind === 'raw' ? kind : accepted, isLarge };
  const message = `This file is ${otherType ? `${otherType}, not` : 'not'} a ${PHOTO_FORMATS} photo.`;
  throw new Refusal('wrong-type', 'not_a_photo', message);
}

/** Two uploads of one file can race. Once either has finished, the other changes nothing. Undefined if it was withdrawn. */
export function changeUnfinished(
  { db, jobs }: Pick<Context, 'db' | 'jobs'>,
  { id, eventId }: FileRow,
  change: (file: FileRow, tx: Tx) => FileChanges | Promise<FileChanges>,
): Promise<FileRow | undefined> {
  return inEvent(db, eventId, async (tx, event) => {
    const file = await findFile(tx, id);
    if (!file || file.uploadState === 'uploaded') return file;
    const changed = await updateFile(tx, id, { ...(await change(file, tx)), updatedAt: new Date() });
    await settle({ jobs, tx, event }, file.photoId);
    return changed;
  });
}

/** The row says `uploaded` only after the store holds the verified bytes, and the first job commits with it. */
async function storeOriginal(deps: IntakeDeps, file: FileRow, path: string, found: Examined): Promise<FileRow> {
  const { db, jobs, store } = deps;
  const { eventId, sha256 } = file;
  await store.putFile(originalKey(eventId, sha256), path);
  const kept = await changeUnfinished(deps, file, async (current, tx) => {
    await queueDescribe(jobs, tx, { ...current, ...found });
    // An earlier attempt may have been cut off between storing a piece and recording it.
    if (file.attempts > 0 || current.pieces.length > 0) {
      await jobs.send(tx, purgeFolderJob, { folder: piecesFolder(file) });
    }
    const attempts = current.attempts + Number(current.uploadState !== 'uploading');
    const role = current.role === 'finished' ? current.role : roleOf(found.kind);
    return { ...found, role, attempts, uploadState: 'uploaded', error: null, pieces: '[]' };
  });
  if (kept) return kept;
  await jobs.send(db, discardJob, { eventId, sha256, keys: [] });
  throw notFound('The upload');
}

export function keepOriginal(deps: IntakeDeps, file: FileRow, path: string, found: Examined): Promise<FileRow> {
  return withStorage(deps, file.eventId, file.byteSize, () => storeOriginal(deps, file, path, found));
}

interface Unannounced {
  eventId: string;
  name: string;
  bytes: Bytes;
}

async function* whileRoom({ scratch }: IntakeDeps, bytes: Bytes): Bytes {
  let size = 0;
  for await (const chunk of bytes) {
    size += chunk.length;
    if (size > USUAL_FILE_BYTES) await scratch.requireRoom(chunk.length);
    yield chunk;
  }
}

/** Lends a stream of unknown size as a file, once that has proved to be a photo for which there is room. */
export async function withArrival<T>(
  deps: IntakeDeps,
  { eventId, name, bytes }: Unannounced,
  use: (path: string, spooled: Spooled, found: Examined) => Promise<T>,
): Promise<T> {
  const { db, scratch } = deps;
  const event = await findEvent(db, eventId);
  if (!event) throw new OwnerDeleted('The event');
  return scratch.withPath(async (path) => {
    const spooled = await scratch.withRoom(USUAL_FILE_BYTES, () =>
      spool(whileRoom(deps, bytes), path, MAX_FILE_BYTES, tooLarge),
    );
    if (spooled.size === 0) throw new Refusal('unusable', 'empty_file', 'The file is empty.');
    const found = await examine(path, name);
    await requireStorage(deps, event.ownerId, spooled.size);
    return use(path, spooled, found);
  });
}

/** A file of which nothing is known beforehand. Resolves once it is durable; a stream that fails leaves no photo. */
export function takeFile(deps: IntakeDeps, arrival: Unannounced & { sender: Sender }): Promise<PhotoRow> {
  const { eventId, name, sender } = arrival;
  return withArrival(deps, arrival, async (path, { size, sha256 }, found) => {
    const announced = { id: randomUUID(), eventId, cameraFileName: name, byteSize: size, sha256 };
    const { file, photo } = await announceFile(deps, announced, sender);
    if (file.uploadState === 'uploaded') return photo;
    return (await findPhoto(deps.db, (await keepOriginal(deps, file, path, found)).photoId))!;
  });
}

/** A preview that comes again, or after its original, is dropped. */
export async function takePreview(
  { db, jobs, store, scratch }: IntakeDeps,
  file: FileRow,
  bytes: Bytes,
): Promise<void> {
  const isWanted = ({ previewKey, uploadState }: FileRow): boolean => !previewKey && uploadState !== 'uploaded';
  const refusal = (): Refusal =>
    new Refusal('unusable', 'bad_preview', `A preview is a JPEG of about ${PREVIEW_EDGE} px, and at most 2 MB.`);
  const previewKey = standInFolder(file) + randomUUID().replaceAll('-', '');
  await scratch.withPath(async (path) => {
    await scratch.withRoom(MAX_PREVIEW_BYTES, () => spool(bytes, path, MAX_PREVIEW_BYTES, refusal));
    const { kind, pixels } = await inspectFile(path);
    if (kind !== 'jpeg' || !pixels || pixels > MAX_PREVIEW_PIXELS) throw refusal();
    if (isWanted(file)) await store.putFile(previewKey, path);
  });
  if (!isWanted(file)) return;
  const isKept = await inEvent(db, file.eventId, async (tx) => {
    const current = await findFile(tx, file.id);
    if (!current || !isWanted(current)) return false;
    await queueDescribe(jobs, tx, await updateFile(tx, file.id, { previewKey, updatedAt: new Date() }));
    return true;
  });
  if (!isKept) await store.remove(previewKey);
}
