import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The least width of a tile in a wide window. */
export const TILE_WIDTHS = [140, 190, 260, 420] as const;

export const useTileSize = create(
  persist(() => ({ step: 1 }), { name: 'tile-size', storage: createJSONStorage(() => AsyncStorage) }),
);

export function resizeTiles(by: 1 | -1): void {
  useTileSize.setState(({ step }) => ({ step: TILE_WIDTHS[step + by] ? step + by : step }));
}
