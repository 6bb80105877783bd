import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from './cn';
import { Icon } from './icon';
import { Text } from './text';

const DOTS = { muted: 'bg-faint', success: 'bg-success', warning: 'bg-warning', danger: 'bg-danger' };
export type StateTone = keyof typeof DOTS;

interface BadgeProps {
  label: string;
  tone?: StateTone;
  /** Takes the place of the dot. */
  icon?: LucideIcon;
  className?: string;
}

export function StatusDot({ tone }: { tone: StateTone }): ReactElement {
  return <View className={cn('h-2 w-2 rounded-full', DOTS[tone])} />;
}

export function Badge({ label, tone = 'muted', icon, className }: BadgeProps): ReactElement {
  return (
    <View className={cn('flex-row items-center gap-1 rounded-md bg-control px-2 py-1', className)}>
      {icon && <Icon as={icon} color={tone} size={13} strokeWidth={2.2} />}
      <Text variant="tiny" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
