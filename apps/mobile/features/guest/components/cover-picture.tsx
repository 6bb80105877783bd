import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/ui';

const SHAPE = 16 / 9;
const MAX_HEIGHT = 360;

/** Cropped around the focal point, whose `x` and `y` run from 0 to 1. */
export function CoverPicture({ uri, x, y }: { uri: string; x: number; y: number }): ReactElement {
  return (
    <View className="overflow-hidden rounded-xl bg-card">
      <Picture
        source={uri}
        contentPosition={{ left: `${x * 100}%`, top: `${y * 100}%` }}
        style={{ width: '100%', aspectRatio: SHAPE, maxHeight: MAX_HEIGHT }}
      />
    </View>
  );
}
