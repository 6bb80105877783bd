import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cn, Icon } from '@/components/ui';
import { ServerPicture } from '@/features/photos/components/server-picture';
import { cacheKeyOf } from '@/features/photos/feed/links';

const FADE_MS = 150;
const PLACEHOLDER_SIZE = 40;

interface FaceImageProps {
  url: string | null;
  /** Makes it a circle of this width. Without it, a square as wide as its parent. */
  size?: number;
  /** For a crop that takes in the chest. */
  tall?: boolean;
  className?: string;
}

export function FaceImage({ url, size, tall, className }: FaceImageProps): ReactElement {
  return (
    <View
      style={size ? { width: size, height: size } : undefined}
      className={cn(
        'items-center justify-center overflow-hidden bg-control',
        size ? 'rounded-full' : tall ? 'aspect-[3/4] w-full' : 'aspect-square w-full',
        className,
      )}
    >
      <Icon as={UserRound} color="faint" size={size ? size / 2 : PLACEHOLDER_SIZE} />
      {url ? (
        <ServerPicture url={url} recyclingKey={cacheKeyOf(url)} transition={FADE_MS} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
