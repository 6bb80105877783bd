import isEmail from 'validator/lib/isEmail.js';
import { z } from 'zod';
import { done, text, timestamp } from '../fields';
import type { RouteTable } from '../route';

export const user = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  plan: z.enum(['free', 'premium']),
  premiumUntil: timestamp.nullable(),
  storageBytes: z.int(),
  storageLimitBytes: z.int().nullable(),
  hasPassword: z.boolean(),
  createdAt: timestamp,
});
export type User = z.infer<typeof user>;

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(254)
  .refine(
    // The library throws on half of a surrogate pair.
    (typed) => !/[\p{Cc}\p{Cs}]/u.test(typed) && isEmail(typed),
    'Enter an email address.',
  );
export const accountPassword = z
  .string()
  .max(200, 'Use at most 200 characters.')
  .refine((typed) => typed.trim().length >= 8, 'Use at least 8 characters.');
const invitation = z.string().trim().max(100).optional().describe('What follows the # in an invitation link');

/** A short password is a wrong one when signing in, and is refused with the rule when signing up. */
export const emailSignIn = z
  .object({ email, password: z.string().min(1, 'Enter your password.'), create: z.boolean().optional(), invitation })
  .superRefine(({ password, create }, context) => {
    const issue = accountPassword.safeParse(password).error?.issues[0];
    if (issue && (create || issue.code === 'too_big'))
      context.addIssue({ code: 'custom', path: ['password'], message: issue.message });
  });
export type EmailSignIn = z.infer<typeof emailSignIn>;

export const session = z.object({ token: z.string(), refreshToken: z.string(), user });
export type Session = z.infer<typeof session>;

/** A browser leaves the token out: its HttpOnly cookie carries it. */
const refreshBody = z.object({ refreshToken: z.string().max(1000).optional() });

const socialProvider = z.object({
  id: z.string(),
  name: z.string(),
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  redirectUri: z.string(),
  scopes: z.array(z.string()),
  extraParams: z.record(z.string(), z.string()),
});
export type SocialProvider = z.infer<typeof socialProvider>;

const signInOptions = z.object({ providers: z.array(socialProvider), canResetByEmail: z.boolean() });
export type SignInOptions = z.infer<typeof signInOptions>;

const socialSignIn = z.object({
  provider: z.string().max(40),
  code: z.string().min(1).max(4000),
  codeVerifier: z.string().min(43).max(128).describe("The request's nonce must have been this verifier's challenge"),
  iss: z.string().max(500).optional(),
  invitation,
});
export type SocialSignIn = z.infer<typeof socialSignIn>;

/** The phone app's link scheme. A sign-in whose `state` starts with it returns to the phone, any other to the web app. */
export const APP_SCHEME = 'tetheredgallery';

const answerField = z.string().max(4000).optional();
const providerAnswer = z.object({ state: answerField, code: answerField, error: answerField, iss: answerField });
export type ProviderAnswer = z.infer<typeof providerAnswer>;

export const profile = z.object({ displayName: text('The name', 1, 80) });
export const passwordChange = z.object({ currentPassword: z.string().max(200).optional(), password: accountPassword });
export const resetRequest = z.object({ email });
export const passwordReset = z.object({ token: z.string().max(1000), password: accountPassword });

export const accountRoutes = {
  'GET /auth/options': { summary: 'The ways to sign in here', access: 'public', reply: signInOptions },
  'POST /auth/email': { summary: 'Sign in, or sign up', access: 'public', body: emailSignIn, reply: session },
  'POST /auth/social': { summary: "Exchange a provider's code", access: 'public', body: socialSignIn, reply: session },
  'GET /auth/callback': {
    summary: "Pass a provider's answer on to the app",
    access: 'public',
    query: providerAnswer,
    reply: 'bytes',
  },
  'POST /auth/callback': {
    summary: "Pass a provider's posted form on to the app",
    access: 'public',
    body: providerAnswer,
    reply: 'bytes',
  },
  'POST /auth/refresh': { summary: 'Renew a session', access: 'public', body: refreshBody, reply: session },
  'POST /auth/sign-out': { summary: 'End a session', access: 'public', body: refreshBody, reply: done },
  'POST /auth/forgot': {
    summary: 'Email a link that resets a password',
    access: 'public',
    body: resetRequest,
    reply: done,
  },
  'POST /auth/reset': {
    summary: 'Set a password by an emailed link',
    access: 'public',
    body: passwordReset,
    reply: session,
  },
  'POST /auth/reset/check': {
    summary: 'Refuse a reset link that no longer works',
    access: 'public',
    body: passwordReset.pick({ token: true }),
    reply: done,
  },
  'GET /me': { summary: 'The signed-in account', access: 'user', reply: user },
  'PATCH /me': { summary: 'Change the profile', access: 'user', body: profile, reply: user },
  'POST /me/password': {
    summary: 'Change the password and sign out other devices',
    access: 'user',
    body: passwordChange,
    reply: user,
  },
  'DELETE /me': {
    summary: 'Delete the account and all that it holds',
    access: 'user',
    reply: done.extend({ invitation: z.string().describe('Lets the same address open a new account') }),
  },
} as const satisfies RouteTable;
