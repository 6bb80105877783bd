import type { BookDetails, Subject } from '@gallery/contract';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Checkbox, Chip, ChipRow, EmptyState, LoadingState, QueryState, Text } from '@/components/ui';
import { useEventClock } from '@/features/subjects/hooks/use-event-clock';
import { usePhotosOf } from '@/features/subjects/hooks/use-photos-of';
import { useSubjectsById } from '@/features/subjects/hooks/use-subjects';
import { openSubject } from '@/features/subjects/navigation';
import { plural } from '@/utils/format';
import { coverageOf } from '../coverage';
import type { BookEditor } from '../hooks/use-book';
import { useBestPhotos } from '../hooks/use-books';
import { usePickActions } from '../hooks/use-pick-actions';
import { useShelves } from '../hooks/use-shelves';
import { BookGrid } from './book-grid';
import { BookPeople } from './book-people';
import { CoverageList } from './coverage-list';
import { DayStrip } from './day-strip';
import { PickCount } from './pick-count';
import { SetAside } from './set-aside';

/** From this width the controls stand beside the photos, which then have the whole height. */
const PANEL_FROM = 860;

/** What the grid shows. A subject stands for that person's best photos. */
type Shelf = 'picks' | 'kept' | 'alone' | 'people' | Subject;

interface WorkbenchProps {
  eventId: string;
  book: BookDetails;
  editor: BookEditor;
}

/** Where a book's photos are picked, swapped and arranged. */
export function Workbench({ eventId, book, editor }: WorkbenchProps): ReactElement {
  const { pickIds, isSuggesting } = editor;
  const shelves = useShelves(eventId, book, pickIds);
  const subjects = useSubjectsById(eventId);
  const clock = useEventClock(eventId);
  const [width, setWidth] = useState(0);
  const [includeHidden, setIncludeHidden] = useState(false);
  const actions = usePickActions(eventId, book, editor, includeHidden);
  const [chosen, setShelf] = useState<Shelf>(pickIds.length > 0 ? 'picks' : 'kept');

  const hasPanel = width >= PANEL_FROM;
  const hasPeople = book.subjectIds.length > 0;
  const shelf = (chosen === 'people' && hasPanel) || (chosen === 'alone' && !hasPeople) ? 'picks' : chosen;
  const person = typeof shelf === 'string' ? undefined : shelf;
  const best = useBestPhotos(eventId, person?.id);
  const bestPhotos = usePhotosOf(eventId, best.data).photos;
  const coverage = useMemo(() => coverageOf(subjects.values(), pickIds), [subjects, pickIds]);
  const pickedIds = useMemo(() => new Set(pickIds), [pickIds]);
  const withheldCount = useMemo(() => {
    const withheld = new Set(book.withheldIds);
    return shelves.kept.filter(({ id }) => withheld.has(id) && !pickedIds.has(id)).length;
  }, [book.withheldIds, shelves.kept, pickedIds]);

  function suggest(count: number): void {
    void actions.suggest(count);
    setShelf('picks');
  }

  function renderEmpty(): ReactElement {
    const nothing = (title: string, message?: string, action?: { label: string; onPress(): void }): ReactElement => (
      <EmptyState icon={BookOpen} {...{ title, message, action }} />
    );
    if (shelves.isLoading) return <LoadingState />;
    if (person) {
      const action = { label: 'See their photos', onPress: () => openSubject(eventId, person.id) };
      const none = nothing(`No photo of ${person.label} is kept`, 'Keep one of theirs to put it in the book.', action);
      return <QueryState query={best}>{() => none}</QueryState>;
    }
    if (shelves.total === 0) {
      if (book.choiceIds) return nothing('No photo shows all of these people', 'Leave one of them out above.');
      const action = { label: 'Add photos', onPress: () => router.dismissTo(`/event/${eventId}`) };
      return nothing('No photos yet', 'A book is made of the event’s kept photos.', action);
    }
    if (shelves.kept.length === 0) {
      const action = { label: 'Open Culling', onPress: () => router.push(`/event/${eventId}/culling`) };
      return nothing(`${plural(shelves.total, 'photo')}, and none kept`, 'A book is made of kept photos.', action);
    }
    if (shelf === 'alone') return nothing('Every photo has someone else in it');
    if (isSuggesting) return <LoadingState label="Picking the best photos" />;
    return nothing('Nothing picked yet', 'Choose Pick best, or tick photos under All kept.');
  }

  const chip = (name: Shelf, label: string, count: number): ReactElement => (
    <Chip label={label} count={count} selected={shelf === name} onPress={() => setShelf(name)} />
  );
  const controls = shelves.kept.length > 0 && (
    <Card className="gap-2">
      <PickCount
        picked={pickIds.length}
        isUnfilled={pickIds.every((id) => book.lockedIds.includes(id))}
        available={shelves.kept.length}
        busy={isSuggesting}
        onCount={suggest}
      />
      {withheldCount > 0 && (
        <View>
          <Text variant="caption">
            Left out: {plural(withheldCount, 'photo')} hidden, or of a hidden or erased person.
          </Text>
          <Checkbox label="Pick from these too" value={includeHidden} onChange={setIncludeHidden} />
        </View>
      )}
      <DayStrip photos={shelves.kept} pickedIds={pickedIds} span={clock.span(shelves.kept)} />
    </Card>
  );
  const people = coverage.length > 0 && <CoverageList coverage={coverage} chosenId={person?.id} onChoose={setShelf} />;

  return (
    <View className="flex-1 flex-row" onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}>
      <View className="flex-1">
        <View className="px-5 pb-1">
          <ChipRow>
            {chip('picks', 'Picks', pickIds.length)}
            {chip('kept', 'All kept', shelves.kept.length)}
            {hasPeople && chip('alone', 'Nobody else', shelves.alone.length)}
            {!hasPanel && people && chip('people', 'People', coverage.length)}
            {person && chip(person, `Best of ${person.label}`, bestPhotos.length)}
            {subjects.size > 0 && (
              <BookPeople
                eventId={eventId}
                people={book.subjectIds.flatMap((id) => subjects.get(id) ?? [])}
                photoIds={book.choiceIds}
                onChange={(subjectIds) => editor.change({ subjectIds })}
              />
            )}
          </ChipRow>
        </View>
        {shelf === 'people' ? (
          <View className="flex-1 px-3 pt-2">{people}</View>
        ) : (
          <BookGrid
            {...{ eventId, book, pickIds, actions }}
            shelfName={typeof shelf === 'string' ? shelf : shelf.id}
            photos={typeof shelf === 'string' ? shelves[shelf] : bestPhotos}
            header={
              <View className="gap-2 pb-1">
                <SetAside eventId={eventId} book={book} editor={editor} />
                {!hasPanel && !person && controls}
              </View>
            }
            empty={renderEmpty()}
          />
        )}
      </View>
      {hasPanel && (
        <View className="w-72 gap-4 pr-5">
          {controls}
          {people}
        </View>
      )}
    </View>
  );
}
