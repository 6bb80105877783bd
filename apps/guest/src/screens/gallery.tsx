import type { GuestGallery } from '@gallery/contract';
import { formatEventDate, guestText, useAllPhotos, useMatch } from '@gallery/guest-client';
import { ArrowUp, ScanFace } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../components/banner';
import { PhotoSection } from '../components/photo-section';
import { useHeldBack } from '../hooks/use-held-back';
import { FindMe } from './find-me';
import { PersonalGallery } from './personal-gallery';

const TABS = { all: 'All photos', mine: 'My photos' };
type Tab = keyof typeof TABS;

function GlobalGallery(): ReactElement {
  const list = useAllPhotos();
  const { shown, waiting } = useHeldBack(list.photos);
  return (
    <>
      <PhotoSection list={{ ...list, photos: shown }} empty={guestText.empty} />
      {waiting > 0 && (
        <button className="button button-primary fixed left-1/2 top-4 -translate-x-1/2" onClick={() => scrollTo(0, 0)}>
          <ArrowUp aria-hidden />
          {waiting} new
        </button>
      )}
    </>
  );
}

function WholeGallery({ findMe }: { findMe: boolean }): ReactElement | null {
  const { matchId, forget } = useMatch();
  const [chosen, setChosen] = useState<Tab>('mine');
  const [finding, setFinding] = useState(false);
  if (matchId === undefined) return null;

  function showMine(): void {
    setFinding(false);
    setChosen('mine');
    scrollTo(0, 0);
  }

  const findAgain = findMe ? () => setFinding(true) : undefined;
  return (
    <>
      {matchId && (
        <div role="group" aria-label="Show" className="mx-5 mt-3 flex rounded-xl bg-card sm:max-w-xs">
          {(Object.keys(TABS) as Tab[]).map((tab) => (
            <button
              key={tab}
              aria-pressed={chosen === tab}
              onClick={() => setChosen(tab)}
              className={`button flex-1 ${chosen === tab ? 'button-primary' : 'bg-transparent text-muted'}`}
            >
              {TABS[tab]}
            </button>
          ))}
        </div>
      )}
      {matchId && chosen === 'mine' ? (
        <PersonalGallery matchId={matchId} forget={forget} findAgain={findAgain} />
      ) : (
        <GlobalGallery />
      )}
      {findMe && !matchId && (
        <button
          onClick={findAgain}
          className="button button-primary fixed inset-x-5 bottom-[max(20px,env(safe-area-inset-bottom))] mx-auto h-12 max-w-sm ring-2 ring-canvas"
        >
          <ScanFace aria-hidden />
          Find Me
        </button>
      )}
      {finding && <FindMe onFound={showMine} onClose={() => setFinding(false)} />}
    </>
  );
}

export function Gallery({ gallery }: { gallery: GuestGallery }): ReactElement {
  useEffect(() => void (document.title = gallery.name), [gallery.name]);
  return (
    <div className="flex grow flex-col pb-24">
      <header className="grid gap-4 px-5 pt-6 lg:grid-cols-[1fr_560px] lg:items-end">
        <div>
          <h1 className="text-2xl font-bold sm:text-3xl">{gallery.name}</h1>
          <p className="text-muted">
            {gallery.personal && 'Your photos · '}
            {formatEventDate(gallery.date)}
          </p>
        </div>
        <Banner banner={gallery.banner} book={gallery.book} />
      </header>
      {gallery.personal ? <PersonalGallery /> : <WholeGallery findMe={gallery.findMe} />}
    </div>
  );
}
