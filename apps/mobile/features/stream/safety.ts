import type { EventCounts } from '@gallery/contract';
import { isLive } from '@gallery/contract/rules';
import { isRawName, type Tile, uploadStateOf } from '@/features/photos/feed/tiles';
import { plural } from '@/utils/format';

export interface Tally {
  received: number;
  /** Those that the server can show, the safe ones included. */
  live: number;
  safe: number;
  failed: number;
  /** Not safe, and with no file on this device. */
  elsewhere: number;
  /** Of a RAW and a JPEG, which count as one shot. */
  pairs: number;
}

function isPaired({ photo, uploads }: Tile): boolean {
  const files = photo && photo.files.length > 1 ? photo.files.filter(({ role }) => role !== 'finished') : uploads;
  return files.length > 1 && files.some(({ name }) => isRawName(name));
}

/** The server's counts, corrected by what this device knows. */
export function tallyShots(tiles: readonly Tile[], counts: EventCounts): Tally {
  const tally = { received: counts.all, live: counts.live, safe: counts.uploaded, failed: 0, elsewhere: 0, pairs: 0 };
  for (const tile of tiles) {
    const { photo, uploads } = tile;
    if (photo?.deleted) continue;
    const state = uploadStateOf(tile);
    const isSafe = state === 'uploaded';
    if (!photo) tally.received += 1;
    tally.live += Number(isSafe && !(photo && isLive(photo)));
    tally.safe += Number(isSafe) - Number(photo?.uploadState === 'uploaded');
    tally.failed += Number(state === 'failed');
    tally.elsewhere += Number(!isSafe && uploads.every((item) => item.state === 'uploaded'));
    tally.pairs += Number(isPaired(tile));
  }
  return tally;
}

interface Facts extends Tally {
  /** False until the server's counts are known. */
  known: boolean;
  /** Picked files that are not in the queue yet. They are not counted as shots, as two may turn out to be one. */
  importing: number;
  /** Shots that a camera took while its link was down. */
  onCard: number;
}

interface QueueFacts {
  waiting: number;
  failed: number;
  paused: boolean;
  held: string | null;
  timeLeft: string | null;
}

interface Safety {
  kind: 'empty' | 'safe' | 'moving' | 'held' | 'failed';
  title: string;
  detail: string;
}

const number = (count: number): string => count.toLocaleString('en');
const list = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

function describeOutstanding(facts: Facts, queue: QueueFacts): Safety {
  const { received, live, safe, failed, elsewhere, pairs, importing, onCard, known } = facts;
  const unsafe = received - safe;
  const isAhead = known && live > safe;
  // Without the server's counts, only this device's shots can be spoken for.
  const title = !known
    ? `${plural(unsafe + importing + onCard, 'shot')} not safe yet`
    : isAhead
      ? `${number(live)} live, ${number(safe)} safe`
      : `${number(safe)} of ${number(received + onCard)} safe`;
  const say = (kind: Safety['kind'], state: string | false | null): Safety => ({
    kind,
    title,
    detail: list(
      state,
      isAhead && received > live && `${number(received - live)} not live yet`,
      onCard > 0 && `${number(onCard)} still on the card`,
      importing > 0 && `${plural(importing, 'file')} to import`,
      pairs > 0 && plural(pairs, 'RAW+JPEG pair'),
    ),
  });
  if (failed > 0) return say('failed', `${plural(failed, 'upload')} failed`);
  if (unsafe === 0) return say(importing > 0 ? 'moving' : 'held', null);
  if (elsewhere >= unsafe) return say('moving', `${number(unsafe)} on another device`);
  if (queue.held) return say('held', queue.held);
  return say('moving', list(isAhead && live === received ? 'Sending originals' : 'Uploading', queue.timeLeft));
}

export function describeSafety(facts: Facts, queue: QueueFacts): Safety {
  const { received, safe, pairs, importing, onCard, known } = facts;
  if (received - safe + importing + onCard > 0) return describeOutstanding(facts, queue);

  const others = queue.waiting + queue.failed;
  const aside = queue.paused ? 'Uploads are paused' : others > 0 && `${plural(others, 'other file')} in the queue`;
  if (!known) return { kind: 'empty', title: 'Checking', detail: aside || 'Nothing waits here' };
  if (received === 0) return { kind: 'empty', title: 'No shots yet', detail: aside || 'Ready to upload' };
  const title = received === 1 ? '1 shot safe' : `All ${number(received)} safe`;
  return { kind: 'safe', title, detail: aside || (pairs > 0 ? describePairs(pairs) : 'Verified on your server') };
}

const describePairs = (pairs: number): string => `${plural(pairs, 'RAW+JPEG pair')}, counted once`;
