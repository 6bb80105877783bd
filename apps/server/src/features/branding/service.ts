import { randomUUID } from 'node:crypto';
import {
  forbiddenBranding,
  PREMIUM_REQUIRED,
  premiumRequiredMessage,
  type BrandImage,
  type Branding,
  type BrandingPatch,
  type PlanHolder,
} from '@gallery/contract';
import { isFileFault } from '@gallery/vision';
import { publish } from '../../bus';
import type { Context } from '../../context';
import { notFound, Refusal } from '../../errors';
import { eventFolder } from '../../store/media-store';
import { ownerImageUrl } from '../../store/media-urls';
import { purgeFolder } from '../../store/purge';
import { describeDomain } from '../domains/service';
import type { EventRow } from '../events/tables';
import { findPhoto } from '../photos/repository';
import { guestCopiesFolder, markOf } from './mark';
import { requireFewPixels } from './picture-limit';
import { findBranding, lockBranding, saveBranding } from './repository';
import type { BrandSettings, StoredPicture } from './tables';

const EXTENSIONS: Record<BrandImage, string> = { watermark: 'png', banner: 'webp' };

export function requirePlanFor(owner: PlanHolder, changes: object): void {
  const lacking = forbiddenBranding(owner, changes);
  if (lacking.length > 0) throw new Refusal('needs-plan', PREMIUM_REQUIRED, premiumRequiredMessage(lacking));
}

export async function describeBranding(context: Context, event: EventRow): Promise<Branding> {
  const { watermark, banner, ...fields } = await findBranding(context.db, event.id);
  const linked = (picture: StoredPicture | null): Branding['banner'] =>
    picture && { ...picture, url: ownerImageUrl(context.signer, picture.key)! };
  return {
    eventId: event.id,
    ...fields,
    watermarkKey: watermark?.key ?? null,
    watermark: linked(watermark),
    bannerKey: banner?.key ?? null,
    banner: linked(banner),
    ...(await describeDomain(context, event)),
  };
}

const folderOf = (key: string): string => key.slice(0, key.lastIndexOf('/') + 1);

/** Saves a change, and clears away the files that it leaves unused. */
export function changeBranding(
  { db, jobs }: Context,
  eventId: string,
  decide: (current: BrandSettings) => Partial<BrandSettings>,
): Promise<void> {
  const foldersOf = (settings: BrandSettings): string[] => [
    guestCopiesFolder(eventId, markOf(settings)),
    ...[settings.watermark, settings.banner].flatMap((picture) => (picture ? [folderOf(picture.key)] : [])),
  ];
  return db.transaction().execute(async (tx) => {
    const before = await lockBranding(tx, eventId);
    const after = { ...before, ...decide(before) };
    await saveBranding(tx, eventId, after);
    const inUse = foldersOf(after);
    for (const folder of foldersOf(before)) if (!inUse.includes(folder)) await purgeFolder(jobs, tx, folder);
    await publish(tx, eventId, { type: 'changed', topic: 'branding' });
  });
}

/** A free account may send the whole form back, as long as its Premium fields are as they were. */
export async function patchBranding(
  context: Context,
  owner: PlanHolder,
  eventId: string,
  patch: BrandingPatch,
): Promise<void> {
  if (patch.coverPhotoId && (await findPhoto(context.db, patch.coverPhotoId))?.eventId !== eventId) {
    throw notFound('The photo');
  }
  await changeBranding(context, eventId, (current) => {
    const changed = Object.entries(patch).filter(([field, value]) => current[field as keyof BrandingPatch] !== value);
    requirePlanFor(owner, Object.fromEntries(changed));
    return patch;
  });
}

export function newPictureKey(eventId: string, kind: BrandImage): string {
  return `${eventFolder(eventId)}branding/${randomUUID()}/${kind}.${EXTENSIONS[kind]}`;
}

export async function setPicture(context: Context, eventId: string, kind: BrandImage, upload: Buffer): Promise<void> {
  await requireFewPixels(upload);
  const { bytes, width, height, isBlank } = await context.vision
    .run('prepareBrandImage', { kind, bytes: upload }, 'interactive')
    .catch((error: unknown) => {
      if (!isFileFault(error)) throw error;
      const isUnknown = error.code === 'not-a-photo';
      throw new Refusal(
        'unusable',
        'bad_image',
        isUnknown ? 'Choose a PNG, JPEG, WebP or HEIC picture.' : error.message,
      );
    });
  if (isBlank) throw new Refusal('unusable', 'bad_image', 'That picture is wholly transparent, so nothing would show.');
  const key = newPictureKey(eventId, kind);
  await context.store.put(key, bytes);
  await changeBranding(context, eventId, () => ({ [kind]: { key, width, height } }));
}

export function removePicture(context: Context, eventId: string, kind: BrandImage): Promise<void> {
  return changeBranding(context, eventId, () => ({ [kind]: null }));
}
