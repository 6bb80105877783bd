import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from './cn';
import { Icon } from './icon';
import { Text } from './text';

interface ListRowProps {
  label: string;
  hint?: string;
  value?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  disabled?: boolean;
  /** For a row that opens text beneath it. */
  expanded?: boolean;
  /** Takes the place of the chevron; null leaves it out. */
  trailing?: ReactNode;
  onPress?: () => void;
  className?: string;
}

export function ListRow({
  label,
  hint,
  value,
  icon,
  destructive,
  disabled,
  expanded,
  trailing,
  onPress,
  className,
}: ListRowProps): ReactElement {
  const tone = destructive ? 'danger' : 'ink';
  const row = cn('min-h-[52px] flex-row items-center gap-3 px-4 py-2', disabled && 'opacity-40', className);
  const content = (
    <>
      {icon && <Icon as={icon} color={tone} />}
      <View className="flex-1">
        <Text tone={tone}>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {value ? (
        <Text tone="muted" className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? <Icon as={ChevronRight} color="faint" size={18} /> : trailing}
    </>
  );
  if (!onPress) return <View className={row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-expanded={expanded}
      disabled={disabled}
      onPress={onPress}
      className={cn(row, 'rounded-xl active:bg-control web:hover:bg-control')}
    >
      {content}
    </Pressable>
  );
}
