import type { GalleryEvent } from '@gallery/contract';
import type { Context } from '../../context';
import { notFound } from '../../errors';
import { ownerImageUrl } from '../../store/media-urls';
import { shareOrigins } from '../domains/share-origin';
import { summariseEvents, type EventSummary } from '../events/repository';
import { totalsOf } from '../events/totals';

type Deps = Pick<Context, 'db' | 'signer' | 'site'>;

async function toView({ db, signer }: Deps, summary: EventSummary, origin: string): Promise<GalleryEvent> {
  const { passwordHash, coverKey, createdAt, ...event } = summary;
  return {
    ...event,
    photoCount: (await totalsOf(db, summary)).photoCount,
    shareUrl: `${origin}/g/${event.shareSlug}`,
    hasPassword: passwordHash !== null,
    coverUrl: ownerImageUrl(signer, coverKey),
    createdAt: createdAt.toISOString(),
  };
}

export async function eventViews(deps: Deps, ownerId: string): Promise<GalleryEvent[]> {
  const originOf = await shareOrigins(deps, { ownerId });
  const views: GalleryEvent[] = [];
  // One at a time, so that other requests get a turn between the events that must be counted.
  for (const event of await summariseEvents(deps.db, 'ownerId', ownerId))
    views.push(await toView(deps, event, originOf(event.id)));
  return views;
}

export async function eventView(deps: Deps, eventId: string): Promise<GalleryEvent> {
  const [event] = await summariseEvents(deps.db, 'id', eventId);
  if (!event) throw notFound('The event');
  const originOf = await shareOrigins(deps, { eventId });
  return toView(deps, event, originOf(eventId));
}
