import { isTooSmallForPrint, type Photo } from '@gallery/contract';
import { isRawName, type Tile, uploadStateOf } from './feed/tiles';

function describeVerdict(photo: Photo | null): string {
  if (photo?.userOverride) return photo.cullState === 'kept' ? 'Kept by you' : 'Rejected by you';
  if (photo?.analysis === 'failed') return 'Cannot be read';
  if (!photo || photo.cullState === 'pending') return 'Not culled yet';
  if (photo.cullState === 'kept') return 'Kept';
  return photo.cullReason ? `Rejected: ${photo.cullReason}` : 'Rejected';
}

export function hasRaw({ photo, uploads }: Tile): boolean {
  return Boolean(photo?.files.some((file) => file.kind === 'raw')) || uploads.some((item) => isRawName(item.name));
}

/** A RAW is shown and printed through its embedded preview, which some cameras keep small. */
export function isSmallRaw(photo: Photo): boolean {
  return photo.files.every((file) => file.kind === 'raw') && isTooSmallForPrint(photo);
}

/** Everything that a tile's badges say, for a screen reader. */
export function describeTile(tile: Tile): string {
  const { cameraFileName, photo } = tile;
  const state = uploadStateOf(tile);
  return [
    cameraFileName,
    state === 'failed' ? 'upload failed' : state,
    describeVerdict(photo).toLowerCase(),
    hasRaw(tile) && 'RAW',
    photo && isSmallRaw(photo) && 'too small for print',
    photo?.currentEditId && 'edited',
    photo?.hidden && 'hidden from guests',
    photo?.deleted && 'deleted',
  ]
    .filter(Boolean)
    .join(', ');
}

const NOT_SAFE = { queued: 'Queued for upload', uploading: 'Uploading', failed: 'Upload failed' };

/** The line beneath a photo in the viewer. */
export function describeStanding(tile: Tile): string {
  const { photo } = tile;
  const state = uploadStateOf(tile);
  if (photo?.deleted) return 'Deleted';
  return [
    state !== 'uploaded' && NOT_SAFE[state],
    describeVerdict(photo),
    photo?.currentEditId && 'Edited',
    photo?.hidden && 'Hidden from guests',
  ]
    .filter(Boolean)
    .join(' · ');
}
