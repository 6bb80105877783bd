// A stored book, read against the event as it is now.
import type { Book, BookDetails } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { notFound } from '../../errors';
import { subjectLabel } from '../subjects/label';
import { findBook, findBooks, findPeople, type Person } from './book-repository';
import { arranged, lockedIn, type Picks } from './picks';
import {
  type BookFace,
  facesByPhoto,
  type ListedPhoto,
  listPhotos,
  PROMINENT_SHARE,
  withheldPhotoIds,
} from './repository';
import type { BookRow } from './tables';

export type People = ReadonlyMap<string, Person>;

/** Follows merges. An erased person's id stays, so that their book is never taken for another. */
export function currentIds(people: People, ids: string[]): string[] {
  const current = (id: string): string => {
    const into = people.get(id)?.mergedInto;
    return into ? current(into) : id;
  };
  return [...new Set(ids.map(current))].sort();
}

export interface Shelf {
  eventId: string;
  /** The book's people who are still there. */
  subjectIds: string[];
  /** Those that show its people, and its picks. In time order. */
  photos: ListedPhoto[];
  keptIds: string[];
}

export const isKept = ({ cullState, deleted }: ListedPhoto): boolean => cullState === 'kept' && !deleted;

export async function openShelf(
  db: Db,
  eventId: string,
  people: People,
  ids: string[],
  picked: string[],
): Promise<Shelf> {
  const subjectIds = currentIds(people, ids).filter((id) => people.has(id));
  const areAllErased = ids.length > 0 && subjectIds.length === 0;
  const photos = await listPhotos(db, eventId, areAllErased ? null : subjectIds, picked);
  return { eventId, subjectIds, photos, keptIds: photos.filter(isKept).map(({ id }) => id) };
}

export function inBookOrder(photos: ListedPhoto[], picks: Picks): ListedPhoto[] {
  const byId = new Map(photos.map((photo) => [photo.id, photo]));
  return arranged(picks, [...byId.keys()]).map((id) => byId.get(id)!);
}

function showsThemAlone(faces: BookFace[], subjectIds: string[]): boolean {
  const isTheirs = ({ subjectId }: BookFace): boolean => subjectIds.includes(subjectId ?? '');
  const smallest = Math.min(...faces.filter(isTheirs).map(({ width }) => width ?? 0));
  return faces.every((face) => isTheirs(face) || (face.width ?? Infinity) < PROMINENT_SHARE * smallest);
}

export const choiceOf = ({ photos }: Shelf): string[] => photos.filter(({ isChoice }) => isChoice).map(({ id }) => id);

export async function aloneIn(db: Db, shelf: Shelf): Promise<string[]> {
  const faces = shelf.subjectIds.length > 0 ? [...(await facesByPhoto(db, choiceOf(shelf)))] : [];
  return faces.filter(([, inPhoto]) => showsThemAlone(inPhoto, shelf.subjectIds)).map(([id]) => id);
}

function bookView(book: BookRow, people: People, photos: ListedPhoto[]): Book {
  const known = currentIds(people, book.subjectIds).flatMap((id) => people.get(id) ?? []);
  // A book without a name of its own goes by those whom it was made for, so two stay apart after a merge.
  const labels = book.subjectIds.flatMap((id) => people.get(id) ?? []).sort((a, b) => a.number - b.number);
  const unnamed = book.subjectIds.length === 0 ? 'Whole event' : labels.map(subjectLabel).join(' and ') || 'Book';
  const picks = inBookOrder(photos, book.picks);
  return {
    id: book.id,
    name: book.name ?? unnamed,
    subjectIds: known.map(({ id }) => id),
    clientLinkId: book.clientLinkId,
    photoIds: picks.filter(isKept).map(({ id }) => id),
    setAside: picks
      .filter((photo) => !isKept(photo))
      .map(({ id, cameraFileName, deleted }) => ({
        photoId: id,
        name: cameraFileName,
        reason: deleted ? 'deleted' : 'not-kept',
      })),
  };
}

/** One that was only looked at, and has neither a name nor a pick, is not listed. */
export async function listBooks(db: Db, eventId: string): Promise<Book[]> {
  const books = (await findBooks(db, eventId)).filter(({ name, picks }) => name !== null || picks.picked.length > 0);
  const people = await findPeople(db, eventId);
  const picked = books.flatMap(({ picks }) => picks.picked);
  const photos = await listPhotos(db, eventId, null, [...new Set(picked)]);
  return books.map((book) => bookView(book, people, photos));
}

export async function bookIn(db: Db, eventId: string, bookId: string): Promise<BookRow> {
  const book = await findBook(db, eventId, bookId);
  if (!book) throw notFound('The book');
  return book;
}

export async function readBook(db: Db, eventId: string, bookId: string): Promise<BookDetails> {
  const book = await bookIn(db, eventId, bookId);
  const { subjectIds, picks, notes } = book;
  const people = await findPeople(db, eventId);
  const isWholeEvent = subjectIds.length === 0;
  const shelf = isWholeEvent ? null : await openShelf(db, eventId, people, subjectIds, picks.picked);
  return {
    ...bookView(book, people, shelf?.photos ?? (await listPhotos(db, eventId, null, picks.picked))),
    choiceIds: shelf && choiceOf(shelf),
    aloneIds: shelf ? await aloneIn(db, shelf) : [],
    withheldIds: await withheldPhotoIds(db, eventId, shelf?.subjectIds ?? []),
    lockedIds: lockedIn(picks),
    notes: Object.entries(notes).map(([photoId, note]) => ({ photoId, note })),
    isArranged: picks.order !== null,
  };
}
