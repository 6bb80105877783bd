import { randomUUID } from 'node:crypto';
import { createApi, resolveUrl } from '@gallery/contract';
import sharp from 'sharp';
import type { Db } from '../../src/db/tables';
import type { Account } from './account';
import { sample } from './samples';

/** A guest who has unlocked a gallery, over HTTP alone. */
export async function visit(url: string, slug: string, password?: string) {
  const baseUrl = () => url;
  const params = { slug };
  const { token, pass } = await createApi({ baseUrl })('POST /g/:slug/unlock', { params, body: { password } });
  const api = createApi({ baseUrl, token: () => token });
  return {
    api,
    params,
    token,
    pass,
    list: () => api('GET /g/:slug/photos', { params }),
    personal: (matchId?: string) => api('GET /g/:slug/personal', { params, query: { matchId } }),
    get: (link: string | null) => fetch(resolveUrl(url, link!)),
    async bytes(link: string | null) {
      const response = await fetch(resolveUrl(url, link!));
      if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
      return Buffer.from(await response.arrayBuffer());
    },
    findMe(selfie: Uint8Array, consent = 'true', signal?: AbortSignal) {
      const body = new FormData();
      body.set('selfie', new Blob([selfie as BlobPart]), 'selfie.jpg');
      body.set('consent', consent);
      return api('POST /g/:slug/findme', { params, body, signal });
    },
  };
}

/** A published event whose photos are all kept, whatever they show. Those without EXIF are a minute apart. */
export async function publishPhotos(account: Account, pictures: Uint8Array[], password?: string) {
  const { id } = await account.createEvent({ name: 'Smith Wedding' });
  const event = await account.api('PATCH /events/:id', {
    params: { id },
    body: { galleryState: 'published', password },
  });
  const ids: string[] = [];
  for (const picture of pictures) ids.push(await addKeptPhoto(account, id, picture));
  return { event, ids, params: { id }, slug: event.shareSlug };
}

/** Two photos of Ann and one of Bea. */
export async function publishParty(account: Account, password?: string) {
  const pictures = await Promise.all([portrait('ann', 1), portrait('ann', 2), portrait('bea', 1)]);
  const gallery = await publishPhotos(account, pictures, password);
  const { clusters } = await account.api('GET /events/:id/clusters', { params: gallery.params });
  const subjectIn = (photoId?: string) => ({
    ...gallery.params,
    clusterId: clusters.find((each) => each.photoIds.includes(photoId!))!.id,
  });
  return {
    ...gallery,
    annIds: gallery.ids.slice(0, 2),
    ann: subjectIn(gallery.ids[0]),
    bea: subjectIn(gallery.ids[2]),
  };
}

export const slugOf = ({ url }: { url: string | null }) => url!.split('/').at(-1)!;

let minute = 0;

export async function addKeptPhoto(account: Account, eventId: string, picture: Uint8Array) {
  const capturedAt = new Date(Date.UTC(2027, 5, 19, 12, ++minute)).toISOString();
  const id = await account.upload(eventId, picture, { name: `IMG_${minute}.JPG`, capturedAt });
  await account.analysed(eventId);
  await account.api('PATCH /photos/:id', { params: { id }, body: { cullState: 'kept' } });
  return id;
}

export function setBrandImage(account: Account, id: string, image: 'watermark' | 'banner', bytes: Uint8Array) {
  const body = new FormData();
  body.set('image', new Blob([bytes as BlobPart]), 'picture');
  return account.api('POST /events/:id/branding/:image', { params: { id, image }, body });
}

/** One colour all over; a different file each time. */
export async function flatJpeg(width: number, height: number, background = 'black') {
  const jpeg = await sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return Buffer.concat([jpeg, Buffer.from(randomUUID())]);
}

export const whiteLogo = (width = 900, height = 500) =>
  sharp({ create: { width, height, channels: 4, background: 'white' } })
    .png()
    .toBuffer();

/** Brightness from 0 to 255 where a corner watermark would be, in each corner. */
export async function cornerLevels(image: Buffer) {
  const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const inset = Math.round(Math.min(width, height) * 0.12);
  const at = (x: number, y: number) => data[y * width + x]!;
  return {
    tl: at(inset, inset),
    tr: at(width - inset, inset),
    bl: at(inset, height - inset),
    br: at(width - inset, height - inset),
  };
}

/** Where three different people's faces are in the sample photos. */
const FACES = { ann: [3, 1194, 349], bea: [6, 760, 470], stranger: [5, 1477, 543] } as const;

/** That person alone, framed anew for each `take`. Take 0 serves as the selfie: it is mirrored too. */
export function portrait(person: keyof typeof FACES, take = 0) {
  const [n, x, y] = FACES[person];
  const half = 170 + 10 * take;
  return sharp(sample(n))
    .extract({ left: x - half, top: y - half, width: 2 * half, height: Math.round(2.5 * half) })
    .resize(640)
    .flop(take === 0)
    .jpeg()
    .toBuffer();
}

/** Makes a gallery large without analysing anything: older rows that share one photo's files. */
export async function clonePhoto(db: Db, id: string, copies: number) {
  const photo = await db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const { eventId, cameraFileName, cameraTime, storageKey, thumbKey, previewKey, width, height } = photo;
  const shared = { eventId, cameraFileName, cameraTime, storageKey, thumbKey, previewKey, width, height };
  const rows = Array.from({ length: copies }, (_, at) => ({
    ...shared,
    ...({ uploadState: 'uploaded', analysis: 'done', cullState: 'kept', userOverride: true } as const),
    id: randomUUID(),
    capturedAt: new Date(photo.capturedAt.getTime() - 5000 * (at + 1)),
  }));
  while (rows.length > 0) await db.insertInto('photos').values(rows.splice(0, 1000)).execute();
}

/** A small JPEG whose header says that it is this large. */
export async function claimingPixels(width: number, height: number) {
  const jpeg = await flatJpeg(64, 64);
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return jpeg;
}
