import type { CullReason } from '@gallery/contract';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import EyeClosed from 'lucide-react-native/icons/eye-closed';
import Focus from 'lucide-react-native/icons/focus';
import SunMedium from 'lucide-react-native/icons/sun-medium';

export const REASONS: Record<CullReason, { label: string; icon: LucideIcon }> = {
  blink: { label: 'Blink', icon: EyeClosed },
  blur: { label: 'Blur', icon: Focus },
  exposure: { label: 'Exposure', icon: SunMedium },
  duplicate: { label: 'Duplicate', icon: Copy },
};
