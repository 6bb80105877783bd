import type { Photo, PhotoFile, UploadState } from '@gallery/contract';
import { addTo } from '@gallery/contract/lists';
import { isLive, isPair, kindOfName, PAIR_WINDOW_MS, type ShotHalf, stemOf, worstState } from '@gallery/contract/rules';
import type { UploadItem } from '@gallery/uploads';
import { mergeSorted, type Placed } from './order';
import type { PhotoView } from './photo-set';

/** One shot: the server's photo, this device's files of it, or both. Its id stays as it turns from one to the other. */
export interface Tile extends Placed {
  photo: Photo | null;
  uploads: readonly UploadItem[];
}

const NO_UPLOADS: readonly UploadItem[] = [];
const plainTiles = new WeakMap<Photo, Tile>();

export const isRawName = (name: string): boolean => kindOfName(name) === 'raw';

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
interface Half extends ShotHalf {
  photoId: string;
  announced: boolean;
}

/** The files of each photo. Until the server has said, the halves of a pair find each other by the server's rule. */
function groupByPhoto(uploads: readonly UploadItem[], { photos, byId }: PhotoView): Map<string, UploadItem[]> {
  const halves = new Map<string, Half[]>();
  const unannounced = uploads.filter((item) => !item.photoId);
  if (unannounced.length > 0) {
    for (const { id, name, capturedAt, photoId } of uploads) {
      addTo(halves, stemOf(name), { name, at: capturedAt, photoId: photoId ?? id, announced: photoId !== null });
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
    const fits = (half: Half): boolean => isPair(half, { name, at: capturedAt }) && (isRawName(name) || half.announced);
    return halves.get(stemOf(name))?.find(fits)?.photoId ?? id;
  }

  const groups = new Map<string, UploadItem[]>();
  for (const item of uploads) {
    const id = item.photoId ?? (byId.has(item.id) ? item.id : photoIdOf(item));
    addTo(groups, byId.get(id)?.mergedInto ?? id, item);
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

/** This device knows its own files better than the server does. */
export function filesOf({ photo, uploads }: Tile): (UploadItem | (PhotoFile & { state: UploadState }))[] {
  const elsewhere = photo?.files.filter((file) => !uploads.some((item) => item.sha256 === file.sha256)) ?? [];
  return [...elsewhere.map((file) => ({ ...file, state: file.uploadState })), ...uploads];
}

export function uploadStateOf(tile: Tile): UploadState {
  if (tile.uploads.length === 0) return tile.photo?.uploadState ?? 'queued';
  return worstState(filesOf(tile).map(({ state }) => state));
}

/** `live`: the server shows a picture of it, and a file of the camera's is still to come. */
export function standingOf(tile: Tile): 'queued' | 'uploading' | 'live' | 'safe' | 'failed' {
  const state = uploadStateOf(tile);
  if (state === 'uploaded') return 'safe';
  return state !== 'failed' && tile.photo && isLive(tile.photo) ? 'live' : state;
}
