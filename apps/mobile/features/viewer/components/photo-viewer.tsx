import type { Photo } from '@gallery/contract';
import { type ReactElement, useMemo } from 'react';
import { tileOf } from '@/features/photos/feed/tiles';
import { TileViewer } from './tile-viewer';

interface PhotoViewerProps {
  eventId: string;
  photos: readonly Photo[];
  /** The photo to open on; null while closed. */
  photoId: string | null;
  onClose: () => void;
}

/** The stream's viewer, for any list of an event's photos. */
export function PhotoViewer({ photos, photoId, ...viewer }: PhotoViewerProps): ReactElement | null {
  const tiles = useMemo(() => (photoId ? photos.map(tileOf) : []), [photos, photoId]);
  return photoId ? <TileViewer key={photoId} {...viewer} tiles={tiles} firstId={photoId} /> : null;
}
