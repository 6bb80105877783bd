import Aperture from 'lucide-react-native/icons/aperture';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '@/components/layout/connection-banner';
import { Icon, Text } from '@/components/ui';

/** Room for the fields and the button beneath the focused one. */
const ABOVE_KEYBOARD = 140;

export function WelcomeFrame({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: top }}>
      <KeyboardAwareScrollView
        bottomOffset={ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', paddingBottom: bottom }}
      >
        <View className="w-full max-w-md self-center py-8">
          <View className="mb-7 gap-2 px-5">
            <View className="mb-3 h-14 w-14 items-center justify-center rounded-2xl bg-primary">
              <Icon as={Aperture} color="on-primary" size={32} strokeWidth={1.5} />
            </View>
            <Text variant="title">{title}</Text>
            <Text tone="muted">{message}</Text>
          </View>
          <ConnectionBanner />
          <View className="gap-4 px-5">{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
