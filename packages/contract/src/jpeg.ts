// Finds the picture inside a RAW file, on the server and on every device.

/** Anything smaller is a camera's index thumbnail, or one tile of the sensor data. */
export const MIN_EMBEDDED_EDGE = 600;

const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive. Sensor data is stored as lossless JPEG, which has another marker. */
const VIEWABLE_FRAMES = [0xc0, 0xc1, 0xc2];
const MAX_HEADER_SEGMENTS = 300;
const MAX_EMBEDDED_JPEGS = 20_000;

interface JpegHeader {
  start: number;
  scanStart: number;
  width: number;
  height: number;
}

function findMarker(file: Uint8Array, marker: number, from: number): number {
  let at = file.indexOf(marker, from + 1);
  while (at > 0 && file[at - 1] !== 0xff) at = file.indexOf(marker, at + 1);
  return at > 0 ? at - 1 : -1;
}

function lastEndOfImage(file: Uint8Array): number {
  let at = file.lastIndexOf(END_OF_IMAGE);
  while (at > 0 && file[at - 1] !== 0xff) at = file.lastIndexOf(END_OF_IMAGE, at - 1);
  return at - 1;
}

function readJpegAt(file: Uint8Array, start: number, lastEnd: number): JpegHeader | null {
  const wordAt = (at: number): number => file[at]! * 256 + file[at + 1]!;
  let size: { width: number; height: number } | null = null;
  let at = start + 2;
  for (let count = 0; count < MAX_HEADER_SEGMENTS && at + 9 < lastEnd && file[at] === 0xff; count++) {
    const marker = file[at + 1]!;
    if (marker === START_OF_SCAN) return size && { start, scanStart: at, ...size };
    if (VIEWABLE_FRAMES.includes(marker) && file[at + 4] === 8)
      size = { height: wordAt(at + 5), width: wordAt(at + 7) };
    at += 2 + wordAt(at + 2);
  }
  return null;
}

/** Every maker keeps its previews somewhere else, but all of them as plain JPEGs. */
export function largestEmbeddedJpeg<Bytes extends Uint8Array>(
  file: Bytes,
): { bytes: Bytes; width: number; height: number } | null {
  const lastEnd = lastEndOfImage(file);
  let largest: JpegHeader | null = null;
  let start = findMarker(file, START_OF_IMAGE, 0);
  for (let count = 0; start >= 0 && count < MAX_EMBEDDED_JPEGS; count++) {
    const jpeg = readJpegAt(file, start, lastEnd);
    if (jpeg && (!largest || jpeg.width * jpeg.height > largest.width * largest.height)) largest = jpeg;
    start = findMarker(file, START_OF_IMAGE, start + 1);
  }
  if (!largest) return null;
  const end = findMarker(file, END_OF_IMAGE, largest.scanStart) + 2;
  return { ...largest, bytes: file.subarray(largest.start, end) as Bytes };
}
