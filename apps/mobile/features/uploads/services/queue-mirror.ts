import type { UploadItem } from '@gallery/uploads';
import { nativeClock } from '@/modules/camera-link';
import { NO_UPLOADS, useUploads } from '../stores/upload-store';
import type { Uploads } from './queue';

/** A flood of changes is drawn this often. The first change is drawn at once. */
const DRAW_EVERY_MS = 100;
/** A long queue costs more to draw, and would leave no time for the work that it shows. */
const DRAW_MS_PER_FILE = 0.3;
const MEASURE_EVERY_MS = 2000;

const SHOWN_FIELDS = ['state', 'photoId', 'attempts', 'retryAt'] as const;
const looksTheSame = (a: UploadItem | undefined, b: UploadItem): boolean =>
  SHOWN_FIELDS.every((field) => a?.[field] === b[field]);

/** Keeps the store in step with a queue, at a pace that screens can draw. */
export function mirrorQueue({ queue, storage }: Uploads): () => void {
  const items = new Map(queue.items().map((item) => [item.id, item]));
  const sent = new Map<string, number>();
  let listChanged = true;
  let undrawn = true;
  let cancelDraw: (() => void) | null = null;

  function draw(): void {
    // The store also decides when Android may let the app sleep, so it must keep up in the background.
    cancelDraw = undrawn ? nativeClock.after(Math.max(DRAW_EVERY_MS, DRAW_MS_PER_FILE * items.size), draw) : null;
    if (!undrawn) return;
    const list = listChanged ? { items: [...items.values()] } : null;
    undrawn = listChanged = false;
    useUploads.setState({ ...list, sent: Object.fromEntries(sent), holds: queue.holds() });
  }

  async function measure(): Promise<void> {
    const freeBytes = await storage.files.freeBytes().catch(() => null);
    useUploads.setState({ freeBytes, bytesPerSecond: queue.bytesPerSecond() });
  }

  const unsubscribe = queue.subscribe((event) => {
    if (event.type === 'removed') {
      listChanged = true;
      items.delete(event.id);
      sent.delete(event.id);
    } else if (event.type === 'changed') {
      const { item } = event;
      if (item.state === 'uploading') sent.set(item.id, item.sentBytes);
      else sent.delete(item.id);
      if (!looksTheSame(items.get(item.id), item)) {
        listChanged = true;
        items.set(item.id, item);
      }
    }
    undrawn = true;
    if (!cancelDraw) draw();
  });
  const measureTimer = setInterval(() => void measure(), MEASURE_EVERY_MS);
  draw();
  void measure();

  return () => {
    unsubscribe();
    cancelDraw?.();
    clearInterval(measureTimer);
    useUploads.setState(NO_UPLOADS);
  };
}
