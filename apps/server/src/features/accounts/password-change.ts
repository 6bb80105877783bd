import { createHash } from 'node:crypto';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { Refusal } from '../../errors';
import { defineJob } from '../../jobs/definition';
import { sendMail } from '../../mail';
import { hashPassword } from '../../passwords';
import type { RateRule } from '../../rate-limits';
import { checkPassword } from './email-sign-in';
import { deleteUserSessions, findUser, findUserByEmail, lockUser, updateUser } from './repository';
import type { Caller } from './sign-up';
import type { UserRow } from './tables';

const LINK_SECONDS = 3600;
const WINDOW = { windowSeconds: 3600, message: 'Too many reset links were asked for. Try again in an hour.' };
const LINKS_BY_ADDRESS: RateRule = { name: 'reset-address', max: 5, ...WINDOW };
const LINKS_BY_CALLER: RateRule = { name: 'reset-caller', max: 30, ...WINDOW };

interface ResetClaims {
  userId: string;
  stamp: string;
}

export const resetEmailJob = defineJob<{ userId: string; askedAt: number }>('reset-email');

/** A link names the password that it replaces, so that it works once and dies with any other change. */
const stampOf = ({ passwordHash }: UserRow): string =>
  createHash('sha256')
    .update(passwordHash ?? '')
    .digest('base64url');

const staleLink = (): Refusal =>
  new Refusal('forbidden', 'link_expired', 'This link has expired or was used. Ask for a new one.');

/** Signs out every device but `keepSession`. Refuses if the password has changed since `user` was read. */
export async function replacePassword(
  db: Db,
  user: UserRow,
  password: string,
  { keepSession, emailVerified }: { keepSession?: string; emailVerified?: true } = {},
): Promise<UserRow> {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (tx) => {
    if ((await lockUser(tx, user.id))?.passwordHash !== user.passwordHash) {
      throw new Refusal('conflict', 'password_changed', 'The password has just been changed elsewhere.');
    }
    await deleteUserSessions(tx, user.id, keepSession);
    return updateUser(tx, user.id, { passwordHash, emailVerified });
  });
}

export async function changePassword(
  deps: Pick<Context, 'db' | 'limits'>,
  caller: Caller,
  user: UserRow,
  { currentPassword = '', password, keepSession }: { currentPassword?: string; password: string; keepSession?: string },
): Promise<UserRow> {
  if (user.passwordHash && !(await checkPassword(deps, caller, user, currentPassword))) {
    throw new Refusal('forbidden', 'wrong_password', 'The current password is wrong.');
  }
  return replacePassword(deps.db, user, password, { keepSession });
}

/** Answers alike whether or not the address has an account. */
export async function requestReset(
  { db, config, jobs, limits }: Pick<Context, 'db' | 'config' | 'jobs' | 'limits'>,
  { ip }: Caller,
  email: string,
): Promise<void> {
  if (!config.SMTP_URL)
    throw new Refusal('conflict', 'no_email', 'This server sends no email. Ask whoever runs it for a new password.');
  await limits.take(LINKS_BY_CALLER, ip);
  await limits.take(LINKS_BY_ADDRESS, email);
  const user = await findUserByEmail(db, email);
  if (user) await jobs.send(db, resetEmailJob, { userId: user.id, askedAt: Date.now() });
}

export async function sendResetEmail(
  { db, config, log, signer, site }: Pick<Context, 'db' | 'config' | 'log' | 'signer' | 'site'>,
  { userId, askedAt }: { userId: string; askedAt: number },
): Promise<void> {
  const user = await findUser(db, userId);
  // After a mail server's long outage, nobody is waiting for the link any more.
  if (!user || Date.now() - askedAt > LINK_SECONDS * 1000) return;
  const token = await signer.issueToken('reset', { userId, stamp: stampOf(user) } satisfies ResetClaims, LINK_SECONDS);
  await sendMail(
    { config, log, site },
    {
      to: user.email,
      subject: 'Reset your Tethered Gallery password',
      text: [
        'Open this link within an hour to choose a new password:',
        `${site.url}/app/reset-password#${token}`,
        'If you did not ask for it, ignore this message. Your password stays as it is.',
      ].join('\n\n'),
    },
  );
}

export async function userToReset({ db, signer }: Pick<Context, 'db' | 'signer'>, token: string): Promise<UserRow> {
  const claims = await signer.readToken<ResetClaims>('reset', token);
  const user = claims && (await findUser(db, claims.userId));
  if (!user || stampOf(user) !== claims.stamp) throw staleLink();
  return user;
}

export async function resetPassword(
  deps: Pick<Context, 'db' | 'signer'>,
  token: string,
  password: string,
): Promise<UserRow> {
  return replacePassword(deps.db, await userToReset(deps, token), password, { emailVerified: true });
}
