import type { UploadItem } from '@gallery/uploads';
import { confirm } from '@/components/ui';
import { plural } from '@/utils/format';
import { type Uploads, uploadsOfItem } from './queue';

/** Asks, and then takes files out of the queue and off this device. Resolves with the answer. */
export async function removeUploads(items: readonly UploadItem[]): Promise<boolean> {
  const lost = items.some((item) => item.live)
    ? 'The server has at most a small preview of what is removed'
    : 'What is removed has not been uploaded';
  const agreed = await confirm({
    title: `Remove ${items.length === 1 ? items[0]!.name : plural(items.length, 'file')} from the queue?`,
    message: `${lost}, and this device's copy is deleted. Keep the camera's card.`,
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (!agreed) return false;

  const removed = items.flatMap(({ id }) => {
    const uploads = uploadsOfItem(id);
    const item = uploads?.queue.item(id);
    uploads?.queue.discard(id);
    return uploads && item ? [{ ...item, uploads }] : [];
  });
  void withdraw(removed);
  return true;
}

/** The server would go on waiting for what was announced. If it cannot be told, those tiles stay, marked not safe. */
async function withdraw(removed: (UploadItem & { uploads: Uploads })[]): Promise<void> {
  const queues = new Set(removed.map(({ uploads }) => uploads.queue));
  const stillQueued = new Set([...queues].flatMap((queue) => queue.items().map((item) => item.sha256)));
  for (const { id, photoId, sha256, eventGone, uploads } of removed) {
    if (!sha256 || eventGone || stillQueued.has(sha256)) continue;
    await uploads.api('DELETE /photos/:id/files/:sha256', { params: { id: photoId ?? id, sha256 } }).catch(() => {});
  }
}
