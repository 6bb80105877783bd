import type { Readable } from 'node:stream';
import type { ExportFormat, ExportPlan, ExportProgress, ExportScope } from '@gallery/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { safeName } from '../../downloads/file-names';
import { type MissingFile, streamZip, type ZipEntry } from '../../downloads/zip';
import { Refusal, notFound } from '../../errors';
import { findEvent } from '../events/repository';
import type { EventRow } from '../events/tables';
import { readInSteps } from '../photos/steps';
import { subjectLabel } from '../subjects/label';
import { planFiles, type FilePlan, type PlannedFile } from './export-plan';
import { findExport, insertExport, photosToExport, storeProgress, subjectFolders } from './export-repository';
import { readBook } from './open-book';
import { listPhotos } from './repository';

const LINK_SECONDS = 3600;
/** A plan outlives its link, which is good for up to two lifetimes. */
export const PLAN_LIFETIME_MS = 3 * LINK_SECONDS * 1000;
const REPORT_EVERY_MS = 500;
/** A running export that has been silent for this long died with its process. */
const SILENCE_MS = 30_000;

const SET_ASIDE = {
  'not-kept': 'It is in the book, but no longer kept.',
  deleted: 'It is in the book, but was deleted.',
};

interface Contents {
  title?: string;
  folders: { label: string | null; photoIds: string[] }[];
  leftOut?: MissingFile[];
}

async function contentsOf(db: Db, eventId: string, scope: ExportScope): Promise<Contents> {
  if (scope.of === 'photos') {
    const photoIds = (await listPhotos(db, eventId, null, scope.photoIds)).map(({ id }) => id);
    if (photoIds.length < new Set(scope.photoIds).size) throw notFound('A selected photo');
    return { title: scope.title, folders: [{ label: null, photoIds }] };
  }
  if (scope.of === 'book') {
    const { name: title, photoIds, setAside } = await readBook(db, eventId, scope.bookId);
    const leftOut = setAside.map(({ name, reason }) => ({ name, reason: SET_ASIDE[reason] }));
    return { title, folders: [{ label: null, photoIds }], leftOut };
  }
  const subjects = await subjectFolders(db, eventId, scope.subjectIds);
  if (subjects.length === 0)
    throw new Refusal('unusable', 'nothing_kept', 'There are no kept photos of these people yet.');
  const isOne = scope.subjectIds?.length === 1;
  return {
    title: isOne ? subjectLabel(subjects[0]!) : 'Subjects',
    folders: subjects.map((subject) => ({ label: isOne ? null : subjectLabel(subject), photoIds: subject.photoIds })),
  };
}

interface Layout extends FilePlan {
  fileName: string;
  fileCount: number;
  folderCount: number;
  hiddenCount: number;
}

async function layOut(db: Db, event: EventRow, scope: ExportScope, format: ExportFormat): Promise<Layout> {
  const { title, leftOut = [], ...contents } = await contentsOf(db, event.id, scope);
  const ids = contents.folders.flatMap(({ photoIds }) => photoIds);
  const photos = await readInSteps(ids, (some) => photosToExport(db, event.id, some));
  const byId = new Map(photos.filter(({ hidden }) => scope.includeHidden || !hidden).map((photo) => [photo.id, photo]));
  const folders = contents.folders
    .map(({ label, photoIds }) => ({ label, photos: photoIds.flatMap((id) => byId.get(id) ?? []) }))
    .filter((folder) => folder.photos.length > 0);
  const plan = planFiles(folders, format);
  const parts = [safeName(event.name, 'Photos'), safeName(title ?? '', ''), format === 'originals' && 'Originals'];
  return {
    ...plan,
    leftOut: [...leftOut, ...plan.leftOut],
    hiddenCount: photos.filter(({ hidden }) => hidden).length,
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
