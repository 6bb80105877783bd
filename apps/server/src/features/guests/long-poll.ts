import type { StreamTopic } from '@gallery/contract';
import type { FastifyReply } from 'fastify';
import type { Bus } from '../../bus';

export interface Reading<Answer> {
  answer: Answer;
  /** False when the caller would learn nothing from it. */
  matters: boolean;
}

export interface Waiting {
  eventId: string;
  /** Besides any change to the event's photos. */
  topics: StreamTopic[];
  seconds: number;
  reply: FastifyReply;
}

/** Answers as soon as a reading matters, and otherwise when the time is up. Nothing is read while nothing changes. */
export async function longPoll<Answer>(
  bus: Bus,
  { eventId, topics, seconds, reply }: Waiting,
  read: () => Promise<Reading<Answer>>,
): Promise<Answer> {
  let isOver = false;
  let wake = (): void => {};
  function end(): void {
    isOver = true;
    wake();
  }
  const timer = setTimeout(end, seconds * 1000);
  reply.raw.once('close', end);
  const unsubscribe = bus.subscribe(eventId, (message) => {
    if (message.type === 'photos' || (message.type === 'changed' && topics.includes(message.topic))) wake();
  });
  try {
    for (;;) {
      // Made before the reading, so that a change during it is not slept through.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const { answer, matters } = await read();
      if (!matters && !isOver) await woken;
      if (matters || isOver) return answer;
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
