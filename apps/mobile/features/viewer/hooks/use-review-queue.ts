import { useEffect, useState } from 'react';
import type { Tile } from '@/features/photos/feed/tiles';
import { useHasLooked } from '@/hooks/use-has-looked';

interface Queue {
  /** Those that still need a verdict. */
  listed: readonly Tile[];
  /** The tile on show and those after it, settled or not. */
  ahead: readonly Tile[];
  /** Called while rendering, so it may only set the caller's state. */
  onNext(id: string): void;
  onDone(): void;
}

/** Goes on once a photo that was judged here has left the list. One that is settled on another device stays on show. */
export function useReviewQueue({ listed, ahead, onNext, onDone }: Queue): {
  judge(id: string): void;
  hasLooked: boolean;
} {
  const [judgedId, setJudgedId] = useState<string>();
  const [broughtId, setBroughtId] = useState<string>();
  const isSettled = judgedId !== undefined && judgedId === ahead[0]?.id && !listed.some(({ id }) => id === judgedId);
  const next = isSettled && (ahead.find((tile) => listed.includes(tile)) ?? listed[0]);
  if (next) {
    setJudgedId(undefined);
    setBroughtId(next.id);
    onNext(next.id);
  }
  useEffect(() => {
    if (isSettled && !next) onDone();
  }, [isSettled, next, onDone]);
  return { judge: setJudgedId, hasLooked: useHasLooked(broughtId) };
}
