import type { GuestPhoto } from '@gallery/contract';
import { useState, type ComponentProps, type ReactElement } from 'react';

/** For a photo that is shown large: its thumbnail at once, and the preview over it. Needs a positioned parent. */
export function Sharpening({ photo, ...thumb }: { photo: GuestPhoto } & ComponentProps<'img'>): ReactElement {
  const [isShown, setShown] = useState(false);
  return (
    <>
      <img alt="" {...thumb} src={photo.thumbUrl} onLoad={() => setShown(true)} />
      {isShown && (
        <img
          loading="lazy"
          fetchPriority="low"
          src={photo.previewUrl}
          alt=""
          style={thumb.style}
          onError={() => setShown(false)}
          className="absolute inset-0 size-full rounded-[inherit] object-cover"
        />
      )}
    </>
  );
}
