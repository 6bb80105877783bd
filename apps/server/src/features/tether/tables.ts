import type { TetherSessionRecord } from '@gallery/contract';
import type { Generated } from 'kysely';

export interface TetherSessionsTable extends Omit<TetherSessionRecord, 'shooter' | 'updatedAt'> {
  keyId: string | null;
  updatedAt: Date;
}

export interface ShotGapsTable {
  eventId: string;
  nextName: string;
  nextByteSize: number;
  count: number;
  dismissed: Generated<boolean>;
  createdAt: Generated<Date>;
}

declare module '../../db/tables' {
  interface Tables {
    tetherSessions: TetherSessionsTable;
    shotGaps: ShotGapsTable;
  }
}
