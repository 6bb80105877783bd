import type { UploadItem } from './types';

export function isUnfinished({ state }: UploadItem): boolean {
  return state === 'queued' || state === 'uploading';
}

export interface QueueSummary {
  /** Files that are queued or uploading. */
  waiting: number;
  failed: number;
  bytesLeft: number;
}

export function summarise(items: Iterable<UploadItem>): QueueSummary {
  const summary = { waiting: 0, failed: 0, bytesLeft: 0 };
  for (const item of items) {
    if (item.state === 'failed') summary.failed += 1;
    if (!isUnfinished(item)) continue;
    summary.waiting += 1;
    summary.bytesLeft += item.byteSize - item.sentBytes;
  }
  return summary;
}
