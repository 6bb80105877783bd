import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn, Icon, Text } from '@/components/ui';
import type { MenuAction } from '@/components/ui/action-menu';

/** What can be done with a selection. */
export function ActionBar({ actions }: { actions: MenuAction[] }): ReactElement {
  return (
    <View role="toolbar" className="w-full max-w-xl flex-row self-center rounded-xl bg-card">
      {actions.map(({ label, icon, disabled, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          className={cn(
            'min-h-16 flex-1 items-center gap-1 rounded-xl px-1 py-3 active:bg-control web:hover:bg-control',
            disabled && 'opacity-40',
          )}
        >
          <Icon as={icon} />
          <Text variant="tiny" className="text-center">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
