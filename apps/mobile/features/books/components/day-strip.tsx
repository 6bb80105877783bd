import type { Photo } from '@gallery/contract';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { cn, Text } from '@/components/ui';
import { plural } from '@/utils/format';
import { momentsOf } from '../moments';

const HEIGHT = 28;
const MIN_BAR = 3;

interface DayStripProps {
  /** In time order. */
  photos: Photo[];
  pickedIds: ReadonlySet<string>;
  span: string;
}

/** When the photos were shot, and which of those moments the picks cover. */
export function DayStrip({ photos, pickedIds, span }: DayStripProps): ReactElement {
  const bars = useMemo(
    () => momentsOf(photos).map((shot) => ({ count: shot.length, picked: shot.some(({ id }) => pickedIds.has(id)) })),
    [photos, pickedIds],
  );
  const tallest = Math.max(1, ...bars.map(({ count }) => count));
  const moments = bars.filter(({ count }) => count > 0).length;
  const covered = bars.filter(({ picked }) => picked).length;
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row items-end gap-0.5" style={{ height: HEIGHT }}>
        {bars.map(({ count, picked }, index) => (
          <View
            key={index}
            className={cn('flex-1 rounded-sm', picked ? 'bg-primary' : count > 0 ? 'bg-faint opacity-60' : 'bg-line')}
            style={{ height: MIN_BAR + (HEIGHT - MIN_BAR) * Math.sqrt(count / tallest) }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="tiny" tone="muted">
          {span}
        </Text>
        <Text variant="tiny" tone="muted">
          {covered > 0 ? `Picks from ${covered} of ${plural(moments, 'moment')}` : 'When they were shot'}
        </Text>
      </View>
    </View>
  );
}
