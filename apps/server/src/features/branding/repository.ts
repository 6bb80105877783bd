import { DEFAULT_FOCAL_POINT } from '@gallery/contract';
import type { Db, Tx } from '../../db/tables';
import type { EventRow } from '../events/tables';
import type { BrandSettings } from './tables';

export const DEFAULT_BRANDING: BrandSettings = {
  coverPhotoId: null,
  ...DEFAULT_FOCAL_POINT,
  photoOrder: 'newest',
  watermark: null,
  watermarkPos: 'br',
  watermarkOpacity: 50,
  banner: null,
  bannerText: '',
  bannerLink: '',
  bookCtaText: '',
  bookCtaUrl: '',
};

/** Stored settings lack the fields that were added after them. */
export function withDefaults(stored: BrandSettings | null | undefined): BrandSettings {
  return { ...DEFAULT_BRANDING, ...stored };
}

export async function findBranding(db: Db, eventId: string): Promise<BrandSettings> {
  const row = await db.selectFrom('brandings').select('settings').where('eventId', '=', eventId).executeTakeFirst();
  return withDefaults(row?.settings);
}

/** Of the account's newest event but this one. */
export async function findLastBranding(db: Db, { id, ownerId }: EventRow): Promise<BrandSettings | null> {
  const row = await db
    .selectFrom('events')
    .leftJoin('brandings', 'brandings.eventId', 'events.id')
    .select('settings')
    .where('ownerId', '=', ownerId)
    .where('id', '!=', id)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.settings ? withDefaults(row.settings) : null;
}

/** The upsert changes nothing. It makes sure that there is a row, and locks it until the transaction ends. */
export async function lockBranding(tx: Tx, eventId: string): Promise<BrandSettings> {
  const { settings } = await tx
    .insertInto('brandings')
    .values({ eventId, settings: JSON.stringify(DEFAULT_BRANDING) })
    .onConflict((conflict) => conflict.column('eventId').doUpdateSet({ eventId }))
    .returning('settings')
    .executeTakeFirstOrThrow();
  return withDefaults(settings);
}

export async function saveBranding(tx: Tx, eventId: string, settings: BrandSettings): Promise<void> {
  await tx
    .updateTable('brandings')
    .set({ settings: JSON.stringify(settings) })
    .where('eventId', '=', eventId)
    .execute();
}
