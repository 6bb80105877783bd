import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SliderTrack } from './slider-track';
import { Text } from './text';

export interface SliderTrackProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Called when the thumb is let go. */
  onCommit?: (value: number) => void;
  disabled?: boolean;
}

interface SliderProps extends SliderTrackProps {
  format?: (value: number) => string;
  /** Shown after the label, such as a lock. */
  accessory?: ReactNode;
}

export function Slider({ format = String, accessory, step = 1, ...track }: SliderProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Text variant="label">{track.label}</Text>
        {accessory}
        <Text variant="caption" className="flex-1 text-right tabular-nums">
          {format(track.value)}
        </Text>
      </View>
      <SliderTrack step={step} {...track} />
    </View>
  );
}
