import { notFound } from '../../errors';
import type { Feature } from '../../feature';
import { defineJob, handle } from '../../jobs/definition';
import type { RateRule } from '../../rate-limits';
import { describeBranding, requirePlanFor } from '../branding/service';
import { findClaims } from './repository';
import { checkNow, checkPendingDomains, claimDomain, releaseDomain } from './service';

export const checkDomainsJob = defineJob('check-domains', { schedule: '0 * * * *' });

const DNS_CHECKS: RateRule = {
  name: 'dns-checks',
  max: 60,
  windowSeconds: 600,
  message: 'That is many checks in a short time. Wait a few minutes.',
};

export const domains: Feature = {
  routes(route, context) {
    route('PUT /events/:id/domain', async ({ user, event, body }) => {
      requirePlanFor(user, { customDomain: body.hostname });
      await context.limits.take(DNS_CHECKS, user.id);
      await claimDomain(context, event, body.hostname);
      return describeBranding(context, event);
    });

    route('POST /events/:id/domain/check', async ({ user, event }) => {
      requirePlanFor(user, { customDomain: true });
      await context.limits.take(DNS_CHECKS, user.id);
      await checkNow(context, event);
      return describeBranding(context, event);
    });

    route('DELETE /events/:id/domain', async ({ event }) => {
      await releaseDomain(context, event.id);
      return describeBranding(context, event);
    });

    // A lapsed account's domain keeps its certificate, which the redirect to the default domain needs.
    route('GET /domains/ask', async ({ query }) => {
      const [claim] = await findClaims(context.db, { hostname: query.domain, state: 'verified' });
      if (!claim) throw notFound('The domain');
      return { ok: true };
    });
  },

  jobs: (context) => [handle(checkDomainsJob, (_, { signal }) => checkPendingDomains(context, signal))],
};
