import { kindOfName } from '@gallery/contract/rules';
import type { UploadItem } from '@gallery/uploads';
import { useEffect, useState } from 'react';
import { uploadsOfItem } from '../services/queue';

/** A picture made from a shot's local file, if it has one that this device can show. */
export function useLocalPicture(uploads: readonly UploadItem[], size: 'tile' | 'full'): string | null {
  const id = uploads.find((item) => kindOfName(item.name) !== 'raw')?.id;
  const [found, setFound] = useState<{ id: string; uri: string | null } | null>(null);
  useEffect(() => {
    const storage = id && uploadsOfItem(id)?.storage;
    if (!id || !storage) return;
    const leaving = new AbortController();
    (size === 'tile' ? storage.thumbnailOf(id, leaving.signal) : storage.uriOf(id)).then(
      (uri) => leaving.signal.aborted || setFound({ id, uri }),
      () => {},
    );
    return () => leaving.abort();
  }, [id, size]);
  return found && found.id === id ? found.uri : null;
}
