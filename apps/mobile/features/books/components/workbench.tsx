import type { BookPhotos, Photo, Subject } from '@gallery/contract';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Card, Chip, ChipRow, EmptyState, LoadingState, toast } from '@/components/ui';
import { CardGrid } from '@/features/subjects/components/card-grid';
import { useEventClock } from '@/features/subjects/hooks/use-event-clock';
import { usePhotosOf } from '@/features/subjects/hooks/use-photos-of';
import { useSubjectsById } from '@/features/subjects/hooks/use-subjects';
import { sortSubjects } from '@/features/subjects/subject-list';
import { PhotoViewer } from '@/features/viewer';
import { useIsWide } from '@/hooks/use-is-wide';
import { plural } from '@/utils/format';
import type { Book } from '../hooks/use-book';
import { useExport } from '@/features/exports/hooks/use-export';
import { BookCard } from './book-card';
import { MissingPeople } from './book-people';
import { DayStrip } from './day-strip';
import { PickCount } from './pick-count';

const CARD_WIDTHS = { phone: 150, wide: 220 };
const MIN_BOTTOM = 12;

/** Which photos the grid shows. A subject stands for that person's kept photos. */
type Shelf = 'picks' | 'kept' | 'alone' | Subject;

function among(photos: Photo[], ids: Iterable<string>): Photo[] {
  const wanted = new Set(ids);
  return photos.filter(({ id }) => wanted.has(id));
}

interface WorkbenchProps {
  eventId: string;
  book: Book;
  data: BookPhotos;
  isWholeEvent: boolean;
  title: string;
}

/** Where a book's photos are picked, swapped and exported. */
export function Workbench({ eventId, book, data, isWholeEvent, title }: WorkbenchProps): ReactElement {
  const { pickedIds, adjust, isSuggesting } = book;
  const { photos, isLoading } = usePhotosOf(eventId, data.photoIds);
  const subjects = useSubjectsById(eventId);
  const clock = useEventClock(eventId);
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const { exportPhotos, exportSheet } = useExport(eventId);
  const [shelf, setShelf] = useState<Shelf>(pickedIds.size > 0 ? 'picks' : 'kept');
  const [viewing, setViewing] = useState<string | null>(null);

  const kept = useMemo(() => photos.filter(({ cullState }) => cullState === 'kept'), [photos]);
  const picks = useMemo(() => among(kept, pickedIds), [kept, pickedIds]);
  const alone = useMemo(() => among(kept, data.aloneIds), [kept, data.aloneIds]);
  const shelves = { picks, kept, alone };
  const shown = typeof shelf === 'string' ? shelves[shelf] : among(kept, shelf.photoIds);
  const pickCount = shelves.picks.length;
  const isMissing = ({ hidden, keptCount, photoIds }: Subject): boolean =>
    !hidden && keptCount > 0 && !photoIds.some((id) => pickedIds.has(id));
  const missing = isWholeEvent && pickCount > 0 ? sortSubjects([...subjects.values()].filter(isMissing), 'most') : [];

  function toggle({ id, cameraFileName }: Photo): void {
    if (!pickedIds.has(id)) return adjust({ add: [id] });
    adjust({ remove: [id] });
    // Among the picks its card vanishes, and cannot be ticked again.
    if (shelf === 'picks')
      toast.info(`${cameraFileName} taken out`, { label: 'Undo', onPress: () => adjust({ add: [id] }) });
  }

  function suggest(count: number): void {
    adjust({ count });
    setShelf('picks');
  }

  if (kept.length === 0) {
    if (isLoading) return <LoadingState />;
    return photos.length === 0 ? (
      <EmptyState icon={BookOpen} title={isWholeEvent ? 'No photos yet' : 'No photo shows all of these people'} />
    ) : (
      <EmptyState
        icon={BookOpen}
        title={`${plural(photos.length, 'photo')}, and none kept`}
        message="A book is made of kept photos. Run culling, or keep some by hand."
        action={{ label: 'Open Culling', onPress: () => router.push(`/event/${eventId}/culling`) }}
      />
    );
  }

  const chip = (name: keyof typeof shelves, label: string): ReactElement => (
    <Chip label={label} count={shelves[name].length} selected={shelf === name} onPress={() => setShelf(name)} />
  );
  const header = (
    <View className="gap-2 pb-1">
      <Card className="md:flex-row md:items-end md:gap-8">
        <View className="md:w-80">
          <PickCount picked={pickCount} available={kept.length} busy={isSuggesting} onCount={suggest} />
        </View>
        <View className="md:flex-1">
          <DayStrip photos={kept} pickedIds={pickedIds} span={clock.span(kept)} />
        </View>
      </Card>
      <MissingPeople
        missing={missing}
        chosenId={typeof shelf === 'string' ? undefined : shelf.id}
        onChoose={setShelf}
      />
      <ChipRow>
        {chip('picks', 'Picks')}
        {chip('kept', 'All kept')}
        {!isWholeEvent && chip('alone', 'Nobody else')}
        {typeof shelf !== 'string' && (
          <Chip label={shelf.label} count={shown.length} selected onPress={() => setShelf('picks')} />
        )}
      </ChipRow>
    </View>
  );
  const empty =
    shelf === 'picks' ? (
      isSuggesting ? (
        <LoadingState label="Picking the best photos" />
      ) : (
        <EmptyState
          icon={BookOpen}
          title="Nothing picked yet"
          message="Choose Pick best, or tick photos under All kept."
        />
      )
    ) : (
      <EmptyState icon={BookOpen} title="Every photo has someone else in it" />
    );

  const exported = pickCount > 0 ? shelves.picks : shown;
  return (
    <>
      <CardGrid
        items={shown}
        minCardWidth={isWide ? CARD_WIDTHS.wide : CARD_WIDTHS.phone}
        header={header}
        empty={empty}
        renderCard={(photo) => (
          <BookCard
            photo={photo}
            caption={clock.time(photo)}
            picked={pickedIds.has(photo.id)}
            onOpen={() => setViewing(photo.id)}
            onToggle={() => toggle(photo)}
            onSwap={shelf === 'picks' ? () => book.swap(photo.id) : undefined}
          />
        )}
      />
      <View className="px-5 pt-3" style={{ paddingBottom: Math.max(bottom, MIN_BOTTOM) }}>
        <Button
          className="w-full max-w-xl self-center"
          label={`Export ${plural(exported.length, pickCount > 0 ? 'pick' : 'photo')}`}
          icon={Download}
          variant={pickCount > 0 ? 'primary' : 'secondary'}
          disabled={exported.length === 0}
          onPress={() =>
            exportPhotos(
              exported.map(({ id }) => id),
              title,
            )
          }
        />
      </View>
      <PhotoViewer eventId={eventId} photos={shown} photoId={viewing} onClose={() => setViewing(null)} />
      {exportSheet}
    </>
  );
}
