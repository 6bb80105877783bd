import { isDeepStrictEqual } from 'node:util';
import type { Scores, Sensitivity } from '@gallery/contract';
import { groupBy } from '@gallery/contract/lists';
import { decideBurst, scoresInBurst, type Contender } from '@gallery/vision';
import type { MemberRow, VerdictRow } from './repository';

export function intoBursts(members: MemberRow[]): MemberRow[][] {
  return [...groupBy(members, ({ leadId }) => leadId).values()];
}

export const isKeptByHand = ({ userOverride, cullState }: MemberRow): boolean => userOverride && cullState === 'kept';

function toContenders(member: MemberRow, scores: Scores, sensitivity: Sensitivity | null): Contender[] {
  if (member.deleted || !sensitivity) return [];
  const { id, softness, picked } = member;
  const override = isKeptByHand(member) ? 'kept' : member.userOverride ? 'rejected' : null;
  return [{ id, scores, softness, sensitivity, override, picked: picked ?? false }];
}

/** How a burst's frames should stand, each at its own sensitivity unless one is given for all. */
export function settleBurst(burst: MemberRow[], sensitivity?: Sensitivity): VerdictRow[] {
  // Deleted frames bear witness too: clearing away a pose's duplicates must not turn it into a blink.
  const inBurst = scoresInBurst(
    burst.map(({ cameraTime, measured, lids }) => ({ time: cameraTime.getTime(), scores: measured, lids })),
  );
  const verdicts = decideBurst(
    burst.flatMap((member, at) => toContenders(member, inBurst[at]!, sensitivity ?? member.sensitivity)),
  );
  const isBurst = burst.filter(({ deleted }) => !deleted).length > 1;
  return burst.map((member) => {
    const { id, cullState, cullReason, cullScore, scores, leadId, deleted } = member;
    return {
      id,
      burstId: isBurst && !deleted ? leadId : null,
      ...(verdicts.get(id) ?? { cullState, cullReason, cullScore, scores }),
      ...(member.spared && verdicts.has(id) && { cullState: 'kept', cullReason: null }),
    };
  });
}

const COLUMNS = ['cullState', 'cullReason', 'cullScore', 'burstId', 'scores'] as const;

export function changedVerdicts(members: MemberRow[]): VerdictRow[] {
  return intoBursts(members).flatMap((burst) =>
    settleBurst(burst).filter((verdict, index) =>
      COLUMNS.some((column) => !isDeepStrictEqual(verdict[column], burst[index]![column])),
    ),
  );
}
