import { z } from 'zod';
import { done, id, timestamp } from '../fields';
import { GUEST_PAGE_SIZE, GUEST_WAIT_SECONDS, MAX_GUEST_PAGE_SIZE } from '../guest-rules';
import type { RouteTable } from '../route';
import { brandPicture } from './branding';

const BAD_CURSOR = 'The cursor is not one that this server gave.';

export const guestPhoto = z.object({
  id,
  width: z.int(),
  height: z.int(),
  capturedAt: timestamp,
  fileName: z.string(),
  thumbUrl: z.string(),
  previewUrl: z.string(),
  downloadUrl: z.string().nullable().describe('Null when downloads are off'),
  originalPending: z.boolean().describe('The download answers 409 until the full-size file has arrived'),
});
export type GuestPhoto = z.infer<typeof guestPhoto>;

export const galleryEntry = z.object({ name: z.string(), date: z.string(), hasPassword: z.boolean() });
export type GalleryEntry = z.infer<typeof galleryEntry>;

export const guestGallery = z.object({
  name: z.string(),
  date: z.string(),
  personal: z.boolean().describe("Opened by one subject's link, which shows that subject's photos and no others"),
  browse: z.boolean().describe("False where the gallery's own link lists nothing"),
  findMe: z.boolean(),
  client: z
    .object({ name: z.string(), archiveUrl: z.string().nullable() })
    .nullable()
    .describe("Set on a client's link"),
  cover: guestPhoto.extend({ x: z.number(), y: z.number() }).nullable(),
  banner: z.object({ text: z.string(), link: z.string().nullable(), image: brandPicture.nullable() }),
  book: z.object({ text: z.string(), url: z.string() }).nullable(),
});
export type GuestGallery = z.infer<typeof guestGallery>;

export const guestPage = z.object({
  photos: z.array(guestPhoto),
  next: z.string().nullable(),
  count: z.int(),
  oldestFirst: z.boolean(),
  since: z.string().describe('Where to start asking for updates'),
});
export type GuestPage = z.infer<typeof guestPage>;

export const guestUpdates = z.object({
  photos: z.array(guestPhoto).describe('New or changed'),
  removed: z.array(z.string()).describe('The last 12 characters of the ids of photos to drop'),
  count: z.int(),
  since: z.string(),
  reset: z.boolean().describe('Too much has changed: load the list again'),
});
export type GuestUpdates = z.infer<typeof guestUpdates>;

export const personalGallery = z.object({
  photos: z.array(guestPhoto).nullable().describe('In time order. Null when `revision` is the one that was sent'),
  revision: z.string(),
  archiveUrl: z.string().nullable().describe('All of them as a ZIP file. Null when downloads are off'),
});
export type PersonalGallery = z.infer<typeof personalGallery>;

export const findMeResult = z.object({
  photos: z.array(guestPhoto),
  matchId: id.nullable(),
  ticket: z.string().optional().describe('Without a match: sealed, for the device to keep if the guest agrees'),
});
export type FindMeResult = z.infer<typeof findMeResult>;

export const unlock = z.object({
  password: z.string().trim().max(200).nullish(),
  pass: z.string().max(1000).optional().describe('From an earlier reply; stands in for the password'),
  device: z.string().max(64).optional().describe("Keeps one guest's wrong passwords from counting against the rest"),
});
export type Unlock = z.infer<typeof unlock>;

/** What the page of a gallery without a password arrives with, which saves three round trips. */
export interface GuestOpening {
  token: string;
  gallery: GuestGallery;
  page: GuestPage | null;
}

export const subjectLink = z.object({ url: z.string().nullable().describe('Null when the subject has no link') });
export type SubjectLink = z.infer<typeof subjectLink>;

/** Every link to a file names the gallery's epoch, so that unpublishing or a new password ends it. */
const fileQuery = z.object({ epoch: z.coerce.number().int() });
const person = id.optional().describe("On a client's link: only the photos of this named person");
export const wait = z.coerce
  .number()
  .int()
  .min(0)
  .max(GUEST_WAIT_SECONDS)
  .default(0)
  .describe('Seconds to wait for a change');

export const guestRoutes = {
  'GET /g/:slug': { summary: 'The guest page', access: 'public', reply: 'bytes' },
  'GET /g/:slug/entry': { summary: 'What a guest sees before the password', access: 'public', reply: galleryEntry },
  'POST /g/:slug/unlock': {
    summary: 'Get a short-lived guest token; 403 on a wrong password',
    access: 'public',
    body: unlock,
    reply: z.object({ token: z.string(), pass: z.string() }),
  },
  'GET /g/:slug/gallery': { summary: "The gallery's name and branding", access: 'guest', reply: guestGallery },
  'GET /g/:slug/photos': {
    summary: 'The photos that this link may show, in the gallery’s order',
    access: 'guest',
    query: z.object({
      cursor: z
        .string()
        .regex(/^(-?\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})?$/, BAD_CURSOR)
        .optional(),
      limit: z.coerce.number().int().min(1).max(MAX_GUEST_PAGE_SIZE).default(GUEST_PAGE_SIZE),
      person,
    }),
    reply: guestPage,
  },
  'GET /g/:slug/updates': {
    summary: 'What the whole gallery has gained and lost',
    access: 'guest',
    query: z.object({
      since: z.string().regex(/^\d{1,9}\.\d{1,9}\.\w{1,64}$/, BAD_CURSOR),
      wait,
      person,
    }),
    reply: guestUpdates,
  },
  'POST /g/:slug/findme': {
    summary: 'Match the multipart `selfie`, given `consent=true`; 422 where no one face can be used',
    access: 'guest',
    body: 'multipart',
    reply: findMeResult,
  },
  'GET /g/:slug/findme/line': {
    summary: "How many selfies are ahead of this guest's",
    access: 'guest',
    reply: z.object({ ahead: z.int() }),
  },
  'POST /g/:slug/findme/again': {
    summary: 'Match a ticket, once the event has changed since `seen`; 410 when the ticket has ended',
    access: 'guest',
    query: z.object({ wait }),
    body: z.object({ ticket: z.string().max(16_000), seen: z.string().max(64).optional() }),
    reply: findMeResult.omit({ ticket: true }).extend({ seen: z.string() }),
  },
  'GET /g/:slug/personal': {
    summary: "The photos of a remembered match, or of a subject's link; 410 once the match has ended",
    access: 'guest',
    query: z.object({ matchId: id.optional(), revision: z.string().max(64).optional() }),
    reply: personalGallery,
  },
  'DELETE /g/:slug/personal': {
    summary: 'Forget a match',
    access: 'guest',
    query: z.object({ matchId: id }),
    reply: done,
  },
  'GET /g/:slug/photos/:photoId/:size': {
    summary: "A photo's `thumb`, `preview` or `download`, with the current edit and watermark",
    access: 'signed',
    query: fileQuery.extend({ matchId: id.optional() }),
    reply: 'bytes',
  },
  'GET /g/:slug/banner': { summary: "The banner's picture", access: 'signed', query: fileQuery, reply: 'bytes' },
  'GET /g/:slug/archive': {
    summary: "A personal gallery, or all of a client's photos, as a ZIP file",
    access: 'signed',
    query: fileQuery.extend({ matchId: id.optional() }),
    reply: 'bytes',
  },
  'GET /events/:id/clusters/:clusterId/link': {
    summary: "A subject's private link",
    access: 'event',
    reply: subjectLink,
  },
  'PUT /events/:id/clusters/:clusterId/link': {
    summary: 'Give a subject a private link, unless it has one',
    access: 'event',
    reply: subjectLink,
  },
  'DELETE /events/:id/clusters/:clusterId/link': {
    summary: "Revoke every link to a subject's photos",
    access: 'event',
    reply: subjectLink,
  },
  'POST /events/:id/cards': {
    summary: 'Give every subject who has photos a private link, and get the address of their printable cards',
    access: 'event',
    reply: z.object({ url: z.string(), count: z.int() }),
  },
  'GET /cards/:eventId': {
    summary: "A page to print, with each subject's face, name and QR code",
    access: 'signed',
    reply: 'bytes',
  },
} as const satisfies RouteTable;
