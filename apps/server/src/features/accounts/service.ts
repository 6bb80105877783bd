import type { Db } from '../../db/tables';
import { HttpError } from '../../errors';
import { hashPassword, isPassword } from '../../passwords';
import { findUserByEmail, insertUser } from './repository';
import type { UserRow } from './tables';

export async function signUp(db: Db, email: string, password: string): Promise<UserRow> {
  const displayName = email.split('@')[0]!;
  const user = await insertUser(db, { email, displayName, passwordHash: await hashPassword(password) });
  if (!user) throw new HttpError(409, 'email_taken', 'This address already has an account. Sign in instead.');
  return user;
}

export async function signIn(db: Db, email: string, password: string): Promise<UserRow> {
  const user = await findUserByEmail(db, email);
  if (user?.passwordHash && (await isPassword(user.passwordHash, password))) return user;
  throw new HttpError(401, 'wrong_password', 'The address or the password is wrong.');
}
