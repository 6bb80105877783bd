import type { Plan } from '@gallery/contract';
import type { Generated, Selectable } from 'kysely';

export interface UsersTable {
  id: Generated<string>;
  email: string;
  /** By a sign-in provider, or by a link sent to the address. */
  emailVerified: Generated<boolean>;
  passwordHash: string | null;
  displayName: string;
  plan: Generated<Plan>;
  premiumUntil: Date | null;
  createdAt: Generated<Date>;
}

/** One row for each family of refresh tokens. */
interface SessionsTable {
  id: Generated<string>;
  userId: string;
  /** Counts renewals. Each token names the generation that it belongs to. */
  generation: Generated<number>;
  /** Whether this generation's access token has been used, which proves that its reply arrived. */
  received: Generated<boolean>;
  renewedAt: Generated<Date>;
}

export interface Invitation {
  tokenHash: string;
  /** Null for the server's first account. Hashed, because it can outlive an account. */
  emailHash: string | null;
  expiresAt: Date;
}

declare module '../../db/tables' {
  interface Tables {
    users: UsersTable;
    sessions: SessionsTable;
    identities: { issuer: string; subject: string; userId: string };
    invitations: Invitation;
  }
}

export type UserRow = Selectable<UsersTable>;
export type SessionRow = Selectable<SessionsTable>;
