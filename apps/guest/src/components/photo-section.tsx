import { plural } from '@gallery/contract/plural';
import { describeInterruption, type PhotoList } from '@gallery/guest-client';
import { CloudOff, Images } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Notice, Waiting } from './notice';
import { PhotoRows, type RowsLook } from './photo-rows';
import { TopBar } from './toast';

interface PhotoSectionProps extends RowsLook {
  list: PhotoList;
  empty: string;
  /** Beside the count, and beneath it. */
  children?: ReactNode;
  note?: string | null;
}

export function PhotoSection({ list, empty, children, note, ...look }: PhotoSectionProps): ReactElement {
  const { photos, count = 0, error, retry, loadMore } = list;
  if (!photos) return <Waiting error={error} retry={retry} />;
  return (
    <>
      {count === 0 ? (
        <Notice icon={Images} text={empty} />
      ) : (
        <>
          <div className="flex flex-wrap items-center gap-2 px-5 py-3 text-sm text-muted">
            <p className="mr-auto font-medium">{plural(count, 'photo')}</p>
            {children}
            {note && <p className="w-full">{note}</p>}
          </div>
          <PhotoRows photos={photos} loadMore={loadMore} {...look} />
        </>
      )}
      {error && (
        <TopBar>
          <CloudOff className="size-5 shrink-0 text-warning" aria-hidden />
          {describeInterruption(error)}
        </TopBar>
      )}
    </>
  );
}
