import type { GalleryEvent } from '@gallery/contract';
import type { Context } from '../../context';
import { notFound } from '../../errors';
import { ownerImageUrl } from '../../store/media-urls';
import { shareOrigins } from '../domains/share-origin';
import { summariseEvents, type EventSummary } from './repository';

type Deps = Pick<Context, 'db' | 'signer' | 'site'>;

function toView(
  { signer }: Deps,
  { passwordHash, coverKey, createdAt, ...event }: EventSummary,
  origin: string,
): GalleryEvent {
  return {
    ...event,
    shareUrl: `${origin}/g/${event.shareSlug}`,
    hasPassword: passwordHash !== null,
    coverUrl: ownerImageUrl(signer, coverKey),
    createdAt: createdAt.toISOString(),
  };
}

export async function eventViews(deps: Deps, ownerId: string): Promise<GalleryEvent[]> {
  const originOf = await shareOrigins(deps, { ownerId });
  return (await summariseEvents(deps.db, 'ownerId', ownerId)).map((event) => toView(deps, event, originOf(event.id)));
}

export async function eventView(deps: Deps, eventId: string): Promise<GalleryEvent> {
  const [event] = await summariseEvents(deps.db, 'id', eventId);
  if (!event) throw notFound('The event');
  const originOf = await shareOrigins(deps, { eventId });
  return toView(deps, event, originOf(eventId));
}
