export interface Request {
  code: number;
  params: readonly number[];
  /** Sent to the camera in the data phase. */
  data?: Uint8Array;
}

/** A response or an event. */
export interface Message {
  code: number;
  params: number[];
}

export type PieceWriter = (piece: Uint8Array) => void | Promise<void>;

export interface Incoming {
  /** A data phase that claims more than this is refused before any of it is read. */
  limit: number;
  write: PieceWriter;
}

/** Answers to earlier requests, perhaps an earlier app's, are skipped up to this many. */
export const MAX_STALE_ANSWERS = 4;

/** The seam under every dialect: run one transaction. Callers run one at a time. */
export interface Transport {
  run(request: Request, incoming: Incoming): Promise<Message>;
  onEvent: (event: Message) => void;
  /** iOS opens the PTP session itself, and may take the camera's events before we see them. */
  readonly sharedWithSystem: boolean;
}
