/** Passed in, so that tests can run hours in milliseconds and Android can keep time in the background. */
export interface Clock {
  now(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, callback: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

/**
 * Silence is counted in ticks, not read from the clock: a suspended app wakes to a single late tick, and so does not
 * abort a transfer that went on without it.
 */
const TICKS = 6;

export class StalledError extends Error {
  constructor() {
    super('The connection stalled.');
  }
}

interface Watch {
  clock: Clock;
  silenceMs: number;
  signal?: AbortSignal;
}

/** Runs `work`, and gives up on it after a silence or an abort, even if it never settles. */
export function watched<T>(
  { clock, silenceMs, signal }: Watch,
  work: (signal: AbortSignal, alive: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  let silentTicks = 0;
  let cancelTick = (): void => {};
  let onAbort = (): void => {};

  return new Promise<T>((resolve, reject) => {
    const giveUp = (error: Error): void => {
      reject(error);
      controller.abort();
    };
    const tick = (): void => {
      if (silentTicks++ >= TICKS) giveUp(new StalledError());
      else cancelTick = clock.after(silenceMs / TICKS, tick);
    };
    onAbort = () => giveUp(new Error('It was stopped.'));
    if (signal?.aborted) return onAbort();
    signal?.addEventListener('abort', onAbort);
    tick();
    work(controller.signal, () => (silentTicks = 0)).then(resolve, reject);
  }).finally(() => {
    cancelTick();
    signal?.removeEventListener('abort', onAbort);
  });
}
