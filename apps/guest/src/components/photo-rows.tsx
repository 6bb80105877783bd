import type { GuestPhoto } from '@gallery/contract';
import { memo, useEffect, useRef, useState, type CSSProperties, type MouseEvent, type ReactElement } from 'react';
import type { ViewerSource } from '../viewer';
import { Spinner } from './notice';

const LOAD_MARGIN = '1500px';
const IMAGE_RETRY_MS = 5000;
const IMAGE_RETRIES = 20;

const Tile = memo(function Tile({ photo }: { photo: GuestPhoto }): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const time = new Date(photo.capturedAt).toLocaleTimeString();
  // A venue's network drops requests, and a browser never asks for an image twice.
  const retry = (): void => void (attempt < IMAGE_RETRIES && setTimeout(() => setAttempt(attempt + 1), IMAGE_RETRY_MS));
  return (
    <li style={{ '--ratio': photo.width / photo.height } as CSSProperties}>
      <a href={photo.previewUrl} data-photo={photo.id} className="block active:opacity-75">
        <img
          key={attempt}
          loading="lazy"
          decoding="async"
          src={photo.thumbUrl}
          alt={`Photo taken at ${time}`}
          onError={retry}
          className="aspect-[var(--ratio)] w-full rounded bg-card text-transparent"
        />
      </a>
    </li>
  );
});

export function PhotoRows({ photos, loadMore }: ViewerSource): ReactElement {
  const end = useRef<HTMLDivElement>(null);
  const latest = useRef<ViewerSource>({ photos, loadMore });
  const closeViewer = useRef<(() => void) | null>(null);

  useEffect(() => {
    latest.current = { photos, loadMore };
    if (!loadMore || !end.current) return;
    const observer = new IntersectionObserver(([entry]) => entry?.isIntersecting && loadMore(), {
      rootMargin: LOAD_MARGIN,
    });
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [photos, loadMore]);
  useEffect(() => () => closeViewer.current?.(), []);

  function open(event: MouseEvent): void {
    const link = (event.target as Element).closest<HTMLAnchorElement>('[data-photo]');
    if (!link || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    import('../viewer').then(
      ({ openViewer }) => {
        closeViewer.current?.();
        closeViewer.current = openViewer(link.dataset.photo!, () => latest.current);
      },
      // The viewer's script is gone after a server update; the photo itself still opens.
      () => location.assign(link.href),
    );
  }

  return (
    <div className="px-1 sm:px-5">
      <ul aria-label="Photos" className="photo-rows" onClick={open}>
        {photos.map((photo) => (
          <Tile key={photo.id} photo={photo} />
        ))}
      </ul>
      <div ref={end}>{loadMore && <Spinner label="Loading more…" />}</div>
    </div>
  );
}
