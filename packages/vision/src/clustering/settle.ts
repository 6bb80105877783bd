import type { Roster } from './decisions';
import type { EventFace } from './event-face';
import { type Tie, tiesOf } from './evidence';
import { type Group, groupOf, groupsOf, mayBeOne } from './groups';

export interface Settlement {
  /** For faces that had no subject. */
  joins: { faceId: string; subjectId: string }[];
  merges: [string, string][];
  /** Groups of faces that had no subject, each of which is a person who has none yet. */
  starts: string[][];
}

export const T = { join: 2.5, merge: 3.5, lead: 2, face: 0.6, leg: 0.05, startLeg: 0.6, startOdds: -1, spy: (_tie: Tie): void => {} };
/** Each join shows a person from one more side, which may bring in the next. */
const ROUNDS = 5;
const CANDIDATES = 3;
/** Faces without a subject are compared with this many of their kind on either side in time. */
const NEIGHBOURS = 100;

/** Every group's ties, to all subjects and to its neighbours. */
function allTies(groups: Group[], { calibration }: Roster): Tie[][] {
  const subjects = groups.filter(({ subjectId }) => subjectId);
  const loose = groups.filter(({ subjectId }) => !subjectId);
  const around = (index: number): Group[] => loose.slice(Math.max(index - NEIGHBOURS, 0), index + NEIGHBOURS);
  return [
    ...subjects.map((group) => tiesOf(group, subjects, CANDIDATES, calibration)),
    ...loose.map((group, index) => tiesOf(group, [...subjects, ...around(index)], CANDIDATES, calibration)),
  ];
}

/** The faces must be alike in themselves, and nobody else may be nearly as likely. */
function isSure([best, ...rest]: Tie[]): boolean {
  if (!best) return false;
  const { from, to, odds, evidence } = best;
  const rivals = rest.filter((tie) => !mayBeOne(tie.to, to) || (tie.to.subjectId && to.subjectId));
  return (
    odds >= (from.subjectId ? T.merge : T.join) &&
    Math.max(evidence.centres, evidence.nearest) >= T.face &&
    evidence.legibility >= T.leg &&
    rivals.every((rival) => odds - rival.odds >= T.lead)
  );
}

function joinSurest(groups: Group[], ties: Tie[][]): Group[] {
  const current = new Map(groups.map((group) => [group, group]));
  const grown = new Set<Group>();
  const surest = ties.filter(isSure).map(([best]) => best!);
  for (const { from, to } of surest.sort((a, b) => b.odds - a.odds)) {
    const target = current.get(to);
    if (!target || grown.has(from) || !mayBeOne(from, target)) continue;
    current.set(to, groupOf(target.subjectId ?? from.subjectId, [...target.sightings, ...from.sightings]));
    current.delete(from);
    grown.add(to);
  }
  return [...current.values()];
}

/** A clear face that resembles nobody, though it is turned too far to have started a subject on arrival. */
function isNewPerson(group: Group, best: Tie | undefined): boolean {
  return group.sightings.some(({ legibility }) => legibility >= T.startLeg) && (best?.odds ?? -Infinity) < T.startOdds;
}

/** What the whole event shows that no single photo did. */
export function settleEvent(roster: Roster, faces: EventFace[]): Settlement {
  let groups = groupsOf(faces);
  let ties = allTies(groups, roster);
  for (let round = 0; round < ROUNDS; round++) {
    ties.flat().forEach(T.spy);
    const fewer = joinSurest(groups, ties);
    if (fewer.length === groups.length) break;
    groups = fewer;
    ties = allTies(groups, roster);
  }

  const likeliest = new Map(ties.flatMap((own) => own.find(({ to }) => to.subjectId) ?? []).map((tie) => [tie.from, tie]));
  const settlement: Settlement = { joins: [], merges: [], starts: [] };
  for (const group of groups) {
    const { subjectId, subjectIds, sightings } = group;
    const faceIds = sightings.flatMap(({ face }) => (face.subjectId ? [] : face.id));
    if (subjectId) {
      for (const other of subjectIds) if (other !== subjectId) settlement.merges.push([subjectId, other]);
      for (const faceId of faceIds) settlement.joins.push({ faceId, subjectId });
    } else if (isNewPerson(group, likeliest.get(group))) settlement.starts.push(faceIds);
  }
  return settlement;
}
