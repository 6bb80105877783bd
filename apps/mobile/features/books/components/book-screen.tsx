import { router, useLocalSearchParams } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { HeaderButton, Screen } from '@/components/layout';
import { confirm, QueryState } from '@/components/ui';
import { useEvent, useEventId } from '@/features/events/hooks/use-events';
import { useLiveSubjects } from '@/features/subjects/hooks/use-live-subjects';
import { useSubjectsById } from '@/features/subjects/hooks/use-subjects';
import { joinLabels } from '@/features/subjects/subject-list';
import { useBook } from '../hooks/use-book';
import { BookPeople } from './book-people';
import { Workbench } from './workbench';

export function BookScreen(): ReactElement {
  const eventId = useEventId();
  const { subjects = '' } = useLocalSearchParams<{ subjects?: string }>();
  const subjectIds = subjects.split(',').filter(Boolean);
  useLiveSubjects(eventId);
  const event = useEvent(eventId).data;
  const byId = useSubjectsById(eventId);
  const people = subjectIds.flatMap((id) => byId.get(id) ?? []);
  const book = useBook(eventId, subjectIds);

  async function startOver(): Promise<void> {
    const message = 'The picks are forgotten, with what you added and took out by hand.';
    if (await confirm({ title: 'Start over?', message, confirmLabel: 'Start over', destructive: true })) {
      book.adjust({ reset: true });
    }
  }

  return (
    <Screen
      wide
      scroll={false}
      title="Book"
      subtitle={people.length > 0 ? joinLabels(people) : event?.name}
      actions={<HeaderButton label="Start over" icon={RotateCcw} onPress={startOver} />}
      controls={
        byId.size > 0 && (
          <BookPeople
            eventId={eventId}
            people={people}
            photoIds={book.query.data?.photoIds ?? []}
            onChange={(ids) => router.setParams({ subjects: ids.join(',') })}
          />
        )
      }
    >
      <QueryState query={book.query}>
        {(data) => (
          <Workbench
            key={subjects}
            eventId={eventId}
            book={book}
            data={data}
            isWholeEvent={subjectIds.length === 0}
            title={joinLabels(people) || 'Book'}
          />
        )}
      </QueryState>
    </Screen>
  );
}
