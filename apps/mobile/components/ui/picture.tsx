import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';

const RETRY_MS = 3000;
const always = (): boolean => true;

interface PictureProps extends ImageProps {
  /** Must be stable. While it says no, a failed picture waits. */
  mayRetry?: () => boolean;
}

/** An image view never asks twice by itself, so one that failed on a dropped link would stay blank. */
export function Picture({ mayRetry = always, ...image }: PictureProps): ReactElement {
  const [{ attempt, failed }, setState] = useState({ attempt: 0, failed: false });
  useEffect(() => {
    if (!failed) return;
    const timer = setInterval(() => mayRetry() && setState({ attempt: attempt + 1, failed: false }), RETRY_MS);
    return () => clearInterval(timer);
  }, [attempt, failed, mayRetry]);

  return (
    <Image
      key={attempt}
      accessibilityLabel=""
      draggable={false}
      {...image}
      onError={() => setState({ attempt, failed: true })}
    />
  );
}
