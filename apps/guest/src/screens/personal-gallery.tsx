import { guestText, usePersonalPhotos } from '@gallery/guest-client';
import { Download, ScanFace } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Notice } from '../components/notice';
import { PhotoSection } from '../components/photo-section';
import { Sheet } from '../components/sheet';

/** All are absent on a subject's own link. */
interface PersonalGalleryProps {
  matchId?: string;
  forget?: () => void;
  findAgain?: () => void;
}

export function PersonalGallery({ matchId, forget, findAgain }: PersonalGalleryProps): ReactElement {
  const list = usePersonalPhotos(matchId);
  const [asking, setAsking] = useState(false);
  if (list.ended) {
    return (
      <Notice icon={ScanFace} text={guestText.ended}>
        <button className="button button-primary" onClick={findAgain ?? forget}>
          {findAgain ? 'Find Me' : 'See all photos'}
        </button>
      </Notice>
    );
  }
  return (
    <>
      <PhotoSection list={list} empty={guestText.personalEmpty}>
        {forget && (
          <button className="button bg-transparent px-2 text-muted" onClick={() => setAsking(true)}>
            Forget me
          </button>
        )}
        {list.archiveUrl && Boolean(list.count) && (
          <a href={list.archiveUrl} download className="button">
            <Download aria-hidden />
            Download all
          </a>
        )}
      </PhotoSection>
      {asking && (
        <Sheet title={guestText.forgetTitle} onClose={() => setAsking(false)}>
          <p className="text-muted">{guestText.forget}</p>
          <button className="button button-primary h-12" onClick={forget}>
            Forget this match
          </button>
        </Sheet>
      )}
    </>
  );
}
