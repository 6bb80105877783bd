import { randomUUID } from 'node:crypto';
import type { Api } from '@gallery/contract/client';
import { type QueueOptions, UploadQueue } from '../queue';
import { openFolder } from './folder';
import { sendFromFolder } from './send';
import { shrinkInFolder } from './shrink';

export { openFolder, sendFromFolder, shrinkInFolder };

export interface FolderQueueOptions extends Partial<QueueOptions> {
  /** Where unfinished uploads wait. Use one folder for each server and account. */
  folder: string;
  serverUrl: string;
  api: Api;
}

/** A started queue that has taken up whatever an earlier run left in the folder. */
export async function openFolderQueue({ folder, serverUrl, ...options }: FolderQueueOptions): Promise<UploadQueue> {
  const send = sendFromFolder(folder, serverUrl);
  const queue = new UploadQueue({
    ...(await openFolder(folder)),
    send,
    shrink: shrinkInFolder(folder),
    newId: randomUUID,
    ...options,
  });
  await queue.start();
  return queue;
}
