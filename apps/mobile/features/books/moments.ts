import type { Photo } from '@gallery/contract';

const MOMENTS = 36;
/** One photo from another day must not squeeze the whole event into a single moment. */
const LONGEST_PAUSE_MS = 30 * 60_000;

/** Parts photos that are in time order into equal stretches of the event, of which some may be empty. */
export function momentsOf<Timed extends Pick<Photo, 'capturedAt'>>(photos: readonly Timed[]): Timed[][] {
  const times = photos.map(({ capturedAt }) => Date.parse(capturedAt));
  let length = 0;
  const places = times.map(
    (time, at) => (length += Math.min(Math.abs(time - (times[at - 1] ?? time)), LONGEST_PAUSE_MS)),
  );
  const moments = Array.from({ length: MOMENTS }, (): Timed[] => []);
  photos.forEach((photo, at) => moments[Math.round(((MOMENTS - 1) * places[at]!) / (length || 1))]!.push(photo));
  return moments;
}
