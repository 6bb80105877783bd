import type { VisionErrorCode } from '../errors';

/** Given to every task as its second argument. */
export interface VisionSettings {
  /** Where converted models are kept. */
  cacheDir: string;
  /** The path of the manifest of an operator's own face embedder. */
  embedderManifest?: string;
}

export interface TaskRequest {
  task: string;
  input: unknown;
  settings: VisionSettings;
}

/** Failures travel as values: a thrown error loses its class between threads, and would look like a crash. */
export type TaskReply = { result: unknown } | { code: VisionErrorCode } | { error: unknown };
