import { id, KEY_PREFIX, type Access } from '@gallery/contract';
import type { FastifyRequest } from 'fastify';
import { forGuests, type Context } from '../context';
import { Refusal, notFound } from '../errors';
import { authenticate } from '../features/accounts/sessions';
import type { UserRow } from '../features/accounts/tables';
import { findEvent, findOwnedEvent } from '../features/events/repository';
import type { EventRow } from '../features/events/tables';
import { authenticateGuest, type Guest } from '../features/guests/guard';
import { authenticateKey } from '../features/keys/service';
import type { KeyRow } from '../features/keys/tables';
import { findPhoto } from '../features/photos/repository';
import type { PhotoRow } from '../features/photos/tables';

/** Whoever may add photos: an account, to its own events, or a key, to its one event. */
export type Shooter = { user: UserRow; key: null } | { user: null; key: KeyRow };

/** What a handler is given once its route's access has been checked. */
export interface Granted {
  public: object;
  signed: object;
  user: { user: UserRow };
  event: { user: UserRow; event: EventRow };
  photo: { user: UserRow; event: EventRow; photo: PhotoRow };
  key: { key: KeyRow; event: EventRow };
  shooter: { shooter: Shooter };
  'event-shooter': { shooter: Shooter; event: EventRow };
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

export async function shooterEvent(
  deps: Pick<Context, 'db'>,
  { user, key }: Shooter,
  eventId: string,
): Promise<EventRow> {
  if (user) return ownedEvent(deps, user, eventId);
  const event = key.eventId === eventId && (await findEvent(deps.db, eventId));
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
  async key(context, request) {
    const key = await authenticateKey(context, bearerToken(request), request.ip);
    return { key, event: await shooterEvent(context, { user: null, key }, key.eventId) };
  },
  async shooter(context, request) {
    const token = bearerToken(request);
    return {
      shooter: token?.startsWith(KEY_PREFIX)
        ? { user: null, key: await authenticateKey(context, token, request.ip) }
        : { user: await authenticate(context, token), key: null },
    };
  },
  async 'event-shooter'(context, request) {
    const { shooter } = await guards.shooter(context, request);
    return { shooter, event: await shooterEvent(context, shooter, idParam(request, 'The event')) };
  },
  guest: (context, request) => authenticateGuest(forGuests(context), request, bearerToken(request)),
};
