import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalPicture } from '@/features/uploads/hooks/use-local-picture';
import { mediaUrl } from '@/services/api';
import { cacheKeyOf } from '../feed/links';
import type { Tile } from '../feed/tiles';

export function serverPicture(url: string | null | undefined): ImageSource | null {
  return url ? { uri: mediaUrl(url), cacheKey: cacheKeyOf(url) } : null;
}

/** The local file, until there is a thumbnail. The view keeps one on show until the next has loaded. */
export function TilePicture({ tile, dimmed }: { tile: Tile; dimmed: boolean }): ReactElement {
  const thumb = serverPicture(tile.photo?.thumbUrl);
  const local = useLocalPicture(thumb ? [] : tile.uploads, 'tile');
  return (
    <Image
      source={thumb ?? (local ? { uri: local } : null)}
      recyclingKey={tile.id}
      accessibilityLabel=""
      draggable={false}
      cachePolicy="memory-disk"
      style={[StyleSheet.absoluteFill, dimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
