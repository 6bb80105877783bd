// Shared by the server and both guest viewers. No zod here.

export const GUEST_PAGE_SIZE = 60;
export const MAX_GUEST_PAGE_SIZE = 500;
/** How long a request for updates may be held open. Proxies commonly give up after 30 seconds. */
export const GUEST_WAIT_SECONDS = 25;
export const MAX_SELFIE_BYTES = 25 * 1024 * 1024;
/** For selfies and branding pictures: above the 108 MP that a phone's full-resolution mode commonly makes. */
export const MAX_PICTURE_PIXELS = 120_000_000;
export const MAX_NOTE_LENGTH = 500;

export const ORIGINAL_PENDING = 'The full-size file is still on its way from the camera. Try again later.';

export const GUEST_IMAGE_SIZES = ['thumb', 'preview', 'download'] as const;
export type GuestImageSize = (typeof GUEST_IMAGE_SIZES)[number];

/** The id of the element in which the guest page carries its first screenful. */
export const GUEST_OPENING_ID = 'opening';

const REMOVAL_TAG_LENGTH = 12;

/** The end of a photo's id: enough for a page to drop a photo that it has, without naming one that it never had. */
export function removalTag(photoId: string): string {
  return photoId.slice(-REMOVAL_TAG_LENGTH);
}
