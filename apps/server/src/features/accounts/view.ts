import type { User } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { storedBytes } from './repository';
import type { UserRow } from './tables';

export async function userView(db: Db, user: UserRow): Promise<User> {
  const { id, email, displayName, plan } = user;
  return {
    id,
    email,
    displayName,
    plan,
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    storageBytes: await storedBytes(db, id),
    hasPassword: user.passwordHash !== null,
    createdAt: user.createdAt.toISOString(),
  };
}
