import { isTooSmallForPrint, type Photo } from '@gallery/contract';
import { isHeld } from '@gallery/contract/rules';
import { IS } from './feed/counts';
import { isRawName, standingOf, type Tile } from './feed/tiles';

function describeVerdict(photo: Photo | null): string {
  if (photo && IS.toCheck(photo)) return 'To check';
  if (photo && IS.finished(photo) && photo.cullState === 'kept') return 'Finished';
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
  return photo.shown !== 'preview' && photo.files.every((file) => file.kind === 'raw') && isTooSmallForPrint(photo);
}

const SPOKEN = {
  queued: 'queued',
  uploading: 'uploading',
  live: 'live, original to come',
  safe: 'uploaded',
  failed: 'upload failed',
};

/** Everything that a tile's badges say, for a screen reader. */
export function describeTile(tile: Tile): string {
  const { cameraFileName, photo } = tile;
  return [
    cameraFileName,
    SPOKEN[standingOf(tile)],
    describeVerdict(photo).toLowerCase(),
    photo && isHeld(photo) && 'waiting for review',
    hasRaw(tile) && 'RAW',
    photo && isSmallRaw(photo) && 'too small for print',
    photo?.currentEditId && 'edited',
    photo?.editError && 'edit failed',
    photo?.hidden && 'hidden from guests',
    photo?.shooter && `by ${photo.shooter}`,
    photo?.deleted && 'deleted',
  ]
    .filter(Boolean)
    .join(', ');
}

const NOT_SAFE = {
  queued: 'Queued for upload',
  uploading: 'Uploading',
  live: 'Live, original to come',
  failed: 'Upload failed',
};

/** The line beneath a photo in the viewer. */
export function describeStanding(tile: Tile): string {
  const { photo } = tile;
  const standing = standingOf(tile);
  if (photo?.deleted) return 'Deleted';
  return [
    standing !== 'safe' && NOT_SAFE[standing],
    describeVerdict(photo),
    photo && isHeld(photo) && 'Waiting for review',
    photo?.currentEditId && 'Edited',
    photo?.hidden && 'Hidden from guests',
    photo?.shooter && `By ${photo.shooter}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
