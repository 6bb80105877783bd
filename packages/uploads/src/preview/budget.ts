import { PREVIEW_EDGE } from '@gallery/contract/rules';

/** 1.6 s at 2 Mbit/s. */
export const PREVIEW_BYTES = 400_000;
const QUALITIES = [80, 68, 55, 42];

/** Encodes at the best quality, out of 100, that fits. A very busy picture stays larger rather than turn to blocks. */
export async function encodeWithinBudget(encode: (quality: number) => Promise<Uint8Array>): Promise<Uint8Array> {
  let jpeg = await encode(QUALITIES[0]!);
  for (const quality of QUALITIES.slice(1)) if (jpeg.length > PREVIEW_BYTES) jpeg = await encode(quality);
  return jpeg;
}

export function fitPreview({ width, height }: { width: number; height: number }): { width: number; height: number } {
  const scale = Math.min(1, PREVIEW_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
