import { clamp } from '../clamp';
import { emptyPlane, multiply, type Plane, type Size } from './plane';

/** Masks change slowly, so they are worked out on a copy this many times smaller. */
export const MASK_STEP = 2;

/** Averages each block of `factor` × `factor` pixels, each first multiplied by its `weight`. */
export function shrink(plane: Plane, factor: number, weight?: Plane): Plane {
  if (factor === 1) return weight ? multiply(plane, weight) : plane;
  const { data, width, height } = plane;
  const small = emptyPlane({ width: Math.ceil(width / factor), height: Math.ceil(height / factor) });
  const line = new Float32Array(width);
  for (let top = 0, cell = 0; top < height; top += factor) {
    const rows = Math.min(factor, height - top);
    line.fill(0);
    for (let y = top; y < top + rows; y++) addRow(line, data, y * width, weight?.data);
    for (let x = 0; x < width; cell++) {
      const columns = Math.min(factor, width - x);
      let sum = 0;
      for (const stop = x + columns; x < stop; x++) sum += line[x]!;
      small.data[cell] = sum / (rows * columns);
    }
  }
  return small;
}

function addRow(line: Float32Array, data: Float32Array, start: number, weights: Float32Array | undefined): void {
  if (weights) for (let x = 0; x < line.length; x++) line[x]! += data[start + x]! * weights[start + x]!;
  else for (let x = 0; x < line.length; x++) line[x]! += data[start + x]!;
}

/** For each pixel along one side: the cell before it, and how far it lies towards the next. */
function positions(pixels: number, cells: number, factor: number): { cells: Int32Array; parts: Float32Array } {
  const result = { cells: new Int32Array(pixels), parts: new Float32Array(pixels) };
  for (let pixel = 0; pixel < pixels; pixel++) {
    const position = clamp((pixel + 0.5) / factor - 0.5, 0, cells - 1);
    result.cells[pixel] = position;
    result.parts[pixel] = position - Math.floor(position);
  }
  return result;
}

/** Bilinear; the reverse of `shrink`. */
export function enlarge(small: Plane, factor: number, size: Size): Plane {
  if (factor === 1) return small;
  const large = emptyPlane(size);
  const [from, to] = [small.data, large.data];
  const { cells, parts } = positions(size.width, small.width, factor);
  const rows = positions(size.height, small.height, factor);
  const line = new Float32Array(small.width + 1);
  for (let y = 0, at = 0; y < size.height; y++) {
    const part = rows.parts[y]!;
    const upper = rows.cells[y]! * small.width;
    const lower = part > 0 ? upper + small.width : upper;
    for (let x = 0; x < line.length - 1; x++) line[x] = from[upper + x]! + (from[lower + x]! - from[upper + x]!) * part;
    for (let x = 0; x < cells.length; x++, at++) {
      const left = line[cells[x]!]!;
      to[at] = left + (line[cells[x]! + 1]! - left) * parts[x]!;
    }
  }
  return large;
}

/** Bilinear, at a position in pixels from the top left corner. */
export function valueAt({ data, width, height }: Plane, x: number, y: number): number {
  const column = clamp(x - 0.5, 0, width - 1);
  const row = clamp(y - 0.5, 0, height - 1);
  const left = Math.floor(column);
  const right = Math.ceil(column);
  const upper = Math.floor(row) * width;
  const lower = Math.ceil(row) * width;
  const above = data[upper + left]! + (data[upper + right]! - data[upper + left]!) * (column - left);
  const below = data[lower + left]! + (data[lower + right]! - data[lower + left]!) * (column - left);
  return above + (below - above) * (row - Math.floor(row));
}

export function stretch(plane: Plane, size: Size): Plane {
  const result = emptyPlane(size);
  const [across, down] = [plane.width / size.width, plane.height / size.height];
  for (let y = 0, at = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) result.data[at++] = valueAt(plane, (x + 0.5) * across, (y + 0.5) * down);
  }
  return result;
}
