import type { MarkedPhoto } from '../api/culling';
import { groupBy } from '../lists';
import { plural } from '../plural';
import { kindOfName, splitFileName } from '../rules';
import { mergeSidecar } from './xmp';

/** One folder on the photographer's computer, as the browser or the command sees it. */
export interface Folder {
  list(): Promise<{ files: string[]; folders: Folder[] }>;
  sizeOf(name: string): Promise<number>;
  read(name: string): Promise<string>;
  /** All or nothing. */
  replace(name: string, text: string): Promise<void>;
}

export interface SidecarReport {
  written: number;
  upToDate: number;
  withOwnMarks: number;
  /** Photos with a verdict and no file in the folder. */
  absent: number;
  leftAlone: { name: string; reason: string }[];
}

/** The files of one shot, which share a sidecar. */
interface Shot {
  folder: Folder;
  key: string;
  names: string[];
  sidecar: string | undefined;
}

/** Lightroom replaces a photo's edits with its sidecar's when it reads one, so they must be in there first. */
export const LIGHTROOM_STEPS =
  'If these photos are in Lightroom already, choose Save Metadata to Files there first, and Read Metadata from Files afterwards.';

const keyOf = (name: string): string => splitFileName(name).stem.toLowerCase();
const extensionOf = (name: string): string => splitFileName(name).extension;

async function shotsIn(folder: Folder): Promise<Shot[]> {
  const { files, folders } = await folder.list();
  const shots = [...groupBy(files, keyOf)].flatMap(([key, all]) => {
    const names = all.filter((name) => kindOfName(name));
    return names.length > 0 ? [{ folder, key, names, sidecar: all.find((name) => extensionOf(name) === 'xmp') }] : [];
  });
  for (const inner of folders) shots.push(...(await shotsIn(inner)));
  return shots;
}

/** Cameras reuse names, so a file's size decides. A name alone will do only where nothing speaks against it. */
async function photoOf(shot: Shot, namesakes: MarkedPhoto[], isOnlyShot: boolean): Promise<MarkedPhoto | undefined> {
  const local = await Promise.all(shot.names.map(async (name) => ({ name, size: await shot.folder.sizeOf(name) })));
  const pairsOf = ({ files }: MarkedPhoto) =>
    files.flatMap(({ name, byteSize }) =>
      local
        .filter((file) => extensionOf(file.name) === extensionOf(name))
        .map(({ size }) => ({ name, isSame: size === byteSize })),
    );
  const sure = namesakes.filter((photo) => pairsOf(photo).some(({ isSame }) => isSame));
  if (sure.length === 1) return sure[0];
  // Editors write into JPEGs and DNGs, but never into a camera's own RAW.
  const isAnother = pairsOf(namesakes[0]!).some(
    ({ name }) => kindOfName(name) === 'raw' && extensionOf(name) !== 'dng',
  );
  return namesakes.length === 1 && isOnlyShot && !isAnother ? namesakes[0] : undefined;
}

/** Gives each photo's files, in the folder or below it, a sidecar with its marks. */
export async function writeSidecars(
  root: Folder,
  photos: MarkedPhoto[],
  onProgress?: (done: number, total: number) => void,
): Promise<SidecarReport> {
  const byKey = groupBy(photos, ({ name }) => keyOf(name));
  const shots = (await shotsIn(root)).filter(({ key }) => byKey.has(key));
  const shotsByKey = groupBy(shots, ({ key }) => key);
  const absent = photos.filter(({ name, marks }) => marks && !shotsByKey.has(keyOf(name))).length;
  const report: SidecarReport = { written: 0, upToDate: 0, withOwnMarks: 0, absent, leftAlone: [] };

  for (const [index, shot] of shots.entries()) {
    onProgress?.(index, shots.length);
    const name = shot.sidecar ?? `${splitFileName(shot.names[0]!).stem}.xmp`;
    try {
      const photo = await photoOf(shot, byKey.get(shot.key)!, shotsByKey.get(shot.key)!.length === 1);
      if (!photo) throw new Error('Its photo may be another one of the same name.');
      if (!photo.marks) continue;
      const merged = mergeSidecar(shot.sidecar ? await shot.folder.read(name) : null, photo.marks);
      if (merged.isChanged) await shot.folder.replace(name, merged.text);
      report[merged.isChanged ? 'written' : 'upToDate']++;
      if (merged.hasOwnMarks) report.withOwnMarks++;
    } catch (error) {
      report.leftAlone.push({ name, reason: (error as Error).message });
    }
  }
  return report;
}

export function describeSidecars({ written, upToDate, withOwnMarks, absent, leftAlone }: SidecarReport): string {
  return [
    `${plural(written, 'sidecar')} written`,
    upToDate > 0 && `${upToDate} up to date`,
    withOwnMarks > 0 && `your own marks kept in ${withOwnMarks}`,
    leftAlone.length > 0 && `${leftAlone.length} left alone`,
    absent > 0 && `${plural(absent, 'photo')} not in this folder`,
  ]
    .filter(Boolean)
    .join(', ');
}
