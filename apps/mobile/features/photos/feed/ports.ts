import type { EventCounts, Photo } from '@gallery/contract';
import type { LinkPorts, Mark } from './live-link';

export const FIRST_SCREEN_PHOTOS = 100;

export interface Saved extends Mark {
  photos: Photo[];
}

export interface Newest extends Saved {
  counts: EventCounts;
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
