import { emptyPlane, type Plane, type Size } from './plane';

/** Averages each block of `factor` × `factor` pixels, each first multiplied by its `weight`. */
export function shrink(plane: Plane, factor: number, weight?: Plane): Plane {
  if (factor === 1 && !weight) return plane;
  const { data, width, height } = plane;
  const small = emptyPlane({ width: Math.ceil(width / factor), height: Math.ceil(height / factor) });
  const out = small.data;
  const weights = weight?.data;
  for (let y = 0; y < height; y++) {
    const row = Math.floor(y / factor);
    const rows = Math.min(factor, height - row * factor);
    for (let at = y * width, end = at + width, cell = row * small.width; at < end; cell++) {
      const columns = Math.min(factor, end - at);
      let sum = 0;
      for (const stop = at + columns; at < stop; at++) sum += weights ? data[at]! * weights[at]! : data[at]!;
      out[cell]! += sum / (rows * columns);
    }
  }
  return small;
}

/** Bilinear; the reverse of `shrink`. */
export function enlarge(small: Plane, factor: number, size: Size): Plane {
  if (factor === 1) return small;
  const { width, height } = size;
  const positionOf = (pixel: number, cells: number): number =>
    Math.min(cells - 1, Math.max(0, (pixel + 0.5) / factor - 0.5));
  const wide = new Float32Array(width * small.height);
  const from = small.data;
  for (let x = 0; x < width; x++) {
    const position = positionOf(x, small.width);
    const left = Math.floor(position);
    const next = Math.ceil(position) - left;
    const part = position - left;
    for (let at = left, to = x; to < wide.length; at += small.width, to += width) {
      wide[to] = from[at]! + (from[at + next]! - from[at]!) * part;
    }
  }
  const large = emptyPlane(size);
  const out = large.data;
  for (let y = 0; y < height; y++) {
    const position = positionOf(y, small.height);
    const upper = Math.floor(position) * width;
    const lower = Math.ceil(position) * width;
    const part = position - Math.floor(position);
    for (let x = 0, to = y * width; x < width; x++) {
      out[to + x] = wide[upper + x]! + (wide[lower + x]! - wide[upper + x]!) * part;
    }
  }
  return large;
}

/** Bilinear, at a position in pixels from the top left corner. */
export function valueAt({ data, width, height }: Plane, x: number, y: number): number {
  const column = Math.min(width - 1, Math.max(0, x - 0.5));
  const row = Math.min(height - 1, Math.max(0, y - 0.5));
  const left = Math.floor(column);
  const right = Math.ceil(column);
  const upper = Math.floor(row) * width;
  const lower = Math.ceil(row) * width;
  const above = data[upper + left]! + (data[upper + right]! - data[upper + left]!) * (column - left);
  const below = data[lower + left]! + (data[lower + right]! - data[lower + left]!) * (column - left);
  return above + (below - above) * (row - Math.floor(row));
}
