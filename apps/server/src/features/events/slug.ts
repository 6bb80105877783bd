import { randomBytes } from 'node:crypto';

/** 96 random bits: the slug is all that guards a gallery without a password. */
export const newSlug = (): string => randomBytes(12).toString('hex');
