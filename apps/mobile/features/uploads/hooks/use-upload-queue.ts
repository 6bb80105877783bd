import { isUnfinished, type UploadQueue } from '@gallery/uploads';
import { useEffect } from 'react';
import { toast } from '@/components/ui';
import { keepRunning, nativeClock } from '@/modules/camera-link';
import { checkConnection, isOnline, useConnectivity } from '@/services/connectivity';
import { haptics } from '@/services/haptics';
import { notifier } from '@/services/notifier';
import { useSession } from '@/services/session';
import { type DeviceState, watchDevice } from '../services/device';
import { type Uploads, uploadsOf } from '../services/queue';
import { mirrorQueue } from '../services/queue-mirror';
import { useUploads, useUploadSettings } from '../stores/upload-store';

/** Failures come in runs, and a run gets one notification. */
const GATHER_FAILURES_MS = 1000;

function followDeviceAndSettings(queue: UploadQueue): () => void {
  let device: Partial<DeviceState> = {};

  function apply(): void {
    const { paused, mobileData, originalsOnWifi } = useUploadSettings.getState();
    const isKnown = useUploadSettings.persist.hasHydrated() && device.onMobileData !== undefined;
    queue.hold('paused', paused);
    queue.hold('mobile-data', !mobileData && Boolean(device.onMobileData));
    queue.hold('previews-only', originalsOnWifi && Boolean(device.onMobileData));
    queue.hold('other-tab', Boolean(device.standingBy));
    queue.setSuspendable(Boolean(device.suspendable));
    if (isKnown) queue.hold('signed-out', false);
  }

  const stops = [
    useUploadSettings.subscribe(apply),
    useUploadSettings.persist.onFinishHydration(apply),
    // The queue and the banner each ask the server by themselves. Whichever learns first tells the other.
    useConnectivity.subscribe(() => void queue.recheck()),
    queue.subscribe((event) => {
      if (event.type === 'holds' && event.holds.includes('offline') === isOnline()) void checkConnection();
    }),
    watchDevice((change) => {
      device = { ...device, ...change };
      apply();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

function reportFailures(queue: UploadQueue): () => void {
  let cancel = (): void => {};
  return queue.subscribe((event) => {
    if (event.type !== 'failed') return;
    const { eventId } = event.item;
    cancel();
    // Android stops ordinary timers in the background, which is the only place where the notification shows.
    cancel = nativeClock.after(GATHER_FAILURES_MS, () => {
      const count = queue.items().filter((item) => item.eventId === eventId && item.state === 'failed').length;
      if (count === 0) return;
      haptics.warning();
      void notifier.notify('uploads-failed', { eventId, count });
    });
  });
}

/** Android stops a background app within seconds, and uploads outlast the camera's connection. */
function stayAliveWhileWaiting(): () => void {
  let release: (() => void) | null = null;
  const unsubscribe = useUploads.subscribe(({ items, holds }) => {
    const wanted = !holds.includes('paused') && items.some(isUnfinished);
    if (wanted) release ??= keepRunning();
    else {
      release?.();
      release = null;
    }
  });
  return () => {
    unsubscribe();
    release?.();
  };
}

/** Lets a queue send, and shows it, until the returned function is called. */
export function runUploads(uploads: Uploads): () => void {
  uploads.started.catch(() => toast.error("This device's upload queue could not be read. Restart the app."));
  const stops = [
    stayAliveWhileWaiting(),
    mirrorQueue(uploads),
    followDeviceAndSettings(uploads.queue),
    reportFailures(uploads.queue),
  ];
  return () => {
    uploads.queue.hold('signed-out', true);
    stops.forEach((stop) => stop());
  };
}

/** Runs the signed-in account's queue. */
export function useUploadQueue(): void {
  const userId = useSession((state) => state.userId);
  useEffect(() => (userId ? runUploads(uploadsOf(userId)) : undefined), [userId]);
}

/** Files on this device that the server has not confirmed: of one event, or of the whole account. */
export function useUnsafeCount(eventId?: string): number {
  const items = useUploads((state) => state.items);
  return items.filter((item) => item.state !== 'uploaded' && (!eventId || item.eventId === eventId)).length;
}
