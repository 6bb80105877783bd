import type { CullEvidence, Scores } from '@gallery/contract';
import { readEyes } from '../culling/blink';
import { blurScore } from '../culling/blur';
import { type EdgeMap, mapEdges } from '../culling/edges';
import { judgeExposure } from '../culling/exposure';
import { toLuma } from '../culling/luma';
import { findCast } from '../culling/main-faces';
import { makeSignature } from '../culling/signature';
import type { Face } from '../faces/find-faces';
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
      blink: Math.max(0, ...readings.map(({ score }) => score)),
      blur,
      exposure: exposure.score,
    },
    evidence: {
      exposure: exposure.direction,
      faces: readings.map(({ eyes, allowance }, index) => {
        const { x, y, width, height } = cast.main[index]!.face.box;
        const box = {
          x: x / image.width,
          y: y / image.height,
          width: width / image.width,
          height: height / image.height,
        };
        return { box, eyes, allowance };
      }),
    },
    signature: await makeSignature(
      image,
      frame,
      cast.main.map(({ face }) => face),
    ),
  };
}
