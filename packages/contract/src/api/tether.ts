import { z } from 'zod';
import { done, id, text, timestamp } from '../fields';
import { MAX_GAP_SHOTS, MAX_GAPS } from '../gaps';
import type { RouteTable } from '../route';
import { BRANDS } from '../rules';

const sessionState = {
  id,
  state: z.enum(['idle', 'connecting', 'connected', 'lost', 'closed']),
  shotsReceived: z.int32().min(0),
  model: text('The model', 0, 255).nullable().default(null),
  battery: z.int().min(0).max(100).nullable().default(null),
};

const gap = z.object({
  count: z.int().min(1).max(MAX_GAP_SHOTS),
  next: z.object({ name: text('The file name', 1, 255), byteSize: z.int32().min(0) }),
});

export const tetherReport = z.object({
  ...sessionState,
  brand: z.enum(BRANDS),
  link: z.enum(['usb', 'wifi']),
  gaps: z
    .array(gap)
    .max(MAX_GAPS)
    .default([])
    .describe('Shots that the camera numbered and never sent: the `count` before the file that came `next`'),
});

export const tetherSession = z.object({
  ...sessionState,
  brand: z.enum(BRANDS).nullable().describe('Null for FTP'),
  link: z.enum(['usb', 'wifi', 'ftp']),
  shooter: z.string().nullable().describe("The name of the key that it uses. Null for the owner's own devices"),
  eventId: id,
  updatedAt: timestamp,
});
export type TetherSessionRecord = z.infer<typeof tetherSession>;

export const tetherRoutes = {
  'PUT /events/:id/tether': {
    summary: "Report a tether session's state. One that is not reported for 90 s counts as closed",
    access: 'event-shooter',
    body: tetherReport,
    reply: done,
  },
  'GET /events/:id/tether': {
    summary: "The event's latest tether sessions, newest first",
    access: 'event',
    reply: z.object({
      sessions: z.array(tetherSession),
      onCard: z
        .object({ count: z.int(), names: z.array(z.string()).describe('The first few') })
        .describe('Shots that a camera missed in a drop, and that have been neither imported nor dismissed'),
    }),
  },
  'DELETE /events/:id/tether/missed': {
    summary: 'Stop counting the shots that are known to be still on a card',
    access: 'event',
    reply: done,
  },
} as const satisfies RouteTable;
