import type { TetherReport } from '@gallery/contract';

export interface TetherSessionsTable extends TetherReport {
  eventId: string;
  updatedAt: Date;
}

declare module '../../db/tables' {
  interface Tables {
    tetherSessions: TetherSessionsTable;
  }
}
