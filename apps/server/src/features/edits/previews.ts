import { idleMessages, PREVIEW_REPLACED, type EditParams, type EditPreview } from '@gallery/contract';
import { asBuffer, isFileFault } from '@gallery/vision';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import type { RateRule } from '../../rate-limits';
import type { UserRow } from '../accounts/tables';
import { gateEdit } from '../billing/gate';
import type { PhotoRow } from '../photos/tables';
import { requireSource } from './service';

const PREVIEWS: RateRule = {
  name: 'previews',
  max: 1800,
  windowSeconds: 60,
  message: 'Too many previews. Wait a moment.',
};

const FULL_SIZE_PREVIEWS: RateRule = { ...PREVIEWS, name: 'full-size-previews', max: 120 };

export type Previewer = (
  user: UserRow,
  photo: PhotoRow,
  request: { params: EditParams; fullSize?: boolean },
) => Promise<EditPreview>;

/** The newest request for a photo wins: one that is still waiting for a thread is dropped. */
export function createPreviewer({ store, vision, limits }: Pick<Context, 'store' | 'vision' | 'limits'>): Previewer {
  const newest = new Map<string, AbortController>();

  return async (user, photo, { params: asked, fullSize }) => {
    const { params, skipped } = gateEdit(user, asked);
    requireSource(photo);
    await limits.take(fullSize ? FULL_SIZE_PREVIEWS : PREVIEWS, user.id);
    const turn = new AbortController();
    newest.get(photo.id)?.abort(new Refusal('conflict', PREVIEW_REPLACED, 'A newer preview has replaced this one.'));
    newest.set(photo.id, turn);

    const key = photo.storageKey;
    const render = (source?: string) =>
      vision.run('previewEdit', { key, params, source, fullSize }, 'interactive', turn.signal);
    try {
      // The original is fetched only when the thread does not hold its smaller copy.
      const { preview, idle, ...size } = (await render()) ?? (await store.withLocalFile(key, render))!;
      return {
        image: `data:image/jpeg;base64,${asBuffer(preview).toString('base64')}`,
        ...size,
        skipped,
        notes: idleMessages(idle),
      };
    } catch (error) {
      throw isFileFault(error) ? new Refusal('unusable', error.code, error.message) : error;
    } finally {
      if (newest.get(photo.id) === turn) newest.delete(photo.id);
    }
  };
}
