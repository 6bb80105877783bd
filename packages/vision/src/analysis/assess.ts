import type { CullEvidence, Scores } from '@gallery/contract';
import { readEyes } from '../culling/blink';
import { blurScore } from '../culling/blur';
import { type EdgeMap, mapEdges } from '../culling/edges';
import { judgeExposure } from '../culling/exposure';
import { toLuma } from '../culling/luma';
import { findCast } from '../culling/main-faces';
import { makeSignature } from '../culling/signature';
import type { Face } from '../faces/find-faces';
import type { Box } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { SMALL_EDGE, smallCopy } from '../image/small-copy';

export interface Assessment {
  scores: Scores;
  evidence: CullEvidence;
  signature: Uint8Array;
}

/** Null for a photo that has too few pixels. */
async function edgesAtTwiceTheSize(image: RgbImage): Promise<EdgeMap | null> {
  const edge = 2 * SMALL_EDGE;
  return Math.max(image.width, image.height) < edge ? null : mapEdges(toLuma(await smallCopy(image, edge)));
}

function asShares({ x, y, width, height }: Box, image: RgbImage): Box {
  return { x: x / image.width, y: y / image.height, width: width / image.width, height: height / image.height };
}

/** All that culling needs to know of a photo, so that no verdict has to open it again. */
export async function assess(image: RgbImage, faces: Face[], small?: RgbImage): Promise<Assessment> {
  const frame = small ?? (await smallCopy(image));
  const edges = mapEdges(toLuma(frame));
  const cast = findCast(image, faces, edges);
  const blur = await blurScore(edges, cast.main, () => edgesAtTwiceTheSize(image));
  const readings = await readEyes(image, cast, blur);
  const exposure = judgeExposure(frame, cast.main);
  return {
    scores: {
      blink: Math.max(0, ...readings.map(({ blink }) => blink)),
      blur,
      exposure: exposure.score,
    },
    evidence: {
      exposure: exposure.direction,
      faces: cast.main.map(({ face, eyeBand }, index) => ({
        ...readings[index]!,
        box: asShares(face.box, image),
        eyeBand: asShares(eyeBand, image),
      })),
    },
    signature: await makeSignature(
      image,
      frame,
      cast.main.filter(({ isTurned }) => !isTurned).map(({ face }) => face),
    ),
  };
}
