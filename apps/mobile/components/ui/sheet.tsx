import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { confirmDiscard } from './confirm';
import { Layer } from './layer';
import { SheetPanel } from './sheet-panel';
import { Text } from './text';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Holds typed text, so closing asks first. */
  dirty?: boolean;
  children: ReactNode;
}

/** Its content scrolls, and is mounted only while the sheet is open. */
export function Sheet({ open, onClose, title, dirty = false, children }: SheetProps): ReactElement | null {
  if (!open) return null;

  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Layer label={title} onClose={close}>
      <SheetPanel onClose={close} canSwipeAway={!dirty}>
        <View className="gap-4 px-5 pb-5">
          <View className="-mb-2 -mr-2.5 flex-row items-center gap-2">
            <Text variant="heading" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            <IconButton label="Close" icon={X} color="muted" onPress={close} />
          </View>
          {children}
        </View>
      </SheetPanel>
    </Layer>
  );
}
