import { MAX_FILE_BYTES } from '@gallery/contract/rules';
import { TetherError } from '../errors';
import type { Incoming, Message, PieceWriter, Request, Transport } from '../transport/transport';
import type { Scope } from '../waiting';
import { concat, Reader } from './bytes';
import { hex, Op, Status } from './codes';
import { type ObjectInfo, parseObjectInfo } from './datasets';

/** The largest dataset is a card's handles, at four bytes a file. */
const MAX_DATASET_BYTES = 4 * 1024 * 1024;
/** Larger chunks upset EOS R bodies and Nikon's Wi-Fi. */
const CHUNK_BYTES = 1024 * 1024;
const BUSY_PAUSES_MS = [100, 200, 400, 800, 1600];
const CANON_NOT_READY = 0xa102;
const TIMES_LOGGED = 3;

/** The camera said no, and the link is still good. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    operation: number,
  ) {
    super(`The camera refused operation ${hex(operation)} with ${hex(status)}.`);
    this.name = 'Refusal';
  }
}

export function isRefusal(error: unknown, ...statuses: number[]): error is Refusal {
  return error instanceof Refusal && (statuses.length === 0 || statuses.includes(error.status));
}

/** Null if the camera refuses. A broken link still rejects. */
export async function optional<T>(work: Promise<T>): Promise<T | null> {
  try {
    return await work;
  } catch (error) {
    if (isRefusal(error)) return null;
    throw error;
  }
}

export class PtpClient {
  private readonly timesLogged = new Map<string, number>();

  constructor(
    readonly scope: Scope,
    readonly transport: Transport,
    private readonly log: (line: string) => void,
  ) {}

  /** Polls repeat many times a second, so only the first few of each outcome are worth a line. */
  private note({ code, params }: Request, outcome: string, received: number): void {
    const isProperty = code === Op.GetPropValue || code === Op.SetPropValue;
    const key = `${code} ${isProperty ? params[0] : ''} ${outcome}`;
    const times = (this.timesLogged.get(key) ?? 0) + 1;
    this.timesLogged.set(key, times);
    if (times <= TIMES_LOGGED) this.log(`${hex(code)}(${params.map(hex).join()}) ${outcome}, ${received} bytes`);
  }

  private async transact(request: Request, { limit, write }: Incoming): Promise<number> {
    for (let tries = 0; ; tries++) {
      let received = 0;
      const count: PieceWriter = (piece) => {
        received += piece.length;
        return write(piece);
      };
      let response: Message;
      try {
        response = await this.transport.run(request, { limit, write: count });
      } catch (error) {
        this.note(request, 'broke', received);
        // Half a transaction leaves the stream at an unknown place.
        this.scope.close(error as Error);
        throw error;
      }
      const { code } = response;
      this.note(request, hex(code), received);
      if (code === Status.Ok) return received;
      if (code === Status.SessionNotOpen || code === Status.InvalidTransactionId) {
        throw new TetherError('link', 'The camera ended the session.');
      }
      const pause = BUSY_PAUSES_MS[tries];
      const isBusy = code === Status.Busy || code === CANON_NOT_READY;
      // Bytes already passed on cannot be taken back, so the caller must start that file again.
      if (!isBusy || pause === undefined || received > 0) throw new Refusal(code, request.code);
      await this.scope.sleep(pause);
    }
  }

  /** Runs an operation and returns its data, which is empty if there was none. */
  async call(code: number, params: readonly number[] = [], data?: Uint8Array): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    await this.transact(
      { code, params, data },
      { limit: MAX_DATASET_BYTES, write: (piece) => void pieces.push(piece) },
    );
    return concat(pieces);
  }

  async openSession(): Promise<void> {
    if (this.transport.sharedWithSystem) return;
    try {
      await this.call(Op.OpenSession, [1]);
    } catch (error) {
      if (!isRefusal(error, Status.SessionAlreadyOpen)) throw error;
    }
  }

  async closeSession(): Promise<void> {
    if (!this.transport.sharedWithSystem) await optional(this.call(Op.CloseSession));
  }

  /** Null if the camera lacks the property. */
  async property(code: number): Promise<Reader | null> {
    const value = await optional(this.call(Op.GetPropValue, [code]));
    return value?.length ? new Reader(value) : null;
  }

  async ids(code: number, params: readonly number[] = []): Promise<number[]> {
    const data = await this.call(code, params);
    return data.length > 0 ? new Reader(data).array(4) : [];
  }

  async objectInfo(handle: number): Promise<ObjectInfo> {
    const data = await this.call(Op.GetObjectInfo, [handle]);
    if (data.length === 0) throw new Refusal(Status.Busy, Op.GetObjectInfo);
    return parseObjectInfo(data);
  }

  /** `size` is what ObjectInfo said. It can be a placeholder that is too small, so only a shorter file is wrong. */
  async readWhole(handle: number, size: number, write: PieceWriter): Promise<void> {
    const limit = Math.max(size, MAX_FILE_BYTES);
    const received = await this.transact({ code: Op.GetObject, params: [handle] }, { limit, write });
    if (received === 0 || received < size) throw new Refusal(Status.Busy, Op.GetObject);
  }

  async readInChunks(handle: number, size: number, write: PieceWriter): Promise<void> {
    for (let offset = 0; offset < size;) {
      const limit = Math.min(CHUNK_BYTES, size - offset);
      const request = { code: Op.GetPartialObject, params: [handle, offset, limit] };
      const received = await this.transact(request, { limit, write });
      if (received === 0) throw new Refusal(Status.Busy, Op.GetPartialObject);
      offset += received;
    }
  }
}
