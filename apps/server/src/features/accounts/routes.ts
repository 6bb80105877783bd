import type { Session } from '@gallery/contract';
import { isLoopback } from '@gallery/contract/loopback';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../../errors';
import type { Feature } from '../../feature';
import { bearerToken } from '../../http/guards';
import { defineJob, handle } from '../../jobs/definition';
import { accountTasks } from './admin';
import { deleteAccount, deleteAccountJob, finishDeletingAccount } from './deletion';
import { signInByEmail } from './email-sign-in';
import { invite } from './invitations';
import {
  changePassword,
  requestReset,
  resetEmailJob,
  resetPassword,
  sendResetEmail,
  userToReset,
} from './password-change';
import { createProviders } from './providers';
import { deleteExpiredInvitations, deleteSessionsIdleSince, updateUser } from './repository';
import { endSession, renewSession, SESSION_SECONDS, sessionIdOf, startSession } from './sessions';
import type { Caller } from './sign-up';
import { returnAddress, signInSocially } from './social-sign-in';
import type { UserRow } from './tables';
import { userView } from './view';

const COOKIE = 'gallery_refresh';
const COOKIE_OPTIONS = { path: '/auth', httpOnly: true, sameSite: 'strict', secure: 'auto' } as const;
const PROXY_HEADERS = ['forwarded', 'x-forwarded-for', 'x-real-ip'];
const SEE_OTHER = 303;

const forgetSessionsJob = defineJob('forget-sessions', { schedule: '23 3 * * *' });

const callerOf = ({ ip, headers, hostname }: FastifyRequest): Caller => ({
  ip,
  // A plain tunnel, such as `ssh -R`, adds no header, but its visitors name the far end as their host.
  isForwarded: !isLoopback(hostname) || PROXY_HEADERS.some((name) => name in headers),
});

function withCookie(reply: FastifyReply, session: Session): Session {
  reply
    .header('cache-control', 'no-store')
    .setCookie(COOKIE, session.refreshToken, { ...COOKIE_OPTIONS, maxAge: SESSION_SECONDS });
  return session;
}

/** Also empties the browser's cache of photos, which the page cannot do. */
function leave(reply: FastifyReply): { ok: true } {
  reply.clearCookie(COOKIE, COOKIE_OPTIONS).header('clear-site-data', '"cache"');
  return { ok: true };
}

export const accounts: Feature = {
  routes(route, context, app) {
    const { db, config } = context;
    const providers = createProviders(context);
    const enter = async (reply: FastifyReply, user: UserRow): Promise<Session> =>
      withCookie(reply, await startSession(context, user));

    // Any site can post a form here, so only the callback, which changes nothing, gets to read one.
    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (request, text: string, done) => {
        if (request.routeOptions.url === '/auth/callback') done(null, Object.fromEntries(new URLSearchParams(text)));
        else
          done(new Refusal('wrong-type', 'bad_request', 'Send JSON, with the header Content-Type: application/json.'));
      },
    );

    route('GET /auth/options', async () => ({
      providers: await providers.list(),
      canResetByEmail: Boolean(config.SMTP_URL),
    }));
    route('POST /auth/email', async ({ body, request, reply }) =>
      enter(reply, await signInByEmail(context, callerOf(request), body)),
    );
    route('POST /auth/social', async ({ body, request, reply }) =>
      enter(reply, await signInSocially(context, providers, callerOf(request), body)),
    );
    route('GET /auth/callback', async ({ query, reply }) => reply.redirect(returnAddress(query), SEE_OTHER));
    route('POST /auth/callback', async ({ body, reply }) => reply.redirect(returnAddress(body), SEE_OTHER));
    route('POST /auth/refresh', async ({ body, request, reply }) =>
      withCookie(reply, await renewSession(context, body.refreshToken ?? request.cookies[COOKIE])),
    );
    route('POST /auth/sign-out', async ({ body, request, reply }) => {
      await endSession(context, body.refreshToken ?? request.cookies[COOKIE]);
      return leave(reply);
    });
    route('POST /auth/forgot', async ({ body, request }) => {
      await requestReset(context, callerOf(request), body.email);
      return { ok: true };
    });
    route('POST /auth/reset/check', async ({ body }) => ({ ok: Boolean(await userToReset(context, body.token)) }));
    route('POST /auth/reset', async ({ body, reply }) =>
      enter(reply, await resetPassword(context, body.token, body.password)),
    );

    route('GET /me', ({ user }) => userView(context, user));
    route('PATCH /me', async ({ user, body }) => userView(context, await updateUser(db, user.id, body)));
    route('POST /me/password', async ({ user, body, request }) => {
      const keepSession = await sessionIdOf(context, bearerToken(request));
      return userView(context, await changePassword(context, callerOf(request), user, { ...body, keepSession }));
    });
    route('DELETE /me', async ({ user, reply }) => {
      await deleteAccount(context, user.id);
      return { ...leave(reply), invitation: await invite(db, user.email) };
    });
  },

  jobs: (context) => [
    handle(resetEmailJob, (payload) => sendResetEmail(context, payload)),
    handle(deleteAccountJob, ({ userId }) => finishDeletingAccount(context, userId)),
    handle(forgetSessionsJob, async () => {
      await deleteSessionsIdleSince(context.db, new Date(Date.now() - SESSION_SECONDS * 1000));
      await deleteExpiredInvitations(context.db);
    }),
  ],

  admin: accountTasks,
};
