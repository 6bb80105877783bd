import { z } from 'zod';
import type { RouteTable } from '../route';
import { user } from './accounts';

const provider = z.enum(['local']);

export const offer = z.object({
  provider: provider.nullable().describe('Null where this server sells nothing and its operator grants Premium'),
  periodDays: z.int(),
});
export type Offer = z.infer<typeof offer>;

export const billingRoutes = {
  'GET /billing/offer': { summary: 'How Premium can be had on this server', access: 'user', reply: offer },
  'POST /billing/purchase': {
    summary: 'Start or renew Premium. 403 unless the server runs with that provider',
    access: 'user',
    body: z.object({ provider }),
    reply: user,
  },
} as const satisfies RouteTable;
