import { CULL_THRESHOLDS } from '@gallery/contract/rules';
import type { Face } from '../faces/find-faces';
import { type Box, boundingRegion, type Point } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { eyeBlur } from './blur';
import { type EdgeMap, edgeWidth, sumEdges } from './edges';

/** A face that the photo is of. */
export interface MainFace {
  face: Face;
  /** As a share of the photo's long edge. */
  size: number;
  isDistant: boolean;
  /** Seen from the side or half hidden. Only its box can be trusted, so it shows the focus and nothing else. */
  isTurned: boolean;
  /** Around the eyes, in the pixels of the image. */
  eyeBand: Box;
  /** Brows to chin, without hair or background, in the pixels of the edge map. */
  skin: Box;
  eyeWidth: number;
  blur: number;
}

export interface Cast {
  main: MainFace[];
  /** Everyone who could be a subject, with those in the back rows. */
  groupSize: number;
  /** With doubtful faces, such as the half-hidden one in a kiss. */
  everyone: Face[];
}

/** A false face would be judged as the subject. Most are small, so the score needed falls with a face's size. */
const MIN_PRESENCE = 0.9;
const MIN_SCORE_AT_NO_SIZE = 0.66;
const MIN_TURNED_SCORE = 0.55;
/** A face under this share of the long edge may stand behind the real subject, such as the rings or the cake. */
const DISTANT_SIZE = 0.08;
/** Smaller faces are figures in a scene. */
const MIN_SIZE = 0.025;
/** Beside the largest face, those under this share stand in the background, however sharp they are. */
const MIN_SHARE_OF_LARGEST = 1 / 3;
/** Among the faces in focus, those under this share of the largest are onlookers. */
const MIN_SHARE_OF_SUBJECT = 0.6;
/** Edges this much wider than the sharpest face's lie outside the plane of focus. */
const OUT_OF_FOCUS_RATIO = 1.4;

const BROWS_AND_CHEEKS = [70, 105, 334, 300, 116, 345];
const SKIN_OUTLINE = [105, 334, 111, 340, 200];
/** Keeps enough pixels to measure around the eyes of a small face. */
const MIN_EYE_BAND = 14;
/** The share of a turned head's box, from its top, that holds the eye and brow. */
const TURNED_EYE_BAND = 0.6;

function boxAround(mesh: Point[], indices: number[], scale: number, minSide = 1): Box {
  const region = boundingRegion(
    indices.map((index) => mesh[index]!),
    0,
  );
  const [width, height] = [Math.max(region.width * scale, minSide), Math.max(region.height * scale, minSide)];
  return { x: region.centre.x * scale - width / 2, y: region.centre.y * scale - height / 2, width, height };
}

const scaled = ({ x, y, width, height }: Box, scale: number): Box => ({
  x: x * scale,
  y: y * scale,
  width: width * scale,
  height: height * scale,
});

const isTurned = ({ turned, presence }: Face): boolean => turned || presence < MIN_PRESENCE;

function eyeBandOf(face: Face, minSide: number): Box {
  if (!isTurned(face)) return boxAround(face.mesh, BROWS_AND_CHEEKS, 1, minSide);
  return { ...face.box, height: Math.max(TURNED_EYE_BAND * face.box.height, minSide) };
}

export function findCast(image: RgbImage, faces: Face[], map: EdgeMap): Cast {
  const scale = map.width / image.width;
  const sizeOf = ({ box }: Face): number => Math.max(box.width, box.height) / Math.max(image.width, image.height);
  const sure = faces.filter(
    (face) =>
      face.score >= Math.max(MIN_SCORE_AT_NO_SIZE - sizeOf(face), face.presence < MIN_PRESENCE ? MIN_TURNED_SCORE : 0),
  );
  const minSize = Math.max(MIN_SIZE, MIN_SHARE_OF_LARGEST * Math.max(...sure.map(sizeOf)));

  const group = sure
    .filter((face) => sizeOf(face) >= minSize)
    .map((face): MainFace => {
      const eyeBand = eyeBandOf(face, MIN_EYE_BAND / scale);
      const eyeWidth = edgeWidth(sumEdges(map, scaled(eyeBand, scale)), map);
      const skin = boxAround(face.mesh, SKIN_OUTLINE, scale);
      const size = sizeOf(face);
      return {
        face,
        size,
        isDistant: size < DISTANT_SIZE,
        isTurned: isTurned(face),
        eyeBand,
        skin,
        eyeWidth,
        blur: eyeBlur(eyeWidth),
      };
    });

  const widest = OUT_OF_FOCUS_RATIO * Math.min(...group.map(({ eyeWidth }) => eyeWidth));
  const inFocus = group.filter(({ eyeWidth, blur }) => eyeWidth <= widest || blur <= CULL_THRESHOLDS.high);
  const subjectSize = MIN_SHARE_OF_SUBJECT * Math.max(...inFocus.map(({ size }) => size));
  return { main: inFocus.filter(({ size }) => size >= subjectSize), groupSize: inFocus.length, everyone: faces };
}
