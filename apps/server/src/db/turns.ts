import { setImmediate } from 'node:timers/promises';

/** Queries run on this thread and settle as microtasks, so a long queue would starve the sockets unless it paused. */
const SLICE_MS = 4;

export type Queue = 'own' | 'guests';
type Release = () => void;

/**
 * Shares one connection. While both queues wait they alternate, so neither a crowd of guests nor an import can hold up
 * the other. Returns the function that waits for a turn.
 */
export function createTurns(): (queue: Queue) => Promise<Release> {
  const waiting: Record<Queue, ((release: Release) => void)[]> = { own: [], guests: [] };
  let isServing = false;
  let sliceEndsAt = 0;

  async function serve(): Promise<void> {
    isServing = true;
    while (waiting.own.length + waiting.guests.length > 0) {
      for (const queue of Object.values(waiting)) {
        if (queue.length > 0 && performance.now() > sliceEndsAt) {
          await setImmediate();
          sliceEndsAt = performance.now() + SLICE_MS;
        }
        const begin = queue.shift();
        if (begin) await new Promise<void>(begin);
      }
    }
    isServing = false;
  }

  return (queue) =>
    new Promise((begin) => {
      waiting[queue].push(begin);
      if (!isServing) void serve();
    });
}
