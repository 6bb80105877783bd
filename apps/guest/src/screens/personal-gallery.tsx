import type { GuestGallery } from '@gallery/contract';
import { endedText, guestText, pendingText, usePersonalPhotos } from '@gallery/guest-client';
import { ScanFace } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Banner } from '../components/banner';
import { DownloadLink } from '../components/download-link';
import { Notice } from '../components/notice';
import { PhotoSection } from '../components/photo-section';
import { Sheet } from '../components/sheet';

interface PersonalGalleryProps {
  gallery: GuestGallery;
  /** Absent on a subject's own link. */
  match?: { id: string; forget(): void; findAgain(): void };
}

export function PersonalGallery({ gallery, match }: PersonalGalleryProps): ReactElement {
  const list = usePersonalPhotos(match?.id);
  const [asking, setAsking] = useState(false);
  if (list.ended) {
    return (
      <Notice icon={ScanFace} text={endedText(gallery)}>
        <button className="button button-primary" onClick={gallery.findMe ? match?.findAgain : match?.forget}>
          {gallery.findMe ? 'Find Me' : 'Back to the gallery'}
        </button>
      </Notice>
    );
  }
  return (
    <>
      <PhotoSection large list={list} empty={guestText.personalEmpty} note={pendingText(list.photos)}>
        {list.archiveUrl && <DownloadLink href={list.archiveUrl}>Download all</DownloadLink>}
      </PhotoSection>
      {list.photos && <Banner gallery={gallery} />}
      {match && (
        <button className="button mt-4 self-center bg-transparent text-muted" onClick={() => setAsking(true)}>
          Forget me
        </button>
      )}
      {asking && (
        <Sheet title={guestText.forgetTitle} onClose={() => setAsking(false)}>
          <p className="text-muted">{guestText.forget}</p>
          <button className="button button-primary h-12" onClick={match?.forget}>
            Forget this match
          </button>
        </Sheet>
      )}
    </>
  );
}
