import type { Clock } from './types';

/**
 * Silence is counted in ticks, not read from the clock: a suspended app wakes to a single late tick, and so does not
 * abort a background upload that went on without it.
 */
const TICKS = 6;

export class StalledError extends Error {
  constructor() {
    super('The upload stalled.');
  }
}

interface Watch {
  clock: Clock;
  silenceMs: number;
  signal: AbortSignal;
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
    onAbort = () => giveUp(new Error('The upload was stopped.'));
    if (signal.aborted) return onAbort();
    signal.addEventListener('abort', onAbort);
    tick();
    work(controller.signal, () => (silentTicks = 0)).then(resolve, reject);
  }).finally(() => {
    cancelTick();
    signal.removeEventListener('abort', onAbort);
  });
}
