import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '@/components/ui';
import { useIsWide } from '@/hooks/use-is-wide';

/** Shares of the window's height. */
const HEIGHT = { least: 0.25, usual: 0.48, most: 0.7 };
const DRAG_SLOP = 6;
const MARGIN = 20;

/** Beside the picture in a wide window. Otherwise a sheet beneath it, which trades height with it when dragged. */
export function ControlsPanel({ children, footer }: { children: ReactNode; footer: ReactNode }): ReactElement {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [share, setShare] = useState(HEIGHT.usual);
  const isRaised = share > HEIGHT.usual;
  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .runOnJS(true)
    .onUpdate(({ absoluteY }) => setShare(Math.min(HEIGHT.most, Math.max(HEIGHT.least, 1 - absoluteY / height))));

  return (
    <View
      className={cn('rounded-t-2xl bg-card', isWide && 'mr-5 w-96 pt-5')}
      style={isWide ? undefined : { height: share * height }}
    >
      {!isWide && (
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <Pressable
              role="button"
              aria-label={isRaised ? 'Show more of the photo' : 'Show more controls'}
              hitSlop={8}
              onPress={() => setShare(isRaised ? HEIGHT.usual : HEIGHT.most)}
              className="h-7 items-center justify-center active:opacity-60"
            >
              <View className="h-1 w-10 rounded-full bg-faint" />
            </Pressable>
          </View>
        </GestureDetector>
      )}
      <ScrollView className="flex-1" contentContainerClassName="gap-2 px-5">
        {children}
      </ScrollView>
      <View className="gap-1 px-5 pt-3" style={{ paddingBottom: Math.max(insets.bottom, MARGIN) }}>
        {footer}
      </View>
    </View>
  );
}
