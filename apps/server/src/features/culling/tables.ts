import type { CullEvidence, Scores, Sensitivity } from '@gallery/contract';
import type { Lids } from '@gallery/vision';
import type { Generated } from 'kysely';
import type { Json, OptionalJson } from '../../db/tables';

/** Where a frame stands among its camera's. The camera's own clock is used, so a correction moves no burst. */
export interface Place {
  eventId: string;
  /** Empty for all the files that name no camera. */
  cameraId: string;
  cameraTime: Date;
  /** Orders frames of the same time by name and then content, never by arrival. */
  tieBreak: string;
}

export interface Reading {
  version: number;
  scores: Scores;
  evidence: CullEvidence;
  signature: Uint8Array;
}

/** What analysis found. */
export interface CullFramesTable extends Place {
  photoId: string;
  /** The first frame of its burst, which for a lone photo is itself. */
  leadId: string;
  pipelineVersion: number;
  signature: Uint8Array;
  evidence: Json<CullEvidence>;
  /** The photo's own scores may add what its burst and its focus show. Null where they are the same. */
  measured: OptionalJson<Scores | null>;
  /** These two repeat what deciding needs of the evidence, so that a run need not read it. */
  lids: OptionalJson<Lids[] | null>;
  softness: number | null;
  /** What a newer version of the analysis found, which waits for a re-run. The signature is in base64. */
  shelved: OptionalJson<(Omit<Reading, 'signature'> & { signature: string }) | null>;
}

/** What the photographer asked for. A photo without a row is unculled. The rows are narrow, as a run rewrites all. */
export interface CullSettingsTable {
  photoId: string;
  eventId: string;
  sensitivity: Sensitivity;
  runId: string | null;
  picked: Generated<boolean>;
  /** Guests had it when its focus was found wanting, so it stays until a re-run or a pick. */
  spared: Generated<boolean>;
}

declare module '../../db/tables' {
  interface Tables {
    cullFrames: CullFramesTable;
    cullSettings: CullSettingsTable;
  }
}
