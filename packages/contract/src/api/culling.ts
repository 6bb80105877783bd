import { z } from 'zod';
import { id } from '../fields';
import type { RouteTable } from '../route';
import { CULL_REASONS } from '../rules';
import { sensitivity } from './events';
import { jobStarted } from './jobs';
import { photo } from './photos';

const region = z
  .object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() })
  .describe('From 0 to 1 across the upright photo');

export const judgedFace = z.object({
  box: region,
  eyeBand: region.optional(),
  focus: z.enum(['sharp', 'soft']).optional().describe("Of the eyes at 100%, once the camera's own file is there"),
  eyes: z.enum(['open', 'closed', 'unclear']),
  closure: z.number().nullable().optional().describe('From 0 for open eyes to 1; null where they cannot be seen'),
  blink: z.number().optional().describe('What that counts for, from this frame alone'),
  allowance: z
    .enum(['laugh', 'kiss', 'glance', 'pose', 'group'])
    .nullable()
    .describe('Why these closed eyes reject the photo on High alone'),
});
export type JudgedFace = z.infer<typeof judgedFace>;

/** What the scores were measured on. */
export const cullEvidence = z.object({
  faces: z.array(judgedFace).describe('The main faces; without any, blur and exposure judge the scene'),
  exposure: z.enum(['dark', 'bright']).describe('The side to which the exposure leans'),
});
export type CullEvidence = z.infer<typeof cullEvidence>;

const tally = z.object({ kept: z.int(), rejected: z.int() });

export const cullSummary = tally.extend({
  reasons: z.record(z.enum(CULL_REASONS), z.int()).describe('Rejected by culling, not by an override'),
  overrides: tally,
  unculled: z.int().describe('Uploaded and waiting for a verdict, those being analysed included'),
  analysing: z.int(),
  unreadable: z.int().describe('Without a verdict because their analysis failed'),
  levels: z.record(sensitivity, tally).describe('What a re-run would leave of the analysed photos'),
  run: z.object({ jobId: id, done: z.int(), total: z.int() }).nullable().describe('The run that is under way'),
});
export type CullSummary = z.infer<typeof cullSummary>;

export const cullRequest = z.object({ sensitivity, scope: z.enum(['all', 'unculled']).default('all') });
export type CullRequest = z.infer<typeof cullRequest>;

export const photoVerdict = z.object({
  sensitivity: sensitivity.describe("The level that decided it, or the event's while it is unculled"),
  spared: z.boolean().describe('Kept although its focus missed, because guests already had it'),
  evidence: cullEvidence.nullable(),
  burst: z.array(photo.extend({ evidence: cullEvidence, picked: z.boolean() })),
});
export type PhotoVerdict = z.infer<typeof photoVerdict>;

const sidecarMarks = z.object({ rating: z.int(), label: z.string(), rejectFlag: z.boolean() });
export type SidecarMarks = z.infer<typeof sidecarMarks>;

const markedPhoto = z.object({
  name: z.string(),
  files: z.array(z.object({ name: z.string(), byteSize: z.int() })),
  marks: sidecarMarks.nullable().describe('Null for a photo that is deleted or has no verdict'),
});
export type MarkedPhoto = z.infer<typeof markedPhoto>;

export const cullingRoutes = {
  'POST /events/:id/cull': {
    summary: "Set the event's sensitivity and decide its photos again, leaving overrides alone",
    access: 'event',
    body: cullRequest,
    reply: jobStarted,
  },
  'GET /events/:id/culling': {
    summary: 'Verdicts by reason, and what each sensitivity would keep',
    access: 'event',
    reply: cullSummary,
  },
  'GET /photos/:id/verdict': {
    summary: "What a photo's verdict rests on, with the frames of its burst in capture order",
    access: 'photo',
    reply: photoVerdict,
  },
  'POST /photos/:id/pick': {
    summary: 'Keep this frame in place of the one that culling chose for its burst',
    access: 'photo',
    reply: photoVerdict,
  },
  'GET /events/:id/culling/export': {
    summary: 'The verdicts, for Lightroom or Capture One',
    access: 'event',
    reply: z.object({
      names: z.array(z.string()).describe("The kept photos' file names, in capture order"),
      repeated: z.array(z.string()).describe('Names, without extension, that several photos carry'),
      photos: z.array(markedPhoto),
      sidecarsUrl: z.string(),
    }),
  },
  'GET /sidecars/:eventId': { summary: 'A ZIP of new XMP sidecars with ratings', access: 'signed', reply: 'bytes' },
} as const satisfies RouteTable;
