import type { Photo } from '@gallery/contract';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { cn, Text } from '@/components/ui';
import { plural } from '@/utils/format';

const BARS = 36;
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
  const times = useMemo(() => photos.map(({ capturedAt }) => Date.parse(capturedAt)), [photos]);
  const bars = useMemo(() => {
    const [start = 0, end = 0] = [times[0], times.at(-1)];
    const counted = Array.from({ length: BARS }, () => ({ count: 0, picked: false }));
    photos.forEach(({ id }, index) => {
      const bar = counted[Math.round(((BARS - 1) * (times[index]! - start)) / (end - start || 1))];
      if (!bar) return;
      bar.count++;
      bar.picked ||= pickedIds.has(id);
    });
    return counted;
  }, [photos, times, pickedIds]);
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
