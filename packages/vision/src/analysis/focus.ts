import type { JudgedFace } from '@gallery/contract';
import { edgeWidth, mapEdges, sumEdges } from '../culling/edges';
import { pixelRange, toLuma } from '../culling/luma';
import { decoding, openImage, toRgbImage, toSharp } from '../image/open';
import type { ImageSource } from '../image/source';

type Region = JudgedFace['box'];

/** Smooth skin around the eyes shows how much of their detail is noise. */
const SURROUND = 0.5;

/** The width of the edges in each region, in the pixels of the photo at full size. Only what covers them is kept. */
export async function measureFocus({ source, regions }: { source: ImageSource; regions: Region[] }): Promise<number[]> {
  const opened = await openImage(source);
  const bands = regions.map(({ x, y, width, height }) => ({
    x: x * opened.width,
    y: y * opened.height,
    width: width * opened.width,
    height: height * opened.height,
  }));
  const crops = bands.map((band) =>
    pixelRange({ ...band, y: band.y - SURROUND * band.height, height: (1 + 2 * SURROUND) * band.height }, opened),
  );
  const [left, top] = [Math.min(...crops.map(({ left }) => left)), Math.min(...crops.map(({ top }) => top))];
  const [right, bottom] = [
    Math.max(...crops.map(({ right }) => right)),
    Math.max(...crops.map(({ bottom }) => bottom)),
  ];
  const all = await decoding(
    toRgbImage(opened.pipeline().extract({ left, top, width: right - left, height: bottom - top })),
  );
  return Promise.all(
    crops.map(async (crop, index) => {
      const part = {
        left: crop.left - left,
        top: crop.top - top,
        width: crop.right - crop.left,
        height: crop.bottom - crop.top,
      };
      const map = mapEdges(toLuma(await toRgbImage(toSharp(all).extract(part))));
      const band = bands[index]!;
      return edgeWidth(sumEdges(map, { ...band, x: band.x - crop.left, y: band.y - crop.top }), map);
    }),
  );
}
