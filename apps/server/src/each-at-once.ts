/**
 * Works through the items, `count` at a time. After a failure no more are begun, and it is thrown only once those under
 * way have ended, so that the caller can clean up after them.
 */
export async function eachAtOnce<T>(
  items: Iterable<T> | AsyncIterable<T>,
  count: number,
  work: (item: T) => Promise<void>,
): Promise<void> {
  const queue = (async function* () {
    yield* items;
  })();
  const turns = await Promise.allSettled(
    Array.from({ length: count }, async () => {
      for await (const item of queue) await work(item);
    }),
  );
  for (const turn of turns) if (turn.status === 'rejected') throw turn.reason;
}
