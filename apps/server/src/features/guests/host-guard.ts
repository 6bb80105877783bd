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
  // A domain's name is public and cannot be replaced as a link can, so it must not lead to the slug.
  if (route === '/') return sendClosedPage(reply);
  if (!route.startsWith(GUEST_PAGE)) throw notFound('That address');

  const { slug } = request.params as { slug: string };
  const gallery = await findGallery(context.db, slug);
  const isItsGallery = gallery?.event.id === claim.eventId && gallery.kind === 'shared';
  if (isItsGallery && brandingInForce(claim, 'customDomain')) return;
  if (route !== GUEST_PAGE) throw notFound('The gallery');
  // Printed QR codes outlive a subscription.
  return isItsGallery ? reply.redirect(`${context.site.url}/g/${slug}`) : sendClosedPage(reply);
}
