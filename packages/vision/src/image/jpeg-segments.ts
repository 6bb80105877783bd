import { largestEmbeddedJpeg } from '@gallery/contract/jpeg';

const START_OF_SCAN = Buffer.from([0xff, 0xda]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
const ICC_CHUNK_BYTES = 65_000;

/** Some phones end a panorama without one. */
export function lacksEndMarker(jpeg: Buffer): boolean {
  if (jpeg.lastIndexOf(END_OF_IMAGE) > jpeg.lastIndexOf(START_OF_SCAN)) return false;
  // A video that a phone appended can hold either marker by chance.
  return largestEmbeddedJpeg(jpeg)?.bytes.byteOffset !== jpeg.byteOffset;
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
