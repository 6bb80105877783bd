import type { Photo } from '@gallery/contract';
import type { UploadItem } from '@gallery/uploads';

const timeOf = (second: number) => Date.UTC(2027, 5, 19, 14, 0, second);

/** The fields that the stream's logic reads. */
export const photoAt = (second: number, fields: Partial<Photo> = {}) =>
  ({
    id: `p${second}`,
    version: 1,
    cameraFileName: `IMG_${second}.JPG`,
    capturedAt: new Date(timeOf(second)).toISOString(),
    uploadState: 'uploaded',
    files: [],
    shown: 'camera',
    stage: 'released',
    candidates: [],
    cullState: 'pending',
    deleted: false,
    mergedInto: null,
    ...fields,
  }) as Photo;

export const uploadAt = (second: number, name: string, fields: Partial<UploadItem> = {}) =>
  ({
    id: name,
    name,
    capturedAt: timeOf(second),
    state: 'queued',
    photoId: null,
    sha256: null,
    ...fields,
  }) as UploadItem;
