import type { Plan } from '@gallery/contract';
import type { Generated, Selectable } from 'kysely';

interface UsersTable {
  id: Generated<string>;
  email: string;
  passwordHash: string | null;
  displayName: string;
  plan: Generated<Plan>;
  premiumUntil: Date | null;
  createdAt: Generated<Date>;
}

interface SessionsTable {
  id: Generated<string>;
  userId: string;
  refreshHash: string;
  expiresAt: Date;
}

declare module '../../db/tables' {
  interface Tables {
    users: UsersTable;
    sessions: SessionsTable;
  }
}

export type UserRow = Selectable<UsersTable>;
