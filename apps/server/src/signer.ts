import { createHmac, createSecretKey, randomBytes, timingSafeEqual } from 'node:crypto';
import { EncryptJWT, errors, jwtDecrypt, jwtVerify, SignJWT } from 'jose';
import type { Db } from './db/tables';

export interface Signer {
  /** The URL lives between one and two lifetimes, and stays the same for one, so that caches can keep it. */
  signUrl(path: string, query: Record<string, string>, lifetimeSeconds: number): string;
  isSigned(url: string): boolean;
  /** A token is read only for the audience that it was made for. */
  issueToken(audience: string, claims: object, lifetimeSeconds: number): Promise<string>;
  readToken<Claims>(audience: string, token: string | undefined): Promise<Claims | null>;
  /** Like a token, but its holder cannot read it either. */
  seal(audience: string, claims: object, lifetimeSeconds: number): Promise<string>;
  unseal<Claims>(audience: string, sealed: string): Promise<Claims | null>;
}

const SIGNATURE_BYTES = 18;

/** Kept in the database, so that every process and every backup has it. */
async function loadSecret(db: Db, name: string): Promise<Buffer> {
  const fresh = { name, value: randomBytes(32).toString('hex') };
  await db
    .insertInto('secrets')
    .values(fresh)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow();
  return Buffer.from(value, 'hex');
}

async function claimsIn<Claims>(opening: Promise<{ payload: Claims }>): Promise<Claims | null> {
  try {
    return (await opening).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

export async function openSigner(db: Db): Promise<Signer> {
  const urlKey = createSecretKey(await loadSecret(db, 'urls'));
  const tokenKey = await crypto.subtle.importKey(
    'raw',
    new Uint8Array(await loadSecret(db, 'tokens')),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  const sealKey = createSecretKey(await loadSecret(db, 'seals'));
  const signatureOf = (url: string): Buffer =>
    createHmac('sha256', urlKey).update(url).digest().subarray(0, SIGNATURE_BYTES);

  return {
    signUrl(path, query, lifetimeSeconds) {
      const exp = (Math.floor(Date.now() / 1000 / lifetimeSeconds) + 2) * lifetimeSeconds;
      const url = `${path}?${new URLSearchParams({ ...query, exp: String(exp) })}`;
      return `${url}&sig=${signatureOf(url).toString('base64url')}`;
    },

    isSigned(url) {
      const { pathname, searchParams } = new URL(url, 'http://server');
      const given = Buffer.from(searchParams.get('sig') ?? '', 'base64url');
      searchParams.delete('sig');
      if (given.length !== SIGNATURE_BYTES || !(Number(searchParams.get('exp')) > Date.now() / 1000)) return false;
      return timingSafeEqual(given, signatureOf(`${pathname}?${searchParams}`));
    },

    issueToken: (audience, claims, lifetimeSeconds) =>
      new SignJWT({ ...claims })
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setExpirationTime(`${lifetimeSeconds}s`)
        .sign(tokenKey),

    readToken: <Claims>(audience: string, token = '') =>
      claimsIn(jwtVerify<Claims>(token, tokenKey, { audience, algorithms: ['HS256'] })),

    seal: (audience, claims, lifetimeSeconds) =>
      new EncryptJWT({ ...claims })
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .setAudience(audience)
        .setExpirationTime(`${lifetimeSeconds}s`)
        .encrypt(sealKey),

    unseal: <Claims>(audience: string, sealed: string) =>
      claimsIn(jwtDecrypt<Claims>(sealed, sealKey, { audience, keyManagementAlgorithms: ['dir'] })),
  };
}
