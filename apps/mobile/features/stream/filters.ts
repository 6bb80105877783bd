import type { CullReason, Photo, Sensitivity } from '@gallery/contract';
import { isCloseCall } from '@/features/culling/close-calls';
import { IS } from '@/features/photos/feed/counts';
import type { Tile } from '@/features/photos/feed/tiles';
import { search } from '@/utils/search';

interface FilterRule {
  label: string;
  /** The others show only while they hold something. */
  always?: boolean;
  /** Is there to be emptied, one verdict after another. */
  isQueue?: boolean;
  shortcut?: string;
  test(photo: Photo, sensitivity: Sensitivity): boolean;
  nothing: [title: string, message: string];
}

/** In the order of their chips. */
const RULES = {
  all: {
    label: 'All',
    always: true,
    shortcut: '1',
    test: IS.all,
    nothing: ['Ready for the first shot', 'Each photo shows here as you take it.'],
  },
  held: {
    label: 'Waiting',
    isQueue: true,
    shortcut: '7',
    test: IS.held,
    nothing: ['Nothing waits for review', 'Kept photos wait here until you release them to guests.'],
  },
  kept: {
    label: 'Kept',
    always: true,
    shortcut: '2',
    test: IS.kept,
    nothing: ['Nothing kept yet', 'Photos that pass culling show here, and guests see these.'],
  },
  rejected: {
    label: 'Rejected',
    always: true,
    shortcut: '3',
    test: IS.rejected,
    nothing: ['Nothing rejected', 'Blinks, blur, bad exposure and duplicates show here. They are never deleted.'],
  },
  close: {
    label: 'Close calls',
    isQueue: true,
    shortcut: '6',
    test: isCloseCall,
    nothing: ['No close calls', 'Verdicts that could have gone either way show here, until you settle them.'],
  },
  edited: {
    label: 'Edited',
    always: true,
    shortcut: '4',
    test: IS.edited,
    nothing: ['Nothing edited yet', 'Open a photo and choose Edit, or retouch them all at once.'],
  },
  'edit-failed': {
    label: 'Edit failed',
    test: (photo) => Boolean(photo.editError),
    nothing: ['No edit has failed', 'Photos whose retouching could not be saved show here.'],
  },
  finished: {
    label: 'Finished',
    shortcut: '8',
    test: IS.finished,
    nothing: ['Nothing finished yet', "Import your editor's exports, and each takes the place of its shot."],
  },
  deleted: {
    label: 'Deleted',
    shortcut: '5',
    test: IS.all,
    nothing: ['Nothing deleted', 'Deleted photos wait here, and can be restored.'],
  },
} satisfies Record<string, FilterRule>;

export type Filter = keyof typeof RULES;
export const FILTERS: Record<Filter, FilterRule> = RULES;
export const FILTER_NAMES = Object.keys(RULES) as Filter[];

export function filterTiles(tiles: readonly Tile[], filter: Filter, sensitivity: Sensitivity): Tile[] {
  const { test } = FILTERS[filter];
  const deleted = filter === 'deleted';
  return tiles.filter(({ photo }) =>
    photo ? photo.deleted === deleted && test(photo, sensitivity) : filter === 'all',
  );
}

/** Why culling rejected a photo. One that the photographer rejected has no reason. */
export function reasonOf({ photo }: Tile): CullReason | null {
  return photo?.cullState === 'rejected' && !photo.userOverride ? photo.cullReason : null;
}

export const OWNER = 'me';
/** A key may have any name, so it is marked as one. */
export const shooterOf = ({ photo }: Tile): string => (photo?.shooter ? `@${photo.shooter}` : OWNER);

export interface Narrowing {
  name?: string;
  camera?: string;
  shooter?: string;
  /** Those of one person. */
  photoIds?: ReadonlySet<string>;
}

/** Any of a shot's files may have the name, so that its RAW or its export finds it too. */
export function narrowTiles(tiles: Tile[], { name = '', camera, shooter, photoIds }: Narrowing): Tile[] {
  const left = tiles.filter(
    (tile) =>
      (!camera || tile.photo?.cameraId === camera) &&
      (!shooter || shooterOf(tile) === shooter) &&
      (!photoIds || photoIds.has(tile.id)),
  );
  return search(left, name, ({ cameraFileName, photo }) =>
    [cameraFileName, ...(photo?.files.map((file) => file.name) ?? [])].join(' '),
  );
}
