import type { PhotoFile, UploadState } from '@gallery/contract';
import type { Tx } from '../../db/tables';
import { updatePhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { originalKey } from './keys';
import { filesOfPhoto } from './repository';
import type { FileRow } from './tables';

/** A photo is only as safe as its least safe file. */
const LEAST_SAFE_FIRST: UploadState[] = ['failed', 'uploading', 'queued', 'uploaded'];

const rawLast = (a: FileRow, b: FileRow): number => Number(a.kind === 'raw') - Number(b.kind === 'raw');

/** A JPEG takes over from its RAW only once it has been read: it may be damaged, or turn out to be another shot. */
function sourceAmong(files: FileRow[]): FileRow {
  const stored = files.filter(({ uploadState }) => uploadState === 'uploaded');
  return (
    stored.find((file) => file.readable) ?? stored.find((file) => file.readable === null) ?? stored[0] ?? files[0]!
  );
}

/** Brings a photo's row in line with its files. Call it after any change to them. */
export async function summariseFiles(tx: Tx, photoId: string): Promise<PhotoRow> {
  const files = (await filesOfPhoto(tx, photoId)).sort(rawLast);
  const source = sourceAmong(files);
  const views = files.map(({ kind, name, byteSize, sha256, uploadState, error }): PhotoFile => ({
    role: kind === 'raw' ? 'raw' : 'camera',
    hasPreview: false,
    kind,
    name,
    byteSize,
    sha256,
    uploadState,
    error,
  }));
  return updatePhoto(tx, photoId, {
    files: JSON.stringify(views),
    cameraFileName: files[0]!.name,
    storageKey: originalKey(source.eventId, source.sha256),
    uploadState: LEAST_SAFE_FIRST.find((state) => files.some((file) => file.uploadState === state)),
    uploadAttempts: Math.max(...files.map((file) => file.attempts)),
  });
}
