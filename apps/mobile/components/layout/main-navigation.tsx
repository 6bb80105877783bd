import type { LucideIcon } from 'lucide-react-native';
import Aperture from 'lucide-react-native/icons/aperture';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn, Icon, Text } from '@/components/ui';
import { useIsDesk } from '@/hooks/use-is-wide';

export const MAIN_TABS = [
  { name: 'index', href: '/', label: 'Events', icon: Images },
  { name: 'me', href: '/me', label: 'Me', icon: CircleUserRound },
] as const;

interface NavigationProps {
  /** `short` is shown beneath an icon, and is part of `label`. */
  items: { label: string; short?: string; icon: LucideIcon; onPress: () => void }[];
  active: number;
}

const SLIDE_MS = 200;
const SHAPES = {
  bottom: 'min-h-14 flex-1 justify-center gap-1 py-2',
  rail: 'min-h-14 justify-center gap-1 rounded-xl web:hover:bg-line',
  side: 'min-h-11 flex-row gap-3 rounded-xl px-3 web:hover:bg-line',
};

function TabButtons({ items, active, shape }: NavigationProps & { shape: keyof typeof SHAPES }): ReactElement[] {
  return items.map(({ label, short = label, icon, onPress }, index) => {
    const isActive = index === active;
    const tone = isActive ? 'ink' : 'muted';
    return (
      <Pressable
        key={label}
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={onPress}
        className={cn('items-center active:opacity-60', SHAPES[shape], shape !== 'bottom' && isActive && 'bg-line')}
      >
        <Icon as={icon} color={tone} size={22} />
        <Text variant={shape === 'side' ? 'label' : 'tiny'} tone={tone}>
          {shape === 'side' ? label : short}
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
        <TabButtons items={items} active={active} shape="bottom" />
      </View>
    </View>
  );
}

/** One group of the sidebar. */
export function SideTabs({ title, ...tabs }: NavigationProps & { title?: string }): ReactElement {
  const isDesk = useIsDesk();
  return (
    <View className={title ? 'mt-3 gap-2 border-t border-line pt-3' : undefined}>
      {title && isDesk ? (
        <Text variant="tiny" tone="muted" numberOfLines={2} className="px-3 pt-1">
          {title}
        </Text>
      ) : null}
      <View role="tablist" aria-label={title} className="gap-1">
        <TabButtons {...tabs} shape={isDesk ? 'side' : 'rail'} />
      </View>
    </View>
  );
}

/** Narrows to a rail where the screen beside it needs the room. */
export function Sidebar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  return (
    <View className="bg-card" style={{ paddingTop: insets.top, paddingLeft: insets.left }}>
      <View className={cn('h-[72px] flex-row items-center gap-3', isDesk ? 'px-6' : 'justify-center')}>
        <Icon as={Aperture} size={22} />
        {isDesk && <Text variant="strong">Tethered Gallery</Text>}
      </View>
      <ScrollView className={isDesk ? 'w-56' : 'w-20'} contentContainerClassName={isDesk ? 'px-3 pb-5' : 'px-1.5 pb-5'}>
        {children}
      </ScrollView>
    </View>
  );
}
