// A book reached by its people and not by its id. After a merge a person may have several, which then act as one.
import type { BookPhotos, BookPicks, PicksChange } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { findBooks, findPeople, updateBook } from './book-repository';
import { aloneIn, choiceOf, inBookOrder, isKept, openShelf, type Shelf } from './open-book';
import { adjustPicks, NO_PICKS, type Picks, without } from './picks';
import { booksOf, ifUnchanged, requirePeople, requirePickable, requireRoom, startBook } from './service';
import { suggestFrom } from './suggestions';
import type { BookRow } from './tables';

async function open(
  db: Db,
  eventId: string,
  subjectIds: string[],
): Promise<{ books: BookRow[]; picks: Picks; shelf: Shelf }> {
  const people = await findPeople(db, eventId);
  const all = booksOf(await findBooks(db, eventId), people, subjectIds);
  // Two that were made for the same people are two books on purpose.
  const books = all.filter(
    (book, at) => all.findIndex((other) => `${other.subjectIds}` === `${book.subjectIds}`) === at,
  );
  if (books.length === 0) requirePeople(people, subjectIds);
  const union = (list: 'picked' | 'pinned' | 'dropped'): string[] => [
    ...new Set(books.flatMap(({ picks }) => picks[list])),
  ];
  const picked = union('picked');
  const picks = {
    ...(books[0]?.picks ?? NO_PICKS),
    picked,
    pinned: union('pinned'),
    dropped: without(union('dropped'), picked),
  };
  return { books, picks, shelf: await openShelf(db, eventId, people, subjectIds, picked) };
}

function picksView({ photos }: Shelf, picks: Picks): BookPicks {
  return {
    photoIds: inBookOrder(photos, picks)
      .filter(isKept)
      .map(({ id }) => id),
  };
}

export async function readByPeople(db: Db, eventId: string, subjectIds: string[]): Promise<BookPhotos> {
  const { picks, shelf } = await open(db, eventId, subjectIds);
  return { photoIds: choiceOf(shelf), aloneIds: await aloneIn(db, shelf), picks: picksView(shelf, picks) };
}

export async function changeByPeople(
  db: Db,
  eventId: string,
  subjectIds: string[],
  change: PicksChange,
): Promise<BookPicks> {
  await startBook(db, eventId, { subjectIds });
  const { books, picks, shelf } = await open(db, eventId, subjectIds);
  const usable = new Set(shelf.keptIds);
  requirePickable(usable, change.add ?? [], 'Only a kept photo that shows these people can be picked.');
  const suggest = suggestFrom(db, shelf, { includeHidden: change.includeHidden ?? false });
  const adjusted = await adjustPicks(picks, change, usable, suggest);
  requireRoom(picks, adjusted);

  // Each book keeps its own picks, so that undoing the merge parts them again. New ones go to the first.
  const gone = without(picks.picked, adjusted.picked);
  const isStored = await ifUnchanged(db, eventId, books, async (tx) => {
    for (const [at, book] of books.entries()) {
      const own = at === 0 ? [...book.picks.picked, ...without(adjusted.picked, picks.picked)] : book.picks.picked;
      const picked = without(own, gone);
      const pinned = adjusted.pinned.filter((id) => picked.includes(id));
      await updateBook(tx, book, { picks: JSON.stringify({ ...(at === 0 ? adjusted : book.picks), picked, pinned }) });
    }
  });
  return isStored ? picksView(shelf, adjusted) : changeByPeople(db, eventId, subjectIds, change);
}
