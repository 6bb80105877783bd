import type { Photo } from '@gallery/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { ServerPicture } from '@/features/photos/components/server-picture';
import type { Tile } from '@/features/photos/feed/tiles';
import { useLocalPicture } from '@/features/uploads/hooks/use-local-picture';
import { mediaUrl } from '@/services/api';
import { usePhotoRecord } from '../hooks/use-photo-record';

const FILL = {
  style: StyleSheet.absoluteFill,
  contentFit: 'contain',
  draggable: false,
  accessibilityLabel: '',
} as const;

/** Focus and retouching cannot be judged on a preview, so zooming in fetches the whole picture. */
function FullSize({ photo }: { photo: Photo }): ReactElement | null {
  const url = usePhotoRecord(photo).data?.fullUrl;
  if (!url) return null;
  return <Image {...FILL} source={{ uri: mediaUrl(url) }} allowDownscaling={false} cachePolicy="none" />;
}

/** Sharper layers lie over the thumbnail, which is cached and so also shows offline. */
export function ViewerPicture({ tile, zoomed }: { tile: Tile; zoomed: boolean }): ReactElement {
  const { photo } = tile;
  const thumb = photo?.thumbUrl;
  const preview = photo?.previewUrl;
  const local = useLocalPicture(preview ? [] : tile.uploads, 'full');
  return (
    <View role="img" aria-label={tile.cameraFileName} className="flex-1 items-center justify-center">
      {!thumb && !local && (
        <Text tone="muted" className="max-w-sm px-8 text-center">
          {photo?.analysisError ?? 'The picture shows once this file has been uploaded.'}
        </Text>
      )}
      {thumb ? <ServerPicture {...FILL} url={thumb} /> : null}
      <ServerPicture {...FILL} url={preview} localUri={local} allowDownscaling={!preview} />
      {zoomed && photo?.previewUrl ? <FullSize photo={photo} /> : null}
    </View>
  );
}
