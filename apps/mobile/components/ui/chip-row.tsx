import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsWide } from '@/hooks/use-is-wide';

/** Scrolls sideways to the screen's edges when its chips do not fit. A mouse cannot, so wide windows wrap. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  if (useIsWide()) return <View className="flex-row flex-wrap items-center gap-x-1.5">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
      contentContainerClassName="items-center gap-1.5 px-5"
    >
      {children}
    </ScrollView>
  );
}
