import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from './cn';
import { Text } from './text';

interface SegmentedControlProps<T extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  disabled?: boolean;
  className?: string;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  className,
}: SegmentedControlProps<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row rounded-xl bg-control px-0.5', disabled && 'opacity-40', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 px-0.5 py-1 active:opacity-60"
          >
            <View className={cn('grow items-center justify-center rounded-lg px-1', chosen && 'bg-primary')}>
              <Text variant="label" tone={chosen ? 'on-primary' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
