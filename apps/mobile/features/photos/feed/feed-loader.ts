import type { StreamNotice, StreamTopic } from '@gallery/contract';
import { STREAM_POLL_MS } from '@gallery/contract/rules';
import { linksExpireAt } from './links';
import { type ChangePage, LiveLink, type Mark, wentBack } from './live-link';
import { PhotoSet } from './photo-set';
import type { FeedPorts } from './ports';
import { Timers } from './timers';

/** The first screen's thumbnails get the link and the processor before the rest of a large event does. */
const REST_DELAY_MS = 800;
const LINK_CHECK_MS = 30 * 60_000;
const TOPICS: StreamTopic[] = ['event', 'subjects', 'branding', 'tether', 'clients'];

interface LoadListener {
  onChange(): void;
  onNotice(notice: StreamNotice): void;
  onError(error: unknown): void;
}

/** Fills a set with an event's photos: the newest screenful first, then live changes, then all the rest. */
export class FeedLoader {
  photos = new PhotoSet();
  private readonly timers = new Timers<'load' | 'links'>();
  private link: LiveLink | null = null;
  private first: Mark = { cursor: '' };
  /** The server has gone back to a backup: what is shown and cached stands only until it has been fetched afresh. */
  private isOutdated = false;
  /** How far the rest has been loaded; null before the cache has been asked. */
  private restCursor: string | null = null;
  private loading = false;
  private closed = false;

  constructor(
    private readonly ports: FeedPorts,
    private readonly listener: LoadListener,
  ) {}

  /** How far the changes have been followed; undefined until the first screen is there. */
  get mark(): Mark | undefined {
    return this.link?.mark;
  }

  refresh(): void {
    void this.link?.poll();
    void this.load();
  }

  close(): void {
    this.closed = true;
    this.link?.close();
    this.timers.close();
  }

  private async load(): Promise<void> {
    if (this.loading || this.closed) return;
    this.loading = true;
    try {
      if (this.link && !this.photos.isComplete) await this.loadRest();
      if (!this.link) await this.loadNewest();
    } catch (error) {
      this.listener.onError(error);
      this.loadAfter(STREAM_POLL_MS);
    }
    this.loading = false;
  }

  private loadAfter(ms: number): void {
    this.timers.after('load', ms, () => void this.load());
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
    this.follow();
    this.timers.cancel('load');
    if (this.photos.isComplete) this.renewLinksInTime();
    else this.loadAfter(newest.counts.all > newest.photos.length ? REST_DELAY_MS : 0);
  }

  private follow(): void {
    const { onChange, onNotice, onError } = this.listener;
    this.link = new LiveLink(this.first, this.ports, {
      onNotice,
      onError,
      onPhotos: (photos) => this.photos.merge(photos) && onChange(),
      onWentBack: () => {
        [this.link, this.isOutdated] = [null, true];
        void this.load();
      },
      onReconnect: () => TOPICS.forEach((topic) => onNotice({ type: 'changed', topic })),
    });
    onChange();
    void this.link.poll();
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
    this.listener.onChange();
    this.renewLinksInTime();
  }

  /** Picture links are signed for a limited time, and a photo's version does not change when they run out. */
  private renewLinksInTime(leastMs = 0): void {
    const wait = linksExpireAt(this.photos.all()) - Date.now();
    if (wait > 0) return this.timers.after('links', Math.min(wait, LINK_CHECK_MS), () => this.renewLinksInTime());
    this.timers.after('links', leastMs, () => {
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
      if (replace) this.listener.onChange();
      else this.restCursor = page.cursor;
    }
  }
}
