import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { HeaderButton } from '@/components/layout';
import { ActionMenu, type MenuAction } from '@/components/ui';
import { openBook } from '@/features/subjects/navigation';
import { HAS_KEYBOARD } from '@/hooks/use-shortcuts';

export type StreamSheet = 'import' | 'clocks' | 'shortcuts';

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
      label: 'Make a book',
      hint: 'The best photos of the day, with everyone in',
      icon: BookOpen,
      onPress: () => openBook(eventId),
    },
    { label: 'Camera clocks', hint: "Correct a second camera's time", icon: Clock, onPress: () => onOpen('clocks') },
  ];
  if (HAS_KEYBOARD) more.push({ label: 'Keyboard shortcuts', icon: Keyboard, onPress: () => onOpen('shortcuts') });
  return (
    <>
      <HeaderButton label="Import" icon={ImagePlus} onPress={() => onOpen('import')} />
      <HeaderButton label="Select" icon={CircleCheck} disabled={!canSelect} onPress={onSelect} />
      <ActionMenu label="More" title={title} actions={more} />
    </>
  );
}
