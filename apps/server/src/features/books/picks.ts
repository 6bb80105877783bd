import type { BookChange } from '@gallery/contract';
import { Refusal } from '../../errors';

/** Picks are a saved list, so that a new photo or one small adjustment never reshuffles a book in progress. */
export interface Picks {
  /** In the order in which they were chosen, so the last suggestion is the weakest. A rejected one waits here. */
  picked: string[];
  /** Added by hand. */
  pinned: string[];
  /** Removed by hand. */
  dropped: string[];
  /** The client's choice. One that was taken out stays listed, so that it is locked again when it comes back. */
  locked: string[];
  /** As arranged by hand. Null for time order. */
  order: string[] | null;
}

export const NO_PICKS: Picks = { picked: [], pinned: [], dropped: [], locked: [], order: null };

/** Gives the picks with the next best added, up to `count`. */
export type Suggest = (picks: Pick<Picks, 'picked' | 'dropped'>, count: number) => Promise<string[]>;

export type Adjustment = Pick<BookChange, 'reset' | 'add' | 'remove' | 'count' | 'unlock'>;

export function without(ids: string[], others: Iterable<string>): string[] {
  const left = new Set(others);
  return [...new Set(ids)].filter((id) => !left.has(id));
}

export const lockedIn = ({ locked, dropped }: Picks): string[] => without(locked, dropped);

function requireUnlocked(picks: Picks, ids: string[]): void {
  if (lockedIn(picks).some((id) => ids.includes(id))) {
    throw new Refusal('conflict', 'locked', 'The client chose this photo. Unlock it to take it out.');
  }
}

/** Only `usable` picks count towards the book's size. The others keep their place until they are usable again. */
export async function adjustPicks(
  saved: Picks,
  { reset, add = [], remove = [], count, unlock }: Adjustment,
  usable: ReadonlySet<string>,
  suggest: Suggest,
): Promise<Picks> {
  const before = reset ? { ...NO_PICKS, picked: saved.locked, locked: saved.locked } : saved;
  if (!unlock) requireUnlocked(before, remove);
  const wasPicked = new Set(before.picked);
  const dropped = without([...before.dropped, ...remove.filter((id) => usable.has(id) || wasPicked.has(id))], add);
  const pinned = without([...before.pinned, ...add], dropped);
  const { locked } = before;
  let picked = without([...before.picked, ...add], dropped);

  const shown = picked.filter((id) => usable.has(id));
  if (count !== undefined && count < shown.length) {
    picked = without(picked, without(shown, [...pinned, ...locked]).slice(count - shown.length));
  } else if (count !== undefined) {
    picked = without([...picked, ...(await suggest({ picked: shown, dropped }, count))], []);
  }
  return { picked, pinned, dropped, locked, order: before.order };
}

/** The next best, or the photo given, takes a pick's place. Without a replacement nothing changes. */
export async function swapPick(
  picks: Picks,
  { out, in: given }: NonNullable<BookChange['swap']>,
  usable: ReadonlySet<string>,
  suggest: Suggest,
): Promise<{ picks: Picks; swappedIn: string | null }> {
  requireUnlocked(picks, [out]);
  if (!picks.picked.includes(out)) return { picks, swappedIn: null };
  const others = without(picks.picked, [out]).filter((id) => usable.has(id));
  const dropped = given ? without(picks.dropped, [given]) : [...picks.dropped, out];
  const [next] = without(given ? [given] : await suggest({ picked: others, dropped }, others.length + 1), picks.picked);
  if (!next) return { picks, swappedIn: null };
  const replaced = (ids: string[]): string[] => without(ids, [next]).map((id) => (id === out ? next : id));
  const pinned = without([...picks.pinned, ...(given ? [given] : [])], [out]);
  const order = picks.order && replaced(picks.order);
  return { picks: { ...picks, picked: replaced(picks.picked), pinned, dropped, order }, swappedIn: next };
}

/** In the book's order. In a book arranged by hand, a new pick follows the one that was shot just before it. */
export function arranged({ picked, order }: Picks, inTimeOrder: string[]): string[] {
  const chosen = new Set(picked);
  const timed = inTimeOrder.filter((id) => chosen.has(id));
  if (!order) return timed;
  const known = new Set(timed);
  const all = [...new Set(order)].filter((id) => known.has(id));
  const placed = new Set(all);
  timed.forEach((id, index) => {
    if (!placed.has(id)) all.splice(index === 0 ? 0 : all.indexOf(timed[index - 1]!) + 1, 0, id);
  });
  return all;
}

/** The photos of `wanted` change places among themselves, so a pick that another device added stays where it is. */
export function rearranged(present: string[], wanted: string[]): string[] {
  const inBook = new Set(present);
  const moving = new Set(wanted.filter((id) => inBook.has(id)));
  const next = moving.values();
  return present.map((id) => (moving.has(id) ? next.next().value! : id));
}
