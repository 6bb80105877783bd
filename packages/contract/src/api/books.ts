import { z } from 'zod';
import { id } from '../fields';
import type { RouteTable } from '../route';
import { MIN_PRINT_EDGE } from '../rules';
import { MAX_SELECTION, photoIds, type Photo } from './photos';

export const MAX_BOOK_PICKS = 1000;
export const MAX_SUBJECTS_TOGETHER = 20;
/** A subject with fewer kept photos than this is easy to leave out of a book. */
export const FEW_KEPT_PHOTOS = 3;

/** A size of 0 means that the file has not been read yet. */
export function isTooSmallForPrint({ width, height }: Pick<Photo, 'width' | 'height'>): boolean {
  return width > 0 && Math.max(width, height) < MIN_PRINT_EDGE;
}

const together = z
  .array(id)
  .max(MAX_SUBJECTS_TOGETHER, `Choose at most ${MAX_SUBJECTS_TOGETHER} people.`)
  .describe('Photos with all of these subjects in them; every photo of the event if empty');

export const bookPicks = z.object({
  photoIds: z.array(id).describe('In time order. Fewer than asked for when the rest repeat a pick or were removed.'),
});
export type BookPicks = z.infer<typeof bookPicks>;

export const bookPhotos = z.object({
  photoIds: z.array(id).describe('In time order, whatever their verdict'),
  aloneIds: z.array(id).describe('Those in which nobody else is prominent'),
  picks: bookPicks,
});
export type BookPhotos = z.infer<typeof bookPhotos>;

export const picksChange = z
  .object({
    reset: z.boolean().describe('First forget the picks, and what was added or removed by hand'),
    add: z.array(id).max(MAX_BOOK_PICKS).describe('These stay, whatever the count'),
    remove: z.array(id).max(MAX_SELECTION).describe('These are not suggested again'),
    count: z.int().min(0).max(MAX_BOOK_PICKS).describe('Then add the next best, or drop the weakest, to reach this'),
  })
  .partial();
export type PicksChange = z.infer<typeof picksChange>;

export const exportFormat = z
  .enum(['print', 'originals'])
  .describe('Full-size sRGB JPEGs with the current edit and no watermark, or the uploaded files, RAW included');
export type ExportFormat = z.infer<typeof exportFormat>;

export const exportScope = z.discriminatedUnion('of', [
  z.object({ of: z.literal('photos'), photoIds, title: z.string().max(500).optional().describe('Names the ZIP') }),
  z.object({
    of: z.literal('subjects'),
    subjectIds: z
      .array(id)
      .min(1)
      .max(MAX_SELECTION)
      .optional()
      .describe("Each one's kept photos in a folder. Without it, every subject that is not hidden."),
  }),
]);
export type ExportScope = z.infer<typeof exportScope>;

const leftOut = z.array(z.object({ name: z.string(), reason: z.string() }));

export const exportPlan = z.object({
  id,
  url: z.string().describe('The ZIP, made while it is downloaded'),
  fileName: z.string(),
  photoCount: z.int(),
  fileCount: z.int(),
  folderCount: z.int(),
  estimatedBytes: z.int(),
  tooSmallCount: z.int().describe('Photos too small for print; their file names say so'),
  leftOut: leftOut.describe('Files that cannot be exported, such as those still uploading'),
});
export type ExportPlan = z.infer<typeof exportPlan>;

export const exportProgress = z.object({
  state: z.enum(['waiting', 'running', 'done', 'interrupted']),
  done: z.int(),
  total: z.int(),
  missing: leftOut.describe('Files that failed while the ZIP was made. A note inside it names them too.'),
});
export type ExportProgress = z.infer<typeof exportProgress>;

export const bookRoutes = {
  'GET /events/:id/book': {
    summary: 'The photos of one subject, of several together or of the whole event, with the picks for a book',
    access: 'event',
    query: z.object({
      subjects: z
        .string()
        .refine((ids) => together.safeParse(ids.split(',').filter(Boolean)).success, 'These are not subject ids.')
        .default('')
        .describe('Subject ids, separated by commas'),
    }),
    reply: bookPhotos,
  },
  'PATCH /events/:id/book/picks': {
    summary: 'Pick the best N, spread over the day and free of near-duplicates, or adjust the picks',
    access: 'event',
    body: picksChange.extend({ subjectIds: together }),
    reply: bookPicks,
  },
  'POST /events/:id/exports': {
    summary: 'Plan a ZIP of a selection, or of subjects in folders',
    access: 'event',
    body: z.object({ scope: exportScope, format: exportFormat.default('print') }),
    reply: exportPlan,
  },
  'GET /events/:id/exports/:exportId': {
    summary: 'How far the download of a ZIP has come',
    access: 'event',
    reply: exportProgress,
  },
  'GET /exports/:exportId/zip': { summary: 'A planned ZIP, streamed', access: 'signed', reply: 'bytes' },
} as const satisfies RouteTable;
