import { useMemo, useState } from 'react';
import type { PhotoView } from '@/features/stream/feed/photo-set';
import { type Tile, tileOf } from '@/features/stream/feed/tiles';

/** The list, plus the tiles that have left it since: rejecting a photo under Kept must not snatch it from view. */
export function useViewedTiles(tiles: readonly Tile[], byId: PhotoView['byId']): readonly Tile[] {
  const [seen, setSeen] = useState({ source: tiles, ids: tiles.map((tile) => tile.id) });
  if (seen.source !== tiles) setSeen({ source: tiles, ids: withLeavers(tiles, seen.ids) });

  return useMemo(() => {
    const listed = new Map(tiles.map((tile) => [tile.id, tile]));
    return seen.ids.flatMap((id) => {
      const photo = byId.get(id);
      return listed.get(id) ?? (photo && !photo.mergedInto ? tileOf(photo) : []);
    });
  }, [tiles, seen, byId]);
}

/** Each id that has left stays just before the one that used to follow it. */
function withLeavers(tiles: readonly Tile[], before: string[]): string[] {
  const listed = new Set(tiles.map((tile) => tile.id));
  const ahead = new Map<string, string[]>();
  let run: string[] = [];
  for (const id of before) {
    if (!listed.has(id)) run.push(id);
    else if (run.length > 0) {
      ahead.set(id, run);
      run = [];
    }
  }
  return tiles.flatMap(({ id }) => [...(ahead.get(id) ?? []), id]).concat(run);
}
