import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from 'pino';
import { errorCode, SetupError } from '../errors';
import { Client, Pool } from './driver';
import type { Engine } from './engine';

const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_MS = 1000;
/** A machine that loses power closes no socket, and its lock would stop an event's uploads for hours. */
const SILENT_TRANSACTION_MS = 60_000;

export async function openPostgresEngine(connectionString: string, log: Logger): Promise<Engine> {
  const options = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  const onLost = (err: Error): void => log.warn({ err }, 'database connection lost');
  const openPool = (max: number): pg.Pool =>
    new Pool({ ...options, max, idle_in_transaction_session_timeout: SILENT_TRANSACTION_MS })
      // An unheard error on a checked-out connection would end the process.
      .on('error', () => undefined)
      .on('connect', (client) => client.on('error', onLost));
  const [pool, guestPool] = [openPool(10), openPool(6)];
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new SetupError(
      `The database in DATABASE_URL cannot be opened: ${(error as Error).message || errorCode(error)}.`,
    );
  }

  const listeners = new Set<pg.Client>();
  let closed = false;

  async function listen(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<void> {
    const client = new Client(options).on('error', onLost);
    client.on('notification', ({ payload }) => onPayload(payload ?? ''));
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    if (closed) return client.end();
    listeners.add(client);
    client.once('end', async () => {
      listeners.delete(client);
      while (!closed) {
        try {
          await listen(channel, onPayload, onGap);
          return onGap();
        } catch {
          await setTimeout(RELISTEN_MS);
        }
      }
    });
  }

  return {
    pool,
    guestPool,
    bossOptions: { ...options, max: 6 },
    exclusive: false,
    listen,
    async close() {
      closed = true;
      await Promise.all([pool.end(), guestPool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}
