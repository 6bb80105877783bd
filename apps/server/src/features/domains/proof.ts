import { hash } from 'node:crypto';
import { Resolver } from 'node:dns/promises';
import { hostname as hostnameSchema } from '@gallery/contract';
import type { Context } from '../../context';
import { errorCode } from '../../errors';

const LABEL_LENGTH = 20;
const DNS_TIMEOUT_MS = 3000;
const DNS_TRIES = 2;
const NO_RECORD = ['ENODATA', 'ENOTFOUND'];

interface Claimant {
  ownerId: string;
  hostname: string;
}

export interface Finding {
  /** Null when DNS gave no answer, which proves nothing either way. */
  proven: boolean | null;
  problem: string | null;
}

export const isLocalName = (hostname: string): boolean => /\.(localhost|local)$/.test(hostname);

/** Null while the server is known only by an IP address or a local name. */
export function serverName(context: Context): string | null {
  const name = hostnameSchema.safeParse(context.site.url).data;
  return name && !isLocalName(name) ? name : null;
}

/**
 * The first label stands for the account and the name together, so a record that points at this server for one
 * account proves nothing for another. It need not be secret, and stays the same for the account's next event.
 */
export function cnameTarget(context: Context, { ownerId, hostname }: Claimant): string | null {
  const own = serverName(context);
  return own && `${hash('sha256', `${ownerId} ${hostname}`).slice(0, LABEL_LENGTH)}.${own}`;
}

export async function lookForProof(context: Context, claimant: Claimant): Promise<Finding> {
  if (!serverName(context)) {
    const problem = 'This server has no public name yet, so no record can point at it. Its operator sets PUBLIC_URL.';
    return { proven: null, problem };
  }
  const resolver = new Resolver({ timeout: DNS_TIMEOUT_MS, tries: DNS_TRIES });
  if (context.config.DNS_SERVERS) resolver.setServers(context.config.DNS_SERVERS);
  try {
    const [target] = await resolver.resolveCname(claimant.hostname);
    if (target?.toLowerCase() === cnameTarget(context, claimant)) return { proven: true, problem: null };
    return { proven: false, problem: `The record points at ${target} instead.` };
  } catch (error) {
    if (NO_RECORD.includes(errorCode(error) ?? '')) return { proven: false, problem: 'No CNAME record was found yet.' };
    return { proven: null, problem: 'DNS did not answer.' };
  }
}
