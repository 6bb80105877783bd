import { isDeepStrictEqual } from 'node:util';
import { type BookChange, type ChangedBook, MAX_BOOK_PICKS } from '@gallery/contract';
import type { Db, Tx } from '../../db/tables';
import { Refusal, notFound } from '../../errors';
import { inEvent } from '../events/repository';
import { findBook, findBooks, findPeople, insertBook, updateBook } from './book-repository';
import { matchNames } from './names';
import { bookIn, currentIds, inBookOrder, openShelf, type People, readBook } from './open-book';
import { adjustPicks, NO_PICKS, type Picks, rearranged, swapPick } from './picks';
import { findNamedPhotos } from './repository';
import { suggestFrom } from './suggestions';
import type { BookRow } from './tables';

export function requirePeople(people: People, subjectIds: string[]): void {
  if (subjectIds.some((id) => !people.has(id))) throw notFound('The subject');
}

export function requirePickable(usable: ReadonlySet<string>, ids: string[], message: string): void {
  if (ids.some((id) => !usable.has(id))) throw new Refusal('unusable', 'not_pickable', message);
}

export function requireRoom(before: Picks, after: Picks): void {
  if (after.picked.length > Math.max(MAX_BOOK_PICKS, before.picked.length)) {
    throw new Refusal('unusable', 'too_many_picks', `A book can have at most ${MAX_BOOK_PICKS} photos.`);
  }
}

/** The photographer's own books of just these people. One that was made for them comes before one that a merge brought. */
export function booksOf(books: BookRow[], people: People, subjectIds: string[]): BookRow[] {
  const [asked, current] = [[...new Set(subjectIds)].sort().join(), currentIds(people, subjectIds).join()];
  const isExact = (book: BookRow): number => Number(book.subjectIds.toSorted().join() === asked);
  return books
    .filter((book) => !book.clientLinkId && currentIds(people, book.subjectIds).join() === current)
    .sort((a, b) => isExact(b) - isExact(a));
}

/** Without a name, gives the book that these people have already, if any. Returns its id. */
export function startBook(
  db: Db,
  eventId: string,
  { name, subjectIds }: { name?: string; subjectIds: string[] },
): Promise<string> {
  return inEvent(db, eventId, async (tx) => {
    const people = await findPeople(tx, eventId);
    const [existing] = name ? [] : booksOf(await findBooks(tx, eventId), people, subjectIds);
    if (existing) return existing.id;
    requirePeople(people, subjectIds);
    const stored = { subjectIds: JSON.stringify(currentIds(people, subjectIds)), picks: JSON.stringify(NO_PICKS) };
    return (await insertBook(tx, { ...stored, eventId, name })).id;
  });
}

/** Picking is slow, so it is done outside the event's lock. False when another device has changed a book meanwhile. */
export function ifUnchanged(
  db: Db,
  eventId: string,
  books: BookRow[],
  write: (tx: Tx) => Promise<void>,
): Promise<boolean> {
  return inEvent(db, eventId, async (tx) => {
    for (const book of books) if (!isDeepStrictEqual(await findBook(tx, eventId, book.id), book)) return false;
    await write(tx);
    return true;
  });
}

export async function changeBook(db: Db, eventId: string, bookId: string, change: BookChange): Promise<ChangedBook> {
  const book = await bookIn(db, eventId, bookId);
  const people = await findPeople(db, eventId);
  const { name = book.name, subjectIds = book.subjectIds, swap, order, names, includeHidden = false } = change;
  requirePeople(people, change.subjectIds ?? []);

  const pasted = names ? matchNames(names, await findNamedPhotos(db, eventId)) : { photoIds: [], unmatched: [] };
  const add = [...(change.add ?? []), ...pasted.photoIds];
  const wanted = [...add, ...(swap?.in ? [swap.in] : [])];
  const shelf = await openShelf(db, eventId, people, subjectIds, [...book.picks.picked, ...wanted]);
  const usable = new Set(shelf.keptIds);
  requirePickable(usable, wanted, 'Only a kept photo of this event can be picked.');

  const suggest = suggestFrom(db, shelf, { includeHidden });
  const adjusted = await adjustPicks(book.picks, { ...change, add }, usable, suggest);
  const { picks, swappedIn } = swap
    ? await swapPick(adjusted, swap, usable, suggest)
    : { picks: adjusted, swappedIn: null };
  requireRoom(book.picks, picks);
  const present = inBookOrder(shelf.photos, picks).map(({ id }) => id);
  const arrangement = order === undefined ? picks.order && present : order && rearranged(present, order);

  const changes = {
    name,
    subjectIds: JSON.stringify(subjectIds),
    picks: JSON.stringify({ ...picks, order: arrangement }),
  };
  const isStored = await ifUnchanged(db, eventId, [book], (tx) => updateBook(tx, book, changes));
  if (!isStored) return changeBook(db, eventId, bookId, change);
  return { ...(await readBook(db, eventId, bookId)), swappedIn, unmatched: pasted.unmatched };
}
