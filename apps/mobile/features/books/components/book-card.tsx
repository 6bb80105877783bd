import { isTooSmallForPrint, type Photo, splitFileName } from '@gallery/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Move from 'lucide-react-native/icons/move';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, cn, IconButton, Text } from '@/components/ui';
import { ServerPicture } from '@/features/photos/components/server-picture';
import { CheckMark } from '@/features/subjects/components/card-grid';

interface BookCardProps {
  photo: Photo;
  time: string;
  /** Its number in the book, if it is picked. */
  place?: number;
  isLocked: boolean;
  isWithheld: boolean;
  isSwappedIn: boolean;
  isMoving: boolean;
  note?: string;
  openLabel: string;
  onOpen(): void;
  onToggle(): void;
  /** These two are offered among the picks. */
  onSwap?(): void;
  onMove?(): void;
}

/** The photo is shown whole, since its shape decides its place on a page. */
export function BookCard({ photo, time, place, note, onSwap, onMove, ...card }: BookCardProps): ReactElement {
  const name = photo.cameraFileName;
  const { stem } = splitFileName(name);
  const picked = place !== undefined;
  const isMarked = card.isMoving || (picked && card.isSwappedIn);
  return (
    <View
      className={cn('grow overflow-hidden rounded-xl border-2 bg-card', isMarked ? 'border-primary' : 'border-card')}
    >
      <Pressable
        role="button"
        aria-label={card.openLabel}
        onPress={card.onOpen}
        className="aspect-square w-full px-1.5 pt-1.5 active:opacity-60"
      >
        <ServerPicture
          url={photo.thumbUrl}
          recyclingKey={photo.id}
          contentFit="contain"
          pointerEvents="none"
          style={{ flex: 1 }}
        />
        <View className="absolute left-2 right-2 top-2 flex-row flex-wrap gap-1">
          {picked && <Badge label={String(place)} />}
          {card.isLocked && <Badge label="Client’s pick" icon={Lock} />}
          {picked && card.isSwappedIn && <Badge label="Swapped in" icon={RefreshCw} />}
          {card.isWithheld && <Badge label={photo.hidden ? 'Hidden' : 'Hidden person'} tone="warning" icon={EyeOff} />}
          {isTooSmallForPrint(photo) && <Badge label="Small for print" tone="warning" icon={TriangleAlert} />}
        </View>
      </Pressable>
      <Text variant="tiny" numberOfLines={1} ellipsizeMode="head" className="-mb-2 px-2.5 pt-1.5 md:hidden">
        {stem}
      </Text>
      <View className="flex-row items-center pl-2.5">
        <View className="flex-1">
          <Text variant="tiny" numberOfLines={1} ellipsizeMode="head" className="hidden md:flex">
            {stem}
          </Text>
          <Text variant="tiny" tone="muted" numberOfLines={1} className="tabular-nums">
            {time}
          </Text>
        </View>
        {onMove && <IconButton label={`Move ${name}`} icon={Move} color="muted" className="-mx-1" onPress={onMove} />}
        {onSwap && !card.isLocked && (
          <IconButton
            label={`Swap ${name} for another`}
            icon={RefreshCw}
            color="muted"
            className="-mx-1"
            onPress={onSwap}
          />
        )}
        <Pressable
          role="checkbox"
          aria-label={`Pick ${name}`}
          aria-checked={picked}
          onPress={card.onToggle}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <CheckMark checked={picked} className={cn(!picked && 'border-faint bg-transparent')} />
        </Pressable>
      </View>
      {note ? (
        <Text variant="caption" tone="ink" className="px-2.5 pb-2.5">
          “{note}”
        </Text>
      ) : null}
    </View>
  );
}
