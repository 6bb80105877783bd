export type ProblemCode =
  /** The system refused USB or the local network. */
  | 'permission'
  | 'not-found'
  | 'wrong-mode'
  | 'not-paired'
  | 'unsupported'
  /** The link broke, fell silent or carried something that is not PTP. */
  | 'link'
  /** This device could not save a shot. */
  | 'storage'
  /** The event was deleted, or the shooter's key revoked. */
  | 'event-gone';

export interface Problem {
  code: ProblemCode;
  message: string;
}

export class TetherError extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
  ) {
    super(message);
    this.name = 'TetherError';
  }
}

export const UNSUPPORTED_MESSAGE = 'This camera is not supported yet.';

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function problemOf(error: unknown): Problem {
  return { code: error instanceof TetherError ? error.code : 'link', message: messageOf(error) };
}

export function linkClosed(): TetherError {
  return new TetherError('link', 'The connection to the camera ended.');
}

export function malformed(what: string): TetherError {
  return new TetherError('link', `The camera sent ${what}.`);
}
