import type { Config } from '../../config';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { Refusal } from '../../errors';
import { findEvent, summariseEvents } from '../events/repository';
import { totalsOf } from '../events/totals';
import { editedBytes } from './repository';

/** Originals and full-size edits. Thumbnails and previews are the server's own overhead. */
export async function storedBytes(db: Db, userId: string): Promise<number> {
  let bytes = await editedBytes(db, userId);
  for (const event of await summariseEvents(db, 'ownerId', userId)) bytes += (await totalsOf(db, event)).originalBytes;
  return bytes;
}

export function storageLimit({ STORAGE_LIMIT_GB }: Config): number | null {
  return STORAGE_LIMIT_GB === undefined ? null : Math.round(STORAGE_LIMIT_GB * 1e9);
}

export async function requireStorage(
  { db, config }: Pick<Context, 'db' | 'config'>,
  userId: string,
  bytes: number,
): Promise<void> {
  const limit = storageLimit(config);
  if (limit === null || (await storedBytes(db, userId)) + bytes <= limit) return;
  const message = `This account's ${config.STORAGE_LIMIT_GB} GB of storage is full. Delete an event to make room.`;
  throw new Refusal('full', 'storage_limit', message);
}

const claims = new Set<{ userId: string; bytes: number }>();

/** The same for an event's owner, and files that are being stored together are not promised the same room. */
export async function withStorage<T>(
  deps: Pick<Context, 'db' | 'config'>,
  eventId: string,
  bytes: number,
  keep: () => Promise<T>,
): Promise<T> {
  const event = storageLimit(deps.config) !== null && (await findEvent(deps.db, eventId));
  if (!event) return keep();
  const claim = { userId: event.ownerId, bytes };
  const own = [...claims.add(claim)].filter(({ userId }) => userId === claim.userId);
  const promised = own.reduce((sum, each) => sum + each.bytes, 0);
  try {
    await requireStorage(deps, claim.userId, promised);
    return await keep();
  } finally {
    claims.delete(claim);
  }
}
