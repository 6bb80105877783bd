import { plural } from '@/utils/format';
import type { Tally } from '@/features/photos/feed/tiles';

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

export function describeSafety(
  { received, safe, failed, elsewhere }: Tally,
  queue: QueueFacts,
  known: boolean,
): Safety {
  const unsafe = received - safe;
  if (unsafe > 0) {
    // Without the server's counts, only this device's shots can be spoken for.
    const title = known ? `${number(safe)} of ${number(received)} safe` : `${plural(unsafe, 'shot')} not safe yet`;
    if (failed > 0) return { kind: 'failed', title, detail: `${plural(failed, 'upload')} failed` };
    if (elsewhere >= unsafe) return { kind: 'moving', title, detail: `${number(unsafe)} on another device` };
    if (queue.held) return { kind: 'held', title, detail: queue.held };
    return { kind: 'moving', title, detail: ['Uploading', queue.timeLeft].filter(Boolean).join(' · ') };
  }

  const others = queue.waiting + queue.failed;
  const aside = queue.paused
    ? 'Uploads are paused'
    : others > 0
      ? `${plural(others, 'other file')} in the queue`
      : null;
  if (!known) return { kind: 'empty', title: 'Checking', detail: aside ?? 'Nothing waits here' };
  if (received === 0) return { kind: 'empty', title: 'No shots yet', detail: aside ?? 'Ready to upload' };
  const title = received === 1 ? '1 shot safe' : `All ${number(received)} safe`;
  return { kind: 'safe', title, detail: aside ?? 'Verified on your server' };
}
