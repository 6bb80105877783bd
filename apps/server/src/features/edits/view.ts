import { noFaceMessage, type Edit, type PremiumEditSetting } from '@gallery/contract';
import type { Signer } from '../../signer';
import { ownerImageUrl } from '../../store/media-urls';
import { editKeys } from './keys';
import type { EditRow } from './tables';

export function notesOn(idle: PremiumEditSetting[]): string[] {
  return idle.length > 0 ? [noFaceMessage(idle)] : [];
}

export function editView(signer: Signer, row: EditRow): Edit {
  const { id, photoId, params, state, error, skipped, becomesCurrent } = row;
  const { editOutputKey, editThumbKey } = editKeys(row);
  return {
    id,
    photoId,
    params,
    state,
    error,
    skipped,
    becomesCurrent,
    outputKey: editOutputKey,
    notes: notesOn(row.idle),
    thumbUrl: state === 'done' ? ownerImageUrl(signer, editThumbKey) : null,
    createdAt: row.createdAt.toISOString(),
  };
}
