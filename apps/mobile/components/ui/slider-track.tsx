import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useColors } from '@/hooks/use-theme';
import type { SliderTrackProps } from './slider';

/** The native slider reports 32-bit floats, such as 0.30000001 for 0.3. */
const tidy = (value: number): number => Number(value.toFixed(4));

export function SliderTrack({ label, min, max, onChange, onCommit, ...props }: SliderTrackProps): ReactElement {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      style={{ height: 44 }}
      minimumValue={min}
      maximumValue={max}
      onValueChange={(value) => onChange(tidy(value))}
      onSlidingComplete={(value) => onCommit?.(tidy(value))}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.faint}
      thumbTintColor={colors.primary}
      {...props}
    />
  );
}
