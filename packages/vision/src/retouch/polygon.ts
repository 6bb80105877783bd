import { clamp } from '../clamp';
import type { Point } from '../faces/geometry';
import { emptyPlane, type Plane, type Size } from './plane';

/** Sets every pixel whose centre lies inside, and returns the same plane. */
export function fillPolygon(plane: Plane, corners: readonly Point[], value: number): Plane {
  const rows = corners.map(({ y }) => y);
  const last = Math.min(plane.height - 1, Math.ceil(Math.max(...rows)));
  const column = (x: number): number => clamp(Math.round(x), 0, plane.width);
  for (let row = Math.max(0, Math.floor(Math.min(...rows))); row <= last; row++) {
    const y = row + 0.5;
    const crossings: number[] = [];
    corners.forEach((from, index) => {
      const to = corners[(index + 1) % corners.length]!;
      if (from.y <= y !== to.y <= y)
        crossings.push(column(from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y)));
    });
    crossings.sort((a, b) => a - b);
    for (let pair = 0; pair < crossings.length; pair += 2) {
      plane.data.fill(value, row * plane.width + crossings[pair]!, row * plane.width + crossings[pair + 1]!);
    }
  }
  return plane;
}

/** 1 inside any of the polygons and 0 elsewhere, on a plane that is `step` times smaller than their coordinates. */
export function polygonMask(size: Size, polygons: readonly (readonly Point[])[], step = 1): Plane {
  const plane = emptyPlane(size);
  for (const corners of polygons)
    fillPolygon(
      plane,
      corners.map(({ x, y }) => ({ x: x / step, y: y / step })),
      1,
    );
  return plane;
}
