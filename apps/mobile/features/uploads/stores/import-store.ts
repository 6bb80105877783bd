import { create } from 'zustand';
import type { Arrival } from '../import-outcome';
import type { ImportRecord } from '../services/import-record';
import type { SkippedFile } from '../types';

export interface ImportProgress {
  total: number;
  /** Copied into the queue, or skipped. */
  done: number;
  /** How many files. */
  waitingForRoom: number;
  skipped: readonly SkippedFile[];
  /** Set once every file of the last import has been uploaded. */
  arrivals: readonly Arrival[];
  /** An import that a reload or a kill cut short. */
  abandoned: ImportRecord | null;
}

export const NO_IMPORT: ImportProgress = {
  total: 0,
  done: 0,
  waitingForRoom: 0,
  skipped: [],
  arrivals: [],
  abandoned: null,
};

/** By event. */
export const useImports = create<Record<string, ImportProgress>>(() => ({}));

export function updateImport(eventId: string, change: (progress: ImportProgress) => Partial<ImportProgress>): void {
  useImports.setState(({ [eventId]: progress = NO_IMPORT }) => ({ [eventId]: { ...progress, ...change(progress) } }));
}
