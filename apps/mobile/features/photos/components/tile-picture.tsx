import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalPicture } from '@/features/uploads/hooks/use-local-picture';
import type { Tile } from '../feed/tiles';
import { ServerPicture } from './server-picture';
import { BADGE_ROW_HEIGHT } from './tile-badges';

/** A square from the middle of an upright photo cuts off the heads. */
const HEADS_IN = { left: '50%', top: '25%' };

interface TilePictureProps {
  tile: Tile;
  dimmed: boolean;
  /** Uncropped, above the badges. */
  framed: boolean;
  /** Too large for a thumbnail to fill sharply. */
  large: boolean;
}

/** The local file, until there is a thumbnail. Each picture stays on show until the next has loaded. */
export function TilePicture({ tile, dimmed, framed, large }: TilePictureProps): ReactElement {
  const url = (large && tile.photo?.previewUrl) || tile.photo?.thumbUrl;
  const localUri = useLocalPicture(url ? [] : tile.uploads, 'tile');
  return (
    <ServerPicture
      url={url}
      localUri={localUri}
      recyclingKey={tile.id}
      contentFit={framed ? 'contain' : 'cover'}
      contentPosition={framed ? 'center' : HEADS_IN}
      cachePolicy="memory-disk"
      style={[framed ? styles.framed : StyleSheet.absoluteFill, dimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  framed: { position: 'absolute', top: 0, left: 0, right: 0, bottom: BADGE_ROW_HEIGHT },
  dimmed: { opacity: 0.55 },
});
