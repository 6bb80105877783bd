import type { EditParams, Preset } from '@gallery/contract';
import { sql } from 'kysely';
import type { Db, Tx } from '../../db/tables';

export function ownPresets(db: Db, ownerId: string): Promise<Preset[]> {
  return db
    .selectFrom('presets')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy(sql`lower(name)`)
    .execute();
}

/** An account's changes take turns, so that two of them cannot both take a name or the last place. */
export function changingPresets<T>(db: Db, ownerId: string, change: (tx: Tx) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (tx) => {
    await tx.selectFrom('users').select('id').where('id', '=', ownerId).forNoKeyUpdate().execute();
    return change(tx);
  });
}

export function insertPreset(tx: Tx, ownerId: string, name: string, params: EditParams): Promise<Preset> {
  const insert = tx.insertInto('presets').values({ ownerId, name, params: JSON.stringify(params) });
  return insert.returningAll().executeTakeFirstOrThrow();
}

export function updatePresetName(tx: Tx, ownerId: string, id: string, name: string): Promise<Preset | undefined> {
  const update = tx.updateTable('presets').set({ name }).where('id', '=', id).where('ownerId', '=', ownerId);
  return update.returningAll().executeTakeFirst();
}

export function deletePresetRow(db: Db, ownerId: string, id: string): Promise<{ id: string } | undefined> {
  return db
    .deleteFrom('presets')
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .returning('id')
    .executeTakeFirst();
}

export async function stopApplyingOnArrival(tx: Tx, ownerId: string, id: string): Promise<void> {
  const update = tx.updateTable('events').set({ arrivalPresetId: null });
  await update.where('ownerId', '=', ownerId).where('arrivalPresetId', '=', id).execute();
}
