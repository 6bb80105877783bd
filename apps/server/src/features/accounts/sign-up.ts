import { isLoopback } from '@gallery/contract/loopback';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import type { RateRule } from '../../rate-limits';
import { storedSpelling } from './email';
import { endInvitations, invitationLink, invite, redeem } from './invitations';
import { hasAccounts, insertUser, type NewUser } from './repository';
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

function isOnlyLocal({ HOST, PUBLIC_URL, TRUST_PROXY }: Config, isForwarded = false): boolean {
  return isLoopback(HOST) && (!PUBLIC_URL || isLoopback(new URL(PUBLIC_URL).hostname)) && !TRUST_PROXY && !isForwarded;
}

export const emailTaken = (): Refusal =>
  new Refusal('conflict', 'email_taken', 'This address already has an account. Sign in with its password.');

function notInvited(invitation: string | undefined): Refusal {
  const message = invitation
    ? 'This invitation was used, has expired or is for another address. Ask whoever runs this server for a new link.'
    : 'New accounts need an invitation link here. Ask whoever runs this server.';
  return new Refusal('forbidden', 'invitation_needed', message);
}

/** For the operator's eyes, on a server that others can reach and that has no account yet. */
export async function firstAccountLink(context: Pick<Context, 'db' | 'config' | 'site'>): Promise<string | null> {
  const { db, config } = context;
  if (isOnlyLocal(config) || config.SIGNUP === 'open' || (await hasAccounts(db))) return null;
  return invitationLink(context, await invite(db, null));
}

export async function createAccount(
  { db, config, limits }: SignUpDeps,
  caller: Caller,
  { invitation, ...user }: Omit<NewUser, 'displayName'> & { displayName?: string; invitation?: string },
): Promise<UserRow> {
  const isLocal = isOnlyLocal(config, caller.isForwarded);
  if (!isLocal) await limits.take(SIGN_UPS, caller.ip);
  const email = storedSpelling(user.email);

  return db.transaction().execute(async (tx) => {
    const mayEnter = isLocal || config.SIGNUP === 'open' || (invitation && (await redeem(tx, invitation, email)));
    if (!mayEnter) throw notInvited(invitation);
    await endInvitations(tx, email);
    const displayName = user.displayName ?? email.split('@')[0]!.slice(0, 80);
    const created = await insertUser(tx, { ...user, email, displayName });
    if (!created) throw emailTaken();
    return created;
  });
}
