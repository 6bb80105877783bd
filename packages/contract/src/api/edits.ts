import { z } from 'zod';
import { done, id, text, timestamp } from '../fields';
import { PREMIUM_EDIT_SETTINGS } from '../plans';
import type { RouteTable } from '../route';
import { jobStarted } from './jobs';
import { photo } from './photos';

export const EDIT_SLIDERS = {
  smooth: { label: 'Skin smoothing', min: 0, max: 100, step: 1 },
  wrinkle: { label: 'Wrinkle removal', min: 0, max: 100, step: 1 },
  temp: { label: 'Temperature', min: -100, max: 100, step: 1 },
  tint: { label: 'Tint', min: -100, max: 100, step: 1 },
  exposure: { label: 'Exposure', min: -2, max: 2, step: 0.05 },
  contrast: { label: 'Contrast', min: -100, max: 100, step: 1 },
} as const;
export type EditSlider = keyof typeof EDIT_SLIDERS;

function slider(name: EditSlider): z.ZodDefault<z.ZodNumber> {
  const { label, min, max } = EDIT_SLIDERS[name];
  const message = `${label} must be a number from ${min} to ${max}.`;
  return z.number(message).min(min, message).max(max, message).default(0);
}

/** Strict, so that a misspelt setting is an error and not an edit that does nothing. */
export const editParams = z.strictObject({
  smooth: slider('smooth'),
  wrinkle: slider('wrinkle'),
  temp: slider('temp').describe('Positive is warmer'),
  tint: slider('tint').describe('Positive is more magenta, negative more green'),
  exposure: slider('exposure').describe('In stops'),
  contrast: slider('contrast'),
  bgClean: z.boolean('Background cleanup must be true or false.').default(false),
});
export type EditParams = z.infer<typeof editParams>;

export const NEUTRAL_EDIT: EditParams = {
  smooth: 0,
  wrinkle: 0,
  temp: 0,
  tint: 0,
  exposure: 0,
  contrast: 0,
  bgClean: false,
};

export function sameEdit(a: EditParams, b: EditParams): boolean {
  return (Object.keys(NEUTRAL_EDIT) as (keyof EditParams)[]).every((setting) => a[setting] === b[setting]);
}

const skipped = z.array(z.enum(PREMIUM_EDIT_SETTINGS)).describe('Asked for, but left out because Premium has ended');
const notes = z.array(z.string()).describe('Says which steps did nothing, and why');

export const edit = z.object({
  id,
  photoId: id,
  params: editParams.describe('The settings that were applied'),
  outputKey: z.string(),
  state: z.enum(['pending', 'done', 'failed']),
  error: z.string().nullable(),
  becomesCurrent: z.boolean().describe('False once a later save or revert has taken its place'),
  skipped,
  notes,
  jobId: id,
  thumbUrl: z.string().nullable(),
  createdAt: timestamp,
});
export type Edit = z.infer<typeof edit>;

/** The `code` of the 409 for a preview that a newer request has made needless. */
export const PREVIEW_REPLACED = 'preview_replaced';

export const editPreview = z.object({
  image: z.string().describe('A JPEG, as a data URL'),
  width: z.int(),
  height: z.int(),
  skipped,
  notes,
});
export type EditPreview = z.infer<typeof editPreview>;

export const MAX_PRESETS = 200;
export const presetNaming = z.object({ name: text('The name', 1, 60) });

export const preset = z.object({
  id,
  ownerId: z.string().nullable().describe('Null for a built-in preset, which cannot be changed'),
  name: z.string(),
  params: editParams,
});
export type Preset = z.infer<typeof preset>;

export const batchScope = z.enum(['kept', 'all']);
export type BatchScope = z.infer<typeof batchScope>;

export const newBatch = z
  .strictObject({
    params: editParams.optional(),
    presetId: id.optional(),
    scope: batchScope,
    includeHandEdited: z.boolean().optional().describe('Also replace versions that were saved in the Editor'),
    includeFinished: z.boolean().optional().describe('Also retouch photos that were finished in another program'),
  })
  .refine(({ params, presetId }) => !params !== !presetId, 'Give either params or presetId.');
export type NewBatch = z.infer<typeof newBatch>;

/** The photos that a batch leaves as they are, unless it is asked for them. */
export const ownWork = z.object({ handEdited: z.int(), finished: z.int() });
export type OwnWork = z.infer<typeof ownWork>;

export const batch = z.object({
  jobId: id,
  presetName: z.string().nullable(),
  scope: batchScope,
  skipped,
  ending: z.enum(['stopped', 'undone']).nullable().describe('Null for one that was left to run'),
  leftAlone: ownWork,
  untouched: z.int().describe('Skipped, because the settings could do nothing to them'),
  withoutFace: z.int().describe('Retouched photos in which the portrait steps found nobody to work on'),
  withoutCleanup: z.int().describe('Retouched photos whose background could not be cleaned safely'),
  createdAt: timestamp,
});
export type Batch = z.infer<typeof batch>;

export const editRoutes = {
  'POST /edits': {
    summary: 'Render a new version from the original. 402 where the plan forbids a setting',
    access: 'user',
    body: z.object({ photoId: id, params: editParams }),
    reply: z.object({ edit, jobId: id }),
  },
  'GET /photos/:id/edits': {
    summary: 'The versions of the picture that a photo shows, newest first',
    access: 'photo',
    reply: z.object({
      edits: z.array(edit),
      currentEditId: id.nullable(),
      editError: z.string().nullable(),
      cameraFileName: z.string(),
      originalThumbUrl: z.string().nullable(),
    }),
  },
  'POST /photos/:id/edit-preview': {
    summary:
      'Try settings on a smaller copy, or at full size. Nothing is saved. 409 when a newer request has replaced this one',
    access: 'photo',
    body: z.strictObject({ params: editParams, fullSize: z.boolean().optional() }),
    reply: editPreview,
  },
  'POST /photos/:id/revert': {
    summary: 'Show an earlier version again, or the original with null',
    access: 'photo',
    body: z.object({ editId: id.nullable() }),
    reply: photo,
  },
  'GET /presets': {
    summary: "The built-in presets, then the account's own",
    access: 'user',
    reply: z.object({ presets: z.array(preset) }),
  },
  'POST /presets': {
    summary: 'Save settings under a name',
    access: 'user',
    body: presetNaming.extend({ params: editParams }),
    reply: preset,
  },
  'PATCH /presets/:id': {
    summary: 'Rename a preset',
    access: 'user',
    body: presetNaming,
    reply: preset,
  },
  'DELETE /presets/:id': { summary: 'Delete a preset', access: 'user', reply: done },
  'POST /events/:id/batch': {
    summary: 'Give every photo in the scope a new version',
    access: 'event',
    body: newBatch,
    reply: jobStarted.extend({ skipped, leftAlone: ownWork }),
  },
  'GET /events/:id/batch': {
    summary: "The event's latest batch, and what a new one would leave alone",
    access: 'event',
    reply: z.object({ batch: batch.nullable(), ownWork: z.record(batchScope, ownWork) }),
  },
  'POST /jobs/:id/retry': {
    summary: 'Try the failed photos of a batch or an edit again, as the same job',
    access: 'user',
    reply: jobStarted,
  },
  'POST /jobs/:id/stop': {
    summary: 'Stop a batch. Photos that it has finished keep their version',
    access: 'user',
    reply: done,
  },
  'POST /jobs/:id/undo': {
    summary: 'Stop a batch, and give each photo that still shows its version the one from before',
    access: 'user',
    reply: done,
  },
} as const satisfies RouteTable;
