import type { UploadItem } from './types';

export function isUnfinished({ state }: UploadItem): boolean {
  return state === 'queued' || state === 'uploading';
}

export interface QueueSummary {
  /** Files that are queued or uploading. */
  waiting: number;
  /** Those of them whose shots guests can already have. */
  live: number;
  failed: number;
  bytesLeft: number;
}

export function summarise(items: readonly UploadItem[]): QueueSummary {
  const summary = { waiting: 0, live: 0, failed: 0, bytesLeft: 0 };
  const livePhotos = new Set(items.filter((item) => item.live).map((item) => item.photoId));
  for (const item of items) {
    if (item.state === 'failed') summary.failed += 1;
    if (!isUnfinished(item)) continue;
    summary.waiting += 1;
    summary.live += Number(livePhotos.has(item.photoId));
    summary.bytesLeft += item.byteSize - item.sentBytes;
  }
  return summary;
}
