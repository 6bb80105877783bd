import { groupBursts, type Frame } from '@gallery/vision';
import type { Tx } from '../../db/tables';
import { framesAround, storeLeads, type FrameRow } from './frames';
import type { Place } from './tables';

function toFrame({ photoId, cameraTime, signature, leadId }: FrameRow): Frame {
  return { id: photoId, time: cameraTime.getTime(), signature, leadId };
}

const leads = ({ id, leadId }: Frame): boolean => id === leadId;

/**
 * Brings bursts to what grouping all of the camera's frames afresh would give, after one came or went at `start`.
 * Only a frame that starts or stops leading a burst can affect later ones, so the work usually ends after one window.
 * Returns the leads of the bursts that gained or lost a frame.
 */
export async function regroupFrom(tx: Tx, start: Place): Promise<string[]> {
  const touched = new Set<string>();
  for (let place: Place | undefined = start; place;) {
    const { before, after } = await framesAround(tx, place);
    const stored = after.map(toFrame);
    const grouped = groupBursts([...before.map(toFrame), ...stored], before.length).slice(before.length);
    const moved = grouped.filter(({ leadId }, index) => {
      const old = stored[index]!.leadId;
      if (leadId !== old) touched.add(leadId).add(old);
      return leadId !== old;
    });
    await storeLeads(tx, moved);

    const last = after.findLast((_, index) => leads(stored[index]!) !== leads(grouped[index]!));
    place = last?.tieBreak === place.tieBreak ? undefined : last;
  }
  return [...touched];
}
