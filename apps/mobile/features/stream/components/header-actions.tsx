import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionMenu, Button, IconButton, type MenuAction } from '@/components/ui';
import { useIsWide } from '@/hooks/use-is-wide';
import { HAS_KEYBOARD } from '@/hooks/use-shortcuts';
import type { Tile } from '../feed/tiles';
import type { Selection } from '../hooks/use-selection';

export type StreamSheet = 'import' | 'clocks' | 'shortcuts';

interface BrowsingActionsProps {
  title: string;
  canSelect: boolean;
  onSelect: () => void;
  onOpen: (sheet: StreamSheet) => void;
}

export function BrowsingActions({ title, canSelect, onSelect, onOpen }: BrowsingActionsProps): ReactElement {
  const Action = useIsWide() ? Button : IconButton;
  const more: MenuAction[] = [
    { label: 'Camera clocks', hint: "Correct a second camera's time", icon: Clock, onPress: () => onOpen('clocks') },
  ];
  if (HAS_KEYBOARD) more.push({ label: 'Keyboard shortcuts', icon: Keyboard, onPress: () => onOpen('shortcuts') });
  return (
    <View className="-mr-2.5 flex-row items-center">
      <Action variant="ghost" label="Import" icon={ImagePlus} onPress={() => onOpen('import')} />
      <Action variant="ghost" label="Select" icon={CircleCheck} disabled={!canSelect} onPress={onSelect} />
      <ActionMenu label="More" title={title} actions={more} />
    </View>
  );
}

interface SelectingActionsProps {
  selection: Selection<Tile>;
  tiles: readonly Tile[];
  /** Until the whole event is loaded, "all" would mean only its newest photos. */
  complete: boolean;
}

export function SelectingActions({ selection, tiles, complete }: SelectingActionsProps): ReactElement {
  const hasAll = tiles.length > 0 && selection.items.length === tiles.length;
  return (
    <>
      <Button
        variant="ghost"
        label={hasAll ? 'Select none' : 'Select all'}
        disabled={!complete}
        onPress={() => selection.set(hasAll ? [] : tiles)}
      />
      <Button variant="ghost" label="Done" className="-mr-4" onPress={selection.end} />
    </>
  );
}
