import type { Photo, StreamNotice } from '@gallery/contract';
import { ApiError } from '@gallery/contract/client';
import { errorMessage } from '@/utils/error-message';
import { NO_COUNTS } from './counts';
import { FeedLoader } from './feed-loader';
import type { PhotoView } from './photo-set';
import { type FeedPorts, FIRST_SCREEN_PHOTOS } from './ports';
import { Timers } from './timers';

/** A flood of changes is drawn this often. The first change is drawn at once. */
const DRAW_EVERY_MS = 100;
/** A larger event costs more to save, and is saved less often. */
const SAVE_DELAY = { leastMs: 1000, perPhotoMs: 10 };

export interface FeedState extends PhotoView {
  /** `error` only while there is nothing to show; `gone` when the event has been deleted. */
  status: 'loading' | 'ready' | 'error' | 'gone';
  error: string | null;
}

const LOADING: FeedState = {
  photos: [],
  byId: new Map(),
  counts: NO_COUNTS,
  complete: false,
  status: 'loading',
  error: null,
};

/** What the screens see of one event's photos, and what is cached of it. */
export class EventFeed {
  private state = LOADING;
  private readonly listeners = new Set<() => void>();
  private readonly noticeListeners = new Set<(notice: StreamNotice) => void>();
  private readonly timers = new Timers<'draw' | 'save'>();
  private readonly loader: FeedLoader;
  private undrawn = false;
  private guesses = 0;
  private closed = false;

  constructor(private readonly ports: FeedPorts) {
    this.loader = new FeedLoader(ports, {
      onChange: () => this.changed(),
      onNotice: (notice) => this.noticeListeners.forEach((listener) => listener(notice)),
      onError: (error) => this.fail(error),
    });
  }

  getState = (): FeedState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  onNotice(listener: (notice: StreamNotice) => void): () => void {
    this.noticeListeners.add(listener);
    return () => this.noticeListeners.delete(listener);
  }

  /** Loads what is missing and catches up, now. */
  refresh = (): void => this.loader.refresh();

  merge(photos: readonly Photo[]): void {
    if (this.loader.photos.merge(photos)) this.changed();
  }

  /** Shows a change at once, and takes it back if the server does not make it. */
  async change(ids: string[], guess: (photo: Photo) => Photo, reply: Promise<Photo[]>): Promise<void> {
    const before = ids.flatMap((id) => this.loader.photos.get(id) ?? []);
    const show = (photos: Photo[]): void => {
      this.loader.photos.merge(photos, true);
      this.changed();
    };
    this.guesses += 1;
    show(before.map(guess));
    try {
      show(await reply);
    } catch (error) {
      show(before);
      throw error;
    } finally {
      this.guesses -= 1;
    }
  }

  close({ save }: { save: boolean }): void {
    if (save && this.timers.has('save')) this.save();
    this.closed = true;
    this.loader.close();
    this.timers.close();
  }

  private fail(error: unknown): void {
    if (error instanceof ApiError && error.code === 'not_found') {
      this.publish({ ...LOADING, status: 'gone', error: error.message });
      this.close({ save: false });
    } else if (!this.loader.mark) {
      this.publish({ ...this.state, status: 'error', error: errorMessage(error) });
    }
  }

  private changed(): void {
    this.undrawn = true;
    if (!this.timers.has('draw')) this.draw();
  }

  private draw(): void {
    if (!this.undrawn || this.closed) return;
    this.undrawn = false;
    const { photos, mark } = this.loader;
    this.publish({ ...this.state, ...photos.view(), ...(mark && { status: 'ready', error: null }) });
    this.timers.after('draw', DRAW_EVERY_MS, () => this.draw());
    this.saveLater();
  }

  private publish(state: FeedState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }

  private saveLater(): void {
    this.timers.after('save', SAVE_DELAY.leastMs + SAVE_DELAY.perPhotoMs * this.state.photos.length, () => this.save());
  }

  private save(): void {
    const { photos: set, mark } = this.loader;
    if (!mark || !set.isComplete) return;
    // A guess has the version of the copy that it stands in for, so a saved one would never be corrected.
    if (this.guesses > 0) return this.saveLater();
    const { photos, counts } = set.view();
    const newest = { photos: photos.slice(0, FIRST_SCREEN_PHOTOS), counts, ...mark };
    this.ports.cache.write(newest, set.all()).catch(() => {});
  }
}
