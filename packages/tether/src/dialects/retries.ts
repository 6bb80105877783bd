import type { Clock } from '@gallery/contract/clock';

const FIRST_PAUSE_MS = 250;
const LONGEST_PAUSE_MS = 30_000;
/** A file that is still being written is refused once or twice; that is not worth a warning. */
const FAILURES_WORTH_REPORTING = 4;

/** Spaces out the tries at files that the camera refuses, and never gives one up. */
export class Retries {
  private readonly failed = new Map<number, { count: number; dueAt: number }>();

  constructor(private readonly clock: Clock) {}

  isDue(handle: number): boolean {
    return (this.failed.get(handle)?.dueAt ?? -Infinity) <= this.clock.now();
  }

  fail(handle: number): void {
    const count = (this.failed.get(handle)?.count ?? 0) + 1;
    const pause = Math.min(FIRST_PAUSE_MS * 2 ** (count - 1), LONGEST_PAUSE_MS);
    this.failed.set(handle, { count, dueAt: this.clock.now() + pause });
  }

  forget(handle: number): void {
    this.failed.delete(handle);
  }

  keepOnly(handles: ReadonlySet<number>): void {
    for (const handle of [...this.failed.keys()]) if (!handles.has(handle)) this.forget(handle);
  }

  get stuck(): number {
    return [...this.failed.values()].filter(({ count }) => count >= FAILURES_WORTH_REPORTING).length;
  }
}
