import { isTooSmallForPrint, type Photo, splitFileName } from '@gallery/contract';
import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Move from 'lucide-react-native/icons/move';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn, Icon, IconButton, type StateTone, Text } from '@/components/ui';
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

function Remark({ label, icon, tone = 'muted' }: { label: string; icon: LucideIcon; tone?: StateTone }): ReactElement {
  return (
    <View className="flex-row items-center gap-1 pt-0.5">
      <Icon as={icon} color={tone} size={12} strokeWidth={2.2} />
      <Text variant="tiny" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** The photo is shown whole and uncovered, since its shape decides its place on a page. */
export function BookCard({ photo, time, place, note, onSwap, onMove, ...card }: BookCardProps): ReactElement {
  const name = photo.cameraFileName;
  const { stem } = splitFileName(name);
  const picked = place !== undefined;
  const unprintable = photo.shown === 'preview' ? 'Original to come' : isTooSmallForPrint(photo) && 'Small for print';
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
      </Pressable>
      <View className="px-2.5 pt-2">
        <View className="flex-row justify-between gap-2">
          <Text variant="tiny" numberOfLines={1} ellipsizeMode="head" className="shrink">
            {stem}
          </Text>
          <Text variant="tiny" tone="muted" className="tabular-nums">
            {time}
          </Text>
        </View>
        {card.isLocked && <Remark label="Client’s pick" icon={Lock} />}
        {picked && card.isSwappedIn && <Remark label="Swapped in" icon={RefreshCw} />}
        {card.isWithheld && <Remark label={photo.hidden ? 'Hidden' : 'Hidden person'} tone="warning" icon={EyeOff} />}
        {unprintable && <Remark label={unprintable} tone="warning" icon={TriangleAlert} />}
        {note ? (
          <Text variant="caption" tone="ink" className="pt-1">
            “{note}”
          </Text>
        ) : null}
      </View>
      <View className="mt-auto flex-row items-center pl-2.5">
        <Text variant="label" numberOfLines={1} className="flex-1 font-semibold tabular-nums">
          {place}
        </Text>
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
    </View>
  );
}
