import type { GuestPhoto } from '@gallery/contract';
import { plural } from '@gallery/contract/plural';
import { describeInterruption, useGuestSession, type PhotoList } from '@gallery/guest-client';
import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { EmptyState, Notice, Picture, Text } from '@/components/ui';
import { Waiting } from './guest-frame';
import { GuestViewer } from './guest-viewer';

const COLUMN_WIDTH = 200;
const LARGE_COLUMN_WIDTH = 420;
const MIN_COLUMNS = 2;
const NEAR_THE_TOP = { autoscrollToTopThreshold: 200 };

interface GuestPhotosProps {
  list: PhotoList;
  header: ReactNode;
  /** Beside the count. */
  actions?: ReactNode;
  footer?: ReactElement;
  empty: string;
  large?: boolean;
}

/** Columns of whole photos: a square crop would cut off a corner watermark. */
export function GuestPhotos({ list, header, actions, footer, empty, large }: GuestPhotosProps): ReactElement {
  const { photos, count, error, retry, loadMore } = list;
  const { url } = useGuestSession();
  const [openId, setOpenId] = useState<string | null>(null);
  const { width } = useWindowDimensions();
  const columns = large
    ? Math.max(1, Math.round(width / LARGE_COLUMN_WIDTH))
    : Math.max(MIN_COLUMNS, Math.floor(width / COLUMN_WIDTH));

  const renderItem = ({ item }: { item: GuestPhoto }): ReactElement => (
    <Pressable
      role="button"
      aria-label={`Photo taken at ${new Date(item.capturedAt).toLocaleTimeString()}`}
      onPress={() => setOpenId(item.id)}
      className="p-0.5 active:opacity-70"
    >
      <View className="overflow-hidden rounded bg-card">
        <Picture
          source={url(large ? item.previewUrl : item.thumbUrl)}
          placeholder={large ? { uri: url(item.thumbUrl) } : undefined}
          placeholderContentFit="cover"
          recyclingKey={item.id}
          style={{ aspectRatio: item.width / item.height }}
        />
      </View>
    </Pressable>
  );

  return (
    <View className="flex-1">
      {photos && error && (
        <Notice className="mx-5 mb-3" tone="warning" icon={CloudOff} message={describeInterruption(error)} />
      )}
      <FlashList
        key={columns}
        masonry
        numColumns={columns}
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={renderItem}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={NEAR_THE_TOP}
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-3">
            {header}
            {count !== undefined && (
              <View className="flex-row flex-wrap items-center gap-2">
                <Text variant="label" tone="muted" className="grow">
                  {plural(count, 'photo')}
                </Text>
                {actions}
              </View>
            )}
          </View>
        }
        ListFooterComponent={photos && footer && <View className="px-5 py-4">{footer}</View>}
        ListEmptyComponent={
          photos ? <EmptyState icon={Images} title={empty} /> : <Waiting error={error} retry={retry} />
        }
      />
      {photos && openId && (
        <GuestViewer photos={photos} photoId={openId} resolve={url} loadMore={loadMore} onChange={setOpenId} />
      )}
    </View>
  );
}
