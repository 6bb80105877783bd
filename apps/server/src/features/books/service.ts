import { MAX_BOOK_PICKS, type BookPhotos, type BookPicks, type PicksChange } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { Refusal, notFound } from '../../errors';
import { adjustPicks, NO_PICKS, type Picks } from './picks';
import {
  bookKeys,
  facesByPhoto,
  findPicks,
  photosShowing,
  replacePicks,
  subjectMerges,
  type BookFace,
} from './repository';
import { suggestFrom } from './suggestions';

/** A face narrower than this share of the book's people's smallest is someone in the background. */
const PROMINENT_SHARE = 0.5;

interface Book {
  key: string;
  subjectIds: string[];
  photoIds: string[];
  keptIds: string[];
  picks: Picks;
}

async function openBook(db: Db, eventId: string, askedIds: string[]): Promise<Book> {
  const merges = await subjectMerges(db, eventId);
  if (askedIds.some((id) => !merges.has(id))) throw notFound('The subject');
  const current = (id: string): string => (merges.get(id) ? current(merges.get(id)!) : id);
  const currentIds = (ids: string[]): string[] => [...new Set(ids.map(current))].sort();
  const subjectIds = currentIds(askedIds);
  const key = subjectIds.join(',');
  // A book without picks of its own carries on with those of a subject who was merged into it.
  const keys = await bookKeys(db, eventId);
  const savedKey = keys.includes(key) ? key : keys.find((old) => currentIds(old.split(',')).join(',') === key);
  const photos = await photosShowing(db, eventId, subjectIds);
  return {
    key,
    subjectIds,
    photoIds: photos.map(({ id }) => id),
    keptIds: photos.filter(({ cullState }) => cullState === 'kept').map(({ id }) => id),
    picks: (await findPicks(db, eventId, savedKey ?? key)) ?? NO_PICKS,
  };
}

function picksView(keptIds: string[], { picked }: Picks): BookPicks {
  const chosen = new Set(picked);
  return { photoIds: keptIds.filter((id) => chosen.has(id)) };
}

function showsThemAlone(faces: BookFace[], subjectIds: string[]): boolean {
  const isTheirs = ({ subjectId }: BookFace): boolean => subjectIds.includes(subjectId ?? '');
  const smallest = Math.min(...faces.filter(isTheirs).map(({ width }) => width ?? 0));
  return faces.every((face) => isTheirs(face) || (face.width ?? Infinity) < PROMINENT_SHARE * smallest);
}

export async function readBook(db: Db, eventId: string, askedIds: string[]): Promise<BookPhotos> {
  const { photoIds, keptIds, picks, subjectIds } = await openBook(db, eventId, askedIds);
  const faces = subjectIds.length > 0 ? [...(await facesByPhoto(db, photoIds))] : [];
  const aloneIds = faces.filter(([, inPhoto]) => showsThemAlone(inPhoto, subjectIds)).map(([id]) => id);
  return { photoIds, aloneIds, picks: picksView(keptIds, picks) };
}

export async function changePicks(
  db: Db,
  eventId: string,
  askedIds: string[],
  change: PicksChange,
): Promise<BookPicks> {
  const { key, keptIds, picks, subjectIds } = await openBook(db, eventId, askedIds);
  const usable = new Set(keptIds);
  if (change.add?.some((id) => !usable.has(id))) {
    throw new Refusal('unusable', 'not_pickable', 'Only a kept photo that shows these people can be picked.');
  }
  const adjusted = await adjustPicks(picks, change, usable, suggestFrom(db, eventId, keptIds, subjectIds));
  if (adjusted.picked.length > MAX_BOOK_PICKS) {
    throw new Refusal('unusable', 'too_many_picks', `A book can have at most ${MAX_BOOK_PICKS} photos.`);
  }
  const isStored = await replacePicks(db, eventId, key, picks, adjusted);
  return isStored ? picksView(keptIds, adjusted) : changePicks(db, eventId, askedIds, change);
}
