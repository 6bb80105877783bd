import { isIP } from 'node:net';
import { brandingInForce } from '@gallery/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { notFound } from '../../errors';
import { findGallery } from './gallery';
import { sendClosedPage } from './page';
import { findClaims } from '../domains/repository';

const GUEST_PAGE = '/g/:slug';
const GUEST_ASSETS = '/guest/*';

/** A verified host serves its own gallery and nothing else. It goes by the matched route, which no spelling can fool. */
export async function guardCustomHost(
  context: Context,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const hostname = request.hostname.toLowerCase().replace(/\.$/, '');
  if (isIP(hostname) || !hostname.includes('.') || hostname === new URL(context.site.url).hostname) return;
  const [claim] = await findClaims(context.db, { hostname, state: 'verified' });
  const route = request.routeOptions.url ?? '';
  if (!claim || route === GUEST_ASSETS) return;
  if (route !== '/' && !route.startsWith(GUEST_PAGE)) throw notFound('That address');

  const { slug = claim.shareSlug } = request.params as { slug?: string };
  const gallery = await findGallery(context.db, slug);
  const isItsGallery = gallery?.event.id === claim.eventId && gallery.subjectId === null;
  const inForce = brandingInForce(claim, 'customDomain');
  if (route !== '/' && route !== GUEST_PAGE) {
    if (isItsGallery && inForce) return;
    throw notFound('The gallery');
  }
  if (!isItsGallery) return sendClosedPage(reply);
  // Printed QR codes outlive a subscription.
  if (!inForce) return reply.redirect(`${context.site.url}/g/${slug}`);
  if (route === '/') return reply.redirect(`/g/${slug}`);
}
