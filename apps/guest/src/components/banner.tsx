import type { GuestGallery } from '@gallery/contract';
import { ArrowUpRight, BookOpen, Camera } from 'lucide-react';
import type { ReactElement } from 'react';

const OUTSIDE = { target: '_blank', rel: 'noopener noreferrer' };

export function Banner({ gallery: { banner, book } }: { gallery: GuestGallery }): ReactElement {
  const { text, link, image } = banner;
  const label = (
    <>
      <Camera className="size-[18px] shrink-0 text-muted" aria-hidden />
      <span className="min-w-0">{text}</span>
    </>
  );
  return (
    <section aria-label="Photographer" className="mx-5 mt-4 overflow-hidden rounded-xl bg-card">
      {image && (
        <img
          src={image.url}
          width={image.width}
          height={image.height}
          alt=""
          className="max-h-44 w-full object-contain"
        />
      )}
      <div className="flex flex-wrap items-center gap-x-4 gap-y-1 p-2 pl-4 text-[15px] font-medium">
        {link ? (
          <a
            href={link}
            {...OUTSIDE}
            className="flex min-h-11 grow-[100] basis-40 items-center gap-2 active:opacity-70"
          >
            {label}
            <ArrowUpRight className="size-4 shrink-0 text-muted" aria-hidden />
          </a>
        ) : (
          <p className="flex min-h-11 grow-[100] basis-40 items-center gap-2">{label}</p>
        )}
        {book && (
          <a href={book.url} {...OUTSIDE} className="button -ml-2 grow">
            <BookOpen aria-hidden />
            {book.text}
          </a>
        )}
      </div>
    </section>
  );
}
