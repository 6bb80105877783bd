import type { Uploads } from '@/features/uploads/services/queue';
import { nativeClock, routeUploads } from '@/modules/camera-link';
import { checkConnection } from '@/services/connectivity';

const CHECK_EVERY_MS = 5000;
/** On mobile data, each check of whether Wi-Fi would do again costs a request. */
const RECHECK_EVERY_MS = 30_000;

let isWatching = false;

/** Keeps uploads on a network that reaches the server while a Wi-Fi camera is tethered, and until Wi-Fi does again. */
export async function watchUploadRoute(
  { queue, serverUrl }: Pick<Uploads, 'queue' | 'serverUrl'>,
  isTethered: () => boolean,
): Promise<void> {
  if (!routeUploads || isWatching) return;
  isWatching = true;
  for (let isOnMobile = false; isOnMobile || isTethered();) {
    if (isOnMobile || queue.holds().includes('offline')) {
      const before: boolean = isOnMobile;
      isOnMobile = await routeUploads(`${serverUrl()}/health`).catch(() => before);
      if (isOnMobile !== before) void checkConnection();
    }
    await new Promise<void>((resolve) => nativeClock.after(isOnMobile ? RECHECK_EVERY_MS : CHECK_EVERY_MS, resolve));
  }
  isWatching = false;
}
