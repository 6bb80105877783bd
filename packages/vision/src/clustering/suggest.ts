import type { Roster } from './decisions';
import type { EventFace } from './event-face';
import { crowdCaution, tieBetween, tiesOf } from './evidence';
import { groupOf, groupsOf, mayBeOne } from './groups';
import { dot } from './vectors';

export interface FaceSuggestion {
  faceId: string;
  /** From 0 to 1. */
  score: number;
}

export interface PairSuggestion {
  subjectIds: [string, string];
  score: number;
}

/** A glance settles a face in a grid, so faint ones are worth showing. A pair is a question of its own. */
const MIN_ODDS = { face: -6, pair: 0.5 };
/** A subject with no more faces than this, and fewer than the person asked about, may be a stray of theirs. */
const STRAY_FACES = 4;
const WEIGHED = 300;
/** The photographer has refused a face that this one is likelier to be the same person as. */
const REFUSED_PENALTY = 2;

const chance = (odds: number): number => 1 / (1 + Math.exp(-odds));

/** Unplaced faces, and those of stray subjects, that may be this person, likeliest first. */
export function suggestFor(roster: Roster, faces: EventFace[], subjectId: string, limit: number): FaceSuggestion[] {
  const groups = groupsOf(faces);
  const person = groups.find((group) => group.subjectId === subjectId);
  if (!person) return [];
  const subjects = groups.filter((group) => group.subjectId);
  const least = MIN_ODDS.face - crowdCaution(roster);
  const refused = groups
    .flatMap(({ sightings }) => sightings.filter(({ face }) => face.excluded.has(subjectId)))
    .map((sighting) => groupOf(null, [sighting]));

  return groups
    .filter((group) => group.sightings.length <= Math.min(STRAY_FACES, person.sightings.length))
    .filter((group) => group !== person && mayBeOne(group, person))
    .map((group) => ({ group, cosine: dot(group.centre, person.centre) }))
    .sort((a, b) => b.cosine - a.cosine)
    .slice(0, WEIGHED)
    .map(({ group }) => ({ group, odds: tieBetween(group, person, roster).odds }))
    .filter(({ odds }) => odds >= least)
    .map(({ group, odds }) => {
      const [rival] = tiesOf(group, subjects, 2, roster).filter(({ to }) => to !== person);
      const [refusal] = tiesOf(group, refused, 1, roster);
      const elsewhere = Math.log1p(Math.exp(rival?.odds ?? -Infinity));
      return { group, odds: odds - elsewhere - (refusal && refusal.odds > Math.max(odds, 0) ? REFUSED_PENALTY : 0) };
    })
    .filter(({ odds }) => odds >= least)
    .sort((a, b) => b.odds - a.odds)
    .flatMap(({ group, odds }) => group.sightings.map(({ face }) => ({ faceId: face.id, score: chance(odds) })))
    .slice(0, limit);
}

/** Subjects that may be one person, likeliest first. */
export function suggestPairs(roster: Roster, faces: EventFace[], limit: number): PairSuggestion[] {
  const subjects = groupsOf(faces).filter(({ subjectId }) => subjectId);
  const pairs = new Map<string, PairSuggestion>();
  const ties = subjects.flatMap((group) => tiesOf(group, subjects, 2, roster));
  for (const { from, to, odds } of ties.sort((a, b) => b.odds - a.odds)) {
    const subjectIds = [from.subjectId, to.subjectId].sort() as [string, string];
    if (odds < MIN_ODDS.pair - crowdCaution(roster) || pairs.has(String(subjectIds))) continue;
    pairs.set(String(subjectIds), { subjectIds, score: chance(odds) });
  }
  return [...pairs.values()].slice(0, limit);
}
