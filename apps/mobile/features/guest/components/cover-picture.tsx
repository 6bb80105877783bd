import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/ui';

const SHAPE = 16 / 9;
const MAX_WIDTH = 640;

interface CoverPictureProps {
  uri: string;
  width: number;
  height: number;
  /** The focal point, from 0 to 1. */
  x: number;
  y: number;
}

/** Brings the point as near the middle as the edges allow, in a picture that is `length` times as long as its frame. */
function centredOn(point: number, length: number): `${number}%` {
  return `${length > 1 ? 100 * Math.min(1, Math.max(0, (point * length - 0.5) / (length - 1))) : 0}%`;
}

export function CoverPicture({ uri, width, height, x, y }: CoverPictureProps): ReactElement {
  const across = width / height / SHAPE;
  return (
    <View className="w-full self-center overflow-hidden rounded-xl bg-card" style={{ maxWidth: MAX_WIDTH }}>
      <Picture
        source={uri}
        contentPosition={{ left: centredOn(x, across), top: centredOn(y, 1 / across) }}
        style={{ width: '100%', aspectRatio: SHAPE }}
      />
    </View>
  );
}
