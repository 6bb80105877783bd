import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { GUEST_OPENING_ID, GUEST_PAGE_SIZE, type GuestOpening } from '@gallery/contract';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../context';
import { errorCode, Refusal } from '../../errors';
import { GUEST_APP_DIR } from '../../http/web-apps';
import { describeGallery, listPage } from './browse';
import type { Gallery } from './gallery';
import { issueTicket } from './guard';

/** Nothing from a third party can load, whatever ends up in the page. */
const PAGE_POLICY = [
  "default-src 'self'",
  "img-src 'self' data: blob:",
  "style-src 'self' 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

async function sendPage(reply: FastifyReply, head = ''): Promise<FastifyReply> {
  const html = await readFile(join(GUEST_APP_DIR, 'index.html'), 'utf8').catch((error: unknown) => {
    throw errorCode(error) === 'ENOENT'
      ? new Refusal('unavailable', 'not_built', 'The guest page has not been built.')
      : error;
  });
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': PAGE_POLICY, 'cache-control': 'no-store' })
    .send(html.replace('</head>', (end) => head + end));
}

/** The page says so itself, and opens once the gallery is published. */
export function sendClosedPage(reply: FastifyReply): Promise<FastifyReply> {
  return sendPage(reply.code(404));
}

export async function sendGuestPage(context: Context, gallery: Gallery, reply: FastifyReply): Promise<FastifyReply> {
  if (gallery.event.passwordHash !== null) return sendPage(reply);
  const opening: GuestOpening = {
    token: await issueTicket(context, 'guest-token', gallery),
    gallery: describeGallery(context, gallery),
    page: gallery.subjectId ? null : await listPage(context, gallery, GUEST_PAGE_SIZE),
  };
  // No text of a user's can then close the element.
  const json = JSON.stringify(opening).replaceAll('<', '\\u003c');
  const first = opening.page?.photos[0]?.thumbUrl.replaceAll('&', '&amp;');
  const preload = first ? `<link rel="preload" as="image" href="${first}">` : '';
  return sendPage(reply, `${preload}<script type="application/json" id="${GUEST_OPENING_ID}">${json}</script>`);
}
