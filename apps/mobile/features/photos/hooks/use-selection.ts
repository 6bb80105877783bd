import { useMemo, useState } from 'react';

export interface Selection<Item> {
  /** Undefined outside select mode. */
  ids: ReadonlySet<string> | undefined;
  /** Those selected that are still in the list, in its order. */
  items: readonly Item[];
  /** Where the last pick is in the list, or -1. */
  anchor: number;
  set(items: readonly Item[]): void;
  toggle(item: Item): void;
  extendTo(item: Item): void;
  end(): void;
}

/** Another `listName` empties it. */
export function useSelection<Item extends { id: string }>(list: readonly Item[], listName = ''): Selection<Item> {
  const [state, setState] = useState<{ ids: ReadonlySet<string>; anchorId?: string } | null>(null);
  const [named, setNamed] = useState(listName);
  if (named !== listName) {
    setNamed(listName);
    if (state) setState({ ids: new Set() });
  }
  const items = useMemo(() => (state ? list.filter((item) => state.ids.has(item.id)) : []), [list, state]);
  const anchor = state?.anchorId ? list.findIndex((item) => item.id === state.anchorId) : -1;
  return {
    ids: state?.ids,
    items,
    anchor,
    set: (chosen) => setState({ ids: new Set(chosen.map((item) => item.id)), anchorId: chosen[0]?.id }),
    toggle({ id }) {
      const ids = new Set(state?.ids);
      if (!ids.delete(id)) ids.add(id);
      setState({ ids, anchorId: id });
    },
    extendTo({ id }) {
      const to = list.findIndex((item) => item.id === id);
      const from = anchor < 0 ? to : anchor;
      const range = list.slice(Math.min(from, to), Math.max(from, to) + 1).map((item) => item.id);
      setState({ ids: new Set([...(state?.ids ?? []), ...range]), anchorId: id });
    },
    end: () => setState(null),
  };
}
