import { createHash, randomBytes } from 'node:crypto';
import type { Session } from '@gallery/contract';
import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { deleteSession, findSessionUser, insertSession, rotateSession } from './repository';
import type { UserRow } from './tables';
import { userView } from './view';

type Deps = Pick<Context, 'db' | 'signer'>;

const TOKEN_SECONDS = 15 * 60;
export const SESSION_SECONDS = 90 * 24 * 3600;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');
const newRefreshToken = (): string => randomBytes(32).toString('base64url');
const nextExpiry = (): Date => new Date(Date.now() + SESSION_SECONDS * 1000);
const signedOut = (): HttpError => new HttpError(401, 'unauthorized', 'Sign in again.');

/** Looks the session up each time, so that signing out or deleting the account takes effect at once. */
export async function authenticate({ db, signer }: Deps, token: string | undefined): Promise<UserRow> {
  const claims = await signer.readToken<{ sid: string }>('user', token);
  const user = claims && (await findSessionUser(db, claims.sid));
  if (!user) throw signedOut();
  return user;
}

async function sessionView(deps: Deps, sid: string, refreshToken: string): Promise<Session> {
  const token = await deps.signer.issueToken('user', { sid }, TOKEN_SECONDS);
  return { token, refreshToken, user: await userView(deps.db, await authenticate(deps, token)) };
}

export async function startSession(deps: Deps, user: UserRow): Promise<Session> {
  const refreshToken = newRefreshToken();
  const { id } = await insertSession(deps.db, user.id, hashOf(refreshToken), nextExpiry());
  return sessionView(deps, id, refreshToken);
}

export async function renewSession(deps: Deps, oldToken = ''): Promise<Session> {
  const refreshToken = newRefreshToken();
  const session = await rotateSession(deps.db, hashOf(oldToken), hashOf(refreshToken), nextExpiry());
  if (!session) throw signedOut();
  return sessionView(deps, session.id, refreshToken);
}

export function endSession({ db }: Deps, refreshToken = ''): Promise<void> {
  return deleteSession(db, hashOf(refreshToken));
}
