import { CULL_THRESHOLDS } from '@gallery/contract/rules';
import { type EdgeMap, edgeStrength, edgeWidth, joinSums, sumEdges, tilesOf } from './edges';
import { badness, ONLY_HIGH, type Scale, squeezed } from './scale';

/** Edge widths in the frame as it is judged, where a crisp edge measures about 1.4. */
const EYES: Scale = { high: 2.3, medium: 2.65, low: 3.2 };
/** Eyes that score under this prove the focus, however small they are. */
const CRISP_EYES = 0.15;
/** As a share of the long edge. */
const LARGE_FACE = 0.15;
/** The best of many regions is always narrower than one given region, so it must meet a stricter scale. */
const SHARPEST_REGION: Scale = { high: 1.62, medium: 1.73, low: 2.15 };

/** A clean outline, with no texture beside it, measures 1.98 at any size, while blur widens with the size. */
const CLEAN_OUTLINE = 2.1;
/** This share of the regions must come near that too: shake leaves the odd one crisp by chance. */
const NEARLY_CLEAN = { share: 1 / 8, width: 2.2 };
/** Photos with clean outlines score between this and High's threshold, in their own order, so that a burst can be ranked. */
const CLEAN_SCORE = 0.3;

const TILE_PIXELS = 48;
const REGION_TILES = 3;
/** A region with much fainter edges than the photo's strongest shows only grain and compression. */
const MIN_RELATIVE_STRENGTH = 0.4;

export const eyeBlur = (width: number): number => badness(width, EYES);

/** Of the regions with strong edges, the narrowest first. */
function regionWidths(map: EdgeMap): number[] {
  const tiles = tilesOf(map, TILE_PIXELS).map((row) => row.map((tile) => sumEdges(map, tile)));
  const starts = (count: number): number[] => [...Array(Math.max(count - REGION_TILES + 1, 1)).keys()];
  const regions = starts(tiles.length).flatMap((top) =>
    starts(tiles[0]!.length).map((left) =>
      joinSums(tiles.slice(top, top + REGION_TILES).flatMap((row) => row.slice(left, left + REGION_TILES))),
    ),
  );
  const needed = MIN_RELATIVE_STRENGTH * Math.max(...regions.map(edgeStrength));
  const strong = regions.filter((sums) => edgeStrength(sums) >= needed);
  return strong.map((sums) => edgeWidth(sums, map)).sort((a, b) => a - b);
}

type CloserMap = () => Promise<EdgeMap | null>;

/** Silhouettes, petals and walls have none of the fine detail that the scale for regions expects of a sharp photo. */
async function sceneBlur(map: EdgeMap, atTwiceTheSize: CloserMap): Promise<number> {
  const widths = regionWidths(map);
  const blur = badness(widths[0]!, SHARPEST_REGION);
  if (blur <= CLEAN_SCORE || widths[Math.floor(widths.length * NEARLY_CLEAN.share)]! > NEARLY_CLEAN.width) return blur;
  const closer = await atTwiceTheSize();
  const isClean = closer !== null && regionWidths(closer)[0]! <= CLEAN_OUTLINE;
  return isClean ? squeezed(blur, CLEAN_SCORE, CULL_THRESHOLDS.high) : blur;
}

/** One sharp pair of eyes is enough: with shallow focus, the others are meant to be soft. */
export async function blurScore(
  map: EdgeMap,
  mainFaces: { size: number; isDistant: boolean; isTurned: boolean; blur: number }[],
  atTwiceTheSize: CloserMap,
): Promise<number> {
  if (mainFaces.length === 0) return sceneBlur(map, atTwiceTheSize);
  const eyes = Math.min(...mainFaces.map(({ blur }) => blur));
  // Little of a turned head is detail, so only a large and very soft one proves that the focus missed.
  const provesLittle = mainFaces.every(
    ({ isTurned, size }) => isTurned && (size < LARGE_FACE || eyes <= CULL_THRESHOLDS.low),
  );
  if (provesLittle) return Math.min(eyes, await sceneBlur(map, atTwiceTheSize));
  if (mainFaces.every(({ isDistant }) => isDistant)) {
    // A few pixels of eyes prove little, so they reject the photo only together with the rest of it.
    return eyes < CRISP_EYES ? eyes : Math.max(await sceneBlur(map, atTwiceTheSize), Math.min(eyes, ONLY_HIGH));
  }
  // Motion along the line of the eyes crosses few of their edges. They are no sharper than the sharpest region.
  return eyes <= CULL_THRESHOLDS.high ? eyes : Math.max(eyes, eyeBlur(regionWidths(map)[0]!));
}
