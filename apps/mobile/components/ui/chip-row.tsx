import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useIsWide } from '@/hooks/use-is-wide';

/** A chip calls this while it is the chosen one. */
export const RevealChipContext = createContext<((chip: View | null) => void) | null>(null);

function ScrollingRow({ children }: { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosen = useRef<View>(null);
  const reveal = useCallback(
    (chip: View | null) => {
      chosen.current = chip;
      if (!row.current) return;
      chip?.measureLayout(row.current, (x, _y, chipWidth) => {
        scroller.current?.scrollTo({ x: Math.max(0, x - (width - chipWidth) / 2) });
      });
    },
    [width],
  );
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
      // Counts arrive after the chips and widen them. Later ones must not take the row from the reader's finger.
      onScrollBeginDrag={() => (chosen.current = null)}
      onTouchMove={() => (chosen.current = null)}
      onContentSizeChange={() => reveal(chosen.current)}
    >
      <View ref={row} collapsable={false} className="flex-row items-center gap-1.5 px-5">
        <RevealChipContext value={reveal}>{children}</RevealChipContext>
      </View>
    </ScrollView>
  );
}

/** Scrolls sideways when its chips do not fit, and keeps the chosen one in view. A mouse cannot, so wide windows wrap. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  if (useIsWide()) return <View className="flex-row flex-wrap items-center gap-x-1.5">{children}</View>;
  return <ScrollingRow>{children}</ScrollingRow>;
}
