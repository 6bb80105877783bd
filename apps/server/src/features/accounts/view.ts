import type { User } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { summariseEvents } from '../events/repository';
import { totalsOf } from '../events/totals';
import { editedBytes } from './repository';
import type { UserRow } from './tables';

/** Originals and full-size edits. Thumbnails and previews are the server's own overhead. */
async function storedBytes(db: Db, userId: string): Promise<number> {
  let bytes = await editedBytes(db, userId);
  for (const event of await summariseEvents(db, 'ownerId', userId)) bytes += (await totalsOf(db, event)).originalBytes;
  return bytes;
}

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
