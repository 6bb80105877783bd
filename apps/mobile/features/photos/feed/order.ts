export interface Placed {
  id: string;
  /** An ISO time in UTC, so that text order is time order. */
  capturedAt: string;
  cameraFileName: string;
}

const descending = (a: string, b: string): number => (a < b ? 1 : a > b ? -1 : 0);

/** Frames of a burst can share a time, and then their names are in shooting order. */
export function newestFirst(a: Placed, b: Placed): number {
  return (
    descending(a.capturedAt, b.capturedAt) || descending(a.cameraFileName, b.cameraFileName) || descending(a.id, b.id)
  );
}

/** Adds a few to a long sorted list in one pass, which sorting it again would not be on a phone. */
export function mergeSorted<T extends Placed>(sorted: readonly T[], unsorted: readonly T[]): T[] {
  const extra = [...unsorted].sort(newestFirst);
  const merged: T[] = [];
  let next = 0;
  for (const item of sorted) {
    while (next < extra.length && newestFirst(extra[next]!, item) < 0) merged.push(extra[next++]!);
    merged.push(item);
  }
  return merged.concat(extra.slice(next));
}
