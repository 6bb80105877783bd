import type { GuestGallery } from '@gallery/contract';
import { formatEventDate } from '@gallery/guest-client';
import type { ReactElement } from 'react';
import { Sharpening } from './sharpening';

interface HeadingProps extends Pick<GuestGallery, 'name' | 'date'> {
  cover?: GuestGallery['cover'];
  /** Before the date. */
  lead?: string;
}

/** As near the middle as the picture's edges allow. Here 100% is the frame's length less the picture's. */
const centredOn = (point: number, frame: string): string =>
  `clamp(100%, ${0.5 - point} * ${frame} + ${point * 100}%, 0px)`;

export function Heading({ name, date, cover, lead }: HeadingProps): ReactElement {
  const line = [lead, formatEventDate(date)].filter(Boolean).join(' · ');
  if (!cover) {
    return (
      <header className="px-5 pt-6">
        <h1 className="text-2xl font-bold sm:text-3xl">{name}</h1>
        <p className="text-muted">{line}</p>
      </header>
    );
  }
  return (
    <header className="relative flex min-h-[var(--height)] flex-col justify-end bg-black text-white [--height:min(68vh,105vw)]">
      <Sharpening
        key={cover.thumbUrl}
        photo={cover}
        data-cover={cover.id}
        style={{ objectPosition: `${centredOn(cover.x, '100vw')} ${centredOn(cover.y, 'var(--height)')}` }}
        className="absolute inset-0 size-full object-cover"
      />
      <div className="relative bg-gradient-to-t from-black/75 via-black/50 to-transparent px-5 pb-6 pt-16 text-center sm:pb-10 sm:pt-24">
        <h1 className="mx-auto max-w-4xl text-balance text-3xl font-bold tracking-tight sm:text-6xl">{name}</h1>
        <p className="mt-2 text-xs font-medium uppercase tracking-[0.15em] sm:mt-4 sm:text-sm">{line}</p>
      </div>
    </header>
  );
}
