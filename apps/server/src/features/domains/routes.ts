import { notFound } from '../../errors';
import type { Feature } from '../../feature';
import { defineJob, handle } from '../../jobs/definition';
import { findClaims } from './repository';
import { checkPendingDomains } from './service';

export const checkDomainsJob = defineJob('check-domains', { schedule: '0 * * * *' });

export const domains: Feature = {
  routes(route, context) {
    // A lapsed account's domain keeps its certificate, which the redirect to the default domain needs.
    route('GET /domains/ask', async ({ query }) => {
      const [claim] = await findClaims(context.db, { hostname: query.domain, state: 'verified' });
      if (!claim) throw notFound('The domain');
      return { ok: true };
    });
  },

  jobs: (context) => [handle(checkDomainsJob, (_, { signal }) => checkPendingDomains(context, signal))],
};
