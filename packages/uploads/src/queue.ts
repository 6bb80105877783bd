import type { Api } from '@gallery/contract/client';
import { type Clock, systemClock } from '@gallery/contract/clock';
import { Gate } from './gate';
import { Ledger } from './ledger';
import { Link } from './link';
import type { Shrink } from './preview/make';
import { Scheduler } from './scheduler';
import { isUnfinished } from './summary';
import type { DraftFile, FileStore, Hold, Journal, QueueEvent } from './types';
import type { Send, Shot, ShotWriter, UploadItem, UploadRecord } from './types';

export interface QueueOptions {
  api: Api;
  /** `files` and `journal` belong to one account. */
  files: FileStore;
  journal: Journal;
  send: Send;
  /** Without it, no previews are sent. */
  shrink?: Shrink;
  /** Makes a UUID. */
  newId: () => string;
  clock?: Clock;
  /** How long an uploaded item and its file stay, so that a screen can show it until the server has a thumbnail. */
  lingerMs?: number;
}

const MAX_NAME_LENGTH = 255;
const LAST_DATE_MS = Date.UTC(9999, 0);
const DRAFT_LASTS_MS = 10 * 60_000;
const AFRESH = { state: 'queued', attempts: 0, error: null, retryAt: null, eventGone: false } as const;

/** The server would refuse these names, and a shot must not fail for its name. The end holds the extension. */
function storableName(name: string): string {
  return (
    name
      .slice(-MAX_NAME_LENGTH)
      .replace(/[\p{Cc}\p{Cs}]/gu, '')
      .trim() || 'Untitled'
  );
}

/** Saves shots and uploads them until the server confirms each one's hash. Call `start` before anything else. */
export class UploadQueue {
  private readonly clock: Clock;
  private readonly ledger: Ledger;
  private readonly link: Link;
  private readonly gate: Gate;
  private readonly scheduler: Scheduler;
  private unwatch: (() => void) | undefined;

  constructor(private readonly options: QueueOptions) {
    const { api, files, journal, send, shrink, clock = systemClock, lingerMs = 0 } = options;
    const ledger = (this.ledger = new Ledger(journal));
    const link = (this.link = new Link(clock));
    this.clock = clock;
    this.gate = new Gate(api, clock, () => {
      ledger.emit({ type: 'holds', holds: this.gate.holds() });
      this.scheduler.pump();
    });
    this.scheduler = new Scheduler({ api, files, send, clock, ledger, link }, this.gate, { lingerMs, shrink });
  }

  /** Takes up whatever an earlier run left unfinished. */
  async start(): Promise<void> {
    const { journal, files } = this.options;
    this.unwatch = journal.watch?.((id, record) => this.mirror(id, record));
    const records = (await journal.load()).sort((a, b) => a.queuedAt - b.queuedAt);
    for (const record of records) {
      if (record.isDraft && (await files.size(record.id)) === null) {
        // It was never saved, so its source still has it. A young one may be another tab's work in hand.
        if (this.clock.now() - record.queuedAt > DRAFT_LASTS_MS) await journal.remove(record.id);
      } else if (!this.ledger.get(record.id)) this.scheduler.schedule(this.ledger.adopt(record));
    }
  }

  /** Stops sending. Unfinished files stay on disk for the next start, and so do shots that are committed later. */
  async stop(): Promise<void> {
    this.unwatch?.();
    this.gate.close();
    await this.scheduler.stop();
    await this.ledger.flushed();
  }

  /** Opens a new local file, to be written in pieces and then queued. */
  async begin(shot: Shot): Promise<ShotWriter> {
    const id = this.options.newId();
    this.scheduler.setArriving(true);
    const file = await this.options.files.create(id);
    return {
      write: (bytes) => file.write(bytes),
      commit: () => this.enqueue(id, shot, file),
      abort: () => file.discard(),
    };
  }

  /** Queues a file that the platform copies into the store by itself. */
  async add(shot: Shot, copyIn: (id: string) => Promise<DraftFile>): Promise<UploadItem> {
    const id = this.options.newId();
    return this.enqueue(id, shot, await copyIn(id));
  }

  items(): UploadItem[] {
    return this.ledger.all();
  }

  item(id: string): UploadItem | undefined {
    return this.ledger.get(id);
  }

  holds(): Hold[] {
    return this.gate.holds();
  }

  bytesPerSecond(): number {
    return this.link.bytesPerSecond();
  }

  subscribe(listener: (event: QueueEvent) => void): () => void {
    return this.ledger.subscribe(listener);
  }

  /** Resolves once every item is uploaded or has failed. */
  async settled(): Promise<void> {
    for (let open = this.items().filter(isUnfinished); open.length; open = this.items().filter(isUnfinished)) {
      const waiting = new Set(open.map((item) => item.id));
      await new Promise<void>((resolve) => {
        const unsubscribe = this.subscribe((event) => {
          if (event.type === 'removed') waiting.delete(event.id);
          if (event.type === 'changed' && !isUnfinished(event.item)) waiting.delete(event.item.id);
          if (waiting.size > 0) return;
          unsubscribe();
          resolve();
        });
      });
    }
  }

  hold(
    reason: 'paused' | 'previews-only' | 'mobile-data' | 'other-tab' | 'signed-out' | 'key-ended',
    on: boolean,
  ): void {
    const begins = on && !this.holds().includes(reason);
    this.gate.set(reason, on);
    if (begins) this.scheduler.interrupt();
  }

  /** Call when the network has changed, to learn at once whether the server answers. */
  async recheck(): Promise<void> {
    await this.gate.probe();
  }

  /** iOS carries on only with requests that began before it suspends the app, so each must then be a whole file. */
  setSuspendable(suspendable: boolean): void {
    const began = suspendable && !this.scheduler.wholeFiles;
    this.scheduler.wholeFiles = suspendable;
    if (began) this.scheduler.interrupt();
  }

  /** Tries a failed or waiting item again now, with a full set of attempts. */
  retry(id: string): void {
    const item = this.ledger.get(id);
    if (!item || (item.state !== 'failed' && item.retryAt === null)) return;
    this.scheduler.schedule(this.ledger.save(id, AFRESH)!);
  }

  /** Sends a file that is not safe to another event instead. */
  move(id: string, eventId: string): void {
    if ((this.ledger.get(id)?.state ?? 'uploaded') === 'uploaded') return;
    this.scheduler.schedule(this.ledger.save(id, { ...AFRESH, eventId, photoId: null, live: false, sentBytes: 0 })!);
  }

  retryAll(): void {
    for (const { id, eventGone } of this.items()) if (!eventGone) this.retry(id);
  }

  /** Deletes the local file whether or not it is safe. Only the user may decide this. */
  discard(id: string): void {
    this.scheduler.erase(id);
  }

  /** The record goes first, so that no kill can leave a finished file that nothing knows of. */
  private async enqueue(id: string, shot: Shot, file: DraftFile): Promise<UploadItem> {
    const { journal } = this.options;
    const queuedAt = this.clock.now();
    const { eventId, capturedAt = queuedAt } = shot;
    const record: UploadRecord = {
      id,
      eventId,
      name: storableName(shot.name),
      capturedAt: capturedAt > 0 && capturedAt < LAST_DATE_MS ? capturedAt : queuedAt,
      byteSize: file.byteSize(),
      queuedAt,
      sha256: null,
      photoId: null,
      state: 'queued',
      attempts: 0,
      error: null,
    };
    try {
      if (record.byteSize === 0) throw new Error(`${record.name} is empty.`);
      await journal.put({ ...record, isDraft: true });
      await file.commit();
    } catch (error) {
      await Promise.allSettled([file.discard(), journal.remove(id)]);
      throw error;
    }
    this.ledger.adopt(record);
    const item = this.ledger.save(id, {})!;
    this.scheduler.setArriving(false);
    this.scheduler.schedule(item);
    return item;
  }

  private mirror(id: string, record: UploadRecord | null): void {
    if (!record) {
      this.scheduler.cancel(id);
      this.ledger.forget(id);
    } else if (record.state === 'uploaded' || !this.scheduler.isRunning(id)) {
      this.scheduler.schedule(this.ledger.adopt(record));
    }
  }
}
