import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { cn, Icon, Text } from '@/components/ui';
import { REASONS } from '@/features/photos/reasons';

interface ScoreBarProps {
  fault: 'blink' | 'blur' | 'exposure';
  score: number;
  threshold: number;
}

const percent = (share: number): DimensionValue => `${share * 100}%`;

export function ScoreBar({ fault, score, threshold }: ScoreBarProps): ReactElement {
  const { label, icon } = REASONS[fault];
  const isOver = score > threshold;
  // Rounded up, so that a score just over the limit never reads as equal to it.
  const shown = Math.ceil(score * 100);
  return (
    <View
      accessible
      role="meter"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={shown}
      aria-valuetext={`${shown}, ${isOver ? 'over' : 'within'} the limit of ${Math.round(threshold * 100)}`}
      className="min-h-7 flex-row items-center gap-2"
    >
      <Icon as={icon} color={isOver ? 'danger' : 'muted'} size={16} />
      <Text variant="label" className="min-w-[72px]">
        {label}
      </Text>
      <View className="h-4 flex-1 justify-center">
        <View className="h-1.5 overflow-hidden rounded-full bg-line">
          <View
            className={cn('h-full rounded-full', isOver ? 'bg-danger' : 'bg-muted')}
            style={{ width: percent(score) }}
          />
        </View>
        <View className="absolute h-4 w-0.5 rounded-full bg-ink" style={{ left: percent(threshold) }} />
      </View>
      <View className="min-w-11 flex-row items-center justify-end gap-1">
        {isOver && <Icon as={TriangleAlert} color="danger" size={14} />}
        <Text variant="label" tone={isOver ? 'danger' : 'muted'}>
          {shown}
        </Text>
      </View>
    </View>
  );
}
