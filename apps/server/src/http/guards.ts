import { id, type Access } from '@gallery/contract';
import type { FastifyRequest } from 'fastify';
import { forGuests, type Context } from '../context';
import { Refusal, notFound } from '../errors';
import { authenticate } from '../features/accounts/sessions';
import type { UserRow } from '../features/accounts/tables';
import { findOwnedEvent } from '../features/events/repository';
import type { EventRow } from '../features/events/tables';
import { authenticateGuest, type Guest } from '../features/guests/guard';
import { findPhoto } from '../features/photos/repository';
import type { PhotoRow } from '../features/photos/tables';

/** What a handler is given once its route's access has been checked. */
export interface Granted {
  public: object;
  signed: object;
  user: { user: UserRow };
  event: { user: UserRow; event: EventRow };
  photo: { user: UserRow; event: EventRow; photo: PhotoRow };
  guest: Guest;
}

type Guards = { [A in Access]: (context: Context, request: FastifyRequest) => Promise<Granted[A]> };

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function idParam(request: FastifyRequest, what: string): string {
  const { data } = id.safeParse((request.params as { id?: string }).id);
  if (!data) throw notFound(what);
  return data;
}

export async function ownedEvent({ db }: Pick<Context, 'db'>, user: UserRow, eventId: string): Promise<EventRow> {
  const event = await findOwnedEvent(db, user.id, eventId);
  if (!event) throw notFound('The event');
  return event;
}

export async function ownedPhoto(
  { db }: Pick<Context, 'db'>,
  user: UserRow,
  photoId: string,
): Promise<{ event: EventRow; photo: PhotoRow }> {
  const photo = await findPhoto(db, photoId);
  if (photo?.mergedInto === photoId) throw notFound('The photo');
  // A client was told to keep this id before the file was found to be half of another photo.
  if (photo?.mergedInto) return ownedPhoto({ db }, user, photo.mergedInto);
  const event = photo && (await findOwnedEvent(db, user.id, photo.eventId));
  if (!photo || !event) throw notFound('The photo');
  return { event, photo };
}

export const guards: Guards = {
  public: async () => ({}),
  async signed({ signer }, request) {
    if (!signer.isSigned(request.url)) throw new Refusal('forbidden', 'link_expired', 'This link has expired.');
    return {};
  },
  user: async (context, request) => ({ user: await authenticate(context, bearerToken(request)) }),
  async event(context, request) {
    const { user } = await guards.user(context, request);
    return { user, event: await ownedEvent(context, user, idParam(request, 'The event')) };
  },
  async photo(context, request) {
    const { user } = await guards.user(context, request);
    return { user, ...(await ownedPhoto(context, user, idParam(request, 'The photo'))) };
  },
  guest: (context, request) => authenticateGuest(forGuests(context), request, bearerToken(request)),
};
