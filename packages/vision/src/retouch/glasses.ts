import type { Point } from '../faces/geometry';
import type { Plane } from './plane';
import { valueAt } from './resample';

// Lengths are in eye spans: across from the middle of the eyes, and down from there.
const OUTLINE = [[-0.72, -0.26], [0.72, -0.26], [0.82, -0.1], [0.8, 0.22], [0.6, 0.44], [0.2, 0.44], [0, 0.2], [-0.2, 0.44], [-0.6, 0.44], [-0.8, 0.22], [-0.82, -0.1]] as const; // prettier-ignore
const BRIDGE = { top: -0.2, bottom: 0.12, step: 0.01, across: [-0.06, -0.03, 0, 0.03, 0.06], reach: 3 };
/** The step in brightness, as a share of it, that a frame makes across the nose and a frown line does not. */
const FRAME_CONTRAST = 0.22;
const BLACK_LEVEL = 16;
const MESH = { leftCorner: 33, rightCorner: 263, bridge: 168 };

/** The outline of this face's glasses, with a margin, or null without any. The frame's bridge gives them away. */
export function findGlasses(luma: Plane, mesh: readonly Point[]): Point[] | null {
  const [left, right, bridge] = [mesh[MESH.leftCorner]!, mesh[MESH.rightCorner]!, mesh[MESH.bridge]!];
  const [dx, dy] = [right.x - left.x, right.y - left.y];
  const from = ({ x, y }: Point, across: number, down: number): Point => ({
    x: x + across * dx - down * dy,
    y: y + across * dy + down * dx,
  });

  const contrasts = BRIDGE.across.map((across) => {
    const levels = Array.from({ length: (BRIDGE.bottom - BRIDGE.top) / BRIDGE.step }, (_, step) => {
      const { x, y } = from(bridge, across, BRIDGE.top + step * BRIDGE.step);
      return Math.log(valueAt(luma, x, y) + BLACK_LEVEL);
    });
    return Math.max(...levels.slice(BRIDGE.reach).map((level, at) => Math.abs(level - levels[at]!)));
  });
  const contrast = contrasts.sort((a, b) => a - b)[1]!;
  if (contrast < FRAME_CONTRAST) return null;
  const middle = { x: (left.x + right.x + 2 * bridge.x) / 4, y: (left.y + right.y) / 2 };
  return OUTLINE.map(([across, down]) => from(middle, across, down));
}
