import { eventFolder } from '../../store/media-store';

export const originalKey = (eventId: string, sha256: string): string => `${eventFolder(eventId)}originals/${sha256}`;

/** Null for a key that is not an original's. */
export const hashInKey = (key: string): string | null => /\/originals\/(\w{64})$/.exec(key)?.[1] ?? null;
