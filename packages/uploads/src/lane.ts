import { kindOfName } from '@gallery/contract/rules';
import type { UploadItem } from './types';

/** A waiting line. An item keeps its place while it runs, until it is dropped. */
export class Lane {
  /** The urgent, then pictures, then RAW files, since guests are waiting for the JPEGs. */
  private readonly ranks = [new Set<string>(), new Set<string>(), new Set<string>(), new Set<string>()];
  readonly running = new Map<string, AbortController>();

  get size(): number {
    return this.ranks.reduce((sum, rank) => sum + rank.size, 0);
  }

  push({ id, name }: UploadItem, isUrgent = false): void {
    this.leave(id);
    this.ranks[(isUrgent ? 0 : 2) + Number(kindOfName(name) === 'raw')]!.add(id);
  }

  /** The first in line that is not running and may start. */
  next(mayStart: (id: string) => boolean = () => true): string | null {
    for (const rank of this.ranks) for (const id of rank) if (!this.running.has(id) && mayStart(id)) return id;
    return null;
  }

  start(id: string): AbortSignal {
    const controller = new AbortController();
    this.running.set(id, controller);
    return controller.signal;
  }

  leave(id: string): void {
    for (const rank of this.ranks) rank.delete(id);
  }

  drop(id: string): void {
    this.leave(id);
    this.running.get(id)?.abort();
  }

  interrupt(): void {
    for (const controller of this.running.values()) controller.abort();
  }
}
