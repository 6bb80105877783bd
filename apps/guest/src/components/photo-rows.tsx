import type { GuestPhoto } from '@gallery/contract';
import { downloadProblem } from '@gallery/guest-client';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentType,
  type CSSProperties,
  type MouseEvent,
  type ReactElement,
} from 'react';
import type { ViewerProps } from '../viewer/viewer';
import { Spinner } from './notice';
import { Sharpening } from './sharpening';
import { toast } from './toast';

const LOAD_MARGIN = '1500px';
const IMAGE_RETRY_MS = 5000;
const IMAGE_RETRIES = 20;

const loadViewer = (): Promise<{ Viewer: ComponentType<ViewerProps> }> => import('../viewer/viewer');
// Whoever browses will open a photo, perhaps after the network has gone.
addEventListener('scroll', () => loadViewer().catch(() => {}), { once: true });

export interface RowsLook {
  large?: boolean;
  /** Under each photo, and in the viewer. */
  Caption?: ComponentType<{ photo: GuestPhoto }>;
  Footer?: ViewerProps['Footer'];
}

const Tile = memo(function Tile({ photo, large, Caption }: { photo: GuestPhoto } & RowsLook): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const image = {
    loading: 'lazy',
    decoding: 'async',
    alt: `Photo taken at ${new Date(photo.capturedAt).toLocaleTimeString()}`,
    // A venue's network drops requests, and a browser never asks for an image twice.
    onError: () => void (attempt < IMAGE_RETRIES && setTimeout(() => setAttempt(attempt + 1), IMAGE_RETRY_MS)),
    className: 'aspect-[var(--ratio)] w-full rounded bg-card text-transparent',
  } as const;
  return (
    <li style={{ '--ratio': photo.width / photo.height } as CSSProperties}>
      <a href={photo.previewUrl} data-photo={photo.id} className="relative block rounded active:opacity-75">
        {large ? (
          <Sharpening key={attempt} photo={photo} {...image} />
        ) : (
          <img key={attempt} src={photo.thumbUrl} {...image} />
        )}
      </a>
      {Caption && <Caption photo={photo} />}
    </li>
  );
});

type PhotoRowsProps = RowsLook & Pick<ViewerProps, 'photos' | 'loadMore'>;

export function PhotoRows({ photos, loadMore, large, Caption, Footer }: PhotoRowsProps): ReactElement {
  const end = useRef<HTMLDivElement>(null);
  const [viewing, setViewing] = useState<{ Viewer: ComponentType<ViewerProps>; startId: string } | null>(null);
  const close = useCallback(() => setViewing(null), []);

  useEffect(() => {
    if (!loadMore || !end.current) return;
    const observer = new IntersectionObserver(([entry]) => entry?.isIntersecting && loadMore(), {
      rootMargin: LOAD_MARGIN,
    });
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [photos, loadMore]);

  function open(event: MouseEvent): void {
    const link = (event.target as Element).closest<HTMLAnchorElement>('[data-photo]');
    if (!link || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    loadViewer().then(
      ({ Viewer }) => setViewing({ Viewer, startId: link.dataset.photo! }),
      // The viewer's script is gone after a server update; the photo itself still opens. Offline, the page must stay.
      () => downloadProblem(link.href).then((problem) => (problem ? toast(problem) : location.assign(link.href))),
    );
  }

  return (
    <div className="px-1 sm:px-5">
      <ul
        aria-label="Photos"
        className={`photo-rows ${large ? 'photo-rows-large' : ''} ${Caption ? 'photo-rows-roomy' : ''}`}
        onClick={open}
      >
        {photos.map((photo) => (
          <Tile key={photo.id} photo={photo} large={large} Caption={Caption} />
        ))}
      </ul>
      <div ref={end}>{loadMore && <Spinner label="Loading more…" />}</div>
      {viewing && (
        <viewing.Viewer photos={photos} startId={viewing.startId} loadMore={loadMore} onClose={close} Footer={Footer} />
      )}
    </div>
  );
}
