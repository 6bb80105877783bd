import type { GuestPhoto } from '@gallery/contract';
import { jpegName } from '@gallery/guest-client';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Layer, Picture } from '@/components/ui';
import { PhotoPager } from '@/features/viewer/components/photo-pager';
import { savePhoto, saveUrl } from '@/services/save-file';
import { useDownload } from '../hooks/use-download';

const LABEL = 'Photo viewer';
const LOAD_AHEAD = 10;

interface GuestViewerProps {
  photos: GuestPhoto[];
  /** The viewer shows nothing once this photo has left the list. */
  photoId: string;
  resolve(url: string): string;
  loadMore?(): void;
  /** Null closes it. */
  onChange(photoId: string | null): void;
}

export function GuestViewer({ photos, photoId, resolve, loadMore, onChange }: GuestViewerProps): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  const { download, downloading } = useDownload(savePhoto);
  const sharing = useDownload(saveUrl);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) return null;

  const close = (): void => onChange(null);
  const { downloadUrl } = photo;
  const name = jpegName(photo.fileName);

  function turnTo({ id }: GuestPhoto): void {
    onChange(id);
    if (index >= photos.length - LOAD_AHEAD) loadMore?.();
  }

  const renderItem = ({ previewUrl, thumbUrl }: GuestPhoto): ReactElement => (
    <Picture
      source={resolve(previewUrl)}
      placeholder={{ uri: resolve(thumbUrl) }}
      placeholderContentFit="contain"
      contentFit="contain"
      allowDownscaling={false}
      accessibilityLabel="Photo"
      style={{ flex: 1 }}
    />
  );

  return (
    <Layer label={LABEL} onClose={close}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: 'black', paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row justify-between p-2">
          <IconButton label="Close" icon={X} color="white" onPress={close} />
          {downloadUrl && (
            <View className="flex-row">
              {Platform.OS !== 'web' && (
                <IconButton
                  label="Share"
                  icon={Share}
                  color="white"
                  loading={sharing.downloading}
                  onPress={() => sharing.download(resolve(photo.previewUrl), name)}
                />
              )}
              <IconButton
                label="Download"
                icon={Download}
                color="white"
                loading={downloading}
                onPress={() => download(resolve(downloadUrl), name)}
              />
            </View>
          )}
        </View>
        <PhotoPager items={photos} index={index} onChange={turnTo} renderItem={renderItem} dialog={LABEL} />
      </GestureHandlerRootView>
    </Layer>
  );
}
