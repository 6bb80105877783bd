import { reasonToSkip } from '@gallery/uploads';
import { notifier } from '@/services/notifier';
import { onSessionEnd } from '@/services/session';
import { errorMessage } from '@/utils/error-message';
import { sleep } from '@/utils/sleep';
import { copiesAfterOriginals, importOrder } from '../import-order';
import type { Arrival } from '../import-outcome';
import { updateImport, useImports } from '../stores/import-store';
import { useUploads } from '../stores/upload-store';
import type { PickedFile } from '../types';
import { abandonedImport, recordImport } from './import-record';
import { warnBeforeLeaving } from './pickers';
import { onQueueEvent, type Uploads, uploadsOfEvent } from './queue';

/** Left free for the camera's shots and for the system. */
const RESERVE_BYTES = 3e8;
const ROOM_CHECK_MS = 1000;
/** A copy mostly waits for the disk to confirm its writes. */
const PARALLEL_COPIES = 4;

const NO_ROOM = 'There is no room for it on this device.';

/** Picked files that wait to be copied into the queue, last first, by event. An entry means that an import runs. */
const waiting = new Map<string, PickedFile[]>();
/** Imported files of which nothing has been sent yet: the event may turn out to hold their bytes already. */
const unsent = new Set<string>();
/** By event: the imported files that are still on their way, and those that have arrived. */
const batches = new Map<string, { open: Set<string>; arrivals: Arrival[] }>();
let copying = 0;

function concludeIfOver(eventId: string): void {
  const batch = batches.get(eventId);
  if (!batch || batch.open.size > 0 || waiting.has(eventId)) return;
  batches.delete(eventId);
  updateImport(eventId, () => ({ arrivals: batch.arrivals }));
}

onQueueEvent((event) => {
  if (event.type !== 'uploaded' && event.type !== 'failed' && event.type !== 'removed') return;
  for (const [eventId, { open, arrivals }] of batches) {
    if (!open.delete(event.type === 'removed' ? event.id : event.item.id)) continue;
    if (event.type === 'uploaded' && !event.known)
      arrivals.push({ sha256: event.item.sha256!, photoId: event.item.photoId! });
    concludeIfOver(eventId);
  }
});

function skip(eventId: string, name: string, reason: string): void {
  updateImport(eventId, ({ skipped }) => ({ skipped: [...skipped, { name, reason }] }));
}

onQueueEvent((event) => {
  if (event.type === 'changed' && event.item.state === 'uploading') unsent.delete(event.item.id);
  if (event.type !== 'uploaded' || !unsent.delete(event.item.id) || !event.known) return;
  const reason = event.known.deleted ? 'You deleted this photo. Restore it under Deleted.' : 'Already in this event.';
  skip(event.item.eventId, event.item.name, reason);
});

onSessionEnd((reason) => {
  if (reason === 'expired') return;
  for (const eventId of waiting.keys()) recordImport(eventId, null);
  waiting.clear();
  batches.clear();
  useImports.setState({}, true);
});

/** False when there is no room. */
async function copyToQueue(uploads: Uploads, eventId: string, file: PickedFile): Promise<boolean> {
  const { queue, storage } = uploads;
  const free = await storage.files.freeBytes();
  if (free !== null && free < file.byteSize + RESERVE_BYTES && roomWillCome(uploads)) return false;
  copying += 1;
  try {
    const { id } = await queue.add({ eventId, name: file.name, capturedAt: file.modifiedAt }, (id) =>
      storage.copyIn(id, file),
    );
    unsent.add(id);
    batches.get(eventId)?.open.add(id);
    return true;
  } catch (error) {
    if ((error as Error | null)?.name === 'QuotaExceededError') return false;
    throw error;
  } finally {
    copying -= 1;
  }
}

/** Files that are being copied or uploaded leave the device again. */
const roomWillCome = ({ queue }: Uploads): boolean =>
  copying > 0 || queue.items().some(({ state }) => state !== 'failed');

/** A folder larger than the free space goes through in turns, as uploads make room. Returns a reason to skip. */
async function importOne(eventId: string, file: PickedFile, isWanted: () => boolean): Promise<string | null> {
  const uploads = uploadsOfEvent(eventId);
  const reason = await reasonToSkip({ ...file, readStart: (length) => uploads.storage.readStart(file, length) });
  if (reason) return reason;
  while (isWanted() && !(await copyToQueue(uploads, eventId, file))) {
    if (!roomWillCome(uploads)) return NO_ROOM;
    updateImport(eventId, ({ waitingForRoom }) => ({ waitingForRoom: waitingForRoom + 1 }));
    await sleep(ROOM_CHECK_MS);
    updateImport(eventId, ({ waitingForRoom }) => ({ waitingForRoom: waitingForRoom - 1 }));
  }
  return null;
}

/** A file that failed because this device lost it is replaced by the same one, imported again. */
async function forgetLostCopies(eventId: string, files: readonly PickedFile[]): Promise<void> {
  const { queue, storage } = uploadsOfEvent(eventId);
  const picked = new Set(files.map(({ name, byteSize }) => `${byteSize} ${name}`));
  for (const { id, state, name, byteSize, ...item } of queue.items()) {
    if (state !== 'failed' || item.eventId !== eventId || !picked.has(`${byteSize} ${name}`)) continue;
    if ((await storage.files.size(id)) !== byteSize) queue.discard(id);
  }
}

export async function importFiles(eventId: string, files: PickedFile[]): Promise<void> {
  if (files.length === 0) return;
  const running = waiting.get(eventId);
  const line = running ?? [];
  // Behind any files that are waiting already.
  const earlier = line.splice(0);
  for (const file of [...importOrder(files).reverse(), ...earlier]) line.push(file);
  const afresh = { total: files.length, done: 0, arrivals: [], abandoned: null };
  updateImport(eventId, ({ total }) => (running ? { total: total + files.length } : afresh));
  forgetLostCopies(eventId, files).catch(() => {});
  if (running) return;

  waiting.set(eventId, line);
  if (!batches.has(eventId)) batches.set(eventId, { open: new Set(), arrivals: [] });
  const isWanted = (): boolean => waiting.get(eventId) === line;
  const stopWarning = warnBeforeLeaving();
  notifier.register().catch(() => {});
  let done = 0;
  const report = (): void => void (isWanted() && updateImport(eventId, () => ({ done })));
  // With the queue's own updates, so that a file is drawn once, and counted once.
  const stopReporting = useUploads.subscribe(report);
  function record(): void {
    const total = useImports.getState()[eventId]?.total ?? 0;
    if (isWanted()) recordImport(eventId, { left: total - done, total });
  }
  record();
  const inTurn = copiesAfterOriginals();
  async function work(): Promise<void> {
    for (let file = line.pop(); file && isWanted(); file = line.pop()) {
      const picked = file;
      const reason = await inTurn(picked, () => importOne(eventId, picked, isWanted)).catch(
        (error: unknown) => `It could not be copied. ${errorMessage(error)}`,
      );
      done += 1;
      record();
      if (reason) skip(eventId, file.name, reason);
    }
  }
  // More files may be picked between one worker's end and the last one's.
  while (line.length > 0 && isWanted()) await Promise.all(Array.from({ length: PARALLEL_COPIES }, work));
  stopReporting();
  report();
  if (isWanted()) waiting.delete(eventId);
  stopWarning();
  concludeIfOver(eventId);
}

/** Files that are in the queue already stay there. */
export function stopImport(eventId: string): void {
  waiting.delete(eventId);
  recordImport(eventId, null);
  updateImport(eventId, ({ done }) => ({ total: done, abandoned: null }));
}

export async function noticeAbandonedImport(eventId: string): Promise<void> {
  const abandoned = await abandonedImport(eventId);
  if (abandoned && !waiting.has(eventId)) updateImport(eventId, () => ({ abandoned }));
}
