import { hash } from 'node:crypto';
import type { WatermarkPosition } from '@gallery/contract';
import { eventFolder } from '../../store/media-store';
import type { BrandSettings, StoredPicture } from './tables';

export interface Mark extends StoredPicture {
  position: WatermarkPosition;
  opacity: number;
}

const DIGEST_LENGTH = 12;

/** A short name that changes whenever one of its parts does. */
export function digest(...parts: unknown[]): string {
  return hash('sha1', JSON.stringify(parts)).slice(0, DIGEST_LENGTH);
}

export function markOf({ watermark, watermarkPos, watermarkOpacity }: BrandSettings): Mark | null {
  return watermark && watermarkOpacity > 0 ? { ...watermark, position: watermarkPos, opacity: watermarkOpacity } : null;
}

/** Each mark has a folder of its own, so a copy made for one can never be served for another. */
export function guestCopiesFolder(eventId: string, mark: Mark | null): string {
  return `${eventFolder(eventId)}copies/${mark ? digest(mark.key, mark.position, mark.opacity) : 'plain'}/`;
}
