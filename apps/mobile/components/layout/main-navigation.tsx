import Aperture from 'lucide-react-native/icons/aperture';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn, Icon, Text } from '@/components/ui';

interface NavigationProps {
  items: { label: string; icon: LucideIcon; onPress: () => void }[];
  active: number;
}

const SLIDE_MS = 200;

function TabButtons({ items, active, isSide }: NavigationProps & { isSide?: boolean }): ReactElement[] {
  const shape = isSide ? 'min-h-11 flex-row gap-3 rounded-xl px-3' : 'min-h-14 flex-1 justify-center gap-1 py-2';
  return items.map(({ label, icon, onPress }, index) => {
    const isActive = index === active;
    const tone = isActive ? 'ink' : 'muted';
    return (
      <Pressable
        key={label}
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={onPress}
        className={cn('items-center active:opacity-60', shape, isSide && isActive && 'bg-line')}
      >
        <Icon as={icon} color={tone} size={22} />
        <Text variant={isSide ? 'label' : 'tiny'} tone={tone}>
          {label}
        </Text>
      </Pressable>
    );
  });
}

export function BottomTabs({ items, active }: NavigationProps): ReactElement {
  const insets = useSafeAreaInsets();
  const share = 100 / items.length;
  const slide = useAnimatedStyle(
    () => ({ left: withTiming(`${active * share}%` as const, { duration: SLIDE_MS }) }),
    [active, share],
  );
  return (
    <View className="border-t border-line bg-canvas" style={{ paddingBottom: insets.bottom }}>
      <Animated.View style={[{ position: 'absolute', top: -1, width: `${share}%` }, slide]}>
        <View className="mx-10 h-0.5 rounded-full bg-primary" />
      </Animated.View>
      <View role="tablist" className="flex-row">
        <TabButtons items={items} active={active} />
      </View>
    </View>
  );
}

export function SideTabs({ items, active }: NavigationProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-card" style={{ paddingTop: insets.top, paddingLeft: insets.left }}>
      <View className="h-[72px] flex-row items-center gap-3 px-6">
        <Icon as={Aperture} size={22} />
        <Text variant="strong">Tethered Gallery</Text>
      </View>
      <View role="tablist" className="w-60 gap-1 px-3">
        <TabButtons items={items} active={active} isSide />
      </View>
    </View>
  );
}
