import { isUnfinished, type UploadItem } from '@gallery/uploads';
import { nativeClock } from '@/modules/camera-link';
import { NO_UPLOADS, type UploadStore, useUploads } from '../stores/upload-store';
import type { Uploads } from './queue';

/** A flood of changes is drawn this often. The first change is drawn at once. */
const DRAW_EVERY_MS = 100;
/** A long queue costs more to draw, and would leave no time for the work that it shows. */
const DRAW_MS_PER_FILE = 0.3;
const MEASURE_EVERY_MS = 2000;

const SHOWN_FIELDS = ['state', 'live', 'eventId', 'photoId', 'attempts', 'retryAt'] as const;
const looksTheSame = (a: UploadItem | undefined, b: UploadItem): boolean =>
  SHOWN_FIELDS.every((field) => a?.[field] === b[field]);

/** There are two while someone with an account also shoots for another's event. */
const mirrors = new Map<Uploads, UploadStore>();

function publish(): void {
  const all = [...mirrors.values()];
  if (all.length < 2) return useUploads.setState(all[0] ?? NO_UPLOADS);
  useUploads.setState({
    ...(all.find(({ items }) => items.some(isUnfinished)) ?? all[0]),
    items: all.flatMap(({ items }) => items),
    sent: Object.fromEntries(all.flatMap(({ sent }) => Object.entries(sent))),
  });
}

/** Keeps the store in step with a queue, at a pace that screens can draw. */
export function mirrorQueue(uploads: Uploads): () => void {
  const { queue, storage } = uploads;
  mirrors.set(uploads, NO_UPLOADS);

  function update(change: Partial<UploadStore>): void {
    const before = mirrors.get(uploads);
    if (before) mirrors.set(uploads, { ...before, ...change });
    publish();
  }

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
    update({ ...list, sent: Object.fromEntries(sent), holds: queue.holds() });
  }

  async function measure(): Promise<void> {
    const freeBytes = await storage.files.freeBytes().catch(() => null);
    update({ freeBytes, bytesPerSecond: queue.bytesPerSecond() });
  }

  const unsubscribe = queue.subscribe((event) => {
    if (event.type === 'removed') {
      listChanged = true;
      items.delete(event.id);
      sent.delete(event.id);
    } else if (event.type === 'changed') {
      const { item } = event;
      if (isUnfinished(item) && item.sentBytes > 0) sent.set(item.id, item.sentBytes);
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
    mirrors.delete(uploads);
    publish();
  };
}
