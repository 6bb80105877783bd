// A file that was developed or edited from a shot that the event holds becomes a version of that photo.
import { isResized, looksEdited, placeAmong, type Lead } from '@gallery/vision';
import type { Tx } from '../../db/tables';
import { findPhoto, updatePhoto } from '../photos/repository';
import { leadsOf, traitsOf, type Compared, type Kin } from './kin';
import { absorb } from './pairing';
import { filesOfPhoto, updateFile } from './repository';
import { retire, type Decided, type Locked } from './settle';
import type { FileRow } from './tables';

interface Place {
  photoId: string;
  /** The shots that the photographer must choose from. */
  candidates?: string[];
  /** The file that has just become a finished version. */
  versionId?: string;
}

/** Versions that arrive this close, one in colour and one not, were exported to be seen side by side. */
const TOGETHER_MS = 3600_000;

const markFinished = (tx: Tx, { id }: FileRow, photoId: string): Promise<FileRow> =>
  updateFile(tx, id, { photoId, role: 'finished' });

/** The caller settles the shot. */
export async function moveIn(locked: Locked, files: FileRow[], shotId: string): Promise<void> {
  for (const file of files) await markFinished(locked.tx, file, shotId);
  await retire(locked, files[0]!.photoId, shotId);
}

/** Puts a shot's files in the place of `version`, which has stood in for them. False if that photo has such files. */
async function moveBehind(locked: Locked, { photoId }: FileRow, version: FileRow): Promise<boolean> {
  const { tx } = locked;
  const [own, held] = [await filesOfPhoto(tx, photoId), await filesOfPhoto(tx, version.photoId)];
  const taken = held.filter(({ id, role }) => id !== version.id && role !== 'finished').map(({ role }) => role);
  if (own.some(({ role }) => taken.includes(role))) return false;
  await markFinished(tx, version, version.photoId);
  await absorb(locked, photoId, version.photoId);
  return true;
}

/** Whether the photo has a version from the same sitting in the other tone, and none of this name. */
function hasTwin(file: FileRow, held: FileRow[]): boolean {
  const versions = held.filter(
    (row) => row.role === 'finished' || (row.role === 'camera' && looksEdited(traitsOf(row))),
  );
  const isTwin = ({ reading, createdAt }: FileRow): boolean =>
    reading?.isMono === !file.reading?.isMono && Math.abs(+file.createdAt - +createdAt) < TOGETHER_MS;
  return versions.some(isTwin) && !versions.some(({ stem }) => stem === file.stem);
}

async function joinShot(locked: Locked, file: FileRow, lead: Lead & { row: FileRow }): Promise<Place> {
  const { tx } = locked;
  const { row, held, photoId } = lead;
  const traits = traitsOf(file);
  // Cameras can send a small JPEG at once, and the card brings the large one. Neither is finished, and the larger is shown.
  if (row.role === 'camera' && isResized(traits, lead)) {
    if (traits.width < held.width || !(await moveBehind(locked, file, row))) await moveIn(locked, [file], photoId);
    return { photoId };
  }
  if (hasTwin(file, await filesOfPhoto(tx, photoId))) {
    await markFinished(tx, file, file.photoId);
    const { hidden, deleted, userOverride, cullState } = (await findPhoto(tx, photoId))!;
    await updatePhoto(tx, file.photoId, { hidden, deleted, ...(userOverride && { userOverride, cullState }) });
    // Neither may be culled as the other's duplicate.
    if (!userOverride) await updatePhoto(tx, photoId, { userOverride: true, cullState: 'kept', cullReason: null });
    return { photoId: file.photoId, versionId: file.id };
  }
  // Of two files that nothing else puts in order, the one sent later is the newer, whichever was read first.
  const isAlike = lead.name === 'same' && lead.isSameTime && looksEdited(traits) === looksEdited(held);
  const wasOvertaken = row.role === 'camera' && isAlike && file.createdAt < row.createdAt;
  if (wasOvertaken && (await moveBehind(locked, file, row))) return { photoId, versionId: row.id };
  await moveIn(locked, [file], photoId);
  return { photoId, versionId: file.id };
}

/** Says which photo a file that was just read belongs to. `half` is the other file of its pair. */
export async function placeFile(
  locked: Locked,
  [file, half]: [FileRow, FileRow?],
  kin: Kin,
  compared: Compared,
): Promise<Place> {
  const { tx } = locked;
  const { photoId } = file;
  if (file.role === 'finished') return { photoId, versionId: file.id };
  const leads = leadsOf(kin, compared);
  // What looked like a RAW's JPEG was developed from it.
  const picture = half && (file.role === 'raw' ? half : file);
  if (picture?.reading?.origin?.isEdited) {
    return { photoId, versionId: (await markFinished(tx, picture, photoId)).id };
  }
  const { exported } = kin;
  if (exported && exported.photoId !== photoId && !half?.exifTime && (await moveBehind(locked, file, exported))) {
    return { photoId: exported.photoId, versionId: exported.id, candidates: [] };
  }
  const { shots, isSure } = placeAmong(traitsOf(file), leads);
  if (!shots[0] || (await filesOfPhoto(tx, photoId)).length > 1) return { photoId };
  return isSure ? joinShot(locked, file, shots[0]) : { photoId, candidates: shots.map((shot) => shot.photoId) };
}

/** The newest finished version takes over, once, when it has just been read or placed. */
export async function versionToShow(tx: Tx, photoId: string, versionId?: string): Promise<Decided> {
  if (!versionId) return {};
  const newest = (await filesOfPhoto(tx, photoId)).findLast(({ role, readable }) => role === 'finished' && readable);
  return newest?.id === versionId ? { finishedSha256: newest.sha256 } : {};
}
