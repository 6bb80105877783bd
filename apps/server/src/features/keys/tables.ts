import type { Generated, Selectable } from 'kysely';

export interface ShooterKeysTable {
  id: Generated<string>;
  eventId: string;
  name: string;
  keyHash: string;
  ftpUser: string;
  ftpPasswordHash: string;
  createdAt: Generated<Date>;
  revokedAt: Date | null;
}

declare module '../../db/tables' {
  interface Tables {
    shooterKeys: ShooterKeysTable;
  }
}

export type KeyRow = Selectable<ShooterKeysTable>;
