import type { ExportFormat, ExportProgress, ExportScope } from '@gallery/contract';
import type { Generated, Selectable } from 'kysely';
import type { Json, OptionalJson } from '../../db/tables';
import type { Picks } from './picks';

export interface BooksTable {
  id: Generated<string>;
  eventId: string;
  /** Null for a book that goes by its people's names. */
  name: string | null;
  /** Whom it was made for, whatever has become of them. Empty for the whole event. */
  subjectIds: OptionalJson<string[]>;
  /** The book outlives the link. */
  clientLinkId: string | null;
  picks: Json<Picks>;
  /** The client's, by photo. */
  notes: OptionalJson<Record<string, string>>;
  createdAt: Generated<Date>;
}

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
    books: BooksTable;
    exports: ExportsTable;
  }
}

export type BookRow = Selectable<BooksTable>;
export type ExportRow = Selectable<ExportsTable>;
