import type { ColorName } from '@gallery/contract/palette';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useColors } from '@/hooks/use-theme';

/** `white` is for marks laid over a photo. */
export type IconColor = ColorName | 'white';

interface IconProps {
  as: LucideIcon;
  color?: IconColor;
  size?: number;
  strokeWidth?: number;
}

/** A browser would otherwise squeeze it beside long text. */
const RIGID = { flexShrink: 0 };

export function Icon({ as: Glyph, color = 'ink', size = 20, strokeWidth = 1.8 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Glyph
      aria-hidden
      style={RIGID}
      size={size}
      strokeWidth={strokeWidth}
      color={color === 'white' ? color : colors[color]}
    />
  );
}
