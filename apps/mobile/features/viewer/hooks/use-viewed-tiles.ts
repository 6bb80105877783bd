import { useState } from 'react';
import type { PhotoView } from '@/features/photos/feed/photo-set';
import { type Tile, tileOf } from '@/features/photos/feed/tiles';

/** The list, plus the tiles that have left it since: rejecting a photo under Kept must not snatch it from view. */
export function useViewedTiles(tiles: readonly Tile[], byId: PhotoView['byId']): readonly Tile[] {
  const [seen, setSeen] = useState({ source: tiles, byId, viewed: tiles });
  if (seen.source === tiles && seen.byId === byId) return seen.viewed;
  const viewed = withLeavers(tiles, seen.viewed, byId);
  setSeen({ source: tiles, byId, viewed });
  return viewed;
}

/** Each tile that has left stays just before the one that used to follow it. */
function withLeavers(tiles: readonly Tile[], before: readonly Tile[], byId: PhotoView['byId']): Tile[] {
  const listed = new Set(tiles.map((tile) => tile.id));
  const ahead = new Map<string, Tile[]>();
  let run: Tile[] = [];
  for (const { id } of before) {
    if (!listed.has(id)) {
      const photo = byId.get(id);
      if (photo && !photo.mergedInto) run.push(tileOf(photo));
    } else if (run.length > 0) {
      ahead.set(id, run);
      run = [];
    }
  }
  return tiles.flatMap((tile) => ahead.get(tile.id)?.concat(tile) ?? tile).concat(run);
}
