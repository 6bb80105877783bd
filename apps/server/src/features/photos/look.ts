import type { PhotoRow } from './tables';

type LookColumns = Pick<
  PhotoRow,
  'thumbKey' | 'previewKey' | 'storageKey' | 'editThumbKey' | 'editPreviewKey' | 'editOutputKey'
>;

export interface Look {
  thumbKey: string | null;
  previewKey: string | null;
  /** The original's own bytes when there is no edit: never send it to a guest as it is. */
  fullKey: string;
}

/** The files that show a photo as it looks now, with its current edit if it has one. */
export function currentLook(photo: LookColumns): Look {
  return {
    thumbKey: photo.editThumbKey ?? photo.thumbKey,
    previewKey: photo.editPreviewKey ?? photo.previewKey,
    fullKey: photo.editOutputKey ?? photo.storageKey,
  };
}

/** False while the photo, or its edit, is made from a preview: never hand that out as the full-size picture. */
export function isFullSize(photo: Pick<PhotoRow, 'shown' | 'storageKey' | 'editOutputKey' | 'editSourceKey'>): boolean {
  if (!photo.shown || photo.shown === 'preview') return false;
  return !photo.editOutputKey || (photo.editSourceKey ?? photo.storageKey) === photo.storageKey;
}
