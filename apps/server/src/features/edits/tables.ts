import type { Batch, BatchScope, Edit, EditParams, IdleStep, OwnWork, PremiumEditSetting } from '@gallery/contract';
import type { Generated, Selectable } from 'kysely';
import type { Json, OptionalJson } from '../../db/tables';

export interface EditsTable {
  id: Generated<string>;
  /** The order in which edits were asked for. */
  position: Generated<number>;
  eventId: string;
  photoId: string;
  jobId: string;
  params: Json<EditParams>;
  skipped: Json<PremiumEditSetting[]>;
  origin: 'hand' | 'batch' | 'arrival';
  idle: OptionalJson<IdleStep[]>;
  state: Generated<Edit['state']>;
  error: string | null;
  /** Of the full-size file, for the account's storage figure. */
  byteSize: Generated<number>;
  /** Cleared by a later save or revert, so that a slow batch never undoes the photographer's newer choice. */
  becomesCurrent: Generated<boolean>;
  /** What the photo showed until this took its place, for undoing a batch. Null for the original. */
  replacedEditId: string | null;
  /** The finished picture that it was made on. Null for the camera's. */
  finishedSha256: string | null;
  /** The file that it was last rendered from. Null before that, and where that was not recorded. */
  sourceKey: string | null;
  /** The same, once it has been rendered again: it then names the edit's files. */
  remadeFrom: string | null;
  createdAt: Generated<Date>;
}

export interface BatchesTable {
  jobId: string;
  eventId: string;
  presetName: string | null;
  scope: BatchScope;
  ending: Batch['ending'];
  skipped: Json<PremiumEditSetting[]>;
  leftAlone: Json<OwnWork>;
  untouched: Generated<number>;
  createdAt: Generated<Date>;
}

declare module '../../db/tables' {
  interface Tables {
    edits: EditsTable;
    batches: BatchesTable;
  }
}

export type EditRow = Selectable<EditsTable>;
export type BatchRow = Selectable<BatchesTable>;
