import { BRAND_IMAGES, forbiddenBranding } from '@gallery/contract';
import type { Context } from '../../context';
import { findUser } from '../accounts/repository';
import type { EventRow } from '../events/tables';
import { DEFAULT_BRANDING, findLastBranding } from './repository';
import { changeBranding, newPictureKey } from './service';

/**
 * Starts a new event from the account's last one, without its cover, its domain or what the plan no longer allows.
 * Pictures are copied, since an event's files go with it. A failure leaves the standard branding.
 */
export async function copyLastBranding(context: Context, event: EventRow): Promise<void> {
  const { db, store, log } = context;
  const last = await findLastBranding(db, event);
  const owner = last && (await findUser(db, event.ownerId));
  if (!last || !owner) return;
  const { coverPhotoId, coverX, coverY } = DEFAULT_BRANDING;
  const settings = { ...last, coverPhotoId, coverX, coverY, watermark: null, banner: null };
  try {
    for (const kind of BRAND_IMAGES) {
      const picture = last[kind];
      if (!picture || forbiddenBranding(owner, { [`${kind}Key`]: true }).length > 0) continue;
      const key = newPictureKey(event.id, kind);
      await store.put(key, await store.read(picture.key));
      Object.assign(settings, { [kind]: { ...picture, key } });
    }
    await changeBranding(context, event.id, () => settings);
  } catch (error) {
    log.warn({ err: error }, "the last event's branding was not copied");
  }
}
