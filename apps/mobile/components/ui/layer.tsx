import { Overlay, OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useStableCallback } from '@/hooks/use-stable-callback';

const useOpenLayers = create(() => ({ count: 0 }));
const countLayer = (change: number): void => useOpenLayers.setState(({ count }) => ({ count: count + change }));

export interface LayerProps {
  /** The dialog's accessible name. */
  label: string;
  /** Android's back button, or Escape in a browser. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the whole window while it is mounted. Layers stack in the order that they open, which iOS's own modals
 * cannot do: it drops one that opens while another is showing or closing.
 */
export function Layer({ label, onClose, children }: LayerProps): ReactElement {
  const close = useStableCallback(onClose);
  // Subscribed once, because the latest subscriber hears the back button first and that must be the top layer.
  useEffect(() => {
    countLayer(1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      countLayer(-1);
      subscription.remove();
    };
  }, [close]);

  return (
    <Overlay isOpen isKeyboardDismissable={false}>
      <View role="dialog" aria-modal aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Overlay>
  );
}

/** Holds the screens, and keeps a screen reader out of them while a layer covers them. */
export function LayerHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenLayers((state) => state.count > 0);
  return (
    <OverlayProvider>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
    </OverlayProvider>
  );
}
