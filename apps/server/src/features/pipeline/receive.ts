// The bytes of a file that was announced: whole, or in pieces that outlast a broken link.
import { randomUUID } from 'node:crypto';
import type { UploadProgress } from '@gallery/contract';
import { notFound, Refusal } from '../../errors';
import { MissingFileError } from '../../store/media-store';
import { changeUnfinished, examine, keepOriginal, type IntakeDeps as Deps } from './intake';
import { piecesFolder } from './keys';
import { purgeFolderJob } from '../../store/purge';
import { appendPiece, findFile, idleUploads } from './repository';
import { spool, type Bytes } from './spool';
import type { FileRow, Piece } from './tables';

const MAX_PIECES = 5000;
const ABANDONED_AFTER_MS = 7 * 24 * 3600 * 1000;
/** A whole file that is in sooner is never shown as uploading, which saves a transaction. */
const SHOW_AFTER_MS = 300;

export function receivedBytes(file: FileRow): number {
  return file.uploadState === 'uploaded' ? file.byteSize : file.pieces.reduce((sum, { size }) => sum + size, 0);
}

const progressOf = (file: FileRow): UploadProgress => ({
  received: receivedBytes(file),
  uploaded: file.uploadState === 'uploaded',
});

const wrongOffset = (): Refusal =>
  new Refusal(
    'conflict',
    'wrong_offset',
    'This piece does not start where the last one ended. Announce the file again.',
  );

function storeWhole(deps: Deps, file: FileRow, bytes: Bytes): Promise<FileRow> {
  return deps.scratch.withPath(async (path) => {
    const { size, sha256 } = await spool(bytes, path, file.byteSize);
    if (size !== file.byteSize || sha256 !== file.sha256) {
      throw new Refusal('unusable', 'hash_mismatch', 'The bytes that arrived do not match the announced hash.');
    }
    return keepOriginal(deps, file, path, await examine(path, file.name));
  });
}

async function* joined({ store }: Deps, pieces: Piece[], last: Bytes): Bytes {
  for (const { key } of pieces) yield* (await store.open(key)).stream;
  yield* last;
}

async function storePiece({ db, store, scratch }: Deps, file: FileRow, body: Bytes): Promise<FileRow> {
  if (file.pieces.length >= MAX_PIECES) {
    throw new Refusal('unusable', 'too_many_pieces', 'Send the file in larger pieces.');
  }
  const key = piecesFolder(file) + randomUUID();
  const appended = await scratch.withPath(async (path) => {
    const { size } = await spool(body, path, file.byteSize - receivedBytes(file) - 1);
    await store.putFile(key, path);
    return appendPiece(db, file, { key, size });
  });
  if (appended) return appended;
  await store.remove(key);
  const current = await findFile(db, file.id);
  if (current?.uploadState === 'uploaded') return current;
  throw current ? wrongOffset() : notFound('The upload');
}

function showAttempt(deps: Deps, file: FileRow): Promise<unknown> {
  return changeUnfinished(deps, file, ({ attempts }) => ({
    uploadState: 'uploading',
    attempts: attempts + 1,
    error: null,
  }));
}

/** Leaves the file ready for the next attempt if this one fails. */
async function attempt(deps: Deps, file: FileRow, send: () => Promise<FileRow>): Promise<UploadProgress> {
  try {
    return progressOf(await send());
  } catch (error) {
    const kind = error instanceof Refusal ? error.kind : null;
    if (kind === 'conflict') throw error;
    const refusal = error instanceof Refusal && kind !== 'missing' && kind !== 'full' ? error.message : null;
    const startOver = refusal !== null || error instanceof MissingFileError;
    const after = await changeUnfinished(deps, file, ({ attempts, uploadState }) => ({
      uploadState: refusal && kind !== 'unusable' ? 'failed' : 'queued',
      attempts: attempts + Number(uploadState !== 'uploading'),
      error: refusal,
      ...(startOver && { pieces: '[]' }),
    }));
    if (!after) throw notFound('The upload');
    if (after.uploadState === 'uploaded' && !refusal) return progressOf(after);
    if (startOver) await deps.store.removeFolder(piecesFolder(file));
    throw error instanceof MissingFileError ? wrongOffset() : error;
  }
}

export async function receiveWhole(deps: Deps, file: FileRow, body: Bytes): Promise<UploadProgress> {
  if (file.uploadState === 'uploaded') return progressOf(file);
  return deps.scratch.withRoom(file.byteSize, () =>
    attempt(deps, file, async () => {
      let showing: Promise<unknown> | undefined;
      // Whatever stops this from being shown stops the upload too, which reports it.
      const timer = setTimeout(() => (showing = showAttempt(deps, file).catch(() => {})), SHOW_AFTER_MS);
      return storeWhole(deps, file, body).finally(() => (clearTimeout(timer), showing));
    }),
  );
}

export async function receivePiece(
  deps: Deps,
  file: FileRow,
  { offset, length, body }: { offset: number; length: number; body: Bytes },
): Promise<UploadProgress> {
  if (file.uploadState === 'uploaded') return progressOf(file);
  if (offset !== receivedBytes(file)) throw wrongOffset();
  const isLast = offset + length >= file.byteSize;
  if (isLast && offset === 0) return receiveWhole(deps, file, body);
  return deps.scratch.withRoom(isLast ? file.byteSize : length, () =>
    attempt(deps, file, async () => {
      if (file.uploadState !== 'uploading') await showAttempt(deps, file);
      return isLast ? storeWhole(deps, file, joined(deps, file.pieces, body)) : storePiece(deps, file, body);
    }),
  );
}

/** The file stays announced, and a device that still has it starts again from its first byte. */
export async function forgetAbandonedUploads(deps: Deps): Promise<void> {
  const since = new Date(Date.now() - ABANDONED_AFTER_MS);
  for (const file of await idleUploads(deps.db, since)) {
    await changeUnfinished(deps, file, async ({ updatedAt }, tx) => {
      if (updatedAt > since) return {};
      await deps.jobs.send(tx, purgeFolderJob, { folder: piecesFolder(file) });
      return { uploadState: 'queued', pieces: '[]' };
    });
  }
}
