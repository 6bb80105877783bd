import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { openGallery, type Gallery } from './gallery';
import { createTogether } from './together';

export interface Guest {
  gallery: Gallery;
  /** Tells apart guests who share an address. */
  visitor: string;
}

/** The token goes with every call. The pass stays on the device and fetches new tokens in place of the password. */
const LIFETIME_SECONDS = { 'guest-token': 30 * 60, 'guest-pass': 30 * 24 * 3600 };
type Ticket = keyof typeof LIFETIME_SECONDS;

/** Bound to the slug, not the event: a subject's link must never open the rest. */
interface Claims {
  slug: string;
  epoch: number;
  visitor: string;
}

export function issueTicket({ signer }: Context, kind: Ticket, gallery: Gallery, visitor?: string): Promise<string> {
  const claims: Claims = { slug: gallery.slug, epoch: gallery.epoch, visitor: visitor ?? randomUUID() };
  return signer.issueToken(kind, claims, LIFETIME_SECONDS[kind]);
}

/** The visitor whom a ticket names, if it is still good for this gallery. */
export async function readTicket(
  { signer }: Context,
  kind: Ticket,
  gallery: Gallery,
  ticket: string | undefined,
): Promise<string | undefined> {
  const claims = await signer.readToken<Claims>(kind, ticket);
  return claims?.slug === gallery.slug && claims.epoch === gallery.epoch ? claims.visitor : undefined;
}

function tokenRefused(): Refusal {
  return new Refusal('unauthenticated', 'locked', 'Open the gallery again.');
}

const together = createTogether<Gallery>();

export async function authenticateGuest(
  context: Context,
  request: FastifyRequest,
  token: string | undefined,
): Promise<Guest> {
  const { slug } = request.params as { slug: string };
  const gallery = await together(slug, null, () => openGallery(context.db, slug));
  const visitor = await readTicket(context, 'guest-token', gallery, token);
  if (!visitor) throw tokenRefused();
  return { gallery, visitor };
}

/** For a request that has waited: the gallery may have been locked or unpublished meanwhile. */
export async function reopenGallery({ db }: Context, { slug, epoch }: Gallery): Promise<Gallery> {
  const gallery = await together(slug, null, () => openGallery(db, slug));
  if (gallery.epoch !== epoch) throw tokenRefused();
  return gallery;
}

/** For a file's link, whose signature has been checked already. */
export function requireEpoch(gallery: Gallery, epoch: number): void {
  if (epoch !== gallery.epoch) throw new Refusal('forbidden', 'link_expired', 'This link has expired.');
}

export async function openLinkedGallery({ db }: Context, slug: string, epoch: number): Promise<Gallery> {
  const gallery = await openGallery(db, slug);
  requireEpoch(gallery, epoch);
  return gallery;
}
