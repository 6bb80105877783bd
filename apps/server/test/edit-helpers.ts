import type { EditParams, JobProgress } from '@gallery/contract';
import sharp from 'sharp';
import { unique, until, type Account, type TestServer } from './support';

const GREY = sharp({ create: { width: 96, height: 64, channels: 3, background: '#646464' } }).jpeg();

export const greyJpeg = async () => unique(await GREY.clone().toBuffer());

export function finished(account: Account, id: string) {
  return until(async () => {
    const job = await account.api('GET /jobs/:id', { params: { id } });
    return job.state === 'done' && job;
  }) as Promise<JobProgress>;
}

export async function saveEdit(account: Account, photoId: string, params: Partial<EditParams>) {
  const { edit, jobId } = await account.api('POST /edits', { body: { photoId, params } });
  await finished(account, jobId);
  return (await versionsOf(account, photoId)).edits.find(({ id }) => id === edit.id)!;
}

export const versionsOf = (account: Account, id: string) => account.api('GET /photos/:id/edits', { params: { id } });

/** A new event of plain grey photos, all kept. */
export async function keptPhotos(account: Account, count: number) {
  const { id: eventId } = await account.createEvent();
  const photoIds: string[] = [];
  for (let n = 1; n <= count; n++)
    photoIds.push(await account.upload(eventId, await greyJpeg(), { name: `IMG_${n}.JPG` }));
  await account.analysed(eventId);
  await account.api('PATCH /events/:id/photos', { params: { id: eventId }, body: { photoIds, cullState: 'kept' } });
  return { eventId, photoIds };
}

/** Takes a photo's original out of the store, as a disk fault would. Returns how to put it back. */
export async function loseOriginal(server: TestServer, account: Account, id: string) {
  const { storageKey } = await account.api('GET /photos/:id', { params: { id } });
  const bytes = await server.context.store.read(storageKey);
  await server.context.store.remove(storageKey);
  return () => server.context.store.put(storageKey, bytes);
}
