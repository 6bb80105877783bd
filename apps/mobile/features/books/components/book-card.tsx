import { isTooSmallForPrint, type Photo } from '@gallery/contract';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, cn, IconButton, Text } from '@/components/ui';
import { ServerPicture } from '@/features/photos/components/server-picture';
import { CheckMark } from '@/features/subjects/components/card-grid';

interface BookCardProps {
  photo: Photo;
  caption: string;
  picked: boolean;
  onOpen(): void;
  onToggle(): void;
  /** Offered among the picks. */
  onSwap?(): void;
}

/** The photo is shown whole, since its shape decides its place on a page. */
export function BookCard({ photo, caption, picked, onOpen, onToggle, onSwap }: BookCardProps): ReactElement {
  const name = photo.cameraFileName;
  return (
    <View className="grow overflow-hidden rounded-xl bg-card">
      <Pressable
        role="button"
        aria-label={`Open ${name}`}
        onPress={onOpen}
        className="aspect-square w-full px-2 pt-2 active:opacity-60"
      >
        <ServerPicture url={photo.thumbUrl} recyclingKey={photo.id} contentFit="contain" style={{ flex: 1 }} />
        {isTooSmallForPrint(photo) && (
          <Badge label="Small for print" tone="warning" icon={TriangleAlert} className="absolute bottom-1 left-3" />
        )}
      </Pressable>
      <View className="flex-row items-center pl-3">
        <Text variant="tiny" tone="muted" numberOfLines={1} className="flex-1 tabular-nums">
          {caption}
        </Text>
        {onSwap && (
          <IconButton
            label={`Swap ${name} for another`}
            icon={RefreshCw}
            color="muted"
            className="-ml-2 -mr-1"
            onPress={onSwap}
          />
        )}
        <Pressable
          role="checkbox"
          aria-label={`Pick ${name}`}
          aria-checked={picked}
          onPress={onToggle}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <CheckMark checked={picked} className={cn(!picked && 'border-faint bg-transparent')} />
        </Pressable>
      </View>
    </View>
  );
}
