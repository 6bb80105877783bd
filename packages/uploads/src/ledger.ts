import type { Journal, QueueEvent, UploadItem, UploadRecord } from './types';

function toRecord(item: UploadItem): UploadRecord {
  const { id, eventId, name, capturedAt, byteSize, queuedAt, sha256, photoId, attempts, error } = item;
  const { live, eventGone } = item;
  const state = item.state === 'uploading' ? 'queued' : item.state;
  return {
    id,
    eventId,
    name,
    capturedAt,
    byteSize,
    queuedAt,
    sha256,
    photoId,
    state,
    live,
    eventGone,
    attempts,
    error,
  };
}

/** The queue's items in memory, mirrored to the journal, with their listeners. Items are replaced, never mutated. */
export class Ledger {
  private readonly items = new Map<string, UploadItem>();
  private readonly listeners = new Set<(event: QueueEvent) => void>();
  private readonly writes = new Map<string, Promise<void>>();

  constructor(private readonly journal: Journal) {}

  get(id: string): UploadItem | undefined {
    return this.items.get(id);
  }

  all(): UploadItem[] {
    return [...this.items.values()];
  }

  subscribe(listener: (event: QueueEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: QueueEvent): void {
    for (const listener of this.listeners) listener(event);
  }

  /** Takes in a record that the journal already holds. */
  adopt(record: UploadRecord): UploadItem {
    return this.set({ ...record, sentBytes: record.state === 'uploaded' ? record.byteSize : 0, retryAt: null });
  }

  /** Changes an item in memory only. */
  show(id: string, change: Partial<UploadItem>): UploadItem | undefined {
    const item = this.items.get(id);
    return item && this.set({ ...item, ...change });
  }

  save(id: string, change: Partial<UploadItem>): UploadItem | undefined {
    const item = this.show(id, change);
    if (!item) return undefined;
    const record = toRecord(item);
    this.journal.share?.(record);
    this.write(id, () => this.journal.put(record));
    return item;
  }

  /** Drops an item from memory only. */
  forget(id: string): void {
    if (this.items.delete(id)) this.emit({ type: 'removed', id });
  }

  /** The file goes first: a record without a file is settled at the next start, and a file without a record is not. */
  erase(id: string, removeFile: () => Promise<void>): void {
    this.forget(id);
    this.write(id, () => removeFile().then(() => this.journal.remove(id)));
  }

  async flushed(): Promise<void> {
    await Promise.all(this.writes.values());
  }

  private set(item: UploadItem): UploadItem {
    this.items.set(item.id, item);
    this.emit({ type: 'changed', item });
    return item;
  }

  /**
   * In order for each item. A failed write is let go: the first record stays, and from it the next start only
   * repeats steps that are safe to repeat.
   */
  private write(id: string, step: () => Promise<void>): void {
    const write: Promise<void> = (this.writes.get(id) ?? Promise.resolve())
      .then(step)
      .catch(() => {})
      .then(() => {
        if (this.writes.get(id) === write) this.writes.delete(id);
      });
    this.writes.set(id, write);
  }
}
