import type { Box } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { badness, leftToHigh, ONLY_HIGH, type Scale } from './scale';
import { type Tones, tonesOf } from './tones';

// All levels are 8-bit sRGB. White that is 3 stops too dark comes out at 99.
const TOO_DARK: Scale = { high: 126, medium: 112, low: 72 };
const PALE_SKIN: Scale = { high: 205, medium: 215, low: 238 };
/** The share of a face on which a colour channel has run out. */
const BURNT_SKIN: Scale = { high: 0.28, medium: 0.42, low: 0.7 };
const PALE_SCENE: Scale = { high: 168, medium: 182, low: 205 };
const BLACKS = { share: 0.005, level: 50 };
const BURNT_SCENE = 0.5;

/** A dim face in a well lit scene may be dark skin, so the scene's light counts for the rest. */
const FACE_WEIGHT = 0.6;
/** Without a face, a small lit subject on black counts for this much of its brightness. */
const SPOTLIGHT_WEIGHT = 0.7;
const SPOTLIGHT_QUANTILE = 0.995;

export interface Exposure {
  score: number;
  direction: 'dark' | 'bright';
}

const meanLevel = (tones: Tones, shares: number[]): number =>
  shares.reduce((sum, share) => sum + tones.quantile(share), 0) / shares.length;

/** On a face these are the sheen, the teeth and the whites of the eyes, which depend little on the skin's colour. */
const highlights = (tones: Tones): number => meanLevel(tones, [0.9, 0.98]);

function worseOf(dark: number, bright: number): Exposure {
  return dark >= bright ? { score: dark, direction: 'dark' } : { score: bright, direction: 'bright' };
}

/** The background can only excuse a face, never condemn it: low key and high key are not faults. */
function faceExposure(skin: Tones, frame: Tones, isDistant: boolean): Exposure {
  const lit = highlights(skin);
  const dark = badness(lit ** FACE_WEIGHT * Math.max(lit, highlights(frame)) ** (1 - FACE_WEIGHT), TOO_DARK);
  const bright = Math.max(badness(meanLevel(skin, [0.5, 0.9]), PALE_SKIN), badness(skin.clippedShare, BURNT_SKIN));
  // Small dark figures in a well lit scene are often meant as silhouettes.
  return worseOf(isDistant ? Math.min(dark, Math.max(sceneDarkness(frame), ONLY_HIGH)) : dark, bright);
}

function sceneDarkness(frame: Tones): number {
  return badness(Math.max(highlights(frame), SPOTLIGHT_WEIGHT * frame.quantile(SPOTLIGHT_QUANTILE)), TOO_DARK);
}

/**
 * Too bright means that the shadows have gone pale too, which a white backdrop alone does not cause. A pale scene that
 * keeps its blacks, or shows people against the light without burning out, may well be meant.
 */
function sceneExposure(frame: Tones, hasPeople: boolean): Exposure {
  const bright = badness(meanLevel(frame, [0.05, 0.5, 0.98]), PALE_SCENE);
  const isAiry = frame.quantile(BLACKS.share) < BLACKS.level || (hasPeople && frame.clippedShare < BURNT_SCENE);
  return worseOf(sceneDarkness(frame), isAiry ? leftToHigh(bright) : bright);
}

/** With several faces the middle one decides, so one guest in shade or in a spotlight rejects nothing. */
export function judgeExposure(
  image: RgbImage,
  mainFaces: { skin: Box; isDistant: boolean; isTurned: boolean }[],
): Exposure {
  const frame = tonesOf(image, { x: 0, y: 0, width: image.width, height: image.height })!;
  const faces = mainFaces
    .filter(({ isTurned }) => !isTurned)
    .flatMap(({ skin, isDistant }) => {
      const tones = tonesOf(image, skin);
      return tones ? [faceExposure(tones, frame, isDistant)] : [];
    })
    .sort((a, b) => a.score - b.score);
  return faces[Math.floor((faces.length - 1) / 2)] ?? sceneExposure(frame, mainFaces.length > 0);
}
