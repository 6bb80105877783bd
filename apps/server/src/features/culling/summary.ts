import type { CullReason, CullState, CullSummary, PhotoVerdict, Sensitivity } from '@gallery/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import type { EventRow } from '../events/tables';
import { readInSteps } from '../photos/steps';
import type { PhotoRow } from '../photos/tables';
import { photoView } from '../photos/view';
import { intoBursts, settleBurst } from './decide';
import { burstOf, leadsOfEvent } from './frames';
import { countVerdicts, findMembers, runUnderWay, settingsOf, type MemberRow, type VerdictCount } from './repository';

/** The very rule of a run, with nothing stored. */
function preview(bursts: MemberRow[][], level: Sensitivity): CullSummary['levels'][Sensitivity] {
  const verdicts = bursts.flatMap((burst) => {
    const afresh = burst.map((member) => ({
      ...member,
      measured: member.shelvedScores ?? member.measured,
      spared: false,
    }));
    return settleBurst(afresh, level).filter((_, at) => !burst[at]!.deleted);
  });
  const kept = verdicts.filter(({ cullState }) => cullState === 'kept').length;
  return { kept, rejected: verdicts.length - kept };
}

export async function summarise(db: Db, eventId: string): Promise<CullSummary> {
  // First, so that counts read after a run has ended include all of its verdicts.
  const run = await runUnderWay(db, eventId);
  const counts = await countVerdicts(db, eventId);
  const members = await readInSteps(await leadsOfEvent(db, eventId), (leadIds) => findMembers(db, leadIds));
  const bursts = intoBursts(members);

  const total = (matches: (row: VerdictCount) => boolean): number =>
    counts.filter(matches).reduce((sum, { count }) => sum + count, 0);
  const byHand = (state: CullState): number => total((row) => row.userOverride && row.cullState === state);
  const because = (reason: CullReason): number => total(({ cullReason }) => cullReason === reason);
  const pending = (analysis: PhotoRow['analysis']): number =>
    total((row) => row.cullState === 'pending' && row.analysis === analysis);

  return {
    kept: total(({ cullState }) => cullState === 'kept'),
    rejected: total(({ cullState }) => cullState === 'rejected'),
    reasons: {
      blink: because('blink'),
      blur: because('blur'),
      exposure: because('exposure'),
      duplicate: because('duplicate'),
    },
    overrides: { kept: byHand('kept'), rejected: byHand('rejected') },
    unculled: pending('pending') + pending('done'),
    analysing: pending('pending'),
    unreadable: pending('failed'),
    levels: { low: preview(bursts, 'low'), medium: preview(bursts, 'medium'), high: preview(bursts, 'high') },
    run: run ? { jobId: run.id, done: run.done, total: run.total } : null,
  };
}

export async function explain(
  { db, signer }: Pick<Context, 'db' | 'signer'>,
  event: EventRow,
  photoId: string,
): Promise<PhotoVerdict> {
  const frames = await burstOf(db, photoId);
  const own = frames.find(({ id }) => id === photoId);
  const burst = own?.burstId ? frames.filter(({ deleted }) => !deleted) : [];
  const settings = await settingsOf(db, photoId);
  return {
    sensitivity: settings?.sensitivity ?? event.sensitivity,
    spared: settings?.spared ?? false,
    evidence: own?.evidence ?? null,
    burst: burst.map((frame) => ({
      ...photoView(signer, frame),
      evidence: frame.evidence,
      picked: frame.picked ?? false,
    })),
  };
}
