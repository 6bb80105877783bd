import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn, Icon, Text } from '@/components/ui';
import { useIsWide } from '@/hooks/use-is-wide';

export interface BarAction {
  label: string;
  /** Shown on a phone, where six must fit side by side. Part of `label`. */
  short?: string;
  icon: LucideIcon;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const MAX_TEXT_SCALE = 1.15;

/** A row of actions along the bottom edge, in reach of a thumb. */
export function ActionBar({
  label,
  actions,
  disabled,
}: {
  label: string;
  actions: BarAction[];
  disabled?: boolean;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <View
      role="toolbar"
      aria-label={label}
      className="border-t border-line bg-canvas"
      style={{ paddingBottom: bottom }}
    >
      <View className={cn('flex-row justify-center p-1', isWide && 'gap-1 py-2')}>
        {actions.map(({ label: name, short = name, icon, destructive, disabled: isOff = disabled, onPress }) => (
          <Pressable
            key={name}
            role="button"
            aria-label={name}
            disabled={isOff}
            onPress={onPress}
            className={cn(
              'items-center justify-center rounded-xl active:bg-control web:hover:bg-control',
              isWide ? 'min-h-11 flex-row gap-2 px-4' : 'min-h-14 flex-1 gap-1',
              isOff && 'opacity-40',
            )}
          >
            <Icon as={icon} color={destructive ? 'danger' : 'ink'} size={isWide ? 18 : 22} />
            <Text
              variant={isWide ? 'label' : 'tiny'}
              tone={destructive ? 'danger' : 'ink'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              className={isWide ? undefined : 'text-[11px]'}
            >
              {isWide ? name : short}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
