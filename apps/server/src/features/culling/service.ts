import { basename } from 'node:path/posix';
import type { Analysis } from '@gallery/vision';
import type { Db, Tx } from '../../db/tables';
import { Refusal } from '../../errors';
import { inEvent } from '../events/repository';
import type { EventRow } from '../events/tables';
import { updatePhoto, updatePhotos } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { changedVerdicts, isKeptByHand } from './decide';
import { insertFrame, leadsOf, removeFrame } from './frames';
import { regroupFrom } from './regroup';
import { enrol, findMembers, setPicked, storeVerdicts } from './repository';

type Assessment = Pick<Analysis, 'version' | 'scores' | 'signature' | 'evidence'>;

/** Reads overrides under the event's lock, which every writer takes: so no run can overwrite one. */
export async function decideBursts(tx: Tx, leadIds: string[]): Promise<void> {
  const members = await findMembers(tx, leadIds);
  await storeVerdicts(tx, changedVerdicts(members));
  const lapsedPicks = members.filter((member) => member.picked && !isKeptByHand(member)).map(({ id }) => id);
  await setPicked(tx, lapsedPicks, false);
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

/** Safe to repeat: a RAW's JPEG replaces what was found in the RAW's preview. */
export async function storeAssessment(tx: Tx, event: EventRow, photoId: string, found: Assessment): Promise<void> {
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
  });
  await decideAgain(tx, event, [photoId], [...left, ...(await regroupFrom(tx, place))]);
}

/** An override that also stands for its burst. It replaces an earlier pick, and no other override. */
export function pickFrame(db: Db, photo: PhotoRow): Promise<void> {
  return inEvent(db, photo.eventId, async (tx, event) => {
    const leadIds = await leadsOf(tx, [photo.id]);
    const members = await findMembers(tx, leadIds);
    if (!members.some(({ id, deleted }) => id === photo.id && !deleted)) {
      throw new Refusal('conflict', 'not-pickable', 'Only an analysed photo that is not deleted can be picked.');
    }
    const earlier = members.filter(({ picked }) => picked).map(({ id }) => id);
    await updatePhotos(tx, event.id, earlier, { userOverride: false });
    await updatePhoto(tx, photo.id, { userOverride: true, cullState: 'kept', cullReason: null });
    await enrol(tx, event, [photo.id]);
    await setPicked(tx, [photo.id], true);
    await decideBursts(tx, leadIds);
  });
}
