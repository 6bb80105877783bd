import { DOMAIN_CHECK_FOR_MS, type Branding } from '@gallery/contract';
import { getSubdomain } from 'tldts';
import { publish } from '../../bus';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { Refusal, notFound } from '../../errors';
import type { EventRow } from '../events/tables';
import { cnameTarget, isLocalName, lookForProof, serverName, type Finding } from './proof';
import { deleteClaim, findClaims, lockHostname, saveClaim, updateClaim, type Claim } from './repository';

type DomainFields = Pick<
  Branding,
  'customDomain' | 'domainState' | 'domainTarget' | 'domainCheckedAt' | 'domainProblem'
>;

const newDeadline = (): Date => new Date(Date.now() + DOMAIN_CHECK_FOR_MS);

export async function describeDomain(context: Context, event: EventRow): Promise<DomainFields> {
  const [claim] = await findClaims(context.db, { eventId: event.id });
  return {
    customDomain: claim?.hostname ?? null,
    domainState: claim?.state ?? 'none',
    domainTarget: claim ? cnameTarget(context, claim) : null,
    domainCheckedAt: claim?.checkedAt?.toISOString() ?? null,
    domainProblem: claim?.problem ?? null,
  };
}

/** The event's share link follows its domain. */
async function announce(tx: Tx, eventId: string): Promise<void> {
  for (const topic of ['branding', 'event'] as const) await publish(tx, eventId, { type: 'changed', topic });
}

/** Call under the name's lock. The name belongs to whoever its record names now, so a sold domain can move. */
async function record(tx: Tx, hostname: string, eventId: string, { proven, problem }: Finding): Promise<void> {
  const claims = await findClaims(tx, { hostname });
  const claim = claims.find((each) => each.eventId === eventId);
  if (!claim) return;
  const former = proven && claims.find((each) => each !== claim && each.state === 'verified');
  if (former) {
    await updateClaim(tx, former.eventId, { state: 'failed', problem: 'The record now points at another account.' });
    await announce(tx, former.eventId);
  }
  const isVerified = proven ?? claim.state === 'verified';
  const state = isVerified ? 'verified' : claim.checkUntil > new Date() ? 'pending' : 'failed';
  await updateClaim(tx, eventId, { state, problem, checkedAt: new Date() });
  await announce(tx, eventId);
}

function requireUsableName(context: Context, hostname: string): void {
  const own = serverName(context);
  if (own && `.${hostname}`.endsWith(`.${own}`)) {
    throw new Refusal('invalid', 'invalid', "That name is this server's own. Enter a domain of yours.");
  }
  if (isLocalName(hostname))
    throw new Refusal('invalid', 'invalid', 'Enter a name that guests can reach on the internet.');
  if (!getSubdomain(hostname)) {
    throw new Refusal('invalid', 'invalid', `A bare domain cannot hold a CNAME record. Use photos.${hostname}.`);
  }
}

export async function claimDomain(context: Context, event: EventRow, hostname: string): Promise<void> {
  requireUsableName(context, hostname);
  const claimant = { ownerId: event.ownerId, hostname };
  const finding = await lookForProof(context, claimant);
  await context.db.transaction().execute(async (tx) => {
    await lockHostname(tx, hostname);
    const claims = await findClaims(tx, { hostname });
    const others = claims.filter((claim) => claim.eventId !== event.id);
    const mine = others.find((claim) => claim.ownerId === event.ownerId);
    if (mine)
      throw new Refusal(
        'conflict',
        'domain_taken',
        `Your event “${mine.eventName}” uses this domain. Remove it there first.`,
      );
    if (!finding.proven && others.some((claim) => claim.state === 'verified')) {
      const advice = `If it is yours now, point its CNAME record at ${cnameTarget(context, claimant)} and add it again.`;
      throw new Refusal('conflict', 'domain_taken', `Another account uses this domain. ${advice}`);
    }
    const state = claims.find((claim) => claim.eventId === event.id)?.state ?? 'pending';
    await saveClaim(tx, {
      eventId: event.id,
      hostname,
      state,
      checkUntil: newDeadline(),
      checkedAt: null,
      problem: null,
    });
    await record(tx, hostname, event.id, finding);
  });
}

/** Also starts the 72 hours again. */
export async function checkNow(context: Context, event: EventRow): Promise<void> {
  const [claim] = await findClaims(context.db, { eventId: event.id });
  if (!claim) throw notFound('The domain');
  await claimDomain(context, event, claim.hostname);
}

async function recheck(context: Context, claim: Claim): Promise<void> {
  const finding = await lookForProof(context, claim);
  await context.db.transaction().execute(async (tx) => {
    await lockHostname(tx, claim.hostname);
    await record(tx, claim.hostname, claim.eventId, finding);
  });
}

/** The deadlines are in the database, so a restart loses nothing, and a claim always gets its last look. */
export async function checkPendingDomains(context: Context, signal?: AbortSignal): Promise<void> {
  for (const claim of await findClaims(context.db, { state: 'pending' })) {
    signal?.throwIfAborted();
    await recheck(context, claim);
  }
}

export async function releaseDomain({ db }: Context, eventId: string): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await deleteClaim(tx, eventId);
    await announce(tx, eventId);
  });
}
