import type { ColorName } from '@gallery/contract/palette';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/use-theme';

interface SpinnerProps {
  label?: string;
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ label = 'Loading', size = 'small', color = 'muted' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label={label} size={size} color={useColors()[color]} />;
}
