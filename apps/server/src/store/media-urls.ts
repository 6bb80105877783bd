import type { Signer } from '../signer';

/** Long, because the phone shows cached thumbnails by their URL when it is offline. */
const IMAGE_LINK_SECONDS = 14 * 24 * 3600;
const DOWNLOAD_LINK_SECONDS = 3600;

/** For the file's owner only: it skips the guests' visibility rule and the watermark. */
export function ownerImageUrl(signer: Signer, key: string | null): string | null {
  return key && signer.signUrl('/media', { key }, IMAGE_LINK_SECONDS);
}

export function ownerDownloadUrl(signer: Signer, key: string, name: string): string {
  return signer.signUrl('/media', { key, name }, DOWNLOAD_LINK_SECONDS);
}
