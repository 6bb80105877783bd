import type { Db, Tx } from '../../db/tables';
import type { BrandSettings } from './tables';

export const DEFAULT_BRANDING: BrandSettings = {
  watermark: null,
  watermarkPos: 'br',
  watermarkOpacity: 50,
  banner: null,
  bannerText: '',
  bannerLink: '',
  bookCtaText: '',
  bookCtaUrl: '',
};

export async function findBranding(db: Db, eventId: string): Promise<BrandSettings> {
  const row = await db.selectFrom('brandings').select('settings').where('eventId', '=', eventId).executeTakeFirst();
  return row?.settings ?? DEFAULT_BRANDING;
}

/** The upsert changes nothing. It makes sure that there is a row, and locks it until the transaction ends. */
export async function lockBranding(tx: Tx, eventId: string): Promise<BrandSettings> {
  const { settings } = await tx
    .insertInto('brandings')
    .values({ eventId, settings: JSON.stringify(DEFAULT_BRANDING) })
    .onConflict((conflict) => conflict.column('eventId').doUpdateSet({ eventId }))
    .returning('settings')
    .executeTakeFirstOrThrow();
  return settings;
}

export async function saveBranding(tx: Tx, eventId: string, settings: BrandSettings): Promise<void> {
  await tx
    .updateTable('brandings')
    .set({ settings: JSON.stringify(settings) })
    .where('eventId', '=', eventId)
    .execute();
}
