import { z } from 'zod';
import { done, id, text } from '../fields';
import type { RouteTable } from '../route';
import { photoIds } from './photos';

export const MAX_SUBJECT_NAME = 80;
const MAX_MERGED_AT_ONCE = 100;

/** A cluster of faces: one person of an event. */
export const subject = z.object({
  id,
  eventId: id,
  label: z.string().describe('The name, or "Subject N" without one'),
  name: z.string().nullable(),
  number: z.int().describe('Never changes, and is never given to anyone else'),
  photoIds: z.array(id).describe('In time order, whatever their verdict, without deleted photos'),
  keptCount: z.int(),
  hidden: z.boolean().describe('Find Me never returns this person, and their links do not work'),
  hiddenWith: id.nullable().describe('The hidden subject who this probably is, if the server hid it for that reason'),
  inBackground: z.boolean().describe('Seen once, and small in that photo'),
  coverPhotoId: id.nullable(),
  coverUrl: z.string().nullable().describe('A square crop of the chosen face, or else of the best one'),
  embeddingRef: z
    .string()
    .describe('The model whose face data is held; empty once that has been erased or has expired'),
});
export type Subject = z.infer<typeof subject>;

export const faceBox = z
  .object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() })
  .describe('From 0 to 1 across the upright, unedited photo');
export type FaceBox = z.infer<typeof faceBox>;

export const photoFace = z.object({
  id,
  photoId: id,
  box: faceBox.nullable().describe('Null where the person was added to a photo in which their face was not found'),
  cropUrl: z.string().nullable(),
  subject: subject.pick({ id: true, label: true, hidden: true }).nullable(),
  confirmed: z.boolean().describe('Placed by hand'),
});
export type PhotoFace = z.infer<typeof photoFace>;

export const subjectDetails = subject.extend({
  faces: z.array(photoFace).describe('One for each of `photoIds`'),
  lastMerged: z.array(subject.pick({ id: true, label: true })).describe('Those that `unmerge` would bring back'),
});
export type SubjectDetails = z.infer<typeof subjectDetails>;

export const subjectList = z.object({
  clusters: z.array(subject).describe('By number'),
  photosToIndex: z
    .int()
    .describe('Analysed photos whose faces are still to be indexed, as after an upgrade or switching matching on'),
});
export type SubjectList = z.infer<typeof subjectList>;

export const subjectName = text('The name', 0, MAX_SUBJECT_NAME);

export const subjectPatch = z
  .object({
    label: subjectName.nullable().describe('Null or empty goes back to "Subject N"'),
    ifLabel: z.string().describe('409 if the subject has been given another name than this meanwhile'),
    hidden: z.boolean().describe("Hiding ends the subject's links and remembered matches"),
    coverPhotoId: id.nullable().describe('Null goes back to the best face'),
  })
  .partial();
export type SubjectPatch = z.infer<typeof subjectPatch>;

export const mergeSuggestion = z.object({
  clusterIds: z.tuple([id, id]),
  similarity: z.number().describe('Of their faces alone'),
  likely: z.boolean().describe('Worth asking about, by faces, clothes and time'),
});
export type MergeSuggestion = z.infer<typeof mergeSuggestion>;

export const candidateFace = photoFace.extend({ bodyUrl: z.string().describe('A 3:4 crop of the head and chest') });
export type CandidateFace = z.infer<typeof candidateFace>;

const answeredFaces = z.array(id).max(MAX_MERGED_AT_ONCE).default([]);
export const faceAnswers = z.strictObject({ yes: answeredFaces, no: answeredFaces });
export type FaceAnswers = z.infer<typeof faceAnswers>;

export const linkChoice = z
  .enum(['keep', 'end'])
  .describe('The answer to 409 `link_in_doubt`: a link or match may belong to the person who leaves the subject');
export type LinkChoice = z.infer<typeof linkChoice>;
const links = linkChoice.optional();

const mergedSubjects = z.object({ clusterIds: z.array(id).min(1).max(MAX_MERGED_AT_ONCE) });

export const subjectRoutes = {
  'GET /events/:id/clusters': { summary: "The event's subjects", access: 'event', reply: subjectList },
  'POST /events/:id/clusters': {
    summary: 'Start a subject from a face that has none',
    access: 'event',
    body: z.object({ faceId: id, links }),
    reply: subjectDetails,
  },
  'GET /events/:id/clusters/:clusterId': {
    summary: 'One subject with its faces. After a merge, the reply is the subject that it joined.',
    access: 'event',
    reply: subjectDetails,
  },
  'PATCH /events/:id/clusters/:clusterId': {
    summary: 'Rename or hide a subject, or choose its cover. 409 once it has been merged into somebody else.',
    access: 'event',
    body: subjectPatch,
    reply: subjectDetails,
  },
  'DELETE /events/:id/clusters/:clusterId': {
    summary:
      "Erase this person's face data and name for good. The photos stay, and the person is left out of later ones too.",
    access: 'event',
    reply: done,
  },
  'POST /events/:id/clusters/:clusterId/merge': {
    summary: 'Merge others into this subject. 409 if two of them are in one photo. Hidden if any of them was.',
    access: 'event',
    body: mergedSubjects,
    reply: subjectDetails,
  },
  'POST /events/:id/clusters/:clusterId/unmerge': {
    summary:
      'Undo the latest merge into this subject, given its body. Earlier links show their own subjects again; links made since end. 409 once the subject has been split.',
    access: 'event',
    body: mergedSubjects,
    reply: subjectDetails,
  },
  'POST /events/:id/clusters/:clusterId/split': {
    summary: "Move these photos to a new subject, which is the reply. This subject's links end.",
    access: 'event',
    body: z.object({ photoIds }),
    reply: subjectDetails,
  },
  'POST /events/:id/clusters/:clusterId/remove': {
    summary:
      'Not this person: take these photos out, and never put them back unasked. Adding them all again restores links that this ended.',
    access: 'event',
    body: z.object({ photoIds, links }),
    reply: subjectDetails,
  },
  'POST /events/:id/clusters/:clusterId/add': {
    summary: 'Add a missed face, or move it here from another subject. Without `faceId`, add just the photo.',
    access: 'event',
    body: z.object({ photoId: id, faceId: id.optional(), links }),
    reply: subjectDetails,
  },
  'GET /events/:id/clusters/:clusterId/candidates': {
    summary: '"Is this Ana?": unplaced faces and stray subjects that may be this person, likeliest first',
    access: 'event',
    reply: z.object({ faces: z.array(candidateFace) }),
  },
  'POST /events/:id/clusters/:clusterId/answers': {
    summary: 'Say which faces are this person and which are not. The next candidates follow from it.',
    access: 'event',
    body: faceAnswers,
    reply: subjectDetails,
  },
  'GET /events/:id/merge-suggestions': {
    summary: '"Same person?": pairs of subjects that look alike, likeliest first',
    access: 'event',
    query: z.object({
      clusterId: id
        .optional()
        .describe(
          'Only pairs with this subject, which then comes first. Fainter likenesses, mostly of strangers, are included.',
        ),
    }),
    reply: z.object({ suggestions: z.array(mergeSuggestion) }),
  },
  'POST /events/:id/merge-suggestions/dismiss': {
    summary: 'These two are different people: never suggest or merge them again',
    access: 'event',
    body: mergeSuggestion.pick({ clusterIds: true }),
    reply: done,
  },
  'GET /photos/:id/faces': {
    summary: 'The faces and people of a photo, from left to right',
    access: 'photo',
    reply: z.object({ faces: z.array(photoFace) }),
  },
  'GET /faces/:faceId/crop': {
    summary: 'A JPEG of one face',
    access: 'signed',
    query: z.object({ framing: z.literal('body').optional() }),
    reply: 'bytes',
  },
} as const satisfies RouteTable;
