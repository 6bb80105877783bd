import { mediaUrl } from './api';
import { copyText } from './clipboard';

const REVOKE_AFTER_MS = 60_000;

export async function saveUrl(url: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: mediaUrl(url), download: name }).click();
}

export async function savePhoto(url: string, name: string): Promise<boolean> {
  await saveUrl(url, name);
  return false;
}

export async function saveFile(content: string | Uint8Array<ArrayBuffer>, name: string, type: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([content], { type }));
  await saveUrl(url, name);
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_AFTER_MS);
}

export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await copyText(url);
    return 'copied';
  }
  // It rejects when the user closes the sheet.
  await navigator.share({ url }).catch(() => {});
  return 'shared';
}
