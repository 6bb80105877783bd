import { randomBytes } from 'node:crypto';
import { email } from '@gallery/contract';
import type { Context } from '../../context';
import { SetupError } from '../../errors';
import type { AdminTask } from '../../feature';
import { invitationLink, invite } from './invitations';
import { replacePassword } from './password-change';
import { findUserByEmail } from './repository';

const PASSWORD_BYTES = 12;

function addressIn([typed]: string[]): string {
  const { data } = email.safeParse(typed);
  if (!data) throw new SetupError(`${typed} is not an email address.`);
  return data;
}

async function newPassword({ db }: Context, args: string[]): Promise<string> {
  const address = addressIn(args);
  const user = await findUserByEmail(db, address);
  if (!user) throw new SetupError(`No account has the address ${address}.`);
  const password = randomBytes(PASSWORD_BYTES).toString('base64url');
  await replacePassword(db, user, password);
  return `New password for ${address}: ${password}`;
}

async function newInvitation(context: Context, args: string[]): Promise<string> {
  const address = addressIn(args);
  if (await findUserByEmail(context.db, address)) throw new SetupError(`${address} already has an account.`);
  const link = invitationLink(context, await invite(context.db, address));
  return `Send this link to ${address}. It creates their account, once, within seven days:\n${link}`;
}

export const accountTasks: AdminTask[] = [
  { name: 'password', args: ['<email>'], summary: 'Print a new password, and sign the account out', run: newPassword },
  {
    name: 'invite',
    args: ['<email>'],
    summary: 'Print a one-time link with which that address creates an account',
    endsWithLink: true,
    run: newInvitation,
  },
];
