import type { JudgedFace } from '@gallery/contract';
import type { Cast } from './main-faces';
import { badness, type Scale } from './scale';

/** Height over width of the more open eye, so that a wink counts as open. */
const OPENNESS: Scale = { high: 0.2, medium: 0.155, low: 0.1 };

export type EyeReading = Pick<JudgedFace, 'eyes' | 'allowance'> & { score: number };

export function readEyes({ main }: Cast): EyeReading[] {
  return main.map(({ face }) => {
    const openness = Math.max(...face.eyes.map((eye) => eye.openness));
    return { score: badness(openness, OPENNESS), eyes: openness < OPENNESS.high ? 'closed' : 'open', allowance: null };
  });
}
