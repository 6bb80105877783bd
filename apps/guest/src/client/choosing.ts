import type { Choice } from '@gallery/contract';
import { createContext } from 'react';

/** What every heart and note on the page shares. */
export interface Choosing {
  picked: ReadonlySet<string>;
  notes: Choice['notes'];
  isOpen: boolean;
  toggle(photoId: string): void;
  setNote(photoId: string, note: string): void;
}

export const ChoosingContext = createContext<Choosing>(null!);

export function tally({ photoIds, pickLimit }: Choice): string {
  return pickLimit === null ? `${photoIds.length} picked` : `${photoIds.length} of ${pickLimit}`;
}

export function missingText({ people }: Choice): string | null {
  const names = people.filter(({ pickCount }) => pickCount === 0).map(({ name }) => name);
  return names.length > 0 ? `In none of your picks: ${names.join(', ')}` : null;
}
