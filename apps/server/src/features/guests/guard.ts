import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { HttpError, notFound } from '../../errors';
import { findEventBySlug } from '../events/repository';
import type { EventRow } from '../events/tables';

export interface Guest {
  event: EventRow;
}

export async function authenticateGuest(
  { db, signer }: Pick<Context, 'db' | 'signer'>,
  request: FastifyRequest,
  token: string | undefined,
): Promise<Guest> {
  const event = await findEventBySlug(db, (request.params as { slug: string }).slug);
  if (event?.galleryState !== 'published') throw notFound('The gallery');
  const claims = await signer.readToken<{ epoch: number }>(`guest:${event.id}`, token);
  if (claims?.epoch !== event.guestEpoch) throw new HttpError(401, 'unauthorized', 'Open the gallery again.');
  return { event };
}
