import { ApiError, type BookDetails } from '@gallery/contract';
import { useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { HeaderButton, Screen } from '@/components/layout';
import { EmptyState, QueryState } from '@/components/ui';
import { useEventId } from '@/features/events/hooks/use-events';
import { useExport } from '@/features/exports/hooks/use-export';
import { useLiveSubjects } from '@/features/subjects/hooks/use-live-subjects';
import { backToBooks } from '@/features/subjects/navigation';
import { useIsWide } from '@/hooks/use-is-wide';
import { plural } from '@/utils/format';
import { useBook, useBookEditor } from '../hooks/use-book';
import { BookMenu } from './book-menu';
import { Workbench } from './workbench';

function OpenBook({ eventId, book }: { eventId: string; book: BookDetails }): ReactElement {
  const editor = useBookEditor(eventId, book);
  const { exportBook, exportSheet } = useExport(eventId);
  const isWide = useIsWide();
  const count = editor.pickIds.length;
  const fromClient = editor.pickIds.filter((id) => book.lockedIds.includes(id)).length;
  return (
    <Screen
      wide
      scroll={false}
      title={book.name}
      subtitle={plural(count, 'photo') + (fromClient > 0 ? `, ${fromClient} from the client` : '')}
      actions={
        <>
          <HeaderButton
            label={`Export ${plural(count, 'pick')}`}
            icon={Download}
            variant={isWide ? 'primary' : 'ghost'}
            disabled={count === 0}
            onPress={() => exportBook(book.id)}
          />
          <BookMenu eventId={eventId} book={book} editor={editor} />
        </>
      }
    >
      <Workbench eventId={eventId} book={book} editor={editor} />
      {exportSheet}
    </Screen>
  );
}

export function BookScreen(): ReactElement {
  const eventId = useEventId();
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  useLiveSubjects(eventId);
  const book = useBook(eventId, bookId);
  const isGone = book.error instanceof ApiError && book.error.status === 404;
  if (book.data && !isGone) return <OpenBook key={bookId} eventId={eventId} book={book.data} />;
  return (
    <Screen wide title="Book">
      {isGone ? (
        <EmptyState
          icon={BookOpen}
          title="This book is gone"
          action={{ label: 'All books', onPress: () => backToBooks(eventId) }}
        />
      ) : (
        <QueryState query={book}>{() => null}</QueryState>
      )}
    </Screen>
  );
}
