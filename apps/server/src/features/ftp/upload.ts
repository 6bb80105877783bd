import { PassThrough, Writable } from 'node:stream';
import { systemClock, watchdog } from '@gallery/contract/clock';
import { Refusal } from '../../errors';
import type { Control } from './control';

const SILENCE_LIMIT_MS = 60_000;
const BUFFER_BYTES = 1024 * 1024;

export const cutShort = (): Refusal => new Refusal('unusable', 'cut_short', 'The file was cut short. Send it again.');

/**
 * What ftp-srv writes one file to. It answers "complete" when this finishes, which is only once `keep` has resolved.
 * An interrupted transfer makes `bytes` throw, even if they were closed as if whole.
 */
export function uploadStream(control: Control, keep: (bytes: AsyncIterable<Buffer>) => Promise<void>): Writable {
  const pieces = new PassThrough({ highWaterMark: BUFFER_BYTES }).on('error', () => {});
  const interrupt = (): void => void stream.destroy(cutShort());
  const silence = watchdog(systemClock, SILENCE_LIMIT_MS, interrupt);
  const kept = keep(pieces);
  const stream = new Writable({
    highWaterMark: BUFFER_BYTES,
    write(piece: Buffer, _encoding, done) {
      silence.alive();
      if (pieces.write(piece)) done();
      else pieces.once('drain', done);
    },
    final(done) {
      silence.stop();
      // A client that is killed closes both connections at once, and the other's end may be read just after this one's.
      setImmediate(() => setImmediate(() => pieces.end()));
      kept.then(() => done(), done);
    },
    destroy(error, done) {
      silence.stop();
      control.off('interrupted', interrupt);
      pieces.destroy(cutShort());
      // The reason for a refusal says more than the broken stream that follows it.
      void Promise.allSettled([kept]).then(([result]) => done(result.status === 'rejected' ? result.reason : error));
    },
  });
  kept.catch((error: Error) => stream.destroy(error));
  control.on('interrupted', interrupt);
  // The library stops reading commands during a transfer, which would hide an ABOR.
  control.commandSocket.resume();
  silence.alive();
  // The library signals the last byte by emitting `close`.
  return stream.on('error', () => {}).once('close', () => stream.destroyed || stream.end());
}
