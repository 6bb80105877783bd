import type { BookDetails, Photo } from '@gallery/contract';
import Move from 'lucide-react-native/icons/move';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { CardGrid } from '@/features/subjects/components/card-grid';
import { useEventClock } from '@/features/subjects/hooks/use-event-clock';
import { PhotoViewer } from '@/features/viewer';
import { useIsWide } from '@/hooks/use-is-wide';
import { HAS_KEYBOARD, useShortcuts } from '@/hooks/use-shortcuts';
import type { PickActions } from '../hooks/use-pick-actions';
import { BookCard } from './book-card';
import { Movable } from './movable';

const CARD_WIDTHS = { phone: 160, wide: 190 };

interface BookGridProps {
  eventId: string;
  book: BookDetails;
  pickIds: string[];
  actions: PickActions;
  /** Only among the picks can photos be moved and swapped. */
  shelfName: string;
  photos: Photo[];
  header: ReactNode;
  empty: ReactElement;
}

export function BookGrid({ eventId, book, pickIds, actions, shelfName, photos, ...grid }: BookGridProps): ReactElement {
  const clock = useEventClock(eventId);
  const isWide = useIsWide();
  const [viewing, setViewing] = useState<string | null>(null);
  const [liftedId, setLiftedId] = useState<string | null>(null);
  const arePicks = shelfName === 'picks';
  const moving = arePicks && liftedId ? photos.find(({ id }) => id === liftedId) : undefined;
  const putDown = (): void => setLiftedId(null);
  const step = (by: number) => (): void => actions.move(moving!.id, pickIds.indexOf(moving!.id) + by);
  useShortcuts(moving ? { arrowleft: step(-1), arrowright: step(1), escape: putDown } : {});

  const places = useMemo(() => new Map(pickIds.map((id, index) => [id, index])), [pickIds]);
  const [locked, withheld] = useMemo(() => [new Set(book.lockedIds), new Set(book.withheldIds)], [book]);
  const notes = useMemo(() => new Map(book.notes.map(({ photoId, note }) => [photoId, note])), [book]);

  function renderCard(photo: Photo): ReactElement {
    const { id, cameraFileName } = photo;
    const place = places.get(id);
    function open(): void {
      if (!moving) return setViewing(id);
      actions.move(moving.id, place!);
      putDown();
    }
    const card = (
      <BookCard
        photo={photo}
        time={clock.time(photo)}
        place={place === undefined ? undefined : place + 1}
        note={notes.get(id)}
        isLocked={locked.has(id)}
        isWithheld={withheld.has(id)}
        isSwappedIn={id === actions.swappedInId}
        isMoving={id === moving?.id}
        openLabel={moving ? `Move to the place of ${cameraFileName}` : `Open ${cameraFileName}`}
        onOpen={open}
        onToggle={() => actions.toggle(photo)}
        onSwap={arePicks ? () => actions.swap(photo) : undefined}
        onMove={arePicks ? () => setLiftedId(id === liftedId ? null : id) : undefined}
      />
    );
    return arePicks ? (
      <Movable id={id} onDrop={(dropped) => actions.move(dropped, place!)}>
        {card}
      </Movable>
    ) : (
      card
    );
  }

  return (
    <>
      <CardGrid
        {...grid}
        listName={shelfName}
        items={photos}
        revealId={actions.swappedInId}
        minCardWidth={isWide ? CARD_WIDTHS.wide : CARD_WIDTHS.phone}
        renderCard={renderCard}
      />
      {moving && (
        <Notice
          className="mx-5 mb-5 mt-2"
          icon={Move}
          message={`Choose the photo whose place ${moving.cameraFileName} takes${HAS_KEYBOARD ? ', or use ← and →' : ''}.`}
          action={{ label: 'Done', onPress: putDown }}
        />
      )}
      <PhotoViewer eventId={eventId} photos={photos} photoId={viewing} onClose={() => setViewing(null)} />
    </>
  );
}
