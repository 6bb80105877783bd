import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { errorMessage } from '@/utils/error-message';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { ToastPortal } from './toast-portal';

const KINDS = {
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
  info: { icon: Info, color: 'muted' },
} as const;
const SHORT_MS = 3000;
const LONG_MS = 6000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

function show(type: keyof typeof KINDS, text1: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(text1);
  Toast.show({ type, text1, props: { action }, visibilityTime: action || type === 'error' ? LONG_MS : SHORT_MS });
}

export const toast = {
  success: (message: string, action?: ToastAction): void => show('success', message, action),
  info: (message: string, action?: ToastAction): void => show('info', message, action),
  /** Takes a message or anything thrown. */
  error: (error: unknown): void => show('error', errorMessage(error)),
};

function renderToast({
  type,
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  if (!isVisible) return null;
  const { icon, color } = KINDS[type as keyof typeof KINDS];
  const { action } = props;
  return (
    <View
      role="status"
      className="min-h-12 max-w-[90%] flex-row items-center gap-2.5 rounded-xl border border-line bg-control px-4"
    >
      <Icon as={icon} color={color} />
      <Text variant="label" className="shrink py-3">
        {text1}
      </Text>
      {action && (
        <Button
          variant="ghost"
          className="-mr-3"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const CONFIG: ToastConfig = { success: renderToast, error: renderToast, info: renderToast };

const useClearance = create(() => 0);

/** Keeps toasts this far from the top while the caller is mounted. */
export function useToastsBelow(clearance: number): void {
  useEffect(() => {
    useClearance.setState(clearance);
    return () => useClearance.setState(0);
  }, [clearance]);
}

export function ToastHost(): ReactElement {
  const clearance = useClearance();
  const { top } = useSafeAreaInsets();
  return (
    <ToastPortal>
      <Toast config={CONFIG} topOffset={top + 8 + clearance} />
    </ToastPortal>
  );
}
