import { basename } from 'node:path/posix';
import { eventFolder } from '../../store/media-store';

/** `final-thumb` follows a `thumb` that came from a screen copy. Caches rely on a key's bytes never changing. */
type Rendition = 'thumb' | 'final-thumb' | 'preview';

/** Named after the original, so that a repeated job overwrites its own output and a new source gets a new URL. */
export function renditionKey(eventId: string, originalKey: string, size: Rendition): string {
  return `${eventFolder(eventId)}${size}s/${basename(originalKey).slice(0, 32)}.jpg`;
}
