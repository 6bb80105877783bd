import { setTimeout } from 'node:timers/promises';

const GATHER_MS = 2;

type Together<Item, Result> = (key: string, item: Item, work: (items: Item[]) => Promise<Result>) => Promise<Result>;

/**
 * Lets calls that arrive together with one key share one run of the work, so that a crowd costs the database little
 * more than one guest. This is no cache: a group is closed before its work starts, so no call is answered from
 * anything that was read before it arrived.
 */
export function createTogether<Result, Item = null>(): Together<Item, Result> {
  const gathering = new Map<string, { items: Item[]; result: Promise<Result> }>();
  return (key, item, work) => {
    let group = gathering.get(key);
    if (!group) {
      const items: Item[] = [];
      const result = setTimeout(GATHER_MS).then(() => {
        gathering.delete(key);
        return work(items);
      });
      gathering.set(key, (group = { items, result }));
    }
    group.items.push(item);
    return group.result;
  };
}
