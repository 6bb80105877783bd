import type { Photo } from './api/photos';

/** Something of the event other than a photo has changed, and should be fetched again. */
export type StreamTopic = 'event' | 'subjects' | 'branding' | 'tether' | 'clients';

export type StreamNotice =
  { type: 'cull.progress'; jobId: string; done: number; total: number } | { type: 'changed'; topic: StreamTopic };

/**
 * Sent on the WebSocket at `/events/:id/stream?since=&token=`. Photo messages come in cursor order and skip
 * nothing after `since`. `heartbeat` lets a client notice a link that has died silently.
 */
export type StreamMessage =
  { type: 'photo.added' | 'photo.updated'; photo: Photo; cursor: string } | { type: 'heartbeat' } | StreamNotice;

export const STREAM_HEARTBEAT_MS = 15_000;
