import type { Roster } from './decisions';
import { type Group, mayBeOne, type Sighting } from './groups';
import { CALIBRATED_SUBJECTS } from './resemblance';
import { dot } from './vectors';

/** What speaks for two groups being one person. Likenesses of faces are 1 at the model's operating point. */
interface Evidence {
  /** Of the two centres. */
  centres: number;
  /** Of each face and the likest of the other group, which is how a person's several looks count. */
  nearest: number;
  /** Of the smaller group and the other people whom it resembles most: a common kind of face proves less. */
  others: number;
  /** Hair and clothes on the same day, from 0 to 1. */
  outfit: number;
  /** The same, within minutes. */
  moment: number;
  /** The logarithms of the groups' sizes. */
  smaller: number;
  larger: number;
  /** The logarithm of the number of subjects, each of whom is one more that a stranger may resemble. */
  people: number;
}

export interface Tie {
  from: Group;
  to: Group;
  /** The logarithm of the odds that they are one person. */
  odds: number;
  /** The same from their faces alone. */
  faceOdds: number;
}

/** Fitted by logistic regression, on the albums that are not kept back and on the posed sets. */
const WEIGHTS: Evidence = {
  centres: 12.7,
  nearest: 1.4,
  others: -9.4,
  outfit: 2.2,
  moment: 6.5,
  smaller: -1.7,
  larger: -0.3,
  people: -2.4,
};
const BIAS = 5.4;
const TERMS = Object.keys(WEIGHTS) as (keyof Evidence)[];

const MINUTE_MS = 60_000;
/** People change their clothes overnight. */
const SAME_DAY_MS = 12 * 60 * MINUTE_MS;
const MOMENT_MS = 3 * MINUTE_MS;
/** So many faces of a group are compared one by one, so that a bride costs no more than a guest. */
const COMPARED = { smaller: 6, larger: 48 };
/** A group that is liker than `unlike` to the candidate may be the same person again, and is not another. */
const OTHERS = { searched: 12, count: 5, unlike: 0.7, least: 0.45 };
/** Below this, faces have nothing in common, and no clothes make up for it. */
const FAINTEST = 0.25;
/** An event that has only begun has more people than subjects. */
const FEWEST_PEOPLE = 80;

/** What a large event takes from all odds, on top of its raised scale. A mere question needs no such caution. */
export const crowdCaution = ({ subjects }: Roster): number =>
  -WEIGHTS.people * Math.max(Math.log(subjects.size / CALIBRATED_SUBJECTS), 0);

function spread(sightings: Sighting[], count: number): Sighting[] {
  if (sightings.length <= count) return sightings;
  return Array.from({ length: count }, (_, index) => sightings[Math.floor((index * sightings.length) / count)]!);
}

/** The cosine of the operating point, once what all faces share is taken away. */
const unitOf = ({ calibration: { unrelated, match } }: Roster): number => (match - unrelated) / (1 - unrelated);

function weigh(from: Group, to: Group, others: number, roster: Roster): Tie {
  const unit = unitOf(roster);
  const [smaller, larger] = from.sightings.length <= to.sightings.length ? [from, to] : [to, from];
  const ours = spread(smaller.sightings, COMPARED.smaller);
  // What the photographer has confirmed is what the model found hard, so those faces are always compared.
  const confirmed = larger.sightings.filter(({ face }) => face.confirmed);
  const theirs = [...spread(larger.sightings, COMPARED.larger), ...spread(confirmed, COMPARED.larger)];
  let [nearest, outfit, moment] = [0, 0, 0];
  for (const one of ours) {
    let [bestFace, bestOutfit, bestMoment] = [0, 0, 0];
    for (const other of theirs) {
      bestFace = Math.max(bestFace, dot(one.identity, other.identity));
      const gap = one.face.time === null || other.face.time === null ? null : Math.abs(one.face.time - other.face.time);
      if (!one.outfit || !other.outfit || (gap ?? 0) > SAME_DAY_MS) continue;
      const alike = Math.max(dot(one.outfit, other.outfit), 0) ** 2;
      bestOutfit = Math.max(bestOutfit, alike);
      if (gap !== null) bestMoment = Math.max(bestMoment, alike * Math.exp(-gap / MOMENT_MS));
    }
    nearest += bestFace / ours.length;
    outfit += bestOutfit / ours.length;
    moment += bestMoment / ours.length;
  }
  const evidence: Evidence = {
    centres: dot(from.centre, to.centre) / unit,
    nearest: nearest / unit,
    others,
    outfit,
    moment,
    smaller: Math.log(Math.min(smaller.sightings.length, COMPARED.smaller)),
    larger: Math.log(Math.min(larger.sightings.length, COMPARED.larger)),
    people: Math.log(Math.max(roster.subjects.size, FEWEST_PEOPLE)),
  };
  const odds = TERMS.reduce((sum, term) => sum + WEIGHTS[term] * evidence[term], BIAS);
  return { from, to, odds, faceOdds: odds - WEIGHTS.outfit * outfit - WEIGHTS.moment * moment };
}

/** The groups whose centres are likest to this one's, likest first. */
function likest(group: Group, among: Group[], count: number): { other: Group; cosine: number }[] {
  const best: { other: Group; cosine: number }[] = [];
  for (const other of among) {
    const cosine = dot(group.centre, other.centre);
    if (other === group || (best.length === count && cosine <= best[count - 1]!.cosine)) continue;
    const place = best.findIndex((each) => each.cosine < cosine);
    best.splice(place < 0 ? best.length : place, 0, { other, cosine });
    best.length = Math.min(best.length, count);
  }
  return best;
}

/** A group's ties to the `count` likest of `among` that it could be, strongest first. */
export function tiesOf(group: Group, among: Group[], count: number, roster: Roster): Tie[] {
  const unit = unitOf(roster);
  const near = likest(group, among, OTHERS.searched);
  function commonness(candidate: Group): number {
    const isOther = ({ other }: (typeof near)[number]): boolean =>
      other !== candidate &&
      !(dot(other.centre, candidate.centre) > OTHERS.unlike * unit && mayBeOne(other, candidate));
    const others = near.filter(isOther).slice(0, OTHERS.count);
    // In a small event there are too few others to show how common a face is.
    const missing = (OTHERS.count - others.length) * OTHERS.least;
    return others.reduce((sum, { cosine }) => sum + Math.max(cosine / unit, OTHERS.least), missing) / OTHERS.count;
  }
  return near
    .filter(({ other, cosine }) => cosine >= FAINTEST * unit && mayBeOne(group, other))
    .slice(0, count)
    .map(({ other }) => weigh(group, other, commonness(other), roster))
    .sort((a, b) => b.odds - a.odds);
}

/** One tie, without a look at anybody else. */
export const tieBetween = (from: Group, to: Group, roster: Roster): Tie => weigh(from, to, FAINTEST, roster);
