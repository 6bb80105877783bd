import type { Generated } from 'kysely';

export interface FeedbackTable {
  id: string;
  userId: string;
  text: string;
  screenshotKey: string | null;
  createdAt: Generated<Date>;
}

declare module '../../db/tables' {
  interface Tables {
    feedback: FeedbackTable;
  }
}
