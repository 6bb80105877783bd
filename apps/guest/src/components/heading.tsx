import type { GuestGallery } from '@gallery/contract';
import { formatEventDate } from '@gallery/guest-client';
import type { ReactElement } from 'react';
import { Sharpening } from './sharpening';

interface HeadingProps extends Pick<GuestGallery, 'name' | 'date'> {
  cover?: GuestGallery['cover'];
  /** Before the date. */
  lead?: string;
}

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
    <header className="relative flex min-h-[min(46vh,80vw)] flex-col justify-end bg-black text-white sm:mx-5 sm:mt-5 sm:min-h-[56vh] sm:overflow-hidden sm:rounded-xl">
      <Sharpening
        key={cover.thumbUrl}
        photo={cover}
        data-cover={cover.id}
        style={{ objectPosition: `${cover.x * 100}% ${cover.y * 100}%` }}
        className="absolute inset-0 size-full object-cover"
      />
      <div className="relative bg-gradient-to-t from-black/80 via-black/55 to-transparent p-5 pt-14 sm:p-8 sm:pt-20">
        <h1 className="text-3xl font-bold sm:text-5xl">{name}</h1>
        <p className="sm:mt-1">{line}</p>
      </div>
    </header>
  );
}
