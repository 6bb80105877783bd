import type { Readable } from 'node:stream';
import type { ExportFormat, ExportPlan, ExportProgress, ExportScope } from '@gallery/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { safeName } from '../../downloads/file-names';
import { streamZip, type ZipEntry } from '../../downloads/zip';
import { Refusal, notFound } from '../../errors';
import { findEvent } from '../events/repository';
import type { EventRow } from '../events/tables';
import { readInSteps } from '../photos/steps';
import { subjectLabel } from '../subjects/label';
import { planFiles, type ExportedPhoto, type FilePlan, type Folder, type PlannedFile } from './export-plan';
import { findExport, insertExport, photosToExport, storeProgress, subjectFolders } from './export-repository';

const LINK_SECONDS = 3600;
/** A plan outlives its link, which is good for up to two lifetimes. */
export const PLAN_LIFETIME_MS = 3 * LINK_SECONDS * 1000;
const REPORT_EVERY_MS = 500;
/** A running export that has been silent for this long died with its process. */
const SILENCE_MS = 30_000;

const inTimeOrder = (a: ExportedPhoto, b: ExportedPhoto): number =>
  a.capturedAt.getTime() - b.capturedAt.getTime() || (a.id < b.id ? -1 : 1);

async function foldersOf(db: Db, eventId: string, scope: ExportScope): Promise<{ title?: string; folders: Folder[] }> {
  const read = (ids: string[]): Promise<ExportedPhoto[]> =>
    readInSteps(ids, (some) => photosToExport(db, eventId, some));
  if (scope.of === 'photos') {
    const photos = (await read(scope.photoIds)).sort(inTimeOrder);
    if (photos.length < new Set(scope.photoIds).size) throw notFound('A selected photo');
    return { title: scope.title, folders: [{ label: null, photos }] };
  }
  const subjects = await subjectFolders(db, eventId, scope.subjectIds);
  if (subjects.length === 0)
    throw new Refusal('unusable', 'nothing_kept', 'There are no kept photos of these people yet.');
  const photos = await read(subjects.flatMap(({ photoIds }) => photoIds));
  const byId = new Map(photos.map((photo) => [photo.id, photo]));
  const isOne = scope.subjectIds?.length === 1;
  return {
    title: isOne ? subjectLabel(subjects[0]!) : 'Subjects',
    folders: subjects.map((subject) => ({
      label: isOne ? null : subjectLabel(subject),
      photos: subject.photoIds.flatMap((id) => byId.get(id) ?? []),
    })),
  };
}

interface Layout extends FilePlan {
  fileName: string;
  fileCount: number;
  folderCount: number;
}

async function layOut(db: Db, event: EventRow, scope: ExportScope, format: ExportFormat): Promise<Layout> {
  const { title, folders } = await foldersOf(db, event.id, scope);
  const plan = planFiles(folders, format);
  const parts = [safeName(event.name, 'Photos'), safeName(title ?? '', ''), format === 'originals' && 'Originals'];
  return {
    ...plan,
    fileName: `${parts.filter(Boolean).join(' - ')}.zip`,
    fileCount: plan.files.reduce((sum, { names }) => sum + names.length, 0),
    folderCount: folders.filter(({ label }) => label !== null).length,
  };
}

export async function planExport(
  { db, signer }: Pick<Context, 'db' | 'signer'>,
  event: EventRow,
  { scope, format }: { scope: ExportScope; format: ExportFormat },
): Promise<ExportPlan> {
  const { files, ...summary } = await layOut(db, event, scope, format);
  const progress: ExportProgress = { state: 'waiting', done: 0, total: summary.fileCount, missing: [] };
  const { id } = await insertExport(db, {
    eventId: event.id,
    format,
    scope: JSON.stringify(scope),
    progress: JSON.stringify(progress),
  });
  return {
    ...summary,
    id,
    url: signer.signUrl(`/exports/${id}/zip`, {}, LINK_SECONDS),
    estimatedBytes: files.reduce((sum, { names, estimatedBytes }) => sum + names.length * estimatedBytes, 0),
  };
}

export async function readProgress(db: Db, eventId: string, exportId: string): Promise<ExportProgress> {
  const row = await findExport(db, exportId);
  if (row?.eventId !== eventId) throw notFound('The export');
  const hasDied = row.progress.state === 'running' && Date.now() - row.updatedAt.getTime() > SILENCE_MS;
  return hasDied ? { ...row.progress, state: 'interrupted' } : row.progress;
}

type Streaming = Pick<Context, 'db' | 'store' | 'vision' | 'log'>;

function entryOf({ store, vision }: Streaming, { names, key, needsRendering, capturedAt }: PlannedFile): ZipEntry {
  return {
    names,
    modifiedAt: capturedAt,
    async open(signal) {
      if (!needsRendering) return (await store.open(key)).stream;
      return store.withLocalFile(key, (path) => vision.run('renderForPrint', { path }, 'bulk', signal));
    },
  };
}

/** Progress goes through the database, because the app may ask another process for it. */
function streamWithProgress(context: Streaming, exportId: string, { files, fileCount, leftOut }: Layout): Readable {
  const { db, log, vision } = context;
  const progress: ExportProgress = { state: 'running', done: 0, total: fileCount, missing: [] };
  let reported = Promise.resolve();
  const report = (): void => {
    reported = reported
      .then(() => storeProgress(db, exportId, progress))
      .catch((error: unknown) => log.warn({ err: error, exportId }, 'export progress was not stored'));
  };

  const zip = streamZip(
    files.map((file) => entryOf(context, file)),
    {
      leftOut,
      lookAhead: vision.threads.bulk,
      onEntry({ names }, failure) {
        progress.done += names.length;
        if (!failure) return;
        progress.missing.push(...failure.missing);
        log.error({ err: failure.error, exportId }, 'a file was left out of an export');
      },
    },
  );
  report();
  const timer = setInterval(report, REPORT_EVERY_MS);
  return zip.once('close', () => {
    clearInterval(timer);
    progress.state = zip.readableEnded ? 'done' : 'interrupted';
    report();
  });
}

/** The files are listed again now, so the ZIP has the verdicts and edits of this moment. */
export async function openExport(
  context: Streaming,
  exportId: string,
): Promise<{ fileName: string; stream(): Readable }> {
  const row = await findExport(context.db, exportId);
  const event = row && (await findEvent(context.db, row.eventId));
  if (!row || !event) throw notFound('The export');
  const layout = await layOut(context.db, event, row.scope, row.format);
  return { fileName: layout.fileName, stream: () => streamWithProgress(context, exportId, layout) };
}
