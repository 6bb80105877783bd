// What the photographer decides about finished versions.
import type { PhotoVersion } from '@gallery/contract';
import type { Context } from '../../context';
import { notFound, Refusal } from '../../errors';
import { ownerImageUrl } from '../../store/media-urls';
import { inEvent } from '../events/repository';
import { findPhoto, findPhotos, updatePhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { moveIn } from './finished';
import { setApart } from './pairing';
import { filesOfPhoto } from './repository';
import { settle, weigh, type Locked } from './settle';
import type { FileRow } from './tables';

type Deps = Pick<Context, 'db' | 'jobs'>;

/** The camera's picture and the finished ones that can be shown, oldest first. */
function versionsAmong(files: FileRow[]): FileRow[] {
  const camera = weigh(files, null).shown?.file;
  return files.filter(({ id, role, readable }) => id === camera?.id || (role === 'finished' && readable));
}

export async function listVersions(
  { db, signer }: Pick<Context, 'db' | 'signer'>,
  photo: PhotoRow,
): Promise<PhotoVersion[]> {
  return versionsAmong(await filesOfPhoto(db, photo.id))
    .reverse()
    .map(({ sha256, name, role, thumbKey, createdAt }) => ({
      sha256,
      name,
      role,
      isShown: thumbKey === photo.thumbKey,
      addedAt: createdAt.toISOString(),
      thumbUrl: ownerImageUrl(signer, thumbKey),
    }));
}

export function showVersion({ db, jobs }: Deps, { id, eventId }: PhotoRow, sha256: string): Promise<PhotoRow> {
  return inEvent(db, eventId, async (tx, event) => {
    const version = versionsAmong(await filesOfPhoto(tx, id)).find((file) => file.sha256 === sha256);
    if (!version) throw notFound('The version');
    return settle({ jobs, tx, event }, id, { finishedSha256: version.role === 'finished' ? sha256 : null });
  });
}

const newestFinished = (files: FileRow[]): string | null =>
  files.findLast(({ role, readable }) => role === 'finished' && readable)?.sha256 ?? null;

/** The photo goes back to the version before it. */
async function takeOut(locked: Locked, photo: PhotoRow, files: FileRow[], sha256: string): Promise<FileRow> {
  const version = files.find((file) => file.sha256 === sha256 && file.role === 'finished');
  if (!version) throw notFound('The version');
  const rest = files.filter((file) => file !== version);
  if (rest.length === 0) return version;
  if (photo.finishedSha256 === sha256) await settle(locked, photo.id, { finishedSha256: newestFinished(rest) });
  return setApart(locked, version);
}

export function placePhoto(
  { db, jobs }: Deps,
  { id, eventId }: PhotoRow,
  { shotId, sha256 }: { shotId: string | null; sha256?: string },
): Promise<PhotoRow> {
  return inEvent(db, eventId, async (tx, event) => {
    const locked = { jobs, tx, event };
    const photo = (await findPhoto(tx, id))!;
    let [shot] = shotId ? await findPhotos(tx, eventId, [shotId]) : [];
    if (shot?.mergedInto) shot = await findPhoto(tx, shot.mergedInto);
    if (photo.mergedInto || (shotId && (!shot || shot.mergedInto))) throw notFound('The photo');
    if (shot?.id === id) return photo;

    const own = await filesOfPhoto(tx, id);
    const files = sha256 ? [await takeOut(locked, photo, own, sha256)] : own;
    if (!shot) return settle(locked, files[0]!.photoId, { candidates: [], finishedSha256: sha256 });
    if (files.some(({ role }) => role === 'raw')) {
      throw new Refusal('conflict', 'not_finished', 'A photo with a RAW file cannot be a version of another.');
    }
    await moveIn(locked, files, shot.id);
    if (photo.hidden) await updatePhoto(tx, shot.id, { hidden: true });
    return settle(locked, shot.id, { finishedSha256: files.findLast(({ readable }) => readable)?.sha256 });
  });
}
