import { BRAND_IMAGES, MAX_BRAND_IMAGE_BYTES, type BrandImage } from '@gallery/contract';
import { Refusal, notFound } from '../../errors';
import type { Feature } from '../../feature';
import { readForm } from '../../http/read-form';
import type { RateRule } from '../../rate-limits';
import { checkNow, claimDomain, releaseDomain } from '../domains/service';
import { describeBranding, patchBranding, removePicture, requirePlanFor, setPicture } from './service';

const DNS_CHECKS: RateRule = {
  name: 'dns-checks',
  max: 60,
  windowSeconds: 600,
  message: 'That is many checks in a short time. Wait a few minutes.',
};

function kindOf(name: string): BrandImage {
  const kind = BRAND_IMAGES.find((each) => each === name);
  if (!kind) throw notFound('That picture');
  return kind;
}

export const branding: Feature = {
  routes(route, context) {
    route('GET /events/:id/branding', ({ event }) => describeBranding(context, event));

    route('PATCH /events/:id/branding', async ({ user, event, body }) => {
      await patchBranding(context, user, event.id, body);
      return describeBranding(context, event);
    });

    route('POST /events/:id/branding/:image', async ({ user, event, params, request }) => {
      const kind = kindOf(params.image);
      requirePlanFor(user, { [`${kind}Key`]: true });
      const { file } = await readForm(request, 'image', MAX_BRAND_IMAGE_BYTES);
      if (!file) throw new Refusal('invalid', 'invalid', 'Choose a picture.');
      await setPicture(context, event.id, kind, file);
      return describeBranding(context, event);
    });

    route('DELETE /events/:id/branding/:image', async ({ event, params }) => {
      await removePicture(context, event.id, kindOf(params.image));
      return describeBranding(context, event);
    });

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
  },
};
