import type { Session } from '@gallery/contract';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import {
  advanceSession,
  deleteSession,
  findSession,
  findSessionUser,
  findUser,
  insertSession,
  markReceived,
} from './repository';
import type { SessionRow, UserRow } from './tables';
import { userView } from './view';

type Deps = Pick<Context, 'db' | 'signer'>;
type ViewDeps = Deps & Pick<Context, 'config'>;
interface Claims {
  sid: string;
  uid?: string;
  generation: number;
}

const TOKEN_SECONDS = 15 * 60;
export const SESSION_SECONDS = 90 * 24 * 3600;
/** Two tabs of one browser can send the same cookie at nearly the same time. */
const RACE_MS = 30_000;

const signedOut = (): Refusal => new Refusal('unauthenticated', 'unauthorized', 'Sign in again.');

/** Looks the session up each time, so that signing out or deleting the account takes effect at once. */
export async function authenticate({ db, signer }: Deps, token: string | undefined): Promise<UserRow> {
  const claims = await signer.readToken<Claims>('user', token);
  const user = claims && (await findSessionUser(db, claims.sid));
  if (!user) throw signedOut();
  if (!user.received) await markReceived(db, claims.sid, claims.generation);
  return user;
}

export async function sessionIdOf({ signer }: Deps, token: string | undefined): Promise<string | undefined> {
  return (await signer.readToken<Claims>('user', token))?.sid;
}

async function sessionView(deps: ViewDeps, { id, userId, generation }: SessionRow): Promise<Session> {
  const { db, signer } = deps;
  const user = await findUser(db, userId);
  if (!user) throw signedOut();
  const claims: Claims = { sid: id, uid: userId, generation };
  return {
    token: await signer.issueToken('user', claims, TOKEN_SECONDS),
    refreshToken: await signer.issueToken('refresh', claims, SESSION_SECONDS),
    user: await userView(deps, user),
  };
}

export async function startSession(deps: ViewDeps, user: UserRow): Promise<Session> {
  return sessionView(deps, await insertSession(deps.db, user.id));
}

/** The token before the latest is honest while its holder may never have got the reply that replaced it. */
function mayRepeat(session: SessionRow, generation: number): boolean {
  return (
    generation === session.generation - 1 && (!session.received || Date.now() - session.renewedAt.getTime() < RACE_MS)
  );
}

export async function renewSession(deps: ViewDeps, refreshToken: string | undefined): Promise<Session> {
  const claims = await deps.signer.readToken<Claims>('refresh', refreshToken);
  if (!claims) throw signedOut();
  const advanced = await advanceSession(deps.db, claims.sid, claims.generation);
  if (advanced) return sessionView(deps, advanced);

  const session = await findSession(deps.db, claims.sid);
  if (session && mayRepeat(session, claims.generation)) return sessionView(deps, session);
  if (claims.uid && !(await findUser(deps.db, claims.uid))) {
    throw new Refusal('unauthenticated', 'account_deleted', 'This account has been deleted.');
  }
  // Two parties hold this family's tokens, and nothing tells which of them is the owner.
  await deleteSession(deps.db, claims.sid);
  throw signedOut();
}

export async function endSession({ db, signer }: Deps, refreshToken: string | undefined): Promise<void> {
  const claims = await signer.readToken<Claims>('refresh', refreshToken);
  if (claims) await deleteSession(db, claims.sid);
}
