export type Queue = 'own' | 'guests';
type Release = () => void;

/**
 * Shares one connection. While both queues wait they alternate, so neither a crowd of guests nor an import can hold up
 * the other. Returns the function that waits for a turn.
 */
export function createTurns(): (queue: Queue) => Promise<Release> {
  const waiting: Record<Queue, ((release: Release) => void)[]> = { own: [], guests: [] };
  let isServing = false;

  async function serve(): Promise<void> {
    isServing = true;
    while (waiting.own.length + waiting.guests.length > 0) {
      for (const queue of Object.values(waiting)) {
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
