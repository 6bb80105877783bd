import { createHash, randomBytes, randomInt } from 'node:crypto';
import { KEY_PREFIX, type IssuedKey, type ShooterKey } from '@gallery/contract';
import { publish } from '../../bus';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { notFound, Refusal } from '../../errors';
import { hashPassword, isPassword } from '../../passwords';
import type { RateRule } from '../../rate-limits';
import { inEvent } from '../events/repository';
import { findLiveKey, insertKey, keysOfEvent, markRevoked } from './repository';
import type { KeyRow } from './tables';

type Deps = Pick<Context, 'db' | 'limits'>;

const MAX_KEYS = 200;
/** One page of a camera's keyboard, less the letters that look like digits. */
const LETTERS = 'abcdefghjkmnpqrstuvwxyz';
const USER_LETTERS = 5;
const PASSWORD_LETTERS = 10;

const message = 'Too many wrong keys. Try again in a few minutes.';
const WRONG_KEYS: RateRule = { name: 'wrong-keys', max: 20, windowSeconds: 600, message };
/** By user and address, so that one mistyped camera cannot lock out the others behind a venue's router. */
const WRONG_PASSWORDS: RateRule = { name: 'wrong-ftp-passwords', max: 10, windowSeconds: 300, message };
const WRONG_LOGINS: RateRule = { name: 'wrong-ftp-logins', max: 100, windowSeconds: 300, message };

const letters = (length: number): string => Array.from({ length }, () => LETTERS[randomInt(LETTERS.length)]).join('');
const hashKey = (key: string): string => createHash('sha256').update(key).digest('hex');
const keyEnded = (): Refusal =>
  new Refusal(
    'unauthenticated',
    'key_ended',
    'This key does not work, or no longer does. Ask the photographer for a new one.',
  );

export function keyView({ id, name, ftpUser, createdAt, revokedAt }: KeyRow): ShooterKey {
  return { id, name, ftpUser, createdAt: createdAt.toISOString(), revokedAt: revokedAt?.toISOString() ?? null };
}

export async function issueKey(
  { db, site }: Pick<Context, 'db' | 'site'>,
  eventId: string,
  name: string,
): Promise<IssuedKey> {
  const key = KEY_PREFIX + randomBytes(20).toString('hex');
  const password = letters(PASSWORD_LETTERS);
  const hashes = { keyHash: hashKey(key), ftpPasswordHash: await hashPassword(password) };
  const row = await inEvent(db, eventId, async (tx) => {
    if ((await keysOfEvent(tx, eventId)).length >= MAX_KEYS) {
      throw new Refusal('conflict', 'too_many_keys', `An event can have at most ${MAX_KEYS} keys.`);
    }
    await publish(tx, eventId, { type: 'changed', topic: 'tether' });
    for (;;) {
      const inserted = await insertKey(tx, { eventId, name, ftpUser: letters(USER_LETTERS), ...hashes });
      if (inserted) return inserted;
    }
  });
  return { ...keyView(row), key, url: `${site.url}/app/shoot#${key}`, ftp: { user: row.ftpUser, password } };
}

export function revokeKey(db: Db, eventId: string, id: string): Promise<void> {
  return inEvent(db, eventId, async (tx) => {
    if (!(await markRevoked(tx, eventId, id))) throw notFound('The key');
    await publish(tx, eventId, { type: 'changed', topic: 'tether' });
  });
}

/** Looks the key up each time, so that revoking takes effect at once. */
export async function authenticateKey(
  { db, limits }: Deps,
  token: string | undefined,
  address: string,
): Promise<KeyRow> {
  if (!token?.startsWith(KEY_PREFIX)) throw keyEnded();
  const key = await findLiveKey(db, 'keyHash', hashKey(token));
  if (key) return key;
  await limits.take(WRONG_KEYS, address);
  throw keyEnded();
}

/** A camera's keyboard may start in capitals. */
export async function authenticateFtp(
  { db, limits }: Deps,
  user: string,
  password: string,
  address: string,
): Promise<KeyRow> {
  const name = user.trim().toLowerCase();
  await limits.take(WRONG_PASSWORDS, `${address} ${name}`);
  await limits.take(WRONG_LOGINS, address);
  const key = /^[a-z]+$/.test(name) && (await findLiveKey(db, 'ftpUser', name));
  if (!key || !(await isPassword(key.ftpPasswordHash, password.trim().toLowerCase()))) throw keyEnded();
  await limits.giveBack(WRONG_PASSWORDS, `${address} ${name}`);
  await limits.giveBack(WRONG_LOGINS, address);
  return key;
}

/** For what outlives the check of a key: a signed upload link, or an FTP connection. */
export async function requireLiveKey(db: Db, id: string): Promise<void> {
  if (!(await findLiveKey(db, 'id', id))) throw keyEnded();
}
