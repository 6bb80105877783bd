import { isNamed, looksEdited, NAME_TIES, type Kinship, type Traits } from './kinship';

export interface Likeness {
  /** How well the detail of one picture fits the other's, at the best crop: up to 1. */
  score: number;
  /** The same with neither of them cropped or moved. */
  inPlace: number;
  /** The mean difference of the two uncropped, in grey levels. */
  difference: number;
}

/** A file that the event holds, and that the new one may have been made from. */
export interface Lead extends Kinship, Likeness {
  photoId: string;
  held: Traits;
}

/** One shot when sure. Several, or one in doubt, are for the photographer to check. None makes a new photo. */
export interface Placing<Shot> {
  shots: Shot[];
  isSure: boolean;
}

/** Other scenes stay below the first. A name alone needs the second, and a time alone, which frames share, the third. */
const RELATED = 0.5;
const CONVINCING = 0.8;
const UNMISTAKABLE = 0.88;
/** A rival must lack this many times what the best lacks of a perfect fit, and this much more. */
const LEAD = { times: 1.3, plus: 0.01 };
/** In grey levels: what saving a picture again changes, what resizing it does, and what holding a camera still does. */
const RESAVED = 0.5;
const RESIZED = 1.5;
const STILL = 3;
/** Frames from a tripod either differ less than this, or fit less well where people have moved. */
const REGRADED = { difference: 5, inPlace: 0.93 };
const MAX_CANDIDATES = 4;

/** A name that the capture time bears out comes before any other. */
const rank = (lead: Lead): number =>
  NAME_TIES.indexOf(lead.name) - (isNamed(lead) && lead.isSameTime ? NAME_TIES.length : 0);
const outdoes = (a: Lead, b: Lead): boolean => 1 - b.score >= LEAD.times * (1 - a.score) + LEAD.plus;

/** Without an editor's marks, a file of the same size that looks the same, or has moved, is a copy or the next frame. */
function showsAnEdit(file: Traits, { held, name, difference, inPlace }: Lead): boolean {
  if (looksEdited(file) || file.width !== held.width || file.height !== held.height) return true;
  if (name === 'same') return difference > RESAVED;
  const wasStripped = file.time === null && held.time !== null;
  return wasStripped ? difference > STILL : difference > REGRADED.difference && inPlace >= REGRADED.inPlace;
}

/** Whether the two are one camera picture at two sizes. */
export function isResized(file: Traits, { held, name, isSameTime, difference }: Lead): boolean {
  const isUnmarked = !looksEdited(file) && !looksEdited(held);
  return isUnmarked && name === 'same' && isSameTime && file.width !== held.width && difference <= RESIZED;
}

/** Which shot a file is a finished version of. It never guesses between two. */
export function placeAmong<Shot extends Lead>(file: Traits, leads: Shot[]): Placing<Shot> {
  const isWorthAsking = (lead: Lead): boolean => looksEdited(file) || lead.held.time !== null;
  const ordered = leads
    .filter((lead) => lead.score >= RELATED || (isNamed(lead) && lead.isSameTime && looksEdited(file)))
    .sort((a, b) => rank(a) - rank(b) || b.score - a.score);
  const shots = ordered.filter((lead) => lead === ordered.find(({ photoId }) => photoId === lead.photoId));
  const [best, ...rivals] = shots;
  if (!best || !showsAnEdit(file, best)) return { shots: [], isSure: false };

  // Exports are numbered afresh each time, so a name says little against a shot of the right time.
  const isLesser = (rival: Lead): boolean => rank(rival) > rank(best) && (best.isSameTime || rival.name !== 'none');
  const isVouchedFor = best.isSameTime && (looksEdited(file) || best.name === 'same');
  const isSure =
    best.name !== 'numbered' &&
    best.score >= (!isNamed(best) ? UNMISTAKABLE : isVouchedFor ? RELATED : CONVINCING) &&
    rivals.every((rival) => (isLesser(rival) ? !outdoes(rival, best) : outdoes(best, rival)));
  return { shots: isSure ? [best] : shots.filter(isWorthAsking).slice(0, MAX_CANDIDATES), isSure };
}

/** What an original is to the preview that stood in for it. Between `same` and `other` it is judged afresh. */
export function judgeOriginal({ score, difference }: Likeness): 'same' | 'unclear' | 'other' {
  if (difference <= RESAVED || (difference <= STILL && score >= CONVINCING)) return 'same';
  return score < RELATED && difference > STILL ? 'other' : 'unclear';
}
