import type { Photo } from '@gallery/contract';
import { type ReactElement, useMemo } from 'react';
import { tileOf } from '../feed/tiles';
import { TileGrid, type TileGridProps } from './tile-grid';

interface PhotoGridProps extends Pick<TileGridProps, 'selected' | 'dimRejects' | 'header' | 'footer' | 'empty'> {
  photos: readonly Photo[];
  onOpen: (photo: Photo) => void;
  /** A long press, or any press while `selected` is set. */
  onToggle?: (photo: Photo) => void;
}

/** The stream's grid, with its badges, for any list of the server's photos. */
export function PhotoGrid({ photos, onOpen, onToggle, ...grid }: PhotoGridProps): ReactElement {
  const tiles = useMemo(() => photos.map(tileOf), [photos]);
  return (
    <TileGrid
      {...grid}
      tiles={tiles}
      onPress={({ photo }, press) => (onToggle && (grid.selected || press !== 'plain') ? onToggle : onOpen)(photo!)}
    />
  );
}
