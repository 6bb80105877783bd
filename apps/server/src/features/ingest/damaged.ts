import type { Tx } from '../../db/tables';
import type { JobQueue } from '../../jobs/queue';
import { updatePhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { originalKey } from '../uploads/keys';
import { summariseFiles } from '../uploads/photo-summary';
import { filesOfPhoto, updateFile } from '../uploads/repository';
import { queueDescribe } from './queueing';

/**
 * A JPEG's thumbnail may come from its screen copy, so damage to the picture itself can first show in the analysis.
 * The other half of its pair then takes over. Without one it loses the thumbnail, which keeps it from guests.
 */
export async function setAsideDamaged(jobs: JobQueue, tx: Tx, photo: PhotoRow, error: string): Promise<void> {
  const files = await filesOfPhoto(tx, photo.id);
  const damaged = files.find(({ eventId, sha256 }) => originalKey(eventId, sha256) === photo.storageKey)!;
  await updateFile(tx, damaged.id, { readable: false, error });
  await summariseFiles(tx, photo.id);

  const other = files.find((file) => file !== damaged && file.uploadState === 'uploaded' && file.readable !== false);
  if (other) return queueDescribe(jobs, tx, other);
  await updatePhoto(tx, photo.id, { analysis: 'failed', analysisError: error, thumbKey: null, width: 0, height: 0 });
}
