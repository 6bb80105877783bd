import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { cn, Icon, type StateTone, Text } from '@/components/ui';

/** The header's two answers are whole fields of colour, which read from the corner of an eye where a dot does not. */
export const GLANCE_FILLS: Record<StateTone, string> = {
  muted: 'bg-card',
  success: 'bg-success/10',
  warning: 'bg-warning/10',
  danger: 'bg-danger/10',
};

interface CameraGlanceProps {
  label: string;
  tone?: StateTone;
  icon?: LucideIcon;
  onPress: () => void;
}

export function CameraGlance({ label, tone = 'muted', icon, onPress }: CameraGlanceProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={cn(
        'min-h-14 min-w-[88px] items-center justify-center gap-0.5 self-stretch rounded-xl px-2.5 active:opacity-60',
        GLANCE_FILLS[tone],
      )}
    >
      <Icon as={icon ?? (tone === 'success' ? Camera : CameraOff)} color={tone} size={22} />
      <Text variant="tiny" tone={tone} numberOfLines={1} className="font-semibold">
        {label}
      </Text>
    </Pressable>
  );
}
