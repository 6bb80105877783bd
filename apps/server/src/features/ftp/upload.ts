import { setImmediate as nextTurn } from 'node:timers/promises';
import { systemClock, watchdog } from '@gallery/contract/clock';
import type { Logger } from 'pino';
import { Refusal, type RefusalKind } from '../../errors';
import type { Control } from './control';

const SILENCE_LIMIT_MS = 60_000;
/** A code from 400 to 499 tells the client to try again. */
const CODES: Partial<Record<RefusalKind, number>> = { ended: 426, full: 452, unauthenticated: 530, 'too-large': 552 };
const REFUSED = 553;

export const cutShort = (): Refusal => new Refusal('ended', 'cut_short', 'The file was cut short. Send it again.');

/** Answers "complete" only once `keep` has resolved. An interrupted transfer makes `bytes` throw. */
export async function receiveFile(
  log: Logger,
  control: Control,
  keep: (bytes: AsyncIterable<Buffer>) => Promise<void>,
): Promise<void> {
  const { connector } = control;
  const data = await connector.waitForConnection().catch(() => null);
  if (!data) return control.reply(425);
  let isInterrupted = false;
  function interrupt(): void {
    isInterrupted = true;
    data!.destroy();
  }
  const silence = watchdog(systemClock, SILENCE_LIMIT_MS, interrupt);

  async function* bytes(): AsyncGenerator<Buffer> {
    silence.alive();
    try {
      for await (const piece of data!) {
        silence.alive();
        yield piece;
      }
    } catch {
      isInterrupted = true;
    }
    silence.stop();
    // A client that is killed closes both connections at once, and the other's end may be read just after this one's.
    await nextTurn().then(nextTurn);
    if (isInterrupted || control.commandSocket.destroyed) throw cutShort();
  }

  control.on('interrupted', interrupt);
  await control.reply(150);
  const [code, message] = await keep(bytes()).then(
    () => [226, 'Transfer complete.'] as const,
    (error: unknown) => {
      if (error instanceof Refusal) return [CODES[error.kind] ?? REFUSED, error.message] as const;
      log.error({ err: error }, 'FTP upload failed');
      return [451, 'The server could not keep the file. Send it again.'] as const;
    },
  );
  silence.stop();
  control.off('interrupted', interrupt);
  connector.end();
  data.destroy();
  return control.reply(code, message);
}
