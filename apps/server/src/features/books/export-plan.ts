import {
  FILE_EXTENSIONS,
  isTooSmallForPrint,
  splitFileName,
  type ExportFormat,
  type PhotoFile,
} from '@gallery/contract';
import { addTo } from '@gallery/contract/lists';
import { numberPrefix, safeName, safeStem, uniqueNames } from '../../downloads/file-names';
import type { MissingFile } from '../../downloads/zip';
import { hashInKey, originalKey } from '../photos/keys';
import { currentLook, isFullSize } from '../photos/look';
import type { PhotoRow } from '../photos/tables';

export const EXPORTED_COLUMNS = [
  'id',
  'eventId',
  'cameraFileName',
  'capturedAt',
  'width',
  'height',
  'files',
  'hidden',
  'shown',
  'storageKey',
  'thumbKey',
  'previewKey',
  'editThumbKey',
  'editPreviewKey',
  'editOutputKey',
  'editSourceKey',
  'analysisError',
] as const;
export type ExportedPhoto = Pick<PhotoRow, (typeof EXPORTED_COLUMNS)[number]>;

export interface Folder {
  /** Null for the top of the ZIP. */
  label: string | null;
  photos: ExportedPhoto[];
}

export interface PlannedFile {
  /** One for each folder that holds it. */
  names: string[];
  key: string;
  /** An original that has to be made into a print file first. */
  needsRendering: boolean;
  capturedAt: Date;
  estimatedBytes: number;
}

export interface FilePlan {
  files: PlannedFile[];
  leftOut: MissingFile[];
  photoCount: number;
  tooSmallCount: number;
}

const TOO_SMALL_MARK = ' (small for print)';
const FINISHED_MARK = ' (finished)';
const PRINT_BYTES_PER_PIXEL = 0.3;
const NOT_UPLOADED = 'It has not finished uploading.';
const AWAITS_ORIGINAL = 'Only its preview has arrived. It still waits for its original.';

const isStored = ({ uploadState }: PhotoFile): boolean => uploadState === 'uploaded';

/** The file's own extension, unless its bytes say otherwise. Only its name tells one maker's RAW from another's. */
function extensionOf({ name, kind }: PhotoFile): string {
  const { extension } = splitFileName(name);
  if (FILE_EXTENSIONS[kind].includes(extension)) return name.trim().slice(-extension.length);
  return kind === 'raw' ? kind : FILE_EXTENSIONS[kind][0]!;
}

type Source = Omit<PlannedFile, 'names' | 'capturedAt'> & { ending: string };

function sourcesOf(photo: ExportedPhoto, format: ExportFormat): (Source | MissingFile)[] {
  if (format === 'originals') {
    const files = photo.files.filter(
      ({ role, sha256 }) => role !== 'finished' || sha256 === hashInKey(photo.storageKey),
    );
    return files.map((file) =>
      isStored(file)
        ? {
            key: originalKey(photo.eventId, file.sha256),
            ending: `${file.role === 'finished' ? FINISHED_MARK : ''}.${extensionOf(file)}`,
            needsRendering: false,
            estimatedBytes: file.byteSize,
          }
        : { name: file.name, reason: NOT_UPLOADED },
    );
  }
  const name = photo.cameraFileName;
  if (photo.shown === 'preview') return [{ name, reason: AWAITS_ORIGINAL }];
  if (!photo.files.some(isStored)) return [{ name, reason: NOT_UPLOADED }];
  if (photo.analysisError && photo.width === 0) return [{ name, reason: photo.analysisError }];
  if (!isFullSize(photo)) return [{ name, reason: 'Its full-size picture is still being made.' }];
  return [
    {
      // An edit is stored as a print file already.
      key: currentLook(photo).fullKey,
      needsRendering: photo.editOutputKey === null,
      ending: `${isTooSmallForPrint(photo) ? TOO_SMALL_MARK : ''}.jpg`,
      estimatedBytes: Math.round(photo.width * photo.height * PRINT_BYTES_PER_PIXEL),
    },
  ];
}

/** Names every file of a ZIP. A photo that is in several folders is one planned file, so that it is rendered once. */
export function planFiles(folders: Folder[], format: ExportFormat): FilePlan {
  const places = new Map<ExportedPhoto, string[]>();
  const uniqueFolder = uniqueNames();
  for (const { label, photos } of folders) {
    const folder = label === null ? '' : `${uniqueFolder(safeName(label, 'Subject'))}/`;
    photos.forEach((photo, index) => {
      const place = folder + numberPrefix(index, photos.length);
      addTo(places, photo, place);
    });
  }

  const files: PlannedFile[] = [];
  const leftOut: MissingFile[] = [];
  const included = new Set<ExportedPhoto>();
  for (const [photo, prefixes] of places) {
    const stem = safeStem(photo.cameraFileName);
    for (const source of sourcesOf(photo, format)) {
      if ('reason' in source) {
        leftOut.push(source);
        continue;
      }
      const { key, needsRendering, estimatedBytes, ending } = source;
      const names = prefixes.map((prefix) => prefix + stem + ending);
      files.push({ key, needsRendering, estimatedBytes, names, capturedAt: photo.capturedAt });
      included.add(photo);
    }
  }

  return {
    files,
    leftOut,
    photoCount: included.size,
    tooSmallCount: format === 'print' ? [...included].filter(isTooSmallForPrint).length : 0,
  };
}
