import type { Plane } from './plane';

/** Roughly how many pixels each one lies from the nearest that is over `least`. */
export function distanceFrom(plane: Plane, least: number): Plane {
  const { width, height } = plane;
  const data = plane.data.map((value) => (value > least ? 0 : width + height));
  // The second sweep runs over the plane turned half round, and turns it back.
  for (let sweep = 0; sweep < 2; sweep++) {
    for (let at = 0; at < data.length; at++) {
      const x = at % width;
      let nearest = x > 0 ? Math.min(data[at]!, data[at - 1]! + 1) : data[at]!;
      if (at >= width) {
        nearest = Math.min(nearest, data[at - width]! + 1);
        if (x > 0) nearest = Math.min(nearest, data[at - width - 1]! + Math.SQRT2);
        if (x < width - 1) nearest = Math.min(nearest, data[at - width + 1]! + Math.SQRT2);
      }
      data[at] = nearest;
    }
    data.reverse();
  }
  return { data, width, height };
}
