import { brandingInForce } from '@gallery/contract';
import type { Context } from '../../context';
import { findClaims } from './repository';

/** Where each gallery's links point: its verified domain while Premium lasts, and otherwise this server. */
export async function shareOrigins(
  { db, site }: Pick<Context, 'db' | 'site'>,
  among: { eventId: string } | { ownerId: string },
): Promise<(eventId: string) => string> {
  const claims = await findClaims(db, { ...among, state: 'verified' });
  return (eventId) => {
    const claim = claims.find((each) => each.eventId === eventId);
    return claim && brandingInForce(claim, 'customDomain') ? `https://${claim.hostname}` : site.url;
  };
}
