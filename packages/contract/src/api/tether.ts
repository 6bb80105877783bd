import { z } from 'zod';
import { done, id, text, timestamp } from '../fields';
import type { RouteTable } from '../route';
import { BRANDS } from '../rules';

export const tetherReport = z.object({
  id,
  brand: z.enum(BRANDS),
  link: z.enum(['usb', 'wifi']),
  state: z.enum(['idle', 'connecting', 'connected', 'lost', 'closed']),
  shotsReceived: z.int32().min(0),
  model: text('The model', 0, 255).nullable().default(null),
  battery: z.int().min(0).max(100).nullable().default(null),
});
export type TetherReport = z.infer<typeof tetherReport>;

export const tetherSession = tetherReport.extend({ eventId: id, updatedAt: timestamp });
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
    reply: z.object({ sessions: z.array(tetherSession) }),
  },
} as const satisfies RouteTable;
