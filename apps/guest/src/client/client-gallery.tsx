import type { Choice, GuestGallery } from '@gallery/contract';
import { guestText, pendingText, useAllPhotos, useChoice, usePickedPhotos } from '@gallery/guest-client';
import { Heart } from 'lucide-react';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Banner } from '../components/banner';
import { DownloadLink } from '../components/download-link';
import { Heading } from '../components/heading';
import { PhotoSection } from '../components/photo-section';
import { toast } from '../components/toast';
import { ChoosingContext, missingText, type Choosing } from './choosing';
import { Caption, Footer } from './marks';
import { SendBar } from './send-bar';

const MARKS = { Caption, Footer };
const showRefusal = ({ message }: Error): void => toast(message);

function Photos({ person, archiveUrl }: { person?: string; archiveUrl?: string | null }): ReactElement {
  const list = useAllPhotos(person);
  return (
    <PhotoSection list={list} empty={guestText.empty} note={archiveUrl && pendingText(list.photos)} {...MARKS}>
      {archiveUrl && <DownloadLink href={archiveUrl}>Download all</DownloadLink>}
    </PhotoSection>
  );
}

function Picks({ choice, unhearted }: { choice?: Choice; unhearted: string[] }): ReactElement {
  return (
    <PhotoSection list={usePickedPhotos(choice, unhearted)} empty="Tap the heart on a photo to pick it." {...MARKS} />
  );
}

export function ClientGallery({ gallery }: { gallery: GuestGallery }): ReactElement {
  const state = useChoice(showRefusal);
  const { choice, add } = state;
  const [wanted, setWanted] = useState('all');
  // These stay among the picks until the client looks elsewhere, so that a slip of the thumb is one tap to undo.
  const [unhearted, setUnhearted] = useState<string[]>([]);
  const start = useRef<HTMLDivElement>(null);
  const [listsAll, setListsAll] = useState(false);

  const choosing = useMemo((): Choosing => {
    const picked = new Set(choice?.photoIds);
    function toggle(photoId: string): void {
      const limit = choice?.pickLimit ?? Infinity;
      if (picked.has(photoId)) setUnhearted((ids) => [...ids, photoId]);
      if (choice?.sent) toast('Your picks have been sent. Ask the photographer to reopen them.');
      else if (picked.has(photoId) || picked.size < limit) add(photoId, { picked: !picked.has(photoId) });
      else toast(`You can pick ${limit}. Take a heart off another first.`);
    }
    const setNote = (photoId: string, note: string): void => add(photoId, { note });
    return { picked, notes: choice?.notes ?? {}, isOpen: !choice?.sent, toggle, setNote };
  }, [choice, add]);

  function show(id: string): void {
    setWanted(id);
    setUnhearted([]);
    scrollTo(0, Math.min(scrollY, start.current!.offsetTop));
  }

  const filters = [
    { id: 'all', name: 'All photos', pickCount: 0 },
    { id: 'picks', name: 'Your picks', pickCount: 0 },
    ...(choice?.people ?? []),
  ];
  const filter = filters.some(({ id }) => id === wanted) ? wanted : 'all';
  const missing = choice && choice.photoIds.length > 0 && missingText(choice);
  return (
    <ChoosingContext value={choosing}>
      <Heading {...gallery} lead={`For ${gallery.client?.name}`} />
      {/* The offline notice goes beneath the pinned row. */}
      <div ref={start} className="flex min-h-screen flex-col [--pinned:4rem]">
        <div
          role="group"
          aria-label="Show"
          className="sticky top-0 z-[1] flex gap-2 overflow-x-auto bg-canvas px-5 py-2.5"
        >
          {filters.map(({ id, name, pickCount }) => (
            <button
              key={id}
              aria-pressed={filter === id}
              onClick={() => show(id)}
              className={`button shrink-0 ${filter === id ? 'button-primary' : ''}`}
            >
              {name}
              {pickCount > 0 && (
                <span className="flex items-center gap-0.5 text-sm font-normal">
                  <Heart className="size-3" fill="currentColor" role="img" aria-label="picks" />
                  {pickCount}
                </span>
              )}
            </button>
          ))}
        </div>
        {choice?.people.length ? (
          // One line high until it is tapped, so that a heart never shifts the photos under the client's thumb.
          <button
            aria-expanded={listsAll}
            onClick={() => setListsAll(!listsAll)}
            className={`-mb-2 px-5 py-1 text-left text-sm ${listsAll ? '' : 'truncate'}`}
          >
            {missing ||
              (choice.photoIds.length > 0
                ? 'Everyone is in your picks.'
                : 'Heart the photos that you want, then send them.')}
          </button>
        ) : null}
        {filter === 'picks' ? (
          <Picks choice={choice} unhearted={unhearted} />
        ) : (
          <Photos
            key={filter}
            {...(filter === 'all' ? { archiveUrl: gallery.client?.archiveUrl } : { person: filter })}
          />
        )}
        <Banner gallery={gallery} />
      </div>
      {choice && <SendBar {...state} choice={choice} />}
    </ChoosingContext>
  );
}
