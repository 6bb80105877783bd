import type { FaceBox } from '@gallery/contract';
import type { Generated, Selectable } from 'kysely';
import type { OptionalJson } from '../../db/tables';

/** Lets each process check its copy of an event's face data against the database. */
export interface FaceIndexesTable {
  eventId: string;
  /** Raised by every change, and stamped on the subjects and faces that it touched. */
  revision: Generated<number>;
  /** Raised when face data is erased: older copies must drop what is gone. */
  generation: Generated<number>;
  lastNumber: Generated<number>;
}

export type MergedPart = Pick<SubjectRow, 'id' | 'name' | 'hidden' | 'curated' | 'coverPhotoId'> & {
  faceIds: string[];
};

export interface SubjectsTable {
  id: Generated<string>;
  eventId: string;
  number: number;
  name: string | null;
  hidden: Generated<boolean>;
  /** The photographer has put faces together here, so the server never takes it apart. */
  curated: Generated<boolean>;
  coverPhotoId: string | null;
  /** Links and remembered matches carry it, and end when it is raised. */
  accessEpoch: Generated<number>;
  /** Those that still hold. A merge starts a new epoch, so that undoing it can end just what was granted meanwhile. */
  earlierEpochs: Generated<number[]>;
  /** This subject and those that the photographer last merged into it, for as long as that can be undone. */
  beforeMerge: OptionalJson<MergedPart[] | null>;
  /** The row stays after a merge, so that its id and its links lead on. */
  mergedInto: string | null;
  /** The other subject's `accessEpoch` at the merge. */
  mergedAtEpoch: number | null;
  looks: Uint8Array | null;
  model: string | null;
  revision: number;
}

export interface FacesTable {
  id: Generated<string>;
  eventId: string;
  photoId: string;
  subjectId: string | null;
  /** Null where a person was added to a photo in which their face was not found. */
  box: OptionalJson<FaceBox | null>;
  quality: Generated<number>;
  appeal: Generated<number>;
  embedding: Uint8Array | null;
  model: string | null;
  /** Placed by hand. */
  confirmed: Generated<boolean>;
  /** Only the box is left, so that indexing the photo again passes this face over. */
  erased: Generated<boolean>;
  revision: number;
}

declare module '../../db/tables' {
  interface Tables {
    faceIndexes: FaceIndexesTable;
    subjects: SubjectsTable;
    faces: FacesTable;
    /** "Not this person". It also keeps the face's own subject from merging with that one. */
    faceRejections: { faceId: string; subjectId: string };
    /** The model that last indexed a photo. Null once its face data has expired, which no re-indexing undoes. */
    faceScans: { photoId: string; eventId: string; model: string | null };
  }
}

export type IndexState = Selectable<FaceIndexesTable>;
export type SubjectRow = Selectable<Omit<SubjectsTable, 'looks' | 'beforeMerge'>>;
export type FaceRow = Selectable<FacesTable>;
