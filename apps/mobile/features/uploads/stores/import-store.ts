import { create } from 'zustand';
import type { SkippedFile } from '../types';

export interface ImportProgress {
  total: number;
  /** Copied into the queue, or skipped. */
  done: number;
  /** How many files. */
  waitingForRoom: number;
  skipped: readonly SkippedFile[];
}

export const NO_IMPORT: ImportProgress = { total: 0, done: 0, waitingForRoom: 0, skipped: [] };

/** By event. */
export const useImports = create<Record<string, ImportProgress>>(() => ({}));

export function updateImport(eventId: string, change: (progress: ImportProgress) => Partial<ImportProgress>): void {
  useImports.setState(({ [eventId]: progress = NO_IMPORT }) => ({ [eventId]: { ...progress, ...change(progress) } }));
}
