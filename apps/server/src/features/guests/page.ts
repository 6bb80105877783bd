import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { GUEST_OPENING_ID, GUEST_PAGE_SIZE, type GuestOpening } from '@gallery/contract';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../context';
import { errorCode, Refusal } from '../../errors';
import { GUEST_APP_DIR } from '../../http/web-apps';
import { listPage } from './browse';
import { describeGallery } from './describe';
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

async function sendPage(reply: FastifyReply, title = 'Photo gallery', head = ''): Promise<FastifyReply> {
  const html = await readFile(join(GUEST_APP_DIR, 'index.html'), 'utf8').catch((error: unknown) => {
    throw errorCode(error) === 'ENOENT'
      ? new Refusal('unavailable', 'not_built', 'The guest page has not been built.')
      : error;
  });
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': PAGE_POLICY, 'cache-control': 'no-store' })
    .send(
      html
        .replace(/<title>.*<\/title>/, () => `<title>${escapeHtml(title)}</title>`)
        .replace('</head>', (end) => head + end),
    );
}

/** The page says so itself, and opens once the gallery is published. */
export function sendClosedPage(reply: FastifyReply): Promise<FastifyReply> {
  return sendPage(reply.code(404));
}

/** What a chat shows for the link. Without a token it can have only what anyone with the link may see. */
function linkPreview(name: string, coverUrl?: string): string {
  const tags = { 'og:type': 'website', 'og:title': name, ...(coverUrl && { 'og:image': coverUrl }) };
  const metas = Object.entries(tags).map(([tag, value]) => `<meta property="${tag}" content="${escapeHtml(value)}">`);
  return metas.join('');
}

export async function sendGuestPage(context: Context, gallery: Gallery, reply: FastifyReply): Promise<FastifyReply> {
  const { name } = gallery.event;
  if (gallery.passwordHash !== null) return sendPage(reply, name, linkPreview(name));
  const [token, described, page] = await Promise.all([
    issueTicket(context, 'guest-token', gallery),
    describeGallery(context, gallery),
    gallery.kind === 'subject' ? null : listPage(context, gallery, GUEST_PAGE_SIZE),
  ]);
  const opening: GuestOpening = { token, gallery: described, page };
  // No text of a user's can then close the element.
  const json = JSON.stringify(opening).replaceAll('<', '\\u003c');
  const first = page?.photos[0]?.thumbUrl;
  const head = [
    linkPreview(name, described.cover ? context.site.url + described.cover.previewUrl : undefined),
    first ? `<link rel="preload" as="image" href="${escapeHtml(first)}">` : '',
    `<script type="application/json" id="${GUEST_OPENING_ID}">${json}</script>`,
  ];
  return sendPage(reply, name, head.join(''));
}
