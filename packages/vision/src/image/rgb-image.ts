/** Upright 8-bit sRGB pixels, three bytes each, row by row. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}
