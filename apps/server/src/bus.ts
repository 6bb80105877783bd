import { EventEmitter } from 'node:events';
import type { StreamNotice } from '@gallery/contract';
import { sql } from 'kysely';
import type { Engine } from './db/engine';
import type { Db } from './db/tables';

/** The trigger on `photos` sends the bare event id on this channel. */
const CHANNEL = 'event_changes';

export type BusMessage = StreamNotice | { type: 'photos' };

export interface Bus {
  /** Hears every process's changes to one event. Returns the function that unsubscribes. */
  subscribe(eventId: string, listener: (message: BusMessage) => void): () => void;
}

/** Delivered when the transaction commits, and never if it rolls back. */
export async function publish(db: Db, eventId: string, notice: StreamNotice): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${`${eventId} ${JSON.stringify(notice)}`})`.execute(db);
}

export async function openBus(engine: Engine): Promise<Bus> {
  const emitter = new EventEmitter().setMaxListeners(0);
  await engine.listen(
    CHANNEL,
    (payload) => {
      const split = payload.indexOf(' ');
      if (split < 0) emitter.emit(payload, { type: 'photos' });
      else emitter.emit(payload.slice(0, split), JSON.parse(payload.slice(split + 1)));
    },
    () => {
      for (const eventId of emitter.eventNames()) {
        emitter.emit(eventId, { type: 'photos' });
        emitter.emit(eventId, { type: 'changed', topic: 'event' });
      }
    },
  );
  return {
    subscribe(eventId, listener) {
      emitter.on(eventId, listener);
      return () => void emitter.off(eventId, listener);
    },
  };
}
