const START_OF_IMAGE = Buffer.from([0xff, 0xd8, 0xff]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive. Sensor data is stored as lossless JPEG, which has another marker. */
const VIEWABLE_FRAMES = [0xc0, 0xc1, 0xc2];
const MAX_HEADER_SEGMENTS = 300;
const MAX_EMBEDDED_JPEGS = 20_000;
const ICC_CHUNK_BYTES = 65_000;

interface JpegHeader {
  start: number;
  scanStart: number;
  width: number;
  height: number;
}

function readJpegAt(file: Buffer, start: number, lastEnd: number): JpegHeader | null {
  let size: { width: number; height: number } | null = null;
  let at = start + 2;
  for (let count = 0; count < MAX_HEADER_SEGMENTS && at + 9 < lastEnd && file[at] === 0xff; count++) {
    const marker = file.readUInt8(at + 1);
    if (marker === START_OF_SCAN) return size && { start, scanStart: at, ...size };
    if (VIEWABLE_FRAMES.includes(marker) && file[at + 4] === 8) {
      size = { height: file.readUInt16BE(at + 5), width: file.readUInt16BE(at + 7) };
    }
    at += 2 + file.readUInt16BE(at + 2);
  }
  return null;
}

/** Every maker keeps its previews somewhere else, but all of them as plain JPEGs. */
export function largestEmbeddedJpeg(file: Buffer): { bytes: Buffer; width: number; height: number } | null {
  const lastEnd = file.lastIndexOf(END_OF_IMAGE);
  let largest: JpegHeader | null = null;
  let start = file.indexOf(START_OF_IMAGE);
  for (let count = 0; start >= 0 && count < MAX_EMBEDDED_JPEGS; count++) {
    const jpeg = readJpegAt(file, start, lastEnd);
    if (jpeg && (!largest || jpeg.width * jpeg.height > largest.width * largest.height)) largest = jpeg;
    start = file.indexOf(START_OF_IMAGE, start + 1);
  }
  if (!largest) return null;
  const end = file.indexOf(END_OF_IMAGE, largest.scanStart) + END_OF_IMAGE.length;
  return { ...largest, bytes: file.subarray(largest.start, end) };
}

/** Some phones end a panorama without one. */
export function lacksEndMarker(jpeg: Buffer): boolean {
  const header = readJpegAt(jpeg, 0, jpeg.length);
  return header !== null && jpeg.lastIndexOf(END_OF_IMAGE) < header.scanStart;
}

export const withEndMarker = (jpeg: Buffer): Buffer => Buffer.concat([jpeg, END_OF_IMAGE]);

function segment(marker: number, ...parts: Uint8Array[]): Buffer {
  const bytes = Buffer.concat([Buffer.from([0xff, marker, 0, 0]), ...parts]);
  bytes.writeUInt16BE(bytes.length - 2, 2);
  return bytes;
}

/** Readers take the first EXIF block, so this one overrules any that the JPEG has. */
export function withOrientation(jpeg: Buffer, orientation: number): Buffer {
  const tiffWithOneTag = Buffer.from('4d4d002a000000080001011200030000000100', 'hex');
  const exif = segment(APP1, Buffer.from('Exif\0\0'), tiffWithOneTag, Buffer.from([orientation, 0, 0, 0, 0, 0, 0]));
  return Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
}

/** Says what the pixels of a JPEG without a profile mean. sharp can only convert to a profile, not assign one. */
export function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const count = Math.ceil(profile.length / ICC_CHUNK_BYTES);
  const chunks = Array.from({ length: count }, (_, index) =>
    segment(
      APP2,
      Buffer.from('ICC_PROFILE\0'),
      Buffer.from([index + 1, count]),
      profile.subarray(index * ICC_CHUNK_BYTES, (index + 1) * ICC_CHUNK_BYTES),
    ),
  );
  // JFIF and EXIF must stay first.
  let at = 2;
  while (jpeg[at + 1] === APP0 || jpeg[at + 1] === APP1) at += 2 + jpeg.readUInt16BE(at + 2);
  return Buffer.concat([jpeg.subarray(0, at), ...chunks, jpeg.subarray(at)]);
}
