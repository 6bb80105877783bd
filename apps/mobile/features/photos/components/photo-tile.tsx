import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import { cn, Icon, Text } from '@/components/ui';
import { uploadsOfItem } from '@/features/uploads/services/queue';
import { describeTile } from '../describe';
import type { Tile } from '../feed/tiles';
import { TileBadges } from './tile-badges';
import { TilePicture } from './tile-picture';

/** `toggle` is a long press, or a click with Ctrl or Cmd; `range` is a click with Shift. */
export type TilePress = 'plain' | 'toggle' | 'range';

const SELECTED_INSET = 5;
/** A smaller tile has no room for both an icon and a word in one badge. */
const ROOMY_FROM = 150;
/** A thumbnail would look soft from here. */
const LARGE_FROM = 400;

interface PhotoTileProps {
  tile: Tile;
  width: number;
  height: number;
  /** Shows the whole picture, with its name and badges beneath. */
  framed: boolean;
  gap: number;
  dimRejects: boolean;
  /** Undefined outside select mode. */
  selected: boolean | undefined;
  onPress: (tile: Tile, press: TilePress) => void;
}

function pressOf({ nativeEvent }: GestureResponderEvent): TilePress {
  const { shiftKey, ctrlKey, metaKey } = (nativeEvent ?? {}) as Partial<
    Pick<MouseEvent, 'shiftKey' | 'ctrlKey' | 'metaKey'>
  >;
  return shiftKey ? 'range' : ctrlKey || metaKey ? 'toggle' : 'plain';
}

function SelectionMark({ selected }: { selected: boolean }): ReactElement {
  return (
    <View
      className={cn(
        'pointer-events-none absolute inset-0 items-end rounded-md p-1.5',
        selected && 'border-[3px] border-primary p-[3px]',
      )}
    >
      <View
        className={cn(
          'h-6 w-6 items-center justify-center rounded-full border-2',
          selected ? 'border-on-primary bg-primary' : 'border-white bg-black/40',
        )}
      >
        {selected && <Icon as={Check} color="on-primary" size={14} strokeWidth={3} />}
      </View>
    </View>
  );
}

function TileView({ tile, width, height, framed, gap, dimRejects, selected, onPress }: PhotoTileProps): ReactElement {
  const { photo, uploads, cameraFileName } = tile;
  const dimmed = dimRejects && photo?.cullState === 'rejected' && photo.thumbUrl !== null && !photo.deleted;
  const failed = uploads.filter((item) => item.state === 'failed');
  return (
    <View style={{ height, padding: gap / 2 + (selected ? SELECTED_INSET : 0) }}>
      <Pressable
        testID="photo-tile"
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-checked={selected}
        aria-label={describeTile(tile)}
        onPress={(event) => onPress(tile, pressOf(event))}
        onLongPress={() => onPress(tile, 'toggle')}
        className={cn(
          'flex-1 justify-center overflow-hidden rounded-md active:opacity-70',
          framed ? 'bg-card' : dimmed ? 'bg-black' : 'bg-control',
        )}
      >
        {!photo?.thumbUrl && !framed && (
          <Text variant="tiny" tone="muted" numberOfLines={2} className="px-2 text-center">
            {cameraFileName}
          </Text>
        )}
        <TilePicture tile={tile} dimmed={dimmed} framed={framed} large={width >= LARGE_FROM} />
        <TileBadges tile={tile} narrow={width < ROOMY_FROM} framed={framed} />
        {selected !== undefined && <SelectionMark selected={selected} />}
      </Pressable>
      {failed.length > 0 && selected === undefined && (
        <Pressable
          role="button"
          aria-label={`Retry ${cameraFileName}`}
          onPress={() => failed.forEach(({ id }) => uploadsOfItem(id)?.queue.retry(id))}
          style={styles.retry}
        />
      )}
    </View>
  );
}

/** A shot with local files gets a new tile object whenever any shot changes, so its parts are compared instead. */
function isSame({ tile: a, ...before }: PhotoTileProps, { tile: b, ...after }: PhotoTileProps): boolean {
  return (
    a.id === b.id &&
    a.photo === b.photo &&
    a.uploads.length === b.uploads.length &&
    a.uploads.every((item, index) => item === b.uploads[index]) &&
    (Object.keys(after) as (keyof typeof after)[]).every((key) => before[key] === after[key])
  );
}

export const PhotoTile = memo(TileView, isSame);

/** Over the badge, and large enough for a thumb. */
const styles = StyleSheet.create({ retry: { position: 'absolute', right: 0, bottom: 0, width: 76, height: 44 } });
