import type { Photo } from '@gallery/contract';
import type { CullReason } from '@gallery/contract/rules';
import { isRawName, type Tile, uploadStateOf } from './feed/tiles';

export const REASON_LABELS: Record<CullReason, string> = {
  blink: 'Blink',
  blur: 'Blur',
  exposure: 'Exposure',
  duplicate: 'Duplicate',
};

export function describeVerdict(photo: Photo | null): string {
  if (photo?.userOverride) return photo.cullState === 'kept' ? 'Kept by you' : 'Rejected by you';
  if (photo?.analysis === 'failed') return 'Cannot be read';
  if (!photo || photo.cullState === 'pending') return 'Not culled yet';
  if (photo.cullState === 'kept') return 'Kept';
  return photo.cullReason ? `Rejected: ${photo.cullReason}` : 'Rejected';
}

export function hasRaw({ photo, uploads }: Tile): boolean {
  return Boolean(photo?.files.some((file) => file.kind === 'raw')) || uploads.some((item) => isRawName(item.name));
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
    photo?.currentEditId && 'edited',
    photo?.hidden && 'hidden from guests',
    photo?.deleted && 'deleted',
  ]
    .filter(Boolean)
    .join(', ');
}
