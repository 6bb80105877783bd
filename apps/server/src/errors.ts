/** A refusal that the caller is meant to read. Any other error is logged and hidden behind a general message. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Also the answer for another account's record, so that ids cannot be probed. */
export function notFound(what: string): HttpError {
  return new HttpError(404, 'not_found', `${what} was not found.`);
}

export function diskFull(): HttpError {
  return new HttpError(507, 'disk_full', "The server's disk is full.");
}

/** Something that the operator can put right. The command prints it as one line. */
export class SetupError extends Error {}

export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
