import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/hooks/use-theme';
import { Backdrop } from './backdrop';
import { TextInputContext } from './input';

const MAX_WIDTH = 540;
const SheetInput = cssInterop(BottomSheetTextInput, { className: 'style' });

export interface SheetPanelProps {
  onClose: () => void;
  canSwipeAway: boolean;
  children: ReactNode;
}

export function SheetPanel({ onClose, canSwipeAway, children }: SheetPanelProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <>
      <Backdrop onPress={onClose} />
      <BottomSheet
        // Otherwise VoiceOver reads the whole sheet as one element.
        accessible={false}
        onClose={onClose}
        enablePanDownToClose={canSwipeAway}
        // Sliders inside need sideways drags for themselves.
        activeOffsetY={[-8, 8]}
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
        backgroundStyle={{ backgroundColor: colors.sheet }}
        handleIndicatorStyle={{ backgroundColor: colors.faint }}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
          <TextInputContext value={SheetInput}>{children}</TextInputContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}
