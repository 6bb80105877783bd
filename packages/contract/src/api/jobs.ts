import { z } from 'zod';
import { id } from '../fields';
import type { RouteTable } from '../route';

export const jobProgress = z.object({
  state: z.enum(['running', 'done']),
  total: z.int(),
  done: z.int(),
  failures: z.array(z.object({ photoId: id, message: z.string() })),
});
export type JobProgress = z.infer<typeof jobProgress>;

export const jobStarted = z.object({ jobId: id });

export const jobRoutes = {
  'GET /jobs/:id': { summary: 'Progress of a culling run, an edit or a batch', access: 'user', reply: jobProgress },
} as const satisfies RouteTable;
