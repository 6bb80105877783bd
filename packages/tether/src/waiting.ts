import { type Clock, watchdog } from '@gallery/contract/clock';
import { linkClosed, TetherError } from './errors';

/** Owns what one connection opens, so that a single call ends every socket and wait. */
export class Scope {
  private readonly cleanups = new Set<() => void>();
  private reason: Error | null = null;

  constructor(readonly clock: Clock) {}

  get closed(): boolean {
    return this.reason !== null;
  }

  /** Runs `cleanup` on closing, or now if already closed. Returns a function that withdraws it. */
  onClose(cleanup: () => void): () => void {
    if (this.reason) cleanup();
    else this.cleanups.add(cleanup);
    return () => this.cleanups.delete(cleanup);
  }

  close(reason: Error = linkClosed()): void {
    if (this.reason) return;
    this.reason = reason;
    for (const cleanup of [...this.cleanups]) cleanup();
    this.cleanups.clear();
  }

  child(): Scope {
    const child = new Scope(this.clock);
    child.onClose(this.onClose(() => child.close(this.reason!)));
    return child;
  }

  closeAfter(ms: number, reason?: Error): () => void {
    const cancel = this.clock.after(ms, () => this.close(reason));
    const withdraw = this.onClose(cancel);
    return () => {
      cancel();
      withdraw();
    };
  }

  /** Settles as `work` does, or rejects as soon as the scope closes. */
  guard<T>(work: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const withdraw = this.onClose(() => reject(this.reason));
      work.then(resolve, reject).finally(withdraw);
    });
  }

  /** The resource is closed with the scope, even if it finishes opening afterwards. */
  own<T extends { close(): void }>(opening: Promise<T>): Promise<T> {
    return this.guard(
      opening.then((resource) => {
        this.onClose(() => resource.close());
        return resource;
      }),
    );
  }

  sleep(ms: number): Promise<void> {
    return new Alarm(this).wait(ms);
  }
}

/** A sleep that a pushed event cuts short. A ring between two waits is not lost. */
export class Alarm {
  private rung = false;
  private wake: (() => void) | null = null;

  constructor(private readonly scope: Scope) {}

  ring(): void {
    this.rung = true;
    this.wake?.();
  }

  async wait(ms: number): Promise<void> {
    let cancel = (): void => {};
    const woken = new Promise<void>((resolve) => {
      if (this.rung) return resolve();
      this.wake = resolve;
      cancel = this.scope.clock.after(ms, resolve);
    });
    try {
      await this.scope.guard(woken);
    } finally {
      cancel();
      this.rung = false;
      this.wake = null;
    }
  }
}

/** Some cameras take 15 s to answer. */
export const SILENCE_LIMIT_MS = 20_000;

export function fellSilent(): TetherError {
  return new TetherError('link', 'The camera stopped answering.');
}

/** Returns a guard that closes the scope when one wait lasts too long. A download's thousands of waits share one timer. */
export function silenceGuard(scope: Scope): <T>(work: Promise<T>) => Promise<T> {
  let isWaiting = false;
  const dog = watchdog(scope.clock, SILENCE_LIMIT_MS, () => isWaiting && scope.close(fellSilent()));
  scope.onClose(dog.stop);
  return (work) => {
    isWaiting = true;
    if (!scope.closed) dog.alive();
    return scope.guard(work).finally(() => (isWaiting = false));
  };
}

/** Returns a check that passes at most once per period, the first time at once. */
export function every(clock: Clock, ms: number): () => boolean {
  let last = -Infinity;
  return () => {
    if (Math.abs(clock.now() - last) < ms) return false;
    last = clock.now();
    return true;
  };
}

/** Hands items from callbacks to one awaiting reader. */
export class Mailbox<T> {
  private readonly items: T[] = [];
  private ended = false;
  private wake: (() => void) | null = null;

  put(item: T): void {
    if (this.ended) return;
    this.items.push(item);
    this.wake?.();
  }

  end(): void {
    this.ended = true;
    this.wake?.();
  }

  /** Resolves to null after the last item. */
  async take(): Promise<T | null> {
    while (this.items.length === 0 && !this.ended) await new Promise<void>((resolve) => (this.wake = resolve));
    return this.items.shift() ?? null;
  }
}
