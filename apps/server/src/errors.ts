export type RefusalKind =
  | 'invalid'
  | 'unauthenticated'
  | 'needs-plan'
  | 'forbidden'
  | 'missing'
  | 'conflict'
  | 'ended'
  | 'too-large'
  | 'wrong-type'
  | 'unusable'
  | 'too-often'
  | 'unavailable'
  | 'full';

/** A refusal that the caller is meant to read. Any other error is logged and hidden behind a general message. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** Also the answer for another account's record, so that ids cannot be probed. */
export function notFound(what: string): Refusal {
  return new Refusal('missing', 'not_found', `${what} was not found.`);
}

/** The event or account was deleted while work on it was under way. A job that meets this has nothing left to do. */
export class OwnerDeleted extends Refusal {
  constructor(what: 'The event' | 'The account') {
    super('missing', 'not_found', `${what} was not found.`);
  }
}

export function diskFull(): Refusal {
  return new Refusal('full', 'disk_full', "The server's disk is full.");
}

/** Something that the operator can put right. The command prints it as one line. */
export class SetupError extends Error {}

export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
