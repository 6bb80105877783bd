import type { CullEvidence, Scores } from '@gallery/contract';
import { CULL_THRESHOLDS } from '@gallery/contract/rules';
import { readEyes } from '../culling/blink';
import { blurScore, CLEAN_OUTLINE_SCORE, hasCleanOutlines } from '../culling/blur';
import { type EdgeMap, mapEdges } from '../culling/edges';
import { judgeExposure } from '../culling/exposure';
import { toLuma } from '../culling/luma';
import { type Cast, findCast } from '../culling/main-faces';
import { makeSignature } from '../culling/signature';
import type { Face } from '../faces/find-faces';
import { fitWithin, toRgbImage, toSharp } from '../image/open';
import type { RgbImage } from '../image/rgb-image';

/** Every camera is judged at one size, at which sensor noise has mostly averaged out. */
const JUDGED_EDGE = 600;

export interface Assessment {
  scores: Scores;
  evidence: CullEvidence;
  signature: Uint8Array;
}

const judgedCopy = (image: RgbImage): Promise<RgbImage> => toRgbImage(fitWithin(toSharp(image), JUDGED_EDGE));

async function judgeBlur(image: RgbImage, edges: EdgeMap, { main }: Cast): Promise<number> {
  const blur = blurScore(edges, main);
  const closerEdge = 2 * JUDGED_EDGE;
  if (main.length > 0 || blur <= CULL_THRESHOLDS.high || Math.max(image.width, image.height) < closerEdge) return blur;
  const closer = async (): Promise<EdgeMap> =>
    mapEdges(toLuma(await toRgbImage(fitWithin(toSharp(image), closerEdge))));
  return (await hasCleanOutlines(edges, closer)) ? CLEAN_OUTLINE_SCORE : blur;
}

/** All that culling needs to know of a photo, so that no verdict has to open it again. */
export async function assess(image: RgbImage, faces: Face[]): Promise<Assessment> {
  const frame = await judgedCopy(image);
  const edges = mapEdges(toLuma(frame));
  const cast = findCast(image, faces, edges);
  const blur = await judgeBlur(image, edges, cast);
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
