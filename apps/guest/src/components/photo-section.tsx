import { plural } from '@gallery/contract/plural';
import { guestText, type PhotoList } from '@gallery/guest-client';
import { CloudOff, Images } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Notice, Waiting } from './notice';
import { PhotoRows } from './photo-rows';

interface PhotoSectionProps {
  list: PhotoList;
  empty: string;
  /** Beside the count. */
  children?: ReactNode;
}

export function PhotoSection({ list, empty, children }: PhotoSectionProps): ReactElement {
  const { photos, count = 0, error, retry, loadMore } = list;
  if (!photos) return <Waiting error={error} retry={retry} />;
  return (
    <>
      <div className="flex flex-wrap items-center gap-2 px-5 py-3">
        <p className="mr-auto text-sm font-medium text-muted">{plural(count, 'photo')}</p>
        {children}
      </div>
      {count === 0 ? <Notice icon={Images} text={empty} /> : <PhotoRows photos={photos} loadMore={loadMore} />}
      {error && (
        <p
          role="status"
          className="fixed inset-x-0 top-0 z-10 flex justify-center gap-2 bg-control px-5 py-2.5 text-sm"
        >
          <CloudOff className="size-5 shrink-0 text-warning" aria-hidden />
          {guestText.offline}
        </p>
      )}
    </>
  );
}
