import { detailIn, liveliness, type Frame, type Grid, type Sums } from './patch';

/** One picture's detail at one size. */
interface Level extends Grid {
  detail: Float32Array;
  /** Grading may crush shadows and burn out highlights, so the shot's detail there must not count against a fit. */
  weights: Float32Array;
}
export type Pyramid = Level[];

interface Fit {
  frame: Frame;
  score: number;
}

/** Cells along the long edge. The last is fine enough to tell the frames of a burst apart. */
const LEVEL_CELLS = [20, 40, 80, 160];
/** How many fits go on to be refined at each level. */
const FITS_KEPT = [6, 3, 1, 1];
const REFINEMENTS = 5;
/** A crop keeps at least this share of the longest side that its shape allows. */
const TIGHTEST_CROP = 0.3;
const ZOOM_STEP = 0.93;
const MIN_CELLS = 4;

const wholeOf = ({ width, height }: Sums): Frame => ({ x: width / 2, y: height / 2, dx: width, dy: 0 });

export function pyramidOf(picture: Sums): Pyramid {
  const { width, height } = picture;
  return LEVEL_CELLS.map((cells) => {
    const columns = Math.max(MIN_CELLS, Math.round((cells * width) / Math.max(width, height)));
    const grid = { columns, rows: Math.max(MIN_CELLS, Math.floor((columns * height) / width)) };
    const detail = detailIn(picture, wholeOf(picture), grid);
    return { ...grid, detail, weights: liveliness(detail, grid) };
  });
}

/** With the part of `scene`, which has `stride` columns, that starts at `start`. A blank picture scores 0. */
function correlation(
  { columns, rows, detail, weights }: Level,
  scene: Float32Array,
  stride = columns,
  start = 0,
): number {
  let product = 0;
  let own = 1;
  let other = 1;
  for (let row = 0, at = 0; row < rows; row++) {
    for (let column = 0, there = start + row * stride; column < columns; column++, at++, there++) {
      const seen = scene[there]! * weights[at]!;
      product += detail[at]! * seen;
      own += detail[at]! ** 2;
      other += seen ** 2;
    }
  }
  return product / Math.sqrt(own * other);
}

/** The best upright place for the picture at each zoom. */
function search(level: Level, shot: Sums): Fit[] {
  const fits: Fit[] = [];
  const widest = Math.min(shot.width / level.columns, shot.height / level.rows);
  for (let cell = widest; cell >= widest * TIGHTEST_CROP; cell *= ZOOM_STEP) {
    const grid = { columns: Math.round(shot.width / cell), rows: Math.round(shot.height / cell) };
    const whole = { x: shot.width / 2, y: shot.height / 2, dx: cell * grid.columns, dy: 0 };
    const scene = detailIn(shot, whole, grid);
    let best = { score: -1, left: 0, top: 0 };
    for (let top = 0; top + level.rows <= grid.rows; top++) {
      for (let left = 0; left + level.columns <= grid.columns; left++) {
        const score = correlation(level, scene, grid.columns, top * grid.columns + left);
        if (score > best.score) best = { score, left, top };
      }
    }
    const x = whole.x + cell * (best.left - (grid.columns - level.columns) / 2);
    const y = whole.y + cell * (best.top - (grid.rows - level.rows) / 2);
    fits.push({ score: best.score, frame: { x, y, dx: cell * level.columns, dy: 0 } });
  }
  return fits;
}

/** One Lucas-Kanade step in shift, zoom and turn. About the centre the four hardly affect each other, so each is solved alone. */
function nudge({ columns, rows, detail }: Level, seen: Float32Array, { x, y, dx, dy }: Frame): Frame {
  const pull = new Float64Array(4);
  const stiffness = new Float64Array(4).fill(1);
  const add = (which: number, slope: number, residual: number): void => {
    pull[which]! += slope * residual;
    stiffness[which]! += slope * slope;
  };
  const slope = (at: number, step: number): number =>
    (detail[at + step]! - detail[at - step]! + seen[at + step]! - seen[at - step]!) / 4;
  for (let row = 1; row < rows - 1; row++) {
    for (let column = 1, at = row * columns + 1; column < columns - 1; column++, at++) {
      const across = slope(at, 1);
      const down = slope(at, columns);
      const u = column - (columns - 1) / 2;
      const v = row - (rows - 1) / 2;
      const residual = detail[at]! - seen[at]!;
      add(0, across, residual);
      add(1, down, residual);
      add(2, across * u + down * v, residual);
      add(3, down * u - across * v, residual);
    }
  }
  // Damped, since they do affect each other a little.
  const [right = 0, below = 0, zoom = 0, turn = 0] = pull.map((sum, which) => (0.7 * sum) / stiffness[which]!);
  return {
    x: x + (right * dx - below * dy) / columns,
    y: y + (right * dy + below * dx) / columns,
    dx: dx * (1 + zoom) - dy * turn,
    dy: dy * (1 + zoom) + dx * turn,
  };
}

function refine(level: Level, shot: Sums, start: Frame): Fit {
  let best = { frame: start, score: -1 };
  for (let frame = start, step = 0; step < REFINEMENTS; step++) {
    const seen = detailIn(shot, frame, level);
    const score = correlation(level, seen);
    if (score <= best.score) break;
    best = { frame, score };
    frame = nudge(level, seen, frame);
  }
  return best;
}

/** How well a picture fits the shot, wherever it was cropped from and however it was straightened: up to 1. */
export function bestFit(pyramid: Pyramid, shot: Sums): number {
  let fits = search(pyramid[0]!, shot);
  for (const [index, level] of pyramid.entries()) {
    const kept = fits.sort((a, b) => b.score - a.score).slice(0, FITS_KEPT[index]);
    fits = kept.map(({ frame }) => refine(level, shot, frame));
  }
  return fits[0]!.score;
}

/** The same for a picture that was neither cropped nor moved. */
export function fitInPlace(pyramid: Pyramid, shot: Sums): number {
  const finest = pyramid.at(-1)!;
  return correlation(finest, detailIn(shot, wholeOf(shot), finest));
}
