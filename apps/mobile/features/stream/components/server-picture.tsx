import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { mediaUrl } from '@/services/api';
import { isOnline } from '@/services/connectivity';
import { cacheKeyOf } from '../feed/links';

const RETRY_MS = 3000;

function serverPicture(url: string | null | undefined): ImageSource | null {
  return url ? { uri: mediaUrl(url), cacheKey: cacheKeyOf(url) } : null;
}

interface ServerPictureProps extends Omit<ImageProps, 'source'> {
  url: string | null | undefined;
  /** Shown until there is a `url`, and kept on show until that has loaded. */
  localUri?: string | null;
}

/** An image view never asks twice by itself, so one that failed on a dropped link would stay blank. */
export function ServerPicture({ url, localUri, ...image }: ServerPictureProps): ReactElement {
  const [{ attempt, failed }, setState] = useState({ attempt: 0, failed: false });
  useEffect(() => {
    if (!failed) return;
    const timer = setInterval(() => isOnline() && setState({ attempt: attempt + 1, failed: false }), RETRY_MS);
    return () => clearInterval(timer);
  }, [attempt, failed]);

  const local = localUri ? { uri: localUri } : null;
  return (
    <Image
      key={attempt}
      accessibilityLabel=""
      draggable={false}
      {...image}
      source={serverPicture(url) ?? local}
      onError={() => url && setState({ attempt, failed: true })}
    />
  );
}
