import { isTooSmallForPrint, type Scores } from '@gallery/contract';
import { addTo } from '@gallery/contract/lists';

export interface Candidate {
  id: string;
  time: number;
  /** Above 0; the higher, the better for a book. */
  merit: number;
  /** People whom the book should not leave out. */
  subjectIds: string[];
}

export interface MeritFacts {
  scores: Scores | null;
  /** How well the book's people show in the photo, from 0 to 1. Null when their faces were not measured. */
  appeal: number | null;
  /** Retouched, or kept by hand. */
  favoured: boolean;
  width: number;
  height: number;
}

const UNKNOWN = 0.4;
const FLAW_WEIGHT = 0.8;
const APPEAL_WEIGHT = 0.5;
const FAVOURED_BONUS = 1.2;
const TOO_SMALL_PENALTY = 0.6;
const NEW_PERSON_BONUS = 1.4;

const MIN_GAP_MS = 1000;
/** A longer pause, such as a night or a wrong clock, counts as this long. */
const MAX_GAP_MS = 30 * 60_000;
/** Points placed at random at least this share of an even step apart just fill a line (Rényi's parking constant). */
const ROOM_SHARE = 0.75;
/** Standing too close to a pick costs much; standing in a long empty stretch gains a little. */
const CROWDING_POWER = 2;
const EMPTY_STRETCH_POWER = 0.25;
/** Near-duplicates are shot close together, so a photo is compared with this many picks, the nearest in time. */
const NEIGHBOURS_COMPARED = 12;

export function meritOf({ scores, appeal, favoured, width, height }: MeritFacts): number {
  const flaw = scores ? Math.max(scores.blink, scores.blur, scores.exposure) : UNKNOWN;
  return (
    (1 - FLAW_WEIGHT * flaw) *
    (1 - APPEAL_WEIGHT * (1 - (appeal ?? UNKNOWN))) *
    (favoured ? FAVOURED_BONUS : 1) *
    (isTooSmallForPrint({ width, height }) ? TOO_SMALL_PENALTY : 1)
  );
}

interface Placed {
  photo: Candidate;
  index: number;
  position: number;
  /** How far the nearest pick is. */
  room: number;
  /** How many of its people no pick shows yet. */
  newPeople: number;
  isOpen: boolean;
  worth: number;
}

/** The root of each pause: by the clock alone a busy ceremony would be one point, and by count it would be the day. */
function placeOnTimeline({ candidates, excluded }: BestRequest): Placed[] {
  let position = 0;
  return candidates.map((photo, index) => {
    const gap = photo.time - (candidates[index - 1] ?? photo).time;
    position += Math.sqrt(Math.min(Math.max(gap, MIN_GAP_MS), MAX_GAP_MS));
    const isOpen = !excluded.has(photo.id);
    return { photo, index, position, room: Infinity, newPeople: photo.subjectIds.length, isOpen, worth: 0 };
  });
}

interface BestRequest {
  /** In time order. */
  candidates: Candidate[];
  /** Picks so far. They stay, and new ones keep their distance from them. */
  picked: string[];
  excluded: ReadonlySet<string>;
  count: number;
  areNearDuplicates(a: string, b: string): Promise<boolean>;
}

/** Adds the best photo that stands clear of the others, again and again. Gives fewer than `count` if none is left. */
export async function pickBest(request: BestRequest): Promise<string[]> {
  const { count, areNearDuplicates } = request;
  const all = placeOnTimeline(request);
  const byId = new Map(all.map((placed) => [placed.photo.id, placed]));
  const picks: Placed[] = [];
  const span = all.at(-1)?.position ?? 0;
  const wantedRoom = (ROOM_SHARE * span) / count;

  function weigh(placed: Placed): void {
    const room = Math.min(placed.room, span) / wantedRoom;
    const clearance = room ** (room < 1 ? CROWDING_POWER : EMPTY_STRETCH_POWER);
    placed.worth = placed.photo.merit * clearance * (placed.newPeople > 0 ? NEW_PERSON_BONUS : 1);
  }

  const unseen = new Map<string, Placed[]>();
  for (const placed of all) {
    weigh(placed);
    for (const subjectId of placed.photo.subjectIds) addTo(unseen, subjectId, placed);
  }

  /** Beyond the first photo that has a nearer pick, all have. */
  function crowd(pick: Placed, direction: 1 | -1): void {
    for (let other = all[pick.index + direction]; other; other = all[other.index + direction]) {
      const distance = Math.abs(other.position - pick.position);
      if (distance >= other.room) return;
      other.room = distance;
      weigh(other);
    }
  }

  function take(pick: Placed): void {
    picks.push(pick);
    pick.isOpen = false;
    crowd(pick, 1);
    crowd(pick, -1);
    for (const subjectId of pick.photo.subjectIds) {
      for (const other of unseen.get(subjectId) ?? []) if (--other.newPeople === 0) weigh(other);
      unseen.delete(subjectId);
    }
  }

  function bestOpen(): Placed | undefined {
    let best: Placed | undefined;
    for (const placed of all) if (placed.isOpen && (!best || placed.worth > best.worth)) best = placed;
    return best;
  }

  async function repeatsAPick({ photo, position }: Placed): Promise<boolean> {
    const nearest = picks.toSorted((a, b) => Math.abs(a.position - position) - Math.abs(b.position - position));
    for (const pick of nearest.slice(0, NEIGHBOURS_COMPARED)) {
      if (await areNearDuplicates(photo.id, pick.photo.id)) return true;
    }
    return false;
  }

  for (const id of request.picked) take(byId.get(id)!);
  while (picks.length < count) {
    const next = bestOpen();
    if (!next) break;
    if (await repeatsAPick(next)) next.isOpen = false;
    else take(next);
  }
  return picks.map(({ photo }) => photo.id);
}
