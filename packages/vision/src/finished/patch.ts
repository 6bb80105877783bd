import type { RgbImage } from '../image/rgb-image';

/** Running sums of a picture's brightness, from which any area's mean takes four look-ups. */
export interface Sums {
  width: number;
  height: number;
  table: Float64Array;
}

/** A rectangle in a picture: its centre, and the vector that spans its width. */
export interface Frame {
  x: number;
  y: number;
  dx: number;
  dy: number;
}

export interface Grid {
  columns: number;
  rows: number;
}

/** In cells. Wider than a cell, so that a frame that is half a cell off still correlates. */
const SAMPLE_RADIUS = 0.75;
const CONTRAST_RADIUS = 3;
/** Grey levels squared. Flatter areas hold only noise, which must not be amplified. */
const FLAT_VARIANCE = 12;
const LIVELY_RADIUS = 1.5;
const LIVELY_ENERGY = 0.05;

function sumUp(width: number, height: number, valueAt: (index: number) => number): Sums {
  const table = new Float64Array((width + 1) * (height + 1));
  for (let y = 0; y < height; y++) {
    for (let x = 0, row = 0, at = (y + 1) * (width + 1) + 1; x < width; x++, at++) {
      row += valueAt(y * width + x);
      table[at] = table[at - width - 1]! + row;
    }
  }
  return { width, height, table };
}

export function brightnessOf({ data, width, height }: RgbImage): Sums {
  return sumUp(width, height, (at) => 0.3 * data[3 * at]! + 0.59 * data[3 * at + 1]! + 0.11 * data[3 * at + 2]!);
}

function sumTo({ width, height, table }: Sums, x: number, y: number): number {
  const column = Math.min(Math.floor(x), width - 1);
  const row = Math.min(Math.floor(y), height - 1);
  const at = row * (width + 1) + column;
  const top = table[at]! + (table[at + 1]! - table[at]!) * (x - column);
  const bottom = table[at + width + 1]! + (table[at + width + 2]! - table[at + width + 1]!) * (x - column);
  return top + (bottom - top) * (y - row);
}

function meanAround(sums: Sums, centreX: number, centreY: number, radius: number): number {
  const x = Math.min(Math.max(centreX, 0), sums.width);
  const y = Math.min(Math.max(centreY, 0), sums.height);
  const left = Math.max(x - radius, 0);
  const right = Math.min(x + radius, sums.width);
  const top = Math.max(y - radius, 0);
  const bottom = Math.min(y + radius, sums.height);
  const sum = sumTo(sums, right, bottom) - sumTo(sums, left, bottom) - sumTo(sums, right, top) + sumTo(sums, left, top);
  return sum / ((right - left) * (bottom - top));
}

/** What lies in a frame, with local brightness and contrast taken out: all that grading and black and white leave alone. */
export function detailIn(sums: Sums, frame: Frame, { columns, rows }: Grid): Float32Array {
  const [stepX, stepY] = [frame.dx / columns, frame.dy / columns];
  const radius = SAMPLE_RADIUS * Math.hypot(stepX, stepY);
  const cells = new Float32Array(columns * rows).map((_, at) => {
    const u = (at % columns) - (columns - 1) / 2;
    const v = Math.floor(at / columns) - (rows - 1) / 2;
    return meanAround(sums, frame.x + u * stepX - v * stepY, frame.y + u * stepY + v * stepX, radius);
  });
  const values = sumUp(columns, rows, (at) => cells[at]!);
  const squares = sumUp(columns, rows, (at) => cells[at]! ** 2);
  return cells.map((value, at) => {
    const x = (at % columns) + 0.5;
    const y = Math.floor(at / columns) + 0.5;
    const mean = meanAround(values, x, y, CONTRAST_RADIUS);
    const variance = meanAround(squares, x, y, CONTRAST_RADIUS) - mean ** 2;
    return (value - mean) / Math.sqrt(variance + FLAT_VARIANCE);
  });
}

/** For each cell, from 0 where the picture is flat to 1 where it has detail. */
export function liveliness(detail: Float32Array, { columns, rows }: Grid): Float32Array {
  const energy = sumUp(columns, rows, (at) => detail[at]! ** 2);
  return detail.map((_, at) => {
    const near = meanAround(energy, (at % columns) + 0.5, Math.floor(at / columns) + 0.5, LIVELY_RADIUS);
    return Math.min(1, Math.max(near, 0) / LIVELY_ENERGY);
  });
}
