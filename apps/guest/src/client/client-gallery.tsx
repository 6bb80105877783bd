import type { GuestGallery } from '@gallery/contract';
import { guestText, pendingText, useAllPhotos, useChoice, usePickedPhotos } from '@gallery/guest-client';
import { useMemo, useState, type ReactElement } from 'react';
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
      {archiveUrl && Boolean(list.count) && <DownloadLink href={archiveUrl}>Download all</DownloadLink>}
    </PhotoSection>
  );
}

function Picks({ revision }: { revision?: string }): ReactElement {
  return <PhotoSection list={usePickedPhotos(revision)} empty="Tap the heart under a photo to pick it." {...MARKS} />;
}

export function ClientGallery({ gallery }: { gallery: GuestGallery }): ReactElement {
  const state = useChoice(showRefusal);
  const { choice, add } = state;
  const [wanted, setWanted] = useState('all');
  const [listsAll, setListsAll] = useState(false);

  const choosing = useMemo((): Choosing => {
    const picked = new Set(choice?.photoIds);
    function toggle(photoId: string): void {
      const limit = choice?.pickLimit ?? Infinity;
      if (choice?.sent) toast('Your picks have been sent. Ask the photographer to reopen them.');
      else if (picked.has(photoId) || picked.size < limit) add(photoId, { picked: !picked.has(photoId) });
      else toast(`You can pick ${limit}. Take a heart off another first.`);
    }
    const setNote = (photoId: string, note: string): void => add(photoId, { note });
    return { picked, notes: choice?.notes ?? {}, isOpen: !choice?.sent, toggle, setNote };
  }, [choice, add]);

  const filters = [
    { id: 'all', label: 'All photos' },
    { id: 'picks', label: 'Your picks' },
    ...(choice?.people ?? []).map(({ id, name, pickCount }) => ({ id, label: `${name} · ${pickCount}` })),
  ];
  const filter = filters.some(({ id }) => id === wanted) ? wanted : 'all';
  const missing = choice && choice.photoIds.length > 0 && missingText(choice);
  return (
    <ChoosingContext value={choosing}>
      <Heading {...gallery} lead={`For ${gallery.client?.name}`} />
      <div role="group" aria-label="Show" className="sticky top-0 z-[1] flex gap-2 overflow-x-auto bg-canvas px-5 py-3">
        {filters.map(({ id, label }) => (
          <button
            key={id}
            aria-pressed={filter === id}
            onClick={() => setWanted(id)}
            className={`button shrink-0 ${filter === id ? 'button-primary' : ''}`}
          >
            {label}
          </button>
        ))}
      </div>
      {choice?.people.length ? (
        // One line high until it is tapped, so that a heart never shifts the photos under the client's thumb.
        <button
          aria-expanded={listsAll}
          onClick={() => setListsAll(!listsAll)}
          className={`px-5 py-1 text-left text-sm text-muted ${listsAll ? '' : 'truncate'}`}
        >
          {missing || (choice.photoIds.length > 0 ? 'Everyone is in your picks.' : 'Tap a name to see their photos.')}
        </button>
      ) : null}
      {filter === 'picks' ? (
        <Picks revision={choice?.revision} />
      ) : (
        <Photos
          key={filter}
          {...(filter === 'all' ? { archiveUrl: gallery.client?.archiveUrl } : { person: filter })}
        />
      )}
      <Banner gallery={gallery} />
      {choice && <SendBar {...state} choice={choice} />}
    </ChoosingContext>
  );
}
