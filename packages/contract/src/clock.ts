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

export interface Watchdog {
  /** Starts the count of silence, or starts it again. */
  alive(): void;
  stop(): void;
}

export function watchdog(clock: Clock, silenceMs: number, onSilent: () => void): Watchdog {
  let silentTicks = 0;
  let cancelTick: (() => void) | null = null;

  function tick(): void {
    cancelTick = silentTicks++ < TICKS ? clock.after(silenceMs / TICKS, tick) : null;
    if (!cancelTick) onSilent();
  }

  return {
    alive() {
      silentTicks = 0;
      if (!cancelTick) tick();
    },
    stop() {
      cancelTick?.();
      cancelTick = null;
    },
  };
}

/** Runs `work`, and gives up on it after a silence or an abort, even if it never settles. */
export function watched<T>(
  { clock, silenceMs, signal }: Watch,
  work: (signal: AbortSignal, alive: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  let isOver = false;
  let cleanUp = (): void => {};

  return new Promise<T>((resolve, reject) => {
    const giveUp = (error: Error): void => {
      reject(error);
      controller.abort();
    };
    const onAbort = (): void => giveUp(new Error('It was stopped.'));
    if (signal?.aborted) return onAbort();
    const silence = watchdog(clock, silenceMs, () => giveUp(new StalledError()));
    signal?.addEventListener('abort', onAbort);
    cleanUp = () => {
      silence.stop();
      signal?.removeEventListener('abort', onAbort);
    };
    silence.alive();
    work(controller.signal, () => isOver || silence.alive()).then(resolve, reject);
  }).finally(() => {
    isOver = true;
    cleanUp();
  });
}
