import type { GuestGallery } from '@gallery/contract';
import { Image } from 'expo-image';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';

const MAX_BANNER_HEIGHT = 176;

interface GalleryBannerProps extends Pick<GuestGallery, 'banner' | 'book'> {
  resolve(url: string): string;
  /** Absent in a preview, whose links have not been checked yet. */
  onOpen?(url: string): void;
}

export function GalleryBanner({
  banner: { text, link, image },
  book,
  resolve,
  onOpen,
}: GalleryBannerProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-xl bg-card">
      {image && (
        <Image
          source={resolve(image.url)}
          accessibilityLabel=""
          contentFit="contain"
          style={{ width: '100%', aspectRatio: image.width / image.height, maxHeight: MAX_BANNER_HEIGHT }}
        />
      )}
      <View className="flex-row flex-wrap gap-1 p-2">
        <Pressable
          role={link ? 'link' : undefined}
          disabled={!link}
          onPress={() => link && onOpen?.(link)}
          className="min-h-11 grow-[100] basis-44 flex-row items-center gap-2 px-2 active:opacity-60"
        >
          <Icon as={Camera} color="muted" size={18} />
          <Text variant="label" className="shrink">
            {text}
          </Text>
          {link ? <Icon as={ArrowUpRight} color="muted" size={16} /> : null}
        </Pressable>
        {book && (
          <Button
            className="shrink grow"
            variant="secondary"
            icon={BookOpen}
            label={book.text}
            onPress={() => onOpen?.(book.url)}
          />
        )}
      </View>
    </View>
  );
}
