import { useMemo, useState } from 'react';
import type { Tile } from '@/features/photos/feed/tiles';

interface HeldView {
  shown: readonly Tile[];
  /** Tiles that wait above the view. */
  newCount: number;
  setHeld(held: boolean): void;
}

/** Tiles that would push the view are held back. Others may join at the end. */
function holdBack(tiles: readonly Tile[], seen: ReadonlySet<string>): Tile[] {
  const end = tiles.findLastIndex(({ id }) => seen.has(id));
  return tiles.filter(({ id }, index) => index > end || seen.has(id));
}

/** Keeps new shots from moving a view that the reader has scrolled. Another `listName` starts afresh. */
export function useHeldView(tiles: readonly Tile[], listName: string): HeldView {
  const [seen, setSeen] = useState<{ listName: string; ids: ReadonlySet<string> } | null>(null);
  const shown = useMemo(() => (seen ? holdBack(tiles, seen.ids) : tiles), [tiles, seen]);
  if (seen && (seen.listName !== listName || shown.length === 0)) setSeen(null);
  return {
    shown,
    newCount: tiles.length - shown.length,
    setHeld(held) {
      if (held !== (seen !== null)) setSeen(held ? { listName, ids: new Set(tiles.map((tile) => tile.id)) } : null);
    },
  };
}
