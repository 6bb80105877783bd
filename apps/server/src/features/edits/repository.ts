import { sql, type Insertable, type Updateable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db, Tx } from '../../db/tables';
import { AWAITS_ANALYSIS } from '../photos/repository';
import { editKeys, type KeyedEdit } from './keys';
import type { EditRow, EditsTable } from './tables';

export type NewEdit = Pick<Insertable<EditsTable>, 'eventId' | 'jobId' | 'params' | 'skipped' | 'origin'>;

export function insertEdit(tx: Tx, edit: NewEdit & { photoId: string }): Promise<EditRow> {
  return tx.insertInto('edits').values(edit).returningAll().executeTakeFirstOrThrow();
}

export function findEdit(db: Db, id: string): Promise<EditRow | undefined> {
  return db.selectFrom('edits').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Those of the picture that it shows. One query, so that an edit is never seen done beside the one that it replaced. */
export async function editsOfPhoto(
  db: Db,
  photoId: string,
): Promise<{ rows: EditRow[]; currentEditId: string | null }> {
  const rows = await db
    .selectFrom('edits')
    .innerJoin('photos', 'photos.id', 'edits.photoId')
    .selectAll('edits')
    .select('photos.currentEditId')
    .where('photoId', '=', photoId)
    .where(sql<boolean>`(state <> 'done' or edits.finished_sha256 is not distinct from photos.finished_sha256)`)
    .orderBy('position', 'desc')
    .execute();
  return { rows, currentEditId: rows[0]?.currentEditId ?? null };
}

export function editsOfJob(db: Db, jobId: string, state: EditRow['state'], limit: number): Promise<EditRow[]> {
  const query = db.selectFrom('edits').selectAll().where('jobId', '=', jobId).where('state', '=', state);
  return query.orderBy('position').limit(limit).execute();
}

export async function updateEdit(tx: Tx, id: string, changes: Updateable<EditsTable>): Promise<void> {
  await tx.updateTable('edits').set(changes).where('id', '=', id).execute();
}

export interface Showing {
  photoId: string;
  /** Null for the original. */
  edit: (KeyedEdit & Pick<EditRow, 'sourceKey'>) | null;
}

export async function showEdits(tx: Tx, showings: Showing[]): Promise<void> {
  const looks = showings.map(({ photoId, edit }) => ({
    photoId,
    editId: edit?.id,
    sourceKey: edit?.sourceKey,
    ...(edit && editKeys(edit)),
  }));
  await sql`
    update photos set current_edit_id = "editId", edit_output_key = "editOutputKey",
      edit_preview_key = "editPreviewKey", edit_thumb_key = "editThumbKey",
      edit_source_key = "sourceKey"
    from json_to_recordset(${JSON.stringify(looks)}::text::json)
      as look("photoId" uuid, "editId" uuid, "sourceKey" text,
        "editOutputKey" text, "editPreviewKey" text, "editThumbKey" text)
    where id = "photoId" and id = ${anyOf(showings.map(({ photoId }) => photoId))}`.execute(tx);
}

export async function showEditError(tx: Tx, photoId: string, editError: string | null): Promise<void> {
  await tx.updateTable('photos').set({ editError }).where('id', '=', photoId).execute();
}

export async function skipEdit(tx: Tx, { id, jobId }: EditRow): Promise<void> {
  await tx.deleteFrom('edits').where('id', '=', id).execute();
  await tx
    .updateTable('batches')
    .set({ untouched: sql`untouched + 1` })
    .where('jobId', '=', jobId)
    .execute();
}

export async function reopenFailedEdits(tx: Tx, jobId: string, changes: Updateable<EditsTable>): Promise<void> {
  const query = tx.updateTable('edits').set({ ...changes, state: 'pending', error: null });
  await query.where('jobId', '=', jobId).where('state', '=', 'failed').execute();
}

/** The photo's edits, or those before `position`, may still finish but will not be shown by themselves. */
export async function outrankEdits(tx: Tx, photoId: string, position?: number): Promise<void> {
  await tx
    .updateTable('edits')
    .set({ becomesCurrent: false })
    .where('photoId', '=', photoId)
    .where('becomesCurrent', '=', true)
    .$if(position !== undefined, (query) => query.where('position', '<', position!))
    .execute();
}

export async function isAnyShotWaiting(db: Db): Promise<boolean> {
  return Boolean(await db.selectFrom('photos').select('id').where(AWAITS_ANALYSIS).limit(1).executeTakeFirst());
}
