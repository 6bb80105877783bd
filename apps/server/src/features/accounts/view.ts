import type { User } from '@gallery/contract';
import type { Context } from '../../context';
import { storageLimit, storedBytes } from './storage';
import type { UserRow } from './tables';

export async function userView({ db, config }: Pick<Context, 'db' | 'config'>, user: UserRow): Promise<User> {
  const { id, email, displayName, plan } = user;
  return {
    id,
    email,
    displayName,
    plan,
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    storageBytes: await storedBytes(db, id),
    storageLimitBytes: storageLimit(config),
    hasPassword: user.passwordHash !== null,
    createdAt: user.createdAt.toISOString(),
  };
}
