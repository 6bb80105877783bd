import { kindOfName } from '@gallery/contract/rules';
import type { UploadItem } from './types';

/** A waiting line with a limit on how many run at once. RAW files go last, since guests are waiting for the JPEGs. */
export class Lane {
  private readonly pictures = new Set<string>();
  private readonly raws = new Set<string>();
  readonly running = new Map<string, AbortController>();

  constructor(private readonly width: number) {}

  push({ id, name }: UploadItem): void {
    (kindOfName(name) === 'raw' ? this.raws : this.pictures).add(id);
  }

  /** Takes the first in line that may start, if there is room for one. */
  take(mayStart: (id: string) => boolean = () => true): { id: string; signal: AbortSignal } | null {
    if (this.running.size >= this.width) return null;
    for (const line of [this.pictures, this.raws]) {
      for (const id of line) {
        if (this.running.has(id) || !mayStart(id)) continue;
        const controller = new AbortController();
        line.delete(id);
        this.running.set(id, controller);
        return { id, signal: controller.signal };
      }
    }
    return null;
  }

  drop(id: string): void {
    this.pictures.delete(id);
    this.raws.delete(id);
    this.running.get(id)?.abort();
  }

  interrupt(): void {
    for (const controller of this.running.values()) controller.abort();
  }
}
