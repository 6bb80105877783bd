import type { Book } from '@gallery/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { HeaderButton, Screen } from '@/components/layout';
import { Badge, EmptyState, Icon, QueryState, Text } from '@/components/ui';
import { useEvent, useEventId } from '@/features/events/hooks/use-events';
import { ServerPicture } from '@/features/photos/components/server-picture';
import { CardGrid } from '@/features/subjects/components/card-grid';
import { useLiveSubjects } from '@/features/subjects/hooks/use-live-subjects';
import { usePhotosOf } from '@/features/subjects/hooks/use-photos-of';
import { showBook } from '@/features/subjects/navigation';
import { plural } from '@/utils/format';
import { useBooks } from '../hooks/use-books';
import { BookNameSheet } from './book-name-sheet';

const CARD_WIDTH = 220;

function BookCover({ eventId, book }: { eventId: string; book: Book }): ReactElement {
  const { id, name, photoIds, setAside, clientLinkId } = book;
  const [cover] = usePhotosOf(eventId, photoIds).photos;
  const facts = plural(photoIds.length, 'photo') + (setAside.length > 0 ? `, ${setAside.length} set aside` : '');
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${facts}${clientLinkId ? ', the client’s choice' : ''}`}
      onPress={() => showBook(eventId, id)}
      className="grow overflow-hidden rounded-xl bg-card active:opacity-60 web:hover:opacity-90"
    >
      <View className="aspect-[4/3] w-full items-center justify-center bg-control">
        <Icon as={BookOpen} color="faint" size={36} strokeWidth={1.4} />
        {cover && <ServerPicture url={cover.thumbUrl} recyclingKey={cover.id} style={StyleSheet.absoluteFill} />}
        {clientLinkId && <Badge label="Client’s choice" icon={Heart} className="absolute bottom-2 left-2" />}
      </View>
      <View className="px-3 py-2.5">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {facts}
        </Text>
      </View>
    </Pressable>
  );
}

export function BooksScreen(): ReactElement {
  const eventId = useEventId();
  useLiveSubjects(eventId);
  const event = useEvent(eventId).data;
  const books = useBooks(eventId);
  const [isNaming, setNaming] = useState(false);
  const start = { label: 'New book', onPress: () => setNaming(true) };
  return (
    <Screen
      wide
      scroll={false}
      title="Books"
      subtitle={event?.name}
      actions={books.data?.length ? <HeaderButton {...start} icon={Plus} /> : undefined}
    >
      <QueryState query={books}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon={BookOpen}
              title="No books yet"
              message="Start one here, or give your client a link in Share: their picks arrive as a book."
              action={start}
            />
          ) : (
            <CardGrid
              items={all}
              minCardWidth={CARD_WIDTH}
              renderCard={(book) => <BookCover eventId={eventId} book={book} />}
            />
          )
        }
      </QueryState>
      {isNaming && <BookNameSheet eventId={eventId} onClose={() => setNaming(false)} />}
    </Screen>
  );
}
