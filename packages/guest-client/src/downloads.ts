import { ORIGINAL_PENDING } from '@gallery/contract/guest-rules';
import { guestText } from './wording';

const GONE = 'This is no longer in the gallery.';
const PROBLEMS: Record<number, string> = {
  0: guestText.unreachable,
  403: 'This download is no longer offered. Open the gallery again.',
  404: GONE,
  409: ORIGINAL_PENDING,
  410: GONE,
};

/** A browser would save a refusal as the file, so ask first. Null when the download can start. */
export async function downloadProblem(url: string): Promise<string | null> {
  const { ok, status } = await fetch(url, { method: 'HEAD' }).catch(() => ({ ok: false, status: 0 }));
  return ok ? null : (PROBLEMS[status] ?? guestText.serverProblem);
}

export const jpegName = (fileName: string): string => `${fileName.replace(/\.\w+$/, '')}.jpg`;
