import { useMemo, useState } from 'react';
import type { Tile } from '../feed/tiles';

export interface Selection {
  /** Undefined outside select mode. */
  ids: ReadonlySet<string> | undefined;
  /** Those selected that are still in the list, in its order. */
  tiles: readonly Tile[];
  /** Where the last pick is in the list, or -1. */
  anchor: number;
  set(tiles: readonly Tile[]): void;
  toggle(tile: Tile): void;
  extendTo(tile: Tile): void;
  end(): void;
}

export function useSelection(list: readonly Tile[]): Selection {
  const [state, setState] = useState<{ ids: ReadonlySet<string>; anchorId?: string } | null>(null);
  const tiles = useMemo(() => (state ? list.filter((tile) => state.ids.has(tile.id)) : []), [list, state]);
  const anchor = state?.anchorId ? list.findIndex((tile) => tile.id === state.anchorId) : -1;
  return {
    ids: state?.ids,
    tiles,
    anchor,
    set: (chosen) => setState({ ids: new Set(chosen.map((tile) => tile.id)), anchorId: chosen[0]?.id }),
    toggle({ id }) {
      const ids = new Set(state?.ids);
      if (!ids.delete(id)) ids.add(id);
      setState({ ids, anchorId: id });
    },
    extendTo({ id }) {
      const to = list.findIndex((tile) => tile.id === id);
      const from = anchor < 0 ? to : anchor;
      const range = list.slice(Math.min(from, to), Math.max(from, to) + 1).map((tile) => tile.id);
      setState({ ids: new Set([...(state?.ids ?? []), ...range]), anchorId: id });
    },
    end: () => setState(null),
  };
}
