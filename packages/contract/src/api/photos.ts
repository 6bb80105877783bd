import { z } from 'zod';
import { done, id, text, timestamp } from '../fields';
import type { RouteTable } from '../route';
import { CULL_REASONS, FILE_KINDS, FILE_ROLES, STAGES } from '../rules';

export const uploadState = z.enum(['queued', 'uploading', 'uploaded', 'failed']);
export type UploadState = z.infer<typeof uploadState>;

export const sha256 = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, 'The hash must be 64 hexadecimal digits.');

export const cullState = z.enum(['pending', 'kept', 'rejected']);
export type CullState = z.infer<typeof cullState>;

export const scores = z.object({ blink: z.number(), blur: z.number(), exposure: z.number() });
export type Scores = z.infer<typeof scores>;

const fileRole = z.enum(FILE_ROLES);

export const photoFile = z.object({
  role: fileRole.exclude(['preview']),
  kind: z.enum(FILE_KINDS),
  name: z.string(),
  byteSize: z.int(),
  sha256: z.string(),
  uploadState,
  hasPreview: z.boolean().describe('A preview stands in for it until it has been read'),
  error: z.string().nullable(),
});
export type PhotoFile = z.infer<typeof photoFile>;

export const photo = z.object({
  id,
  eventId: id,
  version: z.int().describe("The event's change counter at this photo's last change: the higher copy is the newer"),
  cameraFileName: z.string(),
  capturedAt: timestamp,
  width: z.int().describe('Upright; 0 until the file has been read'),
  height: z.int(),
  storageKey: z.string(),
  uploadState,
  uploadAttempts: z.int(),
  files: z.array(photoFile).describe("The camera's picture, its RAW, and then finished versions, oldest first"),
  shown: fileRole.nullable().describe('The role of the file that is shown; null until there is a picture'),
  stage: z.enum(STAGES).describe('Guests see only what is `released`'),
  candidates: z.array(id).describe('The shots that it may be a finished version of. It waits until it is placed'),
  cameraId: z.string().nullable(),
  camera: z.string().nullable(),
  shooter: z.string().nullable().describe('The name of the key that sent it; null for the owner'),
  rating: z.int().nullable().describe("The photographer's own stars, from the file"),
  label: z.string().nullable(),
  analysis: z.enum(['pending', 'done', 'failed']),
  analysisError: z.string().nullable(),
  scores: scores.nullable(),
  cullState,
  cullReason: z.enum(CULL_REASONS).nullable(),
  cullScore: z.number(),
  userOverride: z.boolean(),
  burstId: id.nullable().describe('Shared by the near-identical frames of one burst'),
  currentEditId: id.nullable(),
  editError: z.string().nullable().describe('Why the last save, or the preset on arrival, failed'),
  hidden: z.boolean().describe('Kept, but not shown to guests'),
  deleted: z.boolean(),
  mergedInto: id.nullable().describe('The photo that its file joined, or its own id if withdrawn: drop it from lists'),
  thumbUrl: z.string().nullable(),
  previewUrl: z.string().nullable(),
});
export type Photo = z.infer<typeof photo>;

export const captureDetails = z.object({
  camera: z.string().nullable(),
  lens: z.string().nullable(),
  focalLength: z.number().nullable(),
  aperture: z.number().nullable(),
  exposureSeconds: z.number().nullable(),
  iso: z.number().nullable(),
  copyright: z.string().nullable(),
  artist: z.string().nullable(),
});
export type CaptureDetails = z.infer<typeof captureDetails>;

export const photoCounts = z.object({
  all: z.int(),
  kept: z.int(),
  rejected: z.int(),
  edited: z.int(),
  deleted: z.int(),
  uploaded: z.int(),
});

const eventCounts = photoCounts.extend({ live: z.int(), held: z.int(), finished: z.int(), toCheck: z.int() });
export type EventCounts = z.infer<typeof eventCounts>;

const photoVersion = z.object({
  sha256: z.string(),
  name: z.string(),
  role: fileRole,
  isShown: z.boolean(),
  addedAt: timestamp,
  thumbUrl: z.string().nullable(),
});
export type PhotoVersion = z.infer<typeof photoVersion>;

export const photoPatch = z
  .object({
    cullState: cullState.describe('`kept` and `rejected` override the verdict; `pending` clears the override'),
    hidden: z.boolean(),
    deleted: z.boolean(),
    released: z.boolean().describe('Lets guests see a photo that was held for review, or holds it again'),
  })
  .partial();
export type PhotoPatch = z.infer<typeof photoPatch>;

export const MAX_SELECTION = 20_000;
export const photoIds = z.array(id).min(1).max(MAX_SELECTION);

export const eventCamera = z.object({
  cameraId: z.string(),
  name: z.string(),
  photoCount: z.int(),
  firstCapturedAt: timestamp,
  offsetMs: z.int(),
});
export type EventCamera = z.infer<typeof eventCamera>;

const CENTURY_MS = 100 * 366 * 24 * 3600 * 1000;
const TOO_FAR = 'A clock can be corrected by up to 100 years.';
const clockOffset = z.int(TOO_FAR).min(-CENTURY_MS, TOO_FAR).max(CENTURY_MS, TOO_FAR);
const cursor = z.string().regex(/^\d{0,15}$/, 'The cursor is not one that this server gave.');

const restoredAt = timestamp
  .optional()
  .describe('When the event last came out of a backup. If it changes, or the cursor goes back, list everything afresh');

export const photoRoutes = {
  'GET /events/:id/photos': {
    summary: 'All that changed after the cursor, deletions included; everything without one',
    access: 'event',
    query: z.object({ since: cursor.optional(), limit: z.coerce.number().int().min(1).max(2000).default(2000) }),
    reply: z.object({ photos: z.array(photo), cursor: z.string(), hasMore: z.boolean(), restoredAt }),
  },
  'GET /events/:id/photos/newest': {
    summary: 'The first screenful of the stream, with the counts of the whole event',
    access: 'event',
    query: z.object({ limit: z.coerce.number().int().min(1).max(500).default(100) }),
    reply: z.object({ photos: z.array(photo), counts: eventCounts, cursor: z.string(), restoredAt }),
  },
  'PATCH /events/:id/photos': {
    summary: 'Change many photos at once. Past a few hundred it works in steps: after a failure, send it again',
    access: 'event',
    body: photoPatch.extend({ photoIds }),
    reply: z.object({ photos: z.array(photo) }),
  },
  'POST /events/:id/release': {
    summary: 'Release every kept photo that is held for review',
    access: 'event',
    reply: z.object({ photoIds: z.array(id) }),
  },
  'GET /events/:id/redo': {
    summary: 'How many photos an older release described or analysed. They are done again in the background',
    access: 'event',
    reply: z.object({ total: z.int(), left: z.int() }),
  },
  'GET /photos/:id/files': {
    summary: "The camera's picture and each finished version of it, newest first",
    access: 'photo',
    reply: z.object({ versions: z.array(photoVersion) }),
  },
  'PUT /photos/:id/shown': {
    summary: "Show one of the photo's versions",
    access: 'photo',
    body: z.object({ sha256 }),
    reply: photo,
  },
  'POST /photos/:id/place': {
    summary:
      'Make a photo a finished version of another, or with null a photo of its own. Replies with where it is now',
    access: 'photo',
    body: z.strictObject({
      shotId: id.nullable(),
      sha256: sha256.optional().describe('Moves only this finished version, to undo a wrong match'),
    }),
    reply: photo,
  },
  'GET /photos/:id': {
    summary: 'One photo, with its capture details and short-lived links to its files',
    access: 'photo',
    reply: photo.extend({
      details: captureDetails.nullable(),
      fullUrl: z.string().nullable().describe('What is shown now, at full size, if a browser can open it'),
      downloads: z.array(z.object({ name: z.string(), url: z.string() })),
    }),
  },
  'PATCH /photos/:id': { summary: 'Change one photo', access: 'photo', body: photoPatch, reply: photo },
  'GET /photos/:id/thumb': { summary: "The owner's thumbnail", access: 'photo', reply: 'bytes' },
  'GET /photos/:id/original': {
    summary: "The uploaded bytes: a pair's JPEG, or its RAW with `kind=raw`",
    access: 'photo',
    query: z.object({ kind: z.enum(FILE_KINDS).optional() }),
    reply: 'bytes',
  },
  'GET /events/:id/cameras': {
    summary: 'The cameras that shot this event',
    access: 'event',
    reply: z.object({ cameras: z.array(eventCamera) }),
  },
  'PUT /events/:id/clock-offset': {
    summary: "Correct one camera's clock, for its past and future photos",
    access: 'event',
    body: z.object({ cameraId: text('The camera', 1, 300), offsetMs: clockOffset }),
    reply: done,
  },
} as const satisfies RouteTable;
