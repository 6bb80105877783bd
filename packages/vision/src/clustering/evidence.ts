import type { Calibration } from '../models/manifest';
import { type Group, mayBeOne, type Sighting } from './groups';
import { dot } from './vectors';

/** What speaks for two groups being one person. Likenesses of faces are 1 at the model's operating point. */
export interface Evidence {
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
  /** Of the less legible group's best face. */
  legibility: number;
  /** The logarithms of the groups' sizes. */
  smaller: number;
  larger: number;
}

export interface Tie {
  from: Group;
  to: Group;
  evidence: Evidence;
  /** The logarithm of the odds that they are one person. */
  odds: number;
}

/** Fitted by logistic regression, on the albums that are not kept back and on the posed sets. */
export const WEIGHTS: Evidence = {
  centres: 10,
  nearest: 5,
  others: -6,
  outfit: 2.5,
  moment: 1,
  legibility: 0,
  smaller: 0,
  larger: 0,
};
export const BIAS = { value: -9 };

const MINUTE_MS = 60_000;
/** People change their clothes overnight. */
const SAME_DAY_MS = 12 * 60 * MINUTE_MS;
const MOMENT_MS = 3 * MINUTE_MS;
/** So many faces of a group are compared one by one, so that a bride costs no more than a guest. */
const COMPARED = { smaller: 6, larger: 48 };
/** The first few may be the person themself, under more subjects than one. */
const OTHERS = { skipped: 2, count: 6 };
/** Below this, faces have nothing in common, and no clothes make up for it. */
const FAINTEST = 0.25;

function spread(sightings: Sighting[], count: number): Sighting[] {
  if (sightings.length <= count) return sightings;
  return Array.from({ length: count }, (_, index) => sightings[Math.floor((index * sightings.length) / count)]!);
}

/** The cosine of the operating point, once what all faces share is taken away. */
const unitOf = ({ unrelated, match }: Calibration): number => (match - unrelated) / (1 - unrelated);

const legibilityOf = ({ sightings }: Group): number => sightings.reduce((a, b) => Math.max(a, b.legibility), 0);

function weigh(from: Group, to: Group, others: number, unit: number): Tie {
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
    legibility: Math.min(legibilityOf(from), legibilityOf(to)),
    smaller: Math.log(Math.min(smaller.sightings.length, COMPARED.smaller)),
    larger: Math.log(Math.min(larger.sightings.length, COMPARED.larger)),
  };
  const terms = Object.keys(WEIGHTS) as (keyof Evidence)[];
  return { from, to, evidence, odds: terms.reduce((sum, term) => sum + WEIGHTS[term] * evidence[term], BIAS.value) };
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
export function tiesOf(group: Group, among: Group[], count: number, calibration: Calibration): Tie[] {
  const unit = unitOf(calibration);
  const near = likest(group, among, OTHERS.skipped + OTHERS.count);
  const others = near.slice(OTHERS.skipped).reduce((sum, { cosine }) => sum + Math.max(cosine, 0), 0);
  // In a small event there are too few others to show how common a face is.
  const commonness = Math.max(others / OTHERS.count / unit, FAINTEST);
  return near
    .filter(({ other, cosine }) => cosine >= FAINTEST * unit && mayBeOne(group, other))
    .slice(0, count)
    .map(({ other }) => weigh(group, other, commonness, unit))
    .sort((a, b) => b.odds - a.odds);
}

/** One tie, without a look at anybody else. */
export const tieBetween = (from: Group, to: Group, calibration: Calibration): Tie =>
  weigh(from, to, FAINTEST, unitOf(calibration));
