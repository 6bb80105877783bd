import { z } from 'zod';

export const id = z.guid().toLowerCase();
export const timestamp = z.iso.datetime({ offset: true });
export const done = z.object({ ok: z.boolean() });
export const apiError = z.object({ code: z.string(), message: z.string() });

/** Text that a person typed. PostgreSQL can store neither NUL nor half of a surrogate pair. */
export function text(label: string, min: number, max: number): z.ZodString {
  return z
    .string({ error: `${label} is required.` })
    .trim()
    .min(min, min === 1 ? `${label} is required.` : `${label} needs at least ${min} characters.`)
    .max(max, `${label} can have at most ${max} characters.`)
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value), `${label} has a character that cannot be stored.`);
}
