import { useBatchNotices } from '@/features/batch/hooks/use-batch-notices';
import { useSentPicksNotices } from '@/features/share/hooks/use-sent-picks';
import { useResumeTethering } from '@/features/tether';
import { useUploadQueue } from '@/features/uploads';
import { useNotificationTaps } from '@/hooks/use-notification-taps';
import { useReturnToLink } from '@/hooks/use-return-to-link';

/** Work that runs on every screen for as long as one account is signed in: one hook a line. */
export function BackgroundWork(): null {
  useNotificationTaps();
  useReturnToLink();
  useUploadQueue();
  useResumeTethering();
  useBatchNotices();
  useSentPicksNotices();
  return null;
}
