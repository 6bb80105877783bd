import type { GuestGallery } from '@gallery/contract';
import { doorstepText, guestText, useAllPhotos, useMatch } from '@gallery/guest-client';
import { ArrowUp, LockKeyhole, ScanFace } from 'lucide-react';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Banner } from '../components/banner';
import { Heading } from '../components/heading';
import { Notice, Waiting } from '../components/notice';
import { PhotoSection } from '../components/photo-section';
import { useHeldBack } from '../hooks/use-held-back';
import { FindMe } from './find-me';
import { PersonalGallery } from './personal-gallery';

const TABS = { all: 'All photos', mine: 'My photos' };
type Tab = keyof typeof TABS;
type Props = { gallery: GuestGallery };

function GlobalGallery({ gallery }: Props): ReactElement {
  const list = useAllPhotos();
  const { shown, waiting } = useHeldBack(list);
  return (
    <>
      <Banner gallery={gallery} />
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

function SharedGallery({ gallery }: Props): ReactElement | null {
  const { matchId, isLooking, forget } = useMatch();
  const [chosen, setChosen] = useState<Tab>('mine');
  const [finding, setFinding] = useState(false);
  if (matchId === undefined) return null;

  function showMine(): void {
    setFinding(false);
    setChosen('mine');
    scrollTo(0, 0);
  }

  const find = (): void => setFinding(true);
  const isMine = matchId !== null && (chosen === 'mine' || !gallery.browse);
  return (
    <>
      <Heading {...gallery} cover={matchId ? null : gallery.cover} lead={isMine ? 'Your photos' : undefined} />
      {matchId && gallery.browse && (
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
      {isLooking && gallery.browse && (
        <div className="mx-5 mt-3 flex items-center gap-3 rounded-xl bg-card py-2 pl-4 text-[15px]">
          <ScanFace className="size-5 shrink-0 motion-safe:animate-pulse" aria-hidden />
          <p role="status" className="grow">
            {guestText.looking}
          </p>
          <button className="button shrink-0 bg-transparent text-muted" onClick={forget}>
            Forget me
          </button>
        </div>
      )}
      {isMine && <PersonalGallery gallery={gallery} match={{ id: matchId, forget, findAgain: find }} />}
      {!isMine && gallery.browse && <GlobalGallery gallery={gallery} />}
      {!isMine && !gallery.browse && (
        <>
          <Notice
            icon={gallery.findMe ? ScanFace : LockKeyhole}
            text={isLooking ? guestText.looking : doorstepText(gallery)}
          >
            {isLooking && (
              <button className="button" onClick={forget}>
                Forget me
              </button>
            )}
          </Notice>
          <Banner gallery={gallery} />
        </>
      )}
      {gallery.findMe && !matchId && (
        <div className="bottom-bar flex justify-center">
          <button onClick={find} className="button button-primary w-full max-w-sm">
            <ScanFace aria-hidden />
            Find Me
          </button>
        </div>
      )}
      {finding && <FindMe onDone={showMine} onClose={() => setFinding(false)} />}
    </>
  );
}

/** Guests never load the code for choosing. */
function LoadedClientGallery({ gallery }: Props): ReactElement {
  const [loaded, setLoaded] = useState<{ ClientGallery: ComponentType<Props> } | Error | null>(null);
  useEffect(() => {
    import('../client/client-gallery').then(setLoaded, () => setLoaded(new Error('The page did not load whole.')));
  }, []);
  if (!loaded || loaded instanceof Error) return <Waiting error={loaded} retry={() => location.reload()} />;
  return <loaded.ClientGallery gallery={gallery} />;
}

export function Gallery({ gallery }: Props): ReactElement {
  useEffect(() => void (document.title = gallery.name), [gallery.name]);
  return (
    <div className="flex grow flex-col pb-24">
      {gallery.client ? (
        <LoadedClientGallery gallery={gallery} />
      ) : gallery.personal ? (
        <>
          <Heading {...gallery} lead="Your photos" />
          <PersonalGallery gallery={gallery} />
        </>
      ) : (
        <SharedGallery gallery={gallery} />
      )}
    </div>
  );
}
