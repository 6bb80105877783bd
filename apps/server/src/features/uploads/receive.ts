import { randomUUID } from 'node:crypto';
import { FILE_EXTENSIONS, kindOfName, MAX_PIXELS, type FileKind, type UploadProgress } from '@gallery/contract';
import { inspectFile } from '@gallery/vision';
import type { Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Db, Tx } from '../../db/tables';
import { Refusal, notFound } from '../../errors';
import { MissingFileError } from '../../store/media-store';
import { inEvent } from '../events/repository';
import { queueDescribe } from '../ingest/queueing';
import { purgePieces } from './abandoned';
import { originalKey, piecesFolder } from './keys';
import { summariseFiles } from './photo-summary';
import { findFile, updateFile } from './repository';
import { spool } from './spool';
import type { FileRow, PhotoFilesTable, Piece } from './tables';

type Deps = Pick<Context, 'db' | 'jobs' | 'store' | 'scratch'>;
type Body = AsyncIterable<Buffer>;

const MAX_PIECES = 5000;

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

/** Two uploads of one file can race. Once either has finished, the other changes nothing. */
function changeUnfinished(
  db: Db,
  { id, eventId }: FileRow,
  change: (file: FileRow, tx: Tx) => Updateable<PhotoFilesTable> | Promise<Updateable<PhotoFilesTable>>,
): Promise<FileRow> {
  return inEvent(db, eventId, async (tx) => {
    const file = await findFile(tx, id);
    if (!file) throw notFound('The upload');
    if (file.uploadState === 'uploaded') return file;
    const changed = await updateFile(tx, id, await change(file, tx));
    await summariseFiles(tx, file.photoId);
    return changed;
  });
}

/** A damaged photo is still kept, since it may be the only copy. Only what is plainly no photo is refused. */
async function acceptedKind(path: string, name: string): Promise<FileKind> {
  const { kind, otherType, pixels } = await inspectFile(path);
  if (pixels && pixels > MAX_PIXELS) {
    throw new Refusal('too-large', 'too_many_pixels', `This photo has more than ${MAX_PIXELS / 1e6} megapixels.`);
  }
  // A RAW whose header is damaged looks like any TIFF.
  const named = kindOfName(name);
  const accepted = kind ?? (!otherType || (named === 'raw' && otherType === 'image/tiff') ? named : null);
  if (accepted) return accepted;
  const known = `JPEG, PNG, WebP, HEIF or RAW (${FILE_EXTENSIONS.raw.join(', ').toUpperCase()})`;
  throw new Refusal(
    'wrong-type',
    'not_a_photo',
    `This file is ${otherType ? `${otherType}, not` : 'not'} a ${known} photo.`,
  );
}

/** The row says `uploaded` only after the store holds the verified bytes, and the first job commits with it. */
function storeWhole(deps: Deps, file: FileRow, bytes: Body): Promise<FileRow> {
  const { db, jobs, store, scratch } = deps;
  return scratch.withPath(async (path) => {
    const { size, sha256 } = await spool(bytes, path, file.byteSize);
    if (size !== file.byteSize || sha256 !== file.sha256) {
      throw new Refusal('unusable', 'hash_mismatch', 'The bytes that arrived do not match the announced hash.');
    }
    const kind = await acceptedKind(path, file.name);
    await store.putFile(originalKey(file.eventId, sha256), path);
    return changeUnfinished(db, file, async ({ pieces, attempts }, tx) => {
      await queueDescribe(jobs, tx, file);
      // An earlier attempt may have been cut off between storing a piece and recording it.
      if (pieces.length > 0 || attempts > 1) await purgePieces(jobs, tx, file);
      return { kind, uploadState: 'uploaded', error: null, pieces: '[]' };
    });
  });
}

async function* joined({ store }: Deps, pieces: Piece[], last: Body): Body {
  for (const { key } of pieces) yield* (await store.open(key)).stream;
  yield* last;
}

async function storePiece(deps: Deps, file: FileRow, body: Body): Promise<FileRow> {
  const offset = receivedBytes(file);
  if (file.pieces.length >= MAX_PIECES)
    throw new Refusal('unusable', 'too_many_pieces', 'Send the file in larger pieces.');
  const key = piecesFolder(file.eventId, file.id) + randomUUID();
  const { size } = await deps.scratch.withPath(async (path) => {
    const spooled = await spool(body, path, file.byteSize - offset - 1);
    await deps.store.putFile(key, path);
    return spooled;
  });
  const changed = await changeUnfinished(deps.db, file, (current) =>
    receivedBytes(current) === offset
      ? { pieces: JSON.stringify([...current.pieces, { key, size }]) }
      : { error: null },
  );
  if (changed.pieces.at(-1)?.key === key) return changed;
  await deps.store.remove(key);
  if (changed.uploadState === 'uploaded') return changed;
  throw wrongOffset();
}

/** Shows the attempt on other devices, and leaves the file ready for the next one if it fails. */
async function attempt(deps: Deps, file: FileRow, send: () => Promise<FileRow>): Promise<UploadProgress> {
  if (file.uploadState === 'uploaded') return progressOf(file);
  try {
    if (file.uploadState !== 'uploading' || file.pieces.length === 0) {
      await changeUnfinished(deps.db, file, ({ attempts }) => ({
        uploadState: 'uploading',
        attempts: attempts + 1,
        error: null,
      }));
    }
    return progressOf(await send());
  } catch (error) {
    if (error instanceof Refusal && error.kind === 'conflict') throw error;
    const refused = error instanceof Refusal && error.kind !== 'missing';
    const startOver = refused || error instanceof MissingFileError;
    const after = await changeUnfinished(deps.db, file, () => ({
      uploadState: refused && error.kind !== 'unusable' ? 'failed' : 'queued',
      error: refused ? error.message : null,
      ...(startOver && { pieces: '[]' }),
    }));
    if (after.uploadState === 'uploaded' && !refused) return progressOf(after);
    if (startOver) await deps.store.removeFolder(piecesFolder(file.eventId, file.id));
    throw error instanceof MissingFileError ? wrongOffset() : error;
  }
}

export function receiveWhole(deps: Deps, file: FileRow, body: Body): Promise<UploadProgress> {
  return attempt(deps, file, () => storeWhole(deps, file, body));
}

export function receivePiece(
  deps: Deps,
  file: FileRow,
  { offset, length, body }: { offset: number; length: number; body: Body },
): Promise<UploadProgress> {
  return attempt(deps, file, async () => {
    if (offset !== receivedBytes(file)) throw wrongOffset();
    const isLast = offset + length >= file.byteSize;
    return isLast ? storeWhole(deps, file, joined(deps, file.pieces, body)) : storePiece(deps, file, body);
  });
}
