import type { ReactElement, ReactNode } from 'react';
import { Switch as NativeSwitch, View } from 'react-native';
import { useColors } from '@/hooks/use-theme';
import { Text } from './text';

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Shown after the label, such as a lock. */
  accessory?: ReactNode;
}

export function Switch({ label, hint, value, onChange, disabled, accessory }: SwitchProps): ReactElement {
  const colors = useColors();
  const thumb = value ? colors.primary : colors.faint;
  return (
    <View className="min-h-11 flex-row items-center gap-4">
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text className="shrink">{label}</Text>
          {accessory}
        </View>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <NativeSwitch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.line, true: colors.faint }}
        thumbColor={thumb}
        // The browser's switch names the thumb's other colour apart.
        {...{ activeThumbColor: thumb }}
      />
    </View>
  );
}
