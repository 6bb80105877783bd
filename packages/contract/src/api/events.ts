import { z } from 'zod';
import { done, id, text, timestamp } from '../fields';
import type { RouteTable } from '../route';
import { isKnownTimeZone, SENSITIVITIES } from '../rules';

export const sensitivity = z.enum(SENSITIVITIES);
const galleryState = z.enum(['draft', 'published']);
const guestsSee = z.enum(['all', 'own', 'link']);
const downloads = z.enum(['off', 'web', 'full']);
const eventName = text('The name', 1, 80);

const eventDate = z
  .string()
  .trim()
  .overwrite((value) =>
    value.replace(
      /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$/,
      (_, year: string, month: string, day: string) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
    ),
  )
  .refine(
    (value) => z.iso.date().safeParse(value).success && value >= '1826',
    'Enter the date as year-month-day, such as 2027-06-19.',
  );

const timeZone = z.string().trim().max(64).refine(isKnownTimeZone, 'Use a time zone name, such as Europe/London.');

export const galleryPassword = text('The password', 6, 32);

export const event = z.object({
  id,
  ownerId: z.string(),
  name: z.string(),
  date: z.string(),
  timeZone: z.string(),
  sensitivity,
  autoCull: z.boolean(),
  faceMatching: z.boolean(),
  holdForReview: z.boolean(),
  arrivalPresetId: id.nullable(),
  guestsSee,
  downloads,
  finishedOnly: z.boolean(),
  galleryState,
  shareSlug: z.string(),
  shareUrl: z.string(),
  hasPassword: z.boolean(),
  photoCount: z.int(),
  coverUrl: z.string().nullable(),
  createdAt: timestamp,
});
export type GalleryEvent = z.infer<typeof event>;

export const newEvent = z.strictObject({
  name: eventName,
  date: eventDate,
  sensitivity: sensitivity.default('medium'),
  timeZone: timeZone.default('UTC'),
});
export type NewEvent = z.infer<typeof newEvent>;

export const eventPatch = z
  .object({
    name: eventName,
    date: eventDate,
    sensitivity,
    galleryState,
    password: galleryPassword.nullable().describe('Null makes the gallery a private link again'),
    autoCull: z.boolean(),
    faceMatching: z.boolean(),
    timeZone,
    holdForReview: z.boolean().describe('New photos reach guests only once they are released'),
    arrivalPresetId: id.nullable().describe('Applied to each new photo before guests see it'),
    guestsSee: guestsSee.describe('Everything, their own photos by selfie, or only by a private link'),
    downloads: downloads.describe('The largest size that guests can download'),
    finishedOnly: z.boolean().describe('Guests see only photos that have come back finished'),
  })
  .partial();
export type EventPatch = z.infer<typeof eventPatch>;

export const eventRoutes = {
  'GET /events': { summary: "The account's events", access: 'user', reply: z.object({ events: z.array(event) }) },
  'POST /events': { summary: 'Create an event', access: 'user', body: newEvent, reply: event },
  'GET /events/:id': { summary: 'One event', access: 'event', reply: event },
  'PATCH /events/:id': { summary: 'Change an event', access: 'event', body: eventPatch, reply: event },
  'POST /events/:id/new-link': { summary: 'Make a new share link and end the old one', access: 'event', reply: event },
  'DELETE /events/:id': { summary: 'Delete an event with all of its files', access: 'event', reply: done },
} as const satisfies RouteTable;
