import { STREAM_HEARTBEAT_MS, type StreamMessage } from '@gallery/contract';
import type { WebSocket } from 'ws';
import type { Context } from '../../context';
import { changedSince } from '../photos/repository';
import { photoView } from '../photos/view';

const PAGE = 200;
const CLOSE_NOT_ALLOWED = 1008;
const CLOSE_SERVER_ERROR = 1011;

export interface Following {
  eventId: string;
  since: number;
  /** Asked again now and then: a socket outlives a sign-out or a deletion otherwise. */
  isAllowed(): Promise<boolean>;
}

/** A notification only says that something changed. Reading from the cursor is what makes the stream complete. */
export function follow(
  { db, bus, signer, log }: Pick<Context, 'db' | 'bus' | 'signer' | 'log'>,
  socket: WebSocket,
  { eventId, since, isAllowed }: Following,
): void {
  let cursor = since;
  let isDraining = false;
  let isBehind = false;
  let answeredPing = true;

  // Resolves once written, so that a slow link holds one page in memory and no more.
  const send = (message: StreamMessage): Promise<unknown> =>
    new Promise((resolve) => socket.send(JSON.stringify(message), resolve));

  function fail(err: unknown): void {
    if (socket.readyState === socket.OPEN) log.warn({ err }, 'stream ended');
    socket.close(CLOSE_SERVER_ERROR);
  }

  async function drain(): Promise<void> {
    isBehind = true;
    if (isDraining) return;
    isDraining = true;
    while (isBehind && socket.readyState === socket.OPEN) {
      isBehind = false;
      const rows = await changedSince(db, eventId, cursor, PAGE);
      const known = cursor;
      await Promise.all(
        rows.map((row) => {
          const type = row.createdVersion > known ? 'photo.added' : 'photo.updated';
          return send({ type, photo: photoView(signer, row), cursor: String(row.version) });
        }),
      );
      cursor = rows.at(-1)?.version ?? cursor;
      isBehind ||= rows.length === PAGE;
    }
    isDraining = false;
  }

  async function checkAccess(): Promise<void> {
    if (!(await isAllowed())) socket.close(CLOSE_NOT_ALLOWED);
  }

  const unsubscribe = bus.subscribe(eventId, (message) => {
    if (message.type === 'photos') return void drain().catch(fail);
    void send(message);
    if (message.type === 'changed' && message.topic === 'event') checkAccess().catch(fail);
  });
  const heartbeat = setInterval(() => {
    if (!answeredPing && socket.bufferedAmount === 0) return socket.terminate();
    answeredPing = false;
    socket.ping();
    void send({ type: 'heartbeat' });
    checkAccess().then(drain).catch(fail);
  }, STREAM_HEARTBEAT_MS);

  socket.on('pong', () => (answeredPing = true));
  socket.once('close', () => {
    unsubscribe();
    clearInterval(heartbeat);
  });
  drain().catch(fail);
}
