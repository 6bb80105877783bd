import { UPLOAD_RETRY_DELAYS_MS } from '@gallery/contract/rules';
import type { Hold, UploadItem } from '@gallery/uploads';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatBytes, plural } from '@/utils/format';

/** The first that applies is shown: what the user can change comes before what they cannot. */
const HOLD_TEXTS: Record<Hold, string> = {
  paused: 'Paused',
  offline: 'Offline · saved on this device',
  'mobile-data': 'Waiting for Wi-Fi',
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
  const ms = Math.max(1000, (bytesLeft / bytesPerSecond) * 1000);
  return `${formatDistanceStrict(0, ms)} left`;
}

const TRIES = UPLOAD_RETRY_DELAYS_MS.length + 1;

export function describeUpload({ state, attempts, retryAt, byteSize }: UploadItem, sentBytes: number): string {
  const size = formatBytes(byteSize);
  if (state === 'uploaded') return `Uploaded · ${size}`;
  if (state === 'failed') return `Failed after ${plural(attempts, 'attempt')}`;
  const attempt = attempts > 0 ? ` · attempt ${attempts + 1} of ${TRIES}` : '';
  if (state === 'uploading') return `${formatBytes(sentBytes)} of ${size}${attempt}`;
  return `${retryAt ? 'Retrying soon' : 'Queued'} · ${size}${attempt}`;
}
