import sharp from 'sharp';
import { type Account, sample } from './support';
import { visit } from './support/guests';

/** Different adults in the sample photos: the photo's number, then the face's centre and width. */
export const PEOPLE = {
  a: [3, 677, 471, 239],
  b: [3, 1597, 454, 228],
  c: [6, 751, 487, 266],
  d: [5, 1482, 539, 241],
  e: [6, 1571, 423, 257],
} as const;
export type Person = keyof typeof PEOPLE;

/** A square close-up, `margin` face widths across. */
export function closeUp(person: Person, size: number, margin = 1.7) {
  const [photo, x, y, width] = PEOPLE[person];
  const side = Math.round(width * margin);
  const region = { left: Math.round(x - side / 2), top: Math.round(y - side / 2), width: side, height: side };
  return sharp(sample(photo)).extract(region).resize(size, size).jpeg({ quality: 92 }).toBuffer();
}

/** Pictures laid on a grey ground. */
export function collage(width: number, height: number, parts: { input: Buffer; left: number; top: number }[]) {
  return sharp({ create: { width, height, channels: 3, background: '#777' } })
    .composite(parts)
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** Keeps every photo, so that culling hides none, publishes the event, and returns a guest's Find Me. */
export async function openFindMe(url: string, account: Account, eventId: string) {
  const params = { id: eventId };
  const photoIds = (await account.photos(eventId)).filter((photo) => photo.cullState !== 'kept').map(({ id }) => id);
  if (photoIds.length > 0)
    await account.api('PATCH /events/:id/photos', { params, body: { photoIds, cullState: 'kept' } });
  const { shareSlug: slug } = await account.api('PATCH /events/:id', { params, body: { galleryState: 'published' } });
  const guest = await visit(url, slug);
  return async (selfie: Uint8Array) => (await guest.findMe(selfie)).photos.map(({ id }) => id);
}
