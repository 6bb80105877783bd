import { useMemo, useState } from 'react';

export interface Selection<Item> {
  active: boolean;
  ids: ReadonlySet<string>;
  /** Those selected that still exist. */
  items: Item[];
  start(): void;
  end(): void;
  /** Starts select mode too. */
  toggle(item: { id: string }): void;
  set(items: { id: string }[]): void;
}

const NONE: ReadonlySet<string> = new Set();

export function useSelection<Item extends { id: string }>(all: Item[]): Selection<Item> {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const items = useMemo(() => (ids ? all.filter(({ id }) => ids.has(id)) : []), [all, ids]);
  return {
    active: ids !== null,
    ids: ids ?? NONE,
    items,
    start: () => setIds(NONE),
    end: () => setIds(null),
    toggle: ({ id }) =>
      setIds((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    set: (chosen) => setIds(new Set(chosen.map(({ id }) => id))),
  };
}
