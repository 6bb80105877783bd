import type { ExportFormat, ExportProgress, ExportScope } from '@gallery/contract';
import type { Generated, Selectable } from 'kysely';
import type { Json } from '../../db/tables';
import type { Picks } from './picks';

interface ExportsTable {
  id: Generated<string>;
  eventId: string;
  scope: Json<ExportScope>;
  format: ExportFormat;
  progress: Json<ExportProgress>;
  updatedAt: Generated<Date>;
}

declare module '../../db/tables' {
  interface Tables {
    /** `subjects` is the book's subject ids, sorted and joined by commas; empty for the whole event. */
    bookPicks: { eventId: string; subjects: string; picks: Json<Picks> };
    exports: ExportsTable;
  }
}

export type ExportRow = Selectable<ExportsTable>;
