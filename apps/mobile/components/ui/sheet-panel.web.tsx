import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Backdrop } from './backdrop';
import type { SheetPanelProps } from './sheet-panel';

/** A mouse does not drag sheets, and on a desktop the bottom edge is far away, so there it is centred. */
export function SheetPanel({ onClose, children }: SheetPanelProps): ReactElement {
  return (
    <View className="flex-1 items-center justify-end md:justify-center">
      <Backdrop onPress={onClose} />
      <View className="max-h-[90%] w-full max-w-[540px] rounded-t-2xl bg-sheet pt-3 motion-safe:animate-rise md:rounded-2xl md:border md:border-line">
        <ScrollView>{children}</ScrollView>
      </View>
    </View>
  );
}
