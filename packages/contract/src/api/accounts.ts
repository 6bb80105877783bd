import { z } from 'zod';
import { done, timestamp } from '../fields';
import type { RouteTable } from '../route';

export const user = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  plan: z.enum(['free', 'premium']),
  premiumUntil: timestamp.nullable(),
  storageBytes: z.int(),
  createdAt: timestamp,
});
export type User = z.infer<typeof user>;

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email('Enter an email address.'));
export const accountPassword = z.string().min(8, 'Use at least 8 characters.').max(200, 'Use at most 200 characters.');

export const emailSignIn = z.object({ email, password: accountPassword, create: z.boolean().optional() });

export const session = z.object({ token: z.string(), refreshToken: z.string(), user });
export type Session = z.infer<typeof session>;

/** A browser leaves the token out: its HttpOnly cookie carries it. */
const refreshBody = z.object({ refreshToken: z.string().max(200).optional() });

export const accountRoutes = {
  'POST /auth/email': { summary: 'Sign in, or sign up', access: 'public', body: emailSignIn, reply: session },
  'POST /auth/refresh': { summary: 'Renew a session', access: 'public', body: refreshBody, reply: session },
  'POST /auth/sign-out': { summary: 'End a session', access: 'public', body: refreshBody, reply: done },
  'GET /me': { summary: 'The signed-in account', access: 'user', reply: user },
} as const satisfies RouteTable;
