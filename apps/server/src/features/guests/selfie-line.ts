import pLimit from 'p-limit';

export interface SelfieLine {
  /** Work whose sender has left by its turn is never started. */
  join<Result>(visitor: string, left: AbortSignal, work: () => Promise<Result>): Promise<Result>;
  ahead(visitor: string): number;
}

/** A crowd's selfies wait here and not in the vision pool, where a preview would have to queue behind them all. */
export function createSelfieLine(atOnce: number): SelfieLine {
  const inTurn = pLimit(atOnce);
  const places = new Set<{ visitor: string }>();
  return {
    join(visitor, left, work) {
      const place = { visitor };
      places.add(place);
      left.addEventListener('abort', () => places.delete(place));
      return inTurn(() => {
        left.throwIfAborted();
        return work();
      }).finally(() => places.delete(place));
    },
    ahead: (visitor) =>
      Math.max(
        0,
        [...places].findIndex((place) => place.visitor === visitor),
      ),
  };
}
