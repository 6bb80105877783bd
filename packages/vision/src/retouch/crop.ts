import { clamp } from '../clamp';
import type { Box, Point } from '../faces/geometry';
import { toRgbImage, toSharp } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import type { Size } from './plane';

export function wholeBox({ width, height }: Size): Box {
  return { x: 0, y: 0, width, height };
}

/** The whole pixels of the image that the points span. Never empty. */
export function boundsIn(image: Size, points: readonly Point[]): Box {
  const span = (values: number[], length: number): [number, number] => {
    const start = clamp(Math.floor(Math.min(...values)), 0, length - 1);
    return [start, Math.max(1, Math.min(length, Math.ceil(Math.max(...values))) - start)];
  };
  const [xs, ys] = [points.map((point) => point.x), points.map((point) => point.y)];
  const [[x, width], [y, height]] = [span(xs, image.width), span(ys, image.height)];
  return { x, y, width, height };
}

/** Never enlarges. */
export function cropImage(image: RgbImage, { x, y, width, height }: Box, scale: number): Promise<RgbImage> {
  const shrink = (length: number): number => Math.max(1, Math.round(length * Math.min(1, scale)));
  return toRgbImage(
    toSharp(image)
      .extract({ left: x, top: y, width, height })
      .resize(shrink(width), shrink(height), { fit: 'fill', kernel: 'linear' }),
  );
}

export async function reduceImage(image: RgbImage, maxEdge: number): Promise<RgbImage> {
  const scale = maxEdge / Math.max(image.width, image.height);
  return scale < 1 ? cropImage(image, wholeBox(image), scale) : image;
}
