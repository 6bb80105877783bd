import type { GuestPhoto } from '@gallery/contract';
import { newestFirst, type PhotoList } from '@gallery/guest-client';
import { useEffect, useMemo, useState } from 'react';

const SCROLLED_PX = 300;

/** A new photo at the top rearranges every row, so new ones wait while the guest is further down. */
export function useHeldBack({ photos, oldestFirst }: PhotoList): { shown: GuestPhoto[] | undefined; waiting: number } {
  const [top, setTop] = useState<GuestPhoto | null>(null);
  const newest = oldestFirst ? null : (photos?.[0] ?? null);
  useEffect(() => {
    const onScroll = (): void => setTop((held) => (newest && scrollY > SCROLLED_PX ? (held ?? newest) : null));
    addEventListener('scroll', onScroll, { passive: true });
    return () => removeEventListener('scroll', onScroll);
  }, [newest]);
  const shown = useMemo(() => (top ? photos?.filter((photo) => newestFirst(photo, top) >= 0) : photos), [photos, top]);
  return { shown, waiting: (photos?.length ?? 0) - (shown?.length ?? 0) };
}
