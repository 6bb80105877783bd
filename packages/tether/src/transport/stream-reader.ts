import { linkClosed } from '../errors';
import { concat, NO_BYTES } from '../ptp/bytes';
import type { PieceWriter } from './transport';

/** Takes exact lengths from a stream that arrives in pieces of any size, empty ones included. */
export class StreamReader {
  private pending: Uint8Array = NO_BYTES;

  constructor(private readonly read: () => Promise<Uint8Array | null>) {}

  /** Passes the bytes on as they arrive, without copying them. */
  async pipe(length: number, write: PieceWriter): Promise<void> {
    for (let left = length; left > 0;) {
      if (this.pending.length === 0) {
        const next = await this.read();
        if (!next) throw linkClosed();
        this.pending = next;
        continue;
      }
      const piece = this.pending.subarray(0, left);
      this.pending = this.pending.subarray(piece.length);
      left -= piece.length;
      await write(piece);
    }
  }

  async peek(length: number): Promise<Uint8Array> {
    const bytes = await this.take(length);
    this.pending = concat([bytes, this.pending]);
    return bytes;
  }

  async take(length: number): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    await this.pipe(length, (piece) => void pieces.push(piece));
    return concat(pieces);
  }
}
