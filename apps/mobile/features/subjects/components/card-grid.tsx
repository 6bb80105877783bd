import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn, Icon } from '@/components/ui';
import { useStableCallback } from '@/hooks/use-stable-callback';

const MARGIN = 20;
const GAP = 10;
const MIN_COLUMNS = 2;

interface CardGridProps<Item> {
  items: Item[];
  minCardWidth: number;
  renderCard(item: Item): ReactElement;
  /** Names what is listed. When it changes, the grid goes back to its top. */
  listName?: string;
  /** Scrolled to, when it changes. */
  revealId?: string | null;
  header?: ReactNode;
  empty?: ReactElement;
}

/** A virtualised grid with as many columns as fit. It fills its parent. */
export function CardGrid<Item extends { id: string }>(props: CardGridProps<Item>): ReactElement {
  const { items, minCardWidth, renderCard, listName, revealId, header, empty } = props;
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listName]);
  const reveal = useStableCallback(() => {
    const item = items.find(({ id }) => id === revealId);
    if (item) list.current?.scrollToItem({ item, viewPosition: 0.5, animated: true });
  });
  useEffect(() => reveal(), [revealId, reveal]);
  const [width, setWidth] = useState(0);
  const { bottom } = useSafeAreaInsets();
  const columns = Math.max(MIN_COLUMNS, Math.floor((width - 2 * MARGIN + GAP) / (minCardWidth + GAP)));
  return (
    <View className="flex-1" onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}>
      {width > 0 && (
        <FlashList
          ref={list}
          data={items}
          numColumns={columns}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <View style={{ flex: 1, padding: GAP / 2 }}>{renderCard(item)}</View>}
          ListHeaderComponent={<View style={{ paddingHorizontal: GAP / 2 }}>{header}</View>}
          ListEmptyComponent={empty}
          contentContainerStyle={{ paddingHorizontal: MARGIN - GAP / 2, paddingBottom: MARGIN + bottom }}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </View>
  );
}

/** A tick that stays visible on any photo. */
export function CheckMark({ checked, className }: { checked: boolean; className?: string }): ReactElement {
  return (
    <View
      className={cn(
        'h-7 w-7 items-center justify-center rounded-full border-2',
        checked ? 'border-on-primary bg-primary' : 'border-white bg-black/30',
        className,
      )}
    >
      {checked && <Icon as={Check} color="on-primary" size={16} strokeWidth={3} />}
    </View>
  );
}
