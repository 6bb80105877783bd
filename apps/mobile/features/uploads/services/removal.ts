import type { UploadItem } from '@gallery/uploads';
import { confirm } from '@/components/ui';
import { api } from '@/services/api';
import { plural } from '@/utils/format';
import { currentUploads } from './queue';

/** Asks, and then takes files out of the queue and off this device. */
export async function removeUploads(items: readonly UploadItem[]): Promise<void> {
  const agreed = await confirm({
    title: `Remove ${items.length === 1 ? items[0]!.name : plural(items.length, 'file')} from the queue?`,
    message: "What is removed has not been uploaded, and this device's copy is deleted. Keep the camera's card.",
    confirmLabel: 'Remove',
    destructive: true,
  });
  const queue = currentUploads()?.queue;
  if (!agreed || !queue) return;

  const ids = new Set(items.map((item) => item.id));
  const removed = queue.items().filter((item) => ids.has(item.id));
  for (const { id } of removed) queue.discard(id);

  // The server would go on waiting for what was announced. If it cannot be told, those tiles stay, marked not safe.
  const stillQueued = new Set(queue.items().map((item) => item.sha256));
  for (const { id, photoId, sha256 } of removed) {
    if (!sha256 || stillQueued.has(sha256)) continue;
    await api('DELETE /photos/:id/files/:sha256', { params: { id: photoId ?? id, sha256 } }).catch(() => {});
  }
}
