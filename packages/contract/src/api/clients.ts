import { z } from 'zod';
import { done, id, text, timestamp } from '../fields';
import { MAX_NOTE_LENGTH } from '../guest-rules';
import type { RouteTable } from '../route';
import { personalGallery, wait } from './guests';

export const MAX_PICK_LIMIT = 5000;
export const MAX_CLIENT_SUBJECTS = 50;

const BAD_LIMIT = `Enter a whole number from 1 to ${MAX_PICK_LIMIT}.`;
export const pickLimit = z.int(BAD_LIMIT).min(1, BAD_LIMIT).max(MAX_PICK_LIMIT, BAD_LIMIT);

export const clientLinkSettings = z.strictObject({
  name: text('The name', 1, 80),
  pickLimit: pickLimit.nullable(),
  fullSize: z.boolean().describe('Gives full-size files without the watermark, and Download all'),
});

export const newClientLink = clientLinkSettings.partial({ pickLimit: true, fullSize: true }).extend({
  clusterIds: z.array(id).min(1).max(MAX_CLIENT_SUBJECTS).nullish().describe('Only their photos, not the whole event'),
});
export type NewClientLink = z.infer<typeof newClientLink>;

export const clientLink = z.object({
  id,
  eventId: id,
  url: z.string(),
  name: z.string(),
  pickLimit: z.int().nullable(),
  fullSize: z.boolean(),
  clusterIds: z.array(id).nullable().describe('Null for the whole event'),
  endedSubjects: z.int().describe('How many of its subjects were since split, hidden or erased, and are off the link'),
  pickCount: z.int(),
  notes: z.array(z.object({ photoId: id, fileName: z.string(), picked: z.boolean(), note: z.string() })),
  sentAt: timestamp.nullable().describe('Null while the client can choose'),
  bookId: id.nullable(),
});
export type ClientLink = z.infer<typeof clientLink>;

export const sentPicks = clientLink
  .pick({ id: true, eventId: true, name: true, bookId: true })
  .extend({ eventName: z.string(), sentAt: timestamp });
export type SentPicks = z.infer<typeof sentPicks>;

export const choice = z.object({
  revision: z.string(),
  version: z.int().describe('Rises with each change that the client or the photographer makes to the choice'),
  pickLimit: z.int().nullable(),
  sent: z.boolean(),
  photoIds: z.array(id),
  notes: z.record(id, z.string()),
  people: z.array(z.object({ id, name: z.string(), pickCount: z.int() })).describe('Those who have been named'),
});
export type Choice = z.infer<typeof choice>;

export const clientRoutes = {
  'GET /events/:id/client-links': {
    summary: "The event's client links",
    access: 'event',
    reply: z.object({ links: z.array(clientLink) }),
  },
  'POST /events/:id/client-links': {
    summary: 'Make a link on which a client chooses photos. It needs no password, and works on a draft',
    access: 'event',
    body: newClientLink,
    reply: clientLink,
  },
  'PATCH /events/:id/client-links/:linkId': {
    summary: 'Change a client link',
    access: 'event',
    body: newClientLink.partial(),
    reply: clientLink,
  },
  'POST /events/:id/client-links/:linkId/reopen': {
    summary: 'Let the client change a choice that was sent',
    access: 'event',
    reply: clientLink,
  },
  'DELETE /events/:id/client-links/:linkId': {
    summary: 'Revoke a client link. A book that was made from it stays',
    access: 'event',
    reply: done,
  },
  'GET /sent-picks': {
    summary: 'Choices that clients have sent and the photographer has not looked at',
    access: 'user',
    reply: z.object({ sent: z.array(sentPicks) }),
  },
  'POST /events/:id/client-links/:linkId/seen': {
    summary: 'Take a choice off that list',
    access: 'event',
    reply: done,
  },
  'GET /g/:slug/picks': {
    summary: "A client's choice, as soon as it differs from `revision`",
    access: 'guest',
    query: z.object({ revision: z.string().max(64).optional(), wait }),
    reply: choice,
  },
  'GET /g/:slug/picks/photos': {
    summary: 'The picked photos',
    access: 'guest',
    reply: personalGallery.pick({ photos: true }),
  },
  'PUT /g/:slug/picks/:photoId': {
    summary: 'Pick a photo; 409 past the limit, or once the choice is sent',
    access: 'guest',
    reply: choice,
  },
  'DELETE /g/:slug/picks/:photoId': { summary: 'Take a pick back', access: 'guest', reply: choice },
  'PUT /g/:slug/notes/:photoId': {
    summary: 'Leave a note on a photo; an empty one removes it',
    access: 'guest',
    body: z.object({ note: text('The note', 0, MAX_NOTE_LENGTH) }),
    reply: choice,
  },
  'POST /g/:slug/picks/send': {
    summary: 'Send the choice to the photographer, as a book. Safe to repeat',
    access: 'guest',
    reply: choice,
  },
} as const satisfies RouteTable;
