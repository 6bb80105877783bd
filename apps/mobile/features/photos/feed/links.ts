import type { Photo } from '@gallery/contract';

const MARGIN_MS = 5 * 60_000;

/** A little before the first of these photos' signed links stops working. */
export function linksExpireAt(photos: readonly Photo[]): number {
  const expiryOf = ({ thumbUrl }: Photo): number => Number(thumbUrl?.match(/[?&]exp=(\d+)/)?.[1] ?? Infinity) * 1000;
  return photos.reduce((first, photo) => Math.min(first, expiryOf(photo)), Infinity) - MARGIN_MS;
}

/** The same for every signature of one file, so that a renewed link finds the cached picture. */
export function cacheKeyOf(url: string): string {
  return url.replace(/[?&](?:exp|sig)=[^&]*/g, '');
}
