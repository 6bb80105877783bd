import type { GuestPhoto } from '@gallery/contract';
import { jpegName } from '@gallery/guest-client';
import { Share } from 'lucide-react';
import { useEffect, useEffectEvent, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { DownloadLink } from '../components/download-link';
import { toast } from '../components/toast';
import { useBackCloses } from '../hooks/use-back-closes';
import { openSlides, type Slides } from './slides';

const LOAD_AHEAD = 10;
const CAN_SHARE = navigator.canShare?.({ files: [new File([], 'photo.jpg', { type: 'image/jpeg' })] });

/** The picture on the screen, which is already here: a browser opens its share sheet only straight after a tap. */
async function share({ previewUrl, fileName }: GuestPhoto): Promise<void> {
  const reply = await fetch(previewUrl, { cache: 'force-cache' }).catch(() => null);
  if (!reply?.ok) return toast('The photo could not be fetched. Try again.');
  const file = new File([await reply.blob()], jpegName(fileName), { type: 'image/jpeg' });
  await navigator.share({ files: [file] }).catch(({ name }: Error) => {
    if (name !== 'AbortError') toast('The share sheet did not open. Tap Share again.');
  });
}

export interface ViewerProps {
  photos: GuestPhoto[];
  startId: string;
  loadMore?(): void;
  onClose(): void;
  /** Along the bottom. */
  Footer?: ComponentType<{ photo: GuestPhoto }>;
}

export function Viewer({ photos, startId, loadMore, onClose, Footer }: ViewerProps): ReactElement | null {
  const slides = useRef<Slides>(null);
  const [shown, setShown] = useState<{ id: string; frame: HTMLElement }>();
  const index = photos.findIndex(({ id }) => id === shown?.id);
  const photo = photos[index];
  useBackCloses(onClose);

  const open = useEffectEvent(() =>
    openSlides(photos, startId, { onShow: (id, frame) => setShown({ id, frame }), onClose }),
  );
  // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is never a dependency
  useEffect(() => (slides.current = open()).destroy, []);
  useEffect(() => slides.current?.update(photos), [photos]);
  useEffect(() => void (index >= photos.length - LOAD_AHEAD && loadMore?.()), [index, photos.length, loadMore]);

  if (!shown || !photo) return null;
  return createPortal(
    <>
      {photo.downloadUrl && (
        <div className="absolute left-2 top-2 z-10 flex items-center gap-2">
          <DownloadLink href={photo.downloadUrl} className="button button-overlay">
            Download
          </DownloadLink>
          {CAN_SHARE && (
            <button className="button button-overlay" onClick={() => share(photo)}>
              <Share aria-hidden />
              Share
            </button>
          )}
        </div>
      )}
      {Footer && <Footer key={photo.id} photo={photo} />}
    </>,
    shown.frame,
  );
}
