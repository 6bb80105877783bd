import { MAX_BOOK_PICKS, type BookPhotos, type BookPicks, type PicksChange } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { HttpError, notFound } from '../../errors';
import { findCurrentSubject } from '../subjects/repository/subjects';
import { adjustPicks, NO_PICKS, type Picks } from './picks';
import { facesByPhoto, findPicks, photosShowing, storePicks, type BookFace } from './repository';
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
  const current = new Set<string>();
  for (const id of askedIds) {
    const subject = await findCurrentSubject(db, eventId, id);
    if (!subject) throw notFound('The subject');
    current.add(subject.id);
  }
  const subjectIds = [...current].sort();
  const key = subjectIds.join(',');
  const photos = await photosShowing(db, eventId, subjectIds);
  return {
    key,
    subjectIds,
    photoIds: photos.map(({ id }) => id),
    keptIds: photos.filter(({ cullState }) => cullState === 'kept').map(({ id }) => id),
    picks: (await findPicks(db, eventId, key)) ?? NO_PICKS,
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
    throw new HttpError(422, 'not_pickable', 'Only a kept photo that shows these people can be picked.');
  }
  const adjusted = await adjustPicks(picks, change, usable, suggestFrom(db, keptIds, subjectIds));
  if (adjusted.picked.length > MAX_BOOK_PICKS) {
    throw new HttpError(422, 'too_many_picks', `A book can have at most ${MAX_BOOK_PICKS} photos.`);
  }
  await storePicks(db, eventId, key, adjusted);
  return picksView(keptIds, adjusted);
}
