import { UPLOAD_RETRY_DELAYS_MS } from '@gallery/contract/rules';
import type { Hold, UploadItem } from '@gallery/uploads';
import { formatBytes, plural } from '@/utils/format';

/** The first that applies is shown: what the user can change comes before what they cannot. */
const HOLD_TEXTS: Record<Hold, string> = {
  'key-ended': 'The key has ended · saved on this device',
  paused: 'Paused',
  offline: 'Offline · saved on this device',
  'mobile-data': 'Waiting for Wi-Fi',
  'previews-only': 'Originals wait for Wi-Fi',
  'other-tab': 'Uploading in another tab',
  'session-expired': 'Signing in again',
  'server-busy': 'Server is busy',
  'signed-out': 'Starting',
};

export function describeHolds(holds: readonly Hold[]): string | null {
  const hold = (Object.keys(HOLD_TEXTS) as Hold[]).find((candidate) => holds.includes(candidate));
  return hold ? HOLD_TEXTS[hold] : null;
}

export function describeTimeLeft(bytesLeft: number, bytesPerSecond: number): string | null {
  if (bytesPerSecond <= 0) return null;
  const minutes = Math.round(bytesLeft / bytesPerSecond / 60);
  if (minutes < 1) return 'under a minute';
  return minutes < 100 ? `about ${minutes} min` : `about ${Math.round(minutes / 30) / 2} h`;
}

const TRIES = UPLOAD_RETRY_DELAYS_MS.length + 1;

export function describeUpload({ state, live, attempts, retryAt, byteSize }: UploadItem, sentBytes: number): string {
  const size = formatBytes(byteSize);
  if (state === 'uploaded') return `Uploaded · ${size}`;
  if (state === 'failed') return `Failed after ${plural(attempts, 'attempt')}`;
  const attempt = attempts > 0 ? ` · attempt ${attempts + 1} of ${TRIES}` : '';
  if (state === 'uploading') return `${live ? 'Live · ' : ''}${formatBytes(sentBytes)} of ${size}${attempt}`;
  return `${retryAt ? 'Retrying soon' : live ? 'Live · original queued' : 'Queued'} · ${size}${attempt}`;
}
