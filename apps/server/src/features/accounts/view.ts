import type { User } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { storedBytes } from './repository';
import type { UserRow } from './tables';

export async function userView(
  db: Db,
  { id, email, displayName, plan, premiumUntil, createdAt }: UserRow,
): Promise<User> {
  return {
    id,
    email,
    displayName,
    plan,
    premiumUntil: premiumUntil?.toISOString() ?? null,
    storageBytes: await storedBytes(db, id),
    createdAt: createdAt.toISOString(),
  };
}
