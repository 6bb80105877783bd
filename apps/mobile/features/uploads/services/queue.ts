import { type Api, resolveUrl } from '@gallery/contract/client';
import { type QueueEvent, type Shot, type ShotWriter, UploadQueue } from '@gallery/uploads';
import { toast } from '@/components/ui';
import { nativeClock } from '@/modules/camera-link';
import { api } from '@/services/api';
import { newId } from '@/services/ids';
import { serverUrl } from '@/services/server-address';
import { onSessionEnd, useSession } from '@/services/session';
import { plural } from '@/utils/format';
import type { UploadStorage } from '../types';
import { openUploadStorage } from './upload-storage';

/** A tile shows the local file until the server has made a thumbnail, which takes well under this. */
const LINGER_MS = 10_000;

export interface Uploads extends Destination {
  queue: UploadQueue;
  storage: UploadStorage;
  started: Promise<void>;
}

/** Where a queue's files go: the account's own server, unless they are a second shooter's. */
export interface Destination {
  api: Api;
  serverUrl(): string;
}

/** A queue outlives its account's session, held, so that a shot which arrives after the session ends is still saved. */
const byOwner = new Map<string, Uploads>();
const ofEvent = new Map<string, Uploads>();
const listeners = new Set<(event: QueueEvent) => void>();

export function uploadsOf(ownerId: string, to: Destination = { api, serverUrl }): Uploads {
  let uploads = byOwner.get(ownerId);
  if (!uploads) {
    const storage = openUploadStorage(ownerId, (url) => resolveUrl(to.serverUrl(), url));
    const queue = new UploadQueue({ ...storage, api: to.api, newId, clock: nativeClock, lingerMs: LINGER_MS });
    queue.hold('signed-out', true);
    queue.subscribe((event) => listeners.forEach((listener) => listener(event)));
    byOwner.set(ownerId, (uploads = { ...to, queue, storage, started: queue.start() }));
  }
  return uploads;
}

/** The account's. Null while signed out. */
export function currentUploads(): Uploads | null {
  const { userId } = useSession.getState();
  return userId ? uploadsOf(userId) : null;
}

/** The queue that holds this file. */
export function uploadsOfItem(id: string): Uploads | undefined {
  return [...byOwner.values()].find(({ queue }) => queue.item(id));
}

/** The queue of whoever first added to this event, whoever is signed in by now. */
export function uploadsOfEvent(eventId: string): Uploads {
  const uploads = ofEvent.get(eventId) ?? currentUploads();
  if (!uploads) throw new Error('Sign in to add photos.');
  ofEvent.set(eventId, uploads);
  return uploads;
}

/** Gives an event's new shots to a shooter's queue, until the returned function is called. */
export function routeEvent(eventId: string, uploads: Uploads): () => void {
  ofEvent.set(eventId, uploads);
  return () => void ofEvent.delete(eventId);
}

export function retryAll(): void {
  for (const { queue } of byOwner.values()) queue.retryAll();
}

export const apiOfEvent = (eventId: string): Api => uploadsOfEvent(eventId).api;

export function onQueueEvent(listener: (event: QueueEvent) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Opens a local file for a shot. Needs neither a network nor a live session. */
export async function beginShot(shot: Shot): Promise<ShotWriter> {
  return uploadsOfEvent(shot.eventId).queue.begin(shot);
}

onSessionEnd(async (reason, ownerId) => {
  const { queue, started } = uploadsOf(ownerId);
  // At once, so that no request goes out under the next account's token.
  queue.hold('signed-out', true);
  await started;
  const unsent = queue.items().filter(({ state }) => state !== 'uploaded').length;
  if (reason === 'expired' && unsent > 0) toast.info(`${plural(unsent, 'file')} to upload, kept on this device.`);
  if (reason === 'deleted') for (const { id } of queue.items()) queue.discard(id);
});
