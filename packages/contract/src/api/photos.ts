import { z } from 'zod';
import { done, id, text, timestamp } from '../fields';
import type { RouteTable } from '../route';
import { CULL_REASONS, FILE_KINDS } from '../rules';

export const uploadState = z.enum(['queued', 'uploading', 'uploaded', 'failed']);
export type UploadState = z.infer<typeof uploadState>;

export const cullState = z.enum(['pending', 'kept', 'rejected']);
export type CullState = z.infer<typeof cullState>;

export const scores = z.object({ blink: z.number(), blur: z.number(), exposure: z.number() });
export type Scores = z.infer<typeof scores>;

export const photoFile = z.object({
  kind: z.enum(FILE_KINDS),
  name: z.string(),
  byteSize: z.int(),
  sha256: z.string(),
  uploadState,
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
  files: z.array(photoFile),
  analysis: z.enum(['pending', 'done', 'failed']),
  analysisError: z.string().nullable(),
  scores: scores.nullable(),
  cullState,
  cullReason: z.enum(CULL_REASONS).nullable(),
  cullScore: z.number(),
  userOverride: z.boolean(),
  burstId: id.nullable().describe('Shared by the near-identical frames of one burst'),
  currentEditId: id.nullable(),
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
export type PhotoCounts = z.infer<typeof photoCounts>;

export const photoPatch = z
  .object({
    cullState: cullState.describe('`kept` and `rejected` override the verdict; `pending` clears the override'),
    hidden: z.boolean(),
    deleted: z.boolean(),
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
    reply: z.object({ photos: z.array(photo), counts: photoCounts, cursor: z.string(), restoredAt }),
  },
  'PATCH /events/:id/photos': {
    summary: 'Change many photos at once. Past a few hundred it works in steps: after a failure, send it again',
    access: 'event',
    body: photoPatch.extend({ photoIds }),
    reply: z.object({ photos: z.array(photo) }),
  },
  'GET /photos/:id': {
    summary: 'One photo, with its capture details and short-lived links to its files',
    access: 'photo',
    reply: photo.extend({
      details: captureDetails.nullable(),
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
    body: z.object({ cameraId: text('The camera', 1, 300), offsetMs: z.int().min(-CENTURY_MS).max(CENTURY_MS) }),
    reply: done,
  },
} as const satisfies RouteTable;
