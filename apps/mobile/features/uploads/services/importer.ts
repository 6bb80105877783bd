import { reasonToSkip, SCREENING_BYTES } from '@gallery/uploads';
import { notifier } from '@/services/notifier';
import { onSessionEnd } from '@/services/session';
import { errorMessage } from '@/utils/error-message';
import { sleep } from '@/utils/sleep';
import { updateImport, useImports } from '../stores/import-store';
import { useUploads } from '../stores/upload-store';
import type { PickedFile } from '../types';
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
let copying = 0;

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
  waiting.clear();
  useImports.setState({}, true);
});

/** False when there is no room. */
async function copyToQueue(uploads: Uploads, eventId: string, file: PickedFile): Promise<boolean> {
  const { queue, storage } = uploads;
  const free = await storage.files.freeBytes();
  if (free !== null && free < file.byteSize + RESERVE_BYTES && roomWillCome(uploads)) return false;
  copying += 1;
  try {
    await queue.add({ eventId, name: file.name, capturedAt: file.modifiedAt }, (id) => {
      unsent.add(id);
      return storage.copyIn(id, file);
    });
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
  const reason = await reasonToSkip({ ...file, readStart: () => uploads.storage.readStart(file, SCREENING_BYTES) });
  if (reason) return reason;
  while (isWanted() && !(await copyToQueue(uploads, eventId, file))) {
    if (!roomWillCome(uploads)) return NO_ROOM;
    updateImport(eventId, ({ waitingForRoom }) => ({ waitingForRoom: waitingForRoom + 1 }));
    await sleep(ROOM_CHECK_MS);
    updateImport(eventId, ({ waitingForRoom }) => ({ waitingForRoom: waitingForRoom - 1 }));
  }
  return null;
}

export async function importFiles(eventId: string, files: PickedFile[]): Promise<void> {
  if (files.length === 0) return;
  const running = waiting.get(eventId);
  const line = running ?? [];
  // Behind any files that are waiting already, and in name order, which keeps a RAW beside its JPEG.
  const earlier = line.splice(0);
  for (const file of [...[...files].sort((a, b) => (a.name < b.name ? 1 : -1)), ...earlier]) line.push(file);
  updateImport(eventId, ({ total }) => (running ? { total: total + files.length } : { total: files.length, done: 0 }));
  if (running) return;

  waiting.set(eventId, line);
  const isWanted = (): boolean => waiting.get(eventId) === line;
  const stopWarning = warnBeforeLeaving();
  notifier.register().catch(() => {});
  let done = 0;
  const report = (): void => void (isWanted() && updateImport(eventId, () => ({ done })));
  // With the queue's own updates, so that a file is drawn once, and counted once.
  const stopReporting = useUploads.subscribe(report);
  async function work(): Promise<void> {
    for (let file = line.pop(); file && isWanted(); file = line.pop()) {
      const reason = await importOne(eventId, file, isWanted).catch(
        (error: unknown) => `It could not be copied. ${errorMessage(error)}`,
      );
      done += 1;
      if (reason) skip(eventId, file.name, reason);
    }
  }
  // More files may be picked between one worker's end and the last one's.
  while (line.length > 0 && isWanted()) await Promise.all(Array.from({ length: PARALLEL_COPIES }, work));
  stopReporting();
  report();
  if (isWanted()) waiting.delete(eventId);
  stopWarning();
}

/** Files that are in the queue already stay there. */
export function stopImport(eventId: string): void {
  waiting.delete(eventId);
  updateImport(eventId, ({ done }) => ({ total: done }));
}
