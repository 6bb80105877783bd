import type { Photo, PhotoCounts, StreamNotice, StreamTopic } from '@gallery/contract';
import { ApiError } from '@gallery/contract/client';
import { STREAM_POLL_MS } from '@gallery/contract/rules';
import { type ChangePage, type LinkPorts, LiveLink, type Mark, wentBack } from './live-link';
import { linksExpireAt } from './links';
import { NO_COUNTS } from './order';
import { PhotoSet, type PhotoView } from './photo-set';

export const FIRST_SCREEN_PHOTOS = 100;
/** A flood of changes is drawn this often. The first change is drawn at once. */
const DRAW_EVERY_MS = 100;
/** The first screen's thumbnails get the link and the processor before the rest of a large event does. */
const REST_DELAY_MS = 800;
/** A larger event costs more to save, and is saved less often. */
const SAVE_DELAY = { leastMs: 1000, perPhotoMs: 10 };
const LINK_CHECK_MS = 30 * 60_000;
const TOPICS: StreamTopic[] = ['event', 'subjects', 'branding', 'tether'];

type Timer = 'load' | 'draw' | 'save' | 'links';

export interface Saved extends Mark {
  photos: Photo[];
}

export interface Newest extends Saved {
  counts: PhotoCounts;
}

/** Kept in two parts, so that the first screen of a large event is read as quickly as a small one's. */
export interface FeedCache {
  readNewest(): Promise<Newest | null>;
  readAll(): Promise<Saved | null>;
  write(newest: Newest, all: Photo[]): Promise<void>;
}

export interface FeedPorts extends LinkPorts {
  fetchNewest(): Promise<Newest>;
  cache: FeedCache;
}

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

/** One event's photos, kept current: the newest screenful first, then live changes, then all the rest. */
export class EventFeed {
  private state = LOADING;
  private photos = new PhotoSet();
  private readonly listeners = new Set<() => void>();
  private readonly noticeListeners = new Set<(notice: StreamNotice) => void>();
  private readonly timers = new Map<Timer, ReturnType<typeof setTimeout>>();
  private link: LiveLink | null = null;
  private first: Mark = { cursor: '' };
  /** The server has gone back to a backup: what is shown and cached stands only until it has been fetched afresh. */
  private isOutdated = false;
  /** How far the rest has been loaded; null before the cache has been asked. */
  private restCursor: string | null = null;
  private undrawn = false;
  private guesses = 0;
  private loading = false;
  private closed = false;

  constructor(private readonly ports: FeedPorts) {}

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
  refresh = (): void => {
    void this.link?.poll();
    void this.load();
  };

  merge(photos: readonly Photo[]): void {
    if (this.photos.merge(photos)) this.changed();
  }

  /** Shows a change at once, and takes it back if the server does not make it. */
  async change(ids: string[], guess: (photo: Photo) => Photo, reply: Promise<Photo[]>): Promise<void> {
    const before = ids.flatMap((id) => this.photos.get(id) ?? []);
    const show = (photos: Photo[]): void => {
      this.photos.merge(photos, true);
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
    this.link?.close();
    for (const timer of this.timers.values()) clearTimeout(timer);
  }

  private async load(): Promise<void> {
    if (this.loading || this.closed) return;
    this.loading = true;
    try {
      if (this.link && !this.photos.isComplete) await this.loadRest();
      if (!this.link) await this.loadNewest();
    } catch (error) {
      this.fail(error);
      this.after('load', STREAM_POLL_MS, () => void this.load());
    }
    this.loading = false;
  }

  private async loadNewest(): Promise<void> {
    const { cache, fetchNewest } = this.ports;
    const cached = this.isOutdated ? null : await cache.readNewest().catch(() => null);
    // A cached list whose links have run out is of use only without a network, beside its cached thumbnails.
    const isUsable = cached && linksExpireAt(cached.photos) > Date.now();
    const newest = isUsable ? cached : await fetchNewest().catch((error: unknown) => cached ?? Promise.reject(error));
    this.first = { cursor: newest.cursor, restoredAt: newest.restoredAt };
    if (this.closed) return;
    if (this.isOutdated) [this.photos, this.restCursor, this.isOutdated] = [new PhotoSet(), '', false];
    this.photos.showNewest(newest.photos, newest.counts);
    this.link = new LiveLink(this.first, this.ports, {
      onPhotos: (photos) => this.merge(photos),
      onNotice: (notice) => this.notify(notice),
      onError: (error) => this.fail(error),
      onWentBack: () => {
        [this.link, this.isOutdated] = [null, true];
        void this.load();
      },
      onReconnect: () => TOPICS.forEach((topic) => this.notify({ type: 'changed', topic })),
    });
    this.changed();
    void this.link.poll();
    clearTimeout(this.timers.get('load'));
    this.timers.delete('load');
    if (this.photos.isComplete) this.renewLinksInTime();
    else this.after('load', newest.counts.all > newest.photos.length ? REST_DELAY_MS : 0, () => void this.load());
  }

  private async loadRest(): Promise<void> {
    if (this.restCursor === null) {
      const saved = await this.ports.cache.readAll().catch(() => null);
      const isUsable = saved && !wentBack(saved, this.first);
      if (isUsable) this.photos.merge(saved.photos);
      this.restCursor = isUsable ? saved.cursor : '';
    }
    // The live link brings all that changed after the first screen's cursor.
    if (Number(this.restCursor) < Number(this.first.cursor)) await this.fetchAll(this.restCursor, false);
    this.photos.markComplete();
    this.changed();
    this.renewLinksInTime();
  }

  /** Picture links are signed for a limited time, and a photo's version does not change when they run out. */
  private renewLinksInTime(leastMs = 0): void {
    const wait = linksExpireAt(this.photos.all()) - Date.now();
    if (wait > 0) return this.after('links', Math.min(wait, LINK_CHECK_MS), () => this.renewLinksInTime());
    this.after('links', leastMs, () => {
      this.fetchAll('', true).then(
        // A device whose clock is wrong would otherwise never stop asking.
        () => this.renewLinksInTime(LINK_CHECK_MS),
        () => this.renewLinksInTime(STREAM_POLL_MS),
      );
    });
  }

  private async fetchAll(since: string, replace: boolean): Promise<void> {
    for (let page: ChangePage = { photos: [], cursor: since, hasMore: true }; page.hasMore && !this.closed;) {
      page = await this.ports.fetchChanges(page.cursor);
      this.photos.merge(page.photos, replace);
      if (replace) this.changed();
      else this.restCursor = page.cursor;
    }
  }

  private fail(error: unknown): void {
    const message = error instanceof Error ? error.message : String(error);
    if (error instanceof ApiError && error.code === 'not_found') {
      this.publish({ ...LOADING, status: 'gone', error: message });
      this.close({ save: false });
    } else if (!this.link) {
      this.publish({ ...this.state, status: 'error', error: message });
    }
  }

  private changed(): void {
    this.undrawn = true;
    if (!this.timers.has('draw')) this.draw();
  }

  private draw(): void {
    if (!this.undrawn || this.closed) return;
    this.undrawn = false;
    this.publish({ ...this.state, ...this.photos.view(), ...(this.link && { status: 'ready', error: null }) });
    this.after('draw', DRAW_EVERY_MS, () => this.draw());
    this.saveLater();
  }

  private saveLater(): void {
    this.after('save', SAVE_DELAY.leastMs + SAVE_DELAY.perPhotoMs * this.state.photos.length, () => this.save());
  }

  private save(): void {
    if (!this.link || !this.photos.isComplete) return;
    // A guess has the version of the copy that it stands in for, so a saved one would never be corrected.
    if (this.guesses > 0) return this.saveLater();
    const { photos, counts } = this.photos.view();
    const newest = { photos: photos.slice(0, FIRST_SCREEN_PHOTOS), counts, ...this.link.mark };
    this.ports.cache.write(newest, this.photos.all()).catch(() => {});
  }

  private publish(state: FeedState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }

  private notify(notice: StreamNotice): void {
    for (const listener of this.noticeListeners) listener(notice);
  }

  private after(name: Timer, ms: number, callback: () => void): void {
    if (this.closed || this.timers.has(name)) return;
    const fire = (): void => {
      this.timers.delete(name);
      callback();
    };
    this.timers.set(name, setTimeout(fire, ms));
  }
}
