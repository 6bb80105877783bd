import type { PicksChange } from '@gallery/contract';

/** Picks are a saved list, so that a new photo or one small adjustment never reshuffles a book in progress. */
export interface Picks {
  /** In the order in which they were chosen, so the last suggestion is the weakest. */
  picked: string[];
  /** Added by hand. */
  pinned: string[];
  /** Removed by hand. */
  dropped: string[];
}

export const NO_PICKS: Picks = { picked: [], pinned: [], dropped: [] };

/** Gives the picks with the next best added, up to `count`. */
export type Suggest = (picks: Pick<Picks, 'picked' | 'dropped'>, count: number) => Promise<string[]>;

export async function adjustPicks(
  saved: Picks,
  { reset, add = [], remove = [], count }: PicksChange,
  usable: ReadonlySet<string>,
  suggest: Suggest,
): Promise<Picks> {
  const before = reset ? NO_PICKS : saved;
  const dropped = new Set([...before.dropped, ...remove.filter((id) => usable.has(id))]);
  for (const id of add) dropped.delete(id);
  const remaining = (ids: string[]): string[] => [...new Set(ids)].filter((id) => usable.has(id) && !dropped.has(id));
  const pinned = remaining([...before.pinned, ...add]);
  let picked = remaining([...before.picked, ...add]);

  if (count !== undefined && count < picked.length) {
    const byHand = new Set(pinned);
    const weakest = new Set(picked.filter((id) => !byHand.has(id)).slice(count - picked.length));
    picked = picked.filter((id) => !weakest.has(id));
  } else if (count !== undefined) {
    picked = await suggest({ picked, dropped: [...dropped] }, count);
  }
  return { picked, pinned, dropped: [...dropped] };
}
