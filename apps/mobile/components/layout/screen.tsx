import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '@/components/ui';
import { ConnectionBanner } from './connection-banner';
import { Header, type HeaderProps } from './header';

interface ScreenProps extends HeaderProps {
  /** False for a screen with its own list, which then sets its own margins. */
  scroll?: boolean;
  /** Fills a wide window instead of keeping to a readable column. */
  wide?: boolean;
  /** Pinned beneath the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const MARGIN = 20;
/** Room for a field's error and the button beneath it. */
const ABOVE_KEYBOARD = 96;

export function Screen({ scroll = true, wide, footer, children, ...header }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const column = cn('w-full self-center', !wide && 'max-w-3xl');
  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className={column}>
        <Header {...header} />
        <ConnectionBanner />
      </View>
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={ABOVE_KEYBOARD}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: MARGIN + (footer ? 0 : insets.bottom) }}
        >
          <View className={cn(column, 'grow gap-5 px-5')}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={cn(column, 'flex-1')}>{children}</View>
      )}
      {footer ? (
        <View className={cn(column, 'gap-2 px-5 pt-3')} style={{ paddingBottom: Math.max(insets.bottom, MARGIN) }}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}
