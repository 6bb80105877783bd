import { createHash, randomBytes } from 'node:crypto';
import type { Context } from '../../context';
import type { Db, Tx } from '../../db/tables';
import { storedSpelling } from './email';
import { deleteInvitations, hasAccounts, insertInvitation, takeInvitation } from './repository';

const TOKEN_BYTES = 16;
const LIFETIME_MS = 7 * 24 * 3600 * 1000;

const hashOf = (text: string): string => createHash('sha256').update(text).digest('hex');

/** Without an address, it is for the server's first account. Returns the secret, which is stored only as a hash. */
export async function invite(db: Db, email: string | null): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const emailHash = email && hashOf(storedSpelling(email));
  await insertInvitation(db, { tokenHash: hashOf(token), emailHash, expiresAt: new Date(Date.now() + LIFETIME_MS) });
  return token;
}

/** In the fragment, which no server or proxy logs. */
export const invitationLink = ({ site }: Pick<Context, 'site'>, token: string): string =>
  `${site.url}/app/sign-in#${token}`;

/** Call it in the transaction that creates the account, so that a failure leaves the link unused. */
export async function redeem(tx: Tx, token: string, email: string): Promise<boolean> {
  const invitation = await takeInvitation(tx, hashOf(token));
  if (!invitation || invitation.expiresAt < new Date()) return false;
  return invitation.emailHash ? invitation.emailHash === hashOf(email) : !(await hasAccounts(tx));
}

/** However an account came to be, the links that could have made it end. */
export function endInvitations(tx: Tx, email: string): Promise<void> {
  return deleteInvitations(tx, hashOf(email));
}
