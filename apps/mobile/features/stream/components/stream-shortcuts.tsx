import type { PhotoPatch } from '@gallery/contract';
import type { RefObject } from 'react';
import { toast } from '@/components/ui';
import type { TileGridHandle } from '@/features/photos/components/tile-grid';
import type { Tile } from '@/features/photos/feed/tiles';
import type { Selection } from '@/features/photos/hooks/use-selection';
import { resizeTiles } from '@/features/photos/stores/tile-size';
import { useShortcuts } from '@/hooks/use-shortcuts';
import { type Filter, FILTER_NAMES, FILTERS } from '../filters';
import { areAllHidden } from './selection-actions';

interface StreamShortcutsProps {
  tiles: readonly Tile[];
  complete: boolean;
  selection: Selection<Tile>;
  grid: RefObject<TileGridHandle | null>;
  onChange: (patch: PhotoPatch) => void;
  onUndo: () => void;
  onOpen: (id: string) => void;
  onFilter: (filter: Filter) => void;
  onHelp: () => void;
}

/** The grid's keys, for as long as it is mounted. */
export function StreamShortcuts({
  tiles,
  complete,
  selection,
  grid,
  onChange,
  onUndo,
  onOpen,
  onFilter,
  onHelp,
}: StreamShortcutsProps): null {
  function move(across: number, down: number): void {
    const { anchor } = selection;
    const index = anchor < 0 ? 0 : anchor + across + down * (grid.current?.columns ?? 1);
    const tile = tiles[index];
    if (!tile) return;
    selection.set([tile]);
    grid.current?.reveal(index);
  }

  useShortcuts({
    arrowleft: () => move(-1, 0),
    arrowright: () => move(1, 0),
    arrowup: () => move(0, -1),
    arrowdown: () => move(0, 1),
    o: () => selection.items[0] && onOpen(selection.items[0].id),
    escape: selection.end,
    'mod+a': () => (complete ? selection.set(tiles) : toast.info('Older photos are still loading.')),
    'mod+z': onUndo,
    k: () => onChange({ cullState: 'kept' }),
    x: () => onChange({ cullState: 'rejected' }),
    u: () => onChange({ cullState: 'pending' }),
    r: () => onChange({ released: true }),
    h: () => onChange({ hidden: !areAllHidden(selection.items) }),
    delete: () => onChange({ deleted: true }),
    backspace: () => onChange({ deleted: true }),
    '+': () => resizeTiles(1),
    '=': () => resizeTiles(1),
    '-': () => resizeTiles(-1),
    '?': onHelp,
    ...Object.fromEntries(FILTER_NAMES.map((filter) => [FILTERS[filter].shortcut, () => onFilter(filter)])),
  });
  return null;
}
