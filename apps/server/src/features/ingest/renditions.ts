import { basename } from 'node:path/posix';
import { eventFolder } from '../../store/media-store';

/** Named after the original, so that a repeated job overwrites its own output and a new source gets a new URL. */
export function renditionKey(eventId: string, originalKey: string, size: 'thumb' | 'preview'): string {
  return `${eventFolder(eventId)}${size}s/${basename(originalKey).slice(0, 32)}.jpg`;
}
