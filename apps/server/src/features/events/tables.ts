import type { GalleryEvent, Sensitivity } from '@gallery/contract';
import type { Generated, Selectable } from 'kysely';

export interface EventsTable {
  id: Generated<string>;
  ownerId: string;
  name: string;
  date: string;
  timeZone: string;
  sensitivity: Sensitivity;
  autoCull: Generated<boolean>;
  faceMatching: Generated<boolean>;
  holdForReview: Generated<boolean>;
  arrivalPresetId: string | null;
  guestsSee: Generated<GalleryEvent['guestsSee']>;
  downloads: Generated<GalleryEvent['downloads']>;
  finishedOnly: Generated<boolean>;
  galleryState: Generated<GalleryEvent['galleryState']>;
  shareSlug: string;
  passwordHash: string | null;
  /** Guests' tokens and image links carry it; raising it ends them all. */
  guestEpoch: Generated<number>;
  /** When it last came out of a backup, which may lack changes that devices have seen. */
  restoredAt: Date | null;
  createdAt: Generated<Date>;
}

declare module '../../db/tables' {
  interface Tables {
    events: EventsTable;
  }
}

export type EventRow = Selectable<EventsTable>;
