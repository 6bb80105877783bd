import { useUploadSettings } from '../stores/upload-store';
import type { DeviceState } from './device';

const thisTab = String(Math.random());
const SENDER_KEY = 'uploads:sending-tab';
const CLAIM_EVERY_MS = 2000;
const CLAIM_LAPSES_MS = 6000;

/** Only Chrome on Android says which kind of network it is on. */
const connection = (navigator as { connection?: EventTarget & { type?: string } }).connection;
export const HAS_MOBILE_DATA_SWITCH: boolean = connection?.type !== undefined;
/** A browser's allowance is often little more than a phone's warning level. */
export const LOW_STORAGE_BYTES: number = 5e8;

/**
 * Every tab shows the whole queue, and the one that was looked at last does the sending. Should two send at once for
 * a moment, the server still keeps one photo for the same bytes.
 */
export function watchDevice(onChange: (change: Partial<DeviceState>) => void): () => void {
  const sender = (): string[] => (localStorage.getItem(SENDER_KEY) ?? '').split(' ');

  function claim(): void {
    localStorage.setItem(SENDER_KEY, `${thisTab} ${Date.now()}`);
    onChange({ standingBy: false });
  }

  function review(): void {
    const [tab, claimedAt] = sender();
    if (tab === thisTab || !(Math.abs(Date.now() - Number(claimedAt)) < CLAIM_LAPSES_MS)) claim();
    else onChange({ standingBy: true });
  }

  function onOtherTab({ key }: StorageEvent): void {
    if (key === SENDER_KEY) review();
    // Pause and Resume must reach whichever tab does the sending.
    if (key === useUploadSettings.persist.getOptions().name) void useUploadSettings.persist.rehydrate();
  }

  const listening = new AbortController();
  const options = { signal: listening.signal };
  const onNetwork = (): void => onChange({ onMobileData: connection?.type === 'cellular' });
  connection?.addEventListener('change', onNetwork, options);
  window.addEventListener('focus', claim, options);
  window.addEventListener('storage', onOtherTab, options);
  window.addEventListener('pagehide', () => sender()[0] === thisTab && localStorage.removeItem(SENDER_KEY), options);
  const timer = setInterval(review, CLAIM_EVERY_MS);

  onNetwork();
  claim();
  // Without this a browser that runs short of space may evict the queue.
  void navigator.storage?.persisted().then((granted) => granted || navigator.storage.persist());
  return () => {
    listening.abort();
    clearInterval(timer);
  };
}
