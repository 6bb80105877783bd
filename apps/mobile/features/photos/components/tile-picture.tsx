import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalPicture } from '@/features/uploads/hooks/use-local-picture';
import type { Tile } from '../feed/tiles';
import { ServerPicture } from './server-picture';

/** A square from the middle of an upright photo cuts off the heads. */
const HEADS_IN = { left: '50%', top: '25%' };

/** The local file, until there is a thumbnail. */
export function TilePicture({ tile, dimmed }: { tile: Tile; dimmed: boolean }): ReactElement {
  const url = tile.photo?.thumbUrl;
  const localUri = useLocalPicture(url ? [] : tile.uploads, 'tile');
  return (
    <ServerPicture
      url={url}
      localUri={localUri}
      recyclingKey={tile.id}
      contentPosition={HEADS_IN}
      cachePolicy="memory-disk"
      style={[StyleSheet.absoluteFill, dimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
