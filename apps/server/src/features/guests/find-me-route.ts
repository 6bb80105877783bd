import { MAX_SELFIE_BYTES } from '@gallery/contract';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { readForm } from '../../http/read-form';
import type { AddRoute } from '../../http/router';
import { MAX_WAITING_SELFIE_BYTES, SELFIES_PER_ADDRESS, SELFIES_PER_VISITOR } from './limits';
import { findMe, requireFindMe } from './personal';

export function addFindMeRoute(route: AddRoute, context: Context): void {
  let waitingBytes = 0;

  route('POST /g/:slug/findme', async ({ gallery, visitor, request }) => {
    requireFindMe(gallery);
    await context.limits.take(SELFIES_PER_VISITOR, visitor);
    await context.limits.take(SELFIES_PER_ADDRESS, `${gallery.event.id} ${request.ip}`);

    const bytes = Math.min(Number(request.headers['content-length'] ?? Infinity), MAX_SELFIE_BYTES);
    if (waitingBytes + bytes > MAX_WAITING_SELFIE_BYTES) {
      throw new Refusal('too-often', 'busy', 'Many guests are searching just now. Try again in a moment.');
    }
    waitingBytes += bytes;
    try {
      const { fields, file } = await readForm(request, 'selfie', MAX_SELFIE_BYTES);
      if (String(fields.get('consent')).trim().toLowerCase() !== 'true') {
        throw new Refusal('invalid', 'consent_required', 'Find Me needs your consent.');
      }
      if (!file) throw new Refusal('invalid', 'invalid', 'Add a selfie.');
      return await findMe(context, gallery, file);
    } finally {
      waitingBytes -= bytes;
    }
  });
}
