import { idleMessages, type Edit } from '@gallery/contract';
import type { Signer } from '../../signer';
import { ownerImageUrl } from '../../store/media-urls';
import { editKeys } from './keys';
import type { EditRow } from './tables';

export function editView(signer: Signer, row: EditRow): Edit {
  const { id, photoId, jobId, params, state, error, skipped, becomesCurrent } = row;
  const { editOutputKey, editThumbKey } = editKeys(row);
  return {
    id,
    photoId,
    jobId,
    params,
    state,
    error,
    skipped,
    becomesCurrent,
    outputKey: editOutputKey,
    notes: idleMessages(row.idle),
    thumbUrl: state === 'done' ? ownerImageUrl(signer, editThumbKey) : null,
    createdAt: row.createdAt.toISOString(),
  };
}
