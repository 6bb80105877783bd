import { basename } from 'node:path/posix';
import { lidsOf } from '@gallery/vision';
import type { Db, Tx } from '../../db/tables';
import { Refusal } from '../../errors';
import { inEvent } from '../events/repository';
import type { EventRow } from '../events/tables';
import { updatePhoto, updatePhotos } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { changedVerdicts, isKeptByHand } from './decide';
import { findFrame, insertFrame, leadsOf, removeFrame, updateFrame } from './frames';
import { regroupFrom } from './regroup';
import { enrol, findMembers, storeVerdicts, updateSettings } from './repository';
import type { Reading } from './tables';

/** Reads overrides under the event's lock, which every writer takes: so no run can overwrite one. */
export async function decideBursts(tx: Tx, leadIds: string[]): Promise<void> {
  const members = await findMembers(tx, leadIds);
  await storeVerdicts(tx, changedVerdicts(members));
  // A pick outlasts a rejection, which may be undone.
  const lapsedPicks = members.filter(({ picked, userOverride }) => picked && !userOverride).map(({ id }) => id);
  await updateSettings(tx, lapsedPicks, { picked: false });
}

/** Decides these photos' bursts after a deletion, a restore or a change of override. */
export async function decideAgain(
  tx: Tx,
  event: EventRow,
  photoIds: string[],
  alsoLeads: string[] = [],
): Promise<void> {
  if (event.autoCull) await enrol(tx, event, photoIds);
  await decideBursts(tx, [...(await leadsOf(tx, photoIds)), ...alsoLeads]);
}

/** Replaces whatever was found in the photo before, and decides it. Safe to repeat. */
export async function storeAssessment(tx: Tx, event: EventRow, photoId: string, found: Reading): Promise<void> {
  const photo = await updatePhoto(tx, photoId, { scores: JSON.stringify(found.scores) });
  const earlier = await removeFrame(tx, photoId);
  const left = earlier ? [earlier.leadId, ...(await regroupFrom(tx, earlier))] : [];

  const place = {
    eventId: event.id,
    cameraId: photo.cameraId ?? '',
    cameraTime: photo.cameraTime,
    tieBreak: `${photo.cameraFileName}/${basename(photo.storageKey)}`,
  };
  await insertFrame(tx, {
    ...place,
    photoId,
    leadId: photoId,
    pipelineVersion: found.version,
    signature: found.signature,
    evidence: JSON.stringify(found.evidence),
    lids: JSON.stringify(lidsOf(found.evidence.faces)),
    measured: JSON.stringify(found.scores),
  });
  await decideAgain(tx, event, [photoId], [...left, ...(await regroupFrom(tx, place))]);
}

/** For a picture that was read before. No verdict changes: what a newer analysis found waits for a re-run. */
export async function shelveAssessment(tx: Tx, event: EventRow, photoId: string, found: Reading): Promise<void> {
  const frame = await findFrame(tx, photoId);
  if (!frame) return storeAssessment(tx, event, photoId, found);
  if (frame.pipelineVersion >= found.version) return;
  const { version, scores, evidence } = found;
  const signature = Buffer.from(found.signature).toString('base64');
  await updateFrame(tx, photoId, { shelved: JSON.stringify({ version, scores, evidence, signature }) });
}

/** An override that also stands for its burst. It replaces an earlier pick, and no other override. */
export function pickFrame(db: Db, photo: PhotoRow): Promise<void> {
  return inEvent(db, photo.eventId, async (tx, event) => {
    const leadIds = await leadsOf(tx, [photo.id]);
    const members = await findMembers(tx, leadIds);
    if (!members.some(({ id, deleted }) => id === photo.id && !deleted)) {
      throw new Refusal('conflict', 'not-pickable', 'Only an analysed photo that is not deleted can be picked.');
    }
    const earlier = members.filter((member) => member.picked && isKeptByHand(member)).map(({ id }) => id);
    await updatePhotos(tx, event.id, earlier, { userOverride: false });
    await updatePhoto(tx, photo.id, { userOverride: true, cullState: 'kept', cullReason: null });
    await enrol(tx, event, [photo.id]);
    await updateSettings(
      tx,
      members.map(({ id }) => id),
      { picked: false, spared: false },
    );
    await updateSettings(tx, [photo.id], { picked: true });
    await decideBursts(tx, leadIds);
  });
}
