import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Scrolls sideways to the screen's edges when its chips do not fit. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
      contentContainerClassName="items-center gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
