import type { EventCounts, Photo } from '@gallery/contract';
import { countPhotos, NO_COUNTS } from './counts';
import { mergeSorted } from './order';

export interface PhotoView {
  /** Newest first, deleted ones included. */
  photos: readonly Photo[];
  /** Also holds RAW files that have joined another photo. */
  byId: ReadonlyMap<string, Photo>;
  /** Of the whole event, even while only its newest photos are loaded. */
  counts: EventCounts;
  complete: boolean;
}

/** An event's photos. Copies may arrive in any order and more than once: the highest version stands. */
export class PhotoSet {
  private readonly known = new Map<string, Photo>();
  private readonly changed = new Set<string>();
  private sorted: readonly Photo[] = [];
  /** While only the newest are loaded: the time at which they end, and the counts of all the others. */
  private rest: { before: string; counts: EventCounts } | null = { before: '', counts: NO_COUNTS };

  showNewest(photos: Photo[], counts: EventCounts): void {
    const listed = photos.filter((photo) => !photo.mergedInto);
    const others = countPhotos(listed, counts, -1);
    const before = others.all > 0 ? (listed.at(-1)?.capturedAt ?? '') : '';
    this.rest = others.all + others.deleted > 0 ? { before, counts: others } : null;
    this.merge(photos);
  }

  get isComplete(): boolean {
    return this.rest === null;
  }

  markComplete(): void {
    this.rest = null;
  }

  get(id: string): Photo | undefined {
    return this.known.get(id);
  }

  all(): Photo[] {
    return [...this.known.values()];
  }

  /** `guess` lets a copy of the same version in: a change shown ahead of the server, or its correction. */
  merge(photos: readonly Photo[], guess = false): boolean {
    const before = this.changed.size;
    for (const photo of photos) {
      const version = this.known.get(photo.id)?.version ?? -1;
      if (photo.version < version || (photo.version === version && !guess)) continue;
      this.known.set(photo.id, photo);
      this.changed.add(photo.id);
    }
    return this.changed.size > before;
  }

  view(): PhotoView {
    const { rest, changed, known } = this;
    const listed = new Set<string>();
    const untouched = this.sorted.filter(({ id }) => !(changed.has(id) && listed.add(id)));
    const fresh: Photo[] = [];
    for (const id of changed) {
      const photo = known.get(id)!;
      // An older photo waits for its neighbours, or the list would have gaps that fill under the reader's eyes.
      if (rest && !listed.has(id) && photo.capturedAt < rest.before) continue;
      changed.delete(id);
      if (!photo.mergedInto) fresh.push(photo);
    }
    if (fresh.length > 0 || listed.size > 0) this.sorted = mergeSorted(untouched, fresh);
    const counts = countPhotos(this.sorted, rest?.counts ?? NO_COUNTS);
    return { photos: this.sorted, byId: new Map(known), counts, complete: !rest };
  }
}
