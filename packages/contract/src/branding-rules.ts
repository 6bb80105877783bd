// Shared by the server, which burns the watermark in, and the app, which previews it. No zod here.

export const WATERMARK_POSITIONS = ['tl', 'tr', 'bl', 'br', 'center'] as const;
export type WatermarkPosition = (typeof WATERMARK_POSITIONS)[number];

export const BRAND_IMAGES = ['watermark', 'banner'] as const;
export type BrandImage = (typeof BRAND_IMAGES)[number];
export const MAX_BRAND_IMAGE_BYTES = 25 * 1024 * 1024;

/** Heads are usually in the upper part. */
export const DEFAULT_FOCAL_POINT = { coverX: 0.5, coverY: 0.35 };

export const DEFAULT_BOOK_TEXT = 'Order a photo book';

export function standardBannerText(photographer: string): string {
  return `Photos by ${photographer}`;
}

export const DOMAIN_CHECK_FOR_MS = 72 * 3600_000;

// Shares of the photo's shorter edge, so that the mark looks the same upright and sideways, at every size.
const CORNER_MARK = { width: 0.36, height: 0.2 };
const CENTRE_MARK = { width: 0.7, height: 0.5 };
const MARK_MARGIN = 0.04;

interface Size {
  width: number;
  height: number;
}

/** Where the mark goes on a photo, in whole pixels. It keeps its shape and always fits. */
export function watermarkBox(
  photo: Size,
  mark: Size,
  position: WatermarkPosition,
): Size & { left: number; top: number } {
  const edge = Math.min(photo.width, photo.height);
  const room = position === 'center' ? CENTRE_MARK : CORNER_MARK;
  const scale = edge * Math.min(room.width / mark.width, room.height / mark.height);
  const width = Math.max(1, Math.round(mark.width * scale));
  const height = Math.max(1, Math.round(mark.height * scale));
  if (position === 'center') {
    return { width, height, left: (photo.width - width) >> 1, top: (photo.height - height) >> 1 };
  }
  const margin = Math.round(edge * MARK_MARGIN);
  return {
    width,
    height,
    left: position.endsWith('l') ? margin : photo.width - width - margin,
    top: position.startsWith('t') ? margin : photo.height - height - margin,
  };
}
