import { z } from 'zod';
import { done, id, text, timestamp } from '../fields';
import type { RouteTable } from '../route';

/** Tells a shooter's key from a session's token, since both travel as `Authorization: Bearer`. */
export const KEY_PREFIX = 'shoot_';

/** The key in a scanned link, or in whatever was pasted. */
export function findKey(scanned: string): string | null {
  return new RegExp(`${KEY_PREFIX}[0-9a-f]{40}`, 'i').exec(scanned)?.[0].toLowerCase() ?? null;
}

export const newKey = z.object({ name: text('The name', 1, 40) });

export const shooterKey = z.object({
  id,
  name: z.string(),
  ftpUser: z.string(),
  createdAt: timestamp,
  revokedAt: timestamp.nullable(),
});
export type ShooterKey = z.infer<typeof shooterKey>;

const issuedKey = shooterKey.extend({
  key: z.string(),
  url: z.string().describe("For a QR code: opens the second shooter's screen, with the key after the #"),
  ftp: z.object({ user: z.string(), password: z.string() }),
});
export type IssuedKey = z.infer<typeof issuedKey>;

const ftpServer = z.object({ host: z.string(), port: z.int(), secure: z.boolean().describe('Explicit FTPS') });
export type FtpServer = z.infer<typeof ftpServer>;

const keyHolder = z.object({
  id,
  name: z.string(),
  event: z.object({ id, name: z.string(), timeZone: z.string() }),
});
export type KeyHolder = z.infer<typeof keyHolder>;

export const keyRoutes = {
  'POST /events/:id/keys': {
    summary: "Make a shooter's key, which can add photos to this event. Its secrets are in this reply only",
    access: 'event',
    body: newKey,
    reply: issuedKey,
  },
  'GET /events/:id/keys': {
    summary: "The event's keys, oldest first. Revoked ones stay, since they name who shot what",
    access: 'event',
    reply: z.object({ keys: z.array(shooterKey), ftpServer: ftpServer.nullable().describe('Null while FTP is off') }),
  },
  'DELETE /events/:id/keys/:keyId': {
    summary: 'Revoke a key. Its photos stay',
    access: 'event',
    reply: done,
  },
  'GET /key': {
    summary: 'Whose key this is, and for which event. 401 `key_ended` once it is revoked or its event is deleted',
    access: 'key',
    reply: keyHolder,
  },
} as const satisfies RouteTable;
