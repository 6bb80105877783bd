import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { Picture } from '@/components/ui';
import { mediaUrl } from '@/services/api';
import { isOnline } from '@/services/connectivity';
import { cacheKeyOf } from '../feed/links';

const never = (): boolean => false;

interface ServerPictureProps extends Omit<ImageProps, 'source'> {
  url: string | null | undefined;
  /** Shown until there is a `url`, and kept on show until that has loaded. */
  localUri?: string | null;
}

/** A picture from the account's server, cached under a name that outlasts its signed link. */
export function ServerPicture({ url, localUri, ...image }: ServerPictureProps): ReactElement {
  const source = url ? { uri: mediaUrl(url), cacheKey: cacheKeyOf(url) } : localUri;
  return <Picture {...image} source={source} mayRetry={url ? isOnline : never} />;
}
