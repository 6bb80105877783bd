import { connect, type Socket } from 'node:net';
import type { Address, ByteStream } from '../platform';
import { Mailbox } from '../waiting';
import { writeTo } from './streams';

const SLAB_BYTES = 2 * 1024 * 1024;
const MIN_READ_BYTES = 64 * 1024;
/** How far the socket may run ahead of the disk. */
const READ_AHEAD_BYTES = 2 * SLAB_BYTES;

interface Range {
  slab: Buffer;
  start: number;
  end: number;
}

/**
 * A Node stream reads 64 KB at a time and then copies the pieces together. This reads into large slabs instead, and
 * hands on whatever has gathered in one as a single piece.
 */
export function cameraSocket({ host, port }: Address): { socket: Socket; stream: ByteStream } {
  const pieces = new Mailbox<Range>();
  let slab = Buffer.allocUnsafe(SLAB_BYTES);
  let filled = 0;
  let growing: Range | null = null;
  let unread = 0;

  function nextBuffer(): Buffer {
    if (slab.length - filled < MIN_READ_BYTES) [slab, filled, growing] = [Buffer.allocUnsafe(SLAB_BYTES), 0, null];
    return slab.subarray(filled);
  }

  /** False pauses the socket. */
  function received(length: number): boolean {
    if (!growing) pieces.put((growing = { slab, start: filled, end: filled }));
    growing.end = filled += length;
    return (unread += length) < READ_AHEAD_BYTES;
  }

  const socket = connect({ host, port, family: 4, noDelay: true, onread: { buffer: nextBuffer, callback: received } });
  // A reset and an orderly close mean the same to us.
  socket.on('error', () => {}).on('close', () => pieces.end());

  async function read(): Promise<Uint8Array | null> {
    const piece = await pieces.take();
    if (!piece) return null;
    if (piece === growing) growing = null;
    unread -= piece.end - piece.start;
    socket.resume();
    return piece.slab.subarray(piece.start, piece.end);
  }

  return { socket, stream: { read, write: (bytes) => writeTo(socket, bytes), close: () => void socket.destroy() } };
}
