import { z } from 'zod';
import { done, id, text } from '../fields';
import type { RouteTable } from '../route';
import { MIN_PRINT_EDGE } from '../rules';
import { MAX_SELECTION, photoIds, type Photo } from './photos';

export const MAX_BOOK_PICKS = 1000;
export const MAX_SUBJECTS_TOGETHER = 20;
export const MAX_BOOK_NAME = 80;
export const MAX_PASTED_CHARACTERS = 200_000;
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
  photoIds: z
    .array(id)
    .describe('In the book’s order. Fewer than asked for when the rest repeat a pick or were removed.'),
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
    includeHidden: z.boolean().describe('Also suggest photos that are hidden, or that show a hidden or erased person'),
  })
  .partial();
export type PicksChange = z.infer<typeof picksChange>;

export const bookName = text('The name', 1, MAX_BOOK_NAME);

export const book = z.object({
  id,
  name: z.string().describe('Its own, or else that of its people'),
  subjectIds: z.array(id).describe('Whose photos it is picked from; empty for the whole event'),
  clientLinkId: id.nullable().describe('The client whose picks started it'),
  photoIds: z.array(id).describe('Its picks, in its order'),
  setAside: z
    .array(z.object({ photoId: id, name: z.string(), reason: z.enum(['not-kept', 'deleted']) }))
    .describe('Picks that return to their place once they are kept again'),
});
export type Book = z.infer<typeof book>;

export const bookDetails = book.extend({
  choiceIds: z.array(id).nullable().describe('The photos of its people, whatever their verdict; null for all'),
  aloneIds: z.array(id).describe('Those in which nobody else is prominent'),
  withheldIds: z.array(id).describe('Photos that are suggested only with `includeHidden`'),
  lockedIds: z.array(id).describe("The client's picks"),
  notes: z.array(z.object({ photoId: id, note: z.string() })).describe("The client's notes"),
  isArranged: z.boolean().describe('Put in order by hand, and not by time'),
});
export type BookDetails = z.infer<typeof bookDetails>;

export const bookChange = picksChange
  .extend({
    name: bookName,
    subjectIds: together,
    names: text('The list', 0, MAX_PASTED_CHARACTERS).describe(
      'File names to add, with any separator, case or extension',
    ),
    unlock: z.boolean().describe("Lets `remove` take out a client's pick"),
    swap: z
      .object({ out: id, in: id.optional() })
      .describe('Without `in`, the next best; if there is none, `out` stays'),
    order: z
      .array(id)
      .max(MAX_SELECTION)
      .nullable()
      .describe('These change places among themselves. Null is time order.'),
  })
  .partial();
export type BookChange = z.infer<typeof bookChange>;

export const unmatchedName = z.object({ name: z.string(), reason: z.enum(['unknown', 'several', 'not-kept']) });
export type UnmatchedName = z.infer<typeof unmatchedName>;

export const changedBook = bookDetails.extend({ swappedIn: id.nullable(), unmatched: z.array(unmatchedName) });
export type ChangedBook = z.infer<typeof changedBook>;

export const exportFormat = z
  .enum(['print', 'originals'])
  .describe('Full-size sRGB JPEGs with the current edit and no watermark, or the uploaded files, RAW included');
export type ExportFormat = z.infer<typeof exportFormat>;

const anyScope = z.object({
  includeHidden: z.boolean().optional().describe('Also photos that are hidden from guests'),
});

export const exportScope = z.discriminatedUnion('of', [
  anyScope.extend({ of: z.literal('book'), bookId: id }),
  anyScope.extend({
    of: z.literal('photos'),
    photoIds,
    title: z.string().max(500).optional().describe('Names the ZIP'),
  }),
  anyScope.extend({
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
  hiddenCount: z.int().describe('Photos that are hidden from guests, and so left out without `includeHidden`'),
  leftOut: leftOut.describe('Files that cannot be exported, such as those that still wait for their original'),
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
  'GET /events/:id/books': {
    summary: "The event's books, oldest first, with one for each client who has sent picks",
    access: 'event',
    reply: z.object({ books: z.array(book) }),
  },
  'POST /events/:id/books': {
    summary: 'Start a book. Without a name, the reply is the book that these people have already, if any.',
    access: 'event',
    body: z.strictObject({ name: bookName.optional(), subjectIds: together.default([]) }),
    reply: bookDetails,
  },
  'GET /events/:id/books/:bookId': { summary: 'One book', access: 'event', reply: bookDetails },
  'PATCH /events/:id/books/:bookId': {
    summary: 'Rename a book, or pick, swap and arrange its photos',
    access: 'event',
    body: bookChange,
    reply: changedBook,
  },
  'DELETE /events/:id/books/:bookId': { summary: 'Delete a book. Its photos stay.', access: 'event', reply: done },
  'GET /events/:id/clusters/:clusterId/best-photos': {
    summary: "A subject's kept photos, the best of them first",
    access: 'event',
    reply: z.object({ photoIds: z.array(id) }),
  },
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
    summary: 'Plan a ZIP of a book, of a selection, or of subjects in folders',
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
