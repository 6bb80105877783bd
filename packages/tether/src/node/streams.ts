import type { Duplex } from 'node:stream';
import { linkClosed } from '../errors';
import type { ByteStream } from '../platform';

export function writeTo(duplex: Duplex, bytes: Uint8Array): Promise<void> {
  return new Promise((resolve, reject) => duplex.write(bytes, (error) => (error ? reject(linkClosed()) : resolve())));
}

export function byteStreamOf(duplex: Duplex): ByteStream {
  const pieces = duplex[Symbol.asyncIterator]() as AsyncIterator<Buffer, undefined>;
  // A reset and an orderly close mean the same to us, and the next read reports it.
  duplex.on('error', () => {});
  return {
    read: () =>
      pieces.next().then(
        ({ value }) => value ?? null,
        () => null,
      ),
    write: (bytes) => writeTo(duplex, bytes),
    close: () => void duplex.destroy(),
  };
}
