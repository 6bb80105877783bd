import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { HeaderButton } from '@/components/layout';
import { ActionMenu, type MenuAction } from '@/components/ui';
import { useIsWide } from '@/hooks/use-is-wide';
import { HAS_KEYBOARD } from '@/hooks/use-shortcuts';
import { BOOK } from '../sections';

export type StreamSheet = 'import' | 'new-photos' | 'clocks' | 'shortcuts';

interface BrowsingActionsProps {
  eventId: string;
  title: string;
  canSelect: boolean;
  onSelect: () => void;
  onOpen: (sheet: StreamSheet) => void;
}

export function BrowsingActions({ eventId, title, canSelect, onSelect, onOpen }: BrowsingActionsProps): ReactElement {
  const more: MenuAction[] = [
    {
      label: 'New photos',
      hint: 'Hold them for review, or apply a preset',
      icon: Send,
      onPress: () => onOpen('new-photos'),
    },
    { label: 'Camera clocks', hint: "Correct a second camera's time", icon: Clock, onPress: () => onOpen('clocks') },
  ];
  if (!useIsWide()) {
    more.unshift({
      label: 'Make a book',
      hint: 'The best photos of the day, with everyone in',
      icon: BOOK.icon,
      onPress: () => router.push(`/event/${eventId}/${BOOK.path}`),
    });
  }
  if (HAS_KEYBOARD) more.push({ label: 'Keyboard shortcuts', icon: Keyboard, onPress: () => onOpen('shortcuts') });
  return (
    <>
      <HeaderButton label="Import" icon={ImagePlus} onPress={() => onOpen('import')} />
      <HeaderButton label="Select" icon={CircleCheck} disabled={!canSelect} onPress={onSelect} />
      <ActionMenu label="More" title={title} actions={more} />
    </>
  );
}
