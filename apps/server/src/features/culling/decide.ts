import type { Sensitivity } from '@gallery/contract';
import { decideBurst, type Contender } from '@gallery/vision';
import type { MemberRow, VerdictRow } from './repository';

export function intoBursts(members: MemberRow[]): MemberRow[][] {
  const bursts = new Map<string, MemberRow[]>();
  for (const member of members) {
    if (!bursts.get(member.leadId)?.push(member)) bursts.set(member.leadId, [member]);
  }
  return [...bursts.values()];
}

export const isKeptByHand = ({ userOverride, cullState }: MemberRow): boolean => userOverride && cullState === 'kept';

function toContenders(member: MemberRow, sensitivity: Sensitivity | null): Contender[] {
  if (member.deleted || !sensitivity) return [];
  const override = member.userOverride ? (isKeptByHand(member) ? 'kept' : 'rejected') : null;
  return [{ id: member.id, scores: member.scores, sensitivity, override, picked: member.picked ?? false }];
}

/** How a burst's frames should stand, each at its own sensitivity unless one is given for all. */
export function settleBurst(burst: MemberRow[], sensitivity?: Sensitivity): VerdictRow[] {
  const verdicts = decideBurst(burst.flatMap((member) => toContenders(member, sensitivity ?? member.sensitivity)));
  const isBurst = burst.filter(({ deleted }) => !deleted).length > 1;
  return burst.map(({ id, cullState, cullReason, cullScore, leadId, deleted }) => ({
    id,
    burstId: isBurst && !deleted ? leadId : null,
    ...(verdicts.get(id) ?? { cullState, cullReason, cullScore }),
  }));
}

const COLUMNS = ['cullState', 'cullReason', 'cullScore', 'burstId'] as const;

export function changedVerdicts(members: MemberRow[]): VerdictRow[] {
  return intoBursts(members).flatMap((burst) =>
    settleBurst(burst).filter((verdict, index) => COLUMNS.some((column) => verdict[column] !== burst[index]![column])),
  );
}
