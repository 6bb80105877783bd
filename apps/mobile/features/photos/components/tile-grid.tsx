import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type Ref, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/use-is-wide';
import { useStableCallback } from '@/hooks/use-stable-callback';
import type { Tile } from '../feed/tiles';
import { TILE_WIDTHS, useTileSize } from '../stores/tile-size';
import { PhotoTile, type TilePress } from './photo-tile';
import { BADGE_ROW_HEIGHT } from './tile-badges';

const PHONE = { gap: 3, margin: 3, minColumns: 3 };
const DESK = { gap: 8, margin: 20, minColumns: 1 };
const PHONE_TILE_WIDTH = 115;
/** Between a landscape and an upright photo, and nearer the commoner of the two. */
const FRAME_SHAPE = 0.8;
const SCREEN_MARGIN = 20;
/** Within this much of the top, the reader is taken to be watching for new shots. */
const AT_TOP_PX = 24;

export interface TileGridHandle {
  columns: number;
  reveal(index: number): void;
  scrollToTop(): void;
}

export interface TileGridProps {
  tiles: readonly Tile[];
  /** Another name starts from the top. */
  listName?: string;
  /** Set in select mode. */
  selected?: ReadonlySet<string>;
  /** False where rejects are what is being judged. */
  dimRejects?: boolean;
  onPress: (tile: Tile, press: TilePress) => void;
  onScrolledAway?: (away: boolean) => void;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  ref?: Ref<TileGridHandle>;
}

const keyOf = (tile: Tile): string => tile.id;
const NO_ANCHORING = { disabled: true };

/** Fills its parent, and draws only the tiles in view. */
export function TileGrid({
  tiles,
  listName,
  selected,
  dimRejects = true,
  onPress,
  onScrolledAway,
  header,
  footer,
  empty,
  ref,
}: TileGridProps): ReactElement {
  const list = useRef<FlashListRef<Tile>>(null);
  const [width, setWidth] = useState(0);
  const framed = useIsWide();
  const least = useTileSize(({ step }) => (framed ? TILE_WIDTHS[step]! : PHONE_TILE_WIDTH));
  const { gap, margin, minColumns } = framed ? DESK : PHONE;
  const padding = margin - gap / 2;
  const columns = Math.max(minColumns, Math.floor((width - 2 * padding) / least));
  const tileWidth = Math.round((width - 2 * padding) / columns);
  const height = framed ? Math.round(tileWidth * FRAME_SHAPE) + BADGE_ROW_HEIGHT : tileWidth;

  // So that a caller's new callback does not redraw every tile.
  const press = useStableCallback(onPress);

  const renderTile = useCallback<ListRenderItem<Tile>>(
    ({ item }) => (
      <PhotoTile
        tile={item}
        width={tileWidth}
        height={height}
        framed={framed}
        gap={gap}
        dimRejects={dimRejects}
        selected={selected?.has(item.id)}
        onPress={press}
      />
    ),
    [tileWidth, height, framed, gap, dimRejects, selected, press],
  );

  useImperativeHandle(ref, () => ({
    columns,
    scrollToTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    reveal(index) {
      if (!list.current) return;
      const top = Math.floor(index / columns) * height + list.current.getFirstItemOffset();
      const lowest = top + height - list.current.getWindowSize().height;
      const offset = Math.min(top, Math.max(lowest, list.current.getAbsoluteLastScrollOffset()));
      list.current.scrollToOffset({ offset, animated: false });
    },
  }));

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {tiles.length === 0 ? (
        <>
          {header}
          {empty}
        </>
      ) : (
        width > 0 && (
          <FlashList
            key={listName}
            ref={list}
            data={tiles}
            numColumns={columns}
            keyExtractor={keyOf}
            renderItem={renderTile}
            drawDistance={height}
            maintainVisibleContentPosition={NO_ANCHORING}
            onScroll={({ nativeEvent }) => onScrolledAway?.(nativeEvent.contentOffset.y > AT_TOP_PX)}
            contentContainerStyle={{ paddingHorizontal: padding, paddingBottom: margin }}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={{ paddingHorizontal: SCREEN_MARGIN - padding }}
            ListFooterComponent={footer}
          />
        )
      )}
    </View>
  );
}
