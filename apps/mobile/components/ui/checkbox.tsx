import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from './cn';
import { Icon } from './icon';
import { Text } from './text';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, value, onChange, disabled }: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cn('min-h-11 flex-row items-center gap-3 active:opacity-60', disabled && 'opacity-40')}
    >
      <View
        className={cn('h-6 w-6 items-center justify-center rounded-md', value ? 'bg-primary' : 'border-2 border-faint')}
      >
        {value && <Icon as={Check} color="on-primary" size={16} strokeWidth={3} />}
      </View>
      <Text className="flex-1">{label}</Text>
    </Pressable>
  );
}
