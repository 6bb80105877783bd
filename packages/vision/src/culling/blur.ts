import { CULL_THRESHOLDS } from '@gallery/contract/rules';
import { type EdgeMap, edgeStrength, edgeWidth, joinSums, sumEdges, tilesOf } from './edges';
import { badness, ONLY_HIGH, type Scale } from './scale';

/** Edge widths in the frame as it is judged, where a crisp edge measures about 1.4. */
const EYES: Scale = { high: 2.3, medium: 2.65, low: 3.2 };
/** Eyes that score under this prove the focus, however small they are. */
const CRISP_EYES = 0.15;
/** The best of many regions is always narrower than one given region, so it must meet a stricter scale. */
const SHARPEST_REGION: Scale = { high: 1.62, medium: 1.73, low: 2.15 };

/** A clean outline, with no texture beside it, measures 1.98 at any size. Blur widens with the size, and grain narrows. */
const CLEAN_OUTLINE = { min: 1.85, max: 2.05 };
export const CLEAN_OUTLINE_SCORE = 0.3;

const TILE_PIXELS = 48;
const REGION_TILES = 3;
/** A region with much fainter edges than the photo's strongest shows only grain and compression. */
const MIN_RELATIVE_STRENGTH = 0.4;

export const eyeBlur = (width: number): number => badness(width, EYES);

function sharpestRegionWidth(map: EdgeMap): number {
  const tiles = tilesOf(map, TILE_PIXELS).map((row) => row.map((tile) => sumEdges(map, tile)));
  const starts = (count: number): number[] => [...Array(Math.max(count - REGION_TILES + 1, 1)).keys()];
  const regions = starts(tiles.length).flatMap((top) =>
    starts(tiles[0]!.length).map((left) =>
      joinSums(tiles.slice(top, top + REGION_TILES).flatMap((row) => row.slice(left, left + REGION_TILES))),
    ),
  );
  const needed = MIN_RELATIVE_STRENGTH * Math.max(...regions.map(edgeStrength));
  return Math.min(...regions.filter((sums) => edgeStrength(sums) >= needed).map((sums) => edgeWidth(sums, map)));
}

/** Silhouettes against a sky have none of the fine detail that the scale for regions expects of a sharp photo. */
export async function hasCleanOutlines(map: EdgeMap, atTwiceTheSize: () => Promise<EdgeMap>): Promise<boolean> {
  if (sharpestRegionWidth(map) > CLEAN_OUTLINE.max) return false;
  const closer = sharpestRegionWidth(await atTwiceTheSize());
  return closer >= CLEAN_OUTLINE.min && closer <= CLEAN_OUTLINE.max;
}

/** One sharp pair of eyes is enough: with shallow focus, the others are meant to be soft. */
export function blurScore(map: EdgeMap, mainFaces: { isDistant: boolean; blur: number }[]): number {
  if (mainFaces.length === 0) return badness(sharpestRegionWidth(map), SHARPEST_REGION);
  const eyes = Math.min(...mainFaces.map(({ blur }) => blur));
  if (mainFaces.every(({ isDistant }) => isDistant)) {
    // A few pixels of eyes prove little, so they reject the photo only together with the rest of it.
    const scene = badness(sharpestRegionWidth(map), SHARPEST_REGION);
    return eyes < CRISP_EYES ? eyes : Math.max(scene, Math.min(eyes, ONLY_HIGH));
  }
  // Motion along the line of the eyes crosses few of their edges. They are no sharper than the sharpest region.
  return eyes <= CULL_THRESHOLDS.high ? eyes : Math.max(eyes, eyeBlur(sharpestRegionWidth(map)));
}
