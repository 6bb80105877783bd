import { z } from 'zod';
import { done, text } from '../fields';
import type { RouteTable } from '../route';

export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_SCREENSHOT_BYTES = 20 * 1024 * 1024;

export const feedback = z.object({ text: text('The message', 10, MAX_FEEDBACK_LENGTH) });

export const feedbackRoutes = {
  'POST /feedback': {
    summary: 'Write to the operator, with the field `text` and an optional file `screenshot`',
    access: 'user',
    body: 'multipart',
    reply: done,
  },
} as const satisfies RouteTable;
