import type { Session } from '@gallery/contract';
import type { FastifyReply } from 'fastify';
import type { Feature } from '../../feature';
import { signIn, signUp } from './service';
import { endSession, renewSession, SESSION_SECONDS, startSession } from './sessions';
import { userView } from './view';

const COOKIE = 'gallery_refresh';
const COOKIE_OPTIONS = { path: '/auth', httpOnly: true, sameSite: 'strict', secure: 'auto' } as const;

function withCookie(reply: FastifyReply, session: Session): Session {
  reply.setCookie(COOKIE, session.refreshToken, { ...COOKIE_OPTIONS, maxAge: SESSION_SECONDS });
  return session;
}

export const accounts: Feature = {
  routes(route, context) {
    route('POST /auth/email', async ({ body, reply }) => {
      const user = await (body.create ? signUp : signIn)(context.db, body.email, body.password);
      return withCookie(reply, await startSession(context, user));
    });
    route('POST /auth/refresh', async ({ body, request, reply }) =>
      withCookie(reply, await renewSession(context, body.refreshToken ?? request.cookies[COOKIE])),
    );
    route('POST /auth/sign-out', async ({ body, request, reply }) => {
      await endSession(context, body.refreshToken ?? request.cookies[COOKIE]);
      reply.clearCookie(COOKIE, COOKIE_OPTIONS);
      return { ok: true };
    });
    route('GET /me', ({ user }) => userView(context.db, user));
  },
};
