import { type BookDetails, splitFileName } from '@gallery/contract';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionMenu, confirm, toast } from '@/components/ui';
import { usePhotosOf } from '@/features/subjects/hooks/use-photos-of';
import { backToBooks } from '@/features/subjects/navigation';
import { copyText } from '@/services/clipboard';
import { plural } from '@/utils/format';
import type { BookEditor } from '../hooks/use-book';
import { useDeleteBook } from '../hooks/use-books';
import { BookNameSheet } from './book-name-sheet';
import { PasteNamesSheet } from './paste-names-sheet';

export function BookMenu({
  eventId,
  book,
  editor,
}: {
  eventId: string;
  book: BookDetails;
  editor: BookEditor;
}): ReactElement {
  const { pickIds, change } = editor;
  const { photos, isLoading } = usePhotosOf(eventId, pickIds);
  const deletion = useDeleteBook(eventId);
  const [sheet, setSheet] = useState<'rename' | 'paste' | null>(null);
  const close = (): void => setSheet(null);

  function copyNames(): void {
    const stems = new Set(photos.map(({ cameraFileName }) => splitFileName(cameraFileName).stem));
    copyText([...stems].join(', ')).then(() => toast.success(`${plural(stems.size, 'name')} copied`), toast.error);
  }

  async function sortByTime(): Promise<void> {
    const undo = { label: 'Undo', onPress: () => void change({ order: pickIds }) };
    if (await change({ order: null })) toast.success('In time order', undo);
  }

  async function startOver(): Promise<void> {
    const kept = book.lockedIds.length > 0 ? ' The client’s picks stay.' : '';
    const message = `The picks and their order are forgotten, with what you added and took out by hand.${kept}`;
    if (await confirm({ title: 'Start over?', message, confirmLabel: 'Start over', destructive: true })) {
      await change({ reset: true });
    }
  }

  async function remove(): Promise<void> {
    const question = {
      title: `Delete ${book.name}?`,
      message: 'Its picks are forgotten. The photos stay in the event.',
    };
    if (await confirm({ ...question, confirmLabel: 'Delete', destructive: true })) {
      await deletion.mutateAsync(book.id).then(() => backToBooks(eventId), toast.error);
    }
  }

  return (
    <>
      <ActionMenu
        label={`More for ${book.name}`}
        title={book.name}
        actions={[
          { label: 'Rename', icon: Pencil, onPress: () => setSheet('rename') },
          {
            label: 'Paste file names',
            hint: 'Add the photos of a list made elsewhere',
            icon: ClipboardPaste,
            onPress: () => setSheet('paste'),
          },
          {
            label: 'Copy file names',
            hint: 'For Lightroom’s filter: Text, Filename, Contains',
            icon: Copy,
            disabled: isLoading || photos.length === 0,
            onPress: copyNames,
          },
          { label: 'Sort by time', icon: Clock, disabled: !book.isArranged, onPress: sortByTime },
          { label: 'Start over', icon: RotateCcw, onPress: startOver },
          { label: 'Delete book', icon: Trash, destructive: true, onPress: remove },
        ]}
      />
      {sheet === 'rename' && <BookNameSheet eventId={eventId} book={book} onClose={close} />}
      {sheet === 'paste' && <PasteNamesSheet editor={editor} onClose={close} />}
    </>
  );
}
