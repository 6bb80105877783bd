import { type QueueEvent, type Shot, type ShotWriter, UploadQueue } from '@gallery/uploads';
import { nativeClock } from '@/modules/camera-link';
import { api } from '@/services/api';
import { newId } from '@/services/ids';
import { onSessionEnd, useSession } from '@/services/session';
import type { UploadStorage } from '../types';
import { openUploadStorage } from './upload-storage';

/** A tile shows the local file until the server has made a thumbnail, which takes well under this. */
const LINGER_MS = 10_000;

export interface Uploads {
  queue: UploadQueue;
  storage: UploadStorage;
  started: Promise<void>;
}

/** A queue outlives its account's session, held, so that a shot which arrives after the session ends is still saved. */
const byOwner = new Map<string, Uploads>();
const ownerOfEvent = new Map<string, string>();
const listeners = new Set<(event: QueueEvent) => void>();

export function uploadsOf(ownerId: string): Uploads {
  let uploads = byOwner.get(ownerId);
  if (!uploads) {
    const storage = openUploadStorage(ownerId);
    const queue = new UploadQueue({ ...storage, api, newId, clock: nativeClock, lingerMs: LINGER_MS });
    queue.hold('signed-out', true);
    queue.subscribe((event) => listeners.forEach((listener) => listener(event)));
    byOwner.set(ownerId, (uploads = { queue, storage, started: queue.start() }));
  }
  return uploads;
}

/** Null while signed out. */
export function currentUploads(): Uploads | null {
  const { userId } = useSession.getState();
  return userId ? uploadsOf(userId) : null;
}

/** The queue of the account that first added to this event, whoever is signed in by now. */
export function uploadsOfEvent(eventId: string): Uploads {
  const ownerId = ownerOfEvent.get(eventId) ?? useSession.getState().userId;
  if (!ownerId) throw new Error('Sign in to add photos.');
  ownerOfEvent.set(eventId, ownerId);
  return uploadsOf(ownerId);
}

export function onQueueEvent(listener: (event: QueueEvent) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Opens a local file for a shot. Needs neither a network nor a live session. */
export async function beginShot(shot: Shot): Promise<ShotWriter> {
  return uploadsOfEvent(shot.eventId).queue.begin(shot);
}

/** Deletes this device's unsent files of an event that is gone. */
export function discardUploads(eventId: string): void {
  const queue = currentUploads()?.queue;
  for (const item of queue?.items() ?? []) if (item.eventId === eventId) queue?.discard(item.id);
}

onSessionEnd(async (reason, ownerId) => {
  const { queue, started } = uploadsOf(ownerId);
  // At once, so that no request goes out under the next account's token.
  queue.hold('signed-out', true);
  if (reason !== 'deleted') return;
  await started;
  for (const { id } of queue.items()) queue.discard(id);
});
