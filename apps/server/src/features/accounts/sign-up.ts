import { isLoopback } from '@gallery/contract/loopback';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import type { RateRule } from '../../rate-limits';
import { insertInvitation, insertUser, isInvited, isUnclaimed, type NewUser } from './repository';
import type { UserRow } from './tables';

export type SignUpDeps = Pick<Context, 'db' | 'config' | 'limits'>;

export interface Caller {
  ip: string;
  /** A proxy or tunnel passed the request on, so others can reach the server whatever its settings say. */
  isForwarded: boolean;
}

const SIGN_UPS: RateRule = {
  name: 'sign-up',
  max: 100,
  windowSeconds: 3600,
  message: 'Too many new accounts. Try again in an hour.',
};

function isOnlyLocal({ HOST, PUBLIC_URL, TRUST_PROXY }: Config, { isForwarded }: Caller): boolean {
  return isLoopback(HOST) && (!PUBLIC_URL || isLoopback(new URL(PUBLIC_URL).hostname)) && !TRUST_PROXY && !isForwarded;
}

export const emailTaken = (): Refusal =>
  new Refusal('conflict', 'email_taken', 'This address already has an account. Sign in with its password.');

export async function createAccount(
  { db, config, limits }: SignUpDeps,
  caller: Caller,
  user: Omit<NewUser, 'displayName'> & { displayName?: string },
): Promise<UserRow> {
  const isLocal = isOnlyLocal(config, caller);
  if (!isLocal) await limits.take(SIGN_UPS, caller.ip);

  return db.transaction().execute(async (tx) => {
    if (!isLocal && config.SIGNUP !== 'open') {
      // Recorded, so that deleting the only account lets its owner back in and nobody else.
      if (await isUnclaimed(tx)) await insertInvitation(tx, user.email, true);
      if (!(await isInvited(tx, user.email))) {
        throw new Refusal(
          'forbidden',
          'invitation_needed',
          'New accounts need an invitation here. Ask whoever runs this server.',
        );
      }
    }
    const created = await insertUser(tx, {
      ...user,
      displayName: user.displayName ?? user.email.split('@')[0]!.slice(0, 80),
    });
    if (!created) throw emailTaken();
    return created;
  });
}
