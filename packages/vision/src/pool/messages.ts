import type { VisionErrorCode } from '../errors';

export interface TaskRequest {
  task: string;
  input: unknown;
}

/** Failures travel as values: a thrown error loses its class between threads, and would look like a crash. */
export type TaskReply = { result: unknown } | { code: VisionErrorCode } | { error: unknown };
