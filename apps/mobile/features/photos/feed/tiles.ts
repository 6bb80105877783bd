import type { CullReason, Photo, UploadState } from '@gallery/contract';
import { kindOfName, PAIR_WINDOW_MS, splitFileName } from '@gallery/contract/rules';
import type { UploadItem } from '@gallery/uploads';
import { mergeSorted, type Placed } from './order';
import type { PhotoView } from './photo-set';

/** One shot: the server's photo, this device's files of it, or both. Its id stays as it turns from one to the other. */
export interface Tile extends Placed {
  photo: Photo | null;
  uploads: readonly UploadItem[];
}

export const FILTERS = ['all', 'kept', 'rejected', 'edited', 'deleted'] as const;
export type Filter = (typeof FILTERS)[number];

const NO_UPLOADS: readonly UploadItem[] = [];
const plainTiles = new WeakMap<Photo, Tile>();

export const isRawName = (name: string): boolean => kindOfName(name) === 'raw';
const stemOf = (name: string): string => splitFileName(name).stem.toLowerCase();

/** The same photo always gives the same tile, so that React skips it. */
export function tileOf(photo: Photo): Tile {
  let tile = plainTiles.get(photo);
  if (!tile) {
    const { id, capturedAt, cameraFileName } = photo;
    plainTiles.set(photo, (tile = { id, capturedAt, cameraFileName, photo, uploads: NO_UPLOADS }));
  }
  return tile;
}

/** A file or a photo that the other half of a RAW+JPEG pair could join. */
interface Half {
  name: string;
  at: number;
  photoId: string;
  announced: boolean;
}

function append<T>(lists: Map<string, T[]>, key: string, value: T): void {
  if (!lists.get(key)?.push(value)) lists.set(key, [value]);
}

/** The files of each photo. Until the server has said, the halves of a pair find each other by the server's rule. */
function groupByPhoto(uploads: readonly UploadItem[], { photos, byId }: PhotoView): Map<string, UploadItem[]> {
  const halves = new Map<string, Half[]>();
  const unannounced = uploads.filter((item) => !item.photoId);
  if (unannounced.length > 0) {
    for (const { id, name, capturedAt, photoId } of uploads) {
      append(halves, stemOf(name), { name, at: capturedAt, photoId: photoId ?? id, announced: photoId !== null });
    }
    // Newest first, and a partner is no older than this.
    const earliest = unannounced.reduce((least, item) => Math.min(least, item.capturedAt), Infinity);
    const since = new Date(earliest - PAIR_WINDOW_MS).toISOString();
    for (const { id, cameraFileName: name, capturedAt } of photos) {
      if (capturedAt < since) break;
      halves.get(stemOf(name))?.push({ name, at: Date.parse(capturedAt), photoId: id, announced: true });
    }
  }

  function photoIdOf({ id, name, capturedAt }: UploadItem): string {
    const isRaw = isRawName(name);
    const fits = (half: Half): boolean =>
      isRawName(half.name) !== isRaw && Math.abs(half.at - capturedAt) <= PAIR_WINDOW_MS && (isRaw || half.announced);
    return halves.get(stemOf(name))?.find(fits)?.photoId ?? id;
  }

  const groups = new Map<string, UploadItem[]>();
  for (const item of uploads) {
    const id = item.photoId ?? (byId.has(item.id) ? item.id : photoIdOf(item));
    append(groups, byId.get(id)?.mergedInto ?? id, item);
  }
  return groups;
}

export function buildTiles(view: PhotoView, uploads: readonly UploadItem[]): Tile[] {
  const { photos, byId } = view;
  const groups = groupByPhoto(uploads, view);
  const tiles = photos.map((photo) => {
    const own = groups.get(photo.id);
    groups.delete(photo.id);
    return own ? { ...tileOf(photo), uploads: own } : tileOf(photo);
  });
  const local = [...groups].map(([id, own]): Tile => {
    const photo = byId.get(id);
    if (photo) return { ...tileOf(photo), uploads: own };
    const { capturedAt, name } = own.find((item) => !isRawName(item.name)) ?? own[0]!;
    return { id, capturedAt: new Date(capturedAt).toISOString(), cameraFileName: name, photo: null, uploads: own };
  });
  return local.length > 0 ? mergeSorted(tiles, local) : tiles;
}

const WORST_FIRST: UploadState[] = ['failed', 'uploading', 'queued', 'uploaded'];

/** A shot is safe only when each of its files is. This device knows its own files better than the server does. */
export function uploadStateOf({ photo, uploads }: Tile): UploadState {
  if (uploads.length === 0) return photo?.uploadState ?? 'queued';
  const elsewhere = photo?.files.filter((file) => !uploads.some((item) => item.sha256 === file.sha256)) ?? [];
  const states = [...uploads.map((item) => item.state), ...elsewhere.map((file) => file.uploadState)];
  return WORST_FIRST.find((state) => states.includes(state))!;
}

export function matchesFilter({ photo }: Tile, filter: Filter): boolean {
  if (photo?.deleted || filter === 'deleted') return filter === 'deleted' && Boolean(photo?.deleted);
  if (filter === 'edited') return Boolean(photo?.currentEditId);
  return filter === 'all' || photo?.cullState === filter;
}

/** Why culling rejected a photo. One that the photographer rejected has no reason. */
export function reasonOf(photo: Photo | null): CullReason | null {
  return photo?.cullState === 'rejected' && !photo.userOverride && !photo.deleted ? photo.cullReason : null;
}

export interface Tally {
  received: number;
  safe: number;
  failed: number;
  /** Not safe, and with no file on this device. */
  elsewhere: number;
}

/** The server's counts, corrected by what this device knows. */
export function tallyShots(tiles: readonly Tile[], { counts }: PhotoView): Tally {
  const tally = { received: counts.all, safe: counts.uploaded, failed: 0, elsewhere: 0 };
  for (const tile of tiles) {
    if (tile.photo?.deleted) continue;
    const state = uploadStateOf(tile);
    if (!tile.photo) tally.received += 1;
    tally.safe += Number(state === 'uploaded') - Number(tile.photo?.uploadState === 'uploaded');
    tally.failed += Number(state === 'failed');
    tally.elsewhere += Number(state !== 'uploaded' && tile.uploads.every((item) => item.state === 'uploaded'));
  }
  return tally;
}

/** While the reader is scrolled down, tiles that would push the view are held back. Older ones may join at the end. */
export function holdBack(tiles: readonly Tile[], seen: readonly Tile[], seenIds: ReadonlySet<string>): Tile[] {
  const oldest = seen.at(-1)?.capturedAt ?? '';
  return tiles.filter((tile) => seenIds.has(tile.id) || tile.capturedAt <= oldest);
}
