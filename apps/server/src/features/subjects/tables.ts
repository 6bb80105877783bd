import type { FaceBox } from '@gallery/contract';
import type { Embedder } from '@gallery/vision';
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
  /** The revision at which each erased person was erased. */
  erasures: Generated<number[]>;
  /** Every model that has indexed the event, by version, so that Find Me can use an old one until it is replaced. */
  embedders: OptionalJson<Record<string, Embedder>>;
}

export type MergedPart = Pick<SubjectRow, 'id' | 'name' | 'hidden' | 'curated' | 'coverPhotoId'> & {
  faceIds: string[];
  /** The part's own earlier merge, which can be undone next. */
  beforeMerge?: MergedPart[] | null;
};

export interface EarlierAccess {
  id: string;
  epochs: number[];
}

export interface Removal {
  photoIds: string[];
  access: EarlierAccess[];
}

export interface SubjectsTable {
  id: Generated<string>;
  eventId: string;
  number: number;
  name: string | null;
  hidden: Generated<boolean>;
  /** The server hid it, as probably that hidden person. */
  hiddenWith: string | null;
  /** It began as a face that the photographer took out of that subject. */
  takenFrom: string | null;
  /** The photographer has put faces together here, so the server never takes it apart. */
  curated: Generated<boolean>;
  coverPhotoId: string | null;
  /** Links and remembered matches carry it, and end when it is raised. */
  accessEpoch: Generated<number>;
  /** Those that still hold. A merge starts a new epoch, so that undoing it can end just what was granted meanwhile. */
  earlierEpochs: Generated<number[]>;
  /** This subject and those that the photographer last merged into it, for as long as that can be undone. */
  beforeMerge: OptionalJson<MergedPart[] | null>;
  /** The photos whose taking out ended links, and those links, for as long as putting them back restores them. */
  beforeRemoval: OptionalJson<Removal | null>;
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
  /** Clothes and hair. It is erased with the embedding. */
  appearance: Uint8Array | null;
  model: string | null;
  /** Placed on the evidence of the whole event, so its embedding alone cannot show that to be wrong. */
  inferred: Generated<boolean>;
  /** The subject that brought it into a merge. */
  cameWith: string | null;
  /** Placed by hand. */
  confirmed: Generated<boolean>;
  /** Only the box is left, by which the face is passed over and its person is worked out again in memory. */
  erased: Generated<boolean>;
  /** Whose erased face it surely is. */
  erasure: number | null;
  /** The file that an erased face's box belongs to, once the photo shows another framing. */
  erasedFrom: string | null;
  revision: number;
}

export interface FaceScansTable {
  photoId: string;
  eventId: string;
  /** The model that last indexed the photo. Null once its face data has expired, which no re-indexing undoes. */
  model: string | null;
  /** Of the way in which faces were read. */
  version: Generated<number>;
  /** The file that the boxes belong to. */
  sourceKey: string | null;
  /** The slower pass over the original is done. */
  refined: Generated<boolean>;
}

declare module '../../db/tables' {
  interface Tables {
    faceIndexes: FaceIndexesTable;
    subjects: SubjectsTable;
    faces: FacesTable;
    /** "Not this person". It also keeps the face's own subject from merging with that one. */
    faceRejections: { faceId: string; subjectId: string };
    faceScans: FaceScansTable;
  }
}

export type IndexState = Selectable<FaceIndexesTable>;
export type SubjectRow = Selectable<Omit<SubjectsTable, 'looks' | 'beforeMerge' | 'beforeRemoval'>>;
export type FaceRow = Selectable<FacesTable>;
