import type { ExportScope } from '@gallery/contract';
import { useState, type ReactNode } from 'react';
import { ExportSheet } from '../components/export-sheet';

export interface Exporter {
  /** `title` names the ZIP. */
  exportPhotos(photoIds: string[], title?: string): void;
  /** A folder for each; without ids, for every subject that is not hidden. */
  exportSubjects(subjectIds?: string[]): void;
  exportBook(bookId: string): void;
  /** Render it anywhere on the screen. */
  exportSheet: ReactNode;
}

export function useExport(eventId: string): Exporter {
  const [scope, setScope] = useState<ExportScope | null>(null);
  return {
    // One photo by itself has been asked for, hidden or not.
    exportPhotos: (photoIds, title) =>
      setScope({ of: 'photos', photoIds, title, includeHidden: photoIds.length === 1 }),
    exportSubjects: (subjectIds) => setScope({ of: 'subjects', subjectIds }),
    exportBook: (bookId) => setScope({ of: 'book', bookId }),
    exportSheet: scope && <ExportSheet eventId={eventId} scope={scope} onClose={() => setScope(null)} />,
  };
}
