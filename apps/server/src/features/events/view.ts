import type { GalleryEvent } from '@gallery/contract';
import type { Context } from '../../context';
import { notFound } from '../../errors';
import { ownerImageUrl } from '../system/media-urls';
import { summariseEvents, type EventSummary } from './repository';

type Deps = Pick<Context, 'db' | 'signer' | 'site'>;

function toView({ signer, site }: Deps, { passwordHash, coverKey, createdAt, ...event }: EventSummary): GalleryEvent {
  return {
    ...event,
    shareUrl: `${site.url}/g/${event.shareSlug}`,
    hasPassword: passwordHash !== null,
    coverUrl: ownerImageUrl(signer, coverKey),
    createdAt: createdAt.toISOString(),
  };
}

export async function eventViews(deps: Deps, ownerId: string): Promise<GalleryEvent[]> {
  return (await summariseEvents(deps.db, 'ownerId', ownerId)).map((event) => toView(deps, event));
}

export async function eventView(deps: Deps, eventId: string): Promise<GalleryEvent> {
  const [event] = await summariseEvents(deps.db, 'id', eventId);
  if (!event) throw notFound('The event');
  return toView(deps, event);
}
