import type { CullEvidence, Sensitivity } from '@gallery/contract';
import type { Generated } from 'kysely';
import type { Json } from '../../db/tables';

/** Where a frame stands among its camera's. The camera's own clock is used, so a correction moves no burst. */
export interface Place {
  eventId: string;
  /** Empty for all the files that name no camera. */
  cameraId: string;
  cameraTime: Date;
  /** Orders frames of the same time by name and then content, never by arrival. */
  tieBreak: string;
}

/** What analysis found. */
export interface CullFramesTable extends Place {
  photoId: string;
  /** The first frame of its burst, which for a lone photo is itself. */
  leadId: string;
  pipelineVersion: number;
  signature: Uint8Array;
  evidence: Json<CullEvidence>;
}

/** What the photographer asked for. A photo without a row is unculled. The rows are narrow, as a run rewrites all. */
export interface CullSettingsTable {
  photoId: string;
  eventId: string;
  sensitivity: Sensitivity;
  runId: string | null;
  picked: Generated<boolean>;
}

declare module '../../db/tables' {
  interface Tables {
    cullFrames: CullFramesTable;
    cullSettings: CullSettingsTable;
  }
}
