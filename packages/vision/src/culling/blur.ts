import type { Box } from '../faces/geometry';
import { type EdgeMap, edgeStrength, edgeWidth, joinSums, sumEdges, tilesOf } from './edges';
import { badness, ONLY_HIGH, type Scale } from './scale';

/** Edge widths in the frame as it is judged, where a crisp edge measures about 1.4. */
const EYES: Scale = { high: 2.3, medium: 2.65, low: 3.2 };
/** The best of many regions is always narrower than one given region, so it must meet a stricter scale. */
const SHARPEST_REGION: Scale = { high: 1.65, medium: 1.8, low: 2.2 };

const TILE_PIXELS = 48;
const REGION_TILES = 3;
/** A region with much fainter edges than the photo's strongest shows only grain and compression. */
const MIN_RELATIVE_STRENGTH = 0.4;
/** A face under this share of the long edge may be behind the real subject, such as rings or a cake. */
const SURE_SUBJECT_SIZE = 0.08;

export const eyeBlur = (width: number): number => badness(width, EYES);

export function sharpestRegionWidth(map: EdgeMap): number {
  const tiles = tilesOf(map, TILE_PIXELS).map((row) => row.map((tile: Box) => sumEdges(map, tile)));
  const starts = (count: number): number[] => [...Array(Math.max(count - REGION_TILES + 1, 1)).keys()];
  const regions = starts(tiles.length).flatMap((top) =>
    starts(tiles[0]!.length).map((left) =>
      joinSums(tiles.slice(top, top + REGION_TILES).flatMap((row) => row.slice(left, left + REGION_TILES))),
    ),
  );
  const needed = MIN_RELATIVE_STRENGTH * Math.max(...regions.map(edgeStrength));
  return Math.min(...regions.filter((sums) => edgeStrength(sums) >= needed).map((sums) => edgeWidth(sums, map)));
}

/** One sharp pair of eyes is enough: with shallow focus, the others are meant to be soft. */
export function blurScore(map: EdgeMap, mainFaces: { size: number; blur: number }[]): number {
  const regionBlur = (): number => badness(sharpestRegionWidth(map), SHARPEST_REGION);
  if (mainFaces.length === 0) return regionBlur();
  const blur = Math.min(...mainFaces.map((face) => face.blur));
  if (blur <= ONLY_HIGH || mainFaces.some(({ size }) => size >= SURE_SUBJECT_SIZE)) return blur;
  return Math.min(blur, Math.max(regionBlur(), ONLY_HIGH));
}
