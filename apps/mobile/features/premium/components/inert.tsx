import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Dimmed, and out of reach of touch and screen readers. */
export function Inert({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden className="flex-1 gap-3 opacity-60" style={{ pointerEvents: 'none' }}>
      {children}
    </View>
  );
}
