import { randomUUID } from 'node:crypto';
import { inspectFile } from '@gallery/vision';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { userFolder } from '../../store/media-store';
import { ownerImageUrl } from '../../store/media-urls';
import { insertFeedback, listFeedback } from './repository';

async function extensionOf(screenshot: Buffer): Promise<string> {
  const { kind, pixels } = await inspectFile(screenshot);
  if (kind && pixels) return kind;
  throw new Refusal('wrong-type', 'not_an_image', 'The screenshot must be a PNG, JPEG, WebP or HEIC picture.');
}

export async function sendFeedback(
  { db, store }: Pick<Context, 'db' | 'store'>,
  userId: string,
  text: string,
  screenshot?: Buffer,
): Promise<void> {
  const id = randomUUID();
  let screenshotKey: string | null = null;
  if (screenshot) {
    screenshotKey = `${userFolder(userId)}feedback/${id}.${await extensionOf(screenshot)}`;
    await store.put(screenshotKey, screenshot);
  }
  await insertFeedback(db, { id, userId, text, screenshotKey });
}

/** Indented and without control characters, so that a message can neither drive the terminal nor pass for another's. */
const quoted = (text: string): string =>
  text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line) => `  ${line.replace(/\p{Cc}/gu, ' ')}`)
    .join('\n');

export async function feedbackReport({ db, signer, site }: Pick<Context, 'db' | 'signer' | 'site'>): Promise<string> {
  const entries = (await listFeedback(db)).map(({ createdAt, email, text, screenshotKey }) => {
    const screenshot = screenshotKey ? `\nScreenshot: ${site.url}${ownerImageUrl(signer, screenshotKey)}` : '';
    return `${createdAt.toISOString()}  ${email}\n${quoted(text)}${screenshot}`;
  });
  return entries.join('\n\n') || 'No feedback has been sent.';
}
