import { useEffect, useEffectEvent } from 'react';

const openedAt = (): number => (history.state as number | null) ?? 0;

/** A phone's Back button closes the topmost sheet or viewer, instead of leaving the gallery. */
export function useBackCloses(close: () => void): void {
  const onBack = useEffectEvent(close);
  useEffect(() => {
    const mine = Math.max(Date.now(), openedAt() + 1);
    const onPop = (): void => void (openedAt() < mine && onBack());
    history.pushState(mine, '');
    addEventListener('popstate', onPop);
    return () => {
      removeEventListener('popstate', onPop);
      if (openedAt() === mine) history.back();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is never a dependency
  }, []);
}
