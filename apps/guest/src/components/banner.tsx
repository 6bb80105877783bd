import type { GuestGallery } from '@gallery/contract';
import { ArrowUpRight, BookOpen } from 'lucide-react';
import type { ReactElement } from 'react';

const OUTSIDE = { target: '_blank', rel: 'noopener noreferrer' };
const CREDIT = 'flex min-h-11 grow basis-32 items-center';

export function Banner({ gallery: { banner, book } }: { gallery: GuestGallery }): ReactElement {
  const { text, link, image } = banner;
  return (
    <section aria-label="Photographer" className="mx-5 mt-4 flex flex-wrap items-center gap-3 text-sm font-medium">
      {image && (
        <img
          src={image.url}
          width={image.width}
          height={image.height}
          alt=""
          className="max-h-44 w-full rounded-xl bg-card object-contain"
        />
      )}
      {link ? (
        <a href={link} {...OUTSIDE} className={`${CREDIT} active:opacity-70`}>
          <span>
            {text} <ArrowUpRight className="inline size-4 text-muted" aria-hidden />
          </span>
        </a>
      ) : (
        <p className={CREDIT}>{text}</p>
      )}
      {book && (
        <a href={book.url} {...OUTSIDE} className="button text-sm">
          <BookOpen aria-hidden />
          {book.text}
        </a>
      )}
    </section>
  );
}
