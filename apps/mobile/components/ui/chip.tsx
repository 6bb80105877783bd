import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { RevealChipContext } from './chip-row';
import { cn } from './cn';
import { Icon } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  count?: number;
  icon?: LucideIcon;
  selected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({ label, count, icon, selected, disabled, onPress }: ChipProps): ReactElement {
  const tone = selected ? 'on-primary' : 'ink';
  const chip = useRef<View>(null);
  const reveal = useContext(RevealChipContext);
  useEffect(() => {
    if (!selected) return;
    reveal?.(chip.current);
    return () => reveal?.(null);
  }, [selected, reveal]);
  return (
    <Pressable
      ref={chip}
      role="button"
      aria-label={count === undefined ? label : `${label} ${count}`}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={onPress}
      className={cn('min-h-11 justify-center active:opacity-60', disabled && 'opacity-40')}
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5',
          selected ? 'bg-primary' : 'bg-control',
        )}
      >
        {icon && <Icon as={icon} color={tone} size={16} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="max-w-56">
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" tone={selected ? tone : 'muted'} className="tabular-nums">
            {count.toLocaleString('en')}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
