// What the photo path calls.
import { NEUTRAL_EDIT, premiumRequiredMessage, ruleOnEdit, sameEdit } from '@gallery/contract';
import type { Tx } from '../../db/tables';
import { findUser } from '../accounts/repository';
import { inEvent } from '../events/repository';
import type { EventRow } from '../events/tables';
import { findPhoto } from '../photos/repository';
import { listPresets } from '../presets/service';
import { startProgress } from '../progress/repository';
import { renderEdit, type RenderParts } from './render';
import { editsOfPhoto, insertEdit, showEditError } from './repository';
import { chooseVersion, settingColumns } from './service';
import type { EditRow } from './tables';

/** The edit to render: a new one, or the one that an earlier try left. */
async function arrivalEdit(tx: Tx, event: EventRow, photoId: string): Promise<EditRow | undefined> {
  if ((await findPhoto(tx, photoId))?.shown === 'finished') return undefined;
  const { rows } = await editsOfPhoto(tx, photoId);
  if (rows.length > 0) return rows.find(({ origin }) => origin === 'arrival');
  const preset = (await listPresets(tx, event.ownerId)).find(({ id }) => id === event.arrivalPresetId);
  if (!preset) return undefined;
  const ruling = ruleOnEdit((await findUser(tx, event.ownerId))!, preset.params);
  if (!ruling.allowed || sameEdit(ruling.params, NEUTRAL_EDIT)) {
    const gated = ruling.allowed ? ruling.skipped : ruling.forbidden;
    if (gated.length > 0) await showEditError(tx, photoId, premiumRequiredMessage(gated));
    return undefined;
  }
  const { id: jobId } = await startProgress(tx, { eventId: event.id, kind: 'edit', total: 1 });
  return insertEdit(tx, { eventId: event.id, photoId, jobId, origin: 'arrival', ...settingColumns(ruling) });
}

/**
 * Gives a new photo its event's preset. Resolves once the edit shows, or has failed and the photo says so: either way
 * the photo can be released. Rejected photos get it too, as they may be kept later. Safe to repeat.
 */
export async function editOnArrival(parts: RenderParts, photoId: string, signal: AbortSignal): Promise<void> {
  const photo = await findPhoto(parts.db, photoId);
  if (!photo) return;
  const edit = await inEvent(parts.db, photo.eventId, (tx, event) => arrivalEdit(tx, event, photoId));
  if (edit) await renderEdit(parts, edit.id, 'analysis', signal);
}

/** The photo shows another picture from now on, such as a finished one. */
export function setAsideEdits(tx: Tx, photoId: string): Promise<void> {
  return chooseVersion(tx, photoId, null);
}
