import type { Analysis } from '@gallery/vision';
import type { Tx } from '../../db/tables';
import type { EventRow } from '../events/tables';

export async function storeAssessment(tx: Tx, event: EventRow, photoId: string, analysis: Analysis): Promise<void> {
  await tx
    .updateTable('photos')
    .set({ scores: JSON.stringify(analysis.scores) })
    .where('id', '=', photoId)
    .execute();
  await decideAgain(tx, event, [photoId]);
}

export async function decideAgain(tx: Tx, event: EventRow, photoIds: string[]): Promise<void> {
  await tx
    .updateTable('photos')
    .set({ cullState: 'kept' })
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(photoIds))))
    .where('eventId', '=', event.id)
    .where('userOverride', '=', false)
    .execute();
}
