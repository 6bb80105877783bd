import { setTimeout } from 'node:timers/promises';

const GATHER_MS = 2;

type Together<Item, Result> = (key: string, item: Item, work: (items: Item[]) => Promise<Result>) => Promise<Result>;

/**
 * Lets calls that arrive together with one key share one run of the work, so that a crowd costs the database little
 * more than one guest. This is no cache: a group is closed before its work starts, so no call is answered from
 * anything that was read before it arrived. It stays open while the one before it runs, so groups grow with the load.
 * With 200 guests, each place that uses it would take three to ten times the CPU without it.
 */
export function createTogether<Result, Item = null>(): Together<Item, Result> {
  const gathering = new Map<string, { items: Item[]; result: Promise<Result> }>();
  const running = new Map<string, Promise<Result>>();
  return (key, item, work) => {
    let group = gathering.get(key);
    if (!group) {
      const items: Item[] = [];
      const result = Promise.allSettled([running.get(key), setTimeout(GATHER_MS)]).then(() => {
        gathering.delete(key);
        const run = work(items).finally(() => running.delete(key));
        running.set(key, run);
        return run;
      });
      gathering.set(key, (group = { items, result }));
    }
    group.items.push(item);
    return group.result;
  };
}
