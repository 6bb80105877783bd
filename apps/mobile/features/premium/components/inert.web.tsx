import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Only the DOM's own attribute keeps the keyboard out as well. */
export function Inert({ children }: { children: ReactNode }): ReactElement {
  return (
    <div inert aria-hidden style={{ flex: 1, minWidth: 0 }}>
      <View className="gap-3 opacity-60">{children}</View>
    </div>
  );
}
