import type { Roster } from './decisions';
import type { EventFace } from './event-face';
import { type Tie, tieBetween, tiesOf } from './evidence';
import { CLEAR_QUALITY, type Group, groupOf, groupsOf, mayBeOne } from './groups';
import { GOOD_QUALITY } from './similarity';

export interface Settlement {
  /** For faces that had no subject. */
  joins: { faceId: string; subjectId: string }[];
  merges: [string, string][];
  /** Groups of faces that had no subject, each of which is a person who has none yet. */
  starts: string[][];
}

/**
 * The odds needed, and how much of them must come from the faces: clothes and time may support a likeness, and never
 * stand in for one, so the faces alone must be likelier one person than two. Clear faces have no excuse for falling
 * short, so two that do are often look-alikes.
 */
const NEEDED_ODDS = 3;
const FROM_FACES = { usual: 0.5, clear: 3.5 };
/** Small and blurred faces resemble strangers by chance, so up to this much is taken from their odds. */
const UNREADABLE_DOUBT = 1;
/** Over every other person that the group could be. */
const CLEAR_LEAD = 2;
/** Below these odds from their faces, two subjects are two people, however alike they are dressed. */
const UNLIKE_FACES = -1.5;
/** False and unreadable faces resemble each other, so they neither pair up nor become a person. */
const LEGIBILITY = { toPair: 0.1, toStart: 0.6 };
/** Above these odds of being somebody known, a face is left for the photographer to place. */
const MAY_BE_KNOWN = -2;
/** Each join shows a person from one more side, which may bring in the next. */
const ROUNDS = 5;
const CANDIDATES = 3;
/** Faces without a subject are compared with this many of their kind on either side in time. */
const NEIGHBOURS = 100;

type Ties = Map<Group, Tie[]>;

/** Every group's ties, to all subjects and to its neighbours. Earlier ones stand while neither end has changed. */
function allTies(groups: Group[], roster: Roster, earlier?: Ties): Ties {
  const present = new Set(groups);
  const subjects = groups.filter(({ subjectId }) => subjectId);
  const loose = groups.filter(({ subjectId }) => !subjectId);
  const around = (index: number): Group[] => loose.slice(Math.max(index - NEIGHBOURS, 0), index + NEIGHBOURS);
  function entry(group: Group, among: () => Group[]): [Group, Tie[]] {
    const known = earlier?.get(group);
    return [group, known?.every(({ to }) => present.has(to)) ? known : tiesOf(group, among(), CANDIDATES, roster)];
  }
  return new Map([
    ...subjects.map((group) => entry(group, () => subjects)),
    ...loose.map((group, index) => entry(group, () => [...subjects, ...around(index)])),
  ]);
}

const bestLegibility = ({ sightings }: Group): number =>
  sightings.reduce((best, { legibility }) => Math.max(best, legibility), 0);

const isLegible = (group: Group, least: number): boolean => bestLegibility(group) >= least;

const bestQuality = ({ sightings }: Group): number =>
  sightings.reduce((best, { face }) => Math.max(best, face.quality), 0);

/** An unreadable face must not keep a readable one from its subject, by resembling it more. */
const withoutUnreadable = (ties: Tie[]): Tie[] =>
  ties.filter(({ from, to }) => isLegible(to, LEGIBILITY.toPair) || !isLegible(from, LEGIBILITY.toPair));

function isSure([best, ...rest]: Tie[], roster: Roster): boolean {
  if (!best) return false;
  const { from, to, odds, faceOdds } = best;
  const areClear = Math.min(bestQuality(from), bestQuality(to)) >= CLEAR_QUALITY;
  const doubt = UNREADABLE_DOUBT * (1 - Math.min(bestLegibility(from), bestLegibility(to)));
  if (odds - doubt < NEEDED_ODDS || faceOdds - doubt < FROM_FACES[areClear ? 'clear' : 'usual']) return false;
  if (bestQuality(to) < GOOD_QUALITY && !(isLegible(from, LEGIBILITY.toPair) && isLegible(to, LEGIBILITY.toPair)))
    return false;
  function isSomebodyElse(other: Group): boolean {
    if (!mayBeOne(other, to)) return true;
    const between = tieBetween(other, to, roster);
    return other.subjectId !== null && (between.odds < 0 || between.faceOdds < UNLIKE_FACES);
  }
  return !rest.some((tie) => odds - tie.odds < CLEAR_LEAD && isSomebodyElse(tie.to));
}

function joinSurest(groups: Group[], ties: Ties, roster: Roster): Group[] {
  const current = new Map(groups.map((group) => [group, group]));
  const grown = new Set<Group>();
  const surest = [...ties.values()]
    .map(withoutUnreadable)
    .filter((own) => isSure(own, roster))
    .map(([best]) => best!);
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
function isNewPerson(group: Group, ties: Tie[]): boolean {
  return isLegible(group, LEGIBILITY.toStart) && !ties.some(({ to, odds }) => to.subjectId && odds >= MAY_BE_KNOWN);
}

/** What the whole event shows that no single photo did. */
export function settleEvent(roster: Roster, faces: EventFace[]): Settlement {
  let groups = groupsOf(faces);
  let ties = allTies(groups, roster);
  for (let round = 0; round < ROUNDS; round++) {
    const fewer = joinSurest(groups, ties, roster);
    if (fewer.length === groups.length) break;
    groups = fewer;
    ties = allTies(groups, roster, ties);
  }

  const settlement: Settlement = { joins: [], merges: [], starts: [] };
  for (const group of groups) {
    const { subjectId, subjectIds, sightings } = group;
    const faceIds = sightings.flatMap(({ face }) => (face.subjectId ? [] : face.id));
    if (subjectId) {
      for (const other of subjectIds) if (other !== subjectId) settlement.merges.push([subjectId, other]);
      for (const faceId of faceIds) settlement.joins.push({ faceId, subjectId });
    } else if (isNewPerson(group, ties.get(group)!)) settlement.starts.push(faceIds);
  }
  return settlement;
}
