import { useMemo, useState } from 'react';
import { holdBack, type Tile } from '@/features/photos/feed/tiles';

interface HeldView {
  shown: readonly Tile[];
  /** Tiles that wait above the view. */
  newCount: number;
  setHeld(held: boolean): void;
}

/** Keeps new shots from moving a view that the reader has scrolled. Another `listName` starts afresh. */
export function useHeldView(tiles: readonly Tile[], listName: string): HeldView {
  const [seen, setSeen] = useState<{ listName: string; tiles: readonly Tile[]; ids: ReadonlySet<string> } | null>(null);
  const shown = useMemo(() => (seen ? holdBack(tiles, seen.tiles, seen.ids) : tiles), [tiles, seen]);
  if (seen && (seen.listName !== listName || shown.length === 0)) setSeen(null);
  return {
    shown,
    newCount: tiles.length - shown.length,
    setHeld(held) {
      if (held !== (seen !== null))
        setSeen(held ? { listName, tiles, ids: new Set(tiles.map((tile) => tile.id)) } : null);
    },
  };
}
