import type { Tile } from '@/features/photos/feed/tiles';
import { OWNER, shooterOf } from './filters';

export interface Source {
  value: string;
  label: string;
  count: number;
}

/** In the order of their first shots, so that each keeps its place and its number. */
function gather(
  tiles: readonly Tile[],
  valueOf: (tile: Tile) => string | null | undefined,
  nameOf: (tile: Tile) => string,
): Source[] {
  const sources = new Map<string, Source & { name: string }>();
  for (let index = tiles.length - 1; index >= 0; index--) {
    const tile = tiles[index]!;
    const value = valueOf(tile);
    if (!value || tile.photo?.deleted) continue;
    if (!sources.has(value)) {
      const name = nameOf(tile);
      const namesakes = [...sources.values()].filter((other) => other.name === name).length;
      sources.set(value, { value, name, label: namesakes > 0 ? `${name} (${namesakes + 1})` : name, count: 0 });
    }
    sources.get(value)!.count += 1;
  }
  return [...sources.values()];
}

export function camerasOf(tiles: readonly Tile[]): Source[] {
  return gather(
    tiles,
    ({ photo }) => photo?.cameraId,
    ({ photo }) => photo?.camera ?? 'Unknown camera',
  );
}

export function shootersOf(tiles: readonly Tile[]): Source[] {
  return gather(tiles, shooterOf, (tile) => (shooterOf(tile) === OWNER ? 'You' : tile.photo!.shooter!));
}
