// The first stage, on threads that analysis does not use: capture details, the thumbnail, and which photo a file belongs to.
import { looksEdited } from '@gallery/vision';
import type { Context } from '../../context';
import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import { purgeFolderJob } from '../../store/purge';
import { findEvent, inEvent } from '../events/repository';
import { placeFile, versionToShow } from './finished';
import { renditionKey, standInFolder } from './keys';
import { compareWith, findKin, traitsOf, uncompared, type Compared, type Kin } from './kin';
import { pairAgain, setApart } from './pairing';
import { discardJob } from './queueing';
import { awaitsReading, lookAt, unreadOf, type Look, type Unread } from './read';
import { filesBeside, findFile, updateFile } from './repository';
import { settle, type Locked } from './settle';
import type { FileRow } from './tables';

type Deps = Pick<Context, 'db' | 'jobs' | 'store' | 'vision'>;

/** Raise it when a reading changes meaning, and stored files are read again. */
export const DESCRIBE_VERSION = 2;

/** Work that began on a preview can still read it for this long. */
const STAND_IN_SECONDS = 600;

/** Each question is asked of a file once, so that what the photographer has answered since stands. */
async function kinOf({ tx }: Locked, file: FileRow, { isOriginal }: Unread, look: Look): Promise<Kin> {
  const read = { ...file, ...look.facts };
  const isFirstLook = look.likeness === 'other' || !file.reading;
  const mayBeShot = read.exifTime !== null && (isFirstLook || !file.exifTime);
  // An editor's marks settle it from the preview. Without them, only the original's size tells an export from a copy.
  const mayBeExport =
    file.role === 'camera' &&
    (isFirstLook || !looksEdited(traitsOf(file))) &&
    (isOriginal || looksEdited(traitsOf(read)));
  if (!look.thumb || file.role === 'finished' || !(mayBeShot || mayBeExport)) return { relatives: [] };
  const { exported, relatives } = await findKin(tx, read);
  return { exported: mayBeShot ? exported : undefined, relatives: mayBeExport ? relatives : [] };
}

/** The verdict, subjects and picks were the preview's, and end with it. */
async function leavePreview(locked: Locked, file: FileRow): Promise<FileRow> {
  const own = file.role === 'finished' ? await updateFile(locked.tx, file.id, { role: 'camera' }) : file;
  return setApart(locked, own, { wasMistaken: true });
}

async function storeReading(
  { jobs, tx }: Locked,
  file: FileRow,
  { isOriginal }: Unread,
  { facts, thumb, error }: Look,
  thumbKey: string,
): Promise<FileRow> {
  const isKnown = facts && (thumb || !file.reading);
  if (isOriginal && thumb && file.previewKey) {
    await jobs.send(tx, purgeFolderJob, { folder: standInFolder(file) }, { delaySeconds: STAND_IN_SECONDS });
  }
  return updateFile(tx, file.id, {
    ...(isKnown && { ...facts, reading: JSON.stringify(facts.reading) }),
    ...(thumb && { thumbKey }),
    ...(isOriginal && { readable: Boolean(thumb), error }),
    ...(isOriginal && thumb && { previewKey: null, describedVersion: DESCRIBE_VERSION }),
  });
}

export async function describeFile(deps: Deps, fileId: string, run: JobRun): Promise<void> {
  const { db, jobs, store } = deps;
  const unread = unreadOf(fileId, await filesBeside(db, fileId));
  const event = unread && (await findEvent(db, unread.file.eventId));
  if (!unread || !event) return;
  const { key, isOriginal, standIn } = unread;

  const look = await lookAt(deps, event, unread, run).catch((cause: unknown): Look => ({
    thumb: null,
    error: finalReason(cause, run.attempt),
  }));
  const { thumb, likeness } = look;
  const thumbKey = likeness === 'same' ? standIn!.thumbKey! : renditionKey(event.id, key, 'thumb');
  if (thumb && likeness !== 'same') await store.put(thumbKey, thumb);

  // Kin are looked for under the lock, so that files that are read together find each other, and compared outside it.
  for (let compared: Compared = new Map(); ;) {
    const toCompare = await inEvent(db, event.id, async (tx, lockedEvent) => {
      const locked = { jobs, tx, event: lockedEvent };
      const file = await findFile(tx, fileId);
      if (!file || !awaitsReading(file, isOriginal)) return [];
      if (lockedEvent.timeZone !== event.timeZone) throw new Error("The event's time zone changed meanwhile.");
      if (!isOriginal && !thumb) {
        await updateFile(tx, fileId, { previewKey: null });
        await jobs.send(tx, discardJob, { eventId: event.id, sha256: file.sha256, keys: [key] });
        return [];
      }
      const kin = await kinOf(locked, file, unread, look);
      const waiting = uncompared(kin, compared);
      if (waiting.length > 0) return waiting;

      const wasMistaken = likeness === 'other';
      let read = await storeReading(locked, file, unread, look, thumbKey);
      if (wasMistaken && standIn?.id === fileId) read = await leavePreview(locked, read);
      const pair: [FileRow, FileRow?] = read.role === 'finished' ? [read] : await pairAgain(locked, read);
      const { photoId, candidates, versionId } = await placeFile(locked, pair, kin, compared);
      await settle(locked, photoId, { candidates, wasMistaken, ...(await versionToShow(tx, photoId, versionId)) });
      return [];
    });
    if (toCompare.length === 0) return;
    compared = new Map([...compared, ...(await compareWith(deps, thumb!, toCompare, run))]);
  }
}
