import { basename } from 'node:path/posix';
import { eventFolder } from '../../store/media-store';
import type { FileRow } from './tables';

type Named = Pick<FileRow, 'eventId' | 'id' | 'sha256'>;

export const piecesFolder = ({ eventId, id }: Named): string => `${eventFolder(eventId)}pieces/${id}/`;
/** Holds the preview that a device sent ahead of the file. */
export const standInFolder = ({ eventId, id }: Named): string => `${eventFolder(eventId)}stand-ins/${id}/`;
/** A HEIF takes over a second to decode, so every step after the first reads this JPEG of it. */
export const convertedKey = ({ eventId, sha256 }: Named): string => `${eventFolder(eventId)}converted/${sha256}`;

/** `final-thumb` follows a `thumb` that came from a screen copy. Caches rely on a key's bytes never changing. */
type Rendition = 'thumb' | 'final-thumb' | 'preview';

/** Named after its source, so that a repeated job overwrites its own output and a new source gets a new URL. */
export function renditionKey(eventId: string, sourceKey: string, size: Rendition): string {
  return `${eventFolder(eventId)}${size}s/${basename(sourceKey).slice(0, 32)}.jpg`;
}
