import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

interface ChoiceRowProps {
  label: string;
  hint?: string;
  chosen: boolean;
  onPress: () => void;
  badge?: ReactNode;
  menu?: ReactNode;
}

export function ChoiceRow({ label, hint, chosen, onPress, badge, menu }: ChoiceRowProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <Pressable
        role="radio"
        aria-label={label}
        aria-checked={chosen}
        accessibilityHint={hint}
        onPress={onPress}
        className="min-h-14 flex-1 flex-row items-center gap-3 rounded-xl px-4 py-3 active:bg-control web:hover:bg-control"
      >
        <Icon as={chosen ? CircleCheck : Circle} color={chosen ? 'ink' : 'muted'} />
        <View className="flex-1">
          <View className="flex-row items-center justify-between gap-2">
            <Text variant={chosen ? 'strong' : 'body'} className="shrink">
              {label}
            </Text>
            {badge}
          </View>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </View>
      </Pressable>
      {menu}
    </View>
  );
}
