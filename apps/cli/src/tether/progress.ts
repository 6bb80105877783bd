import { describeProblem, type TetherSnapshot } from '@gallery/tether';
import { type Hold, summarise, type UploadQueue } from '@gallery/uploads';

const HOLD_WORDS: Partial<Record<Hold, string>> = {
  offline: 'The server cannot be reached. Shots are kept on this computer until it can.',
  'session-expired': 'The server refuses the sign-in. Shots are kept on this computer.',
  'server-busy': 'The server is busy. Uploads will carry on shortly.',
};
const PROGRESS_STEPS = 10;

let isSilent = false;

/** For the demo, whose progress shows in the browser. */
export function silenceProgress(): void {
  isSilent = true;
}

/** File and model names come from the camera, and must not drive the terminal. */
export function say(text: string): void {
  if (!isSilent) console.log(text.replace(/\p{Cc}/gu, ' '));
}

function stateLine({ state, model, battery, problem }: TetherSnapshot): string | null {
  if (state === 'connected') return `Connected to ${model}${battery === null ? '' : `, battery ${battery}%`}.`;
  if (state === 'lost') return 'The connection dropped. Trying again every 5 s.';
  return state === 'closed' && problem ? 'The camera has been gone for a minute. Still waiting for it.' : null;
}

function progressLine({ progress }: TetherSnapshot): string | null {
  if (!progress) return null;
  if (progress.fraction === null) return `${progress.label}…`;
  return `${progress.label}: ${Math.floor(progress.fraction * PROGRESS_STEPS) * (100 / PROGRESS_STEPS)}%`;
}

/** Returns a listener that prints what has changed, once. */
export function sessionPrinter(): (snapshot: TetherSnapshot) => void {
  let before: TetherSnapshot | null = null;
  let lastProblem: string | null = null;
  return (now) => {
    const problem = now.problem && now.problem.code !== 'link' ? describeProblem(now.problem) : null;
    const lines = [
      now.state !== before?.state && stateLine(now),
      problem !== lastProblem && problem,
      progressLine(now) !== (before && progressLine(before)) && progressLine(now),
      ...now.notices.map(
        ({ message }) => !before?.notices.some((old) => old.message === message) && `Warning: ${message}`,
      ),
    ];
    for (const line of lines) if (line) say(line);
    if (problem || now.state === 'connected') lastProblem = problem;
    before = now;
  };
}

export function printUploads(queue: UploadQueue): void {
  let uploaded = 0;
  let wasHeld = false;
  queue.subscribe((event) => {
    if (event.type === 'live') say(`Live ${event.item.name}`);
    else if (event.type === 'uploaded') {
      say(`Uploaded ${event.item.name} (${++uploaded} done, ${summarise(queue.items()).waiting} waiting)`);
    } else if (event.type === 'failed' && !event.item.eventGone) {
      say(`Failed to upload ${event.item.name}: ${event.item.error} It is kept for the next start.`);
    } else if (event.type === 'holds') {
      const words = event.holds.map((hold) => HOLD_WORDS[hold]).find(Boolean);
      if (words || wasHeld) say(words ?? 'Uploads have resumed.');
      wasHeld = Boolean(words);
    }
  });
}
