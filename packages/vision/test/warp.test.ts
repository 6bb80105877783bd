import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clamp } from '../src/clamp';
import { type Affine, transform } from '../src/faces/geometry';
import { warpToPlanes } from '../src/faces/warp';

const [WIDTH, HEIGHT, SIZE] = [40, 30, 8];
/** Blending reproduces a ramp exactly, and each channel has its own. */
const colourAt = (x: number, y: number) => [6 * x, 255 - 8 * y, 255 - 3 * x - 4 * y];
const pixels = Array.from({ length: WIDTH * HEIGHT }, (_, at) => colourAt(at % WIDTH, Math.floor(at / WIDTH)));
const image = { data: Uint8Array.from(pixels.flat()), width: WIDTH, height: HEIGHT };

test('a crop shows the colour under each of its points, and repeats the edge beyond the image', () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const maps = fc.tuple(between(-1.5, 1.5), between(-1.5, 1.5), between(-20, 60), between(-20, 50));
  fc.assert(
    fc.property(maps, fc.boolean(), ([cos, sin, tx, ty], bgr) => {
      const toImage: Affine = [cos, -sin, tx, sin, cos, ty];
      return warpToPlanes(image, toImage, SIZE, { mean: 100, scale: 0.5, bgr }).every((value, at) => {
        const plane = Math.floor(at / SIZE ** 2);
        const { x, y } = transform(toImage, (at % SIZE) + 0.5, (Math.floor(at / SIZE) % SIZE) + 0.5);
        const colour = colourAt(clamp(x - 0.5, 0, WIDTH - 1), clamp(y - 0.5, 0, HEIGHT - 1));
        return Math.abs(value - (colour[bgr ? 2 - plane : plane] - 100) / 2) < 0.05;
      });
    }),
    { seed: 1 },
  );
});

test('a crop that shrinks the image averages its samples', () => {
  const planes = warpToPlanes(image, [3, 0, 2, 0, 3, 2], SIZE, { mean: 0, scale: 1 });
  colourAt(3, 3).forEach((level, plane) => expect(planes[plane * SIZE ** 2]).toBeCloseTo(level, 1));
});
