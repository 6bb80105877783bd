import type { JobProgress } from '@gallery/contract';
import type { Generated, Selectable } from 'kysely';
import type { OptionalJson } from '../../db/tables';

/** Long work as its user sees it. One row may stand for many queued jobs. */
export interface JobProgressTable {
  id: Generated<string>;
  eventId: string;
  kind: 'cull' | 'edit' | 'batch';
  state: Generated<JobProgress['state']>;
  total: number;
  done: Generated<number>;
  /** Of a culling run. An edit's failure is in its own row, so that recording one does not rewrite a list. */
  failures: OptionalJson<JobProgress['failures']>;
  createdAt: Generated<Date>;
}

declare module '../../db/tables' {
  interface Tables {
    jobProgress: JobProgressTable;
  }
}

export type ProgressRow = Selectable<JobProgressTable>;
