import { kindOfName } from '@gallery/contract/rules';
import type { UploadItem } from '@gallery/uploads';
import { useEffect, useState } from 'react';
import { currentUploads } from '../services/queue';

/** The address of a shot's local file, if it has one that an image view may be able to show. */
export function useLocalPicture(uploads: readonly UploadItem[]): string | null {
  const id = uploads.find((item) => kindOfName(item.name) !== 'raw')?.id;
  const [found, setFound] = useState<{ id: string; uri: string | null } | null>(null);
  useEffect(() => {
    if (!id) return;
    let wanted = true;
    currentUploads()
      ?.storage.uriOf(id)
      .then(
        (uri) => wanted && setFound({ id, uri }),
        () => {},
      );
    return () => void (wanted = false);
  }, [id]);
  return found && found.id === id ? found.uri : null;
}
