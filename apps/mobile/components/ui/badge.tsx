import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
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

/** A state in a header. With `onPress` it is a button. */
export function Pill({
  label,
  tone = 'muted',
  icon,
  className,
  onPress,
}: BadgeProps & { onPress?: () => void }): ReactElement {
  const pill = (
    <View className={cn('min-h-8 flex-row items-center gap-2 rounded-full bg-control px-3', className)}>
      {icon ? <Icon as={icon} color={tone} size={15} /> : <StatusDot tone={tone} />}
      <Text variant="tiny" numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 shrink justify-center active:opacity-60"
    >
      {pill}
    </Pressable>
  );
}
