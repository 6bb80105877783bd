import { Overlay } from '@gluestack-ui/core/overlay/creator';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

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
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Overlay isOpen isKeyboardDismissable={false}>
      <View role="dialog" aria-modal aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Overlay>
  );
}
