import { z } from 'zod';
import { done } from '../fields';
import type { RouteTable } from '../route';

export const systemRoutes = {
  'GET /health': { summary: 'Answers 200 once uploads can be analysed', access: 'public', reply: done },
  'GET /media': {
    summary: "A stored file, by a link that the server gave to the file's owner",
    access: 'signed',
    query: z.object({ key: z.string().regex(/^(events|users)(\/[\w.-]{1,200})+$/), name: z.string().optional() }),
    reply: 'bytes',
  },
} as const satisfies RouteTable;
